import { useNavigation, useRoute } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useAccountRules } from '../../hooks/useAccountRules';
import { useFormatters } from '../../hooks/useFormatters';
import { isPaidStatus } from '../../hooks/usePayment';
import { usePaymentDefaults } from '../../hooks/usePaymentDefaults';
import { useSession } from '../../hooks/useSession';
import { useStoredPaymentStatus } from '../../hooks/useStoredPayments';
import {
  buildInitialValues,
  buildValuesFromPayment,
  createDonationValidator,
} from './donationValues';

/**
 * The donation's Formik state. It applies the route's `projectId` and `failedPayment`,
 * and is cleared only by a paid payment or a sign-out.
 */
export const useDonationForm = ({ config, onSubmit }) => {
  const navigation = useNavigation();
  const { projectId, failedPayment } = useRoute().params ?? {};
  const formatters = useFormatters();
  const accountRules = useAccountRules();
  const { isSignedIn } = useSession();
  const { currency } = usePaymentDefaults();
  const [paymentId, setPaymentId] = useState(null);
  const paymentStatus = useStoredPaymentStatus(paymentId);
  const wasSignedInRef = useRef(isSignedIn);

  const formik = useFormik({
    initialValues: buildInitialValues(currency, config, formatters),
    validateOnMount: true,
    validate: createDonationValidator({
      limits: config.limits,
      accountRules,
      isSignedIn,
    }),
    onSubmit: async () => onSubmit(),
  });
  const { resetForm, setFieldValue, setValues, validateForm } = formik;

  const clearForm = useCallback(() => {
    resetForm({ values: buildInitialValues(currency, config, formatters) });
    setPaymentId(null);
  }, [resetForm, currency, config, formatters]);

  useEffect(() => {
    if (isPaidStatus(paymentStatus)) {
      clearForm();
    }
  }, [paymentStatus, clearForm]);

  useEffect(() => {
    if (wasSignedInRef.current !== isSignedIn) {
      wasSignedInRef.current = isSignedIn;
      (isSignedIn ? validateForm : clearForm)();
    }
  }, [isSignedIn, validateForm, clearForm]);

  // A param is cleared once applied, so that the same one can be sent again.
  useEffect(() => {
    if (projectId !== undefined) {
      setFieldValue('projectId', projectId);
      navigation.setParams({ projectId: undefined });
    }
  }, [projectId, setFieldValue, navigation]);

  useEffect(() => {
    if (failedPayment) {
      // A form that started this payment still holds it, exactly as it was typed.
      if (failedPayment.id !== paymentId) {
        setValues(buildValuesFromPayment(failedPayment, formatters));
        setPaymentId(failedPayment.id);
      }
      navigation.setParams({ failedPayment: undefined });
    }
  }, [failedPayment, paymentId, setValues, formatters, navigation]);

  return {
    formik,
    hasPaymentFailed: paymentStatus === 'failed',
    trackPayment: setPaymentId,
  };
};
