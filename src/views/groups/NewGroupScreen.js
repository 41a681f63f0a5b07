import {useSelector} from 'react-redux';

import {selectSelfId} from '../../redux/accountSlice';
import MemberPicker from './MemberPicker';

const NewGroupScreen = ({navigation}) => {
  const selfId = useSelector(selectSelfId);
  return (
    <MemberPicker
      title="New Group"
      memberIds={[selfId]}
      emptyMessage="A group starts with your contacts. Add one first."
      submitLabel="Next"
      onSubmit={contactIds => navigation.navigate('NameGroup', {contactIds})}
    />
  );
};

export default NewGroupScreen;
