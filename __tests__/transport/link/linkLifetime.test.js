import {HEARTBEAT_INTERVAL_MS} from '../../../src/transport/link/peerLink';
import {createEnvelope, setUpLinks} from '../../support/linkPeers';

const context = setUpLinks();
const {addResponsiveLink} = context;

test('a heartbeat is sent at each interval', async () => {
  const {listSentFrames} = await addResponsiveLink();

  context.clock.advance(HEARTBEAT_INTERVAL_MS);

  expect(listSentFrames()).toMatchObject([{type: 'heartbeat'}]);
});

test('a heartbeat that requests a reply gets one that requests none', async () => {
  const {receiveFrame, listSentFrames} = await addResponsiveLink();

  await receiveFrame({type: 'heartbeat', isReplyRequested: true});

  expect(listSentFrames()).toEqual([
    {type: 'heartbeat', body: new Uint8Array()},
  ]);
});

test('a link that misses two heartbeats closes', async () => {
  await addResponsiveLink();

  context.clock.advance(2 * HEARTBEAT_INTERVAL_MS);

  expect(context.links.list()).toEqual([]);
});

test('a malformed frame closes the link', async () => {
  const {receiveBytes} = await addResponsiveLink();

  receiveBytes(Uint8Array.of(1, 2, 3));

  expect(context.links.list()).toEqual([]);
});

test.each([
  ['is blocked', {blocked: true}],
  ['is deleted', {relation: 'none'}],
  ['changes device', {certificate: {identityId: 'bob', deviceId: 'second'}}],
])('the link closes when the contact %s', async (_, changes) => {
  const {channel} = await addResponsiveLink();

  context.updateContact(changes);

  expect(channel.close).toHaveBeenCalled();
});

test('closing the channel rejects a pending send', async () => {
  const {link, closeChannel} = await addResponsiveLink();
  const result = link.sendEnvelopes([createEnvelope()]);

  closeChannel();

  await expect(result).rejects.toMatchObject({code: 'offline'});
});

test('sending on a closed link is rejected', async () => {
  const {link} = await addResponsiveLink();
  link.close();

  await expect(link.sendEnvelopes([createEnvelope()])).rejects.toMatchObject({
    code: 'offline',
  });
});
