import {createEmitter} from '../../async/emitter';
import {isSameCertificate} from '../../crypto/certificate';
import {isActiveContact} from '../../storage/contactRepository';
import {createPeerLink} from './peerLink';

/** The open peer links of every route. */
export const createLinks = ({platform, scope, storage}) => {
  const changed = createEmitter();
  const becameResponsive = createEmitter();
  const frameHandlers = new Map();
  /** Newest first. */
  let openLinks = [];

  const isPermitted = link => {
    const contact = storage.contacts.get(link.contactId);
    return (
      isActiveContact(contact) &&
      isSameCertificate(contact.certificate, link.certificate)
    );
  };
  const closeForbiddenLinks = () =>
    openLinks.filter(link => !isPermitted(link)).forEach(link => link.close());

  const listDeviceLinks = deviceId =>
    openLinks.filter(link => link.certificate.deviceId === deviceId);
  const skipSilentLinks = deviceId =>
    listDeviceLinks(deviceId).forEach(link => link.skipIfSilent());

  const emitChange = link => {
    changed.emit(link.contactId);
    if (link.isResponsive() && openLinks.includes(link)) {
      becameResponsive.emit(link);
    }
  };

  scope.addCleanup(storage.contacts.subscribe(closeForbiddenLinks));

  return {
    /** Starts a link on a Channel that has authenticated `contact`. */
    add: ({channel, route, contact}) => {
      const {deviceId} = contact.certificate;
      const linkScope = scope.createChild();
      const link = createPeerLink({
        platform,
        scope: linkScope,
        channel,
        route,
        contact,
        handleFrame: (source, frame) =>
          frameHandlers.get(frame.type)?.(source, frame),
        onChange: emitChange,
        // A contact's links tend to die together, so a send waits for one timeout in all.
        onAckLate: () =>
          listDeviceLinks(deviceId).forEach(other => other.requestHeartbeat()),
        onAckMissed: () => skipSilentLinks(deviceId),
      });
      openLinks = [link, ...openLinks];
      linkScope.addCleanup(() => {
        openLinks = openLinks.filter(other => other !== link);
        changed.emit(contact.id);
      });
      closeForbiddenLinks();
      emitChange(link);
      return link;
    },

    /** Returns the contact's newest responsive link on `route`, or null. */
    find: (contactId, route) =>
      openLinks.find(
        link =>
          link.contactId === contactId &&
          link.route === route &&
          link.isResponsive(),
      ) ?? null,

    list: () => openLinks,

    /** Calls `skipIfSilent` on each link to the device. */
    skipSilent: skipSilentLinks,

    /** `handler(link, frame)` returns the fields of the response frame, if the type has one. */
    setFrameHandler: (type, handler) => {
      frameHandlers.set(type, handler);
    },

    /** Calls the listener with the id of the contact whose links changed. */
    subscribe: changed.subscribe,
    /** Calls the listener with a link at its first frame, and when it recovers from a timeout. */
    onResponsive: becameResponsive.subscribe,
  };
};
