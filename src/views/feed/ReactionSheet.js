import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import Sheet from '../components/Sheet';
import EmojiBrowser from '../emoji/EmojiBrowser';
import ReactionBar from '../emoji/ReactionBar';

/** Offers the common reactions, and every emoji on request. */
const ReactionSheet = ({isVisible, selectedEmoji, onPick, onClose}) => {
  const [isBrowsing, setIsBrowsing] = useState(false);
  const pickEmoji = emoji => {
    onClose();
    onPick(emoji);
  };
  return (
    <Sheet
      label="React to this post"
      isVisible={isVisible}
      isScrollable={false}
      onClose={onClose}
      onHidden={() => setIsBrowsing(false)}>
      {isBrowsing ? (
        <EmojiBrowser onPick={pickEmoji} />
      ) : (
        <View style={styles.bar}>
          <ReactionBar
            selectedEmoji={selectedEmoji}
            onPick={pickEmoji}
            onMore={() => setIsBrowsing(true)}
          />
        </View>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  bar: {alignItems: 'center'},
});

export default ReactionSheet;
