import {createFakeRelay} from './relay';

/** The fake relay with just enough of the HTTP API to sign in, for tests that need no server. */
export const createFakeBackend = () => {
  const relay = createFakeRelay();
  const registrations = [];

  const findRegistrations = (field, ids) =>
    registrations.filter(({certificate}) => ids.includes(certificate[field]));

  // Each handler receives the request body and the calling device's id.
  const handlers = {
    'post /auth/code': () => ({challengeId: crypto.randomUUID()}),
    'post /auth/verify': ({challengeId}) => ({
      identityId: challengeId,
      registrationToken: challengeId,
    }),
    'post /auth/refresh': (body, deviceId) => ({token: deviceId}),
    'post /devices': registration => {
      registrations.push(registration);
      return {token: registration.certificate.deviceId};
    },
    'post /directory/lookup': ({identityIds, deviceIds = []}) => ({
      entries: [
        ...findRegistrations('identityId', identityIds),
        ...findRegistrations('deviceId', deviceIds),
      ].map(({certificate, displayName}) => ({certificate, displayName})),
    }),
    'get /prekeys': (body, deviceId) => {
      const [{prekeys}] = findRegistrations('deviceId', [deviceId]);
      return {
        signedPrekeyId: prekeys.signedPrekey.id,
        oneTimePrekeyCount: prekeys.oneTimePrekeys.length,
      };
    },
    'put /prekeys': (prekeys, deviceId) => {
      findRegistrations('deviceId', [deviceId])[0].prekeys = prekeys;
    },
    'post /prekeys/claim': ({deviceIds}) => ({
      bundles: findRegistrations('deviceId', deviceIds).map(
        ({
          certificate: {deviceId},
          prekeys: {oneTimePrekeys, ...signedPrekeys},
        }) => ({
          deviceId,
          ...signedPrekeys,
          oneTimePrekey: oneTimePrekeys.shift() ?? null,
        }),
      ),
      refusals: [],
    }),
  };

  const httpAdapter = async config => {
    const handleRequest =
      handlers[`${config.method} ${new URL(config.url).pathname}`];
    const deviceId = config.headers
      .get('Authorization')
      ?.replace('Bearer ', '');
    return {
      status: 200,
      headers: {},
      config,
      data: handleRequest(JSON.parse(config.data ?? null), deviceId),
    };
  };

  return {
    url: 'http://backend.invalid',
    relay,
    connection: {createWebSocket: relay.createWebSocket, httpAdapter},
    // Any code is accepted.
    mailSink: {getLatestCode: () => '000000'},
    stop: () => {},
  };
};
