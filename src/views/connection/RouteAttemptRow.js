import {StyleSheet, View} from 'react-native';

import AppText from '../components/AppText';
import Row from '../components/Row';
import {ROUTE_STYLES} from '../format/routes';
import {formatDayAndTime} from '../format/time';
import {usePeople} from '../hooks/usePeople';

const RESULT_STYLES = {
  ok: {label: 'OK', color: 'success'},
  timeout: {label: 'Timed out', color: 'error'},
  refused: {label: 'Refused', color: 'error'},
};

const RouteAttemptRow = ({
  entry: {peerId, route, result, latencyMs, at},
  now,
}) => (
  <Row
    icon={ROUTE_STYLES[route].icon}
    tone={route}
    title={usePeople().getName(peerId)}
    subtitle={`${ROUTE_STYLES[route].label} · ${formatDayAndTime(at, now)}`}
    trailing={
      <View style={styles.result}>
        <AppText variant="secondaryStrong" color={RESULT_STYLES[result].color}>
          {RESULT_STYLES[result].label}
        </AppText>
        {latencyMs !== null && (
          <AppText variant="caption" color="textSecondary">
            {`${latencyMs.toLocaleString('en')} ms`}
          </AppText>
        )}
      </View>
    }
  />
);

const styles = StyleSheet.create({
  result: {alignItems: 'flex-end'},
});

export default RouteAttemptRow;
