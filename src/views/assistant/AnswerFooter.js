import {StyleSheet, View} from 'react-native';

import AppText from '../components/AppText';
import IconButton from '../components/IconButton';
import CopyButton from './CopyButton';

/** What follows an answer that has ended. `note` and `onRetry` are optional. */
const AnswerFooter = ({text, note, onRetry}) => (
  <>
    {note && (
      <AppText
        variant="secondary"
        color="textSecondary"
        style={text !== '' && styles.noteBelowText}>
        {note}
      </AppText>
    )}
    <View style={styles.buttons}>
      {text !== '' && <CopyButton label="Copy answer" text={text} />}
      {onRetry && (
        <IconButton
          icon="refresh"
          size={20}
          label="Answer again"
          onPress={onRetry}
        />
      )}
    </View>
  </>
);

const styles = StyleSheet.create({
  noteBelowText: {marginTop: 6},
  buttons: {flexDirection: 'row', marginStart: -12},
});

export default AnswerFooter;
