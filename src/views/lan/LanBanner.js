import {useSelector} from 'react-redux';

import {selectLan} from '../../redux/lanSlice';
import Banner from '../components/Banner';
import LanQuietNotice from './LanQuietNotice';
import {LAN_STATUS_TEXT} from './lanText';
import {useLanActions} from './useLanActions';

/**
 * Says why LAN reaches nobody. A denied permission always shows; the other
 * states show while the relay is unreachable, when LAN is the only route.
 */
const LanBanner = ({hasQuietNotice}) => {
  const {status, hasContacts, isRelayUnreachable, isNoticeDismissed} =
    useSelector(selectLan);
  const actions = useLanActions();

  if (!hasContacts || status === 'connected') {
    return null;
  }
  if (status !== 'permissionDenied' && !isRelayUnreachable) {
    const isNoticeVisible =
      hasQuietNotice && status === 'noContactsFound' && !isNoticeDismissed;
    return isNoticeVisible ? <LanQuietNotice /> : null;
  }

  const {icon, tone, summary} = LAN_STATUS_TEXT[status];
  const action = {
    disabled: {label: 'Turn on', onPress: actions.enableLanMode},
    permissionUndetermined: {label: 'Set up', onPress: actions.openLanScreen},
    permissionDenied: {
      label: 'Open settings',
      onPress: actions.openSystemSettings,
    },
    noContactsFound: {label: 'Help', onPress: actions.openLanScreen},
  }[status];
  return <Banner icon={icon} tone={tone} message={summary} action={action} />;
};

export default LanBanner;
