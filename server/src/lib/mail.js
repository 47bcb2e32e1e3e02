import { getFoundationDetails } from '../settings/repository.js';
import { getTranslator } from './i18n.js';
import { compileTemplate } from './templates.js';

const renderMailHtml = compileTemplate(
  new URL('templates/mail.hbs', import.meta.url),
);

function renderMailText(content) {
  const { paragraphs, highlight, rows = [], action, footerLink } = content;
  const { language, foundation } = content;
  const t = getTranslator(language, 'common');
  const formatRow = ({ label, value }) => label + t('labelSeparator') + value;
  const formatLink = link =>
    link && formatRow({ label: link.label, value: link.url });
  return [
    ...paragraphs,
    highlight,
    rows.map(formatRow).join('\n'),
    formatLink(action),
    [foundation.name, ...foundation.detailLines].join('\n'),
    formatLink(footerLink),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/**
 * Sends a mail in the foundation's layout, as HTML and plain text. Call it from
 * a job. All content is plain text: `highlight` is a code or an amount, `rows`
 * are `{ label, value }`, and `action` and `footerLink` are `{ label, url }`.
 */
export async function sendMail(
  { database, mailer },
  { to, attachments, headers, ...content },
) {
  const foundation = await getFoundationDetails(database);
  await mailer.send({
    to,
    subject: content.subject,
    attachments,
    headers,
    replyTo: foundation.contactEmail ?? undefined,
    text: renderMailText({ ...content, foundation }),
    html: renderMailHtml({ ...content, foundation }),
  });
}
