import {z} from 'zod';

import {updateAccount} from '../../api/generated/sdk.gen';
import {createEmitter} from '../../async/emitter';
import {isActiveContact} from '../../storage/contactRepository';
import {displayNameSchema} from '../../text/schemas';

const PROFILE_TYPE = 'profile';

/** Exchanges profiles. With `isContactRequest`, a profile also asks to become a contact. */
export const createProfileService = ({
  storage,
  api,
  payloadTypes,
  outbox,
  conversations,
}) => {
  const introduced = createEmitter();

  const enqueueProfile = (transaction, recipientIds, isContactRequest) =>
    outbox.enqueue(transaction, {
      type: PROFILE_TYPE,
      body: {
        displayName: storage.account.get(transaction).displayName,
        isContactRequest,
      },
      recipientIds,
    });

  payloadTypes.register({
    type: PROFILE_TYPE,
    schema: z.object({
      displayName: displayNameSchema,
      isContactRequest: z.boolean(),
    }),
    handle: (transaction, {sender, order, body}) => {
      if (order > (sender.profileOrder ?? 0)) {
        storage.contacts.update(transaction, sender.id, {
          displayName: body.displayName,
          profileOrder: order,
        });
      }
      if (body.isContactRequest && sender.relation === 'none') {
        storage.contacts.update(transaction, sender.id, {relation: 'request'});
        conversations.ensureDirectChat(transaction, sender.id);
      }
    },
  });

  return {
    sendContactRequest: async (transaction, contactId) => {
      enqueueProfile(transaction, [contactId], true);
      await introduced.emitAndWait(transaction, contactId);
    },

    /** Awaits `listener(transaction, contactId)` when a contact is added or accepted, or has a new key. */
    onContactRequestSent: introduced.subscribe,

    /** Needs internet, because the directory and public posts show the name too. */
    rename: async typedName => {
      const displayName = displayNameSchema.parse(typedName);
      await api.call(updateAccount, {body: {displayName}});
      await storage.transact(transaction => {
        storage.account.update(transaction, {displayName});
        enqueueProfile(
          transaction,
          storage.contacts
            .list()
            .filter(isActiveContact)
            .map(({id}) => id),
          false,
        );
      });
    },
  };
};
