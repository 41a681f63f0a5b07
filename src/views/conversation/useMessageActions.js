import {createContext, useContext} from 'react';

export const MessageActionsContext = createContext(null);

/** Returns `canWrite`, and `openMenu`, `openReactions`, `startReply` and `jumpToQuote`, which each take a message. */
export const useMessageActions = () => useContext(MessageActionsContext);
