import { createRequire } from 'node:module';
import createBidi from 'bidi-js';

const bidi = createBidi();

const resolveFont = fontPath =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/${fontPath}.ttf`);

// The standard PDF fonts lack letters of West African names, such as Ɗ and ɛ.
export const REGULAR_FONT = resolveFont('inter/400Regular/Inter_400Regular');
export const BOLD_FONT = resolveFont('inter/700Bold/Inter_700Bold');

const RIGHT_TO_LEFT_SCRIPTS = [
  {
    pattern: /\p{sc=Nko}/u,
    font: resolveFont('noto-sans-nko/400Regular/NotoSansNKo_400Regular'),
  },
  {
    pattern: /\p{sc=Arabic}|[،؛؟]/u,
    font: resolveFont('noto-sans-arabic/700Bold/NotoSansArabic_700Bold'),
  },
];

// A run is a word in one script, or one other character.
const RUN_PATTERN =
  /(?:(?!\p{N})[\p{sc=Arabic}\p{sc=Nko}\p{M}\u0640])+|[\p{sc=Latin}\p{M}]+|./gu;
const LINE_HEIGHT = 18;
const ASCENT_RATIO = 0.8;

const findScript = text =>
  RIGHT_TO_LEFT_SCRIPTS.find(({ pattern }) => pattern.test(text));

function measureRuns(document, text) {
  const levels = bidi.getEmbeddingLevels(text);
  const visualOrder = bidi.getReorderedIndices(text, levels);
  const mirroredCharacters = bidi.getMirroredCharactersMap(text, levels.levels);
  return [...text.matchAll(RUN_PATTERN)].map(({ 0: run, index }) => {
    const font = findScript(run)?.font ?? BOLD_FONT;
    return {
      text: mirroredCharacters.get(index) ?? run,
      font,
      width: document.font(font).widthOfString(run),
      visualIndex: visualOrder.indexOf(index),
    };
  });
}

function wrapRuns(runs, maxWidth) {
  const lines = [[]];
  let lineWidth = 0;
  for (const run of runs) {
    if (lineWidth + run.width > maxWidth && run.text !== ' ') {
      lines.push([]);
      lineWidth = 0;
    }
    lines.at(-1).push(run);
    lineWidth += run.width;
  }
  return lines;
}

function drawLine(document, runs, { rightX, baselineY }) {
  let x = runs.reduce((leftX, run) => leftX - run.width, rightX);
  runs.sort((first, second) => first.visualIndex - second.visualIndex);
  for (const { text, font, width } of runs) {
    document
      .font(font)
      .text(text, x, baselineY, { baseline: 'alphabetic', lineBreak: false });
    x += width;
  }
}

/**
 * Draws one paragraph of users' text, bold and right-aligned, and moves
 * `document.y` below it. pdfkit shapes a right-to-left word, but has no font
 * fallback and does not reorder words.
 */
export function drawUserText(document, userText, { x, y, width }) {
  const text = userText.replace(/[\t\r\n]+/g, ' ');
  document.font(BOLD_FONT);
  if (!findScript(text)) {
    document.text(text, x, y, { width, align: 'right' });
    return;
  }
  const firstLineHeight = document.currentLineHeight();
  const lines = wrapRuns(measureRuns(document, text), width);
  lines.forEach((runs, index) =>
    drawLine(document, runs, {
      rightX: x + width,
      baselineY: y + ASCENT_RATIO * firstLineHeight + index * LINE_HEIGHT,
    }),
  );
  document.y = y + firstLineHeight + (lines.length - 1) * LINE_HEIGHT;
}
