import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {RADII} from '../../assets/spacing';
import {selectLiveRoute} from '../../redux/connectionSlice';
import {selectConversationTitle} from '../../redux/conversationsSlice';
import AppText from '../components/AppText';
import Header from '../components/Header';
import IdentityAvatar from '../components/IdentityAvatar';
import RouteBadge from '../components/RouteBadge';

const ConversationHeader = ({conversationId}) => {
  const title = useSelector(state =>
    selectConversationTitle(state, conversationId),
  );
  const route = useSelector(state => selectLiveRoute(state, conversationId));
  return (
    <Header>
      <View style={styles.identity}>
        <View style={styles.avatarRing}>
          <IdentityAvatar id={conversationId} size={40} />
        </View>
        <View style={styles.text}>
          <AppText
            role="heading"
            variant="heading"
            color="onHeader"
            numberOfLines={1}>
            {title}
          </AppText>
          <View style={styles.status}>
            <RouteBadge route={route} />
          </View>
        </View>
      </View>
    </Header>
  );
};

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', gap: 8},
  avatarRing: {
    borderWidth: 1.5,
    borderColor: 'rgba(255, 255, 255, 0.55)',
    borderRadius: RADII.round,
  },
  text: {flex: 1},
  status: {flexDirection: 'row'},
});

export default ConversationHeader;
