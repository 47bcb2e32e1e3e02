import { useState } from 'react';
import { ActivityIndicator, Animated, StyleSheet } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import {
  colors,
  maxFontScales,
  durationsMs,
  radii,
  shadows,
  sizes,
  spacing,
} from '../theme';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useTransitionValue } from './useTransitionValue';

const PRESSED_SCALE = 0.97;
const LABEL_COLORS = {
  primary: colors.textInverse,
  accent: colors.navy,
  outline: colors.primary,
  link: colors.primary,
  danger: colors.textInverse,
};

const getTextVariant = (isLink, isSmall) => {
  if (!isLink) {
    return 'button';
  }
  return isSmall ? 'label' : 'bodyStrong';
};

/**
 * variant: primary, accent, outline, link or danger.
 * size: regular (52 high) or small (a 44 high pill; 13 pt text for a link).
 */
export const Button = ({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  busy = false,
  disabled = false,
  accessibilityLabel = label,
  style,
  ...touchableProps
}) => {
  const [isPressed, setIsPressed] = useState(false);
  const scale = useTransitionValue(
    isPressed ? PRESSED_SCALE : 1,
    durationsMs.press,
  );
  const isLargeText = useIsLargeText();
  const isLink = variant === 'link';
  const isSmall = size === 'small';
  const shape = isSmall ? styles.smallShape : styles.regularShape;
  const color = disabled ? colors.textMuted : LABEL_COLORS[variant];

  return (
    <Animated.View style={[{ transform: [{ scale }] }, style]}>
      <Touchable
        label={accessibilityLabel}
        aria-busy={busy}
        disabled={disabled || busy}
        onPress={onPress}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        style={[
          styles.button,
          !isLink && [
            styles[size],
            shape,
            disabled ? styles.disabled : styles[variant],
          ],
        ]}
        {...touchableProps}
      >
        {variant === 'primary' && !disabled && (
          <Gradient name="button" style={shape} />
        )}
        {busy && <ActivityIndicator aria-hidden color={color} />}
        {!busy && icon && !isLargeText && (
          <Icon name={icon} size={17} color={color} />
        )}
        <AppText
          variant={getTextVariant(isLink, isSmall)}
          maxFontSizeMultiplier={
            isLink && isSmall ? undefined : maxFontScales.button
          }
          color={color}
          align="center"
          style={[styles.label, isSmall && !isLink && styles.smallLabel]}
        >
          {label}
        </AppText>
      </Touchable>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  regular: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  small: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  regularShape: { borderRadius: radii.button },
  smallShape: { borderRadius: sizes.touchTarget / 2 },
  primary: { backgroundColor: colors.primary, ...shadows.button },
  accent: { backgroundColor: colors.accent },
  outline: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  danger: { backgroundColor: colors.danger },
  disabled: { backgroundColor: colors.disabled },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 15 },
});
