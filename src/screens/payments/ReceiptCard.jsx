import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { StatusBadge } from '../../components/Tag';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { getDonationTargetName } from '../../utils/getDonationTargetName';
import { getPaymentDate } from '../../utils/getPaymentDate';

/** Returns [label, value] pairs; a row that does not apply to the payment is omitted. */
const buildRows = (payment, t, { formatMoney, formatDateTime }) => {
  const { refundedMinor, currency } = payment;
  const isDonation = payment.kind === 'donation';
  const isOnWall =
    isDonation && payment.status === 'succeeded' && refundedMinor === 0;

  return [
    [t('receipt.project'), isDonation && getDonationTargetName(payment, t)],
    [t('receipt.plan'), payment.planName],
    [t('receipt.date'), formatDateTime(getPaymentDate(payment))],
    [t('receipt.method'), t(`methods.${payment.method}`)],
    [
      t('receipt.wallName'),
      isOnWall && (payment.displayName ?? t('common:anonymous')),
    ],
    [
      t('receipt.refunded'),
      refundedMinor > 0 &&
        formatMoney(refundedMinor, currency, { exact: true }),
    ],
    [t('receipt.number'), payment.receiptNumber],
  ].filter(([, value]) => value);
};

export const ReceiptCard = ({ payment }) => {
  const { t } = useTranslation('donations');
  const formatters = useFormatters();
  const { amountMinor, currency, status } = payment;

  return (
    <Card padded={false}>
      <View style={styles.summary}>
        <AppText variant="display" color="navy" align="center">
          {formatters.formatMoney(amountMinor, currency, { exact: true })}
        </AppText>
        <StatusBadge
          status={status}
          icon={status === 'succeeded' ? 'check' : undefined}
          style={styles.badge}
        />
      </View>
      <Divider />
      <View style={styles.rows}>
        {buildRows(payment, t, formatters).map(([label, value]) => (
          <View key={label} accessible style={styles.row}>
            <AppText color="textMuted">{label}</AppText>
            <AppText variant="bodyStrong">{value}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.lg },
  badge: { alignSelf: 'center' },
  rows: { gap: spacing.md, padding: spacing.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'baseline',
    columnGap: spacing.lg,
  },
});
