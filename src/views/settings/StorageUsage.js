import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {removeDecryptedCopies} from '../../redux/attachmentsSlice';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import Footnote from '../components/Footnote';
import IconTile from '../components/IconTile';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import {formatFileSize} from '../format/fileSize';
import {useRunAction} from '../hooks/useRunAction';
import StorageRow from './StorageRow';

/** The rows are not virtualized, so only the largest chats are listed. */
const MAX_CHAT_ROWS = 20;

const StorageUsage = ({usage}) => {
  const runAction = useRunAction();
  const [copyBytes, setCopyBytes] = useState(usage.copyBytes);

  const clearCopies = async () => {
    if (await runAction(removeDecryptedCopies())) {
      setCopyBytes(0);
    }
  };

  return (
    <>
      <Card style={styles.total}>
        <IconTile icon="chart-donut" size={56} />
        <View style={styles.totalText}>
          <AppText variant="title">
            {formatFileSize(usage.storedBytes + copyBytes)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            Media and files on this phone
          </AppText>
        </View>
      </Card>
      <RowGroup>
        <Row
          icon="broom"
          title="Temporary copies"
          subtitle={formatFileSize(copyBytes)}
          trailing={
            <Button
              variant="text"
              label="Clear"
              disabled={copyBytes === 0}
              onPress={clearCopies}
            />
          }
        />
      </RowGroup>
      <Footnote>
        Files are stored encrypted, and copied to show them. Clearing the copies
        deletes nothing from your chats.
      </Footnote>
      {usage.conversations.length > 0 && (
        <RowGroup title="Largest chats">
          {usage.conversations.slice(0, MAX_CHAT_ROWS).map(conversation => (
            <StorageRow key={conversation.conversationId} {...conversation} />
          ))}
        </RowGroup>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  total: {flexDirection: 'row', alignItems: 'center', gap: 16},
  totalText: {flex: 1},
});

export default StorageUsage;
