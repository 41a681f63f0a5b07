import {ScrollView, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RADII, SCREEN_MARGIN} from '../../assets/spacing';
import {createThemedStyles} from '../theme/themeContext';
import Header from './Header';

/**
 * The header over a rounded content sheet, clear of the safe areas and the
 * keyboard. `isPlain` is the ground for lists and forms; cards use the default.
 * `header` replaces the standard Header, and `footer` stays below scrolling content.
 */
const Screen = ({
  title,
  actions,
  header,
  footer,
  isTab,
  isPlain,
  isScrollable,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  // Without a footer, content scrolls beneath the home indicator.
  const scrollInset = isScrollable && !footer ? bottomInset : 0;
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {header ?? <Header title={title} actions={actions} isTab={isTab} />}
      <View
        style={[
          styles.sheet,
          isPlain && styles.plainSheet,
          {paddingBottom: bottomInset - scrollInset},
        ]}>
        <KeyboardAvoidingView
          automaticOffset
          behavior="padding"
          style={styles.fill}>
          {isScrollable ? (
            <ScrollView
              tabIndex={0}
              contentContainerStyle={[
                styles.scrollContent,
                {paddingBottom: SCREEN_MARGIN + scrollInset},
              ]}
              keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </KeyboardAvoidingView>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.header},
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  plainSheet: {backgroundColor: colors.listBackground},
  fill: {flex: 1},
  scrollContent: {flexGrow: 1, gap: 12, padding: SCREEN_MARGIN},
  footer: {gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12},
}));

export default Screen;
