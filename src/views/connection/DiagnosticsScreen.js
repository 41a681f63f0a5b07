import {useSelector} from 'react-redux';

import {MINUTE_MS} from '../../durations';
import {selectRouteLog} from '../../redux/diagnosticsSlice';
import {selectSettings, updateSettings} from '../../redux/settingsSlice';
import {MAX_ROUTE_LOG_ENTRIES} from '../../services/connection/diagnosticsService';
import EmptyState from '../components/EmptyState';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import {useNow} from '../hooks/useNow';
import {useRunAction} from '../hooks/useRunAction';
import PrivacyNote from './PrivacyNote';
import RouteAttemptRow from './RouteAttemptRow';

const TITLE = 'Route Attempts';

const DiagnosticsScreen = () => {
  const runAction = useRunAction();
  const now = useNow(MINUTE_MS);
  const entries = useSelector(selectRouteLog);
  const isEnabled = useSelector(state => selectSettings(state).diagnostics);

  if (!isEnabled) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="routes"
          title="Nothing recorded"
          message={`Route diagnostics is off. Turn it on to keep your last ${MAX_ROUTE_LOG_ENTRIES} attempts, on this phone only.`}
          action={{
            label: 'Turn on',
            onPress: () => runAction(updateSettings({diagnostics: true})),
          }}
        />
      </Screen>
    );
  }
  if (entries.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="routes"
          title="No attempts yet"
          message="Send a message to see which route it takes, and how long it needs."
        />
      </Screen>
    );
  }
  return (
    <Screen isScrollable title={TITLE}>
      <RowGroup title="Newest first">
        {entries.map(entry => (
          <RouteAttemptRow key={entry.id} entry={entry} now={now} />
        ))}
      </RowGroup>
      <PrivacyNote>
        Never uploaded. Turning diagnostics off clears this list.
      </PrivacyNote>
    </Screen>
  );
};

export default DiagnosticsScreen;
