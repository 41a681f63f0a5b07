import {createApi} from '../../api/createApi';
import {getPrekeyStatus} from '../../api/generated/sdk.gen';
import {SECRET_NAMES} from '../../storage/secrets';

/** The server reports a revocation even for an expired token. Any other outcome is false. */
export const checkIsRevoked = async platform => {
  const token = await platform.keychain.getSecret(SECRET_NAMES.token);
  const api = createApi({platform, getToken: () => token});
  try {
    await api.call(getPrekeyStatus);
    return false;
  } catch (error) {
    return error.code === 'device_revoked';
  }
};
