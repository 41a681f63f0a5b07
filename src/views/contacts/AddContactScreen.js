import {StyleSheet} from 'react-native';

import AppText from '../components/AppText';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import Card from '../components/Card';
import Icon from '../components/Icon';
import Screen from '../components/Screen';
import Touchable from '../components/Touchable';
import {useIsCompact} from '../hooks/useIsCompact';
import OwnCodeCard from './OwnCodeCard';

const METHODS = [
  {
    screen: 'ScanContact',
    icon: 'qrcode-scan',
    title: 'Scan a code',
    subtitle: 'Works offline',
  },
  {
    screen: 'PasteLink',
    icon: 'link-variant',
    title: 'Paste a link',
    subtitle: 'From any app',
  },
];

/** Where the cards of METHODS would be out of view, they become buttons in the footer. */
const AddContactScreen = ({navigation}) => {
  const isCompact = useIsCompact();

  const renderButton = ({screen, title}) => (
    <Button
      key={screen}
      label={title}
      onPress={() => navigation.navigate(screen)}
    />
  );

  const renderCard = ({screen, icon, title, subtitle}) => (
    <Touchable
      key={screen}
      label={title}
      onPress={() => navigation.navigate(screen)}>
      <Card style={styles.method}>
        <Icon name={icon} size={36} color="accent" style={styles.icon} />
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </Card>
    </Touchable>
  );

  return (
    <Screen
      isScrollable
      title="Add Contact"
      footer={isCompact && <ButtonRow>{METHODS.map(renderButton)}</ButtonRow>}>
      <OwnCodeCard />
      {!isCompact && <ButtonRow>{METHODS.map(renderCard)}</ButtonRow>}
    </Screen>
  );
};

const styles = StyleSheet.create({
  method: {alignItems: 'center', gap: 0, paddingVertical: 24},
  icon: {marginBottom: 10},
});

export default AddContactScreen;
