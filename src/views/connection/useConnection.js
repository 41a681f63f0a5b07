import {shallowEqual, useSelector} from 'react-redux';

import {selectSelfId} from '../../redux/accountSlice';
import {selectConnection, selectLiveRoute} from '../../redux/connectionSlice';
import {selectContact} from '../../redux/contactsSlice';
import {selectConversation} from '../../redux/conversationsSlice';
import {selectLanStatus} from '../../redux/lanSlice';
import {selectDelay, selectWaitingCount} from '../../redux/outboxSlice';
import {selectSettings} from '../../redux/settingsSlice';
import {isActiveContact} from '../../storage/contactRepository';
import {getContactName, getFirstName} from '../../text/names';
import {getHoldReason} from '../../transport/outbox/holdReason';

// Like a group message, a group shows the least direct route that one of its members takes.
const LEAST_DIRECT_FIRST = ['relay', 'direct', 'lan'];

const selectConversationConnection = (state, conversationId) => {
  const conversation = selectConversation(state, conversationId);
  const contact = selectContact(state, conversationId);
  const settings = selectSettings(state);
  const {isOnline, isRelayConnected, directStates} = selectConnection(state);
  const isGroup = conversation?.type === 'group';
  const recipientIds = isGroup
    ? conversation.memberIds.filter(id => id !== selectSelfId(state))
    : [conversationId];
  const routes = recipientIds.map(id => selectLiveRoute(state, id));
  return {
    route:
      LEAST_DIRECT_FIRST.find(route => routes.includes(route)) ??
      selectLiveRoute(state, conversationId),
    isGroup,
    memberCount: conversation?.memberIds.length,
    name: isGroup ? 'the group' : getFirstName(getContactName(contact)),
    canUseLinks: isGroup || isActiveContact(contact),
    holdReason: isGroup ? null : getHoldReason(contact, settings),
    lanStatus: selectLanStatus(state),
    lanCount: routes.filter(route => route === 'lan').length,
    directState: directStates[conversationId],
    directCount: routes.filter(route => route === 'direct').length,
    isIpAddressHidden: settings.hideIpAddress,
    isOnline,
    isRelayConnected,
    waitingCount: selectWaitingCount(state, conversationId),
    nextAttemptAt: selectDelay(state, recipientIds)?.nextAttemptAt,
  };
};

/** Returns the live state of every route to a contact or a group. */
export const useConnection = conversationId =>
  useSelector(
    state => selectConversationConnection(state, conversationId),
    shallowEqual,
  );
