import { PHOTO_MAX_BYTES } from '../accounts/limits.js';
import {
  DONATION_AMOUNTS,
  PUBLIC_MESSAGE_MAX_LENGTH,
} from '../donations/limits.js';
import { CURRENCIES, XOF_PER_EUR } from '../lib/money.js';
import { MIN_PASSWORD_LENGTH } from '../lib/secrets.js';
import { MAX_MESSAGE_LENGTH } from '../messages/payloads.js';
import { getAvailableMethods } from '../payments/methods.js';
import { NAME_MAX_LENGTH } from '../payments/paymentRequests.js';
import { getFoundationDetails } from './repository.js';

const LIMITS = {
  publicMessageMaxLength: PUBLIC_MESSAGE_MAX_LENGTH,
  nameMaxLength: NAME_MAX_LENGTH,
  messageMaxLength: MAX_MESSAGE_LENGTH,
  passwordMinLength: MIN_PASSWORD_LENGTH,
  photoMaxBytes: PHOTO_MAX_BYTES,
};

export function registerConfigRoutes(router, context) {
  router.get('/config', async (request, response) => {
    const foundation = await getFoundationDetails(context.database);
    const methodsByCurrency = await getAvailableMethods(context);
    const currencyEntries = CURRENCIES.map(currency => [
      currency,
      { ...DONATION_AMOUNTS[currency], methods: methodsByCurrency[currency] },
    ]);
    response.json({
      foundationName: foundation.name,
      timeZone: context.config.timeZone,
      xofPerEur: XOF_PER_EUR,
      currencies: Object.fromEntries(currencyEntries),
      limits: LIMITS,
    });
  });
}
