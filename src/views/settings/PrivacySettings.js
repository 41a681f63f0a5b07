import RowGroup from '../components/RowGroup';
import SettingSwitch from './SettingSwitch';

const PrivacySettings = () => (
  <RowGroup title="Privacy">
    <SettingSwitch
      name="readReceipts"
      icon="check-circle-outline"
      title="Read receipts"
      subtitle="See and share read status"
    />
    <SettingSwitch
      name="typingIndicators"
      icon="message-processing-outline"
      title="Typing indicators"
      subtitle="See and share typing status"
    />
  </RowGroup>
);

export default PrivacySettings;
