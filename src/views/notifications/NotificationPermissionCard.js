import Button from '../components/Button';
import NoticeCard from '../components/NoticeCard';
import {usePermission} from '../hooks/usePermission';
import {usePlatform} from '../hooks/usePlatform';

const NotificationPermissionCard = () => {
  const {permissions} = usePlatform();
  const {status, requestPermission} = usePermission('notifications');
  if (status === 'undetermined') {
    return (
      <NoticeCard
        icon="bell-ring-outline"
        title="Don't miss a message or call"
        message="Lanyard needs your permission to show notifications.">
        <Button label="Allow notifications" onPress={requestPermission} />
      </NoticeCard>
    );
  }
  return (
    status === 'denied' && (
      <NoticeCard
        icon="bell-off-outline"
        tone="warning"
        title="Notifications are blocked"
        message="Allow them in your phone's settings to see messages and calls while you use other apps.">
        <Button
          label="Open settings"
          onPress={() => permissions.openSettings()}
        />
      </NoticeCard>
    )
  );
};

export default NotificationPermissionCard;
