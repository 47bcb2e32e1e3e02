import { resources } from './resources';

/** The translation keys of an error code or field error code, in lookup order. */
export const buildErrorKeys = code => [
  ...Object.keys(resources.en).map(namespace => `${namespace}:errors.${code}`),
  `errors:${code}`,
  `errors:fields.${code}`,
];
