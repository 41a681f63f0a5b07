import {AppError} from '../AppError';

/** Input that is malformed or fails authentication. */
export class CryptoError extends AppError {
  constructor(code, message, options) {
    super(code, message, options);
    this.name = 'CryptoError';
  }
}

/** For `catch` on a peer's input: returns null for a CryptoError and rethrows any other. */
export const ignoreCryptoError = error => {
  if (error instanceof CryptoError) {
    return null;
  }
  throw error;
};
