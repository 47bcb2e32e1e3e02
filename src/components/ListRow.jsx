import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { Icon } from './Icon';
import { RowContent } from './RowContent';
import { Touchable } from './Touchable';

/**
 * icon (or leading), title, subtitle, children below them, then trailing.
 * A pressable row ends in a chevron unless trailing is given; null removes it.
 */
export const ListRow = ({
  trailing,
  onPress,
  label,
  disabled,
  style,
  testID,
  ...contentProps
}) => {
  const { title, subtitle } = contentProps;
  const rowStyle = [
    styles.row,
    !subtitle && styles.singleLine,
    disabled && styles.disabled,
    style,
  ];
  const chevron = onPress && (
    <Icon name="chevron-right" size={18} color="iconMuted" />
  );
  const content = (
    <RowContent
      titleVariant={subtitle ? 'bodyStrong' : 'body'}
      trailing={trailing === undefined ? chevron : trailing}
      {...contentProps}
    />
  );

  return onPress ? (
    <Touchable
      label={label ?? [title, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      disabled={disabled}
      style={rowStyle}
      pressedStyle={styles.pressed}
      testID={testID}
    >
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle} testID={testID}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  singleLine: { paddingVertical: spacing.sm },
  pressed: { backgroundColor: colors.neutralTint },
  disabled: { opacity: 0.5 },
});
