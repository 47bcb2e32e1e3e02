import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../theme';

/**
 * The base of every control: a role, a label, a 44 pt target and pressed feedback.
 *
 * @param {{ label: string, role?: string } & import('react-native').PressableProps} props
 */
export const Touchable = ({
  label,
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    aria-label={label}
    style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.7 },
});
