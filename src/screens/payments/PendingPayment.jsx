import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { StateView } from '../../components/StateView';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { colors, spacing } from '../../theme';
import { useOpenCheckout } from './useOpenCheckout';

export const PendingPayment = ({ payment, isPolling, onCheckAgain }) => {
  const { t } = useTranslation('donations');
  const { formatMoney } = useFormatters();
  const openCheckout = useOpenCheckout();
  const { amountMinor, currency, checkoutUrl, underReview } = payment;
  const amount = formatMoney(amountMinor, currency);
  useAnnouncement(t('status.pendingTitle'));

  return (
    <StateView
      icon="clock"
      title={t('status.pendingTitle')}
      message={
        underReview
          ? t('status.underReview')
          : t('status.pendingMessage', { amount })
      }
      action={{
        label: t('status.checkAgain'),
        size: 'regular',
        onPress: onCheckAgain,
      }}
      secondaryAction={
        checkoutUrl &&
        !underReview && {
          label: t('status.reopenCheckout'),
          onPress: () => openCheckout(checkoutUrl),
        }
      }
    >
      {isPolling && (
        <View style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <AppText variant="label" color="textMuted" style={styles.label}>
            {t('status.checking')}
          </AppText>
        </View>
      )}
    </StateView>
  );
};

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  label: { flexShrink: 1 },
});
