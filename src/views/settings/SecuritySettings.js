import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {selectSettings} from '../../redux/settingsSlice';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import SettingSwitch from './SettingSwitch';

const SecuritySettings = () => {
  const navigation = useNavigation();
  const {appLock} = useSelector(selectSettings);
  return (
    <RowGroup title="Security">
      <SettingSwitch
        name="keyWarnings"
        icon="key-alert-outline"
        title="Key-change warnings"
        subtitle="Ask before sending to a new key"
      />
      <SettingSwitch
        name="wipeOnReactivation"
        icon="cellphone-remove"
        title="Erase when I sign in elsewhere"
        subtitle="Makes chats here unreadable"
      />
      <Row
        icon="lock-outline"
        title="App lock"
        subtitle={appLock ? 'On' : 'Off'}
        onPress={() => navigation.navigate('AppLock')}
      />
      <Row
        icon="cancel"
        title="Blocked"
        onPress={() => navigation.navigate('BlockedContacts')}
      />
    </RowGroup>
  );
};

export default SecuritySettings;
