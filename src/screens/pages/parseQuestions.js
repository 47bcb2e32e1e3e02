const HEADING_PATTERN = /<h[23]>(.*?)<\/h[23]>/;
// Sanitised HTML escapes no other entity.
const ENTITIES = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&nbsp;': '\u00a0',
};

const convertToText = html =>
  html
    .replace(/<[^>]*>/g, '')
    .replace(/&\w+;/g, entity => ENTITIES[entity] ?? entity)
    .trim();

/**
 * Splits sanitised HTML at its headings into `{ introHtml, entries }`. Returns null
 * unless there are several headings and each of them is a question.
 */
export const parseQuestions = html => {
  const [introHtml, ...parts] = html.split(HEADING_PATTERN);
  const entries = [];
  for (let index = 0; index < parts.length; index += 2) {
    entries.push({
      question: convertToText(parts[index]),
      answerHtml: parts[index + 1],
    });
  }
  const isQuestionList =
    entries.length > 1 &&
    entries.every(({ question }) => question.endsWith('?'));
  return isQuestionList ? { introHtml: introHtml.trim(), entries } : null;
};
