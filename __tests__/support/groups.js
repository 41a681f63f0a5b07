import {waitUntil} from '../../dev/waitUntil';
import {connectPhones, listMessages, waitUntilIdle} from './phones';

export const getGroup = (phone, groupId) =>
  phone.services.storage.conversations.get(groupId);

export const listGroupEvents = async (phone, groupId) =>
  (await listMessages(phone, groupId))
    .filter(({kind}) => kind === 'system')
    .map(({event}) => event);

/** Waits until `isExpected(conversation)` holds on each of `phones`. */
export const waitForGroup = (phones, groupId, isExpected = () => true) =>
  waitUntil(() =>
    phones
      .map(phone => getGroup(phone, groupId))
      .every(group => group && isExpected(group)),
  );

/** `members` must be contacts of `admin`. Resolves with the group's id once all have pinned each other. */
export const createGroup = async (admin, members, title = 'Ridge trip') => {
  const phones = [admin, ...members];
  const groupId = await admin.services.groups.create(
    title,
    members.map(({id}) => id),
  );
  await waitForGroup(members, groupId);
  await waitUntil(() =>
    phones.every(phone =>
      phones.every(
        ({id}) =>
          id === phone.id ||
          phone.services.storage.contacts.get(id)?.pinSource === 'directory',
      ),
    ),
  );
  await waitUntilIdle(...phones);
  return groupId;
};

/** Alice is the admin and knows Bob and Carol, who are not each other's contacts. */
export const createGroupOfThree = async context => {
  const {alice, bob} = await context.createContacts();
  const carol = await context.createPhone('Carol');
  await connectPhones(alice, carol);
  return {alice, bob, carol, groupId: await createGroup(alice, [bob, carol])};
};
