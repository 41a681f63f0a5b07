import {MAX_RECEIVING_CHAINS, MAX_SKIPPED_KEYS} from '../../src/crypto/ratchet';
import {MAX_ARCHIVED_SESSIONS} from '../../src/crypto/sessionRecord';
import {createRecordCipher} from '../../src/storage/recordCipher';
import {expectCryptoError} from '../support/cryptoAssertions';
import {
  createEndpoints,
  encryptTexts,
  transferText,
} from '../support/cryptoDevices';
import {setUpSeededSodium} from '../support/seededSodium';

const sodium = setUpSeededSodium();
let alice;
let bob;

beforeEach(() => {
  ({alice, bob} = createEndpoints(sodium));
  alice.startSession();
});

const replaceSession = count => {
  for (let index = 0; index < count; index += 1) {
    alice.startSession();
    transferText(alice, bob);
  }
};

describe('simultaneous initiation', () => {
  const exchangeCrossedMessages = () => {
    bob.startSession();
    const fromAlice = alice.encryptText('from Alice');
    const fromBob = bob.encryptText('from Bob');
    return [bob.decryptText(fromAlice), alice.decryptText(fromBob)];
  };

  test('delivers both first messages', () => {
    expect(exchangeCrossedMessages()).toEqual(['from Alice', 'from Bob']);
  });

  test('settles on one session at the next message', () => {
    exchangeCrossedMessages();

    transferText(alice, bob);

    expect(bob.record.current.baseKey).toBe(alice.record.current.baseKey);
  });
});

test('a late message decrypts with the oldest archived session', () => {
  transferText(alice, bob);
  transferText(bob, alice);
  const late = alice.encryptText('late');

  replaceSession(MAX_ARCHIVED_SESSIONS);

  expect(bob.decryptText(late)).toBe('late');
});

test('a replayed handshake does not restart its session', () => {
  const first = alice.encryptText('first');
  bob.decryptText(first);

  expectCryptoError(() => bob.decryptText(first), 'missing_message_key');
});

test('a replayed handshake creates no session once its own is discarded', () => {
  const first = alice.encryptText('first');
  bob.decryptText(first);

  replaceSession(MAX_ARCHIVED_SESSIONS + 1);

  expectCryptoError(() => bob.decryptText(first), 'replayed_handshake');
});

test("the largest record takes under half of Android's 2 MiB row", () => {
  for (let index = 0; index < MAX_RECEIVING_CHAINS; index += 1) {
    transferText(alice, bob);
    transferText(bob, alice);
    encryptTexts(alice, MAX_SKIPPED_KEYS);
  }
  transferText(alice, bob);
  const fullSession = bob.record.current;
  for (let index = 0; index < MAX_ARCHIVED_SESSIONS; index += 1) {
    bob.startSession();
    bob.record = {...bob.record, current: fullSession};
  }

  const row = createRecordCipher(
    sodium,
    sodium.randombytes_buf(32),
  ).encryptValue('name', bob.record);

  expect(bob.record.archived).toHaveLength(MAX_ARCHIVED_SESSIONS);
  expect(row.length).toBeLessThan(1024 * 1024);
});
