import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {NativeModules} from 'react-native';
import * as sodium from 'react-native-libsodium';
import {Camera} from 'react-native-vision-camera';

import {toBase64} from '../crypto/encoding';

const SCAN_INTERVAL_MS = 200;
/** About five pixels a module for a contact code that fills half of the viewfinder. */
const DECODE_SIZE = 720;
const JPEG_QUALITY = 80;

/** Frees each bitmap at once, because a snapshot takes several megabytes of native memory. */
const captureCenterJpeg = async camera => {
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
    return await scaled.toEncodedImageDataAsync('jpg', JPEG_QUALITY);
  } finally {
    [snapshot, square, scaled].forEach(image => image?.dispose());
  }
};

/** Decodes natively, because a JavaScript decoder blocks Hermes for seconds on a detailed frame. */
const decodeSnapshot = async camera => {
  const {buffer} = await captureCenterJpeg(camera);
  return NativeModules.QrDecoder.decodeImage(
    toBase64(sodium, new Uint8Array(buffer)),
  );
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
        // This rejects while the surface has no frame, or the frame has no readable code.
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
