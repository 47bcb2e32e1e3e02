import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useFormatters } from '../../hooks/useFormatters';
import { usePaymentDefaults } from '../../hooks/usePaymentDefaults';
import { colors, spacing } from '../../theme';

export const DonationTotalsCard = ({ totals }) => {
  const { raisedMinor, donationCount, projectCount } = totals;
  const { t } = useTranslation('donations');
  const { formatCompactMoney, formatNumber } = useFormatters();
  const { currency } = usePaymentDefaults();
  const figures = [
    [t('home.raised'), formatCompactMoney(raisedMinor[currency], currency)],
    [
      t('home.donations', { count: donationCount }),
      formatNumber(donationCount),
    ],
    [t('home.projects', { count: projectCount }), formatNumber(projectCount)],
  ];

  return (
    <Card padded={false} style={styles.card}>
      {figures.map(([label, value], index) => (
        <View
          key={label}
          accessible
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <AppText variant="heading" color="navy" align="center">
            {value}
          </AppText>
          <AppText variant="small" color="textMuted" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.md },
  figure: { flexGrow: 1, paddingHorizontal: spacing.sm },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
