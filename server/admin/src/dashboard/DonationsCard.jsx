import {
  Box,
  Skeleton,
  ToggleButton,
  ToggleButtonGroup,
  Typography,
} from '@mui/material';
import { lazy, Suspense } from 'react';
import { useStore, useTranslate } from 'react-admin';
import { combineTotals } from '../../../src/lib/money.js';
import { Section } from '../components/Page.jsx';
import { useFormatters } from '../hooks/useFormatters.js';

const DonationsChart = lazy(() => import('./DonationsChart.jsx'));

export const DonationsCard = ({ months }) => {
  const translate = useTranslate();
  const { formatMoney, formatNumber } = useFormatters();
  const [currency, setCurrency] = useStore('dashboard.currency', 'EUR');
  const sumField = field =>
    months.reduce((sum, month) => sum + month[field], 0);
  const totalMinor = combineTotals(
    { eurMinor: sumField('eurMinor'), xofMinor: sumField('xofMinor') },
    currency,
  );
  const donationCount = sumField('donationCount');
  return (
    <Section
      title="dashboard.donations.title"
      actions={
        <ToggleButtonGroup
          exclusive
          color="primary"
          value={currency}
          aria-label={translate('fields.currency')}
          onChange={(event, value) => value && setCurrency(value)}
          sx={{ height: 44, my: { sm: -1 } }}
        >
          <ToggleButton value="EUR" sx={{ px: 2, color: 'text.secondary' }}>
            €
          </ToggleButton>
          <ToggleButton value="XOF" sx={{ color: 'text.secondary' }}>
            F CFA
          </ToggleButton>
        </ToggleButtonGroup>
      }
    >
      <Typography variant="h3">{formatMoney(totalMinor, currency)}</Typography>
      <Typography variant="body2" color="textSecondary">
        {translate('dashboard.donations.summary', {
          smart_count: donationCount,
          count: formatNumber(donationCount),
        })}
      </Typography>
      {donationCount > 0 && (
        <Box sx={{ height: 220, mt: 2 }}>
          <Suspense fallback={<Skeleton variant="rounded" height="100%" />}>
            <DonationsChart months={months} currency={currency} />
          </Suspense>
        </Box>
      )}
    </Section>
  );
};
