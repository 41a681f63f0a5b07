import {act, renderAsync, screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import {useObjectOutput} from 'react-native-vision-camera';

import AndroidQrScanner from '../../src/native/AndroidQrScanner';
import IosQrScanner from '../../src/native/IosQrScanner';

jest.mock('react-native-libsodium', () => ({
  base64_variants: {ORIGINAL: 'base64'},
  to_base64: (bytes, encoding) => Buffer.from(bytes).toString(encoding),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useObjectOutput: jest.fn(),
}));
jest.useFakeTimers();

const onScan = jest.fn();

beforeEach(jest.clearAllMocks);

describe('on Android', () => {
  const image = {
    width: 1080,
    height: 1800,
    cropAsync: jest.fn(async () => image),
    resizeAsync: async () => image,
    toEncodedImageDataAsync: async () => ({
      buffer: Uint8Array.of(0xff, 0xd8).buffer,
    }),
    dispose: jest.fn(),
  };
  const takeSnapshot = jest.fn(async () => image);
  const decodeImage = jest.fn(async () => 'code');
  NativeModules.QrDecoder = {decodeImage};

  const startPreview = async () => {
    await renderAsync(<AndroidQrScanner onScan={onScan} />, {
      createNodeMock: () => ({takeSnapshot}),
    });
    await act(async () => screen.root.props.onPreviewStarted());
  };

  test('the center square of the preview is decoded', async () => {
    await startPreview();

    expect(image.cropAsync).toHaveBeenCalledWith(0, 360, 1080, 1440);
    expect(onScan).toHaveBeenCalledWith('code');
  });

  test('the native decoder receives the image in base64', async () => {
    await startPreview();

    expect(decodeImage).toHaveBeenCalledWith('/9g=');
  });

  test('the snapshot and both copies are freed', async () => {
    await startPreview();

    expect(image.dispose).toHaveBeenCalledTimes(3);
  });

  test.each([
    ['takeSnapshot', takeSnapshot],
    ['cropAsync', image.cropAsync],
    ['decodeImage', decodeImage],
  ])('scanning continues after %s throws', async (_, failingStep) => {
    failingStep.mockImplementationOnce(() => {
      throw new Error('no frame');
    });
    await startPreview();

    await jest.advanceTimersByTimeAsync(1000);

    expect(onScan).toHaveBeenCalledWith('code');
  });

  test('unmounting stops the snapshots', async () => {
    await startPreview();

    await screen.unmountAsync();
    await jest.advanceTimersByTimeAsync(1000);

    expect(takeSnapshot).toHaveBeenCalledTimes(1);
  });
});

test('on iOS, only a frame that holds a code is reported', async () => {
  await renderAsync(<IosQrScanner onScan={onScan} />);
  const [{onObjectsScanned}] = useObjectOutput.mock.lastCall;

  onObjectsScanned([]);
  onObjectsScanned([{value: 'code'}]);

  expect(onScan.mock.calls).toEqual([['code']]);
});
