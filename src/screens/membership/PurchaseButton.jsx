import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useFormatters } from '../../hooks/useFormatters';
import { useMembershipService } from '../../hooks/useMembership';
import { useSession } from '../../hooks/useSession';
import { PaymentSheet } from '../payments/PaymentSheet';
import { usePaymentBlocker } from '../payments/usePaymentBlocker';

/** The end date that `plan` would give, and the button that pays for it. */
export const PurchaseButton = ({ plan, isRenewal, onStart }) => {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const { formatMoney, formatLongDate } = useFormatters();
  const { isSignedIn } = useSession();
  const membership = useMembershipService();
  const blocker = usePaymentBlocker(plan.currency);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!isSignedIn) {
    return (
      <Button
        label={t('membership.signInToJoin')}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }

  const validity = t('membership.validUntil', {
    date: formatLongDate(plan.endDateIfPaidToday),
  });
  const amount = formatMoney(plan.priceMinor, plan.currency);

  return (
    <>
      <AppText
        variant="small"
        color={blocker ? 'warning' : 'textMuted'}
        align="center"
      >
        {blocker ?? validity}
      </AppText>
      <Button
        label={t(isRenewal ? 'membership.renewFor' : 'membership.joinFor', {
          amount,
        })}
        disabled={Boolean(blocker)}
        onPress={() => setIsSheetOpen(true)}
      />
      <PaymentSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        amountMinor={plan.priceMinor}
        description={plan.name}
        request={{ planId: plan.id, currency: plan.currency }}
        createIntent={paymentDetails =>
          isRenewal
            ? membership.renew(paymentDetails)
            : membership.join(plan.id, paymentDetails)
        }
        onStart={onStart}
      />
    </>
  );
};
