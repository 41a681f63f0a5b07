import {useSelector} from 'react-redux';

import {selectLan} from '../../redux/lanSlice';
import Banner from '../components/Banner';
import {LAN_STATUS_TEXT} from './lanText';
import {useLanActions} from './useLanActions';

/**
 * Says why LAN reaches nobody. A denied permission always shows; the other
 * states show while the relay is unreachable, when LAN is the only route.
 * Otherwise it renders `fallback`.
 */
const LanBanner = ({fallback}) => {
  const {status, hasContacts, isRelayUnreachable} = useSelector(selectLan);
  const actions = useLanActions();

  const needsAttention =
    status === 'permissionDenied' ||
    (isRelayUnreachable && status !== 'connected');
  if (!hasContacts || !needsAttention) {
    return fallback;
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
