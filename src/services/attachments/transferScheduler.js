import {ignoreTransientError} from '../../api/createApi';
import {createRetrySchedule} from '../../transport/outbox/retrySchedule';
import {UPLOAD_PART_BYTES} from '../files/blobService';

// Small files have their own slots, so a photo or voice message never waits for a video.
const MAX_RUNNING_COUNTS = {small: 3, large: 2};

const getSizeClass = ({file}) =>
  file.sizeBytes > UPLOAD_PART_BYTES ? 'large' : 'small';

/**
 * Runs `transfer(record, transport, {signal, onProgress})` for each record of
 * `collection` for which `getTransport` returns one. A transfer is aborted when
 * its transport changes, and repeated with backoff when it rejects.
 */
export const createTransferScheduler = (
  {platform, scope, storage, router, progress},
  {collection, getTransport, transfer},
) => {
  const runningTransfers = new Map();
  const retries = createRetrySchedule({
    platform,
    scope,
    onDue: () => updateTransfers(),
  });

  const runTransfer = async (record, transport) => {
    const controller = new AbortController();
    const {signal} = controller;
    runningTransfers.set(record.id, {
      transport,
      controller,
      sizeClass: getSizeClass(record),
    });
    try {
      await transfer(record, transport, {
        signal,
        onProgress: fraction =>
          !signal.aborted && progress.report(record.file.id, fraction),
      });
      retries.reset(record.id);
    } catch (error) {
      if (!signal.aborted) {
        retries.recordFailure(record.id, error.code);
        ignoreTransientError(error);
      }
    } finally {
      controller.abort();
      runningTransfers.delete(record.id);
      progress.clear(record.file.id);
      scope.runTask(updateTransfers);
    }
  };

  const hasFreeSlot = sizeClass =>
    [...runningTransfers.values()].filter(
      running => running.sizeClass === sizeClass,
    ).length < MAX_RUNNING_COUNTS[sizeClass];

  const canStart = record =>
    !runningTransfers.has(record.id) &&
    !retries.get(record.id) &&
    hasFreeSlot(getSizeClass(record));

  const startIfDue = record => {
    const transport = canStart(record) && getTransport(record);
    if (transport) {
      scope.runTask(() => runTransfer(record, transport));
    }
  };

  const updateTransfers = () => {
    for (const [id, {transport, controller}] of runningTransfers) {
      const record = collection.get(id);
      if (!record || getTransport(record) !== transport) {
        controller.abort();
      }
    }
    collection.list().forEach(startIfDue);
  };

  /** Skips the backoff of one record, or of all for null. */
  const retryNow = id => {
    retries.reset(id);
    updateTransfers();
  };

  return {
    startIfDue,
    retryNow,
    start: () => {
      scope.addCleanup(collection.subscribe(updateTransfers));
      scope.addCleanup(storage.contacts.subscribe(updateTransfers));
      scope.addCleanup(router.subscribe(() => retryNow(null)));
      scope.addCleanup(() =>
        runningTransfers.forEach(({controller}) => controller.abort()),
      );
      updateTransfers();
    },
  };
};
