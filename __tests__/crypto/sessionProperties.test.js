import fc from 'fast-check';

import {expectCryptoError, flipBit} from '../support/cryptoAssertions';
import {
  createConnectedEndpoints,
  createEndpoints,
  transferText,
} from '../support/cryptoDevices';
import {setUpSeededSodium} from '../support/seededSodium';

const sodium = setUpSeededSodium();

const expectRejectedWithoutChange = (recipient, ciphertext) => {
  const storedRecord = JSON.stringify(recipient.record);
  expectCryptoError(() => recipient.decryptText(ciphertext));
  expect(JSON.stringify(recipient.record)).toBe(storedRecord);
};

/** Each operation takes a number that selects its sender, envelope or bit. */
const createFaultyNetwork = ({alice, bob}) => {
  const pending = [];
  const delivered = [];
  const selectEnvelopes = (envelopes, number) =>
    envelopes.slice(number % envelopes.length).slice(0, 1);
  const takePending = number => pending.splice(number % pending.length, 1);
  return {
    sendMessage: number => {
      const [sender, recipient] = number % 2 ? [alice, bob] : [bob, alice];
      if (!sender.record.current) {
        sender.startSession();
      }
      const text = `message ${number}`;
      pending.push({recipient, text, ciphertext: sender.encryptText(text)});
    },
    deliverEnvelope: number =>
      takePending(number).forEach(envelope => {
        expect(envelope.recipient.decryptText(envelope.ciphertext)).toBe(
          envelope.text,
        );
        delivered.push(envelope);
      }),
    dropEnvelope: takePending,
    duplicateEnvelope: number =>
      selectEnvelopes(delivered, number).forEach(({recipient, ciphertext}) =>
        expectRejectedWithoutChange(recipient, ciphertext),
      ),
    corruptEnvelope: number =>
      selectEnvelopes(pending, number).forEach(({recipient, ciphertext}) =>
        expectRejectedWithoutChange(recipient, flipBit(ciphertext, number)),
      ),
  };
};

const operationName = fc.oneof(
  {weight: 5, arbitrary: fc.constant('sendMessage')},
  {weight: 3, arbitrary: fc.constant('deliverEnvelope')},
  {
    weight: 3,
    arbitrary: fc.constantFrom(
      'dropEnvelope',
      'duplicateEnvelope',
      'corruptEnvelope',
    ),
  },
);

test('each intact envelope decrypts exactly once through drops, duplicates, reordering and corruption', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(operationName, fc.nat()), {
        minLength: 20,
        maxLength: 80,
        size: 'max',
      }),
      operations => {
        const {alice, bob} = createEndpoints(sodium);
        const network = createFaultyNetwork({alice, bob});
        alice.startSession();

        operations.forEach(([name, number]) => network[name](number));

        expect(transferText(alice, bob, 'question')).toBe('question');
        expect(transferText(bob, alice, 'answer')).toBe('answer');
      },
    ),
    {seed: 1, numRuns: 40},
  );
});

describe.each([
  [
    'a handshake message',
    () => {
      const endpoints = createEndpoints(sodium);
      endpoints.alice.startSession();
      return endpoints;
    },
  ],
  ['a later message', () => createConnectedEndpoints(sodium)],
])(
  '%s is rejected with a CryptoError and no change of state',
  (_, prepareEndpoints) => {
    const assertRejectsEach = (arbitrary, alterBytes) => {
      const {alice, bob} = prepareEndpoints();
      const ciphertext = alice.encryptText('intact');
      fc.assert(
        fc.property(fc.noBias(arbitrary), value =>
          expectRejectedWithoutChange(bob, alterBytes(ciphertext, value)),
        ),
        {seed: 1},
      );
      expect(bob.decryptText(ciphertext)).toBe('intact');
    };

    test('when a bit is inverted', () => {
      assertRejectsEach(fc.nat(), flipBit);
    });

    test('when it is truncated', () => {
      assertRejectsEach(fc.nat(), (ciphertext, number) =>
        ciphertext.slice(0, (4 * number) % ciphertext.length),
      );
    });

    test('when all but its first bytes are arbitrary', () => {
      assertRejectsEach(
        fc.base64String({maxLength: 2400, size: 'max'}),
        (ciphertext, base64) => ciphertext.slice(0, 4) + base64,
      );
    });

    test('when it is replaced by arbitrary text', () => {
      assertRejectsEach(
        fc.string({unit: 'binary'}),
        (ciphertext, text) => text,
      );
    });
  },
);
