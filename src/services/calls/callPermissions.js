const requestPermission = async (permissions, name) =>
  (await permissions.check(name)) === 'granted' ||
  (await permissions.request(name)) === 'granted';

export const requestMicrophone = ({permissions}) =>
  requestPermission(permissions, 'microphone');

/** Resolves with the call's camera fields. A denial leaves the camera off, and the call continues. */
export const requestCamera = async ({permissions}, isRequested) => {
  const isCameraOn =
    isRequested && (await requestPermission(permissions, 'camera'));
  return {
    isCameraOn,
    errorCode: isCameraOn === isRequested ? null : 'camera_denied',
  };
};
