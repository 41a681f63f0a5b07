import {AppError} from '../AppError';
import {createServiceThunk} from './createServiceThunk';

/** Resolves with `{items, errors}`, so that one refused PickedFile does not discard the others. */
export const prepareMedia = createServiceThunk(
  async ({media}, pickedFiles, imageOptions) => {
    const items = [];
    const errors = [];
    for (const picked of pickedFiles) {
      try {
        items.push(
          imageOptions
            ? await media.prepareImage(picked, imageOptions)
            : await media.prepare(picked),
        );
      } catch (error) {
        if (!(error instanceof AppError)) {
          throw error;
        }
        errors.push(error);
      }
    }
    return {items, errors};
  },
);

export const discardMedia = createServiceThunk(({scope, media}, items) =>
  scope.runTask(() => Promise.all(items.map(media.discard))),
);
