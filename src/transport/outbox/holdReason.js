/**
 * Returns why nothing may be sent to `contact` now, or null.
 *
 * @returns {?('missing_key'|'key_changed')}
 */
export const getHoldReason = (contact, settings) => {
  if (!contact?.certificate) {
    return 'missing_key';
  }
  return contact.keyChangePending && settings.keyWarnings
    ? 'key_changed'
    : null;
};
