import {randomUUID} from 'node:crypto';

import fc from 'fast-check';

import {zPrekeyBundle} from '../../src/api/generated/zod.gen';
import {createSchemaArbitrary} from '../support/arbitraries';
import {createDevice} from '../support/cryptoDevices';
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
