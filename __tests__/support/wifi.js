// Works with phones in Node and in Chromium, also mixed.
import {createFakeWifi} from '../../dev/node/wifi';
import {startWifiBridge} from '../../dev/services/wifiBridge';
import {waitUntil} from '../../dev/waitUntil';

/** Gives `phone` a new address on `wifi`. */
export const addToWifi = async (wifi, phone) => {
  const station = phone.page
    ? (await startWifiBridge(wifi)).addStation()
    : wifi.createStation();
  await phone.run(({platform}, value) => platform.wifi.join(value), station);
};

/** Puts `phones` on one new fake Wi-Fi, and resolves with it. */
export const joinWifi = async (...phones) => {
  const wifi = createFakeWifi();
  for (const phone of phones) {
    await addToWifi(wifi, phone);
  }
  return wifi;
};

/** Closes the phone's LAN sockets and moves it to a network without peers. */
export const leaveWifi = phone =>
  phone.run(({platform}) => platform.wifi.leave());

export const hasLanLink = (phone, peer) =>
  phone.run(
    ({services}, peerId) => services.router.getRoute(peerId) === 'lan',
    peer.id,
  );

export const waitForLanLink = (first, second) =>
  waitUntil(
    async () =>
      (await hasLanLink(first, second)) && (await hasLanLink(second, first)),
  );

/**
 * Opens exactly one LAN link, and resolves with the Wi-Fi. When both phones
 * dial, a second link can take over at any later moment.
 */
export const connectOverLan = async (dialer, listener) => {
  const wifi = await joinWifi(listener);
  wifi.filterMulticast(
    await listener.run(({platform}) => platform.wifi.getHost()),
  );
  await addToWifi(wifi, dialer);
  await waitForLanLink(dialer, listener);
  return wifi;
};

export const waitForLanStatus = (phone, expectedStatus) =>
  waitUntil(() =>
    phone.run(
      ({services}, status) => services.lan.getState().status === status,
      expectedStatus,
    ),
  );
