// Each phone here is the `services` object of a signed-in client.
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/durations';
import {drawLandscape} from '../media/landscape';
import {publishSamplePost} from '../media/posts';
import {readSampleClip, sendSample, sendSampleVoice} from '../media/samples';
import {createFakeWifi} from '../node/wifi';
import {waitUntil} from '../waitUntil';

const PACKING_LIST = {
  name: 'Packing list.txt',
  mime: 'text/plain',
  bytes: new TextEncoder().encode('Stove\nMap\nHead torch\nDry socks\n'),
};

const waitForCallState = (phone, state) =>
  waitUntil(() => phone.calls.getCall()?.state === state);

const waitForDownloads = async ({storage, messaging}) => {
  for (const {id} of storage.conversations.list()) {
    await waitUntil(async () =>
      (await messaging.listBefore(id, {count: Infinity})).every(
        ({attachment}) => attachment?.status !== 'pending',
      ),
    );
  }
};

/** The server keeps the posts of an earlier run. */
const removeOwnPosts = async ({feed, selfId}) => {
  const {posts} = await feed.loadPage({authorId: selfId});
  await Promise.all(posts.map(feed.remove));
};

const createActions = (phones, clock) => {
  /** Waits until every payload is delivered, then moves the clock on. */
  const skipTime = async durationMs => {
    await waitUntil(() =>
      phones.every(phone => phone.outbox.listRecipientIds().length === 0),
    );
    clock.advance(durationMs);
    // The jump times out a socket that awaits a heartbeat's response, and a call needs both sockets.
    await waitUntil(() => phones.every(phone => phone.relay.isConnected()));
  };

  return {
    skipTime,
    sendText: async (phone, conversationId, text, options) => {
      await phone.readReceipts.markAsRead(conversationId);
      const message = await phone.messaging.sendText(
        conversationId,
        text,
        options,
      );
      await skipTime(15 * SECOND_MS);
      return message;
    },
    /** Without `durationMs`, the call is missed. */
    makeCall: async (caller, callee, {media, route, durationMs}) => {
      [caller, callee].forEach(phone => phone.platform.webrtc.setRoute(route));
      await caller.calls.initiate(callee.selfId, media);
      await waitForCallState(caller, 'ringing');
      if (durationMs) {
        await callee.calls.accept();
        await Promise.all(
          [caller, callee].map(phone => waitForCallState(phone, 'connected')),
        );
        await skipTime(durationMs);
      }
      caller.calls.hangUp();
      await waitUntil(() =>
        ['ended', 'missed'].includes(
          callee.callLog.records.list().at(-1)?.state,
        ),
      );
      await skipTime(15 * SECOND_MS);
    },
  };
};

/** Five friends plan a hike. It takes a little under two days on `clock`. */
export const playSampleHistory = async (phonesByName, clock) => {
  const {sam, maya, jonas, priya, lena} = phonesByName;
  const phones = Object.values(phonesByName);
  const {skipTime, sendText, makeCall} = createActions(phones, clock);

  for (const phone of phones) {
    await removeOwnPosts(phone);
    for (const other of phones.filter(candidate => candidate !== phone)) {
      await phone.contacts.addFromLink(other.contacts.getOwnLink());
    }
    await skipTime(MINUTE_MS);
  }
  await sam.contacts.setVerified(maya.selfId, true);
  await maya.contacts.setVerified(sam.selfId, true);

  await sendText(
    priya,
    sam.selfId,
    'Are you still up for the ridge this weekend?',
  );
  await sendText(sam, priya.selfId, 'Boots are already by the door');
  await sendSample(priya, maya.selfId, readSampleClip(), {
    caption: 'The lake this morning',
  });
  await makeCall(priya, sam, {
    media: 'voice',
    route: 'relay',
    durationMs: 12 * MINUTE_MS,
  });
  await skipTime(21 * HOUR_MS + 47 * MINUTE_MS);

  await makeCall(sam, jonas, {
    media: 'video',
    route: 'direct',
    durationMs: 41 * MINUTE_MS,
  });
  await makeCall(lena, sam, {media: 'voice'});
  await sendText(lena, maya.selfId, 'Take lots of photos!');
  await publishSamplePost(lena, {
    visibility: 'public',
    text: 'Clear skies over the valley all week. Bring a warm layer.',
    photos: [await drawLandscape('night')],
  });
  await skipTime(24 * HOUR_MS);

  await sendSampleVoice(sam, jonas.selfId, 12);
  const groupId = await sam.groups.create('Ridge trip', [
    maya.selfId,
    jonas.selfId,
    priya.selfId,
  ]);
  await sendSample(sam, groupId, PACKING_LIST);
  const question = await sendText(sam, groupId, 'Who has a stove?');
  await sendText(priya, groupId, 'Not me, but I have the map');
  const answer = await sendText(jonas, groupId, 'I can bring the stove', {
    replyToId: question.id,
  });
  await priya.reactions.toggleReaction(groupId, answer.id, '👍');
  await skipTime(HOUR_MS);

  const photo = await sendSample(
    maya,
    sam.selfId,
    await drawLandscape('sunset'),
    {caption: 'View from the hut'},
  );
  await skipTime(2 * MINUTE_MS);
  await sam.reactions.toggleReaction(maya.selfId, photo.id, '❤️');
  await sendText(sam, maya.selfId, 'Nearly there. Save me a bunk!', {
    replyToId: photo.id,
  });
  await makeCall(maya, sam, {
    media: 'voice',
    route: 'lan',
    durationMs: 3 * MINUTE_MS,
  });

  await publishSamplePost(sam, {
    visibility: 'private',
    text: 'Made it to the hut before the rain. Soup has never tasted this good.',
  });
  const post = await publishSamplePost(maya, {
    visibility: 'private',
    text: 'Two days, one ridge, zero bars of signal.',
    photos: [await drawLandscape('sunset'), await drawLandscape('lake')],
  });
  await skipTime(MINUTE_MS);
  await Promise.all([
    jonas.feed.react(post, '👍'),
    priya.feed.react(post, '😍'),
    lena.feed.react(post, '😍'),
  ]);

  const wifi = createFakeWifi();
  [sam, maya].forEach(phone => phone.platform.wifi.join(wifi.createStation()));
  await waitUntil(
    () =>
      sam.router.getRoute(maya.selfId) === 'lan' &&
      maya.router.getRoute(sam.selfId) === 'lan',
  );
  await sendSampleVoice(maya, sam.selfId, 19);
  await sendText(maya, sam.selfId, 'Found you. No signal here at all');
  await sendText(sam, maya.selfId, 'And it still works 🙌');
  await Promise.all(phones.map(waitForDownloads));
};
