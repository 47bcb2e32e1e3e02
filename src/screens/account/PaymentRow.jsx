import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/Tag';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import { getPaymentDate } from '../../utils/getPaymentDate';
import { keepOnOneLine } from '../../utils/keepOnOneLine';

// Below this width, at normal text size, the icon would squeeze the text.
const MIN_WIDTH_WITH_ICON = 360;
const KIND_ICONS = { donation: 'heart', membership: 'credit-card' };

/** Opens the payment's receipt, or an unpaid transfer's instructions. `details` precede the date. */
export const PaymentRow = ({
  payment,
  paymentId = payment.id,
  title,
  details,
  children,
}) => {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const { formatMoney, formatShortDate } = useFormatters();
  const { kind, status, amountMinor, refundedMinor, currency } = payment;
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const amount = formatMoney(amountMinor, currency, { exact: true });
  const date = keepOnOneLine(formatShortDate(getPaymentDate(payment)));
  const isUnpaidTransfer = payment.method === 'transfer' && !payment.paidAt;
  const subtitle = [details, date].filter(Boolean).join(' · ');

  return (
    <ListRow
      icon={width / fontScale >= MIN_WIDTH_WITH_ICON && KIND_ICONS[kind]}
      title={title}
      subtitle={subtitle}
      label={[title, subtitle, amount, t(`common:statuses.${status}`)].join(
        ', ',
      )}
      trailing={null}
      value={
        <View style={styles.summary}>
          <AppText variant="bodyStrong" align="right">
            {amount}
          </AppText>
          <StatusBadge status={status} style={!isLargeText && styles.badge} />
        </View>
      }
      onPress={() =>
        navigation.navigate(
          isUnpaidTransfer ? 'TransferInstructions' : 'Receipt',
          { paymentId },
        )
      }
    >
      {status === 'succeeded' && refundedMinor > 0 && (
        <AppText variant="small" color="textMuted">
          {t('payments.partlyRefunded', {
            amount: formatMoney(refundedMinor, currency),
          })}
        </AppText>
      )}
      {children}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  badge: { alignSelf: 'flex-end' },
});
