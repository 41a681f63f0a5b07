import {StyleSheet, View} from 'react-native';

import {MAX_MESSAGE_LENGTH} from '../../limits';
import {isWithinLength} from '../../text/schemas';
import ComposerBar from '../components/ComposerBar';
import BusyIconButton from './BusyIconButton';

const CaptionBar = ({caption, isSending, onChange, onSend}) => (
  <View style={styles.bar}>
    <ComposerBar
      label="Caption"
      placeholder="Add a caption"
      value={caption}
      readOnly={isSending}
      action={
        <BusyIconButton
          isFilled
          icon="arrow-up"
          label="Send"
          isBusy={isSending}
          disabled={!isWithinLength(caption.trim(), MAX_MESSAGE_LENGTH)}
          onPress={onSend}
        />
      }
      onChangeText={onChange}
    />
  </View>
);

const styles = StyleSheet.create({
  bar: {padding: 12},
});

export default CaptionBar;
