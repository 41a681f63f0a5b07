import {useSelector} from 'react-redux';

import {selectSettings, updateSettings} from '../../redux/settingsSlice';
import Banner from '../components/Banner';
import {usePermission} from '../hooks/usePermission';
import {useRunAction} from '../hooks/useRunAction';

/** Explains the notification permission before the system prompt. Once answered or dismissed, it renders `fallback`. */
const NotificationPrompt = ({fallback}) => {
  const runAction = useRunAction();
  const {notify, notificationPromptDismissed} = useSelector(selectSettings);
  const {status, requestPermission} = usePermission('notifications');
  if (status !== 'undetermined' || !notify || notificationPromptDismissed) {
    return fallback;
  }
  return (
    <Banner
      tone="accent"
      icon="bell-ring-outline"
      message="Get message and call alerts"
      action={{label: 'Turn on', onPress: requestPermission}}
      onDismiss={() =>
        runAction(updateSettings({notificationPromptDismissed: true}))
      }
    />
  );
};

export default NotificationPrompt;
