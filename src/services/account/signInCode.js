import {requestCode, verifyCode} from '../../api/generated/sdk.gen';
import {extractCode} from '../../text/signInCode';

/** Resolves with the challenge's id. */
export const requestSignInCode = async (api, email) =>
  (await api.call(requestCode, {body: {email}})).challengeId;

/** `requiresErase` is true when the store belongs to a different account. */
export const verifySignInCode = async (api, storage, {challengeId, code}) => {
  const verification = await api.call(verifyCode, {
    body: {challengeId, code: extractCode(code)},
  });
  const {identityId} = storage.account.get();
  return {
    verification,
    requiresErase:
      identityId !== null && identityId !== verification.identityId,
  };
};
