import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import AppText from '../components/AppText';
import Logo from '../components/Logo';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import {usePlatform} from '../hooks/usePlatform';
import {createThemedStyles} from '../theme/themeContext';

const AboutScreen = () => {
  const styles = useStyles();
  const {appVersion, serverUrl} = usePlatform().config;
  return (
    <Screen isScrollable title="About">
      <View style={styles.product}>
        <View style={styles.appIcon}>
          <Logo size={56} color="onAccent" />
        </View>
        <AppText variant="subtitle">Lanyard</AppText>
        <AppText variant="secondary" color="textSecondary">
          Version {appVersion}
        </AppText>
      </View>
      <RowGroup title="What the server holds">
        <Row
          icon="account-key-outline"
          title="Your name and public keys"
          subtitle="And a fingerprint of your email, never the address"
        />
        <Row
          icon="email-lock"
          title="Encrypted messages and files"
          subtitle="With sender and recipient, for up to 30 days. It can't read them."
        />
        <Row
          icon="view-agenda-outline"
          title="Posts and reactions"
          subtitle="Public ones as they are, private ones encrypted"
        />
      </RowGroup>
      <RowGroup title="What stays on this phone">
        <Row
          icon="key-variant"
          tone="success"
          title="Private keys, chats and contacts"
          subtitle="Stored encrypted, and left out of backups"
        />
        <Row
          icon="eye-off-outline"
          tone="success"
          title="How you use Lanyard"
          subtitle="No analytics, tracking or ads"
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon="server-outline"
          tone="neutral"
          title="Server"
          subtitle={new URL(serverUrl).hostname}
        />
      </RowGroup>
    </Screen>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  product: {alignItems: 'center', paddingVertical: 8},
  appIcon: {
    marginBottom: 12,
    padding: 12,
    borderRadius: RADII.sheet,
    backgroundColor: colors.accent,
  },
}));

export default AboutScreen;
