import {StyleSheet, View} from 'react-native';

import {getContactName} from '../../text/names';
import AppText from '../components/AppText';
import IdentityAvatar from '../components/IdentityAvatar';
import VerificationBadge from './VerificationBadge';

const ContactSummary = ({contact}) => (
  <View style={styles.summary}>
    <IdentityAvatar id={contact.id} size={88} />
    <AppText role="heading" variant="subtitle" isCentered style={styles.name}>
      {getContactName(contact)}
    </AppText>
    {contact.nickname && (
      <AppText variant="secondary" color="textSecondary" isCentered>
        {contact.displayName}
      </AppText>
    )}
    <VerificationBadge isVerified={contact.verified} />
  </View>
);

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: 4, paddingVertical: 4},
  name: {marginTop: 4},
});

export default ContactSummary;
