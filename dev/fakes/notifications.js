export const createFakeNotifications = () => {
  const displayed = new Map();
  return {
    cancelAll: async () => displayed.clear(),

    displayed,
  };
};
