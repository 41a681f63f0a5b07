import {useMemo, useState} from 'react';
import {Keyboard} from 'react-native';
import {useSelector} from 'react-redux';

import {setReplyTarget} from '../../redux/draftsSlice';
import {
  jumpToMessage,
  selectWindowMessage,
  toggleReaction,
} from '../../redux/messagesSlice';
import EmojiPicker from '../emoji/EmojiPicker';
import {useRunAction} from '../hooks/useRunAction';
import MessageMenu from './MessageMenu';
import ReactionsSheet from './ReactionsSheet';
import {MessageActionsContext} from './useMessageActions';
import {selectWriteRestriction} from './writeRestriction';

/** Hosts the overlays that act on one message. Opening one leaves the context value unchanged, so no row renders. */
const MessageActionsProvider = ({conversationId, children}) => {
  const runAction = useRunAction();
  const [selection, setSelection] = useState({});
  const message = useSelector(state =>
    selectWindowMessage(state, conversationId, selection.messageId),
  );
  const canWrite = useSelector(
    state => !selectWriteRestriction(state, conversationId),
  );

  const actions = useMemo(
    () => ({
      canWrite,
      openMenu: ({id}, anchorRef) => {
        Keyboard.dismiss();
        setSelection({overlay: 'menu', messageId: id, anchorRef});
      },
      openReactions: ({id}) =>
        setSelection({overlay: 'reactions', messageId: id}),
      startReply: ({id}) => runAction(setReplyTarget(conversationId, id)),
      jumpToQuote: ({quote}) =>
        runAction(jumpToMessage(conversationId, quote.messageId)),
    }),
    [canWrite, conversationId, runAction],
  );

  const setOverlay = overlay =>
    setSelection(current => ({...current, overlay}));
  const getOverlayProps = overlay => ({
    isVisible: selection.overlay === overlay,
    onClose: () => setOverlay(null),
  });

  return (
    <MessageActionsContext value={actions}>
      {children}
      {message && (
        <>
          <MessageMenu
            message={message}
            anchorRef={selection.anchorRef}
            onPickEmoji={() => setOverlay('emoji')}
            {...getOverlayProps('menu')}
          />
          <EmojiPicker
            onPick={emoji => runAction(toggleReaction(message, emoji))}
            {...getOverlayProps('emoji')}
          />
          <ReactionsSheet message={message} {...getOverlayProps('reactions')} />
        </>
      )}
    </MessageActionsContext>
  );
};

export default MessageActionsProvider;
