import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import {createThemedStyles} from '../theme/themeContext';

const Card = ({style, children}) => (
  <View style={[useStyles().card, style]}>{children}</View>
);

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    gap: 12,
    padding: 16,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));

export default Card;
