import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';

export const ThemeContext = createContext(null);

export const useTheme = () => useContext(ThemeContext);

/** Resolves a colour token's name. Any other value is already a colour. */
export const useColor = color => useTheme().colors[color] ?? color;

/** Returns a hook for the style sheet of `getStyles(theme)`, built once for each theme. */
export const createThemedStyles = getStyles => {
  const sheets = new WeakMap();
  const useStyles = () => {
    const theme = useTheme();
    if (!sheets.has(theme)) {
      sheets.set(theme, StyleSheet.create(getStyles(theme)));
    }
    return sheets.get(theme);
  };
  return useStyles;
};
