import jsQR from 'jsqr';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {Camera} from 'react-native-vision-camera';

const SCAN_INTERVAL_MS = 200;
/** About five pixels a module for a contact code that fills the viewfinder. */
const DECODE_SIZE = 540;

const decodeCenterSquare = async snapshot => {
  const side = Math.min(snapshot.width, snapshot.height);
  const left = Math.floor((snapshot.width - side) / 2);
  const top = Math.floor((snapshot.height - side) / 2);
  const square = await snapshot.cropAsync(left, top, left + side, top + side);
  const scaled = await square.resizeAsync(DECODE_SIZE, DECODE_SIZE);
  const {buffer, width, height} = await scaled.toRawPixelDataAsync();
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
        const text = await camera.current
          ?.takeSnapshot()
          .then(decodeCenterSquare, () => null);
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
