import {AppError} from '../AppError';
import {createServiceThunk} from './createServiceThunk';

/** Resolves with `{items, errors}`, so that one refused PickedFile does not discard the others. */
const prepareEach = async (pickedFiles, prepareFile) => {
  const items = [];
  const errors = [];
  for (const picked of pickedFiles) {
    try {
      items.push(await prepareFile(picked));
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
      errors.push(error);
    }
  }
  return {items, errors};
};

export const prepareMedia = createServiceThunk(
  ({media}, pickedFiles, imageOptions) =>
    prepareEach(pickedFiles, picked =>
      imageOptions
        ? media.prepareImage(picked, imageOptions)
        : media.prepare(picked),
    ),
);

export const prepareOriginals = createServiceThunk(({media}, pickedFiles) =>
  prepareEach(pickedFiles, media.prepareOriginal),
);

export const discardMedia = createServiceThunk(({scope, media}, items) =>
  scope.runTask(() => Promise.all(items.map(media.discard))),
);
