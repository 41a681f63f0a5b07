/** Set `isLocked` for a user who does not unlock the phone. */
export const createFakeKeyguard = () => {
  const keyguard = {
    setShowWhenLocked: isShown => {
      keyguard.isShownWhenLocked = isShown;
    },
    requestDismiss: async () => !keyguard.isLocked,

    isLocked: false,
    isShownWhenLocked: false,
  };
  return keyguard;
};
