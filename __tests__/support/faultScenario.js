import fc from 'fast-check';

import {waitUntil} from '../../dev/waitUntil';
import {SECOND_MS} from '../../src/durations';
import {StorageError} from '../../src/storage/StorageError';
import {connectPhones, listTexts} from './phones';

const MESSAGE_COUNT = 10_000;
const MESSAGES_PER_FAULT = 125;
/** Senders pause here, so that faults hit messages in flight and not one long queue. */
const MAX_UNDELIVERED = 150;
const MAX_WRITES_BEFORE_CRASH = 12;
const DRAIN_TIMEOUT_MS = 120_000;
export const FAULT_TEST_TIMEOUT_MS = 900_000;

/** Returns a function that makes the phone's storage fail from a later write until its restart. */
const installCrashSwitch = phone => {
  const {keyValueStore} = phone.platform;
  const {setMany} = keyValueStore;
  let crash = null;
  keyValueStore.setMany = async entries => {
    if (crash && crash.writeIndex-- === 0) {
      if (crash.isAfterWrite && !phone.isCrashed) {
        await setMany(entries);
      }
      phone.isCrashed = true;
    }
    return phone.isCrashed
      ? Promise.reject(new Error('injected crash'))
      : setMany(entries);
  };
  return options => {
    crash = {...options};
  };
};

const restartCrashedPhones = async phones => {
  for (const phone of phones.filter(({isCrashed}) => isCrashed)) {
    await phone.stop();
    phone.isCrashed = false;
    const otherErrors = phone.reportedErrors
      .splice(0)
      .filter(error => !(error instanceof StorageError));
    phone.reportedErrors.push(...otherErrors);
    await phone.restart();
  }
};

/** As a user would: after a crash, sends the text again only if the chat does not show it. */
const sendThroughCrashes = async (sender, recipient, text) => {
  try {
    await sender.services.messaging.sendText(recipient.id, text);
  } catch (error) {
    if (!sender.isCrashed) {
      throw error;
    }
    await restartCrashedPhones([sender]);
    const newest = await sender.services.messaging.listBefore(recipient.id, {
      count: 2 * MAX_UNDELIVERED,
    });
    if (!newest.some(({body}) => body === text)) {
      await sendThroughCrashes(sender, recipient, text);
    }
  }
};

/** Waits, while skipping each phone's backoff, until at most `maxCount` outbox entries remain. */
const drainOutboxes = (phones, maxCount) =>
  waitUntil(async () => {
    await restartCrashedPhones(phones);
    for (const {services, platform} of phones) {
      const isInBackoff = services.outbox
        .listWaitingRecipientIds()
        .some(services.dispatcher.getRetry);
      if (isInBackoff || !services.relay.isConnected()) {
        platform.clock.advance(SECOND_MS / 4);
      }
    }
    return (
      phones.flatMap(phone => phone.services.storage.outboxEntries.list())
        .length <= maxCount
    );
  }, DRAIN_TIMEOUT_MS);

/**
 * Each phone sends to the next while seeded faults occur: each of `serverFaults`,
 * dropped sockets, and crashes before or after a storage write. Resolves with the
 * texts that were sent and those that the recipients show, both sorted.
 */
export const runFaultScenario = async ({phones, serverFaults, seed}) => {
  const getRecipient = index => phones[(index + 1) % phones.length];
  for (const [index, phone] of phones.entries()) {
    await connectPhones(phone, getRecipient(index));
  }
  const faults = [
    ...serverFaults,
    ...serverFaults,
    ...phones.map(installCrashSwitch),
    ...phones.map(phone => phone.platform.network.dropSockets),
  ];
  const schedule = fc.sample(
    fc.record({
      injectFault: fc.constantFrom(...faults),
      // Leaves enough writes for a crash to occur before the next fault.
      faultStep: fc.nat(Math.floor(MESSAGES_PER_FAULT / 2)),
      writeIndex: fc.nat(MAX_WRITES_BEFORE_CRASH),
      isAfterWrite: fc.boolean(),
    }),
    {seed, numRuns: MESSAGE_COUNT / MESSAGES_PER_FAULT, unbiased: true},
  );

  const sent = [];
  for (const {injectFault, faultStep, ...crashOptions} of schedule) {
    let fault;
    for (let step = 0; step < MESSAGES_PER_FAULT; step += 1) {
      if (step === faultStep) {
        fault = injectFault(crashOptions);
      }
      const index = sent.length % phones.length;
      const text = `${index}: message ${sent.length}`;
      await sendThroughCrashes(phones[index], getRecipient(index), text);
      sent.push(text);
      await new Promise(setImmediate);
    }
    await fault;
    await drainOutboxes(phones, MAX_UNDELIVERED);
  }
  await drainOutboxes(phones, 0);

  const shown = [];
  for (const [index, phone] of phones.entries()) {
    shown.push(
      ...(await listTexts(getRecipient(index), phone.id)).filter(text =>
        text.startsWith(`${index}:`),
      ),
    );
  }
  return {sent: sent.sort(), shown: shown.sort()};
};

export const killAndRestart = async server => {
  await server.stopServer('SIGKILL');
  await server.startServer();
};

export const cutDatabaseConnections = backend =>
  backend.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()',
  );
