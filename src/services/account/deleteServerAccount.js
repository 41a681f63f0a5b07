import {deleteAccount, getPrekeyStatus} from '../../api/generated/sdk.gen';
import {AppError} from '../../AppError';

const NO_ANSWER_CODES = ['offline', 'timeout', 'unavailable'];

/** Rejects with `deletion_unconfirmed` if the answer is lost. The marker then lets the next 401 wipe. */
export const deleteServerAccount = async ({api, storage}) => {
  // A read comes first, so that "offline" reliably means that nothing was deleted.
  await api.call(getPrekeyStatus);
  await storage.transact(transaction =>
    storage.account.update(transaction, {isDeletionPending: true}),
  );
  try {
    await api.call(deleteAccount);
  } catch (cause) {
    throw NO_ANSWER_CODES.includes(cause.code)
      ? new AppError('deletion_unconfirmed', 'deleteAccount got no answer', {
          cause,
        })
      : cause;
  }
};
