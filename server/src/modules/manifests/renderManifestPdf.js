import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { buildManifestText, formatTimestamp } from './buildManifestText.js';

// The standard PDF fonts cover only Windows-1252, which lacks the letters of names such as Nguyễn.
const { resolve } = createRequire(import.meta.url);
const REGULAR_FONT = resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');
const BOLD_FONT = resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf');

const COLORS = { text: '#1A1A1A', secondary: '#495565', accent: '#C2410C', rule: '#D5DAE1' };
const STRIPE_COLOR = '#F4F6F8';
const MARGINS = { top: 44, right: 40, bottom: 60, left: 40 };
const FOOTER_OFFSET = 46;
const PEOPLE_COLUMN_WIDTHS = [30, '*', 54, 94, 128, 102];
const BODY_FONT_SIZE = 8.5;

// A line break in a typed value would make its row taller than a page.
const collapseWhitespace = (text) => text.replace(/\s+/g, ' ');

function drawHeading(document, heading, title) {
  document.font('bold').fontSize(10).fillColor(COLORS.accent).text(heading.toUpperCase());
  document.fontSize(20).fillColor(COLORS.text).text(collapseWhitespace(title)).moveDown(0.4);
}

function drawOrderDetails(document, orderDetails) {
  document.font('regular').fontSize(9);
  document.table({
    defaultStyle: { border: false, padding: [2, 0] },
    columnStyles: [
      { width: 100, textColor: COLORS.secondary },
      { width: '*', textColor: COLORS.text },
    ],
    data: orderDetails.map((cells) => cells.map(collapseWhitespace)),
  });
  document.moveDown();
}

function getPeopleRowStyle(rowIndex) {
  if (rowIndex === 0) {
    return { backgroundColor: COLORS.text, textColor: 'white', font: { src: 'bold' } };
  }
  return rowIndex % 2 === 0 ? { backgroundColor: STRIPE_COLOR } : {};
}

async function drawPeople(document, columnTitles, people) {
  document.font('regular').fontSize(BODY_FONT_SIZE);
  const table = document.table({
    headerRows: 1,
    defaultStyle: { border: [0, 0, 0.5, 0], borderColor: COLORS.rule, padding: [4.5, 5] },
    columnStyles: PEOPLE_COLUMN_WIDTHS,
    rowStyles: getPeopleRowStyle,
  });
  // Text layout is synchronous and slow, so other requests run between rows.
  for (const cells of [columnTitles, ...people]) {
    await yieldToEventLoop();
    table.row(cells.map(collapseWhitespace));
  }
  table.end();
}

function drawFooters(document, { title, notice, printedAt }) {
  const pageCount = document.bufferedPageRange().count;
  document.font('regular').fontSize(7.5);

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    document.switchToPage(pageIndex);
    const top = document.page.height - FOOTER_OFFSET;
    // An explicit height keeps text below the bottom margin from starting a new page.
    const box = { width: document.page.contentWidth, height: 10, ellipsis: true };
    document
      .fillColor(COLORS.secondary)
      .text(collapseWhitespace(title), MARGINS.left, top, { ...box, width: box.width - 100 })
      .text(`Page ${pageIndex + 1} of ${pageCount}`, MARGINS.left, top, { ...box, align: 'right' })
      .text(notice, MARGINS.left, top + 11, box)
      .text(`As of ${printedAt}`, MARGINS.left, top + 11, { ...box, align: 'right' });
  }
}

export async function renderManifestPdf(manifest, now) {
  const { title, opportunity } = manifest;
  const { heading, notice, orderDetails, columnTitles, people } = buildManifestText(manifest);
  const document = new PDFDocument({
    size: 'LETTER',
    margins: MARGINS,
    bufferPages: true,
    lang: 'en-US',
    info: { Title: `${heading}: ${title}`, CreationDate: now },
  });
  document.registerFont('regular', REGULAR_FONT).registerFont('bold', BOLD_FONT);

  drawHeading(document, heading, title);
  drawOrderDetails(document, orderDetails);
  await drawPeople(document, columnTitles, people);
  drawFooters(document, { title, notice, printedAt: formatTimestamp(now, opportunity.timeZone) });
  document.end();
  return buffer(document);
}
