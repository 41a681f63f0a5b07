import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import {TOUCH_TARGET} from '../../assets/spacing';
import {MAX_MESSAGE_LENGTH} from '../../limits';
import CharacterCounter from '../components/CharacterCounter';
import Input from '../components/Input';

const ComposerInput = ({draft}) => {
  const inputRef = useRef(null);
  const replyToId = draft.quote?.messageId;

  useEffect(() => {
    if (replyToId) {
      inputRef.current.focus();
    }
  }, [replyToId]);

  return (
    <View style={styles.frame}>
      <Input
        ref={inputRef}
        multiline
        label="Message"
        placeholder="Message"
        value={draft.text}
        style={styles.input}
        onChangeText={draft.changeText}
      />
      <CharacterCounter
        text={draft.text}
        maxLength={MAX_MESSAGE_LENGTH}
        style={styles.counter}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1},
  input: {
    minHeight: TOUCH_TARGET,
    maxHeight: 140,
    paddingHorizontal: 4,
    paddingTop: 12,
    paddingBottom: 12,
  },
  counter: {alignSelf: 'flex-end', paddingEnd: 12, paddingBottom: 8},
});

export default ComposerInput;
