import { randomInt } from 'node:crypto';

const REFERENCE_PATTERN = /YW[\s.-]*(\d{4})[\s.-]*(\d{4})(?!\d)/i;

const formatReference = (firstGroup, secondGroup) =>
  `YW-${firstGroup}-${secondGroup}`;

/**
 * Digits can be read aloud in any language. They are random, so that a
 * mistyped reference is unlikely to be another payer's.
 */
export function generateTransferReference() {
  return formatReference(randomInt(1000, 10_000), randomInt(1000, 10_000));
}

/** Returns the reference within `text`, whatever its case and separators, or null. */
export function findTransferReference(text) {
  const match = REFERENCE_PATTERN.exec(text);
  return match && formatReference(match[1], match[2]);
}
