import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** options is [{ value, label }]. Segments wrap when large text does not fit one line. */
export const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
}) => (
  <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.label}
          role="radio"
          label={option.label}
          aria-checked={isSelected}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View style={[styles.segment, isSelected && styles.selected]}>
            <AppText variant="label" color={isSelected ? 'navy' : 'textMuted'}>
              {option.label}
            </AppText>
          </View>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 3,
    borderRadius: radii.input,
    backgroundColor: colors.track,
  },
  target: { flexGrow: 1, minWidth: 56, paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: 9,
  },
  selected: { backgroundColor: colors.surface, ...shadows.thumb },
});
