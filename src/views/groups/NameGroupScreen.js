import {useFormik} from 'formik';
import {FlatList, StyleSheet, View} from 'react-native';
import {z} from 'zod';

import {LIST_WINDOW_SIZE, SCREEN_MARGIN} from '../../assets/spacing';
import {MAX_GROUP_NAME_LENGTH} from '../../limits';
import {openConversation} from '../../navigation/actions';
import {createGroup} from '../../redux/groups';
import {groupNameSchema} from '../../services/groups/operations';
import {formatCount} from '../../text/counts';
import Button from '../components/Button';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import TextField from '../components/TextField';
import {createFormValidator} from '../format/formValidation';
import {usePeople} from '../hooks/usePeople';
import {useRunAction} from '../hooks/useRunAction';
import {GROUP_ERROR_TEXTS} from './groupErrorTexts';
import MemberRow from './MemberRow';

const validateForm = createFormValidator(z.object({title: groupNameSchema}));

const NameGroupScreen = ({navigation, route}) => {
  const {contactIds} = route.params;
  const runAction = useRunAction();
  const {selfId} = usePeople();
  const memberIds = [selfId, ...contactIds];

  const createAndOpenGroup = title => async dispatch => {
    const groupId = await dispatch(createGroup(title, contactIds));
    navigation.dispatch(openConversation(groupId));
  };
  const form = useFormik({
    initialValues: {title: ''},
    validate: validateForm,
    onSubmit: ({title}) =>
      runAction(createAndOpenGroup(title), GROUP_ERROR_TEXTS),
  });

  return (
    <Screen
      isPlain
      title="Name the Group"
      footer={
        <Button
          label="Create group"
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }>
      <FlatList
        data={memberIds}
        windowSize={LIST_WINDOW_SIZE}
        keyExtractor={id => id}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={styles.form}>
            <TextField
              autoFocus
              label="Group name"
              hint="Only its members can see the name."
              enterKeyHint="done"
              maxLength={MAX_GROUP_NAME_LENGTH}
              value={form.values.title}
              error={form.submitCount > 0 && form.errors.title}
              onChangeText={form.handleChange('title')}
              onSubmitEditing={() => !form.isSubmitting && form.submitForm()}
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
