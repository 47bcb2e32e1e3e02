import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  filled: 'navy',
  plain: 'textMuted',
  primary: 'textInverse',
};

/** variant: filled (grey disc), plain (no disc) or primary (teal disc). */
export const IconButton = ({
  icon,
  label,
  variant = 'filled',
  badgeCount,
  disabled = false,
  style,
  ...touchableProps
}) => {
  const { t } = useTranslation('common');
  return (
    <Touchable
      label={
        badgeCount ? t('unreadLabel', { label, count: badgeCount }) : label
      }
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <View style={[styles.disc, styles[variant]]}>
        <Icon name={icon} color={ICON_COLORS[variant]} />
      </View>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.background },
  primary: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    backgroundColor: colors.primary,
  },
  disabled: { opacity: 0.45 },
  badge: { top: -2, right: -2 },
});
