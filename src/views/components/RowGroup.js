import {Children} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '../theme/themeContext';
import Card from './Card';
import SectionTitle from './SectionTitle';

/** A card of rows with dividers between them. */
const RowGroup = ({title, children}) => {
  const styles = useStyles();
  return (
    <View>
      {title && <SectionTitle>{title}</SectionTitle>}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  card: {gap: 0, padding: 0},
  divided: {borderTopWidth: 1, borderTopColor: colors.divider},
}));

export default RowGroup;
