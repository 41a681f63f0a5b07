import {isMember} from './roster';

/** Rosters carry no keys or names: both come from the directory. */
export const createMemberPins = ({
  scope,
  storage,
  localDevice,
  selfId,
  relay,
  pins,
  repository,
}) => {
  /** A link's pin may be forged, so it serves no group until the directory confirms it. */
  const isConfirmed = contact => contact?.pinSource === 'directory';

  const fetchMissingPins = groups =>
    pins.refreshWhenOnline(
      groups
        .filter(({roster}) => isMember(roster, selfId))
        .flatMap(({roster}) => roster.memberIds)
        .filter(id => !isConfirmed(storage.contacts.get(id))),
    );

  scope.addCleanup(
    repository.subscribe(({records}) => fetchMissingPins(records)),
  );
  relay.onConnected(() => fetchMissingPins(repository.list()));

  return {
    isConfirmed,

    /** Returns the confirmed certificates under which `identityId` may have signed. */
    listCertificates: (transaction, identityId) => {
      if (identityId === selfId) {
        return [localDevice.certificate];
      }
      const contact = storage.contacts.get(identityId, transaction);
      return [
        isConfirmed(contact) && contact.certificate,
        contact?.previousCertificate,
      ].filter(Boolean);
    },
  };
};
