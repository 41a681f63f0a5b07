import {MAX_DISPLAY_NAME_LENGTH} from '../../limits';
import {setNickname} from '../../redux/contactsSlice';
import {nicknameSchema} from '../../text/nickname';
import NameDialog from '../components/NameDialog';

const NicknameDialog = ({contact, ...dialogProps}) => (
  <NameDialog
    title="Set a nickname"
    label="Nickname"
    placeholder={contact.displayName}
    hint="Only you see it. Leave it empty to use their own name."
    autoCapitalize="words"
    maxLength={MAX_DISPLAY_NAME_LENGTH}
    name={contact.nickname ?? ''}
    schema={nicknameSchema}
    createSaveAction={nickname => setNickname(contact.id, nickname)}
    {...dialogProps}
  />
);

export default NicknameDialog;
