import { getFoundationDetails } from '../settings/repository.js';
import { compileTemplate } from './templates.js';

const renderMailHtml = compileTemplate(
  new URL('templates/mail.hbs', import.meta.url),
);

const formatLink = link => link && `${link.label}: ${link.url}`;

/**
 * Sends a mail in the foundation's layout, as HTML and plain text. Call it from
 * a job. All content is plain text: `highlight` is a code or an amount, `rows`
 * are `{ label, value }`, and `action` and `footerLink` are `{ label, url }`.
 */
export async function sendMail(
  { database, mailer },
  { to, attachments, headers, ...content },
) {
  const {
    subject,
    paragraphs,
    highlight,
    rows = [],
    action,
    footerLink,
  } = content;
  const foundation = await getFoundationDetails(database);
  const textBlocks = [
    ...paragraphs,
    highlight,
    rows.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    formatLink(action),
    [foundation.name, ...foundation.detailLines].join('\n'),
    formatLink(footerLink),
  ];
  await mailer.send({
    to,
    subject,
    attachments,
    headers,
    replyTo: foundation.contactEmail ?? undefined,
    text: textBlocks.filter(Boolean).join('\n\n'),
    html: renderMailHtml({ ...content, foundation }),
  });
}
