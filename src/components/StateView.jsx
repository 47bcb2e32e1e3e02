import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { colors, radii, shadows, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

/**
 * A centred state that fills the remaining height. action and secondaryAction
 * are Button props; action is a small pill unless it has size: 'regular'.
 */
export const StateView = ({
  icon,
  tone = 'primary',
  title,
  message,
  action,
  secondaryAction,
  children,
  style,
}) => {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.state, isLargeText && styles.fullWidth, style]}>
      <View
        style={[
          styles.halo,
          tone !== 'primary' && { backgroundColor: tones[tone].tint },
        ]}
      >
        <View
          style={[
            styles.disc,
            tone === 'primary' ? shadows.button : shadows.card,
          ]}
        >
          <Icon name={icon} size={34} color={tones[tone].color} />
        </View>
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      ) : null}
      {children}
      {action && (
        <Button
          size="small"
          style={[
            styles.action,
            action.size === 'regular' && styles.wideAction,
          ]}
          {...action}
        />
      )}
      {secondaryAction && <Button variant="link" {...secondaryAction} />}
    </View>
  );
};

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxl,
    paddingBottom: 56,
  },
  fullWidth: { paddingHorizontal: spacing.sm },
  halo: {
    marginBottom: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryHalo,
  },
  disc: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  action: { marginTop: spacing.md },
  wideAction: { width: '100%', maxWidth: 260 },
});
