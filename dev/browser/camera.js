import {useEffect} from 'react';
import {View} from 'react-native';

import {createEmitter} from '../../src/async/emitter';

/** A camera that sees whatever `showCode` is given. */
export const createFakeCamera = () => {
  const scanned = createEmitter();
  const QrScanner = ({style, onScan}) => {
    useEffect(() => scanned.subscribe(onScan), [onScan]);
    return <View testID="camera" style={style} />;
  };
  return {QrScanner, showCode: scanned.emit};
};
