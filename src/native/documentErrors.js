import {errorCodes} from '@react-native-documents/picker';

/** For `catch` on a document dialog: returns null if the user cancelled it, and rethrows otherwise. */
export const ignoreCancellation = error => {
  if (error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
};
