import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { RowContent } from './RowContent';
import { Touchable } from './Touchable';

/** A radio option. The mark trails a row with icon or leading, and leads any other. */
export const OptionRow = ({
  selected,
  onPress,
  disabled,
  label,
  style,
  ...contentProps
}) => {
  const { title, subtitle, icon, leading } = contentProps;
  const isMarkTrailing = Boolean(icon || leading);
  const mark = <View style={[styles.mark, selected && styles.selectedMark]} />;

  return (
    <Touchable
      role="radio"
      label={label ?? [title, subtitle].filter(Boolean).join(', ')}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.row,
        selected && styles.selectedRow,
        disabled && styles.disabled,
        style,
      ]}
    >
      {!isMarkTrailing && mark}
      <RowContent {...contentProps} />
      {isMarkTrailing && mark}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedRow: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryWash,
  },
  disabled: { opacity: 0.5 },
  mark: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  selectedMark: { borderWidth: 7, borderColor: colors.primary },
});
