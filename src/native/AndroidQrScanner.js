import jsQR from 'jsqr';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {Camera} from 'react-native-vision-camera';

const SCAN_INTERVAL_MS = 200;
/** About five pixels a module for a contact code that fills the viewfinder. */
const DECODE_SIZE = 540;

/** Frees each bitmap at once, because a snapshot takes several megabytes of native memory. */
const readCenterPixels = async camera => {
  let snapshot;
  let square;
  let scaled;
  try {
    snapshot = await camera.takeSnapshot();
    const side = Math.min(snapshot.width, snapshot.height);
    const left = Math.floor((snapshot.width - side) / 2);
    const top = Math.floor((snapshot.height - side) / 2);
    square = await snapshot.cropAsync(left, top, left + side, top + side);
    scaled = await square.resizeAsync(DECODE_SIZE, DECODE_SIZE);
    return await scaled.toRawPixelDataAsync();
  } finally {
    [snapshot, square, scaled].forEach(image => image?.dispose());
  }
};

const decodeSnapshot = async camera => {
  const {buffer, width, height} = await readCenterPixels(camera);
  return jsQR(new Uint8ClampedArray(buffer), width, height, {
    inversionAttempts: 'dontInvert',
  })?.data;
};

/** Decodes preview snapshots, because the camera library's Android scanner sends usage metrics. */
const AndroidQrScanner = ({style, onScan, onError}) => {
  const camera = useRef(null);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    let isActive = isPreviewing;
    const scanSnapshots = async () => {
      while (isActive) {
        // A snapshot fails while the surface has no frame; the next one is tried.
        const text = await decodeSnapshot(camera.current).catch(() => null);
        if (text && isActive) {
          reportScan(text);
        }
        await new Promise(resolve => setTimeout(resolve, SCAN_INTERVAL_MS));
      }
    };
    scanSnapshots();
    return () => {
      isActive = false;
    };
  }, [isPreviewing]);

  return (
    <Camera
      ref={camera}
      isActive
      device="back"
      implementationMode="compatible"
      style={style}
      onError={onError}
      onPreviewStarted={() => setIsPreviewing(true)}
      onPreviewStopped={() => setIsPreviewing(false)}
    />
  );
};

export default AndroidQrScanner;
