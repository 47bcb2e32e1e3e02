import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { radii, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS = {
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

/** An inline message; action is { label, onPress }. A danger notice is announced. */
export const Notice = ({
  tone = 'primary',
  icon = DEFAULT_ICONS[tone] ?? 'info',
  title,
  message,
  action,
  style,
}) => {
  const { color, tint } = tones[tone];
  const isLargeText = useIsLargeText();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert && [title, message].filter(Boolean).join('. '));

  return (
    <View
      accessible={!action}
      role={isAlert ? 'alert' : undefined}
      style={[
        styles.notice,
        !isLargeText && styles.row,
        { backgroundColor: tint },
        style,
      ]}
    >
      <Icon name={icon} color={color} />
      <View style={[styles.textColumn, !isLargeText && styles.fill]}>
        {title ? (
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText color={color}>{message}</AppText> : null}
        {action && (
          <Touchable
            label={action.label}
            onPress={action.onPress}
            style={styles.action}
          >
            <AppText
              variant="bodyStrong"
              color={color}
              style={styles.actionLabel}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  textColumn: { gap: 2 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
