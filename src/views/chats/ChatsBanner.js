import LanBanner from '../lan/LanBanner';
import LanQuietNotice from '../lan/LanQuietNotice';
import NotificationPrompt from '../notifications/NotificationPrompt';

/** At most one of, in this order: a LAN warning, the notification prompt, the quiet LAN notice. */
const ChatsBanner = ({hasChats}) => (
  <LanBanner
    fallback={
      hasChats ? (
        <NotificationPrompt fallback={<LanQuietNotice />} />
      ) : (
        <LanQuietNotice />
      )
    }
  />
);

export default ChatsBanner;
