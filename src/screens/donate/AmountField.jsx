import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { TextField } from '../../components/TextField';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { maxFontScales, typography } from '../../theme';
import { convertAmount } from '../../utils/convertAmount';
import { CURRENCY_SYMBOLS } from '../../utils/numberFormatters';

/** `amount` is the parseDonationAmount result of the field's text. */
export const AmountField = ({ amount, currency, config }) => {
  const { amountMinor, errorCode } = amount;
  const { t } = useTranslation('donations');
  const { language } = useLanguage();
  const { formatMoney } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const [{ value }, , { setValue }] = useField('amountText');
  const { minAmountMinor, maxAmountMinor } = config.currencies[currency];

  const message =
    errorCode &&
    getErrorMessage(errorCode, {
      minimum: formatMoney(minAmountMinor, currency),
      maximum: formatMoney(maxAmountMinor, currency),
    });
  const formatEquivalent = () => {
    const equivalent = convertAmount(amountMinor, currency, config.xofPerEur);
    return t('donate.equivalent', {
      amount: formatMoney(equivalent.amountMinor, equivalent.currency),
    });
  };
  const symbol = (
    <AppText aria-hidden variant="heading" color="textMuted">
      {CURRENCY_SYMBOLS[currency]}
    </AppText>
  );
  const isSymbolLeading = currency === 'EUR' && language === 'en';

  return (
    <TextField
      hideLabel
      label={t('donate.amount')}
      placeholder={t('donate.amountPlaceholder')}
      value={value}
      onChangeText={text => setValue(text)}
      error={errorCode === 'amount_required' ? undefined : message}
      hint={message ?? formatEquivalent()}
      inputMode={currency === 'EUR' ? 'decimal' : 'numeric'}
      returnKeyType="done"
      maxFontSizeMultiplier={maxFontScales.title}
      leading={isSymbolLeading && symbol}
      trailing={!isSymbolLeading && symbol}
      frameStyle={styles.frame}
      inputStyle={value ? styles.input : undefined}
    />
  );
};

const styles = StyleSheet.create({
  frame: { minHeight: 60 },
  input: {
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
  },
});
