import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {selectIsAnswering, stopAnswer} from '../../redux/assistantSlice';
import BusyIconButton from '../attachments/BusyIconButton';
import ComposerBar from '../components/ComposerBar';
import IconButton from '../components/IconButton';
import DraftImage from './DraftImage';

const QuestionComposer = ({draft}) => {
  const dispatch = useDispatch();
  const isAnswering = useSelector(selectIsAnswering);
  return (
    <View style={styles.composer}>
      {draft.image && (
        <DraftImage image={draft.image} onRemove={draft.removeImage} />
      )}
      <ComposerBar
        ref={draft.inputRef}
        label="Question"
        placeholder="Ask anything"
        value={draft.text}
        onChangeText={draft.changeText}
        leading={
          <BusyIconButton
            icon="plus"
            label="Add a photo"
            isBusy={draft.isPreparingImage}
            onPress={draft.pickImage}
          />
        }
        trailing={
          <IconButton
            icon="camera-outline"
            label="Take a photo"
            disabled={draft.isPreparingImage}
            onPress={draft.captureImage}
          />
        }
        action={
          isAnswering ? (
            <IconButton
              isFilled
              icon="stop"
              label="Stop"
              onPress={() => dispatch(stopAnswer())}
            />
          ) : (
            <IconButton
              isFilled
              icon="arrow-up"
              label="Send"
              disabled={!draft.canSend}
              onPress={draft.submitQuestion}
            />
          )
        }
      />
      {draft.dialog}
    </View>
  );
};

const styles = StyleSheet.create({
  composer: {gap: 6, paddingHorizontal: 10, paddingVertical: 8},
});

export default QuestionComposer;
