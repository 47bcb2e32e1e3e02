export { colors, domainIcons, gradients, tones } from './colors';
export { durationsMs, radii, shadows, sizes, spacing } from './metrics';
export { navigationTheme } from './navigationTheme';
export { fonts, maxFontScales, typography } from './typography';
