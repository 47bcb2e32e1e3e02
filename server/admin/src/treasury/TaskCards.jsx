import { Alert, Button } from '@mui/material';
import { useTranslate } from 'react-admin';
import { AlertTriangle, Repeat } from 'react-feather';
import { Link } from 'react-router-dom';
import { AttentionCard } from '../components/AttentionCard.jsx';
import { useApiQuery } from '../hooks/useApi.js';
import { buildListPath } from '../utils/buildPaths.js';

/** The payments that wait for staff, as cells of the enclosing grid. */
export const TaskCards = () => {
  const translate = useTranslate();
  const { data: tasks } = useApiQuery('payments/tasks');
  if (!tasks) {
    return null;
  }
  return (
    <>
      <AttentionCard
        icon={Repeat}
        count={tasks.waitingTransferCount}
        label="payments.waitingCount"
        to={buildListPath('payments', {
          method: 'transfer',
          status: 'pending',
        })}
      />
      <AttentionCard
        icon={AlertTriangle}
        count={tasks.reviewCount}
        label="payments.reviewCount"
        to="/payment-reviews"
      />
      {!tasks.hasPaymentMethod && (
        <Alert
          severity="warning"
          sx={{ gridColumn: '1 / -1', borderRadius: '16px' }}
        >
          {translate('transferAccounts.noMethod')}
          <Button
            component={Link}
            to="/transfer-accounts/create"
            color="inherit"
            sx={{ display: 'flex', width: 'fit-content', mt: 1 }}
            variant="outlined"
          >
            {translate('transferAccounts.create')}
          </Button>
        </Alert>
      )}
    </>
  );
};
