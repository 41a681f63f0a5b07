import {setImmediate as flushPromises} from 'node:timers/promises';

import fc from 'fast-check';

import {createEmitter} from '../../../src/async/emitter';
import {encodeFrame, headerSchema} from '../../../src/transport/link/frames';
import {createSchemaArbitrary} from '../../support/arbitraries';
import {setUpOfflinePhone} from '../../support/offlinePhone';

const context = setUpOfflinePhone();

test('no handler throws on a well-formed frame with arbitrary values', async () => {
  const {services, reportedErrors, addContact} = context.phone;
  const received = createEmitter();
  const link = services.links.add({
    route: 'direct',
    contact: services.storage.contacts.get(await addContact('Maya')),
    channel: {
      send: async () => {},
      onMessage: received.subscribe,
      onClose: () => {},
      close: () => {},
    },
  });

  await fc.assert(
    fc.asyncProperty(
      createSchemaArbitrary(headerSchema),
      fc.uint8Array(),
      async (header, body) => {
        received.emit(encodeFrame({...header, body}));
        await flushPromises();

        expect(reportedErrors).toEqual([]);
      },
    ),
    {seed: 1, numRuns: 200},
  );

  expect(services.links.list()).toEqual([link]);
});
