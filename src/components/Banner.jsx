import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../hooks/useIsOffline';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A full-width strip below the header. tone: neutral or danger. */
export const Banner = ({ icon, label, tone = 'neutral' }) => (
  <View
    accessible
    role="alert"
    aria-live="polite"
    style={[styles.banner, styles[tone]]}
  >
    <Icon name={icon} size={15} color="textInverse" />
    <AppText variant="label" color="textInverse" style={styles.label}>
      {label}
    </AppText>
  </View>
);

export const OfflineBanner = () => {
  const { t } = useTranslation('common');
  return useIsOffline() ? (
    <Banner icon="wifi-off" label={t('offline')} />
  ) : null;
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 9,
  },
  neutral: { backgroundColor: colors.surfaceInverse },
  danger: { backgroundColor: colors.danger },
  label: { flexShrink: 1 },
});
