import {memo} from 'react';
import {ScrollView, View} from 'react-native';

import {RADII} from '../../assets/spacing';
import AppText from '../components/AppText';
import {createThemedStyles} from '../theme/themeContext';
import CopyButton from './CopyButton';
import {MONOSPACE_FONT} from './MarkdownSpans';

const CodeBlock = ({text}) => {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <ScrollView
        horizontal
        tabIndex={0}
        contentContainerStyle={styles.content}>
        <AppText selectable variant="secondary" style={styles.code}>
          {text}
        </AppText>
      </ScrollView>
      <CopyButton label="Copy code" text={text} />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  block: {
    flexDirection: 'row',
    borderRadius: RADII.tile,
    backgroundColor: colors.surface,
  },
  content: {padding: 12},
  code: {fontFamily: MONOSPACE_FONT},
}));

export default memo(CodeBlock);
