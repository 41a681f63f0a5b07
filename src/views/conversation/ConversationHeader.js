import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {RADII} from '../../assets/spacing';
import {selectContact} from '../../redux/contactsSlice';
import {
  selectConversationTitle,
  selectIsGroup,
} from '../../redux/conversationsSlice';
import {isActiveContact} from '../../storage/contactRepository';
import {useCallActions} from '../calls/useStartCall';
import AppText from '../components/AppText';
import Header from '../components/Header';
import IdentityAvatar from '../components/IdentityAvatar';
import Touchable from '../components/Touchable';
import ConnectionStatus from '../connection/ConnectionStatus';
import {useTypingText} from './useTypingText';

const ConversationHeader = ({conversationId}) => {
  const navigation = useNavigation();
  const title = useSelector(state =>
    selectConversationTitle(state, conversationId),
  );
  const isGroup = useSelector(state => selectIsGroup(state, conversationId));
  const canCall = useSelector(state =>
    isActiveContact(selectContact(state, conversationId)),
  );
  const typingText = useTypingText(conversationId);
  const callActions = useCallActions(conversationId);

  const openInfo = () =>
    isGroup
      ? navigation.navigate('GroupInfo', {conversationId})
      : navigation.navigate('ContactDetail', {contactId: conversationId});

  return (
    <Header actions={canCall ? callActions : []}>
      <View style={[styles.identity, canCall && styles.besideActions]}>
        <Touchable
          label={isGroup ? 'Group info' : 'Contact info'}
          style={styles.avatarRing}
          onPress={openInfo}>
          <IdentityAvatar id={conversationId} size={41} />
        </Touchable>
        <View style={styles.text}>
          <Touchable role="heading" hitSlop={{top: 12}} onPress={openInfo}>
            <AppText variant="heading" color="onHeader" numberOfLines={1}>
              {title}
            </AppText>
          </Touchable>
          <ConnectionStatus
            conversationId={conversationId}
            statusText={typingText}
          />
        </View>
      </View>
    </Header>
  );
};

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', gap: 8},
  // Uses the first action's padding, so that the status fits at 320 points.
  besideActions: {marginEnd: -8},
  avatarRing: {
    borderWidth: 1.5,
    borderColor: 'rgba(255, 255, 255, 0.55)',
    borderRadius: RADII.round,
  },
  text: {flex: 1},
});

export default ConversationHeader;
