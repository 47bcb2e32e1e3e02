/** Uses non-breaking hyphens, so that a reference within a sentence stays on one line. */
export const formatInlineReference = ({ transferReference }) =>
  transferReference.replace(/-/g, '\u2011');
