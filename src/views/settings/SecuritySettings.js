import RowGroup from '../components/RowGroup';
import SettingSwitch from './SettingSwitch';

const SecuritySettings = () => (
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
      subtitle="Makes chats on this phone unreadable"
    />
  </RowGroup>
);

export default SecuritySettings;
