import {FlatList, StyleSheet, View} from 'react-native';

import {SCREEN_MARGIN} from '../../assets/spacing';
import {openConversation} from '../../navigation/actions';
import {createGroup} from '../../redux/groups';
import {formatCount} from '../../text/counts';
import Button from '../components/Button';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import TextField from '../components/TextField';
import {usePeople} from '../hooks/usePeople';
import {useRunAction} from '../hooks/useRunAction';
import {GROUP_ERROR_TEXTS} from './groupErrorTexts';
import MemberRow from './MemberRow';
import {useGroupNameForm} from './useGroupNameForm';

const NameGroupScreen = ({navigation, route}) => {
  const {contactIds} = route.params;
  const runAction = useRunAction();
  const {selfId} = usePeople();
  const memberIds = [selfId, ...contactIds];

  const createAndOpenGroup = title => async dispatch => {
    const groupId = await dispatch(createGroup(title, contactIds));
    navigation.dispatch(openConversation(groupId));
  };
  const {form, fieldProps} = useGroupNameForm('', title =>
    runAction(createAndOpenGroup(title), GROUP_ERROR_TEXTS),
  );

  return (
    <Screen
      isPlain
      title="Name the group"
      footer={
        <Button
          label="Create group"
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }>
      <FlatList
        data={memberIds}
        keyExtractor={id => id}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={styles.form}>
            <TextField
              hint="Only its members can see the name."
              {...fieldProps}
            />
            <SectionTitle style={styles.sectionTitle}>
              {formatCount(memberIds.length, 'member')}
            </SectionTitle>
          </View>
        }
        renderItem={({item}) => (
          <MemberRow memberId={item} isAdmin={item === selfId} />
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  form: {gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 20},
  sectionTitle: {paddingHorizontal: 0},
});

export default NameGroupScreen;
