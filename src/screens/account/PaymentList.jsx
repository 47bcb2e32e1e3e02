import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { getPaymentDate } from '../../utils/getPaymentDate';

/** A screen that lists payments by month. The other props reach PagedList. */
export const PaymentList = ({ title, ...listProps }) => {
  const { formatMonth } = useFormatters();
  return (
    <Screen header={<Header title={title} />} scroll={false}>
      <PagedList
        grouped
        getSectionTitle={payment =>
          formatMonth(getPaymentDate(payment), { capitalize: true })
        }
        {...listProps}
      />
    </Screen>
  );
};
