import {useState} from 'react';

import Button from '../components/Button';
import CodeScanner from '../components/CodeScanner';
import Screen from '../components/Screen';
import {useLinkPreview} from './useLinkPreview';

const ScanContactScreen = ({navigation}) => {
  const readLink = useLinkPreview();
  const [scanErrorText, setScanErrorText] = useState(null);

  const handleScan = link => {
    const {errorText} = readLink(link);
    if (errorText) {
      setScanErrorText(errorText);
    } else if (navigation.isFocused()) {
      navigation.replace('ContactPreview', {link});
    }
  };

  return (
    <Screen
      title="Scan a Code"
      footer={
        <Button
          variant="tonal"
          icon="link-variant"
          label="Paste a link instead"
          onPress={() => navigation.replace('PasteLink')}
        />
      }>
      <CodeScanner
        hint="Point at the code on your friend's phone"
        errorText={scanErrorText}
        onScan={handleScan}
      />
    </Screen>
  );
};

export default ScanContactScreen;
