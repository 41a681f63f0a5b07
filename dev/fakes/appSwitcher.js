/** The app is active whenever the fake `appState` is in the foreground. */
export const createFakeAppSwitcher = appState => {
  let isPreviewHidden = false;
  return {
    isAppActive: appState.isForeground,
    subscribe: appState.subscribe,
    setPreviewHidden: isHidden => {
      isPreviewHidden = isHidden;
    },

    isPreviewHidden: () => isPreviewHidden,
  };
};
