import {createFakeClock} from '../../../dev/fakes/clock';
import {createEmitter} from '../../../src/async/emitter';
import {createScope} from '../../../src/async/scope';
import {
  IDLE_TIMEOUT_MS,
  MAX_DIRECT_LINKS,
  startLinkLimits,
} from '../../../src/transport/direct/linkLimits';

let clock, scope, openLinks, becameResponsive;

beforeEach(() => {
  clock = createFakeClock();
  scope = createScope({clock});
  openLinks = new Set();
  becameResponsive = createEmitter();
  startLinkLimits({
    platform: {clock},
    scope,
    links: {
      list: () => [...openLinks],
      onResponsive: becameResponsive.subscribe,
    },
  });
});
afterEach(() => scope.close());

const addLink = ({route = 'direct', lastActivityAt = clock.now()} = {}) => {
  const link = {
    route,
    getLastActivityAt: () => lastActivityAt,
    close: () => openLinks.delete(link),
  };
  openLinks.add(link);
  becameResponsive.emit(link);
  return link;
};

test('only the idle link closes', () => {
  addLink();
  clock.advance(IDLE_TIMEOUT_MS / 2);
  const recentLink = addLink();

  clock.advance(IDLE_TIMEOUT_MS / 2);

  expect([...openLinks]).toEqual([recentLink]);
});

test('an idle LAN link stays open', () => {
  addLink({route: 'lan'});

  clock.advance(IDLE_TIMEOUT_MS);

  expect(openLinks.size).toBe(1);
});

test('one link over the limit closes the least recently used', () => {
  addLink();
  const leastRecentLink = addLink({lastActivityAt: clock.now() - 1000});

  for (let count = 2; count <= MAX_DIRECT_LINKS; count += 1) {
    addLink();
  }

  expect(openLinks.size).toBe(MAX_DIRECT_LINKS);
  expect(openLinks.has(leastRecentLink)).toBe(false);
});
