import { colors, tones } from './tokens.js';

const defineText = (fontSize, lineHeight, fontWeight) => ({
  fontSize: `${fontSize / 16}rem`,
  lineHeight: lineHeight / fontSize,
  fontWeight,
});

const inputDefaults = {
  variant: 'outlined',
  fullWidth: true,
  margin: 'dense',
  size: 'small',
};

export const theme = {
  palette: {
    primary: { main: colors.primary, dark: colors.primaryDark },
    secondary: { main: colors.navy },
    success: { main: tones.success.color },
    warning: { main: tones.warning.color },
    error: { main: tones.danger.color },
    info: { main: colors.primary },
    text: { primary: colors.text, secondary: colors.textMuted },
    background: { default: colors.background, paper: colors.surface },
    divider: colors.border,
  },
  shape: { borderRadius: 12 },
  typography: {
    fontFamily: 'Inter, sans-serif',
    fontWeightMedium: 600,
    h1: { ...defineText(26, 32, 800), letterSpacing: '-0.02em' },
    h2: defineText(17, 24, 700),
    h3: { ...defineText(26, 32, 800), letterSpacing: '-0.02em' },
    h6: defineText(19, 26, 700),
    subtitle1: defineText(15, 20, 600),
    subtitle2: defineText(13, 18, 600),
    body1: defineText(15, 22, 400),
    body2: defineText(13, 18, 400),
    button: { ...defineText(14, 20, 600), textTransform: 'none' },
  },
  components: {
    MuiCssBaseline: {
      styleOverrides: {
        // Keeps a focused field clear of the app bar and the pinned save button.
        html: { scrollPaddingBlock: '80px 104px' },
        '.Mui-focusVisible.MuiButtonBase-root': {
          outline: `2px solid ${colors.primaryBright}`,
          outlineOffset: -2,
        },
      },
    },
    // Only h1 and h2 are headings: h3 is a figure, and the subtitles are strong text.
    MuiTypography: {
      defaultProps: {
        variantMapping: { h3: 'p', subtitle1: 'p', subtitle2: 'p' },
      },
    },
    MuiCard: {
      defaultProps: { variant: 'outlined' },
      styleOverrides: { root: { borderRadius: 16 } },
    },
    MuiButton: {
      defaultProps: { disableElevation: true },
      styleOverrides: {
        root: {
          minHeight: 44,
          paddingInline: 16,
          borderRadius: 14,
          flexShrink: 0,
        },
      },
    },
    MuiIconButton: {
      styleOverrides: { root: { minWidth: 44, minHeight: 44 } },
    },
    MuiTextField: { defaultProps: inputDefaults },
    MuiFormControl: { defaultProps: inputDefaults },
    MuiAutocomplete: { defaultProps: { fullWidth: true } },
    MuiOutlinedInput: {
      styleOverrides: {
        // iOS zooms into a focused field whose text is below 16 px.
        root: {
          minHeight: 48,
          backgroundColor: colors.surface,
          fontSize: '1rem',
          '&.MuiInputBase-multiline': { paddingBlock: 12 },
        },
        input: { '&.Mui-disabled': { WebkitTextFillColor: colors.textMuted } },
        notchedOutline: { borderColor: colors.inputBorder },
      },
    },
    MuiInputLabel: {
      styleOverrides: {
        root: {
          fontSize: '1rem',
          '&.MuiInputLabel-sizeSmall:not(.MuiInputLabel-shrink)': { top: 4 },
        },
      },
    },
    MuiFormLabel: {
      styleOverrides: {
        root: { '&.Mui-disabled': { color: colors.textMuted } },
      },
    },
    MuiFormHelperText: {
      styleOverrides: { root: { lineHeight: 1.4, marginBottom: 4 } },
    },
    MuiTableCell: {
      styleOverrides: {
        root: { borderColor: colors.border, fontSize: '0.875rem' },
        head: { color: colors.textMuted, fontWeight: 600 },
      },
    },
    MuiLinearProgress: {
      styleOverrides: {
        root: {
          height: 6,
          borderRadius: 3,
          backgroundColor: tones.primary.tint,
        },
        bar: { borderRadius: 3 },
      },
    },
    // At the bottom, a notification would cover the pinned save button.
    RaNotification: {
      defaultProps: { anchorOrigin: { vertical: 'top', horizontal: 'center' } },
    },
    // react-admin's own confirmations have no type, and would be dark grey.
    MuiSnackbarContent: {
      styleOverrides: { root: { backgroundColor: tones.success.color } },
    },
    MuiDialog: { styleOverrides: { paper: { borderRadius: 20, margin: 16 } } },
    MuiDialogActions: {
      styleOverrides: {
        root: {
          padding: 16,
          flexWrap: 'wrap',
          '@media (max-width: 400px)': {
            flexFlow: 'column',
            alignItems: 'stretch',
            gap: 4,
            '&& > button': { marginLeft: 0, paddingInline: 8 },
          },
        },
      },
    },
  },
};
