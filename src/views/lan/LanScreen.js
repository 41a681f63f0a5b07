import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {selectLan, selectLanContacts} from '../../redux/lanSlice';
import RouteBadge from '../components/RouteBadge';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import ContactRow from '../contacts/ContactRow';
import LanModeRow from './LanModeRow';
import LanPrivacyNote from './LanPrivacyNote';
import LanStatusCard from './LanStatusCard';
import {TROUBLESHOOTING_TIPS} from './lanText';

const PERMISSION_STATUSES = {
  undetermined: 'permissionUndetermined',
  denied: 'permissionDenied',
};

const LanScreen = ({navigation}) => {
  const {status, permission} = useSelector(selectLan);
  const contacts = useSelector(selectLanContacts);
  // A phone that hosts a hotspot reports no Wi-Fi, and still needs the permission.
  const shownStatus =
    status === 'noNetwork'
      ? (PERMISSION_STATUSES[permission] ?? status)
      : status;
  return (
    <Screen isScrollable title="LAN Mode">
      <LanStatusCard status={shownStatus} />
      <RowGroup>
        <LanModeRow />
      </RowGroup>
      {contacts.length > 0 && (
        <RowGroup title="On this network">
          {contacts.map(contact => (
            <ContactRow
              key={contact.id}
              contact={contact}
              trailing={<RouteBadge route="lan" />}
              onPress={() =>
                navigation.navigate('Conversation', {
                  conversationId: contact.id,
                })
              }
            />
          ))}
        </RowGroup>
      )}
      <RowGroup title="Can't find someone?">
        {TROUBLESHOOTING_TIPS.map(tip => (
          <Row key={tip.title} {...tip} />
        ))}
      </RowGroup>
      <LanPrivacyNote style={styles.note} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  note: {padding: 4},
});

export default LanScreen;
