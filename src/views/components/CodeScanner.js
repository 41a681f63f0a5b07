import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADII} from '../../assets/spacing';
import {useIsForeground} from '../hooks/useIsForeground';
import {usePermission} from '../hooks/usePermission';
import {usePlatform} from '../hooks/usePlatform';
import {createThemedStyles} from '../theme/themeContext';
import AppText from './AppText';
import Banner from './Banner';
import EmptyState from './EmptyState';

/** The camera with a viewfinder, or the state that keeps it from opening. `errorText` replaces `hint`. */
const CodeScanner = ({hint, errorText, onScan}) => {
  const styles = useStyles();
  const {views, permissions} = usePlatform();
  const {status, requestPermission} = usePermission('camera');
  const [hasFailed, setHasFailed] = useState(false);
  const isFocused = useIsFocused();
  // A call needs the camera, and a locked app must not scan.
  const isVisible = useIsForeground() && isFocused;

  if (status === 'undetermined') {
    return (
      <EmptyState
        icon="qrcode-scan"
        title="Scan with your camera"
        message="Lanyard uses the camera to read the code. Nothing is recorded."
        action={{label: 'Continue', onPress: requestPermission}}
      />
    );
  }
  if (status === 'denied') {
    return (
      <EmptyState
        icon="camera-off-outline"
        tone="warning"
        title="Camera access is off"
        message="Allow the camera in your phone's settings to scan a code."
        action={{
          label: 'Open settings',
          onPress: () => permissions.openSettings(),
        }}
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon="camera-off-outline"
        tone="error"
        title="The camera didn't start"
        message="Another app may be using it."
        action={{label: 'Try again', onPress: () => setHasFailed(false)}}
      />
    );
  }
  return (
    <View style={styles.camera}>
      {status === 'granted' && isVisible && (
        <views.QrScanner
          style={StyleSheet.absoluteFill}
          onScan={onScan}
          onError={() => setHasFailed(true)}
        />
      )}
      <View style={styles.spaceAbove} />
      <View style={styles.viewfinder} />
      <View style={styles.spaceBelow}>
        {errorText ? (
          <View style={styles.error}>
            <Banner icon="alert-circle-outline" message={errorText} />
          </View>
        ) : (
          <AppText variant="secondaryStrong" color="white" isCentered>
            {hint}
          </AppText>
        )}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  camera: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 32,
    overflow: 'hidden',
    backgroundColor: colors.black,
  },
  // The viewfinder stays still when `errorText` replaces `hint`.
  spaceAbove: {flex: 2},
  spaceBelow: {flex: 3, alignSelf: 'stretch', minHeight: 148, paddingTop: 24},
  viewfinder: {
    width: 240,
    height: 240,
    borderWidth: 3,
    borderColor: colors.white,
    borderRadius: RADII.sheet,
    boxShadow: `0 0 0 999px ${colors.scrim}`,
  },
  error: {overflow: 'hidden', borderRadius: RADII.card},
}));

export default CodeScanner;
