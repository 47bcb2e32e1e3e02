import { pino } from 'pino';
import { pinoHttp } from 'pino-http';

// Serializers are allowlists: headers, queries, client addresses and the
// `detail` of a PostgreSQL error all hold secrets or personal data.
const serializers = {
  err: error => ({
    type: error.constructor?.name,
    code: error.code,
    stack: error.stack ?? error.message,
    causeCode: error.cause?.code,
  }),
  req: request => ({ method: request.method, path: request.url.split('?')[0] }),
  res: response => ({ status: response.statusCode }),
};

export function createLogger(level, destination) {
  return pino({ level, serializers }, destination);
}

export function createRequestLogger(logger) {
  return pinoHttp({ logger, serializers, wrapSerializers: false });
}
