// One family per weight: with `fontWeight`, Android uses the system font.
export const fontFamilies = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
};

const {regular, medium, semiBold} = fontFamilies;

export const textVariants = {
  display: {fontFamily: semiBold, fontSize: 28, lineHeight: 36},
  title: {fontFamily: semiBold, fontSize: 20, lineHeight: 28},
  heading: {fontFamily: semiBold, fontSize: 16, lineHeight: 24},
  button: {fontFamily: semiBold, fontSize: 15, lineHeight: 22},
  bodyMedium: {fontFamily: medium, fontSize: 15, lineHeight: 22},
  body: {fontFamily: regular, fontSize: 15, lineHeight: 22},
  rowStrong: {fontFamily: semiBold, fontSize: 14, lineHeight: 20},
  row: {fontFamily: medium, fontSize: 14, lineHeight: 20},
  rowRegular: {fontFamily: regular, fontSize: 14, lineHeight: 20},
  label: {fontFamily: medium, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: regular, fontSize: 13, lineHeight: 18},
  chip: {fontFamily: medium, fontSize: 12, lineHeight: 18},
};

/** Limits text in bars and buttons, which would otherwise crowd out the content. */
export const MAX_CONTROL_FONT_SCALE = 2;
