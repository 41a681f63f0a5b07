import {AppError} from '../../AppError';
import {isSameCertificate} from '../../crypto/certificate';
import {encodeContactLink, parseContactLink} from '../../crypto/contactLink';
import {computeSafetyNumber} from '../../crypto/safetyNumber';
import {isActiveContact} from '../../storage/contactRepository';
import {nicknameSchema} from '../../text/nickname';
import {displayNameSchema} from '../../text/schemas';

export const createContactService = ({
  platform: {sodium},
  storage,
  localDevice,
  selfId,
  outbox,
  pins,
  timeline,
  conversations,
  profile,
}) => {
  const {contacts} = storage;

  const updateContact = (id, changes) =>
    storage.transact(transaction => contacts.update(transaction, id, changes));

  /** `status` is `new`, `existing`, `blocked` or `replacesKey`. */
  const previewLink = text => {
    const {certificate, displayName: claimedName} = parseContactLink(
      sodium,
      text,
    );
    if (certificate.identityId === selfId) {
      throw new AppError('link_own', 'contact link holds the local identityId');
    }
    const name = displayNameSchema.safeParse(claimedName);
    const deviceOwnerId =
      contacts.findDevice(certificate.deviceId)?.contact.id ??
      certificate.identityId;
    if (!name.success || deviceOwnerId !== certificate.identityId) {
      throw new AppError(
        'link_invalid',
        "contact link has an invalid displayName or another peer's deviceId",
      );
    }
    const preview = {
      id: certificate.identityId,
      certificate,
      displayName: name.data,
    };
    const contact = contacts.get(preview.id);
    if (
      contact?.certificate &&
      !isSameCertificate(contact.certificate, certificate)
    ) {
      return {...preview, status: 'replacesKey'};
    }
    if (contact?.blocked) {
      return {...preview, status: 'blocked'};
    }
    return {
      ...preview,
      status: contact?.relation === 'accepted' ? 'existing' : 'new',
    };
  };

  const clearBlock = (transaction, id) => {
    const {displayName, pendingDisplayName} = contacts.get(id, transaction);
    return contacts.update(transaction, id, {
      blocked: false,
      displayName: pendingDisplayName ?? displayName,
      pendingDisplayName: null,
    });
  };

  const acceptContact = async (transaction, id) => {
    contacts.upsert(transaction, id, {relation: 'accepted'});
    clearBlock(transaction, id);
    conversations.ensureDirectChat(transaction, id);
    await profile.sendContactRequest(transaction, id);
  };

  /** Stops all but group payloads, which the peer gets as a member and not as a contact. */
  const stopSending = async (transaction, id, failureReason) => {
    const entries = outbox
      .listEntries(id, transaction)
      .filter(entry => !entry.payload.body?.group);
    outbox.remove(
      transaction,
      entries.filter(({state}) => state === 'sent'),
    );
    await outbox.markFailed(
      transaction,
      entries.filter(({state}) => state === 'waiting'),
      failureReason,
    );
  };

  const getSafetyNumber = certificate =>
    computeSafetyNumber(sodium, localDevice.certificate, certificate);

  /** Verifying settles a pending key change, and only the verified key can write from then on. */
  const setVerified = (transaction, id, verified) => {
    contacts.update(transaction, id, {verified});
    if (verified) {
      contacts.update(transaction, id, {keyChangePending: false});
      pins.removePrevious(transaction, id);
    }
  };

  pins.onChanged(async (transaction, contact) => {
    if (
      storage.conversations.get(contact.id, transaction) &&
      !contact.blocked
    ) {
      await timeline.addSystemMessage(transaction, contact.id, {
        type: 'keyChanged',
        contactId: contact.id,
      });
    }
    // The new device's store may be empty.
    if (isActiveContact(contact)) {
      await profile.sendContactRequest(transaction, contact.id);
    }
  });

  return {
    getOwnLink: () =>
      encodeContactLink(sodium, {
        certificate: localDevice.certificate,
        displayName: storage.account.get().displayName,
      }),

    previewLink,

    /** Works offline. Resolves with the contact's id. */
    addFromLink: text =>
      storage.transact(async transaction => {
        const {id, certificate, displayName, status} = previewLink(text);
        await pins.set(transaction, {
          certificate,
          displayName,
          pinSource: 'link',
        });
        const {relation, blocked} = contacts.get(id, transaction);
        // Only a preview that offered to unblock may unblock.
        if (blocked ? status === 'blocked' : relation !== 'accepted') {
          await acceptContact(transaction, id);
        }
        return id;
      }),

    /** Adds someone known from a group or the feed. Needs internet. */
    addFromDirectory: async id => {
      await pins.refresh([id]);
      if (!contacts.get(id)?.certificate) {
        throw new AppError(
          'unknown_recipient',
          'directory has no entry for this identityId',
        );
      }
      await storage.transact(transaction => acceptContact(transaction, id));
    },

    acceptRequest: id =>
      storage.transact(transaction => acceptContact(transaction, id)),

    /** Deletes the chat too. The pin stays, so a later key change is still noticed. */
    remove: async id => {
      await storage.transact(async transaction => {
        contacts.update(transaction, id, {
          relation: 'none',
          nickname: null,
          verified: false,
          lanAddress: null,
        });
        await stopSending(transaction, id, 'contact_not_accepted');
      });
      await conversations.remove(id);
    },

    /** `displayName` names a peer that this phone does not know yet, such as a public post's author. */
    block: (id, displayName) =>
      storage.transact(async transaction => {
        contacts.upsert(transaction, id, {
          blocked: true,
          displayName: contacts.get(id)?.displayName ?? displayName,
        });
        await stopSending(transaction, id, 'contact_blocked');
      }),

    /** A blocked contact gets no change of name or photo, so both are sent again. */
    unblock: id =>
      storage.transact(async transaction => {
        const contact = clearBlock(transaction, id);
        if (isActiveContact(contact)) {
          await profile.resend(transaction, id);
        }
      }),

    /** An empty nickname removes it. */
    setNickname: async (id, text) =>
      updateContact(id, {
        nickname: nicknameSchema.parse(text),
      }),

    getSafetyNumber,

    setVerified: (id, verified) =>
      storage.transact(transaction => setVerified(transaction, id, verified)),

    /** Resolves with whether the scanned `code` matches, which becomes `verified`. */
    verifyByCode: (id, code) =>
      storage.transact(transaction => {
        const isMatch =
          code === getSafetyNumber(contacts.get(id).certificate).remoteCode;
        setVerified(transaction, id, isMatch);
        return isMatch;
      }),

    acceptKeyChange: id => updateContact(id, {keyChangePending: false}),
  };
};
