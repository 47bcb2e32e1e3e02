import sanitizeHtml from 'sanitize-html';
import { createFieldError } from '../lib/errors.js';
import { findImageId } from './uploadedFiles.js';

const TEXT_BLOCK_TAGS = ['p', 'div', 'h2', 'h3'];

// lib/richText.js relies on src being the first attribute, and a path.
function transformImage(tagName, { src, alt }) {
  const imageId = findImageId(src);
  return {
    tagName,
    attribs: imageId
      ? { src: `/media/images/${imageId}/large.webp`, ...(alt && { alt }) }
      : {},
  };
}

// A relative link, such as a footnote's, leads nowhere in the app.
function transformLink(tagName, { href }) {
  return URL.canParse(href)
    ? { tagName, attribs: { href } }
    : { tagName: 'span', attribs: {} };
}

// Google Docs wraps a whole document in <b style="font-weight:normal">.
function transformBold(tagName, { style = '' }) {
  return {
    tagName: /font-weight:\s*normal/.test(style) ? 'span' : 'strong',
    attribs: {},
  };
}

function isEmptyElement({ tag, attribs, text, mediaChildren }) {
  if (tag === 'img') {
    return !attribs.src;
  }
  return (
    TEXT_BLOCK_TAGS.includes(tag) && !text.trim() && mediaChildren.length === 0
  );
}

const OPTIONS = {
  allowedTags: [
    ...TEXT_BLOCK_TAGS,
    'strong',
    'em',
    'u',
    's',
    'a',
    'ul',
    'ol',
    'li',
    'blockquote',
    'br',
    'hr',
    'img',
  ],
  allowedAttributes: { a: ['href'], img: ['src', 'alt'], ol: ['start'] },
  allowedSchemes: ['http', 'https', 'mailto', 'tel'],
  allowProtocolRelative: false,
  nonTextTags: [
    'script',
    'style',
    'textarea',
    'option',
    'noscript',
    'head',
    'title',
    'xml',
  ],
  transformTags: {
    a: transformLink,
    b: transformBold,
    i: 'em',
    h1: 'h2',
    h4: 'h3',
    h5: 'h3',
    h6: 'h3',
    td: 'div',
    th: 'div',
    img: transformImage,
  },
  exclusiveFilter: isEmptyElement,
};

/** Keeps structure, emphasis, links and uploaded images, and removes all styling. */
export function sanitizeRichText(html) {
  return sanitizeHtml(html.normalize('NFC'), OPTIONS).trim();
}

export function parseRichText(html, field) {
  const sanitizedHtml = sanitizeRichText(html);
  if (!sanitizedHtml) {
    throw createFieldError(
      field,
      'required',
      `${field} must hold text or an uploaded image`,
    );
  }
  return sanitizedHtml;
}
