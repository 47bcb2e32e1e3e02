import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { GradientBlock } from '../../components/GradientBlock';
import { IconButton } from '../../components/IconButton';
import { useFormatters } from '../../hooks/useFormatters';
import { colors, radii, spacing } from '../../theme';
import { getPaymentPurpose } from '../../utils/getPaymentPurpose';
import { useCopyText } from './useCopyText';

export const TransferSummary = ({ transfer }) => {
  const { t } = useTranslation('treasury');
  const { formatMoney } = useFormatters();
  const copyText = useCopyText();
  const { amountMinor, currency, transferReference } = transfer;

  return (
    <GradientBlock style={styles.block}>
      <AppText variant="label" color="textInverse">
        {t('transfer.amountToSend')}
      </AppText>
      <AppText variant="display" color="textInverse">
        {formatMoney(amountMinor, currency, { exact: true })}
      </AppText>
      <AppText color="textInverse">{getPaymentPurpose(transfer, t)}</AppText>
      <View style={styles.reference}>
        <View style={styles.referenceText}>
          <AppText variant="small" color="textMuted">
            {t('transfer.reference')}
          </AppText>
          <AppText selectable variant="title" color="navy">
            {transferReference}
          </AppText>
        </View>
        <IconButton
          variant="primary"
          icon="copy"
          label={t('transfer.copyReference')}
          onPress={() => copyText(transferReference)}
        />
      </View>
    </GradientBlock>
  );
};

const styles = StyleSheet.create({
  block: { gap: spacing.xs, padding: spacing.lg },
  reference: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  referenceText: { flex: 1 },
});
