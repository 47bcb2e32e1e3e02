import { colors, fonts, radii, spacing, typography } from '../theme';

// Inter ships without italics, so emphasis uses the platform's typeface.
const ITALIC_FONT = 'System';

const block = { marginTop: 0, marginBottom: spacing.md };
// The weight is in the font family; a bold fontWeight would replace it on Android.
const strong = {
  fontFamily: fonts.bold,
  fontWeight: 'normal',
  color: colors.text,
};
const italic = { fontFamily: ITALIC_FONT, fontStyle: 'italic' };
const list = { ...block, paddingLeft: spacing.xl };
const buildHeading = textStyle => ({
  ...strong,
  ...textStyle,
  marginTop: spacing.lg,
  marginBottom: spacing.sm,
});

export const systemFonts = [...Object.values(fonts), ITALIC_FONT];

export const baseStyle = { ...typography.body, color: colors.textBody };

export const tagsStyles = {
  p: block,
  h1: buildHeading(typography.title),
  h2: buildHeading(typography.heading),
  h3: buildHeading(typography.button),
  h4: buildHeading(typography.bodyStrong),
  h5: buildHeading(typography.bodyStrong),
  h6: buildHeading(typography.bodyStrong),
  strong,
  b: strong,
  em: italic,
  i: italic,
  ul: list,
  ol: list,
  li: { marginBottom: spacing.xs, paddingLeft: spacing.xs },
  a: {
    fontFamily: fonts.semiBold,
    color: colors.primary,
    textDecorationColor: colors.primary,
  },
  blockquote: {
    ...block,
    marginLeft: 0,
    marginRight: 0,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.primary,
    borderTopRightRadius: radii.input,
    borderBottomRightRadius: radii.input,
    backgroundColor: colors.primaryTint,
    color: colors.navy,
  },
  hr: { marginVertical: spacing.lg, backgroundColor: colors.border },
};

/** A quote ends with the margin of its last paragraph; one without a paragraph needs padding. */
export const domVisitors = {
  onElement: element => {
    if (element.name === 'blockquote' && element.lastChild?.name !== 'p') {
      element.attribs.class = 'bareQuote';
    }
  },
};

export const classesStyles = { bareQuote: { paddingBottom: spacing.md } };
