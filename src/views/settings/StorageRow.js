import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {selectConversationTitle} from '../../redux/conversationsSlice';
import IdentityAvatar from '../components/IdentityAvatar';
import Row from '../components/Row';
import {formatFileSize} from '../format/fileSize';

const StorageRow = ({conversationId, sizeBytes}) => {
  const navigation = useNavigation();
  const title = useSelector(state =>
    selectConversationTitle(state, conversationId),
  );
  return (
    <Row
      leading={<IdentityAvatar id={conversationId} size={40} />}
      title={title}
      subtitle={formatFileSize(sizeBytes)}
      onPress={() => navigation.navigate('ChatMedia', {conversationId})}
    />
  );
};

export default StorageRow;
