import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {truncateGraphemes} from '../../text/graphemes';
import AppText from '../components/AppText';
import LinkedText from '../components/LinkedText';
import Touchable from '../components/Touchable';

const EXCERPT_LENGTH = 400;
const EXCERPT_LINE_COUNT = 8;

const PARTIAL_WORD = / \S{0,20}$/;

const getExcerpt = text =>
  truncateGraphemes(text, EXCERPT_LENGTH)
    .split('\n', EXCERPT_LINE_COUNT)
    .join('\n');

const PostText = ({text}) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = isExpanded ? text : getExcerpt(text);
  if (excerpt === text) {
    return <LinkedText selectable text={text} />;
  }
  const isMidWord = /\S/.test(text[excerpt.length]);
  const wholeWords = isMidWord ? excerpt.replace(PARTIAL_WORD, '') : excerpt;
  // An excerpt has no links, because a truncated address leads somewhere else.
  return (
    <View>
      <AppText>{`${wholeWords.trimEnd()}…`}</AppText>
      <Touchable
        label="Show more"
        hitSlop={8}
        style={styles.button}
        onPress={() => setIsExpanded(true)}>
        <AppText variant="secondaryStrong" color="accent">
          Show more
        </AppText>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  button: {alignSelf: 'flex-start', paddingVertical: 4},
});

export default PostText;
