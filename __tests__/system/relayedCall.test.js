import {startCoturn} from '../../dev/services/coturn';
import {
  exposePeerConnection,
  getCallScreen,
  getReceivedBytes,
  waitForMediaFlow,
} from '../../e2e/support/callMedia';
import {startChromiumPhones} from '../../e2e/support/chromiumPhones';
import {exchangeLinks} from '../../e2e/support/phoneDriver';
import {MINUTE_MS} from '../../src/durations';
import {connectCall, waitForCall} from '../support/calls';

describe('a video call to someone who hides their IP address', () => {
  let coturn;
  let chromiumPhones;
  let alice;
  let bob;

  beforeAll(async () => {
    coturn = await startCoturn();
    chromiumPhones = await startChromiumPhones(
      ['Alice', 'Bob'],
      coturn.serverEnvironment,
    );
    [alice, bob] = chromiumPhones.phones;
    await exchangeLinks(alice, bob);
    await Promise.all([alice, bob].map(exposePeerConnection));
    await bob.updateSettings({hideIpAddress: true});
    await connectCall(alice, bob, 'video');
  }, 10 * MINUTE_MS);

  afterAll(async () => {
    await chromiumPhones?.stop();
    await coturn?.stop();
  });

  test('carries audio and video both ways through coturn', async () => {
    await waitForMediaFlow(alice, bob);

    expect((await getReceivedBytes(bob)).video).toBeGreaterThan(0);
  });

  test('has the label Relay on both phones', async () => {
    for (const phone of [alice, bob]) {
      await waitForCall(phone, {route: 'relay'});

      expect(await getCallScreen(phone).getByText('Relay').innerText()).toBe(
        'Relay',
      );
    }
  });

  test('gives the caller only relay candidates, without a related address', async () => {
    const sdp = await alice.page.evaluate(
      () => window.peerConnection.remoteDescription.sdp,
    );

    expect(new Set(sdp.match(/typ \w+( raddr \S+)?/g))).toEqual(
      new Set(['typ relay raddr 0.0.0.0']),
    );
  });
});
