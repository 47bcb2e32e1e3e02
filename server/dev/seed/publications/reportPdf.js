import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

const MARGIN = 56;
const BAR_WIDTH = 480;

function drawShare(document, [label, percent]) {
  document.fillColor('#111827').text(`${label}: ${percent}%`);
  const y = document.y + 4;
  document.roundedRect(MARGIN, y, BAR_WIDTH, 8, 4).fill('#E7EAEE');
  document
    .roundedRect(MARGIN, y, (BAR_WIDTH * percent) / 100, 8, 4)
    .fill('#0B7285');
  document.moveDown(2);
}

export function renderReportPdf({ title, periodLabel, summary, shares }) {
  const document = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    info: { Title: title },
  });
  document.rect(0, 0, document.page.width, 190).fill('#0A3D62');
  document
    .fillColor('#FFFFFF')
    .font('Helvetica-Bold')
    .fontSize(30)
    .text(title, MARGIN, 90);
  document.font('Helvetica').fontSize(14).text(`Yiriwa · ${periodLabel}`);
  document
    .fillColor('#111827')
    .text(summary, MARGIN, 230, { lineGap: 5 })
    .moveDown(2);
  document
    .font('Helvetica-Bold')
    .fontSize(18)
    .text('Where the money went')
    .moveDown();
  document.font('Helvetica').fontSize(12);
  shares.forEach(share => drawShare(document, share));
  document.end();
  return buffer(document);
}
