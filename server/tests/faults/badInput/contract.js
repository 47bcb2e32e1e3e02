import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { OPENAPI_PATH } from '../../../src/lib/requestValidation.js';

const contract = parse(readFileSync(OPENAPI_PATH, 'utf8'));

function mergeSchemas(first, second) {
  const merged = { ...first, ...second };
  if (merged.properties) {
    merged.properties = { ...first.properties, ...second.properties };
    merged.required = [...(first.required ?? []), ...(second.required ?? [])];
  }
  return merged;
}

/** Returns `node` with every `$ref` and `allOf` replaced by what it stands for. */
function resolveNode(node) {
  if (Array.isArray(node)) {
    return node.map(resolveNode);
  }
  if (node === null || typeof node !== 'object') {
    return node;
  }
  if (node.$ref) {
    const keys = node.$ref.split('/').slice(1);
    return resolveNode(keys.reduce((parent, key) => parent[key], contract));
  }
  const { allOf = [], ...rest } = Object.fromEntries(
    Object.entries(node).map(([key, value]) => [key, resolveNode(value)]),
  );
  return [...allOf, rest].reduce(mergeSchemas);
}

/**
 * Lists each operation once per media type of its body. `fields` holds its
 * parameters and body properties as `{ name, in, schema, required }`.
 */
export function listOperations() {
  return Object.entries(resolveNode(contract.paths)).flatMap(
    ([path, { parameters: sharedParameters = [], ...operationByMethod }]) =>
      Object.entries(operationByMethod).flatMap(
        ([method, { parameters = [], requestBody }]) =>
          Object.entries(requestBody?.content ?? { '': { schema: {} } }).map(
            ([mediaType, { schema }]) => ({
              method: method.toUpperCase(),
              path,
              mediaType,
              fields: [
                ...sharedParameters,
                ...parameters,
                ...Object.entries(schema.properties ?? {}).map(
                  ([name, property]) => ({
                    name,
                    in: 'body',
                    schema: property,
                    required: schema.required?.includes(name),
                  }),
                ),
              ],
            }),
          ),
      ),
  );
}

const buildField = (location, name) => ({
  name,
  in: location,
  schema: { type: 'string' },
  required: true,
});

function buildWebOperation(method, path, { query = [], body = [] } = {}) {
  const pathNames = [...path.matchAll(/{(\w+)}/g)].map(([, name]) => name);
  return {
    method,
    path,
    mediaType: method === 'POST' ? 'application/x-www-form-urlencoded' : '',
    fields: [
      ...pathNames.map(name => buildField('path', name)),
      ...['language', ...query].map(name => buildField('query', name)),
      ...body.map(name => buildField('body', name)),
    ],
  };
}

/** The pages and files that openapi.yaml does not describe, in the same shape. */
export const WEB_OPERATIONS = [
  buildWebOperation('GET', '/web/projects/{id}'),
  buildWebOperation('GET', '/web/news/{id}'),
  buildWebOperation('GET', '/web/pages/{slug}'),
  buildWebOperation('GET', '/web/payments/{id}/return'),
  buildWebOperation('GET', '/web/notifications/{mailedKind}'),
  buildWebOperation('GET', '/web/unsubscribe/{mailedKind}', {
    query: ['token'],
  }),
  buildWebOperation('POST', '/web/unsubscribe/{mailedKind}', {
    query: ['token'],
  }),
  buildWebOperation('GET', '/web/erasure'),
  buildWebOperation('POST', '/web/erasure', { body: ['email'] }),
  buildWebOperation('GET', '/web/erasure/confirm', { query: ['id'] }),
  buildWebOperation('POST', '/web/erasure/confirm', {
    body: ['email', 'code'],
  }),
  buildWebOperation('GET', '/media/photos/{photoId}/large.webp'),
];
