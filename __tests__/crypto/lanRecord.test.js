import fc from 'fast-check';

import {generateLocalDevice} from '../../src/crypto/certificate';
import {generateId} from '../../src/crypto/encoding';
import {
  TAG_COUNT,
  createTxtRecord,
  deriveTagKey,
  hasMatchingTag,
  parseTxtRecord,
} from '../../src/crypto/lanRecord';
import {setUpSeededSodium} from '../support/seededSodium';

const sodium = setUpSeededSodium();
let alice, bob, carol;

const createDevices = count =>
  Array.from({length: count}, () =>
    generateLocalDevice(sodium, generateId(sodium)),
  );

beforeEach(() => {
  [alice, bob, carol] = createDevices(3);
});

const createRecord = (advertiser, contacts) =>
  createTxtRecord(sodium, {
    deviceId: advertiser.certificate.deviceId,
    tagKeys: contacts.map(({certificate}) =>
      deriveTagKey(sodium, advertiser, certificate),
    ),
  });

const isRecognized = (txt, {reader, advertiser: {certificate}}) =>
  hasMatchingTag(sodium, parseTxtRecord(sodium, txt), {
    tagKey: deriveTagKey(sodium, reader, certificate),
    deviceId: certificate.deviceId,
  });

test('every tagged contact recognizes a full record', () => {
  const contacts = createDevices(TAG_COUNT);
  const txt = createRecord(alice, contacts);

  expect(
    contacts.every(reader => isRecognized(txt, {reader, advertiser: alice})),
  ).toBe(true);
});

test("holding the advertiser's certificate is not enough to recognize the record", () => {
  const txt = createRecord(alice, [bob]);

  expect(isRecognized(txt, {reader: carol, advertiser: alice})).toBe(false);
});

test("the advertiser does not take its own record for the contact's", () => {
  const txt = createRecord(alice, [bob]);

  expect(isRecognized(txt, {reader: alice, advertiser: bob})).toBe(false);
});

test('two records for the same contacts share no tag', () => {
  const first = parseTxtRecord(sodium, createRecord(alice, [bob, carol]));
  const second = parseTxtRecord(sodium, createRecord(alice, [bob, carol]));

  expect([...first.tags].filter(tag => second.tags.has(tag))).toEqual([]);
});

test.each([0, 1, TAG_COUNT])(
  'with %i contacts the entries have fixed lengths, under the 255-byte limit of DNS',
  count => {
    const entries = Object.entries(createRecord(alice, createDevices(count)));

    expect(entries.map(entry => entry.join('=').length)).toEqual([
      3, 26, 175, 175,
    ]);
  },
);

test.each([
  ['another version', {v: '2'}],
  ['a missing entry', {t1: undefined}],
  ['an entry without a value', {n: null}],
  ['a short nonce', {n: 'AAAA'}],
  ['too few tags', {t0: 'AAAA'}],
  ['text that is not base64', {t0: '%%%'}],
])('a record with %s is ignored', (_, changes) => {
  const txt = {...createRecord(alice, [bob]), ...changes};

  expect(parseTxtRecord(sodium, txt)).toBeNull();
});

test('a record with arbitrary text in its entries is ignored', () => {
  const entry = fc.oneof(fc.string({unit: 'binary'}), fc.base64String());

  fc.assert(
    fc.property(entry, entry, entry, (n, t0, t1) => {
      expect(parseTxtRecord(sodium, {v: '1', n, t0, t1})).toBeNull();
    }),
    {seed: 1},
  );
});
