import {StyleSheet, View} from 'react-native';

import {formatCount} from '../../text/counts';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import IdentityAvatar from '../components/IdentityAvatar';

const GroupSummary = ({group}) => (
  <View style={styles.summary}>
    <IdentityAvatar id={group.id} size={88} />
    <AppText role="heading" variant="subtitle" isCentered style={styles.title}>
      {group.title}
    </AppText>
    <AppText variant="secondary" color="textSecondary" isCentered>
      {`${formatCount(group.memberIds.length, 'member')} · `}
      <Icon isInline name="lock" size={14} color="textSecondary" />
      {' End-to-end encrypted'}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  summary: {alignItems: 'center', paddingVertical: 4},
  title: {maxWidth: '100%', paddingTop: 8},
});

export default GroupSummary;
