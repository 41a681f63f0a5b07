import {RADII} from '../../assets/spacing';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import {createThemedStyles} from '../theme/themeContext';

const ShortcutButton = ({icon, label, onPress}) => (
  <Touchable label={label} style={useStyles().button} onPress={onPress}>
    <Icon name={icon} color="accent" />
    <AppText variant="captionStrong" color="accent" isCentered>
      {label}
    </AppText>
  </Touchable>
);

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 10,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));

export default ShortcutButton;
