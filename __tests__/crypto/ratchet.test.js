import {
  MAX_FORWARD_JUMP,
  MAX_RECEIVING_CHAINS,
  MAX_SKIPPED_KEYS,
} from '../../src/crypto/ratchet';
import {expectCryptoError} from '../support/cryptoAssertions';
import {
  createConnectedEndpoints,
  encryptTexts,
  transferText,
} from '../support/cryptoDevices';
import {setUpSeededSodium} from '../support/seededSodium';

const sodium = setUpSeededSodium();
let alice;
let bob;

beforeEach(() => {
  ({alice, bob} = createConnectedEndpoints(sodium));
});

const completeRoundTrip = () => {
  transferText(alice, bob);
  transferText(bob, alice);
};

test('messages decrypt in reverse order', () => {
  expect(encryptTexts(alice, 3).reverse().map(bob.decryptText)).toEqual([
    '2',
    '1',
    '0',
  ]);
});

test('a message decrypts only once', () => {
  const ciphertext = alice.encryptText('text');
  bob.decryptText(ciphertext);

  expectCryptoError(() => bob.decryptText(ciphertext), 'missing_message_key');
});

test("a chain's last message decrypts after the next chain has started", () => {
  transferText(alice, bob);
  const late = alice.encryptText('late');
  transferText(bob, alice);
  transferText(alice, bob);

  expect(bob.decryptText(late)).toBe('late');
});

test('texts within one padding step have ciphertexts of equal length', () => {
  expect(alice.encryptText('no')).toHaveLength(
    alice.encryptText('x'.repeat(159)).length,
  );
});

describe('limits', () => {
  test('the longest forward jump is MAX_FORWARD_JUMP', () => {
    const [atLimit, pastLimit] = encryptTexts(
      alice,
      MAX_FORWARD_JUMP + 2,
    ).slice(-2);

    expectCryptoError(() => bob.decryptText(pastLimit), 'too_many_skipped');
    expect(bob.decryptText(atLimit)).toBe(String(MAX_FORWARD_JUMP));
  });

  test('a chain keeps its newest MAX_SKIPPED_KEYS', () => {
    const [discarded, oldestKept] = encryptTexts(alice, MAX_SKIPPED_KEYS + 1);
    transferText(alice, bob);

    expectCryptoError(() => bob.decryptText(discarded), 'missing_message_key');
    expect(bob.decryptText(oldestKept)).toBe('1');
  });

  test('a session keeps its newest MAX_RECEIVING_CHAINS', () => {
    const [discarded, oldestKept] = Array.from(
      {length: MAX_RECEIVING_CHAINS + 1},
      () => {
        const late = alice.encryptText('late');
        completeRoundTrip();
        return late;
      },
    );

    expectCryptoError(() => bob.decryptText(discarded));
    expect(bob.decryptText(oldestKept)).toBe('late');
  });
});

describe('copied state with every private key', () => {
  test('decrypts no earlier message', () => {
    const transcript = [];
    for (const [sender, recipient] of [
      [alice, bob],
      [bob, alice],
      [alice, bob],
    ]) {
      const ciphertexts = encryptTexts(sender, 3);
      ciphertexts.forEach(recipient.decryptText);
      transcript.push(...ciphertexts);
    }

    for (const copy of [alice.copyState(), bob.copyState()]) {
      transcript.forEach(ciphertext =>
        expectCryptoError(() => copy.decryptText(ciphertext)),
      );
    }
  });

  test('stops decrypting after a ratchet round trip', () => {
    const copy = bob.copyState();
    const exposed = alice.encryptText('exposed');
    expect(copy.decryptText(exposed)).toBe('exposed');

    bob.decryptText(exposed);
    transferText(bob, alice);
    copy.encryptText('the same ratchet step, with another key pair');

    expectCryptoError(() => transferText(alice, copy), 'authentication_failed');
  });
});
