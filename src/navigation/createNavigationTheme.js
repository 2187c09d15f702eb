import {fontFamilies} from 'theme/typography';

const createNavigationTheme = ({isDark, colors}) => ({
  dark: isDark,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.accent,
  },
  fonts: {
    regular: {fontFamily: fontFamilies.regular},
    medium: {fontFamily: fontFamilies.medium},
    bold: {fontFamily: fontFamilies.semiBold},
    heavy: {fontFamily: fontFamilies.semiBold},
  },
});

export default createNavigationTheme;
