import { useMemo } from 'react';

import { createPaymentGateway } from '../services/paymentGateway';
import { useApiClient } from './useApiClient';
import { useServiceOverrides } from './useServiceOverrides';
import { useStoredPayments } from './useStoredPayments';

/** @returns {import('../services/paymentGateway').PaymentGateway} */
export const usePaymentGateway = () => {
  const apiClient = useApiClient();
  const { paymentGateway } = useServiceOverrides();
  const { findPayment } = useStoredPayments();

  return useMemo(
    () =>
      paymentGateway ??
      createPaymentGateway({
        apiClient,
        getClientSecret: paymentId => findPayment(paymentId)?.clientSecret,
      }),
    [paymentGateway, apiClient, findPayment],
  );
};
