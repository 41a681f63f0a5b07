import {validate as isUuid} from 'uuid';

import {loadSodium} from '../../../dev/node/sodium';
import {MAX_GROUP_MEMBERS} from '../../../src/limits';
import {createEmptyHistory} from '../../../src/services/groups/history';
import {listRosterEvents} from '../../../src/services/groups/rosterEvents';
import {CHANGES, createHistoryBuilder} from '../../support/groupHistories';

const {rename, add, remove, promote, leave} = CHANGES;
// Each nonce gives other hashes, and so another order of concurrent operations.
const NONCES = ['1', '2', '3', '4', '5', '6'];

let builder;
beforeAll(async () => {
  builder = createHistoryBuilder(await loadSodium());
});

const createTrio = nonce => builder.create('ana', ['ben', 'cy'], nonce);
const createTwoAdmins = nonce =>
  builder.append(createTrio(nonce), ['ana', promote('ben')]);

describe('rights', () => {
  test('the creator is the oldest member and the only admin', () => {
    expect(createTrio().roster).toMatchObject({
      memberIds: ['ana', 'ben', 'cy'],
      adminIds: ['ana'],
    });
  });

  test.each([rename('Mine'), add('dee'), remove('cy'), promote('ben')])(
    "a non-admin's $type is not stored",
    change => {
      const history = createTrio();

      expect(builder.append(history, ['ben', change])).toEqual(history);
    },
  );

  test('an admin cannot remove an admin who joined earlier', () => {
    const history = createTwoAdmins();

    expect(builder.append(history, ['ben', remove('ana')])).toEqual(history);
  });

  test('the last admin leaving promotes the oldest member', () => {
    const {roster} = builder.append(createTrio(), ['ana', leave()]);

    expect(roster.adminIds).toEqual(['ben']);
  });

  test('an admin who is added again is the newest member and no admin', () => {
    const {roster} = builder.append(
      createTwoAdmins(),
      ['ana', remove('ben')],
      ['ana', add('ben')],
    );

    expect(roster).toMatchObject({
      memberIds: ['ana', 'cy', 'ben'],
      adminIds: ['ana'],
    });
  });
});

describe('group ids', () => {
  test('a group id is never an identity id', () => {
    expect(isUuid(createTrio().groupId)).toBe(false);
  });

  test("another creator's history is refused under a group's id", () => {
    const empty = createEmptyHistory(createTrio().groupId);

    expect(builder.merge(empty, builder.create('eve', ['ben'])).nodes).toEqual(
      [],
    );
  });
});

describe.each(NONCES)('concurrent changes, nonce %s', nonce => {
  const mergeBranches = (base, ...branches) =>
    builder.merge(
      base,
      ...branches.map(steps => builder.append(base, ...steps)),
    ).roster;

  test("a removal voids the removed admin's concurrent changes", () => {
    const roster = mergeBranches(
      createTwoAdmins(nonce),
      [
        ['ana', rename('Hike')],
        ['ana', remove('ben')],
      ],
      [
        ['ben', add('eve')],
        ['ben', remove('cy')],
      ],
    );

    expect(roster.memberIds).toEqual(['ana', 'cy']);
  });

  test('a removal keeps the changes that are its ancestors', () => {
    const roster = mergeBranches(createTwoAdmins(nonce), [
      ['ben', add('dee')],
      ['ana', remove('ben')],
    ]);

    expect(roster.memberIds).toEqual(['ana', 'cy', 'dee']);
  });

  test('a voided promotion takes the changes that relied on it along', () => {
    const roster = mergeBranches(
      createTwoAdmins(nonce),
      [['ana', remove('ben')]],
      [
        ['ben', promote('cy')],
        ['cy', add('eve')],
      ],
    );

    expect(roster).toMatchObject({memberIds: ['ana', 'cy'], adminIds: ['ana']});
  });

  test('the older of two members who remove each other stays', () => {
    const roster = mergeBranches(
      builder.append(createTrio(nonce), ['ana', promote('cy')]),
      [
        ['ana', promote('ben')],
        ['ben', remove('cy')],
      ],
      [['cy', remove('ben')]],
    );

    expect(roster.memberIds).toEqual(['ana', 'ben']);
  });

  test('an admin who left cannot backdate an addition behind a second leave', () => {
    const roster = mergeBranches(
      createTrio(nonce),
      [
        ['cy', leave()],
        ['ana', leave()],
      ],
      [
        ['ana', add('eve')],
        ['ana', leave()],
      ],
    );

    expect(roster.memberIds).toEqual(['ben']);
  });

  test('two admins leaving at once promotes the oldest member', () => {
    const roster = mergeBranches(
      createTwoAdmins(nonce),
      [['ana', leave()]],
      [['ben', leave()]],
    );

    expect(roster.adminIds).toEqual(['cy']);
  });

  test('two additions together stop at the member limit', () => {
    const createIds = prefix =>
      Array.from({length: 200}, (_, index) => prefix + index);

    const roster = mergeBranches(
      createTwoAdmins(nonce),
      [['ana', add(...createIds('a'))]],
      [['ben', add(...createIds('b'))]],
    );

    expect(roster.memberIds).toHaveLength(MAX_GROUP_MEMBERS);
  });
});

test('each reversal of a voided change is an event without an author', () => {
  const base = createTwoAdmins();
  const previous = builder.append(
    base,
    ['ben', rename('Mine')],
    ['ben', add('eve')],
    ['ben', promote('cy')],
  );
  const next = builder.merge(
    previous,
    builder.append(base, ['ana', remove('ben')]),
  );

  expect(
    listRosterEvents(previous.roster, next.roster, next.nodes.slice(-1)),
  ).toEqual([
    {type: 'groupRenamed', title: 'Trip'},
    {type: 'memberRemoved', authorId: 'ana', memberId: 'ben'},
    {type: 'memberRemoved', memberId: 'eve'},
    {type: 'memberDemoted', memberId: 'cy'},
  ]);
});
