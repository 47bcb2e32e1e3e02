import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing, typography } from '../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/**
 * A labelled input. error and hint are translated text; counter is
 * { count, limit } and never truncates the value. Other props reach TextInput.
 */
export const TextField = ({
  label,
  hideLabel = false,
  error,
  hint,
  counter,
  icon,
  leading,
  trailing,
  secureTextEntry = false,
  onFocus,
  onBlur,
  style,
  frameStyle,
  inputStyle,
  ...inputProps
}) => {
  const { t } = useTranslation('common');
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };
  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <View style={styles.labelRow}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          {counter && (
            <AppText
              variant="small"
              color={counter.count > counter.limit ? 'danger' : 'textMuted'}
            >
              {`${counter.count}/${counter.limit}`}
            </AppText>
          )}
        </View>
      )}
      <View
        style={[
          styles.frame,
          inputProps.editable === false && styles.readOnly,
          isFocused && !error && styles.focused,
          error && styles.invalid,
          frameStyle,
        ]}
      >
        {icon ? (
          <Icon
            name={icon}
            size={18}
            color={isFocused ? 'primary' : 'textMuted'}
          />
        ) : (
          leading
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...(secureTextEntry && {
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputStyle,
          ]}
          {...inputProps}
        />
        {secureTextEntry ? (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={t(
              isRevealed ? 'actions.hidePassword' : 'actions.showPassword',
            )}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        ) : (
          trailing
        )}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="small" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, ...shadows.focus },
  invalid: { borderColor: colors.danger },
  readOnly: { backgroundColor: colors.background },
  // No lineHeight: iOS misaligns single-line input text when it is set.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { maxHeight: 140, paddingVertical: 15, textAlignVertical: 'top' },
  revealButton: { marginRight: -spacing.md },
});
