import {ScrollView, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectLiveRoute} from '../../redux/connectionSlice';
import {isCallActive} from '../../services/calls/callState';
import AppText from '../components/AppText';
import Badge from '../components/Badge';
import Icon from '../components/Icon';
import RouteBadge from '../components/RouteBadge';
import {useIsCompact} from '../hooks/useIsCompact';
import {usePeople} from '../hooks/usePeople';
import CallAvatar from './CallAvatar';
import CallStatus from './CallStatus';

/** Who the call is with, while no picture fills the screen. With `hasPreview` it leaves room for LocalPreview. */
const CallIdentity = ({call, hasPreview}) => {
  const isCompact = useIsCompact();
  const name = usePeople().getName(call.contactId);
  const isOnLan = useSelector(
    state => selectLiveRoute(state, call.contactId) === 'lan',
  );
  // Before ICE has selected a pair, only a LAN link predicts the route.
  const route = call.route ?? (isOnLan ? 'lan' : null);
  const isCameraOff =
    call.connectedAt !== null && (call.media === 'video' || call.isCameraOn);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <CallAvatar
        contactId={call.contactId}
        isPulsing={call.state === 'ringing'}
        isSmall={hasPreview && isCompact}
      />
      <AppText role="heading" variant="title" isCentered numberOfLines={2}>
        {name}
      </AppText>
      <CallStatus call={call} isCentered />
      {isCallActive(call) && (
        <>
          <View style={styles.row}>
            <Icon isInline name="lock" size={12} color="textSecondary" />
            <AppText variant="caption" color="textSecondary">
              End-to-end encrypted
            </AppText>
          </View>
          <View style={styles.row}>
            {route && <RouteBadge route={route} />}
            {call.isRemoteMuted && (
              <Badge
                tone="neutral"
                icon="microphone-off"
                label="They're muted"
              />
            )}
            {isCameraOff && (
              <Badge
                tone="neutral"
                icon="video-off"
                label="Their camera is off"
              />
            )}
          </View>
        </>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {alignItems: 'center', gap: 4, paddingHorizontal: 12},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: 8,
  },
});

export default CallIdentity;
