import {StyleSheet, View} from 'react-native';

import {RADII} from '../../assets/spacing';
import {useTheme} from '../theme/themeContext';
import AppText from './AppText';
import Icon from './Icon';

const Badge = ({label, icon, tone = 'accent'}) => {
  const {text, fill} = useTheme().tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: fill}]}>
      {icon && <Icon isInline name={icon} size={13} color={text} />}
      <AppText variant="badge" color={text}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADII.round,
  },
});

export default Badge;
