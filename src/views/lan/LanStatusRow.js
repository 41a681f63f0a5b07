import {useSelector} from 'react-redux';

import {selectLan} from '../../redux/lanSlice';
import IconTile from '../components/IconTile';
import Row from '../components/Row';
import {LAN_STATUS_TEXT} from './lanText';
import {useLanActions} from './useLanActions';

/** Replaces the "On this network" section of Contacts while that is empty. */
const LanStatusRow = () => {
  const {status, hasContacts} = useSelector(selectLan);
  const {openLanScreen} = useLanActions();
  if (!hasContacts || status === 'connected' || status === 'disabled') {
    return null;
  }
  return (
    <Row
      title="On this network"
      subtitle={LAN_STATUS_TEXT[status].summary}
      leading={<IconTile isRound icon="wifi" size={46} />}
      onPress={openLanScreen}
    />
  );
};

export default LanStatusRow;
