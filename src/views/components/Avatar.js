import {Image, StyleSheet, View} from 'react-native';

import {sumItems} from '../../arrays';
import {AVATAR_FILLS} from '../../assets/palette';
import {RADII} from '../../assets/spacing';
import {getInitials} from '../../text/names';
import AppText from './AppText';
import Icon from './Icon';

export const getAvatarFill = id =>
  AVATAR_FILLS[
    sumItems([...id], character => character.charCodeAt(0)) %
      AVATAR_FILLS.length
  ];

const Avatar = ({id, name, photoUri, isGroup, size = 52}) => (
  <View
    aria-hidden
    style={[
      styles.avatar,
      {width: size, height: size, backgroundColor: getAvatarFill(id)},
    ]}>
    {isGroup ? (
      <Icon name="account-group" size={size * 0.52} color="white" />
    ) : (
      <AppText
        allowFontScaling={false}
        variant="heading"
        color="white"
        style={{fontSize: size * 0.36, lineHeight: size * 0.5}}>
        {getInitials(name)}
      </AppText>
    )}
    {photoUri && (
      <Image source={{uri: photoUri}} style={StyleSheet.absoluteFill} />
    )}
  </View>
);

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.round,
  },
});

export default Avatar;
