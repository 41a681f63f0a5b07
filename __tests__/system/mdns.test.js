import {once} from 'node:events';

import {createLinkedNamespaces} from '../support/networkNamespaces';

const children = [];
let namespaces = [];

const startPhone = async namespace => {
  const child = namespace.spawnNode([
    '--require',
    require.resolve('../../dev/register'),
    require.resolve('../support/mdnsPhoneProcess'),
    namespace.host,
  ]);
  const exited = once(child, 'exit');
  children.push({child, exited});
  const readResult = async () => {
    const [reply] = await Promise.race([once(child, 'message'), exited]);
    if (!reply?.result) {
      throw new Error(
        `phone at ${namespace.host} exited with ${child.exitCode}`,
      );
    }
    return reply.result;
  };
  return {
    ...(await readResult()),
    runCommand: (command, parameters) => {
      child.send({command, parameters});
      return readResult();
    },
  };
};

beforeAll(async () => {
  namespaces = await createLinkedNamespaces();
});

afterAll(async () => {
  for (const {child, exited} of children) {
    if (child.connected) {
      child.disconnect();
    }
    await exited;
  }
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
