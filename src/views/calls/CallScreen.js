import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  isAwaitingAnswer,
  isCallActive,
  isCapturing,
} from '../../services/calls/callState';
import CallBackdrop from './CallBackdrop';
import CallControls from './CallControls';
import CallErrorNotice from './CallErrorNotice';
import CallHeader from './CallHeader';
import CallIdentity from './CallIdentity';
import FinishedCallControls from './FinishedCallControls';
import IncomingCallControls from './IncomingCallControls';
import LocalPreview from './LocalPreview';

/** The peer's picture once it flows; before that, the user's own. */
const getBackdropVideo = call => {
  if (!isCallActive(call)) {
    return null;
  }
  if (call.connectedAt === null) {
    return (
      call.localVideoUrl && {
        streamUrl: call.localVideoUrl,
        isMirrored: call.isFrontCamera,
      }
    );
  }
  return call.isRemoteCameraOn ? {streamUrl: call.remoteVideoUrl} : null;
};

const CallScreen = ({call}) => {
  const insets = useSafeAreaInsets();
  const video = getBackdropVideo(call);
  const hasPreview =
    isCallActive(call) &&
    call.connectedAt !== null &&
    call.localVideoUrl !== null;
  return (
    <View style={styles.screen}>
      <CallBackdrop video={video} />
      <View
        style={[
          styles.content,
          {paddingTop: insets.top, paddingBottom: insets.bottom + 12},
        ]}>
        <CallHeader call={call} hasIdentity={video !== null} />
        <View style={styles.stage}>
          {!video && <CallIdentity call={call} hasPreview={hasPreview} />}
          {hasPreview && <LocalPreview call={call} />}
        </View>
        {call.errorCode && <CallErrorNotice call={call} />}
        {isAwaitingAnswer(call, 'in') && <IncomingCallControls call={call} />}
        {isCapturing(call) && <CallControls call={call} />}
        {!isCallActive(call) && call.deadlineAt === null && (
          <FinishedCallControls call={call} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flex: 1, gap: 12, paddingHorizontal: 12},
  stage: {flex: 1},
});

export default CallScreen;
