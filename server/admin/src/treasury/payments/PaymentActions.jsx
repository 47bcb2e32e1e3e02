import { Button, Stack } from '@mui/material';
import { useTranslate } from 'react-admin';
import { Award, Check, CornerUpLeft, Download, UserX, X } from 'react-feather';
import { buildApiUrl } from '../../api/requestApi.js';
import { ActionButton } from '../../components/ActionButton.jsx';
import { MoneyInput } from '../../components/Money.jsx';
import { Section } from '../../components/Page.jsx';
import { useFormatters } from '../../hooks/useFormatters.js';
import { PastDateInput } from '../SharedInputs.jsx';

/** `name` selects the texts under `paymentActions`, and `segment` the route. */
const PaymentAction = ({ payment, name, segment = name, ...buttonProps }) => (
  <ActionButton
    label={`paymentActions.${name}.label`}
    message={`paymentActions.${name}.message`}
    successMessage={`paymentActions.${name}.done`}
    path={`payments/${payment.id}/${segment}`}
    {...buttonProps}
  />
);

const TransferActions = ({ payment }) => (
  <>
    <PaymentAction
      payment={payment}
      name="receive"
      icon={Check}
      variant="contained"
      defaultValues={{ amountMinor: payment.amountMinor }}
    >
      <MoneyInput
        source="amountMinor"
        label="paymentActions.receive.amount"
        currency={payment.currency}
      />
      <PastDateInput label="paymentActions.receive.date" />
    </PaymentAction>
    {payment.status === 'pending' && (
      <PaymentAction payment={payment} name="cancel" icon={X} />
    )}
  </>
);

const ReviewActions = ({ payment }) => {
  const buildProps = resolution => ({
    payment,
    name: resolution,
    segment: 'review',
    body: { resolution },
  });
  return (
    <>
      {payment.reviewReason === 'underpaid' && payment.userId && (
        <PaymentAction
          {...buildProps('grant')}
          icon={Award}
          variant="contained"
        />
      )}
      <PaymentAction {...buildProps('dismiss')} icon={Check} />
    </>
  );
};

const RefundAction = ({ payment }) => {
  const { formatMoney } = useFormatters();
  const amount = formatMoney(
    payment.amountMinor - payment.refundedMinor,
    payment.currency,
  );
  const props = {
    payment,
    segment: 'refund',
    icon: CornerUpLeft,
    color: 'error',
    messageArgs: { amount },
  };
  return ['transfer', 'cash'].includes(payment.method) ? (
    <PaymentAction {...props} name="recordRefund">
      <PastDateInput label="paymentActions.recordRefund.date" />
    </PaymentAction>
  ) : (
    <PaymentAction {...props} name="refund" />
  );
};

export const PaymentActions = ({ payment }) => {
  const translate = useTranslate();
  const actions = [
    payment.method === 'transfer' && !payment.paidAt && (
      <TransferActions key="transfer" payment={payment} />
    ),
    payment.reviewReason && <ReviewActions key="review" payment={payment} />,
    payment.receiptNumber && (
      <Button
        key="receipt"
        variant="outlined"
        startIcon={<Download size={18} />}
        href={buildApiUrl(`payments/${payment.id}/receipt`)}
      >
        {translate('payments.downloadReceipt')}
      </Button>
    ),
    payment.status === 'succeeded' && (
      <RefundAction key="refund" payment={payment} />
    ),
    !payment.userId && (payment.payerName || payment.payerEmail) && (
      <PaymentAction
        key="erase"
        payment={payment}
        name="erase"
        segment="erase-payer"
        icon={UserX}
        color="error"
        variant="text"
      />
    ),
  ].filter(Boolean);
  return (
    actions.length > 0 && (
      <Section>
        <Stack spacing={1} useFlexGap>
          {actions}
        </Stack>
      </Section>
    )
  );
};
