import {useLayoutEffect} from 'react';
import {View} from 'react-native';

import {createEmitter} from '../../src/async/emitter';

/** A camera that sees whatever `showCode` is given. */
export const createFakeCamera = () => {
  const scanned = createEmitter();
  const QrScanner = ({style, onScan}) => {
    // Subscribes before a test can see the view.
    useLayoutEffect(() => scanned.subscribe(onScan), [onScan]);
    return <View testID="camera" style={style} />;
  };
  return {QrScanner, showCode: scanned.emit};
};
