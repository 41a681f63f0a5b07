import {useSelector} from 'react-redux';

import {selectSettings} from '../../redux/settingsSlice';
import {arePreviewsEnabled} from '../../services/notifications/notificationContent';
import NoticeCard from '../components/NoticeCard';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import {usePlatform} from '../hooks/usePlatform';
import SettingSwitch from '../settings/SettingSwitch';
import NotificationPermissionCard from './NotificationPermissionCard';

const NotificationSettingsScreen = () => {
  const settings = useSelector(selectSettings);
  const {pushGateway} = usePlatform();
  return (
    <Screen isScrollable title="Notifications">
      <NotificationPermissionCard />
      <RowGroup title="Alerts">
        <SettingSwitch
          name="notify"
          icon="bell-outline"
          title="Show notifications"
          subtitle="For messages and missed calls"
        />
        <SettingSwitch
          name="notificationPreviews"
          icon="message-text-outline"
          title="Show previews"
          subtitle={
            settings.appLock
              ? 'Hidden while App lock is on'
              : 'Include the name and the message'
          }
          value={arePreviewsEnabled(settings)}
          disabled={settings.appLock}
        />
      </RowGroup>
      {pushGateway.canDeliverInBackground ? (
        <RowGroup title="When Lanyard is closed">
          <SettingSwitch
            name="backgroundConnection"
            icon="access-point"
            title="Stay connected"
            subtitle="Receive messages and calls in the background. Uses more battery."
          />
        </RowGroup>
      ) : (
        <NoticeCard
          icon="information-outline"
          tone="notice"
          title="On iPhone, alerts need Lanyard open"
          message="Lanyard uses no push service from Apple or Google, and iOS pauses apps in the background. Messages and missed calls arrive when you next open it."
        />
      )}
    </Screen>
  );
};

export default NotificationSettingsScreen;
