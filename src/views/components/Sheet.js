import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RADII, SCREEN_MARGIN} from '../../assets/spacing';
import {createThemedStyles} from '../theme/themeContext';
import AppText from './AppText';
import DragToClose from './DragToClose';
import Footnote from './Footnote';
import Overlay from './Overlay';

/** A bottom sheet. Pass `isScrollable={false}` when `children` hold their own list. */
const Sheet = ({
  title,
  message,
  label = title,
  isScrollable = true,
  onClose,
  children,
  ...overlayProps
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const grip = (
    <View style={[styles.grip, Boolean(message) && styles.gripAboveMessage]}>
      <View style={styles.handle} />
      {Boolean(title) && (
        <AppText role="heading" variant="subtitle" style={styles.title}>
          {title}
        </AppText>
      )}
    </View>
  );
  const content = (
    <View style={styles.content}>
      {Boolean(message) && <Footnote>{message}</Footnote>}
      {children}
    </View>
  );
  return (
    <Overlay
      position="bottom"
      label={label}
      onClose={onClose}
      {...overlayProps}>
      <DragToClose
        grip={grip}
        style={[styles.sheet, {paddingBottom: insets.bottom}]}
        onClose={onClose}>
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled">
            {content}
          </ScrollView>
        ) : (
          content
        )}
      </DragToClose>
    </Overlay>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  grip: {
    gap: 12,
    paddingTop: 10,
    paddingBottom: 12,
    paddingHorizontal: SCREEN_MARGIN,
  },
  gripAboveMessage: {paddingBottom: 4},
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADII.round,
    opacity: 0.5,
    backgroundColor: colors.outline,
  },
  content: {
    flexShrink: 1,
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 12,
  },
  title: {paddingHorizontal: 4},
}));

export default Sheet;
