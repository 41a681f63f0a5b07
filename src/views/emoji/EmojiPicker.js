import Sheet from '../components/Sheet';
import EmojiBrowser from './EmojiBrowser';

/** A sheet with every emoji. It closes itself, and calls `onPick(emoji)`. */
const EmojiPicker = ({isVisible, onPick, onClose}) => (
  <Sheet
    label="Pick an emoji"
    isVisible={isVisible}
    isScrollable={false}
    onClose={onClose}>
    <EmojiBrowser
      onPick={emoji => {
        onClose();
        onPick(emoji);
      }}
    />
  </Sheet>
);

export default EmojiPicker;
