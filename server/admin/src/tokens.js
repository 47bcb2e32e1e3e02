export const colors = {
  navy: '#0A3D62',
  primary: '#0B7285',
  primaryDark: '#095C6C',
  primaryBright: '#15AABF',
  accent: '#F4B740',
  text: '#111827',
  textMuted: '#5B6472',
  background: '#F4F5F7',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  inputBorder: '#CBD2DA',
};

export const tones = {
  primary: { color: colors.primary, tint: '#E3F4F7' },
  neutral: { color: colors.textMuted, tint: '#EEF0F3' },
  success: { color: '#047857', tint: '#E6F6EE' },
  warning: { color: '#92400E', tint: '#FEF3C7' },
  danger: { color: '#B91C1C', tint: '#FEECEC' },
  humanitarian: { color: '#B2400C', tint: '#FFEDE0' },
  water: { color: '#0369A1', tint: '#E0F2FE' },
  food: { color: '#3F6212', tint: '#EEF7DC' },
  education: { color: '#4338CA', tint: '#E8EAFE' },
  health: { color: '#BE185D', tint: '#FDE8F1' },
  sport: { color: '#047857', tint: '#E6F6EE' },
  culture: { color: '#7E22CE', tint: '#F4E8FE' },
};
