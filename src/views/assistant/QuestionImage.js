import {useNavigation} from '@react-navigation/native';
import {Image, StyleSheet} from 'react-native';

import {RADII} from '../../assets/spacing';
import {loadQuestionImageUri} from '../../redux/assistantSlice';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import {useThunkResult} from '../media/useThunkResult';
import {createThemedStyles} from '../theme/themeContext';

const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

const QuestionImage = ({turn: {id, text, image}}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const {value: uri, error} = useThunkResult(loadQuestionImageUri, id);
  const aspectRatio = Math.min(
    Math.max(image.width / image.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  return (
    <Touchable
      label="View photo"
      style={[styles.frame, text !== '' && styles.aboveText, {aspectRatio}]}
      onPress={() => navigation.navigate('AssistantImage', {turnId: id})}>
      {uri && (
        <Image
          aria-hidden
          source={{uri}}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
      {error && (
        <Icon name="image-broken-variant" size={32} color="textSecondary" />
      )}
    </Touchable>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.bubble - 3,
    borderBottomEndRadius: RADII.bubbleTail - 2,
    backgroundColor: colors.divider,
  },
  aboveText: {borderBottomStartRadius: RADII.bubbleTail - 2},
}));

export default QuestionImage;
