const MATCH_START = '\u0002';
const MATCH_END = '\u0003';
const MATCH_PATTERN = new RegExp(`${MATCH_START}(.*?)${MATCH_END}`);

/** The `ts_headline` options whose output `parseSegments` reads. */
export const HEADLINE_OPTIONS = `HighlightAll=true, StartSel=${MATCH_START}, StopSel=${MATCH_END}`;

/** Splits a headline into `{ text, isMatch }` runs, so that clients never parse markup. */
export function parseSegments(headline) {
  return headline
    .split(MATCH_PATTERN)
    .map((text, index) => ({ text, isMatch: index % 2 === 1 }))
    .filter(({ text }) => text !== '');
}

/** Returns the segments of an excerpt, with an ellipsis for each word that was cut. */
export function parseExcerpt({ excerpt, isStartCut, isEndCut }) {
  const withStart = isStartCut
    ? excerpt.replace(/^[\p{L}\p{N}]*[\s\p{P}]*/u, '…')
    : excerpt;
  return parseSegments(
    isEndCut ? withStart.replace(/[\s\p{P}]*[\p{L}\p{N}]*$/u, '…') : withStart,
  );
}
