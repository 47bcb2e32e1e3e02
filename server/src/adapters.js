import { systemClock } from './lib/dates.js';
import { createLogger } from './lib/logger.js';
import { createSmtpMailer } from './lib/smtpMailer.js';
import { createSocketPushSender } from './notifications/socketPushSender.js';
import { createHttpPaymentProvider } from './payments/httpPaymentProvider.js';

/** Builds the server's interfaces to the outside from its settings. */
export function createAdapters(config) {
  return {
    clock: systemClock,
    logger: createLogger(config.logLevel),
    mailer: createSmtpMailer(config),
    paymentProvider:
      config.paymentProvider &&
      createHttpPaymentProvider(config.paymentProvider),
    createPushSender: createSocketPushSender,
  };
}
