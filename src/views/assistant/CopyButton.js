import IconButton from '../components/IconButton';
import {useFeedback} from '../hooks/useFeedback';
import {usePlatform} from '../hooks/usePlatform';

const CopyButton = ({label, text}) => {
  const {clipboard} = usePlatform();
  const {showToast} = useFeedback();
  const copyText = () => {
    clipboard.setText(text);
    showToast('Copied');
  };
  return (
    <IconButton
      icon="content-copy"
      size={18}
      label={label}
      onPress={copyText}
    />
  );
};

export default CopyButton;
