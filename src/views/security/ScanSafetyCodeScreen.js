import {useRef, useState} from 'react';

import {isSafetyCode} from '../../crypto/safetyNumber';
import {verifyByCode} from '../../redux/verification';
import {getFirstName} from '../../text/names';
import Button from '../components/Button';
import CodeScanner from '../components/CodeScanner';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import {usePeople} from '../hooks/usePeople';
import {useRunAction} from '../hooks/useRunAction';

const ScanSafetyCodeScreen = ({navigation, route}) => {
  const {contactId} = route.params;
  const runAction = useRunAction();
  const name = getFirstName(usePeople().getName(contactId));
  const [isMatch, setIsMatch] = useState(null);
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);
  // The camera reports a code in every frame.
  const isComparing = useRef(false);
  const title = `Verify ${name}`;
  const goBack = () => navigation.goBack();

  const handleScan = async code => {
    setHasSeenOtherCode(!isSafetyCode(code));
    if (isSafetyCode(code) && !isComparing.current) {
      isComparing.current = true;
      await runAction(async dispatch =>
        setIsMatch(await dispatch(verifyByCode(contactId, code))),
      );
      isComparing.current = false;
    }
  };

  if (isMatch) {
    return (
      <Screen title={title} footer={<Button label="Done" onPress={goBack} />}>
        <EmptyState
          icon="check-decagram"
          tone="success"
          title={`${name} is verified`}
          message="The codes match. Only the two of you can read your messages."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <Button
          variant="tonal"
          label="Compare numbers instead"
          onPress={goBack}
        />
      }>
      {isMatch === false ? (
        <EmptyState
          icon="shield-alert"
          tone="error"
          title="The codes don't match"
          message={`Check that ${name} opened the safety number for you. If it still doesn't match, someone else may be able to read this chat.`}
          action={{label: 'Scan again', onPress: () => setIsMatch(null)}}
        />
      ) : (
        <CodeScanner
          hint={`Point at the safety number on ${name}'s phone`}
          errorText={
            hasSeenOtherCode &&
            `That isn't a safety number. Ask ${name} to open your contact and tap Safety number.`
          }
          onScan={handleScan}
        />
      )}
    </Screen>
  );
};

export default ScanSafetyCodeScreen;
