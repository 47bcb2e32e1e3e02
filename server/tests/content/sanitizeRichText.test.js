import { expect, it } from 'vitest';
import {
  parseRichText,
  sanitizeRichText,
} from '../../src/content/sanitizeRichText.js';

const IMAGE_PATH = '/media/images/11111111-2222-4333-8444-555555555555';

it.each([
  [
    'a script',
    '<p onclick="run()">Text</p><script>run()</script>',
    '<p>Text</p>',
  ],
  ['a script link', '<a href="javascript:run()">Text</a>', '<a>Text</a>'],
  ['a footnote link', '<p>Text<a href="#_ftn1">[1]</a></p>', '<p>Text[1]</p>'],
  [
    'an image on another host',
    '<p>Text</p><img src="https://example.org/pixel.png">',
    '<p>Text</p>',
  ],
  [
    'a paragraph that held only such an image',
    '<p>Text</p><p><img src="file:///clip.png"></p>',
    '<p>Text</p>',
  ],
  [
    "Word's markup",
    '<style>p{}</style><!--[if gte mso 9]><xml>x</xml><![endif]--><p class=MsoNormal><b><span style="font-family:Calibri">Eau</span></b><o:p></o:p></p><p class=MsoNormal><o:p>&nbsp;</o:p></p>',
    '<p><strong>Eau</strong></p>',
  ],
  [
    "Google Docs' wrapper",
    '<b style="font-weight:normal;" id="docs-internal-guid-1"><p dir="ltr">Eau</p></b>',
    '<p>Eau</p>',
  ],
])('removes %s', (description, html, expectedHtml) => {
  expect(sanitizeRichText(html)).toBe(expectedHtml);
});

it('keeps headings, lists, quotations and links', () => {
  const html =
    '<h2>A</h2><ul><li><p><em>B</em></p></li></ul><blockquote><p><a href="https://example.org">C</a></p></blockquote>';
  expect(sanitizeRichText(html)).toBe(html);
});

it('stores an uploaded image by its path, with src first', () => {
  const html = `<p><img alt="Well" width="9" src="https://yiriwa.example${IMAGE_PATH}/medium.webp"></p>`;
  expect(sanitizeRichText(html)).toBe(
    `<p><img src="${IMAGE_PATH}/large.webp" alt="Well" /></p>`,
  );
});

it('refuses a text of which nothing remains', () => {
  expect(() => parseRichText('<p>&nbsp;</p>', 'body')).toThrow(
    'body must hold text',
  );
});
