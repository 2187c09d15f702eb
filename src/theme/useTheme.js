import {createContext, useContext} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {darkColors, lightColors} from './colors';

const lightTheme = {isDark: false, colors: lightColors};
const darkTheme = {isDark: true, colors: darkColors};

const ThemeContext = createContext(lightTheme);

/** Follows the system's color scheme with one subscription for the whole app. */
export const ThemeProvider = ({children}) => (
  <ThemeContext value={useColorScheme() === 'dark' ? darkTheme : lightTheme}>
    {children}
  </ThemeContext>
);

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook for the style sheet that `getStyles(colors)` describes. */
export const createStylesHook = getStyles => {
  const lightStyles = StyleSheet.create(getStyles(lightColors));
  const darkStyles = StyleSheet.create(getStyles(darkColors));
  const useStyles = () => (useTheme().isDark ? darkStyles : lightStyles);
  return useStyles;
};
