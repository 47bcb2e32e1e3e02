import { listFiles } from './scanSources';

const listTexts = node =>
  typeof node === 'string' ? [node] : Object.values(node).flatMap(listTexts);

const loadTexts = language =>
  ['src/i18n', 'server/src/locales']
    .flatMap(directory => listFiles(`${directory}/${language}`, /\.json$/))
    .flatMap(filePath => listTexts(require(filePath)));

const findTexts = (language, pattern) =>
  loadTexts(language).filter(text => pattern.test(text));

test('French has a no-break space before ? ! : ; and inside guillemets', () => {
  expect(findTexts('fr', /[^\u00A0\u202F][?!:;»]|«[^\u00A0\u202F]/)).toEqual(
    [],
  );
});

test.each(['en', 'fr'])('%s uses typographic quotes and ellipses', language => {
  expect(findTexts(language, /['"]|\.{3}/)).toEqual([]);
});
