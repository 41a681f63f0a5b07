/** Each permission is undetermined until requested, and a request is granted unless `setStatus` denied it. */
export const createFakePermissions = ({
  appState,
  initialStatuses,
  onOpenSettings = () => {},
}) => {
  const statuses = {...initialStatuses};
  return {
    check: async name => statuses[name] ?? 'undetermined',
    request: async name => {
      statuses[name] = statuses[name] === 'denied' ? 'denied' : 'granted';
      return statuses[name];
    },
    openSettings: async () => onOpenSettings(),

    /** As in system settings: the user leaves the app, changes the switch and returns. */
    setStatus: (name, status) => {
      appState.setForeground(false);
      statuses[name] = status;
      appState.setForeground(true);
    },
  };
};
