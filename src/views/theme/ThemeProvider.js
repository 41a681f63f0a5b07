import {useMemo} from 'react';
import {useColorScheme} from 'react-native';
import {useSelector} from 'react-redux';

import {selectSettings} from '../../redux/settingsSlice';
import {createTheme} from './createTheme';
import {ThemeContext} from './themeContext';

const ThemeProvider = ({children}) => {
  const {colorScheme, accentColor, textScale} = useSelector(selectSettings);
  const systemScheme = useColorScheme();
  const isDark =
    (colorScheme === 'system' ? systemScheme : colorScheme) === 'dark';
  const theme = useMemo(
    () => createTheme({isDark, accentColor, textScale}),
    [isDark, accentColor, textScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export default ThemeProvider;
