import {toggleReaction} from '../../redux/messagesSlice';
import AppText from '../components/AppText';
import IdentityAvatar from '../components/IdentityAvatar';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import Sheet from '../components/Sheet';
import {usePeople} from '../hooks/usePeople';
import {useRunAction} from '../hooks/useRunAction';

/** Lists who reacted, with the user first. */
const ReactionsSheet = ({message, isVisible, onClose}) => {
  const runAction = useRunAction();
  const {selfId, getName} = usePeople();
  const {[selfId]: ownEmoji, ...others} = message.reactions ?? {};

  const removeOwnReaction = () => {
    onClose();
    runAction(toggleReaction(message, ownEmoji));
  };

  const renderRow = (memberId, emoji, rowProps) => (
    <Row
      key={memberId}
      title={getName(memberId)}
      leading={<IdentityAvatar id={memberId} size={40} />}
      trailing={<AppText variant="title">{emoji}</AppText>}
      {...rowProps}
    />
  );

  return (
    <Sheet title="Reactions" isVisible={isVisible} onClose={onClose}>
      <RowGroup>
        {ownEmoji &&
          renderRow(selfId, ownEmoji, {
            subtitle: 'Tap to remove',
            onPress: removeOwnReaction,
          })}
        {Object.entries(others).map(([id, emoji]) => renderRow(id, emoji))}
      </RowGroup>
    </Sheet>
  );
};

export default ReactionsSheet;
