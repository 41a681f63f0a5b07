import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RADII, SCREEN_MARGIN} from '../../assets/spacing';
import {createThemedStyles} from '../theme/themeContext';
import AppText from './AppText';
import DragToClose from './DragToClose';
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
  const content = (
    <View style={styles.content}>
      {Boolean(title) && (
        <View style={styles.heading}>
          <AppText role="heading" variant="subtitle">
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText variant="secondary" color="textSecondary">
              {message}
            </AppText>
          )}
        </View>
      )}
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
        style={[styles.sheet, {paddingBottom: insets.bottom}]}
        onClose={onClose}>
        <View style={styles.handle} />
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
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    borderRadius: RADII.round,
    opacity: 0.5,
    backgroundColor: colors.outline,
  },
  content: {
    flexShrink: 1,
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
  },
  heading: {gap: 4, paddingHorizontal: 4},
}));

export default Sheet;
