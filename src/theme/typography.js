// Each weight is its own family: Android ignores fontWeight for asset fonts.
export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

const buildTextStyle = (fontSize, lineHeight, fontFamily, letterSpacing) => ({
  fontSize,
  lineHeight,
  fontFamily,
  letterSpacing,
});

export const typography = {
  display: buildTextStyle(32, 38, fonts.extraBold, -0.8),
  title: buildTextStyle(22, 28, fonts.extraBold, -0.4),
  heading: buildTextStyle(17, 24, fonts.bold, -0.2),
  button: buildTextStyle(16, 22, fonts.bold, 0),
  body: buildTextStyle(15, 22, fonts.regular, 0),
  bodyStrong: buildTextStyle(15, 20, fonts.semiBold, 0),
  label: buildTextStyle(13, 18, fonts.semiBold, 0),
  small: buildTextStyle(13, 18, fonts.regular, 0),
  caption: buildTextStyle(12, 16, fonts.semiBold, 0),
};

/** Caps for text that is already large or sits in a bar of fixed width. */
export const maxFontScales = { display: 1.3, title: 1.5, bar: 1.3 };
