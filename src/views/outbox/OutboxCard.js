import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectConversationTitle} from '../../redux/conversationsSlice';
import {cancelUnsentMessage, retryUnsentMessage} from '../../redux/outboxSlice';
import {summarizeMessage} from '../../text/messageSummary';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import IdentityAvatar from '../components/IdentityAvatar';
import {formatListTime} from '../format/time';
import {useConfirmAndRun} from '../hooks/useConfirmAndRun';
import {usePeople} from '../hooks/usePeople';
import {usePlatform} from '../hooks/usePlatform';
import {useRunAction} from '../hooks/useRunAction';
import {useStoredMessage} from '../hooks/useStoredMessage';
import {OUTBOX_ERROR_TEXTS} from './outboxText';
import UnsentReason from './UnsentReason';

const OutboxCard = ({unsentMessage}) => {
  const {conversationId, sentAt} = unsentMessage;
  const {clock} = usePlatform();
  const confirmAndRun = useConfirmAndRun();
  const runAction = useRunAction();
  const people = usePeople();
  const {message} = useStoredMessage(unsentMessage);
  const title = useSelector(state =>
    selectConversationTitle(state, conversationId),
  );

  const cancelMessage = () =>
    confirmAndRun(
      {
        title: 'Stop sending this message?',
        message: "If no one has it yet, it's also removed from the chat.",
        confirmLabel: "Don't send",
        cancelLabel: 'Keep',
        isDestructive: true,
      },
      cancelUnsentMessage(unsentMessage),
      OUTBOX_ERROR_TEXTS,
    );

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IdentityAvatar id={conversationId} size={42} />
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.text}>
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatListTime(sentAt, clock.now())}
            </AppText>
          </View>
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {message && summarizeMessage(message, people).text}
          </AppText>
        </View>
      </View>
      <UnsentReason unsentMessage={unsentMessage} />
      <View style={styles.actions}>
        <Button variant="text" label="Cancel" onPress={cancelMessage} />
        <Button
          variant="text"
          label="Try now"
          onPress={() => runAction(retryUnsentMessage(unsentMessage))}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, marginBottom: 12, paddingBottom: 4},
  heading: {flexDirection: 'row', gap: 12, marginBottom: 12},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: 8},
  text: {flex: 1},
  actions: {flexDirection: 'row', justifyContent: 'flex-end', gap: 28},
});

export default memo(OutboxCard);
