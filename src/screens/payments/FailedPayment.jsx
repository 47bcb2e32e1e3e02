import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StateView } from '../../components/StateView';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';

export const FailedPayment = ({ payment }) => {
  const { t } = useTranslation('donations');
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  useAnnouncement(t('status.failedTitle'));

  // The payment refills the form, which is empty if the app was killed during checkout.
  const returnToForm = () =>
    payment.kind === 'donation'
      ? navigation.popTo('Tabs', {
          screen: 'Donate',
          params: { failedPayment: payment },
        })
      : navigation.popTo('Membership');

  return (
    <StateView
      icon="x-circle"
      tone="danger"
      title={t('status.failedTitle')}
      message={t('status.failedMessage', {
        amount: formatMoney(payment.amountMinor, payment.currency),
      })}
      action={{
        label: t('common:actions.retry'),
        size: 'regular',
        onPress: returnToForm,
      }}
    />
  );
};
