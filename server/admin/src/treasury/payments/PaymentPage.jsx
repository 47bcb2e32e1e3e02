import { Alert, Box, Card, Link, Stack, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import { Link as RouterLink, useParams } from 'react-router-dom';
import { gradientStyle } from '../../components/gradientStyle.js';
import { AutoGrid, Columns, Page, Section } from '../../components/Page.jsx';
import { QueryView } from '../../components/StateView.jsx';
import { StatusTag } from '../../components/Tag.jsx';
import { useApiQuery } from '../../hooks/useApi.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { getPurpose } from '../paymentChoices.js';
import { PaymentActions } from './PaymentActions.jsx';
import { PaymentHistory } from './PaymentHistory.jsx';

const PaymentSummary = ({ payment }) => {
  const translate = useTranslate();
  const { formatMoney } = useFormatters();
  return (
    <Card sx={{ ...gradientStyle, p: 3 }}>
      <Stack
        direction="row"
        sx={{ gap: 1.5, alignItems: 'center', flexWrap: 'wrap' }}
      >
        <Typography sx={{ fontSize: { xs: 24, sm: 32 }, fontWeight: 800 }}>
          {formatMoney(payment.amountMinor, payment.currency)}
        </Typography>
        <StatusTag status={payment.status} />
      </Stack>
      <Typography>
        {translate(`payments.kinds.${payment.kind}`)} ·{' '}
        {getPurpose(payment, translate)}
      </Typography>
    </Card>
  );
};

const PaymentDetails = ({ payment }) => {
  const translate = useTranslate();
  const { formatMoney } = useFormatters();
  const { userId, payerName } = payment;
  const formatAmount = amountMinor =>
    amountMinor > 0 && formatMoney(amountMinor, payment.currency);
  const valueByName = {
    payer: userId ? (
      <Link component={RouterLink} to={`/members/${userId}/show`}>
        {payerName}
      </Link>
    ) : (
      (payerName ??
      translate(payment.anonymized ? 'payments.erased' : 'common.anonymous'))
    ),
    email: payment.payerEmail,
    method: translate(`payments.methods.${payment.method}`),
    reference: payment.transferReference ?? payment.providerRef,
    senderPhone: payment.senderPhone,
    transactionId: payment.transactionId,
    receiptNumber: payment.receiptNumber,
    requested: formatAmount(payment.requestedMinor),
    refunded: formatAmount(payment.refundedMinor),
    wallName:
      payment.kind === 'donation' &&
      (payment.displayName ?? translate('common.anonymous')),
    publicMessage: payment.publicMessage,
  };
  return (
    <Section>
      <AutoGrid rowGap={2}>
        {Object.entries(valueByName)
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <Box key={name} component="dl" sx={{ m: 0 }}>
              <Typography component="dt" variant="body2" color="textSecondary">
                {translate(`payments.details.${name}`)}
              </Typography>
              <Typography
                component="dd"
                sx={{ fontWeight: 600, overflowWrap: 'anywhere' }}
              >
                {value}
              </Typography>
            </Box>
          ))}
      </AutoGrid>
    </Section>
  );
};

export const PaymentPage = () => {
  const translate = useTranslate();
  const query = useApiQuery(`payments/${useParams().id}`);
  return (
    <Page title="payments.detailTitle" backTo="/payments">
      <QueryView query={query}>
        {payment => (
          <>
            {payment.reviewReason && (
              <Alert severity="warning" sx={{ borderRadius: '16px' }}>
                {translate(`review.explanations.${payment.reviewReason}`)}
              </Alert>
            )}
            <Columns aside={<PaymentActions payment={payment} />}>
              <PaymentSummary payment={payment} />
              <PaymentDetails payment={payment} />
            </Columns>
            <PaymentHistory payment={payment} />
          </>
        )}
      </QueryView>
    </Page>
  );
};
