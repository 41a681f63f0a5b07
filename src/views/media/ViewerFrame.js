import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {FIXED_COLORS} from '../../assets/palette';
import AppText from '../components/AppText';
import Header from '../components/Header';
import {createTheme} from '../theme/createTheme';
import {ThemeContext, useTheme} from '../theme/themeContext';

/** A black screen for looking at media. Its content has the dark theme, whatever the app's is. */
const ViewerFrame = ({title, subtitle, actions, children}) => {
  const {textScale} = useTheme();
  const theme = useMemo(
    () => createTheme({isDark: true, textScale}),
    [textScale],
  );
  const insets = useSafeAreaInsets();
  return (
    <ThemeContext value={theme}>
      <View
        style={[
          styles.screen,
          {
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
          },
        ]}>
        <Header actions={actions}>
          <View style={styles.titles}>
            <AppText role="heading" variant="heading" numberOfLines={1}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}>
                {subtitle}
              </AppText>
            )}
          </View>
        </Header>
        <KeyboardAvoidingView
          automaticOffset
          behavior="padding"
          style={styles.content}>
          {children}
        </KeyboardAvoidingView>
      </View>
    </ThemeContext>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: FIXED_COLORS.black},
  titles: {marginStart: 10},
  content: {flex: 1},
});

export default ViewerFrame;
