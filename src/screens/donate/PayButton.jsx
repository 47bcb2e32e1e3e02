import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useFormatters } from '../../hooks/useFormatters';
import { usePaymentBlocker } from '../payments/usePaymentBlocker';

/** `amountMinor` is undefined while the typed amount is invalid. */
export const PayButton = ({ amountMinor, currency, disabled, onPress }) => {
  const { t } = useTranslation('donations');
  const { formatMoney } = useFormatters();
  const blocker = usePaymentBlocker(currency);
  const amount = amountMinor && formatMoney(amountMinor, currency);

  return (
    <>
      {blocker && (
        <AppText variant="label" color="warning" align="center">
          {blocker}
        </AppText>
      )}
      <Button
        icon={amount && 'lock'}
        label={amount ? t('donate.payAmount', { amount }) : t('donate.pay')}
        disabled={disabled || !amount || Boolean(blocker)}
        onPress={onPress}
      />
    </>
  );
};
