/** Registers with the PushGateway while `backgroundConnection` is on, and connects at each wake-up. */
export const startBackgroundDelivery = services => {
  const {platform, scope, storage, localDevice, relay} = services;
  const {pushGateway} = platform;
  let isRegistered = false;

  const setRegistered = shouldRegister => {
    if (shouldRegister === isRegistered) {
      return;
    }
    isRegistered = shouldRegister;
    if (shouldRegister) {
      pushGateway.register(localDevice.certificate.deviceId);
    } else {
      pushGateway.unregister();
    }
  };
  const applySettings = settings =>
    setRegistered(settings.backgroundConnection);

  // A wake-up has no content: connecting drains the mailbox, and its payloads raise the alerts.
  scope.addCleanup(pushGateway.onMessage(() => relay.checkConnection()));
  scope.addCleanup(storage.settings.subscribe(applySettings));
  scope.addCleanup(() => setRegistered(false));
  applySettings(storage.settings.get());
};
