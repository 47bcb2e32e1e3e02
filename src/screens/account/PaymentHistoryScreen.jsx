import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/SegmentedControl';
import { useMyPayments } from '../../hooks/usePaymentHistory';
import { getPaymentPurpose } from '../../utils/getPaymentPurpose';
import { PaymentList } from './PaymentList';
import { PaymentRow } from './PaymentRow';

const FILTERS = ['all', 'donation', 'membership'];

export const PaymentHistoryScreen = () => {
  const { t } = useTranslation('accounts');
  const [filter, setFilter] = useState('all');
  const query = useMyPayments(filter === 'all' ? undefined : filter);

  return (
    <PaymentList
      title={t('payments.title')}
      query={query}
      header={
        <SegmentedControl
          label={t('payments.filterLabel')}
          options={FILTERS.map(value => ({
            value,
            label: t(`payments.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      }
      empty={{
        icon: 'file-text',
        title: t(`payments.empty.${filter}`),
        message: t('payments.emptyMessage'),
      }}
      renderItem={({ item }) => (
        <PaymentRow
          payment={item}
          title={t(`payments.kinds.${item.kind}`)}
          details={getPaymentPurpose(item, t)}
        />
      )}
    />
  );
};
