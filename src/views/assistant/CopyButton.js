import IconButton from '../components/IconButton';
import {useCopyText} from '../hooks/useCopyText';

const CopyButton = ({label, text}) => {
  const copyText = useCopyText();
  return (
    <IconButton
      icon="content-copy"
      size={18}
      label={label}
      onPress={() => copyText(text)}
    />
  );
};

export default CopyButton;
