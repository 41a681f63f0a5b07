// These work on phones in Node and in Chromium, unless they read `phone.platform` or `phone.services`.
import {createFakeMediaWebrtc} from '../../dev/fakes/mediaPeerConnection';
import {waitUntil} from '../../dev/waitUntil';
import {connectPhones} from './phones';

export const getCall = phone =>
  phone.run(({services}) => services.calls.getCall());

/** Resolves with the call once it has every field of `expectedFields`. */
export const waitForCall = (phone, expectedFields) =>
  waitUntil(async () => {
    const call = await getCall(phone);
    return (
      Object.entries(expectedFields).every(
        ([name, value]) => call?.[name] === value,
      ) && call
    );
  });

export const listCallRecords = phone =>
  phone.run(({services}) => services.callLog.records.list());

export const waitForCallRecord = (phone, state) =>
  waitUntil(async () =>
    (await listCallRecords(phone)).find(record => record.state === state),
  );

export const initiateCall = (caller, callee, media = 'voice') =>
  caller.run(
    ({services}, args) => services.calls.initiate(...args),
    [callee.id, media],
  );

export const hangUp = phone =>
  phone.run(({services}) => services.calls.hangUp());

export const ringPhone = async (caller, callee, media) => {
  await initiateCall(caller, callee, media);
  await waitForCall(caller, {state: 'ringing'});
};

export const waitUntilConnected = (...phones) =>
  Promise.all(phones.map(phone => waitForCall(phone, {state: 'connected'})));

export const connectCall = async (caller, callee, media) => {
  await ringPhone(caller, callee, media);
  await callee.run(({services}) => services.calls.accept());
  await waitUntilConnected(caller, callee);
};

export const missCall = async (caller, callee, media) => {
  await ringPhone(caller, callee, media);
  await hangUp(caller);
  await waitUntil(
    async () => (await listCallRecords(callee)).at(-1).state === 'missed',
  );
};

export const listOpenTrackKinds = phone =>
  phone.run(({platform}) =>
    platform.mediaCapture.listOpenTracks().map(({kind}) => kind),
  );

/** A Node phone that can hold a call and may show notifications. */
export const createCallingPhone = async (context, displayName, options) => {
  const phone = await context.createPhone(displayName, {
    webrtc: createFakeMediaWebrtc(),
    ...options,
  });
  await phone.platform.permissions.request('notifications');
  return phone;
};

export const createCallingContacts = async context => {
  const alice = await createCallingPhone(context, 'Alice');
  const bob = await createCallingPhone(context, 'Bob');
  await connectPhones(alice, bob);
  return {alice, bob};
};

export const listNotifications = phone =>
  phone.run(({platform}) => [...platform.notifications.displayed.values()]);

export const waitForNotification = (phone, body) =>
  waitUntil(async () =>
    (await listNotifications(phone)).find(shown => shown.body === body),
  );

export const waitForNoNotifications = phone =>
  waitUntil(async () => (await listNotifications(phone)).length === 0);
