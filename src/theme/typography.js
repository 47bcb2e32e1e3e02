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

/**
 * Body text has no cap. At 200% it is 30 pt, and these caps keep the larger styles
 * in order above it: 42, 33 and 31 pt. Buttons and bars are pinned, and their caps
 * leave room for the content.
 */
export const maxFontScales = {
  display: 1.3,
  title: 1.5,
  heading: 1.8,
  button: 1.5,
  bar: 1.3,
};
