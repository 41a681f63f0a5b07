import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {SCREEN_MARGIN} from '../../assets/spacing';
import {describeCallOutcome} from '../../text/callSummary';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import IconButton from '../components/IconButton';
import IdentityAvatar from '../components/IdentityAvatar';
import RouteBadge from '../components/RouteBadge';
import Touchable from '../components/Touchable';
import {usePeople} from '../hooks/usePeople';
import {CALL_MEDIA_STYLES} from './callText';
import {useStartCall} from './useStartCall';

const DIRECTION_STYLES = {
  in: {icon: 'call-received', label: 'incoming'},
  out: {icon: 'call-made', label: 'outgoing'},
};

const CallRow = ({record, timeText, onPress}) => {
  const {conversationId, direction, media, route} = record;
  const startCall = useStartCall();
  const name = usePeople().getName(conversationId);
  const isMissed = record.state === 'missed';
  const outcome = describeCallOutcome(record);
  const summary = record.isAnswered
    ? `${timeText} · ${outcome}`
    : `${outcome} · ${timeText}`;
  return (
    <View style={styles.row}>
      <Touchable
        feedback="highlight"
        label={`${name}, ${DIRECTION_STYLES[direction].label} ${media} call, ${summary}`}
        style={styles.details}
        onPress={() => onPress(record)}>
        <IdentityAvatar id={conversationId} />
        <View style={styles.text}>
          <View style={styles.line}>
            <AppText
              variant="bodyStrong"
              color={isMissed ? 'error' : 'text'}
              numberOfLines={1}
              style={styles.shrinkable}>
              {name}
            </AppText>
            {route && <RouteBadge route={route} />}
          </View>
          <View style={styles.line}>
            <Icon
              isInline
              name={isMissed ? 'call-missed' : DIRECTION_STYLES[direction].icon}
              size={16}
              color={isMissed ? 'error' : 'textSecondary'}
            />
            <AppText
              variant="secondary"
              color="textSecondary"
              style={styles.shrinkable}>
              {summary}
            </AppText>
          </View>
        </View>
      </Touchable>
      <IconButton
        icon={CALL_MEDIA_STYLES[media].icon}
        label={`${CALL_MEDIA_STYLES[media].label} ${name}`}
        color="accent"
        onPress={() => startCall(conversationId, media)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingEnd: 6},
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingStart: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  text: {flex: 1},
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  shrinkable: {flexShrink: 1},
});

export default memo(CallRow);
