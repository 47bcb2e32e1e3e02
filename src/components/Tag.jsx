import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { domainIcons, radii, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const STATUS_TONES = {
  planned: 'warning',
  ongoing: 'success',
  completed: 'neutral',
  pending: 'warning',
  succeeded: 'success',
  failed: 'danger',
  refunded: 'neutral',
  none: 'neutral',
  active: 'success',
  expiring: 'warning',
  expired: 'danger',
};

export const Tag = ({ label, icon, tone = 'primary', style }) => (
  <View style={[styles.tag, { backgroundColor: tones[tone].tint }, style]}>
    {icon && <Icon name={icon} size={12} color={tones[tone].color} />}
    <AppText variant="caption" color={tones[tone].color} style={styles.label}>
      {label}
    </AppText>
  </View>
);

/** status is a project, payment or membership status. */
export const StatusBadge = ({ status, ...tagProps }) => {
  const { t } = useTranslation('common');
  return (
    <Tag
      label={t(`statuses.${status}`)}
      tone={STATUS_TONES[status]}
      {...tagProps}
    />
  );
};

export const DomainTag = ({ domain, ...tagProps }) => {
  const { t } = useTranslation('common');
  return (
    <Tag
      label={t(`domains.${domain}`)}
      icon={domainIcons[domain]}
      tone={domain}
      {...tagProps}
    />
  );
};

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
