import compression from 'compression';
import cookieParser from 'cookie-parser';
import express from 'express';
import helmet from 'helmet';
import { createAuthenticationMiddleware } from './authentication.js';
import { createErrorHandler } from './lib/errorHandler.js';
import { createError } from './lib/errors.js';
import { createRequestLogger } from './lib/logger.js';
import { createValidationMiddleware } from './lib/requestValidation.js';
import { registerStaticFiles } from './lib/staticFiles.js';
import { refuseOversizedBody } from './lib/uploads.js';
import { sendErrorPage } from './lib/webPages.js';
import { registerApiRoutes, registerWebRoutes } from './routes.js';

const BODY_LIMIT = '100kb';
const STAFF_BODY_LIMIT = '1mb';

function createSecurityHeaders({ publicUrl }) {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:', new URL(publicUrl).origin],
        upgradeInsecureRequests: publicUrl.startsWith('https:') ? [] : null,
      },
    },
  });
}

function createWebRouter(context) {
  const router = express.Router();
  router.use(express.urlencoded({ limit: BODY_LIMIT }));
  registerWebRoutes(router, context);
  router.use(() => {
    throw createError('not_found', 'Page not found');
  });
  router.use(createErrorHandler(context.logger, sendErrorPage));
  return router;
}

// A webhook's signature covers the exact bytes that were sent.
function storeRawBody(request, response, rawBody) {
  request.rawBody = rawBody;
}

function requireRevalidation(request, response, next) {
  response.setHeader('Cache-Control', 'no-cache');
  next();
}

/**
 * `context` holds `{ config, database, clock, logger, mailer, paymentProvider,
 * pushSender, io }`, and is the first argument of every service.
 * `extraMiddleware` runs before every route.
 */
export function createApp(
  context,
  { validateResponses = false, extraMiddleware = [] } = {},
) {
  const { config, logger } = context;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.use(
    createRequestLogger(logger),
    createSecurityHeaders(config),
    refuseOversizedBody,
    compression(),
    ...extraMiddleware,
  );

  registerStaticFiles(app, config);
  app.use('/web', createWebRouter(context));

  app.use('/staff', cookieParser(), express.json({ limit: STAFF_BODY_LIMIT }));
  app.use(express.json({ limit: BODY_LIMIT, verify: storeRawBody }));
  app.use(requireRevalidation);
  app.use(createValidationMiddleware({ validateResponses }));
  app.use(createAuthenticationMiddleware(context));
  registerApiRoutes(app, context);

  app.use(
    createErrorHandler(logger, (apiError, request, response) =>
      response.json(apiError.toJSON()),
    ),
  );
  return app;
}
