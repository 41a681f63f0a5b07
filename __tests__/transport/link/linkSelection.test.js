import {
  ACK_TIMEOUT_MS,
  LATE_ACK_MS,
} from '../../../src/transport/link/peerLink';
import {createEnvelope, setUpLinks} from '../../support/linkPeers';

const context = setUpLinks();
const {addLink, addResponsiveLink, findLink} = context;

test('a link is not used before its first frame', () => {
  addLink();

  expect(findLink()).toBeNull();
});

test('the newest responsive link is used', async () => {
  await addResponsiveLink();
  const {link} = await addResponsiveLink();
  addLink();

  expect(findLink()).toBe(link);
});

test('a link is skipped from a missed acknowledgement to its next frame', async () => {
  const {link, receiveFrame} = await addResponsiveLink();
  const result = link.sendEnvelopes([createEnvelope()]);

  context.clock.advance(ACK_TIMEOUT_MS);
  await expect(result).rejects.toMatchObject({code: 'timeout'});
  expect(findLink()).toBeNull();

  await receiveFrame({type: 'heartbeat'});
  expect(findLink()).toBe(link);
});

test("one missed acknowledgement skips the contact's other silent link too", async () => {
  await addResponsiveLink();
  const {link} = await addResponsiveLink();
  const result = link.sendEnvelopes([createEnvelope()]);

  context.clock.advance(ACK_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({code: 'timeout'});
  expect(findLink()).toBeNull();
});

test('another link stays in use if it answers while the acknowledgement is late', async () => {
  const other = await addResponsiveLink();
  other.channel.send.mockImplementation(() =>
    other.receiveFrame({type: 'heartbeat'}),
  );
  const {link} = await addResponsiveLink();
  const result = link.sendEnvelopes([createEnvelope()]);

  context.clock.advance(LATE_ACK_MS);
  context.clock.advance(ACK_TIMEOUT_MS - LATE_ACK_MS);

  await expect(result).rejects.toMatchObject({code: 'timeout'});
  expect(findLink()).toBe(other.link);
});
