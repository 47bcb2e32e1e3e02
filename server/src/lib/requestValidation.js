import { fileURLToPath } from 'node:url';
import OpenApiValidator from 'express-openapi-validator';

export const OPENAPI_PATH = fileURLToPath(
  new URL('../../openapi.yaml', import.meta.url),
);

// Express 5 parses `request.query` on every read, which would discard the
// validator's defaults and type coercion.
function storeParsedQuery(request, response, next) {
  Object.defineProperty(request, 'query', {
    value: request.query,
    writable: true,
  });
  next();
}

export function createValidationMiddleware({ validateResponses }) {
  return [
    storeParsedQuery,
    ...OpenApiValidator.middleware({
      apiSpec: OPENAPI_PATH,
      ajvFormats: { mode: 'full' },
      validateRequests: { allErrors: true },
      validateResponses,
      // authentication.js enforces `security`: the validator would answer a
      // database outage with 401, which signs users out.
      validateSecurity: false,
      // Each upload route reads its own file, with its own size limit.
      fileUploader: false,
    }),
  ];
}
