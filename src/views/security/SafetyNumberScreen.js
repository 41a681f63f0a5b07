import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {selectContact, setVerified} from '../../redux/contactsSlice';
import {getSafetyNumber} from '../../redux/verification';
import {getContactName, getFirstName} from '../../text/names';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import NoticeCard from '../components/NoticeCard';
import QrCode from '../components/QrCode';
import Screen from '../components/Screen';
import {useIsCompact} from '../hooks/useIsCompact';
import {useRunAction} from '../hooks/useRunAction';
import SafetyDigits from './SafetyDigits';
import VerificationBadge from './VerificationBadge';

const SafetyNumberScreen = ({navigation, route}) => {
  const {contactId} = route.params;
  const dispatch = useDispatch();
  const runAction = useRunAction();
  const isCompact = useIsCompact();
  const contact = useSelector(state => selectContact(state, contactId));
  const {certificate, verified, keyChangedAt} = contact;
  const [initialKeyChangedAt] = useState(keyChangedAt);
  const safetyNumber = useMemo(
    () => dispatch(getSafetyNumber(certificate)),
    [certificate, dispatch],
  );
  const name = getFirstName(getContactName(contact));
  const hasJustChanged = keyChangedAt !== initialKeyChangedAt && !verified;

  return (
    <Screen
      isScrollable
      title={`Verify ${name}`}
      footer={
        <>
          <Button
            icon="qrcode-scan"
            label="Scan their code"
            onPress={() => navigation.navigate('ScanSafetyCode', {contactId})}
          />
          <Button
            variant="tonal"
            label={verified ? 'Clear verification' : 'Mark as verified'}
            onPress={() => runAction(setVerified(contactId, !verified))}
          />
        </>
      }>
      {hasJustChanged && (
        <NoticeCard
          icon="key-alert"
          tone="error"
          title="This number just changed"
          message={`${name} has a new key. Compare the numbers again.`}
        />
      )}
      <Card style={styles.card}>
        <QrCode
          value={safetyNumber.localCode}
          label="Safety number code"
          maxSize={isCompact ? 184 : 256}
        />
        <SafetyDigits digitGroups={safetyNumber.digitGroups} />
        <View aria-live="polite" style={styles.status}>
          <VerificationBadge isVerified={verified} />
        </View>
      </Card>
      {!hasJustChanged && (
        <AppText
          variant="secondary"
          color="textSecondary"
          isCentered
          style={styles.explanation}>
          Scan the code on {name}'s phone, or read the numbers to each other. If
          they match, only the two of you can read your messages.
        </AppText>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: {paddingTop: 12},
  status: {alignItems: 'center'},
  explanation: {paddingHorizontal: 12, paddingTop: 4},
});

export default SafetyNumberScreen;
