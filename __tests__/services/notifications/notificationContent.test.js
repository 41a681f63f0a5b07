import {describeUnreadMessages} from '../../../src/services/notifications/notificationContent';

test("a group's notification names each sender", () => {
  const notification = describeUnreadMessages({
    conversation: {id: 'group', type: 'group', title: 'Hut trip'},
    messages: [
      {kind: 'text', senderId: 'maya', body: 'Leaving now'},
      {kind: 'image', senderId: 'jonas', body: null},
    ],
    people: {getName: id => ({maya: 'Maya', jonas: 'Jonas'})[id]},
    hasPreview: true,
  });

  expect(notification).toMatchObject({
    title: 'Hut trip',
    lines: ['Maya: Leaving now', 'Jonas: Photo'],
  });
});
