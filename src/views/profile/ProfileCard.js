import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectAccount} from '../../redux/accountSlice';
import AppText from '../components/AppText';
import Card from '../components/Card';
import IconButton from '../components/IconButton';
import IdentityAvatar from '../components/IdentityAvatar';
import Touchable from '../components/Touchable';

const ProfileCard = () => {
  const navigation = useNavigation();
  const {identityId, displayName} = useSelector(selectAccount);
  return (
    <Card style={styles.card}>
      <Touchable
        label={`View profile, ${displayName}`}
        style={styles.link}
        onPress={() => navigation.navigate('Profile', {identityId})}>
        <IdentityAvatar id={identityId} size={56} />
        <View style={styles.lines}>
          <AppText variant="heading" numberOfLines={2}>
            {displayName}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            View profile
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="qrcode"
        label="My QR code"
        color="accent"
        onPress={() => navigation.navigate('OwnCode')}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 12,
    paddingEnd: 8,
  },
  link: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12},
  lines: {flex: 1},
});

export default ProfileCard;
