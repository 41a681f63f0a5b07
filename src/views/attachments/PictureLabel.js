import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import {createThemedStyles} from '../theme/themeContext';

/** A short text in a picture's top corner, legible on any picture. */
const PictureLabel = ({icon, text}) => {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      {icon && <Icon isInline name={icon} size={14} color="white" />}
      <AppText variant="captionStrong" color="white" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  label: {
    position: 'absolute',
    top: 6,
    start: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '92%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.tile,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  text: {flexShrink: 1},
}));

export default PictureLabel;
