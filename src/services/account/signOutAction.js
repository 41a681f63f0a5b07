/** Decides what a 401 does. An expired token or a server error never wipes. */
export const getSignOutAction = (
  errorCode,
  {wipeOnReactivation, isDeletionPending},
) => {
  switch (errorCode) {
    case 'device_revoked':
      return {
        signOutReason: wipeOnReactivation ? 'wiped' : 'revoked',
        shouldWipe: wipeOnReactivation,
      };
    case 'account_deleted':
      return {signOutReason: 'deleted', shouldWipe: isDeletionPending};
    default:
      return {signOutReason: 'expired', shouldWipe: false};
  }
};
