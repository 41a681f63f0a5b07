import {z} from 'zod';

import {updateAccount} from '../../api/generated/sdk.gen';
import {createEmitter} from '../../async/emitter';
import {displayNameSchema} from '../../text/schemas';

const PROFILE_TYPE = 'profile';

/** Exchanges profiles. With `isContactRequest`, a profile is also a contact request. */
export const createProfileService = ({
  storage,
  api,
  payloadTypes,
  outbox,
  conversations,
}) => {
  const profileSent = createEmitter();
  const contactRequestSent = createEmitter();

  const enqueueProfile = (transaction, recipientIds, isContactRequest) =>
    outbox.enqueue(transaction, {
      type: PROFILE_TYPE,
      body: {
        displayName: storage.account.get(transaction).displayName,
        isContactRequest,
      },
      recipientIds,
    });

  const sendProfile = async (transaction, contactId, {isContactRequest}) => {
    enqueueProfile(transaction, [contactId], isContactRequest);
    await profileSent.emitAndWait(transaction, contactId);
  };

  payloadTypes.register({
    type: PROFILE_TYPE,
    schema: z.object({
      displayName: displayNameSchema,
      isContactRequest: z.boolean(),
    }),
    // Requesting the profile after unblocking would reveal the block.
    acceptsBlockedSender: true,
    handle: (transaction, {sender, order, body}) => {
      if (order > (sender.profileOrder ?? 0)) {
        const nameField = sender.blocked ? 'pendingDisplayName' : 'displayName';
        storage.contacts.update(transaction, sender.id, {
          [nameField]: body.displayName,
          profileOrder: order,
        });
      }
      if (
        body.isContactRequest &&
        sender.relation === 'none' &&
        !sender.blocked
      ) {
        storage.contacts.update(transaction, sender.id, {relation: 'request'});
        conversations.ensureDirectChat(transaction, sender.id);
      }
    },
  });

  return {
    sendContactRequest: async (transaction, contactId) => {
      await sendProfile(transaction, contactId, {isContactRequest: true});
      await contactRequestSent.emitAndWait(transaction, contactId);
    },

    /** Awaits `listener(transaction, contactId)` when a contact is added or accepted, or has a new key. */
    onContactRequestSent: contactRequestSent.subscribe,

    /** Sends the current profile to a contact who may have missed a change. */
    resend: (transaction, contactId) =>
      sendProfile(transaction, contactId, {isContactRequest: false}),

    /** Awaits `listener(transaction, contactId)` in `sendContactRequest` and `resend`. */
    onProfileSent: profileSent.subscribe,

    /** Needs internet, because the directory and public posts show the name too. */
    rename: async typedName => {
      const displayName = displayNameSchema.parse(typedName);
      await api.call(updateAccount, {body: {displayName}});
      await storage.transact(transaction => {
        storage.account.update(transaction, {displayName});
        enqueueProfile(transaction, storage.contacts.listActiveIds(), false);
      });
    },
  };
};
