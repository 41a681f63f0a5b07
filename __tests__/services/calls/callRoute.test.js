import {getSelectedRoute} from '../../../src/services/calls/callRoute';

const createReport = (local, remote) =>
  new Map([
    ['transport', {selectedCandidatePairId: 'pair'}],
    ['pair', {localCandidateId: 'local', remoteCandidateId: 'remote'}],
    ['local', {candidateType: 'host', ...local}],
    ['remote', {candidateType: 'host', ...remote}],
  ]);

test.each([
  ['192.168.1.2', '192.168.1.3', 'lan'],
  ['10.0.0.2', '172.31.0.3', 'lan'],
  ['10.0.0.2', '172.32.0.3', 'direct'],
  ['198.51.100.2', '198.51.100.3', 'lan'],
  ['192.168.1.2', '203.0.113.3', 'direct'],
  ['fd00::2', 'fd00::3', 'lan'],
  ['2001:db8:1:1::2', '2001:db8:1:1::3', 'lan'],
  ['2001:db8:1:1::2', '2001:db8:1:2::3', 'direct'],
  ['2001:db8::2', '2001:db8::1:2:3:4', 'lan'],
  ['2001::1:2:3:4:5', '2001::2:2:3:4:5', 'direct'],
  ['', '', 'direct'],
])('the pair of %j and %j is %s', (localAddress, remoteAddress, route) => {
  const report = createReport(
    {address: localAddress},
    {address: remoteAddress},
  );

  expect(getSelectedRoute(report)).toBe(route);
});

test.each([
  [{candidateType: 'relay'}, {address: '10.0.0.3'}],
  [{candidateType: 'prflx', relayProtocol: 'udp'}, {address: '10.0.0.3'}],
  [{}, {candidateType: 'relay', address: '10.0.0.3'}],
])('the pair of %j and %j is relay', (local, remote) => {
  expect(getSelectedRoute(createReport(local, remote))).toBe('relay');
});

test("a private address on a carrier's network is direct", () => {
  const report = createReport({networkType: 'cellular'}, {address: '10.0.0.3'});

  expect(getSelectedRoute(report)).toBe('direct');
});

test('there is no route before a pair is selected', () => {
  expect(getSelectedRoute(new Map([['transport', {}]]))).toBeNull();
});
