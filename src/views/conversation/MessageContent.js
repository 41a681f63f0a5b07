import AttachmentContent from '../attachments/AttachmentContent';
import MessageText from './MessageText';

/** What a bubble holds below its sender and quote. The content sets its own padding. */
const MessageContent = ({message, onLongPress}) =>
  message.attachment ? (
    <AttachmentContent message={message} onLongPress={onLongPress} />
  ) : (
    <MessageText message={message} onLongPress={onLongPress} />
  );

export default MessageContent;
