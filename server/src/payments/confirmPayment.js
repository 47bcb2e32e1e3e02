import { consumeRateLimit } from '../lib/rateLimits.js';
import { PROVIDER_METHODS, requirePaymentProvider } from './methods.js';
import { describePayment } from './receiptContent.js';
import { updatePayment } from './repository.js';

const CHECKOUT_RATE_LIMIT = {
  name: 'checkout',
  points: 15,
  durationSeconds: 60,
};

async function createCheckout(context, payment) {
  const { database, config } = context;
  const { id, amountMinor, currency, method, language } = payment;
  const paymentProvider = requirePaymentProvider(context);
  await consumeRateLimit(database, CHECKOUT_RATE_LIMIT, id);
  const { providerRef, checkoutUrl } =
    await paymentProvider.createCheckoutSession({
      paymentId: id,
      amountMinor,
      currency,
      method,
      description: describePayment(payment, language),
      locale: language,
      returnUrl: `${config.publicUrl}/web/payments/${id}/return?language=${language}`,
      webhookUrl: `${config.publicUrl}/webhooks/payments`,
    });
  await updatePayment(database, id, { providerRef, checkoutUrl });
  return checkoutUrl;
}

/** Starts collecting a row of selectPaymentDetails. It never settles the payment. */
export async function confirmPayment(context, payment) {
  const { status, method } = payment;
  if (status !== 'pending' || !PROVIDER_METHODS.includes(method)) {
    return { status };
  }
  return {
    status,
    checkoutUrl:
      payment.checkoutUrl ?? (await createCheckout(context, payment)),
  };
}
