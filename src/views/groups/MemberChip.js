import {RADII} from '../../assets/spacing';
import {getFirstName} from '../../text/names';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import IdentityAvatar from '../components/IdentityAvatar';
import Touchable from '../components/Touchable';
import {usePeople} from '../hooks/usePeople';
import {createThemedStyles} from '../theme/themeContext';

const MemberChip = ({contactId, onRemove}) => {
  const styles = useStyles();
  const name = usePeople().getName(contactId);
  return (
    <Touchable
      label={`Remove ${name}`}
      hitSlop={4}
      style={styles.chip}
      onPress={onRemove}>
      <IdentityAvatar id={contactId} size={28} />
      <AppText
        variant="secondaryStrong"
        color="onAccentContainer"
        numberOfLines={1}
        style={styles.name}>
        {getFirstName(name)}
      </AppText>
      <Icon name="close" size={16} color="onAccentContainer" />
    </Touchable>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 4,
    paddingEnd: 10,
    borderRadius: RADII.round,
    backgroundColor: colors.accentContainer,
  },
  name: {maxWidth: 140},
}));

export default MemberChip;
