export const colors = {
  navy: '#0A3D62',
  primary: '#0B7285',
  primaryDark: '#095C6C',
  // Contrast on white is below 4.5:1, so never use it for or under text.
  primaryBright: '#15AABF',
  primaryTint: '#E3F4F7',
  primaryWash: '#F3FBFC',
  primaryHalo: '#E8F2F5',
  accent: '#F4B740',
  text: '#111827',
  textBody: '#374151',
  textMuted: '#5B6472',
  textInverse: '#FFFFFF',
  iconMuted: '#8A93A0',
  background: '#F4F5F7',
  surface: '#FFFFFF',
  surfaceInverse: '#1F2937',
  border: '#E5E7EB',
  divider: '#EEF0F3',
  inputBorder: '#CBD2DA',
  track: '#E7EAEE',
  disabled: '#D9DEE4',
  neutralTint: '#EEF0F3',
  success: '#047857',
  successTint: '#E6F6EE',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEECEC',
  scrim: 'rgba(11, 27, 41, 0.6)',
  ringOnGradient: 'rgba(255, 255, 255, 0.3)',
  black: '#000000',
};

export const gradients = {
  block: [colors.navy, colors.primary],
  button: [colors.primary, colors.primaryDark],
  progress: [colors.primary, colors.primaryBright],
  raisedTab: [colors.navy, colors.primaryBright],
  welcome: ['#D6F0F4', colors.surface],
};

/** Foreground and background pairs with a contrast of at least 4.5:1. */
export const tones = {
  primary: { color: colors.primary, tint: colors.primaryTint },
  accent: { color: colors.navy, tint: colors.accent },
  neutral: { color: colors.textMuted, tint: colors.neutralTint },
  success: { color: colors.success, tint: colors.successTint },
  warning: { color: colors.warning, tint: colors.warningTint },
  danger: { color: colors.danger, tint: colors.dangerTint },
  humanitarian: { color: '#B2400C', tint: '#FFEDE0' },
  water: { color: '#0369A1', tint: '#E0F2FE' },
  food: { color: '#3F6212', tint: '#EEF7DC' },
  education: { color: '#4338CA', tint: '#E8EAFE' },
  health: { color: '#BE185D', tint: '#FDE8F1' },
  sport: { color: '#047857', tint: '#E6F6EE' },
  culture: { color: '#7E22CE', tint: '#F4E8FE' },
};

/** Keyed by project domain, in display order. Each key is also a tone. */
export const domainIcons = {
  water: 'droplet',
  food: 'sun',
  education: 'book-open',
  health: 'activity',
  humanitarian: 'life-buoy',
  sport: 'award',
  culture: 'music',
};
