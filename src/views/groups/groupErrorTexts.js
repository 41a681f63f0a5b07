import {MAX_GROUP_MEMBERS} from '../../limits';

export const GROUP_ERROR_TEXTS = {
  group_full: `A group can have up to ${MAX_GROUP_MEMBERS} members.`,
  group_change_not_allowed: "The group has changed, and you can't do that now.",
  group_history_full: 'This group has had too many changes. Start a new group.',
  contact_not_accepted: 'Only your contacts can be added.',
};
