import {StyleSheet, View} from 'react-native';

import {RADII} from '../../assets/spacing';
import {useTheme} from '../theme/themeContext';
import Icon from './Icon';

/** `isRound` is for a tile in a list of avatars. */
const IconTile = ({icon, tone = 'accent', size = 34, isRound}) => {
  const {text, fill} = useTheme().tones[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: isRound ? RADII.round : size * 0.3,
          backgroundColor: fill,
        },
      ]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color={text} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});

export default IconTile;
