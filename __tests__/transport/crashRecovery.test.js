import {createFakeBackend} from '../../dev/fakes/backend';
import {waitUntil} from '../../dev/waitUntil';
import {createClient} from '../../src/services/createClient';
import {deliverText, listTexts, waitForEmptyOutboxes} from '../support/phones';
import {getCertificate, readSessions} from '../support/security';
import {setUpPhones} from '../support/setUpPhones';

const context = setUpPhones(createFakeBackend);

/** Kills the client at one storage write, which never returns, and starts a new client. */
const scheduleCrash = (phone, {writeIndex, isCommitted}) => {
  const {keyValueStore} = phone.platform;
  const {setMany} = keyValueStore;
  const crash = {
    hasHappened: false,
    cancel: () => Object.assign(keyValueStore, {setMany}),
  };
  let writeCount = 0;
  keyValueStore.setMany = async entries => {
    writeCount += 1;
    if (writeCount <= writeIndex) {
      return setMany(entries);
    }
    crash.hasHappened = true;
    crash.cancel();
    phone.services.scope.close();
    await setMany(isCommitted ? entries : {});
    const client = createClient(phone.platform);
    await client.start();
    phone.client = client;
    return new Promise(() => {});
  };
  return crash;
};

/** Sends a first message, handshake included. Resolves with whether the write at `writeIndex` was reached. */
const expectDeliveryDespiteCrash = async (crashingRole, crashPoint) => {
  const sender = await context.createPhone('Alice');
  const recipient = await context.createPhone('Bob');
  sender.setOnline(false);
  await sender.services.contacts.addFromLink(
    recipient.services.contacts.getOwnLink(),
  );
  await sender.services.messaging.sendText(recipient.id, 'question');
  const crash = scheduleCrash({sender, recipient}[crashingRole], crashPoint);

  sender.setOnline(true);
  await waitForEmptyOutboxes(sender, recipient);
  crash.cancel();
  await waitUntil(() =>
    [sender, recipient].every(({services}) => !services.scope.isClosed()),
  );
  await recipient.services.contacts.acceptRequest(sender.id);
  await deliverText(recipient, sender, 'answer');

  expect(await listTexts(sender, recipient.id)).toEqual(['question', 'answer']);
  expect(await listTexts(recipient, sender.id)).toEqual(['question', 'answer']);
  expect(
    (await readSessions(recipient, getCertificate(sender))).archived,
  ).toEqual([]);
  return crash.hasHappened;
};

test.each([
  ['sender', 'before', false],
  ['sender', 'after', true],
  ['recipient', 'before', false],
  ['recipient', 'after', true],
])(
  'a crash of the %s %s each storage write leaves one copy and the same session',
  async (role, _, isCommitted) => {
    let writeIndex = 0;
    while (await expectDeliveryDespiteCrash(role, {writeIndex, isCommitted})) {
      writeIndex += 1;
    }

    expect(writeIndex).toBeGreaterThanOrEqual(4);
  },
);
