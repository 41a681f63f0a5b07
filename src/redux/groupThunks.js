// A group's state is its conversation, so groups have no slice of their own.
import {createServiceThunk} from './createServiceThunk';

export {groupNameSchema} from '../services/groups/operations';
export {
  canPromote,
  canRemove,
  isAdmin,
  isMember,
} from '../services/groups/roster';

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
