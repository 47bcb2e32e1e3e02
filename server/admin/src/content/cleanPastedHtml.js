/** Word writes a list as paragraphs that start with a literal bullet or number. */
function convertWordListItem(paragraph) {
  const marker = [...paragraph.querySelectorAll('[style]')].find(element =>
    /mso-list:\s*Ignore/i.test(element.getAttribute('style')),
  );
  const listTag = /^\s*\w+[.)]/.test(marker?.textContent ?? '') ? 'OL' : 'UL';
  marker?.remove();
  if (paragraph.previousElementSibling?.tagName !== listTag) {
    paragraph.before(document.createElement(listTag));
  }
  const listItem = document.createElement('li');
  paragraph.previousElementSibling.append(listItem);
  listItem.append(paragraph);
}

function readCellText(cell) {
  for (const element of cell.querySelectorAll('p, div, li, br, td')) {
    element.after(' ');
  }
  return cell.textContent.replace(/\s+/g, ' ').trim();
}

/** The app shows no tables, so each row becomes one paragraph. */
function convertTable(table) {
  const paragraphs = [...table.rows].map(row => {
    const paragraph = document.createElement('p');
    paragraph.textContent = [...row.cells]
      .map(readCellText)
      .filter(Boolean)
      .join(' · ');
    return paragraph;
  });
  table.replaceWith(...paragraphs);
}

/** Prepares pasted HTML. The editor's schema then drops its fonts, colours and classes. */
export function cleanPastedHtml(html) {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  for (const image of body.querySelectorAll(
    'img:not([src*="/media/images/"])',
  )) {
    image.remove();
  }
  body.querySelectorAll('table').forEach(convertTable);
  for (const paragraph of body.querySelectorAll('p')) {
    if (!paragraph.textContent.trim() && !paragraph.querySelector('img')) {
      paragraph.remove();
    } else if (/mso-list:\s*l\d/.test(paragraph.getAttribute('style'))) {
      convertWordListItem(paragraph);
    }
  }
  for (const heading of body.querySelectorAll('h1, h4, h5, h6')) {
    const supportedHeading = document.createElement(
      heading.tagName === 'H1' ? 'h2' : 'h3',
    );
    supportedHeading.append(...heading.childNodes);
    heading.replaceWith(supportedHeading);
  }
  return body.innerHTML;
}
