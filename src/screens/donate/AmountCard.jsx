import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { CurrencyControl } from '../payments/CurrencyControl';
import { AmountField } from './AmountField';
import { formatAmountInput } from './donationValues';

export const AmountCard = ({ amount, config }) => {
  const { t } = useTranslation('donations');
  const formatters = useFormatters();
  const { values, setValues } = useFormikContext();
  const { currency } = values;
  const presets = config.currencies[currency].presetAmountsMinor;
  const selectedIndex = presets.indexOf(amount.amountMinor);
  const formatPreset =
    currency === 'EUR' ? formatters.formatMoney : formatters.formatAmount;

  // With no preset at `presetIndex`, the typed text is kept and parsed in `nextCurrency`.
  const selectAmount = (nextCurrency, presetIndex) => {
    const preset =
      config.currencies[nextCurrency].presetAmountsMinor[presetIndex];
    setValues({
      ...values,
      currency: nextCurrency,
      amountText: preset
        ? formatAmountInput(preset, nextCurrency, formatters)
        : values.amountText,
    });
  };

  return (
    <Card>
      <SectionHeader title={t('donate.amount')}>
        <CurrencyControl
          value={currency}
          onChange={nextCurrency => selectAmount(nextCurrency, selectedIndex)}
        />
      </SectionHeader>
      <View
        role="radiogroup"
        aria-label={t('donate.presets')}
        style={styles.presets}
      >
        {presets.map((preset, index) => (
          <Chip
            key={preset}
            variant="tile"
            label={formatPreset(preset, currency)}
            accessibilityLabel={formatters.formatMoney(preset, currency)}
            selected={index === selectedIndex}
            onPress={() => selectAmount(currency, index)}
            style={styles.preset}
          />
        ))}
      </View>
      <AmountField amount={amount} currency={currency} config={config} />
    </Card>
  );
};

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: { flexGrow: 1, minWidth: 54 },
});
