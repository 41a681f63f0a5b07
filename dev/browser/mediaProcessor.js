import {writeCacheFile} from '../fakes/cacheFiles';

const VIDEO_FRAME_OPTIONS = {maxSide: 512, quality: 90, format: 'jpeg'};

// Chromium can fire `seeked` before the frame is available to `createImageBitmap`.
const loadFirstFrame = (video, uri) =>
  new Promise((resolve, reject) => {
    video.requestVideoFrameCallback(resolve);
    video.onerror = () => reject(new Error(video.error.message));
    video.src = uri;
  });

/** Processes media on a canvas, which applies the orientation and keeps no metadata. */
export const createBrowserMediaProcessor = fileSystem => {
  const encodeImage = async (source, {maxSide, quality, format}) => {
    const bitmap = await createImageBitmap(source);
    const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
    const blob = await canvas.convertToBlob({
      type: `image/${format}`,
      quality: quality / 100,
    });
    const bytes = new Uint8Array(await blob.arrayBuffer());
    return {path: await writeCacheFile(fileSystem, bytes), width, height};
  };

  return {
    resizeImage: async (path, options) => {
      const response = await fetch(fileSystem.getUri(path));
      return encodeImage(await response.blob(), options);
    },
    extractVideoFrame: async path => {
      const video = document.createElement('video');
      video.hidden = true;
      // A detached element can be garbage-collected before its frame callback.
      document.body.append(video);
      try {
        await loadFirstFrame(video, fileSystem.getUri(path));
        return await encodeImage(video, VIDEO_FRAME_OPTIONS);
      } finally {
        video.remove();
      }
    },
  };
};
