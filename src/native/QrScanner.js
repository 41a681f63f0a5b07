import {Platform} from 'react-native';

import AndroidQrScanner from './AndroidQrScanner';
import IosQrScanner from './IosQrScanner';

/**
 * The back camera's preview. Calls `onScan(text)` for as long as it sees a code.
 *
 * @type {React.ComponentType<{style, onScan: (text: string) => void, onError: () => void}>}
 */
const QrScanner = Platform.select({
  android: AndroidQrScanner,
  ios: IosQrScanner,
});

export default QrScanner;
