import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import DeleteAccountRow from '../security/DeleteAccountRow';
import AppSettings from './AppSettings';
import PrivacySettings from './PrivacySettings';
import SecuritySettings from './SecuritySettings';

const SettingsScreen = () => (
  <Screen isTab isScrollable title="Settings">
    <SecuritySettings />
    <PrivacySettings />
    <AppSettings />
    <RowGroup title="Account">
      <DeleteAccountRow />
    </RowGroup>
  </Screen>
);

export default SettingsScreen;
