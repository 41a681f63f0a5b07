import {startScript} from '../support/namespaceScript';
import {createLinkedNamespaces} from '../support/networkNamespaces';

const scripts = [];
let namespaces = [];

const startPhone = async namespace => {
  const script = startScript(namespace, 'mdnsPhoneProcess', [namespace.host]);
  scripts.push(script);
  return {
    ...(await script.receiveMessage()),
    runCommand: (command, parameters) =>
      script.sendRequest({command, parameters}),
  };
};

beforeAll(async () => {
  namespaces = await createLinkedNamespaces();
});

afterAll(async () => {
  await Promise.all(scripts.map(script => script.stop()));
  namespaces.forEach(namespace => namespace.close());
});

test('the namespaces have no uplink', () => {
  for (const namespace of namespaces) {
    expect(namespace.listRoutes()).toEqual(['192.0.2.0/24', '224.0.0.0/4']);
  }
});

test('two clients find each other by real mDNS and deliver a message', async () => {
  const [alice, bob] = await Promise.all(namespaces.map(startPhone));
  await alice.runCommand('addContact', {link: bob.link});
  await bob.runCommand('addContact', {link: alice.link});

  await alice.runCommand('sendText', {peerId: bob.id, body: 'hi'});

  expect(
    await bob.runCommand('waitForMessage', {peerId: alice.id, body: 'hi'}),
  ).toMatchObject({route: 'lan'});
  expect(
    await alice.runCommand('waitForMessage', {
      peerId: bob.id,
      status: 'delivered',
    }),
  ).toMatchObject({body: 'hi'});
});
