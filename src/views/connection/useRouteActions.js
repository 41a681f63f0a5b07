import {tryDirectNow, trySendingNow} from '../../redux/connectionSlice';
import {updateSettings} from '../../redux/settingsSlice';
import {useRunAction} from '../hooks/useRunAction';
import {useLanActions} from '../lan/useLanActions';

/** Returns `{label, onPress}` for each action that `describeRoutes` can name. */
export const useRouteActions = conversationId => {
  const lan = useLanActions();
  const runAction = useRunAction();

  const retryDirect = () => runAction(tryDirectNow(conversationId));
  const enableDirect = async () =>
    (await runAction(updateSettings({hideIpAddress: false}))) && retryDirect();
  const retrySending = () => runAction(trySendingNow(null));

  return {
    enableLan: {label: 'Turn on', onPress: lan.enableLanMode},
    requestLanPermission: {label: 'Allow', onPress: lan.requestPermission},
    openSystemSettings: {label: 'Allow', onPress: lan.openSystemSettings},
    searchLan: {label: 'Search', onPress: lan.searchAgain},
    enableDirect: {label: 'Turn on', onPress: enableDirect},
    retryDirect: {label: 'Try again', onPress: retryDirect},
    reconnectRelay: {label: 'Reconnect', onPress: retrySending},
    sendNow: {label: 'Try now', onPress: retrySending},
  };
};
