import {useCallback, useEffect, useState} from 'react';
import {BackHandler, Keyboard, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {RADII, SCREEN_MARGIN} from '../../assets/spacing';
import {selectAppLock, unlockApp} from '../../redux/appLockSlice';
import {selectIsCallScreenVisible} from '../../redux/callsSlice';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ErrorText from '../components/ErrorText';
import Logo from '../components/Logo';
import {useDescribeError} from '../hooks/useDescribeError';
import {createThemedStyles} from '../theme/themeContext';
import {APP_LOCK_ERROR_TEXTS} from './appLockTexts';

/** Android's back button leaves the app instead of closing a hidden screen. */
const exitOnBackPress = () => {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
};

/** Shows only the logo in the app switcher, and adds Unlock while the app is locked. */
const LockScreen = () => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useDispatch();
  const describeError = useDescribeError();
  const {isLocked, shouldPrompt} = useSelector(selectAppLock);
  const isBehindCall = useSelector(selectIsCallScreenVisible);
  const [errorText, setErrorText] = useState(null);

  const requestUnlock = useCallback(() => {
    setErrorText(null);
    dispatch(unlockApp())?.catch(error =>
      setErrorText(describeError(error, APP_LOCK_ERROR_TEXTS)),
    );
  }, [dispatch, describeError]);

  useEffect(() => {
    if (shouldPrompt && !isBehindCall) {
      requestUnlock();
    }
  }, [shouldPrompt, isBehindCall, requestUnlock]);

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      return exitOnBackPress();
    }
  }, []);

  return (
    <View testID="lock-screen" style={styles.screen}>
      <View style={styles.logo}>
        <Logo size={104} color="onHeader" />
      </View>
      {isLocked && (
        <View style={[styles.panel, {paddingBottom: insets.bottom + 12}]}>
          <AppText role="heading" variant="subtitle" isCentered>
            Lanyard is locked
          </AppText>
          {errorText ? (
            <ErrorText>{errorText}</ErrorText>
          ) : (
            <AppText color="textSecondary" isCentered>
              Use your fingerprint, face or passcode.
            </AppText>
          )}
          <Button
            icon="lock-open-variant"
            label="Unlock"
            style={styles.button}
            onPress={requestUnlock}
          />
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  screen: {position: 'absolute', inset: 0, backgroundColor: colors.header},
  logo: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  panel: {
    gap: 8,
    paddingTop: 28,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  button: {marginTop: 16},
}));

export default LockScreen;
