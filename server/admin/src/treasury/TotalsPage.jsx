import { Button, Card, List, TextField, Typography } from '@mui/material';
import { useState } from 'react';
import { useLocaleState, useTranslate } from 'react-admin';
import { BarChart2, Download } from 'react-feather';
import { buildApiUrl } from '../api/requestApi.js';
import { gradientStyle } from '../components/gradientStyle.js';
import { ListRow } from '../components/ListRow.jsx';
import { MoneyField } from '../components/Money.jsx';
import { AutoGrid, Page, Section } from '../components/Page.jsx';
import { QueryView, StateView } from '../components/StateView.jsx';
import { useApiQuery } from '../hooks/useApi.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { getToday } from '../utils/getToday.js';

function useDescribeTotal() {
  const translate = useTranslate();
  const { formatMoney, formatNumber } = useFormatters();
  return ({ paymentCount, receivedMinor, refundedMinor, currency }) =>
    [
      translate('totals.paymentCount', {
        smart_count: paymentCount,
        count: formatNumber(paymentCount),
      }),
      refundedMinor > 0 &&
        translate('totals.receivedAndRefunded', {
          received: formatMoney(receivedMinor, currency),
          refunded: formatMoney(refundedMinor, currency),
        }),
    ]
      .filter(Boolean)
      .join(' · ');
}

const Breakdown = ({ title, totals, getName }) => {
  const describeTotal = useDescribeTotal();
  return (
    totals.length > 0 && (
      <Section title={title}>
        <List disablePadding sx={{ mx: -2 }}>
          {totals.map((total, index) => (
            <ListRow
              key={index}
              title={getName(total)}
              subtitle={describeTotal(total)}
              trailing={<MoneyField record={total} source="netMinor" />}
            />
          ))}
        </List>
      </Section>
    )
  );
};

const Totals = ({ totals }) => {
  const translate = useTranslate();
  const describeTotal = useDescribeTotal();
  if (totals.byCurrency.length === 0) {
    return (
      <Card>
        <StateView
          icon={BarChart2}
          title="totals.emptyTitle"
          message="totals.emptyMessage"
        />
      </Card>
    );
  }
  return (
    <>
      <Card sx={{ ...gradientStyle, p: 3 }}>
        <AutoGrid minWidth={280} rowGap={3}>
          {totals.byCurrency.map(total => (
            <div key={total.currency}>
              <Typography sx={{ fontWeight: 600 }}>
                {translate(`totals.net.${total.currency}`)}
              </Typography>
              <MoneyField
                record={total}
                source="netMinor"
                component="p"
                sx={{
                  fontSize: { xs: 22, sm: 30 },
                  lineHeight: 1.4,
                  fontWeight: 800,
                }}
              />
              <Typography variant="body2">{describeTotal(total)}</Typography>
            </div>
          ))}
        </AutoGrid>
      </Card>
      <AutoGrid minWidth={420} rowGap={2}>
        <Breakdown
          title="totals.byKind"
          totals={totals.byKind}
          getName={({ kind }) => translate(`payments.kinds.${kind}`)}
        />
        <Breakdown
          title="totals.byMethod"
          totals={totals.byMethod}
          getName={({ method }) => translate(`payments.methods.${method}`)}
        />
      </AutoGrid>
      <Breakdown
        title="totals.byProject"
        totals={totals.byProject}
        getName={({ projectTitle }) =>
          projectTitle ?? translate('common.generalFund')
        }
      />
    </>
  );
};

export const TotalsPage = () => {
  const translate = useTranslate();
  const [language] = useLocaleState();
  const [range, setRange] = useState({
    from: `${getToday().slice(0, 4)}-01-01`,
    to: getToday(),
  });
  const isValid = Boolean(range.from) && range.from <= range.to;
  const query = useApiQuery('payments/totals', {
    query: range,
    enabled: isValid,
  });
  return (
    <Page
      title="totals.title"
      subtitle="totals.subtitle"
      actions={
        <Button
          variant="contained"
          disabled={!isValid}
          startIcon={<Download size={18} />}
          href={buildApiUrl('payments/export', { ...range, language })}
        >
          {translate('totals.export')}
        </Button>
      }
    >
      <AutoGrid minWidth={150}>
        {Object.entries(range).map(([name, date]) => (
          <TextField
            key={name}
            type="date"
            size="small"
            label={translate(`treasury.${name}`)}
            value={date}
            onChange={event =>
              setRange({ ...range, [name]: event.target.value })
            }
            error={!isValid}
            helperText={
              !isValid && name === 'to' && translate('totals.invalidRange')
            }
            slotProps={{ inputLabel: { shrink: true } }}
          />
        ))}
      </AutoGrid>
      {isValid && (
        <QueryView query={query}>
          {totals => <Totals totals={totals} />}
        </QueryView>
      )}
    </Page>
  );
};
