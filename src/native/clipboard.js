import Clipboard from '@react-native-clipboard/clipboard';

/**
 * @typedef {object} ClipboardCapability
 * @property {() => Promise<string>} getText
 * @property {(text: string) => void} setText
 */

/** @returns {ClipboardCapability} */
export const createClipboard = () => ({
  getText: () => Clipboard.getString(),
  setText: text => Clipboard.setString(text),
});
