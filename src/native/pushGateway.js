/**
 * @typedef {object} PushGateway Wakes the app for messages and calls. Its events hold no content.
 * @property {boolean} canDeliverInBackground False on iOS, where only Apple's push
 *   service can wake a suspended app.
 * @property {(token: string) => void} register `token` identifies the device to wake.
 * @property {() => void} unregister
 * @property {(handler: (event: {type: 'message'|'missedCall'}) => void) => () => void} onMessage
 */

/**
 * With no push vendor, the gateway is the foreground service that keeps the
 * client's own connections open, so `token` is sent nowhere.
 *
 * @returns {PushGateway}
 */
export const createPushGateway = foregroundService => ({
  canDeliverInBackground: foregroundService.isAvailable,
  register: () => foregroundService.setRequired('connection', true),
  unregister: () => foregroundService.setRequired('connection', false),
  onMessage: handler =>
    foregroundService.onStarted(() => handler({type: 'message'})),
});
