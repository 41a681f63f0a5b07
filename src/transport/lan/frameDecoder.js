import {AppError} from '../../AppError';

const LENGTH_BYTES = 4;

/**
 * Returns a function that takes the pieces of a TCP stream, and calls `onFrame`
 * with each length-prefixed frame. It copies each byte once, and throws at a
 * length outside 1 to `getMaxBytes()` before it allocates.
 */
export const createFrameDecoder = ({getMaxBytes, onFrame}) => {
  const prefix = new Uint8Array(LENGTH_BYTES);
  let target = prefix;
  let filledLength = 0;

  const allocateFrame = () => {
    const length = new DataView(prefix.buffer).getUint32(0);
    if (length === 0 || length > getMaxBytes()) {
      throw new AppError(
        'invalid_frame_length',
        `frame has ${length} bytes; expected 1 to ${getMaxBytes()}`,
      );
    }
    return new Uint8Array(length);
  };

  return bytes => {
    let offset = 0;
    while (offset < bytes.length) {
      const part = bytes.subarray(
        offset,
        offset + target.length - filledLength,
      );
      target.set(part, filledLength);
      offset += part.length;
      filledLength += part.length;
      if (filledLength < target.length) {
        return;
      }
      filledLength = 0;
      if (target === prefix) {
        target = allocateFrame();
      } else {
        const frame = target;
        target = prefix;
        onFrame(frame);
      }
    }
  };
};
