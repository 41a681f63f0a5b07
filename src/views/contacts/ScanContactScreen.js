import {useState} from 'react';

import Button from '../components/Button';
import CodeScanner from '../components/CodeScanner';
import Screen from '../components/Screen';
import {useLinkPreview} from './useLinkPreview';

const ScanContactScreen = ({navigation}) => {
  const readLink = useLinkPreview();
  const [hint, setHint] = useState("Point at the code on your friend's phone");

  const handleScan = link => {
    const {errorText} = readLink(link);
    if (errorText) {
      setHint(errorText);
    } else if (navigation.isFocused()) {
      navigation.replace('ContactPreview', {link});
    }
  };

  return (
    <Screen
      title="Scan a code"
      footer={
        <Button
          variant="tonal"
          icon="link-variant"
          label="Paste a link instead"
          onPress={() => navigation.replace('PasteLink')}
        />
      }>
      <CodeScanner hint={hint} onScan={handleScan} />
    </Screen>
  );
};

export default ScanContactScreen;
