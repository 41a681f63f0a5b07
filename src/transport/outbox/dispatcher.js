import {ignoreTransientError} from '../../api/createApi';
import {groupItems, splitIntoBatches, sumItems} from '../../arrays';
import {createEmitter} from '../../async/emitter';
import {createBatchSender} from './batchSender';
import {getHoldReason} from './holdReason';
import {createRetrySchedule} from './retrySchedule';

const MAX_ENTRIES_PER_BATCH = 32;
/** A larger payload counts as several entries of a batch. */
const TYPICAL_PAYLOAD_BYTES = 2048;

const sumWeights = entries =>
  sumItems(entries, ({byteCount}) =>
    Math.ceil(byteCount / TYPICAL_PAYLOAD_BYTES),
  );

/**
 * Splits `entries` without separating those of one recipient. A batch is
 * encrypted in one transaction, so a large group does not hold the thread.
 */
const splitByRecipient = entries =>
  splitIntoBatches(
    groupItems(entries, entry => entry.recipientId).values(),
    MAX_ENTRIES_PER_BATCH,
    sumWeights,
  ).map(groups => groups.flat());

/**
 * Decides when, and over which transport, waiting outbox entries leave. Each
 * recipient has at most one batch in flight, which keeps their order.
 */
export const createDispatcher = dependencies => {
  const {
    platform,
    scope,
    storage,
    payloadTypes,
    sessions,
    outbox,
    router,
    relay,
    links,
  } = dependencies;
  const {clock} = platform;
  const batchSender = createBatchSender(dependencies);
  const attempted = createEmitter();
  const busyRecipientIds = new Set();
  const delayedEntryIds = new Set();
  let isStarted = false;
  let isFlushQueued = false;

  const retries = createRetrySchedule({
    platform,
    scope,
    onDue: () => requestFlush(),
  });

  /** Also arms a timer for an entry that is not due yet. */
  const checkIsDue = entry => {
    const delayMs = entry.notBefore - clock.now();
    if (delayMs > 0 && !delayedEntryIds.has(entry.id)) {
      delayedEntryIds.add(entry.id);
      scope.setTimeout(() => {
        delayedEntryIds.delete(entry.id);
        requestFlush();
      }, delayMs);
    }
    return delayMs <= 0;
  };

  const selectEntries = (contact, {route}) => {
    const isDirectPending =
      router.getRoute(contact.id, {canWaitForDirect: true}) !== route;
    const canLeave = entry =>
      !(entry.canWaitForDirect && isDirectPending) &&
      !(entry.requiresConfirmedPin && contact.pinSource !== 'directory') &&
      checkIsDue(entry) &&
      (payloadTypes.get(entry.payload.type).isReady?.(entry, route) ?? true);
    const entries = [];
    for (const id of outbox.getWaitingIds(contact.id)) {
      const entry = storage.outboxEntries.get(id);
      if (canLeave(entry) && entries.push(entry) === MAX_ENTRIES_PER_BATCH) {
        break;
      }
    }
    return entries;
  };

  /** Runs a method of `batchSender`, and schedules a retry for each recipient that it failed for. */
  const runAttempt = async (transport, entries, attempt) => {
    const recipientIds = [...new Set(entries.map(entry => entry.recipientId))];
    const startedAt = clock.now();
    const reportResults = getResult =>
      attempted.emit(
        recipientIds.map(peerId => ({
          peerId,
          route: transport.route,
          result: getResult(peerId),
          latencyMs: clock.now() - startedAt,
        })),
      );
    let failures = [];
    try {
      failures = await attempt(transport, entries, refusedIds =>
        reportResults(id => (refusedIds.includes(id) ? 'refused' : 'ok')),
      );
    } catch (error) {
      // A recipient whose transport is gone takes the next route at once.
      failures = recipientIds
        .filter(id => router.getTransport(id) === transport)
        .map(recipientId => ({recipientId, code: error.code}));
      ignoreTransientError(error);
      reportResults(() => 'timeout');
    } finally {
      const codes = new Map(
        failures.map(({recipientId, code}) => [recipientId, code]),
      );
      for (const id of recipientIds) {
        busyRecipientIds.delete(id);
        if (codes.has(id)) {
          retries.recordFailure(id, codes.get(id));
        } else {
          retries.reset(id);
        }
      }
      requestFlush();
    }
  };

  /** Recipients that have a session do not wait for the prekey claim of the others. */
  const dispatchEntries = async (transport, entries) => {
    const certificates = [
      ...new Set(
        entries
          .filter(entry => !entry.envelope)
          .map(entry => storage.contacts.get(entry.recipientId).certificate),
      ),
    ];
    // After a failed read, the attempt below meets the same error and backs off.
    const missing = await storage
      .transact(transaction => sessions.listMissing(transaction, certificates))
      .catch(() => []);
    const missingIds = new Set(missing.map(({identityId}) => identityId));
    const lacksSession = entry => missingIds.has(entry.recipientId);
    const startAttempt = (batch, attempt) =>
      scope.runTask(() => runAttempt(transport, batch, attempt));
    if (missingIds.size > 0) {
      startAttempt(entries.filter(lacksSession), batchSender.establishSessions);
    }
    splitByRecipient(entries.filter(entry => !lacksSession(entry))).forEach(
      batch => startAttempt(batch, batchSender.sendEntries),
    );
  };

  const flushOutbox = () => {
    const settings = storage.settings.get();
    const selections = [];
    for (const recipientId of outbox.listWaitingRecipientIds()) {
      if (busyRecipientIds.has(recipientId) || retries.get(recipientId)) {
        continue;
      }
      const contact = storage.contacts.get(recipientId);
      if (getHoldReason(contact, settings)) {
        continue;
      }
      const transport = router.getTransport(recipientId);
      if (!transport) {
        retries.recordFailure(recipientId, 'offline');
        continue;
      }
      const entries = selectEntries(contact, transport);
      if (entries.length > 0) {
        busyRecipientIds.add(recipientId);
        selections.push({transport, entries});
      }
    }
    groupItems(selections, ({transport}) => transport).forEach(
      (group, transport) =>
        scope.runTask(() =>
          dispatchEntries(
            transport,
            group.flatMap(({entries}) => entries),
          ),
        ),
    );
  };

  /** Calls within one tick share one flush. */
  const requestFlush = () => {
    if (isStarted && !isFlushQueued) {
      isFlushQueued = true;
      queueMicrotask(() => {
        isFlushQueued = false;
        scope.runTask(flushOutbox);
      });
    }
  };

  /** Skips the backoff of one recipient, or of all for null. */
  const flushWithoutBackoff = recipientId => {
    retries.reset(recipientId);
    requestFlush();
  };

  // The peer may have no internet, and so no access to what the relay holds for it.
  const resendOverLink = link =>
    storage.transact(transaction => {
      const relayed = outbox
        .listEntries(link.contactId)
        .filter(entry => entry.state === 'sent' && entry.route === 'relay');
      return outbox.requeue(transaction, relayed);
    });

  return {
    flush: requestFlush,
    tryNow: recipientId => {
      relay.checkConnection();
      flushWithoutBackoff(recipientId);
    },
    getRetry: retries.get,
    onRetryChanged: retries.subscribe,
    /** Calls the listener with `[{peerId, route, result: 'ok'|'timeout'|'refused', latencyMs}]`. */
    onAttempt: attempted.subscribe,
    start: () => {
      for (const source of [
        storage.outboxEntries,
        storage.contacts,
        storage.settings,
      ]) {
        scope.addCleanup(source.subscribe(requestFlush));
      }
      router.subscribe(flushWithoutBackoff);
      links.onResponsive(
        link =>
          link.route === 'lan' && scope.runTask(() => resendOverLink(link)),
      );
      isStarted = true;
      requestFlush();
    },
  };
};
