import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ReceiptPdfButtons } from './ReceiptPdfButtons';

const getNextStep = ({ id, kind, status, underReview }, t) => {
  if (status === 'pending') {
    return {
      label: t('receipt.followPayment'),
      routeName: 'PaymentStatus',
      params: { paymentId: id },
    };
  }
  if (status !== 'succeeded' || underReview) {
    return null;
  }
  return kind === 'donation'
    ? { label: t('receipt.seeWall'), routeName: 'DonationWall' }
    : { label: t('receipt.seeCard'), routeName: 'MemberCard' };
};

export const ReceiptActions = ({ payment }) => {
  const { t } = useTranslation('donations');
  const navigation = useNavigation();
  const { receiptNumber, payerEmail } = payment;
  const nextStep = getNextStep(payment, t);

  return (
    <>
      {receiptNumber && <ReceiptPdfButtons payment={payment} />}
      {receiptNumber && payerEmail && (
        <AppText variant="small" color="textMuted" align="center">
          {t('receipt.mailedTo', { email: payerEmail })}
        </AppText>
      )}
      {nextStep && (
        <Button
          variant="link"
          label={nextStep.label}
          onPress={() =>
            navigation.navigate(nextStep.routeName, nextStep.params)
          }
        />
      )}
    </>
  );
};
