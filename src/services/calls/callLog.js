import {createEmitter} from '../../async/emitter';
import {SECOND_MS} from '../../durations';
import {openCallRepository} from '../../storage/callRepository';
import {isActiveContact} from '../../storage/contactRepository';
import {invitationSchema} from './callSignals';
import {
  createCall,
  getDurationSeconds,
  getNextState,
  isCallActive,
} from './callState';

const MISSED_CALL_TYPE = 'missedCall';

const isDeletedContact = contact => contact.relation === 'none';

/** @returns {import('../../storage/callRepository').CallRecord} */
const createRecord = call => ({
  id: call.id,
  conversationId: call.contactId,
  direction: call.direction,
  media: call.media,
  state: call.state,
  isAnswered: call.isAnswered,
  route: call.route,
  startedAt: call.startedAt,
  durationSec: getDurationSeconds(call, call.connectedAt),
  isUnseen: false,
});

/** The call history, its entries in conversations, and the stored notice of an unanswered call. */
export const createCallLog = async services => {
  const {platform, scope, storage, payloadTypes, outbox} = services;
  const {timeline, conversations} = services;
  const {clock} = platform;
  const records = await openCallRepository(storage);
  const missedCallReceived = createEmitter();

  const finishRecord = async (transaction, record) => {
    const {id, conversationId, direction, media, state} = record;
    const {isAnswered, durationSec} = record;
    const isMissed = state === 'missed';
    const contact = storage.contacts.get(conversationId, transaction);
    if (isDeletedContact(contact)) {
      records.remove(transaction, id);
      return;
    }
    records.save(transaction, {...record, isUnseen: isMissed});
    if (!isActiveContact(contact)) {
      return;
    }
    const {expiresInSeconds} = conversations.ensureDirectChat(
      transaction,
      conversationId,
    );
    await timeline.addSystemMessage(
      transaction,
      conversationId,
      {type: 'call', direction, media, state, isAnswered, durationSec},
      {
        status: isMissed ? 'delivered' : 'read',
        sentAt: Math.max(
          record.startedAt,
          storage.conversations.get(conversationId, transaction).lastMessage
            ?.sentAt ?? 0,
        ),
        expiresAt:
          expiresInSeconds && clock.now() + expiresInSeconds * SECOND_MS,
      },
    );
    if (direction === 'out' && !isAnswered && state !== 'declined') {
      outbox.enqueue(transaction, {
        type: MISSED_CALL_TYPE,
        body: {callId: id, media},
        recipientIds: [conversationId],
      });
    }
  };

  const addMissedCall = async (transaction, contactId, invitation, time) => {
    const {callId: id, media} = invitation;
    if (!records.get(id, transaction)) {
      const call = createCall({id, contactId, direction: 'in', media}, time);
      await finishRecord(transaction, createRecord({...call, state: 'missed'}));
    }
  };

  const updateRecords = async (isMatch, updateRecord) => {
    if (records.list().some(isMatch)) {
      await storage.transact(transaction =>
        records
          .list(transaction)
          .filter(isMatch)
          .forEach(({id}) => updateRecord(transaction, id)),
      );
    }
  };

  const markAsSeen = isMatch =>
    updateRecords(
      record => record.isUnseen && isMatch(record),
      (transaction, id) => records.update(transaction, id, {isUnseen: false}),
    );

  const removeRecords = isMatch =>
    updateRecords(
      record => !isCallActive(record) && isMatch(record),
      records.remove,
    );

  const removeContactRecords = ({id}) =>
    scope.runTask(() => removeRecords(record => record.conversationId === id));

  payloadTypes.register({
    type: MISSED_CALL_TYPE,
    schema: invitationSchema,
    handle: async (transaction, {sender, sentAt, body}) => {
      if (isActiveContact(sender)) {
        const time = Math.min(sentAt, clock.now());
        await addMissedCall(transaction, sender.id, body, time);
        transaction.afterCommit(() =>
          missedCallReceived.emit(sender.id, body.callId),
        );
      }
    },
  });
  conversations.onActiveChanged(id =>
    scope.runTask(() => markAsSeen(record => record.conversationId === id)),
  );
  scope.addCleanup(
    storage.contacts.subscribe(changes =>
      changes.records.filter(isDeletedContact).forEach(removeContactRecords),
    ),
  );

  return {
    records,
    /** Calls the listener with the contact id and the call id. */
    onMissedCallPayload: missedCallReceived.subscribe,

    /** Finishes a call that was active when the app last stopped. */
    start: () => {
      for (const record of records.list().filter(isCallActive)) {
        const state = getNextState(record, 'error');
        scope.runTask(() =>
          storage.transact(transaction =>
            finishRecord(transaction, {...record, state}),
          ),
        );
      }
    },

    saveCall: (call, previous) =>
      storage.transact(async transaction => {
        // Crossed calls continue under one of their two ids.
        if (isCallActive(previous) && previous.id !== call.id) {
          records.remove(transaction, previous.id);
        }
        const stored = records.get(call.id, transaction);
        if (stored && !isCallActive(stored)) {
          return;
        }
        const saveRecord = isCallActive(call) ? records.save : finishRecord;
        await saveRecord(transaction, createRecord(call));
      }),

    addMissedCall: (contactId, invitation) =>
      storage.transact(transaction =>
        addMissedCall(transaction, contactId, invitation, clock.now()),
      ),

    markAllAsSeen: () => markAsSeen(() => true),
    remove: id => removeRecords(record => record.id === id),
    clear: () => removeRecords(() => true),
  };
};
