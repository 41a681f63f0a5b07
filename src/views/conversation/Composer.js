import {useState} from 'react';
import {View} from 'react-native';

import {RADII, TOUCH_TARGET} from '../../assets/spacing';
import {MAX_MESSAGE_LENGTH} from '../../limits';
import {sendText} from '../../redux/messagesSlice';
import {isWithinLength} from '../../text/schemas';
import CharacterCounter from '../components/CharacterCounter';
import IconButton from '../components/IconButton';
import Input from '../components/Input';
import {useRunAction} from '../hooks/useRunAction';
import {createThemedStyles} from '../theme/themeContext';

const Composer = ({conversationId}) => {
  const styles = useStyles();
  const runAction = useRunAction();
  const [text, setText] = useState('');
  const [isSending, setIsSending] = useState(false);
  const canSend =
    text.trim() !== '' &&
    isWithinLength(text.trim(), MAX_MESSAGE_LENGTH) &&
    !isSending;

  // The field clears only after the commit, and keeps what was typed meanwhile.
  const submitText = async () => {
    setIsSending(true);
    if (await runAction(sendText(conversationId, text))) {
      setText(current =>
        current.startsWith(text) ? current.slice(text.length) : current,
      );
    }
    setIsSending(false);
  };

  return (
    <View style={styles.composer}>
      <View style={styles.field}>
        <Input
          multiline
          label="Message"
          placeholder="Message"
          value={text}
          style={styles.input}
          onChangeText={setText}
        />
        <CharacterCounter
          text={text}
          maxLength={MAX_MESSAGE_LENGTH}
          style={styles.counter}
        />
      </View>
      <IconButton
        isFilled
        icon="arrow-up"
        label="Send"
        disabled={!canSend}
        onPress={submitText}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  composer: {flexDirection: 'row', alignItems: 'flex-end', gap: 8},
  field: {flex: 1, borderRadius: RADII.sheet, backgroundColor: colors.surface},
  input: {
    minHeight: TOUCH_TARGET,
    maxHeight: 140,
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: 12,
  },
  counter: {alignSelf: 'flex-end', paddingHorizontal: 16, paddingBottom: 8},
}));

export default Composer;
