import sharp from 'sharp';

import {writeCacheFile} from '../fakes/cacheFiles';
import {drawLandscape} from '../media/landscape';

const VIDEO_FRAME_SIZE = {width: 480, height: 270};

/** Processes images with libvips. Node has no video decoder, so every frame is that of the sample clip. */
export const createNodeMediaProcessor = fileSystem => ({
  resizeImage: async (path, {maxSide, quality, format}) => {
    const {data, info} = await sharp(path)
      .autoOrient()
      .resize(maxSide, maxSide, {fit: 'inside', withoutEnlargement: true})
      .toFormat(format, {quality})
      .toBuffer({resolveWithObject: true});
    return {
      path: await writeCacheFile(fileSystem, data),
      width: info.width,
      height: info.height,
    };
  },

  extractVideoFrame: async () => {
    const {bytes} = await drawLandscape('lake', VIDEO_FRAME_SIZE);
    return {path: await writeCacheFile(fileSystem, bytes), ...VIDEO_FRAME_SIZE};
  },
});
