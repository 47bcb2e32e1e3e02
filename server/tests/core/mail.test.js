import { afterAll, describe, expect, it } from 'vitest';
import { startMailCatcher } from '../../dev/mailCatcher/index.js';
import { sendMail } from '../../src/lib/mail.js';
import { createSmtpMailer } from '../../src/lib/smtpMailer.js';
import { useTestServer } from '../support/useTestServer.js';

const mailCatcher = await startMailCatcher();
const server = useTestServer({
  adapters: {
    mailer: createSmtpMailer({
      smtpUrl: mailCatcher.smtpUrl,
      mailFrom: 'no-reply@example.org',
    }),
  },
});
afterAll(() => mailCatcher.stop());

async function deliverMail(overrides) {
  await sendMail(server.context, {
    to: 'awa@example.org',
    language: 'fr',
    subject: 'Reçu',
    paragraphs: [],
    ...overrides,
  });
  return mailCatcher.messages.at(-1);
}

describe('sendMail over SMTP', () => {
  it('delivers non-ASCII text intact', async () => {
    const message = await deliverMail({ paragraphs: ['Merci, Ɗemba Kɔnɛ'] });

    expect(message).toMatchObject({
      subject: 'Reçu',
      text: expect.stringContaining('Merci, Ɗemba Kɔnɛ'),
    });
  });

  it('escapes markup in the HTML part', async () => {
    const message = await deliverMail({ paragraphs: ['<b>Awa</b>'] });

    expect(message.html).toContain('&lt;b&gt;Awa&lt;/b&gt;');
  });

  it('carries the foundation details', async () => {
    await server.database('foundation_settings').update({
      legalName: 'Fondation Yiriwa',
      registrationNumber: 'W691234567',
    });

    const message = await deliverMail();

    expect(message.text).toContain('Fondation Yiriwa\nW691234567');
  });

  it('shows the mail on the catcher page', async () => {
    await deliverMail({ subject: 'Votre code' });

    const response = await fetch(mailCatcher.inboxUrl);

    expect(await response.text()).toContain('Votre code');
  });
});
