import {useState} from 'react';

import {MAX_ATTACHMENT_BYTES} from '../../limits';
import {prepareMedia, prepareOriginals} from '../../redux/mediaThunks';
import {usePlatform} from '../hooks/usePlatform';
import {useRunAction} from '../hooks/useRunAction';
import {MEDIA_ERROR_TEXTS} from './mediaErrorTexts';
import {usePermissionGate} from './usePermissionGate';

const CAMERA_DIALOG = {
  icon: 'camera',
  title: 'Allow the camera',
  deniedTitle: 'Camera access is off',
  message:
    'Lanyard needs the camera to take photos and videos. They are sent without their location.',
};

/**
 * Opens the system's pickers, and calls `onPicked` with a non-empty array of
 * PreparedMedia. A refused file is explained in a toast. `dialog` must be rendered.
 * With `imageOptions` (see `media.prepareImage`), the library and the camera give only images.
 */
export const useMediaPicker = (onPicked, imageOptions) => {
  const {mediaPicker} = usePlatform();
  const runAction = useRunAction();
  const {runWithPermission, dialog} = usePermissionGate(
    'camera',
    CAMERA_DIALOG,
  );
  const [isBusy, setIsBusy] = useState(false);

  const pickMedia = async (openPicker, prepareFiles = prepareMedia) => {
    setIsBusy(true);
    await runAction(async dispatch => {
      const {items, errors} = await dispatch(
        prepareFiles(await openPicker(), imageOptions),
      );
      if (items.length > 0) {
        onPicked(items);
      }
      if (errors.length > 0) {
        throw errors[0];
      }
    }, MEDIA_ERROR_TEXTS);
    setIsBusy(false);
  };

  return {
    isBusy,
    dialog,
    pickFromLibrary: options =>
      pickMedia(() => mediaPicker.pickFromLibrary(options)),
    captureWithCamera: options =>
      runWithPermission(() =>
        pickMedia(() => mediaPicker.captureWithCamera(options)),
      ),
    pickDocuments: () =>
      pickMedia(
        () => mediaPicker.pickDocuments({maxBytes: MAX_ATTACHMENT_BYTES}),
        prepareOriginals,
      ),
  };
};
