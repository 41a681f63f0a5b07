import {memo, useMemo} from 'react';
import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import {retryAnswer} from '../../redux/assistantSlice';
import {parseMarkdown} from '../../text/markdown';
import Icon from '../components/Icon';
import {useRunAction} from '../hooks/useRunAction';
import {createThemedStyles} from '../theme/themeContext';
import AnswerFooter from './AnswerFooter';
import {describeFailure} from './answerFailures';
import FailureCard from './FailureCard';
import MarkdownBlocks from './MarkdownBlocks';
import PendingIndicator from './PendingIndicator';

const getStatusNote = ({status, errorCode}) =>
  ({
    stopped: 'You stopped this answer.',
    truncated: 'This answer reached its length limit.',
    failed: describeFailure(errorCode).title,
  })[status];

/** Only the latest answer can be retried, or have its question edited. */
const Answer = ({turn, isLatest, onEditQuestion}) => {
  const styles = useStyles();
  const runAction = useRunAction();
  const {text, status, errorCode} = turn;
  const blocks = useMemo(() => parseMarkdown(text), [text]);
  const hasFailureCard = isLatest && status === 'failed';
  const handleRetry = () => runAction(retryAnswer());

  return (
    <View testID="answer" aria-busy={status === 'pending'}>
      {(text !== '' || !hasFailureCard) && (
        <View style={styles.row}>
          <View style={styles.avatar}>
            <Icon name="creation" size={20} color="onAccentContainer" />
          </View>
          <View style={styles.content}>
            <MarkdownBlocks blocks={blocks} />
            {status === 'pending' ? (
              <PendingIndicator hasText={text !== ''} />
            ) : (
              <AnswerFooter
                text={text}
                note={hasFailureCard ? null : getStatusNote(turn)}
                onRetry={isLatest && !hasFailureCard ? handleRetry : null}
              />
            )}
          </View>
        </View>
      )}
      {hasFailureCard && (
        <FailureCard
          errorCode={errorCode}
          onRetry={handleRetry}
          onEdit={onEditQuestion}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row', gap: 12},
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: RADII.round,
    backgroundColor: colors.accentContainer,
  },
  content: {flex: 1, paddingTop: 6, paddingEnd: 4},
}));

export default memo(Answer);
