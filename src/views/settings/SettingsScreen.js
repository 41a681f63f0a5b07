import Screen from '../components/Screen';
import SecuritySettings from './SecuritySettings';

const SettingsScreen = () => (
  <Screen isTab isScrollable title="Settings">
    <SecuritySettings />
  </Screen>
);

export default SettingsScreen;
