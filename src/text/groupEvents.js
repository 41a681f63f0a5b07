// The wording of a group's system messages.
import {getFirstName} from './names';

const MAX_LISTED_NAMES = 3;

const getSubject = (id, {getName}) => getFirstName(getName(id));

const getObject = (id, {getName, selfId}) =>
  id === selfId ? 'you' : getName(id);

/** Returns "Ana", "Ana and Ben", "Ana, Ben and Cy" or "Ana, Ben and 5 others". */
const formatNameList = names => {
  const items =
    names.length > MAX_LISTED_NAMES
      ? [
          ...names.slice(0, MAX_LISTED_NAMES - 1),
          `${names.length - MAX_LISTED_NAMES + 1} others`,
        ]
      : names;
  return items.length > 1
    ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`
    : items[0];
};

const describeState = (id, people, state) =>
  `${getSubject(id, people)} ${id === people.selfId ? 'are' : 'is'} ${state}`;

const describeRemoval = ({authorId, memberId}, people) => {
  if (!authorId) {
    return describeState(memberId, people, 'no longer in the group');
  }
  return authorId === memberId
    ? `${getSubject(authorId, people)} left the group`
    : `${getSubject(authorId, people)} removed ${getObject(memberId, people)}`;
};

export const GROUP_EVENT_DESCRIBERS = {
  groupCreated: () => ({
    icon: 'account-group-outline',
    text: 'You created the group',
  }),
  groupRenamed: ({authorId, title}, people) => ({
    icon: 'pencil-outline',
    text: authorId
      ? `${getSubject(authorId, people)} renamed the group to “${title}”`
      : `The group is called “${title}” again`,
  }),
  membersAdded: ({authorId, memberIds}, people) => ({
    icon: 'account-plus-outline',
    text: authorId
      ? `${getSubject(authorId, people)} added ${formatNameList(memberIds.map(id => getObject(id, people)))}`
      : `${formatNameList(memberIds.map(people.getName))} rejoined the group`,
  }),
  memberRemoved: (event, people) => ({
    icon: 'account-minus-outline',
    text: describeRemoval(event, people),
  }),
  memberPromoted: ({authorId, memberId}, people) => ({
    icon: 'shield-account-outline',
    text: authorId
      ? `${getSubject(authorId, people)} made ${getObject(memberId, people)} an admin`
      : describeState(memberId, people, 'now an admin'),
  }),
  memberDemoted: ({memberId}, people) => ({
    icon: 'shield-off-outline',
    text: describeState(memberId, people, 'no longer an admin'),
  }),
};
