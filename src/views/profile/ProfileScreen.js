import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectSelfId} from '../../redux/accountSlice';
import {selectContact} from '../../redux/contactsSlice';
import {getContactName, getFirstName} from '../../text/names';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import PostList from '../feed/PostList';
import MemberSummary from './MemberSummary';
import OwnSummary from './OwnSummary';

/** `displayName` names a member that this phone does not know, such as a public post's author. */
const ProfileScreen = ({navigation, route}) => {
  const {identityId, displayName} = route.params;
  const isOwn = useSelector(selectSelfId) === identityId;
  const contact = useSelector(state => selectContact(state, identityId));
  const member = contact ?? {id: identityId, displayName, relation: 'none'};
  const newPostAction = {
    icon: 'plus',
    label: 'New post',
    onPress: () => navigation.navigate('NewPost'),
  };

  if (member.blocked) {
    return (
      <Screen isScrollable title="Profile">
        <MemberSummary member={member} />
      </Screen>
    );
  }
  return (
    <Screen title="Profile" actions={isOwn ? [newPostAction] : []}>
      <PostList
        filter={{authorId: identityId}}
        header={
          <View style={styles.header}>
            {isOwn ? <OwnSummary /> : <MemberSummary member={member} />}
            <SectionTitle>{isOwn ? 'Your posts' : 'Posts'}</SectionTitle>
          </View>
        }
        emptyMessage={
          isOwn
            ? 'Your private and public posts appear here.'
            : `Posts that ${getFirstName(getContactName(member))} shares with you appear here.`
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {gap: 12, paddingTop: 8},
});

export default ProfileScreen;
