import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { listenOnLoopback } from './listenOnLoopback';

class StubResponse {
  constructor(status, body, headers) {
    Object.assign(this, { status, body, headers });
  }
}

/** A string or Buffer `body` is sent as it is; any other value as JSON. */
export const buildResponse = (status, body, headers = {}) =>
  new StubResponse(status, body, headers);

export const buildErrorResponse = (status, code, fieldErrors) =>
  buildResponse(status, { code, message: code, fieldErrors });

export const buildPage = (items, nextCursor = null) => ({ items, nextCursor });

/** A route that answers only once `resolve(response)` is called. */
export const createDeferredResponse = () => {
  let resolve;
  const promise = new Promise(resolvePromise => {
    resolve = resolvePromise;
  });
  return Object.assign(promise, { resolve });
};

const readRequest = async incoming => {
  const url = new URL(incoming.url, 'http://127.0.0.1');
  const body = await text(incoming).catch(() => '');
  const isJson = incoming.headers['content-type']?.includes('json');
  return {
    route: `${incoming.method} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    headers: incoming.headers,
    body: isJson && body ? JSON.parse(body) : body,
  };
};

const writeResponse = (outgoing, { status, body = '', headers }) => {
  if (typeof body === 'string' || Buffer.isBuffer(body)) {
    outgoing.writeHead(status, headers).end(body);
    return;
  }
  outgoing
    .writeHead(status, { 'Content-Type': 'application/json', ...headers })
    .end(JSON.stringify(body));
};

/**
 * An HTTP server for one test. `routes` maps 'GET /path' to a JSON body, a
 * buildResponse() result, a promise of either, or a function of the request
 * ({ query, headers, body }) that returns one. Other routes answer 404.
 */
export const startStubServer = async (routes = {}) => {
  const handlers = { 'GET /health/live': { status: 'ok' }, ...routes };
  const requests = [];

  const { url } = await listenOnLoopback(
    createServer(async (incoming, outgoing) => {
      const request = await readRequest(incoming);
      requests.push(request);
      const handler =
        handlers[request.route] ?? buildErrorResponse(404, 'not_found');
      const result = await (typeof handler === 'function'
        ? handler(request)
        : handler);
      writeResponse(
        outgoing,
        result instanceof StubResponse ? result : buildResponse(200, result),
      );
    }),
  );

  return {
    url,
    setRoutes: nextRoutes => Object.assign(handlers, nextRoutes),
    getRequests: route => requests.filter(request => request.route === route),
  };
};
