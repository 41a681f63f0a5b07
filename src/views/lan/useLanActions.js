import {useNavigation} from '@react-navigation/native';

import {
  dismissLanNotice,
  requestLanPermission,
  searchLanAgain,
} from '../../redux/lanSlice';
import {updateSettings} from '../../redux/settingsSlice';
import {usePlatform} from '../hooks/usePlatform';
import {useRunAction} from '../hooks/useRunAction';

export const useLanActions = () => {
  const navigation = useNavigation();
  const {permissions} = usePlatform();
  const runAction = useRunAction();
  return {
    enableLanMode: () => runAction(updateSettings({lanMode: true})),
    requestPermission: () => runAction(requestLanPermission()),
    openSystemSettings: () => runAction(() => permissions.openSettings()),
    searchAgain: () => runAction(searchLanAgain()),
    dismissNotice: () => runAction(dismissLanNotice()),
    openLanScreen: () => navigation.navigate('Lan'),
  };
};
