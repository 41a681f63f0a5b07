// A whole client on real mDNS and TCP at the address in argv. It answers each
// IPC message `{command, parameters}` with its result, and exits at any error.
import {createMdnsDiscovery} from '../../dev/node/mdns';
import {createNodeTcp} from '../../dev/node/tcp';
import {runScript} from '../../dev/runScript';
import {createOfflinePhone} from './offlinePhone';
import {waitForMessage} from './phones';

const COMMANDS = {
  addContact: (phone, {link}) => phone.services.contacts.addFromLink(link),
  sendText: (phone, {peerId, body}) =>
    phone.services.messaging.sendText(peerId, body),
  waitForMessage: (phone, {peerId, ...expectedFields}) =>
    waitForMessage(phone, peerId, expectedFields),
};

runScript(async () => {
  const phone = await createOfflinePhone({
    lanDiscovery: createMdnsDiscovery(),
    tcp: createNodeTcp(process.argv[2]),
    reportError: error => {
      throw error;
    },
  });
  process.on('message', async ({command, parameters}) =>
    process.send(await COMMANDS[command](phone, parameters)),
  );
  process.once('disconnect', async () => {
    await phone.dispose();
    process.exit();
  });
  process.send({id: phone.id, link: phone.services.contacts.getOwnLink()});
});
