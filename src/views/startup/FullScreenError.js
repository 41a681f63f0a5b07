import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import EmptyState from '../components/EmptyState';
import {useTheme} from '../theme/themeContext';

/** An EmptyState with no header above it, so the status bar lies on the page's background. */
const FullScreenError = props => {
  const {isDark} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: insets.top}]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <EmptyState {...props} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
});

export default FullScreenError;
