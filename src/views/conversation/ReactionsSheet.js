import {FlatList, StyleSheet} from 'react-native';

import {LIST_WINDOW_SIZE} from '../../assets/spacing';
import {toggleReaction} from '../../redux/messagesSlice';
import AppText from '../components/AppText';
import Card from '../components/Card';
import IdentityAvatar from '../components/IdentityAvatar';
import Row from '../components/Row';
import Sheet from '../components/Sheet';
import {usePeople} from '../hooks/usePeople';
import {useRunAction} from '../hooks/useRunAction';
import {useMessageActions} from './useMessageActions';

/** Lists who reacted, with the user first. */
const ReactionsSheet = ({message, isVisible, onClose}) => {
  const runAction = useRunAction();
  const {selfId, getName} = usePeople();
  const {canWrite} = useMessageActions();
  const reactions = message.reactions ?? {};
  const memberIds = Object.keys(reactions).sort(
    (first, second) => Number(second === selfId) - Number(first === selfId),
  );

  const removalProps = {
    subtitle: 'Tap to remove',
    onPress: () => {
      onClose();
      runAction(toggleReaction(message, reactions[selfId]));
    },
  };

  return (
    <Sheet
      title="Reactions"
      isScrollable={false}
      isVisible={isVisible}
      onClose={onClose}>
      <Card style={styles.card}>
        <FlatList
          data={memberIds}
          windowSize={LIST_WINDOW_SIZE}
          keyExtractor={id => id}
          renderItem={({item: id}) => (
            <Row
              title={getName(id)}
              leading={<IdentityAvatar id={id} size={40} />}
              trailing={<AppText variant="title">{reactions[id]}</AppText>}
              {...(id === selfId && canWrite && removalProps)}
            />
          )}
        />
      </Card>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  card: {flexShrink: 1, padding: 0},
});

export default ReactionsSheet;
