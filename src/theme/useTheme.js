import {StyleSheet, useColorScheme} from 'react-native';
import {darkColors, lightColors} from './colors';

const lightTheme = {isDark: false, colors: lightColors};
const darkTheme = {isDark: true, colors: darkColors};

export const useTheme = () =>
  useColorScheme() === 'dark' ? darkTheme : lightTheme;

/** Returns a hook for the style sheet that `getStyles(colors)` describes. */
export const createStylesHook = getStyles => {
  const lightStyles = StyleSheet.create(getStyles(lightColors));
  const darkStyles = StyleSheet.create(getStyles(darkColors));
  const useStyles = () => (useTheme().isDark ? darkStyles : lightStyles);
  return useStyles;
};
