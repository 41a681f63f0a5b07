import {Bonjour} from 'bonjour-service';

const SERVICE_TYPE = 'lanyard';

/** The `lanDiscovery` capability on real multicast DNS. Run it only inside a network namespace. */
export const createMdnsDiscovery = () => {
  const bonjour = new Bonjour();
  return {
    isPromptRequired: async () => false,
    requestPermission: async () => {},

    advertise: ({name, port, txt, onError}) => {
      const service = bonjour.publish({
        name,
        port,
        txt,
        type: SERVICE_TYPE,
        host: `${name}.local`,
        // The library reports link-local addresses without their scope.
        disableIPv6: true,
      });
      service.on('error', onError);
      return () => service.stop();
    },

    browse: ({onFound, onLost, onPermission}) => {
      const browser = bonjour.find({type: SERVICE_TYPE});
      browser.on('up', ({name, addresses, port, txt}) =>
        onFound({name, hosts: addresses, port, txt}),
      );
      browser.on('down', ({name}) => onLost(name));
      onPermission('granted');
      return () => browser.stop();
    },
  };
};
