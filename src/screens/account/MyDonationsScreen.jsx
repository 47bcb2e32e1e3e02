import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { useMyDonations } from '../../hooks/usePaymentHistory';
import { getPaymentPurpose } from '../../utils/getPaymentPurpose';
import { PaymentList } from './PaymentList';
import { PaymentRow } from './PaymentRow';
import { YearlyTotal } from './YearlyTotal';

export const MyDonationsScreen = ({ navigation }) => {
  const { t } = useTranslation('accounts');
  const query = useMyDonations();

  return (
    <PaymentList
      title={t('donations.title')}
      query={query}
      header={query.data?.length > 0 && <YearlyTotal />}
      empty={{
        icon: 'heart',
        title: t('payments.empty.donation'),
        message: t('donations.emptyMessage'),
        action: {
          label: t('donations.donate'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Donate' }),
        },
      }}
      renderItem={({ item }) => (
        <PaymentRow
          payment={item}
          paymentId={item.paymentId}
          title={getPaymentPurpose(item, t) ?? t('payments.kinds.donation')}
          details={item.anonymous && t('common:anonymous')}
        >
          {item.publicMessage ? (
            <AppText variant="small" color="textBody">
              {t('donations.message', { message: item.publicMessage })}
            </AppText>
          ) : null}
        </PaymentRow>
      )}
    />
  );
};
