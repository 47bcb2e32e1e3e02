import { colors } from '../tokens.js';
import patternUrl from '../../../public/pattern.svg';

export const gradientStyle = {
  position: 'relative',
  isolation: 'isolate',
  color: colors.surface,
  background: `linear-gradient(135deg, ${colors.navy}, ${colors.primary})`,
  '&::before': {
    content: '""',
    position: 'absolute',
    inset: 0,
    zIndex: -1,
    opacity: 0.13,
    backgroundImage: `url("${patternUrl}")`,
    maskImage: 'linear-gradient(to right, transparent 35%, black)',
  },
};
