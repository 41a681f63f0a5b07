/**
 * A working link outranks `hasWifi`, which is false on a phone that hosts a hotspot.
 *
 * @returns {'disabled'|'noNetwork'|'permissionUndetermined'|'permissionDenied'|'searching'|'noContactsFound'|'connected'}
 */
export const getLanStatus = ({
  isEnabled,
  hasLinks,
  hasWifi,
  permission,
  isSearching,
}) => {
  if (!isEnabled) {
    return 'disabled';
  }
  if (hasLinks) {
    return 'connected';
  }
  if (!hasWifi) {
    return 'noNetwork';
  }
  if (permission === 'undetermined') {
    return 'permissionUndetermined';
  }
  if (permission === 'denied') {
    return 'permissionDenied';
  }
  return isSearching ? 'searching' : 'noContactsFound';
};
