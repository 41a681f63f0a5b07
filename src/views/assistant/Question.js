import {memo} from 'react';
import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import AppText from '../components/AppText';
import {createThemedStyles} from '../theme/themeContext';
import QuestionImage from './QuestionImage';

const Question = ({turn}) => {
  const styles = useStyles();
  return (
    <View
      testID="question"
      style={[styles.bubble, turn.image && styles.imageBubble]}>
      {turn.image && <QuestionImage turn={turn} />}
      {turn.text !== '' && (
        <AppText selectable style={styles.text}>
          {turn.text}
        </AppText>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    padding: 3,
    borderRadius: RADII.bubble,
    borderBottomEndRadius: RADII.bubbleTail,
    backgroundColor: colors.outgoingBubble,
  },
  imageBubble: {width: 228},
  text: {paddingHorizontal: 9, paddingVertical: 5},
}));

export default memo(Question);
