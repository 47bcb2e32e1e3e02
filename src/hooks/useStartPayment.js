import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { buildAccountKey } from '../api/queryKeys';
import { useAdapters } from './useAdapters';
import { usePaymentGateway } from './usePaymentGateway';
import { useSession } from './useSession';
import { useStoredPayments } from './useStoredPayments';

/**
 * A mutation that creates a payment with `createIntent(paymentDetails)`, stores it
 * and confirms it. It resolves with `{ paymentId, status, checkoutUrl }`.
 *
 * An identical request by the same payer keeps its idempotency key until its payment
 * leaves the pending status, so that a retry cannot charge twice.
 */
export const useStartPayment = createIntent => {
  const { generateId } = useAdapters();
  const queryClient = useQueryClient();
  const paymentGateway = usePaymentGateway();
  const { addPayment, findPayment } = useStoredPayments();
  const { user } = useSession();
  const attemptsRef = useRef(new Map());

  const getAttempt = request => {
    const attempts = attemptsRef.current;
    const fingerprint = JSON.stringify([user?.id, request]);
    const attempt = attempts.get(fingerprint);
    const isFinished =
      attempt?.paymentId &&
      findPayment(attempt.paymentId)?.status !== 'pending';
    if (!attempt || isFinished) {
      attempts.set(fingerprint, { idempotencyKey: generateId() });
    }
    return attempts.get(fingerprint);
  };

  return useMutation({
    mutationFn: async request => {
      const attempt = getAttempt(request);
      const { paymentId, clientSecret } = await createIntent({
        ...request,
        idempotencyKey: attempt.idempotencyKey,
      });
      attempt.paymentId = paymentId;
      // Stored before checkout opens: the system may kill the app behind the browser.
      await addPayment({
        paymentId,
        clientSecret,
        method: request.method,
        status: 'pending',
        startedAtMs: Date.now(),
      });
      return { paymentId, ...(await paymentGateway.confirm(paymentId)) };
    },
    onSuccess: () => {
      // The user's history lists pending payments too.
      queryClient.invalidateQueries({ queryKey: buildAccountKey() });
    },
  });
};
