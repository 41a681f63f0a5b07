import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {selectOutboxCounts} from '../../redux/outboxSlice';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import LanModeRow from '../lan/LanModeRow';
import {formatOutboxCounts} from '../outbox/outboxText';
import SettingSwitch from './SettingSwitch';

const ConnectionSettings = () => {
  const navigation = useNavigation();
  const outboxCounts = useSelector(selectOutboxCounts);
  return (
    <RowGroup title="Connection">
      <LanModeRow />
      <Row
        icon="help-network-outline"
        title="LAN status and help"
        onPress={() => navigation.navigate('Lan')}
      />
      <SettingSwitch
        name="hideIpAddress"
        icon="incognito"
        title="Hide my IP address"
        subtitle="Skips Direct and relays calls"
      />
      <SettingSwitch
        name="diagnostics"
        icon="routes"
        title="Route diagnostics"
        subtitle="Kept on this phone only"
      />
      <Row
        icon="history"
        title="Route attempts"
        onPress={() => navigation.navigate('Diagnostics')}
      />
      <Row
        icon="tray-arrow-up"
        title="Outbox"
        subtitle={formatOutboxCounts(outboxCounts)}
        onPress={() => navigation.navigate('Outbox')}
      />
    </RowGroup>
  );
};

export default ConnectionSettings;
