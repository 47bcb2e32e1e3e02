import { Feather } from '@react-native-vector-icons/feather/static';
import { colors } from '../theme';

/** A decorative Feather icon; color is a key of colors or a colour value. */
export const Icon = ({ name, size = 20, color = 'navy', style }) => (
  <Feather
    aria-hidden
    name={name}
    size={size}
    color={colors[color] ?? color}
    style={style}
  />
);
