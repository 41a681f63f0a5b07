import {StyleSheet, View} from 'react-native';

import {setCallMinimized} from '../../redux/callsSlice';
import {isCapturing} from '../../services/calls/callState';
import AppText from '../components/AppText';
import Badge from '../components/Badge';
import Icon from '../components/Icon';
import IconButton from '../components/IconButton';
import RouteBadge from '../components/RouteBadge';
import {usePeople} from '../hooks/usePeople';
import {useRunAction} from '../hooks/useRunAction';
import CallStatus from './CallStatus';

/** With `hasIdentity` it holds the name and status, so that a picture can fill the screen. */
const CallHeader = ({call, hasIdentity}) => {
  const runAction = useRunAction();
  const name = usePeople().getName(call.contactId);
  return (
    <View style={styles.header}>
      {isCapturing(call) && (
        <IconButton
          icon="chevron-down"
          size={28}
          color="text"
          label="Minimise call"
          onPress={() => runAction(setCallMinimized(true))}
        />
      )}
      {hasIdentity && (
        <View style={styles.identity}>
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {name}
          </AppText>
          <View style={styles.status}>
            {call.route && <RouteBadge route={call.route} />}
            <Icon isInline name="lock" size={13} />
            <CallStatus call={call} variant="secondary" />
            {call.isRemoteMuted && (
              <Badge
                tone="neutral"
                icon="microphone-off"
                label="They're muted"
              />
            )}
          </View>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 56},
  identity: {flex: 1},
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
});

export default CallHeader;
