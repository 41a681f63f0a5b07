import {memo} from 'react';
import {View} from 'react-native';

import AppText from '../components/AppText';
import {createThemedStyles} from '../theme/themeContext';
import CodeBlock from './CodeBlock';
import MarkdownSpans from './MarkdownSpans';
import MarkdownTable from './MarkdownTable';

/** Renders the result of `parseMarkdown`. */
const MarkdownBlocks = ({blocks, style}) => {
  const styles = useStyles();

  const renderListItem = (item, index) => (
    <View key={index} role="listitem" style={styles.listItem}>
      <AppText color="textSecondary" style={styles.marker}>
        {item.marker}
      </AppText>
      <MarkdownBlocks blocks={item.blocks} style={styles.listItemContent} />
    </View>
  );

  const renderBlock = (block, index) => {
    switch (block.type) {
      case 'heading':
        return (
          <MarkdownSpans
            key={index}
            role="heading"
            variant="heading"
            spans={block.spans}
          />
        );
      case 'code':
        return <CodeBlock key={index} text={block.text} />;
      case 'quote':
        return (
          <MarkdownBlocks
            key={index}
            blocks={block.blocks}
            style={styles.quote}
          />
        );
      case 'list':
        return (
          <View key={index} role="list" style={styles.list}>
            {block.items.map(renderListItem)}
          </View>
        );
      case 'table':
        return <MarkdownTable key={index} rows={block.rows} />;
      case 'rule':
        return <View key={index} style={styles.rule} />;
      default:
        return <MarkdownSpans key={index} spans={block.spans} />;
    }
  };

  return <View style={[styles.blocks, style]}>{blocks.map(renderBlock)}</View>;
};

const useStyles = createThemedStyles(({colors}) => ({
  blocks: {gap: 10},
  quote: {
    paddingStart: 12,
    borderStartWidth: 3,
    borderStartColor: colors.accent,
  },
  list: {gap: 4},
  listItem: {flexDirection: 'row', gap: 6},
  listItemContent: {flex: 1, gap: 4},
  marker: {minWidth: 14},
  rule: {height: 1, backgroundColor: colors.divider},
}));

export default memo(MarkdownBlocks);
