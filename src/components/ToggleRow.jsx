import { Animated, StyleSheet, View } from 'react-native';
import { colors, durationsMs, radii, spacing } from '../theme';
import { RowContent } from './RowContent';
import { Touchable } from './Touchable';
import { useTransitionValue } from './useTransitionValue';

const THUMB_TRAVEL = 20;

/** The whole row is the switch. Pass padded={false} inside a padded Card. */
export const ToggleRow = ({
  value,
  onValueChange,
  disabled = false,
  padded = true,
  ...contentProps
}) => {
  const translateX = useTransitionValue(
    value ? THUMB_TRAVEL : 0,
    durationsMs.toggle,
  );

  return (
    <Touchable
      role="switch"
      label={contentProps.title}
      accessibilityHint={contentProps.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[styles.row, padded && styles.padded, disabled && styles.disabled]}
    >
      <RowContent tone={disabled ? 'neutral' : 'primary'} {...contentProps} />
      <View style={[styles.track, value && !disabled && styles.activeTrack]}>
        <Animated.View
          style={[styles.thumb, { transform: [{ translateX }] }]}
        />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  disabled: { opacity: 0.55 },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
