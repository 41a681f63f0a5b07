import {StyleSheet, View} from 'react-native';

import AppText from '../components/AppText';

export const PROFILE_AVATAR_SIZE = 96;

/** The top of a profile. `children` are its actions. */
const ProfileSummary = ({avatar, name, caption, children}) => (
  <View style={styles.summary}>
    <View style={styles.identity}>
      {avatar}
      <AppText role="heading" variant="subtitle" isCentered style={styles.name}>
        {name}
      </AppText>
      <AppText variant="secondary" color="textSecondary" isCentered>
        {caption}
      </AppText>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  summary: {paddingTop: 4},
  identity: {alignItems: 'center', marginBottom: 16},
  name: {marginTop: 8},
});

export default ProfileSummary;
