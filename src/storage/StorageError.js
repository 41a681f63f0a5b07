import {AppError} from '../AppError';

/** A read or a commit failed, for example on a full disk. Nothing was changed. */
export class StorageError extends AppError {
  constructor(message, options) {
    super('storage_failed', message, options);
    this.name = 'StorageError';
  }
}
