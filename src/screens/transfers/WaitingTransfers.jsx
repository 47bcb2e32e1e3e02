import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useFormatters } from '../../hooks/useFormatters';
import { usePayment } from '../../hooks/usePayment';
import {
  useStoredTransferIds,
  useWaitingMembershipTransfers,
} from '../../hooks/useTransfer';
import { formatInlineReference } from './formatInlineReference';

/** `payment` is undefined until it has loaded. */
const WaitingTransferRow = ({ paymentId, payment }) => {
  const { t } = useTranslation('treasury');
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  return (
    <ListRow
      icon="clock"
      tone="warning"
      title={t('waiting.title')}
      subtitle={
        payment
          ? `${formatMoney(payment.amountMinor, payment.currency)} · ${formatInlineReference(payment)}`
          : t('waiting.open')
      }
      onPress={() => navigation.navigate('TransferInstructions', { paymentId })}
    />
  );
};

const StoredTransferRow = ({ paymentId }) => (
  <WaitingTransferRow
    paymentId={paymentId}
    payment={usePayment(paymentId).data}
  />
);

/** The waiting transfers started on this phone. */
export const WaitingTransfers = () => {
  const paymentIds = useStoredTransferIds();
  return (
    paymentIds.length > 0 && (
      <RowGroup>
        {paymentIds.map(paymentId => (
          <StoredTransferRow key={paymentId} paymentId={paymentId} />
        ))}
      </RowGroup>
    )
  );
};

export const WaitingMembershipTransfers = () => {
  const { data: payments = [] } = useWaitingMembershipTransfers();
  return (
    payments.length > 0 && (
      <RowGroup>
        {payments.map(payment => (
          <WaitingTransferRow
            key={payment.id}
            paymentId={payment.id}
            payment={payment}
          />
        ))}
      </RowGroup>
    )
  );
};
