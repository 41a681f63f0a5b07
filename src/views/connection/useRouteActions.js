import {tryDirectNow, trySendingNow} from '../../redux/connectionSlice';
import {requestLanPermission, searchLanAgain} from '../../redux/lanSlice';
import {updateSettings} from '../../redux/settingsSlice';
import {usePlatform} from '../hooks/usePlatform';
import {useRunAction} from '../hooks/useRunAction';

/** Returns `{label, onPress}` for each action that `describeRoutes` can name. */
export const useRouteActions = conversationId => {
  const {permissions} = usePlatform();
  const runAction = useRunAction();
  const createAction = (label, thunk) => ({
    label,
    onPress: () => runAction(thunk),
  });
  return {
    enableLan: createAction('Turn on', updateSettings({lanMode: true})),
    requestLanPermission: createAction('Allow', requestLanPermission()),
    openSystemSettings: createAction('Allow', () => permissions.openSettings()),
    searchLan: createAction('Search', searchLanAgain()),
    enableDirect: createAction('Turn on', async dispatch => {
      await dispatch(updateSettings({hideIpAddress: false}));
      dispatch(tryDirectNow(conversationId));
    }),
    retryDirect: createAction('Try again', tryDirectNow(conversationId)),
    reconnectRelay: createAction('Reconnect', trySendingNow(null)),
    sendNow: createAction('Try now', trySendingNow(null)),
  };
};
