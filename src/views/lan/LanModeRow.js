import SettingSwitch from '../settings/SettingSwitch';

const LanModeRow = () => (
  <SettingSwitch
    name="lanMode"
    icon="wifi"
    title="LAN mode"
    subtitle="Reach contacts on the same Wi-Fi"
  />
);

export default LanModeRow;
