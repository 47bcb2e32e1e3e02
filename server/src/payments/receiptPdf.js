import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { getTranslator } from '../lib/i18n.js';
import { BOLD_FONT, drawUserText, REGULAR_FONT } from '../lib/pdfText.js';
import { getFoundationDetails } from '../settings/repository.js';
import { createPaymentError } from './errorCodes.js';
import { buildReceiptContent } from './receiptContent.js';

const LOGO_PATH = fileURLToPath(
  new URL('../../public/logo.svg', import.meta.url),
);
const COLORS = {
  navy: '#0A3D62',
  tint: '#E3F4F7',
  text: '#111827',
  textMuted: '#5B6472',
  border: '#E5E7EB',
};
const MARGIN = 56;
const CONTENT_WIDTH = 483;
const LABEL_WIDTH = 150;

function drawHeader(document, logo, foundation) {
  const textX = MARGIN + 64;
  document.rect(0, 0, document.page.width, 10).fill(COLORS.navy);
  document.image(logo, MARGIN, MARGIN, { width: 48 });
  document.font(BOLD_FONT).fontSize(17).fillColor(COLORS.navy);
  document.text(foundation.name, textX, MARGIN + 4).moveDown(0.2);
  document.font(REGULAR_FONT).fontSize(9.5).fillColor(COLORS.textMuted);
  document.text(foundation.detailLines.join('\n').replaceAll('\r', ''), {
    lineGap: 2,
  });
  document.y = Math.max(document.y, MARGIN + 48);
}

function drawAmount(document, { title, amountLabel, amount }) {
  document.font(BOLD_FONT).fontSize(22).fillColor(COLORS.text);
  document.text(title, MARGIN, document.y + 36);
  const top = document.y + 16;
  document.roundedRect(MARGIN, top, CONTENT_WIDTH, 96, 14).fill(COLORS.tint);
  document.font(REGULAR_FONT).fontSize(11).fillColor(COLORS.textMuted);
  document.text(amountLabel, MARGIN, top + 20, { align: 'center' });
  document.font(BOLD_FONT).fontSize(30).fillColor(COLORS.navy);
  document.text(amount, MARGIN, top + 39, { align: 'center' });
  document.y = top + 104;
}

function drawRow(document, { label, value }) {
  const top = document.y + 12;
  document.font(REGULAR_FONT).fontSize(11).fillColor(COLORS.textMuted);
  document.text(label, MARGIN, top, { width: LABEL_WIDTH });
  document.fillColor(COLORS.text);
  drawUserText(document, value, {
    x: MARGIN + LABEL_WIDTH,
    y: top,
    width: CONTENT_WIDTH - LABEL_WIDTH,
  });
  document.y += 12;
  document.rect(MARGIN, document.y, CONTENT_WIDTH, 0.75).fill(COLORS.border);
}

function drawFooter(document, { thanks, notice }) {
  document.font(REGULAR_FONT).fontSize(11).fillColor(COLORS.text);
  document.text(thanks, MARGIN, document.y + 28).moveDown(0.6);
  document.fontSize(9.5).fillColor(COLORS.textMuted).text(notice);
}

/** Renders the receipt of a row of selectPaymentDetails, as `{ filename, content }`. */
export async function createReceiptFile(context, payment, language) {
  const { receiptNumber } = payment;
  if (!receiptNumber) {
    throw createPaymentError(
      'receipt_unavailable',
      `Payment ${payment.id} has status ${payment.status} and no receipt`,
    );
  }
  const t = getTranslator(language, 'payments');
  const { amount, rows } = buildReceiptContent(context, payment, language);
  const foundation = await getFoundationDetails(context.database);
  const logo = await sharp(LOGO_PATH, { density: 216 }).png().toBuffer();
  const title = t('receipt.title');

  const document = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    lang: language,
    info: { Title: `${title} ${receiptNumber}`, Author: foundation.name },
  });
  drawHeader(document, logo, foundation);
  drawAmount(document, {
    title,
    amountLabel: t(`receipt.amount.${payment.status}`),
    amount,
  });
  rows.forEach(row => drawRow(document, row));
  drawFooter(document, {
    thanks: t(`receipt.thanks.${payment.kind}`),
    notice: t('receipt.notice'),
  });
  document.end();
  return { filename: `${receiptNumber}.pdf`, content: await buffer(document) };
}
