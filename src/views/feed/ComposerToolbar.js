import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {MAX_POST_IMAGES, MAX_POST_LENGTH} from '../../limits';
import AppText from '../components/AppText';
import CharacterCounter from '../components/CharacterCounter';
import IconButton from '../components/IconButton';
import {useColor} from '../theme/themeContext';

/** The photo buttons and the counters of a draft, followed by `children`. */
const ComposerToolbar = ({draft, picker, children}) => {
  const accentColor = useColor('accent');
  const maxCount = MAX_POST_IMAGES - draft.images.length;
  const disabled = picker.isBusy || maxCount === 0;
  return (
    <View style={styles.toolbar}>
      <IconButton
        icon="image-multiple-outline"
        label="Add photos"
        color="accent"
        disabled={disabled}
        onPress={() => picker.pickFromLibrary({mediaType: 'photo', maxCount})}
      />
      <IconButton
        icon="camera-outline"
        label="Take a photo"
        color="accent"
        disabled={disabled}
        onPress={() => picker.captureWithCamera({mediaType: 'photo'})}
      />
      {picker.isBusy && (
        <ActivityIndicator aria-label="Preparing photos" color={accentColor} />
      )}
      <View style={styles.counters}>
        {draft.images.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {`${draft.images.length} / ${MAX_POST_IMAGES} photos`}
          </AppText>
        )}
        <CharacterCounter text={draft.text} maxLength={MAX_POST_LENGTH} />
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: {flexDirection: 'row', alignItems: 'center', marginStart: -8},
  counters: {flex: 1, alignItems: 'flex-end', paddingEnd: 12},
});

export default ComposerToolbar;
