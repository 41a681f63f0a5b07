import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectAccount} from '../../redux/accountSlice';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Button from '../components/Button';
import IconTile from '../components/IconTile';
import Logo from '../components/Logo';
import Screen from '../components/Screen';
import {useIsCompact} from '../hooks/useIsCompact';

const FEATURES = [
  {
    icon: 'key-variant',
    title: 'Your keys stay on this phone',
    text: 'They are made here and never uploaded. Only the people you write to can read your messages.',
  },
  {
    icon: 'wifi',
    title: 'Works without internet',
    text: 'Chat and call contacts on the same Wi-Fi.',
  },
  {
    icon: 'qrcode',
    title: 'No phone number',
    text: 'Share a link or QR code with people you choose.',
  },
];

const SIGN_OUT_TEXTS = {
  expired: 'Sign in again to continue. Your chats are still here.',
  revoked: 'You signed in on another phone, so this one was signed out.',
  wiped: 'You signed in on another phone, so your chats here were erased.',
  deleted: 'Your account was deleted.',
  erased: 'The chats on this phone were erased.',
};

const WelcomeScreen = ({navigation}) => {
  const {signOutReason} = useSelector(selectAccount);
  const isCompact = useIsCompact();
  return (
    <Screen
      isPlain
      isScrollable
      header={
        <View style={[styles.hero, !isCompact && styles.tallHero]}>
          <Logo size={isCompact ? 56 : 104} color="onHeader" />
          <AppText
            role="heading"
            variant={isCompact ? 'title' : 'display'}
            color="onHeader">
            Lanyard
          </AppText>
          <AppText color="onHeader" isCentered>
            Private messages, phone to phone.
          </AppText>
        </View>
      }
      footer={
        <Button
          label="Get started"
          style={styles.button}
          onPress={() => navigation.navigate('SignIn')}
        />
      }>
      {signOutReason && (
        <View style={styles.notice}>
          <Banner
            tone="notice"
            icon="information-outline"
            message={SIGN_OUT_TEXTS[signOutReason]}
          />
        </View>
      )}
      {FEATURES.map(({icon, title, text}) => (
        <View key={title} style={styles.feature}>
          <IconTile icon={icon} size={44} />
          <View style={styles.featureText}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({
  hero: {alignItems: 'center', padding: 16},
  tallHero: {paddingTop: 56, paddingBottom: 48},
  notice: {marginHorizontal: -16, marginTop: -16},
  feature: {
    flexDirection: 'row',
    gap: 16,
    paddingHorizontal: 8,
    paddingTop: 12,
  },
  featureText: {flex: 1},
  button: {marginHorizontal: 8},
});

export default WelcomeScreen;
