/** Applies `parsers[field](value, field)` to each field that `body` holds, and drops all others. */
export function parseFields(body, parsers) {
  return Object.fromEntries(
    Object.entries(parsers)
      .filter(([field]) => body[field] !== undefined)
      .map(([field, parse]) => [field, parse(body[field], field)]),
  );
}

/** The parser of a field that openapi.yaml validates completely. */
export const keepValue = value => value;
