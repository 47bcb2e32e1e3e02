import { once } from 'node:events';
import { systemClock } from '../../src/lib/dates.js';
import { generateToken } from '../../src/lib/secrets.js';
import { createProviderApp } from './app.js';
import {
  createCheckoutSessions,
  generateWebhookSecret,
} from './checkoutSessions.js';

const INITIAL_API_STATE = { isAvailable: true, delayMs: 0, requestCount: 0 };

/**
 * Starts the other side of the provider protocol on loopback. Tests drive it
 * through the functions of createCheckoutSessions, and simulate an outage by
 * setting `apiState.isAvailable` or `apiState.delayMs`.
 */
export async function startFakeProvider({
  port = 0,
  clock = systemClock,
} = {}) {
  const apiKey = generateToken();
  const webhookSecret = generateWebhookSecret();
  const apiState = { ...INITIAL_API_STATE };
  const sessions = createCheckoutSessions({ clock, webhookSecret });
  const app = createProviderApp({ sessions, apiKey, apiState });
  const httpServer = app.listen(port, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    ...sessions,
    apiState,
    settings: {
      PAYMENT_PROVIDER_URL: `http://127.0.0.1:${httpServer.address().port}`,
      PAYMENT_PROVIDER_API_KEY: apiKey,
      PAYMENT_WEBHOOK_SECRET: webhookSecret,
    },
    reset() {
      sessions.clearSessions();
      Object.assign(apiState, INITIAL_API_STATE);
    },
    async stop() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
