import {isolateDirection} from '../../text/direction';
import {truncateGraphemes} from '../../text/graphemes';
import {summarizeMessage} from '../../text/messageSummary';
import {getFirstName} from '../../text/names';

const MAX_DRAFT_PREVIEW_LENGTH = 120;

const toSingleLine = text => isolateDirection(text.replace(/\s+/g, ' '));

/** Returns `{text, prefix, icon, status, color}` for the second line of a chat's row. */
export const getChatPreview = (
  {type, lastMessage, unread},
  {typingText, draft, isRequest, people},
) => {
  if (typingText) {
    return {text: typingText, color: 'accent'};
  }
  const draftText = draft?.text.trim();
  if (draftText && unread === 0) {
    return {
      prefix: 'Draft:',
      text: toSingleLine(
        truncateGraphemes(draftText, MAX_DRAFT_PREVIEW_LENGTH),
      ),
    };
  }
  if (!lastMessage) {
    return {text: isRequest ? 'Wants to add you' : 'No messages yet'};
  }
  const {senderId, isOutgoing, status} = lastMessage;
  const {icon, text, isAlert} = summarizeMessage(lastMessage, people);
  const senderName =
    type === 'group' && senderId && getFirstName(people.getName(senderId));
  return {
    icon,
    text: [senderName, text].filter(Boolean).map(toSingleLine).join(': '),
    status: isOutgoing ? status : undefined,
    color: isAlert ? 'error' : undefined,
  };
};
