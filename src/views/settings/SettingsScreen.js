import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import ProfileCard from '../profile/ProfileCard';
import DeleteAccountRow from '../security/DeleteAccountRow';
import AppSettings from './AppSettings';
import ConnectionSettings from './ConnectionSettings';
import PrivacySettings from './PrivacySettings';
import SecuritySettings from './SecuritySettings';

const SettingsScreen = () => (
  <Screen isTab isScrollable title="Settings">
    <ProfileCard />
    <SecuritySettings />
    <ConnectionSettings />
    <PrivacySettings />
    <AppSettings />
    <RowGroup title="Account">
      <DeleteAccountRow />
    </RowGroup>
  </Screen>
);

export default SettingsScreen;
