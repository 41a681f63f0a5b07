import {waitUntil} from '../../../dev/waitUntil';
import {
  ACK_TIMEOUT_MS,
  LATE_ACK_MS,
} from '../../../src/transport/link/peerLink';
import {
  createCallingContacts,
  initiateCall,
  ringPhone,
  waitForCall,
} from '../../support/calls';
import {waitForRelay} from '../../support/phones';
import {setUpPhones} from '../../support/setUpPhones';
import {connectOverLan} from '../../support/wifi';

const context = setUpPhones();
let alice, bob;

const findLink = (phone, peer) => phone.services.links.find(peer.id, 'lan');

beforeEach(async () => {
  ({alice, bob} = await createCallingContacts(context));
  const wifi = await connectOverLan(alice, bob);
  await waitForRelay(alice, bob);
  wifi.setIsolating(true);
});

test('an invitation that a silent link loses rings by relay', async () => {
  const sendSignal = jest.spyOn(findLink(alice, bob), 'sendSignal');
  await initiateCall(alice, bob);
  await waitUntil(() => sendSignal.mock.calls.length > 0);

  alice.platform.clock.advance(ACK_TIMEOUT_MS);

  expect(alice.services.router.getRoute(bob.id)).toBe('relay');
  await waitForCall(bob, {state: 'ringing'});
});

test('the answer to a relayed invitation does not try the silent link', async () => {
  const sendSignal = jest.spyOn(findLink(bob, alice), 'sendSignal');
  findLink(alice, bob).close();
  bob.platform.clock.advance(LATE_ACK_MS);

  await ringPhone(alice, bob);

  expect(sendSignal).not.toHaveBeenCalled();
});
