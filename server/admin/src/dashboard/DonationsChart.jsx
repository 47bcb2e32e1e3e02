import { useTranslate } from 'react-admin';
import {
  Bar,
  BarChart,
  CartesianGrid,
  ResponsiveContainer,
  Tooltip,
  XAxis,
  YAxis,
} from 'recharts';
import { combineTotals, formatDecimal } from '../../../src/lib/money.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { colors } from '../tokens.js';

const axisProps = {
  axisLine: false,
  tickLine: false,
  tick: { fontSize: 12, fill: colors.textMuted },
};

export default function DonationsChart({ months, currency }) {
  const translate = useTranslate();
  const { formatMoney, formatMonth, formatShortMonth, formatNumber } =
    useFormatters();
  const bars = months.map(month => ({
    startDate: month.startDate,
    amountMinor: combineTotals(month, currency),
  }));
  const formatTick = amountMinor =>
    formatNumber(Number(formatDecimal(amountMinor, currency)), {
      notation: 'compact',
      maximumSignificantDigits: 3,
    });
  return (
    <ResponsiveContainer>
      <BarChart
        data={bars}
        margin={{ top: 8 }}
        aria-label={translate('dashboard.donations.title')}
      >
        <CartesianGrid vertical={false} stroke={colors.border} />
        <XAxis
          {...axisProps}
          dataKey="startDate"
          tickFormatter={formatShortMonth}
        />
        <YAxis
          {...axisProps}
          width={48}
          allowDecimals={false}
          tickFormatter={formatTick}
        />
        <Tooltip
          cursor={{ fill: colors.background }}
          contentStyle={{ borderRadius: 12, borderColor: colors.border }}
          labelFormatter={formatMonth}
          formatter={amountMinor => [formatMoney(amountMinor, currency)]}
        />
        <Bar
          dataKey="amountMinor"
          fill={colors.primary}
          radius={[6, 6, 0, 0]}
          isAnimationActive={false}
        />
      </BarChart>
    </ResponsiveContainer>
  );
}
