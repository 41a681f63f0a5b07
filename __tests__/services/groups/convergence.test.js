import fc from 'fast-check';

import {loadSodium} from '../../../dev/node/sodium';
import {
  createEmptyHistory,
  extendHistory,
} from '../../../src/services/groups/history';
import {resolveRoster} from '../../../src/services/groups/resolveRoster';
import {isAllowed} from '../../../src/services/groups/roster';
import {
  CHANGES,
  createHistoryBuilder,
  listOperations,
} from '../../support/groupHistories';

const IDS = ['ana', 'ben', 'cy', 'dee', 'eli', 'flo'];
const ALL_CHANGES = [
  CHANGES.leave(),
  ...IDS.flatMap(id => [
    CHANGES.add(id),
    CHANGES.remove(id),
    CHANGES.promote(id),
  ]),
  CHANGES.rename('Hike'),
  CHANGES.rename('Climb'),
];
const OPTIONS = {seed: 8, numRuns: 200};

let sodium;
beforeAll(async () => {
  sodium = await loadSodium();
});

/** At each step a member learns one peer's history, then makes a change that its own roster allows. */
const runSteps = steps => {
  const builder = createHistoryBuilder(sodium);
  const initial = builder.append(
    builder.create('ana', ['ben', 'cy', 'dee']),
    ['ana', CHANGES.promote('cy')],
    ['ana', CHANGES.promote('dee')],
  );
  const replicas = new Map(IDS.map(id => [id, initial]));
  for (const {authorId, peerId, choice} of steps) {
    const history = builder.merge(replicas.get(authorId), replicas.get(peerId));
    const changes = ALL_CHANGES.filter(change =>
      isAllowed(history.roster, {authorId, change}),
    );
    const change = changes[choice % changes.length];
    replicas.set(
      authorId,
      change ? builder.append(history, [authorId, change]) : history,
    );
  }
  return {
    replicas: [...replicas.values()],
    union: builder.merge(initial, ...replicas.values()),
  };
};

/** Delivers one operation at a time, and holds each until its parents have arrived. */
const deliverOperations = (initial, operations) => {
  const history = operations.reduce(
    (previous, operation) => extendHistory(sodium, previous, [operation]),
    initial,
  );
  const accepted = listOperations(history);
  return history.nodes.length === initial.nodes.length
    ? history
    : deliverOperations(
        history,
        operations.filter(operation => !accepted.includes(operation)),
      );
};

const scenarios = fc
  .array(
    fc.record({
      authorId: fc.constantFrom(...IDS),
      peerId: fc.constantFrom(...IDS),
      choice: fc.nat(),
    }),
    {minLength: 8, maxLength: 30, size: 'max'},
  )
  .map(runSteps);

const scenariosWithOrder = scenarios.chain(scenario => {
  const operations = listOperations(scenario.union);
  return fc
    .shuffledSubarray(operations, {minLength: operations.length})
    .map(shuffledOperations => ({...scenario, shuffledOperations}));
});

test('rosters converge under concurrent changes in any delivery order', () => {
  fc.assert(
    fc.property(scenariosWithOrder, ({replicas, union, shuffledOperations}) => {
      for (const replica of [...replicas, createEmptyHistory(union.groupId)]) {
        const {heads, roster} = deliverOperations(replica, shuffledOperations);
        expect({heads, roster}).toEqual({
          heads: union.heads,
          roster: union.roster,
        });
      }
    }),
    OPTIONS,
  );
});

test('a roster built step by step equals a replay of its whole history', () => {
  fc.assert(
    fc.property(scenarios, ({replicas}) => {
      for (const {nodes, roster} of replicas) {
        expect(roster).toEqual(resolveRoster(nodes));
      }
    }),
    OPTIONS,
  );
});

test('a group with members always has an admin among them', () => {
  fc.assert(
    fc.property(scenarios, ({union: {roster}}) => {
      expect(roster.adminIds.length > 0).toBe(roster.memberIds.length > 0);
      expect(roster.memberIds).toEqual(expect.arrayContaining(roster.adminIds));
    }),
    OPTIONS,
  );
});

test('most generated histories end in concurrent operations', () => {
  const forked = fc
    .sample(scenarios, OPTIONS)
    .filter(({union}) => union.heads.length > 1);

  expect(forked.length).toBeGreaterThan(OPTIONS.numRuns / 2);
});
