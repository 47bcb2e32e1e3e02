import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StateView } from '../../components/StateView';
import { useMembership, useMembershipPlans } from '../../hooks/useMembership';
import { usePaymentDefaults } from '../../hooks/usePaymentDefaults';
import { useStoredPaymentStatus } from '../../hooks/useStoredPayments';
import { CurrencyControl } from '../payments/CurrencyControl';
import { WaitingMembershipTransfers } from '../transfers/WaitingTransfers';
import { MembershipBenefits } from './MembershipBenefits';
import { PlanList } from './PlanList';
import { PurchaseButton } from './PurchaseButton';

export const MembershipScreen = ({ navigation }) => {
  const { t } = useTranslation('accounts');
  const [currency, setCurrency] = useState(usePaymentDefaults().currency);
  const [chosenPlanId, setChosenPlanId] = useState(null);
  const [paymentId, setPaymentId] = useState(null);
  const paymentStatus = useStoredPaymentStatus(paymentId);
  const plansQuery = useMembershipPlans(currency);
  const { data: membership } = useMembership();

  const isRenewal = Boolean(membership) && membership.status !== 'none';
  const plans = plansQuery.data ?? [];
  const plan =
    plans.find(({ id }) => id === (chosenPlanId ?? membership?.planId)) ??
    plans[0];
  const header = <Header title={t('membership.title')} />;

  // The Receipt returns here, where another pay button would invite a second payment.
  if (paymentStatus === 'succeeded') {
    return (
      <Screen header={header}>
        <StateView
          icon="check"
          tone="success"
          title={t('membership.paidTitle')}
          message={t('membership.paidMessage')}
          action={{
            label: t('membership.showCard'),
            size: 'regular',
            onPress: () => navigation.popTo('MemberCard'),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      onRefresh={plansQuery.refetch}
      footer={
        plan && (
          <PurchaseButton
            plan={plan}
            isRenewal={isRenewal}
            onStart={setPaymentId}
          />
        )
      }
    >
      <WaitingMembershipTransfers />
      {paymentStatus === 'pending' && (
        <Notice
          tone="warning"
          icon="clock"
          message={t('membership.pendingPayment')}
          action={{
            label: t('membership.followPayment'),
            onPress: () => navigation.navigate('PaymentStatus', { paymentId }),
          }}
        />
      )}
      {(plan || !plansQuery.isError) && (
        <MembershipBenefits isRenewal={isRenewal} />
      )}
      <SectionHeader title={t('membership.choosePlan')}>
        <CurrencyControl value={currency} onChange={setCurrency} />
      </SectionHeader>
      <PlanList
        query={plansQuery}
        selectedPlan={plan}
        onSelect={setChosenPlanId}
      />
    </Screen>
  );
};
