import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';
import {
  createDonation,
  createMembershipPayment,
} from '../fixtures/payments.js';
import { createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

function requestReceipt(payment, language = 'en') {
  return server.api.get(`/payments/${payment.id}/receipt`).set({
    'X-Client-Secret': payment.clientSecret,
    'Accept-Language': language,
  });
}

async function readPdfText(bytes) {
  const { text } = await extractText(new Uint8Array(bytes), {
    mergePages: true,
  });
  return text.replace(/\s+/g, ' ');
}

async function fetchReceiptText(payment, language) {
  const response = await requestReceipt(payment, language)
    .expect(200)
    .expect('Content-Type', 'application/pdf');
  return readPdfText(response.body);
}

describe('the receipt PDF', () => {
  it('holds a West African name and a French amount intact', async () => {
    const payment = await createDonation(server, {
      payerName: 'Ɗemba Kɔnɛ',
      amountMinor: 125_000,
    });
    const text = await fetchReceiptText(payment, 'fr');
    expect(text).toContain('Ɗemba Kɔnɛ');
    expect(text).toContain('1 250,00 €');
    expect(text).toContain(payment.receiptNumber);
  });

  // Extraction returns the words as drawn, from left to right.
  it.each([
    ['Arabic', 'محمد عمر', 'عمر محمد'],
    ['N’Ko', 'ߞߊߙߊ ߡߏߙߌ', 'ߡߏߙߌ ߞߊߙߊ'],
  ])(
    'writes a name in %s from right to left',
    async (_, payerName, expectedText) => {
      const payment = await createDonation(server, { payerName });
      expect(await fetchReceiptText(payment)).toContain(expectedText);
    },
  );

  it('shows francs without decimals', async () => {
    const payment = await createDonation(server, {
      currency: 'XOF',
      amountMinor: 25_000,
    });
    expect(await fetchReceiptText(payment)).toContain('25,000 F CFA');
  });

  it('names the foundation and claims no tax status', async () => {
    await server.database('foundation_settings').update({
      legalName: 'Fondation Yiriwa',
      address: '12 rue Carnot\r\nDakar',
      registrationNumber: 'NINEA 0012345',
    });
    const text = await fetchReceiptText(await createDonation(server));
    expect(text).toContain(
      'Fondation Yiriwa 12 rue Carnot Dakar NINEA 0012345',
    );
    expect(text).toContain('It is not a tax receipt.');
  });

  it('names the plan of a membership', async () => {
    const user = await createUser(server);
    const payment = await createMembershipPayment(server, { userId: user.id });
    expect(await fetchReceiptText(payment, 'fr')).toContain(
      'Formule Annuelle standard',
    );
  });

  it('states a refund', async () => {
    const payment = await createDonation(server, { status: 'refunded' });
    expect(await fetchReceiptText(payment)).toContain('Refunded €25.00');
  });

  it.each(['pending', 'failed'])(
    'does not exist for a %s payment',
    async status => {
      const response = await requestReceipt(
        await createDonation(server, { status }),
      ).expect(409);
      expect(response.body.code).toBe('receipt_unavailable');
    },
  );
});

describe('the receipt mail', () => {
  it('goes to the payer in the language of the payment, with the PDF', async () => {
    const payment = await createDonation(server, { language: 'fr' });
    await server.runJobs();
    const [mail] = server.sentMail;
    expect(mail).toMatchObject({
      to: payment.payerEmail,
      subject: `Votre reçu ${payment.receiptNumber}`,
    });
    expect(await readPdfText(mail.attachments[0].content)).toContain(
      'Reçu de paiement',
    );
  });

  it.each([
    ['en', 'Type: Donation'],
    ['fr', 'Nature\u00a0: Don'],
  ])('punctuates its text part in %s', async (language, expectedRow) => {
    await createDonation(server, { language });
    await server.runJobs();
    expect(server.sentMail[0].text).toContain(expectedRow);
  });

  it('keeps markup in a name as text', async () => {
    await createDonation(server, { payerName: '<b>Awa</b>' });
    await server.runJobs();
    expect(server.sentMail[0].html).toContain('&lt;b&gt;Awa&lt;/b&gt;');
  });
});
