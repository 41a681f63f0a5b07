import {View} from 'react-native';

import {RADII, TOUCH_TARGET} from '../../assets/spacing';
import {MAX_MESSAGE_LENGTH} from '../../limits';
import {isWithinLength} from '../../text/schemas';
import CharacterCounter from '../components/CharacterCounter';
import Input from '../components/Input';
import {createThemedStyles} from '../theme/themeContext';
import BusyIconButton from './BusyIconButton';

const CaptionBar = ({caption, isSending, onChange, onSend}) => {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <Input
          multiline
          label="Caption"
          placeholder="Add a caption"
          value={caption}
          readOnly={isSending}
          style={styles.input}
          onChangeText={onChange}
        />
        <CharacterCounter
          text={caption}
          maxLength={MAX_MESSAGE_LENGTH}
          style={styles.counter}
        />
      </View>
      <BusyIconButton
        isFilled
        icon="arrow-up"
        label="Send"
        isBusy={isSending}
        disabled={!isWithinLength(caption.trim(), MAX_MESSAGE_LENGTH)}
        onPress={onSend}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  bar: {flexDirection: 'row', alignItems: 'flex-end', gap: 8, padding: 12},
  field: {
    flex: 1,
    paddingHorizontal: 16,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  input: {
    minHeight: TOUCH_TARGET,
    maxHeight: 140,
    paddingTop: 12,
    paddingBottom: 12,
  },
  counter: {alignSelf: 'flex-end', paddingBottom: 8},
}));

export default CaptionBar;
