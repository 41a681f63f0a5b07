import {useSelector} from 'react-redux';

import {
  pauseDownload,
  resumeDownload,
  selectTransferPercentage,
} from '../../redux/attachmentsSlice';
import {selectIsRequest} from '../../redux/conversationsSlice';
import {deleteMessage} from '../../redux/messagesSlice';
import {formatFileSize, formatPartialSize} from '../format/fileSize';
import {useConfirmAndRun} from '../hooks/useConfirmAndRun';
import {useRunAction} from '../hooks/useRunAction';

/**
 * @typedef {object} Transfer
 * @property {string} text
 * @property {number} [percentage]
 * @property {boolean} [isError]
 * @property {{icon: string, label: string, onPress: Function}} [action]
 */

const FAILURES = {
  failed: {text: "Couldn't download", canRetry: true},
  corrupt: {text: 'Arrived damaged', canRetry: true},
  expired: {text: 'Expired. Ask for it again'},
  withdrawn: {text: 'Cancelled by the sender'},
};

const CANCEL_QUESTION = {
  title: 'Stop sending?',
  message: 'The message will be deleted from this chat.',
  confirmLabel: 'Stop sending',
  cancelLabel: 'Keep',
  isDestructive: true,
};

/** @returns {?Transfer} Null when the attachment has nothing left to transfer. */
export const useTransfer = message => {
  const {id, sizeBytes, status} = message.attachment;
  const runAction = useRunAction();
  const confirmAndRun = useConfirmAndRun();
  const percentage = useSelector(state => selectTransferPercentage(state, id));
  const isRequest = useSelector(state =>
    selectIsRequest(state, message.conversationId),
  );

  const cancelSending = () =>
    confirmAndRun(CANCEL_QUESTION, deleteMessage(message));
  const startDownload = () => runAction(resumeDownload(message));

  const describeProgress = (waitingText, label, onPress) => ({
    text:
      percentage === undefined
        ? waitingText
        : formatPartialSize((sizeBytes * percentage) / 100, sizeBytes),
    percentage,
    action: {icon: 'close', label, onPress},
  });

  if (
    message.isOutgoing &&
    (message.status === 'sending' || percentage !== undefined)
  ) {
    return describeProgress('Waiting to send', 'Cancel sending', cancelSending);
  }
  if (status === 'ready') {
    return null;
  }
  if (status in FAILURES) {
    const {text, canRetry} = FAILURES[status];
    return {
      text,
      isError: true,
      action: canRetry && {
        icon: 'refresh',
        label: 'Download again',
        onPress: startDownload,
      },
    };
  }
  if (isRequest) {
    return {text: 'Accept to download'};
  }
  if (status === 'paused') {
    return {
      text: formatFileSize(sizeBytes),
      action: {icon: 'arrow-down', label: 'Download', onPress: startDownload},
    };
  }
  return describeProgress('Waiting to download', 'Cancel download', () =>
    runAction(pauseDownload(message)),
  );
};
