import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** One choice among several. variant: pill (a filter) or tile (an amount preset). */
export const Chip = ({
  label,
  icon,
  tone = 'primary',
  variant = 'pill',
  selected = false,
  accessibilityLabel = label,
  style,
  ...touchableProps
}) => (
  <Touchable
    role="radio"
    label={accessibilityLabel}
    aria-checked={selected}
    style={[styles.target, style]}
    {...touchableProps}
  >
    <View style={[styles.chip, styles[variant], selected && styles.selected]}>
      {icon && (
        <Icon
          name={icon}
          size={15}
          color={selected ? 'textInverse' : tones[tone].color}
        />
      )}
      {variant === 'tile' ? (
        <AppText variant="bodyStrong" color={selected ? 'textInverse' : 'text'}>
          {label}
        </AppText>
      ) : (
        <AppText variant="label" color={selected ? 'textInverse' : 'textMuted'}>
          {label}
        </AppText>
      )}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pill: { minHeight: 38, paddingHorizontal: 14, borderRadius: radii.pill },
  tile: {
    minHeight: 48,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
  },
  selected: { borderColor: colors.navy, backgroundColor: colors.navy },
});
