import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { FormikProvider } from 'formik';
import { createRef, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { configKeys } from '../../hooks/useConfig';
import { usePaymentGateway } from '../../hooks/usePaymentGateway';
import { useSession } from '../../hooks/useSession';
import { PaymentSheet } from '../payments/PaymentSheet';
import { WaitingTransfers } from '../transfers/WaitingTransfers';
import { AmountCard } from './AmountCard';
import { buildDonationRequest, parseDonationAmount } from './donationValues';
import { DonorCard } from './DonorCard';
import { PayButton } from './PayButton';
import { TargetCard } from './TargetCard';
import { useDonationForm } from './useDonationForm';
import { useDonationTarget } from './useDonationTarget';

const TEXT_FIELD_NAMES = ['guestName', 'guestEmail', 'publicMessage'];

const scrollToTop = scrollRef =>
  scrollRef.current.scrollTo({ y: 0, animated: false });

export const DonationForm = ({ header, config }) => {
  const { t } = useTranslation('donations');
  const queryClient = useQueryClient();
  const paymentGateway = usePaymentGateway();
  const { isSignedIn } = useSession();
  const scrollRef = useRef(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [inputRefs] = useState(() =>
    Object.fromEntries(TEXT_FIELD_NAMES.map(name => [name, createRef()])),
  );

  const { formik, hasPaymentFailed, trackPayment } = useDonationForm({
    config,
    onSubmit: () => {
      Keyboard.dismiss();
      setIsSheetVisible(true);
    },
  });
  const { values } = formik;
  const amount = parseDonationAmount(values, config);
  const target = useDonationTarget(values.projectId, projectId =>
    formik.setFieldValue('projectId', projectId),
  );

  // The notice of a failed payment is at the top of the form.
  useFocusEffect(
    useCallback(() => {
      if (hasPaymentFailed) {
        scrollToTop(scrollRef);
      }
    }, [hasPaymentFailed]),
  );

  const focusFirstError = errors => {
    const fieldName = TEXT_FIELD_NAMES.find(name => errors[name]);
    inputRefs[fieldName]?.current?.focus();
  };

  const submitForm = async () => {
    await formik.submitForm();
    focusFirstError(await formik.validateForm());
  };

  // A refused amount or project means that the cached limits or project are out of date.
  const showFieldErrors = fieldErrors => {
    formik.setErrors(fieldErrors);
    focusFirstError(fieldErrors);
    if (fieldErrors.amountMinor) {
      queryClient.invalidateQueries({ queryKey: configKeys.all });
    }
    if (fieldErrors.projectId) {
      target.query.refetch();
      scrollToTop(scrollRef);
    }
  };

  const createIntent = ({ amountMinor, currency, projectId, ...details }) =>
    paymentGateway.createIntent(
      'donation',
      amountMinor,
      currency,
      projectId,
      details,
    );

  return (
    <FormikProvider value={formik}>
      <Screen
        header={header}
        scrollRef={scrollRef}
        footer={
          <PayButton
            amountMinor={amount.amountMinor}
            currency={values.currency}
            disabled={!target.isResolved}
            onPress={submitForm}
          />
        }
      >
        {hasPaymentFailed && (
          <Notice tone="danger" message={t('donate.paymentFailed')} />
        )}
        <WaitingTransfers />
        <TargetCard target={target} />
        <AmountCard amount={amount} config={config} />
        <DonorCard config={config} inputRefs={inputRefs} />
      </Screen>
      <PaymentSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        amountMinor={amount.amountMinor ?? 0}
        description={target.project?.title ?? t('common:generalFund')}
        request={buildDonationRequest(values, {
          amountMinor: amount.amountMinor,
          projectId: target.project?.id ?? null,
          isSignedIn,
        })}
        createIntent={createIntent}
        onStart={paymentId => {
          trackPayment(paymentId);
          scrollToTop(scrollRef);
        }}
        onFieldErrors={showFieldErrors}
      />
    </FormikProvider>
  );
};
