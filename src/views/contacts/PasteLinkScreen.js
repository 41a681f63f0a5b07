import {useState} from 'react';
import {StyleSheet} from 'react-native';

import Button from '../components/Button';
import Screen from '../components/Screen';
import TextField from '../components/TextField';
import {usePlatform} from '../hooks/usePlatform';
import {useLinkPreview} from './useLinkPreview';

const PasteLinkScreen = ({navigation}) => {
  const {clipboard} = usePlatform();
  const readLink = useLinkPreview();
  const [field, setField] = useState({text: ''});

  const submitLink = text => {
    const {errorText} = readLink(text);
    setField({text, errorText});
    if (!errorText) {
      navigation.navigate('ContactPreview', {link: text});
    }
  };

  return (
    <Screen
      isPlain
      isScrollable
      title="Paste a Link"
      footer={
        <Button
          label="Continue"
          disabled={!field.text.trim()}
          onPress={() => submitLink(field.text)}
        />
      }>
      <TextField
        multiline
        label="Contact link"
        placeholder="lanyard://contact#…"
        hint="You can paste the whole message that it came in."
        autoCapitalize="none"
        autoCorrect={false}
        textAlignVertical="top"
        value={field.text}
        error={field.errorText}
        style={styles.input}
        onChangeText={text => setField({text})}
      />
      <Button
        variant="tonal"
        icon="content-paste"
        label="Paste"
        onPress={async () => submitLink(await clipboard.getText())}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  input: {height: 132},
});

export default PasteLinkScreen;
