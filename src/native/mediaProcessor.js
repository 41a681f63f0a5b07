import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Platform} from 'react-native';
import {createThumbnail} from 'react-native-create-thumbnail';

import {toFilePath, toFileUri} from './fileUri';

/**
 * @typedef {{path: string, width: number, height: number}} TemporaryImage Upright, with no metadata.
 *
 * @typedef {object} MediaProcessor
 * @property {(path: string, options: {maxSide: number, quality: number, format: 'jpeg'|'png'}) => Promise<TemporaryImage>} resizeImage
 *   Encodes the pixels again, and never enlarges them. `quality` is from 1 to 100.
 * @property {(path: string) => Promise<TemporaryImage>} extractVideoFrame
 */

// The resizer applies the EXIF orientation by itself.
const EXTRA_ROTATION = 0;
// The default is the cache. On iOS any other directory is resolved inside Documents.
const OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

const toTemporaryImage = ({path, width, height}) => ({
  path: toFilePath(path),
  width,
  height,
});

/** @returns {MediaProcessor} */
export const createMediaProcessor = () => ({
  resizeImage: async (path, {maxSide, quality, format}) =>
    toTemporaryImage(
      await ImageResizer.createResizedImage(
        toFileUri(path),
        maxSide,
        maxSide,
        format.toUpperCase(),
        quality,
        EXTRA_ROTATION,
        OUTPUT_DIRECTORY,
        KEEP_METADATA,
        {mode: 'contain', onlyScaleDown: true},
      ),
    ),
  extractVideoFrame: async path => {
    // The library parses `url` as a plain path on iOS, and as a URI on Android.
    const url = Platform.OS === 'ios' ? path : toFileUri(path);
    return toTemporaryImage(await createThumbnail({url}));
  },
});
