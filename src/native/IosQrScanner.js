import {Camera, useObjectOutput} from 'react-native-vision-camera';

const OBJECT_TYPES = ['qr'];

const IosQrScanner = ({style, onScan, onError}) => {
  const output = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: ([code]) => code?.value && onScan(code.value),
  });
  return (
    <Camera
      isActive
      device="back"
      outputs={[output]}
      style={style}
      onError={onError}
    />
  );
};

export default IosQrScanner;
