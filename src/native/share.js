import Share from 'react-native-share';

/**
 * @typedef {object} ShareCapability
 * @property {(text: string) => Promise<*>} shareText Also resolves when the user cancels.
 */

/** @returns {ShareCapability} */
export const createShare = () => ({
  shareText: message => Share.open({message, failOnCancel: false}),
});
