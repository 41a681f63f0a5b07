import {createSelector} from '@reduxjs/toolkit';

import {getContactName} from '../text/names';
import {selectLiveRoute} from './connectionSlice';
import {selectContact, selectContactsById} from './contactsSlice';
import {createServiceThunk} from './createServiceThunk';
import {createCollectionSlice} from './mirrorSlices';

export const conversationsSlice = createCollectionSlice({
  name: 'conversations',
  getCollection: ({storage}) => storage.conversations,
});

export const selectConversation = conversationsSlice.selectById;

export const selectIsGroup = (state, id) =>
  selectConversation(state, id)?.type === 'group';

/** True for a contact request or a group invitation that the user has not accepted. */
export const selectIsRequest = (state, id) =>
  Boolean(selectConversation(state, id)?.isRequest) ||
  selectContact(state, id)?.relation === 'request';

/** Newest activity first, without requests that were blocked. */
export const selectChats = createSelector(
  conversationsSlice.selectAll,
  selectContactsById,
  (conversations, contacts) =>
    conversations
      .filter(
        ({id}) =>
          !(contacts[id]?.blocked && contacts[id].relation !== 'accepted'),
      )
      .sort((first, second) => second.lastMessageAt - first.lastMessageAt),
);

export const selectUnreadChatCount = createSelector(
  selectChats,
  chats => chats.filter(chat => chat.unread > 0 && !chat.muted).length,
);

export const selectConversationTitle = (state, id) =>
  selectConversation(state, id)?.title ??
  getContactName(selectContact(state, id));

/** The route that the newest message took, or is about to take. */
export const selectUsedRoute = (state, id) => {
  const conversation = selectConversation(state, id);
  return conversation?.lastMessage?.status === 'sending'
    ? selectLiveRoute(state, id)
    : conversation?.route;
};

export const setActiveConversation = createServiceThunk(({conversations}, id) =>
  conversations.setActiveId(id),
);
export const markConversationAsRead = createServiceThunk(
  ({readReceipts}, id, range) => readReceipts.markAsRead(id, range),
);
export const setConversationTimer = createServiceThunk(
  ({disappearing}, id, expiresInSeconds) =>
    disappearing.setTimer(id, expiresInSeconds),
);
export const setConversationMuted = createServiceThunk(
  ({conversations}, id, isMuted) => conversations.setMuted(id, isMuted),
);
export const removeConversation = createServiceThunk(({conversations}, id) =>
  conversations.remove(id),
);
