/**
 * Lists the words that break across lines or leave the window sideways, in the
 * whole scrollable content. Runs in the page.
 */
export const findTextDefects = () => {
  // A line may break at a space or a hyphen, and an address or a bank code anywhere.
  const WORD_PATTERN = /[^ \n\-–/]+/g;
  const IDENTIFIER_PATTERN = /@|^[A-Z]{2}[A-Z\d.]{9,}$/;

  const isClippedByDesign = element =>
    element !== null &&
    (getComputedStyle(element).textOverflow === 'ellipsis' ||
      getComputedStyle(element).overflowX === 'auto' ||
      isClippedByDesign(element.parentElement));

  const describeDefect = (textNode, { 0: word, index }) => {
    const range = new Range();
    range.setStart(textNode, index);
    range.setEnd(textNode, index + word.length);
    const fragments = [...range.getClientRects()].filter(({ width }) => width);
    const lineCount = new Set(fragments.map(({ top }) => top)).size;
    if (lineCount > 1 && !IDENTIFIER_PATTERN.test(word)) {
      return `"${word}" breaks across lines in "${textNode.data.slice(0, 40)}"`;
    }
    const isOutside = fragments.some(
      ({ left, right }) => left < 0 || right > innerWidth,
    );
    return (
      isOutside &&
      !isClippedByDesign(textNode.parentElement) &&
      `"${word}" leaves the window in "${textNode.data.slice(0, 40)}"`
    );
  };

  const defects = [...document.body.querySelectorAll('*')]
    .flatMap(element => [...element.childNodes])
    .filter(node => node.nodeType === Node.TEXT_NODE)
    .flatMap(textNode =>
      [...textNode.data.matchAll(WORD_PATTERN)].map(match =>
        describeDefect(textNode, match),
      ),
    );
  return [...new Set(defects.filter(Boolean))];
};
