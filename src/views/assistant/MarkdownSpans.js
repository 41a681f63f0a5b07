import {memo} from 'react';
import {Platform, Text} from 'react-native';

import {getTextDirection} from '../../text/direction';
import AppText from '../components/AppText';
import LinkedText from '../components/LinkedText';
import {createThemedStyles} from '../theme/themeContext';

export const MONOSPACE_FONT = Platform.select({
  ios: 'Menlo',
  default: 'monospace',
});

const MarkdownSpans = ({spans, variant, role}) => {
  const styles = useStyles();
  const direction = getTextDirection(spans.map(({text}) => text).join(''));
  return (
    <AppText selectable role={role} variant={variant} style={styles[direction]}>
      {spans.map(({text, marks}, index) => {
        const style = marks.map(mark => styles[mark]);
        return marks.includes('code') ? (
          <Text key={index} style={style}>
            {text}
          </Text>
        ) : (
          <LinkedText key={index} text={text} variant={variant} style={style} />
        );
      })}
    </AppText>
  );
};

const useStyles = createThemedStyles(({colors, typography}) => ({
  ltr: {writingDirection: 'ltr'},
  rtl: {writingDirection: 'rtl'},
  strong: {fontWeight: '700'},
  em: {fontStyle: 'italic'},
  del: {textDecorationLine: 'line-through'},
  code: {
    fontFamily: MONOSPACE_FONT,
    fontSize: typography.secondary.fontSize,
    backgroundColor: colors.divider,
  },
}));

// Each update of a streamed answer parses equal copies of its earlier spans.
const hasEqualProps = (previous, next) =>
  JSON.stringify(previous) === JSON.stringify(next);

export default memo(MarkdownSpans, hasEqualProps);
