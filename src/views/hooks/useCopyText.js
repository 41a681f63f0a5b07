import {useFeedback} from './useFeedback';
import {usePlatform} from './usePlatform';

/** Returns a function that writes `text` to the clipboard and confirms it with a toast. */
export const useCopyText = () => {
  const {clipboard} = usePlatform();
  const {showToast} = useFeedback();
  return text => {
    clipboard.setText(text);
    showToast('Copied');
  };
};
