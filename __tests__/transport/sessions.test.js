import {randomUUID} from 'node:crypto';

import fc from 'fast-check';

import {zPrekeyBundle} from '../../src/api/generated/zod.gen';
import {parseMessage} from '../../src/crypto/messageFormat';
import {MAX_FORWARD_JUMP} from '../../src/crypto/ratchet';
import {HOUR_MS} from '../../src/durations';
import {createSchemaArbitrary} from '../support/arbitraries';
import {createDevice, createEndpoint} from '../support/cryptoDevices';
import {setUpOfflinePhone} from '../support/offlinePhone';

const context = setUpOfflinePhone();

test("a claim names at most the server's limit of 256 devices", async () => {
  const claimBundles = jest.fn(async () => ({bundles: [], refusals: []}));
  const certificates = Array.from({length: 300}, () => ({
    deviceId: randomUUID(),
  }));

  await context.phone.services.sessions.establish({claimBundles}, certificates);

  expect(claimBundles.mock.calls.map(([ids]) => ids.length)).toEqual([256, 44]);
});

test.each(['signedPrekey', 'kemPrekey', 'oneTimePrekey'])(
  'a bundle with an arbitrary %s fails and changes no record',
  async field => {
    const {platform, services} = context.phone;
    const {certificate, bundle} = createDevice(platform.sodium);
    const prekeys = createSchemaArbitrary(zPrekeyBundle.shape[field]);
    const expectedRecords = new Map(platform.keyValueStore.entries);

    await fc.assert(
      fc.asyncProperty(prekeys.filter(Boolean), async prekey => {
        const claimBundles = async ([deviceId]) => ({
          bundles: [{...bundle, deviceId, [field]: prekey}],
          refusals: [],
        });

        expect(
          await services.sessions.establish({claimBundles}, [certificate]),
        ).toEqual([{certificate, code: 'unavailable'}]);
      }),
      {seed: 1, numRuns: 50},
    );

    expect(platform.keyValueStore.entries).toEqual(expectedRecords);
  },
);

describe('after a peer has claimed the longest forward jump twice', () => {
  let peer;

  const createPeer = async () => {
    const {platform, services} = context.phone;
    const device = createDevice(platform.sodium);
    const endpoint = createEndpoint(
      platform.sodium,
      device,
      services.localDevice,
    );
    endpoint.startSession(
      await services.sessions.createBundle(device.certificate.identityId),
    );
    return endpoint;
  };

  const receiveText = (sender, headerChanges) => {
    const {platform, services} = context.phone;
    const message = parseMessage(platform.sodium, sender.encryptText('text'));
    return services.storage.transact(transaction =>
      services.sessions.decrypt(transaction, sender.device.certificate, {
        ...message,
        ...headerChanges,
      }),
    );
  };

  const receiveTextAfterGap = sender => {
    sender.encryptText('lost');
    return receiveText(sender);
  };

  beforeEach(async () => {
    peer = await createPeer();
    await Promise.allSettled([
      receiveText(peer.copyState(), {index: MAX_FORWARD_JUMP}),
      receiveText(peer.copyState(), {index: MAX_FORWARD_JUMP}),
    ]);
  });

  test('its next gap is refused', async () => {
    await expect(receiveTextAfterGap(peer)).rejects.toMatchObject({
      code: 'too_many_skipped',
    });
  });

  test('its next message in order decrypts', async () => {
    expect(await receiveText(peer)).toBe('text');
  });

  test('its gap is accepted an hour later', async () => {
    context.phone.platform.clock.advance(HOUR_MS);

    expect(await receiveTextAfterGap(peer)).toBe('text');
  });

  test("another peer's gap is accepted", async () => {
    expect(await receiveTextAfterGap(await createPeer())).toBe('text');
  });
});
