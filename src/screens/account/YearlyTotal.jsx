import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';

/** What the user has donated this year, one line per currency. */
export const YearlyTotal = () => {
  const { t } = useTranslation('accounts');
  const { formatMoney } = useFormatters();
  const { donatedThisYear } = useSession().user;
  if (!donatedThisYear) {
    return null;
  }
  const { year, totals } = donatedThisYear;

  return (
    <Card accessible style={styles.card}>
      <AppText color="textMuted">{t('summary.donatedIn', { year })}</AppText>
      <View style={styles.amounts}>
        {totals.length === 0 && (
          <AppText variant="bodyStrong">{t('summary.nothingDonated')}</AppText>
        )}
        {totals.map(({ amountMinor, currency }) => (
          <AppText key={currency} variant="title" color="success">
            {formatMoney(amountMinor, currency)}
          </AppText>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  amounts: { flexGrow: 1, alignItems: 'flex-end' },
});
