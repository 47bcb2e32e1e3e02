import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors, radii, spacing, tones } from '../../theme';
import { describeCategory } from './expenseCategories';

const AmountRow = ({ label, amount, color, variant = 'label' }) => {
  const isLargeText = useIsLargeText();

  return (
    <View accessible style={styles.row}>
      {color && <View style={[styles.dot, { backgroundColor: color }]} />}
      <View style={[styles.texts, !isLargeText && styles.row]}>
        <AppText
          variant={color ? 'small' : 'body'}
          color="textBody"
          style={!isLargeText && styles.texts}
        >
          {label}
        </AppText>
        <AppText variant={variant}>{amount}</AppText>
      </View>
    </View>
  );
};

/** Raised, spent and remaining, with a bar that divides the money by category. */
export const SpendingCard = ({ spending, style }) => {
  const { t } = useTranslation('treasury');
  const { formatMoney } = useFormatters();
  const { raisedMinor, spentMinor, remainingMinor, currency } = spending;
  const formatAmount = amountMinor => formatMoney(amountMinor, currency);
  const segments = spending.categories.map(({ category, amountMinor }) => {
    const { name, tone } = describeCategory(category, t);
    return { category, amountMinor, name, color: tones[tone].color };
  });

  return (
    <Card style={[styles.card, style]}>
      <View accessible>
        <AppText variant="label" color="textMuted">
          {t('spending.spent')}
        </AppText>
        <AppText variant="title" color="navy">
          {formatAmount(spentMinor)}
        </AppText>
      </View>
      <View aria-hidden style={styles.bar}>
        {segments.map(({ category, amountMinor, color }) => (
          <View
            key={category}
            style={{ flexGrow: amountMinor, backgroundColor: color }}
          />
        ))}
        {remainingMinor > 0 && <View style={{ flexGrow: remainingMinor }} />}
      </View>
      {segments.map(({ category, amountMinor, name, color }) => (
        <AmountRow
          key={category}
          label={name}
          amount={formatAmount(amountMinor)}
          color={color}
        />
      ))}
      <Divider />
      <AmountRow
        variant="bodyStrong"
        label={t('spending.raised')}
        amount={formatAmount(raisedMinor)}
      />
      <AmountRow
        variant="bodyStrong"
        label={t(
          remainingMinor < 0 ? 'spending.advanced' : 'spending.remaining',
        )}
        amount={formatAmount(Math.abs(remainingMinor))}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 12,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  texts: { flex: 1 },
});
