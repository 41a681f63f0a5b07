// A group's state is its conversation, so groups have no slice of their own.
import {getHoldReason} from '../transport/outbox/holdReason';
import {selectContact} from './contactsSlice';
import {selectConversation} from './conversationsSlice';
import {createServiceThunk} from './createServiceThunk';
import {selectSettings} from './settingsSlice';

/** The first member whose copies wait until the user accepts their new key. */
export const selectHeldMember = (state, groupId) =>
  selectConversation(state, groupId)
    ?.memberIds.map(id => selectContact(state, id))
    .find(
      contact =>
        getHoldReason(contact, selectSettings(state)) === 'key_changed',
    );

export const createGroup = createServiceThunk(({groups}, title, contactIds) =>
  groups.create(title, contactIds),
);
export const renameGroup = createServiceThunk(({groups}, id, title) =>
  groups.rename(id, title),
);
export const addGroupMembers = createServiceThunk(({groups}, id, contactIds) =>
  groups.addMembers(id, contactIds),
);
export const removeGroupMember = createServiceThunk(({groups}, id, memberId) =>
  groups.removeMember(id, memberId),
);
export const promoteGroupMember = createServiceThunk(({groups}, id, memberId) =>
  groups.promoteMember(id, memberId),
);
export const leaveGroup = createServiceThunk(({groups}, id) =>
  groups.leave(id),
);
export const acceptGroupRequest = createServiceThunk(({groups}, id) =>
  groups.acceptRequest(id),
);
export const removeGroup = createServiceThunk(({groups}, id) =>
  groups.remove(id),
);
