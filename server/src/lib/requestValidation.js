import { fileURLToPath } from 'node:url';
import OpenApiValidator from 'express-openapi-validator';

export const OPENAPI_PATH = fileURLToPath(
  new URL('../../openapi.yaml', import.meta.url),
);

// Express 5 parses `request.query` on every read, which would discard the
// validator's defaults and type coercion. An empty parameter counts as absent.
function storeParsedQuery(request, response, next) {
  const entries = Object.entries(request.query).filter(
    ([, value]) => value !== '',
  );
  Object.defineProperty(request, 'query', {
    value: Object.fromEntries(entries),
    writable: true,
  });
  next();
}

// openapi.yaml lists no HEAD operation. Node still omits the response's body.
function treatHeadAsGet(request, response, next) {
  if (request.method === 'HEAD') {
    request.method = 'GET';
  }
  next();
}

export function createValidationMiddleware({ validateResponses }) {
  return [
    storeParsedQuery,
    treatHeadAsGet,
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
