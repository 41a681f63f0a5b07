import {ScrollView, View} from 'react-native';

import {RADII} from '../../assets/spacing';
import {createThemedStyles} from '../theme/themeContext';
import MarkdownSpans from './MarkdownSpans';

const COLUMN_WIDTH = 128;

const MarkdownTable = ({rows}) => {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.frame}
      contentContainerStyle={styles.table}>
      {rows.map((cells, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.row, rowIndex > 0 && styles.divided]}>
          {cells.map((spans, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              <MarkdownSpans spans={spans} variant="secondary" />
            </View>
          ))}
        </View>
      ))}
    </ScrollView>
  );
};

const useStyles = createThemedStyles(({colors, textScale}) => ({
  frame: {
    flexGrow: 0,
    borderRadius: RADII.tile,
    backgroundColor: colors.surface,
  },
  table: {flexGrow: 1, flexDirection: 'column'},
  row: {flexDirection: 'row'},
  divided: {borderTopWidth: 1, borderTopColor: colors.divider},
  cell: {
    flexGrow: 1,
    width: COLUMN_WIDTH * textScale,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
}));

export default MarkdownTable;
