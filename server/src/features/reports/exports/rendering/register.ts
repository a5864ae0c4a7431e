import { buffer } from 'node:stream/consumers';

import type { Figures } from '@lesson-tracker/domain/schemas/reports';
import PdfDocument from 'pdfkit';

import { sharp } from '../../../files/conversion/sharp';
import { getPreviewPath, THUMBNAIL_NAME } from '../../../files/storage-paths';
import { getScopeDates } from '../names';
import type { ClassRecord } from './class-records';
import { FIGURE_COLUMNS } from './figure-columns';
import { DEFAULT_FONT_PATHS } from './pdf-fonts';
import { drawParagraphs, measureParagraphs, type Paragraph, PDF_COLORS } from './pdf-text';
import {
  describeClass,
  describeEvidence,
  describePlan,
  describeResources,
  MAX_THUMBNAIL_COUNT,
} from './register-cells';
import { type ExportSource, formatLongDate } from './source';

// Lengths are in points, on A4.
const MARGIN = 36;
const CONTENT_WIDTH = 523;
const CONTENT_BOTTOM = 790;
const FOOTER_TOP = 802;
const PAGE_NUMBER_WIDTH = 70;
const PADDING = 5;
const HEADING_HEIGHT = 20;
const FIGURE_GRID = { columnCount: 6, rowHeight: 31 };
const THUMBNAIL = { width: 60, height: 45, gap: 3, columnCount: 2, pixelsPerPoint: 4 };

const EVIDENCE_COLUMN = { title: 'Evidence', offset: 390, width: 133, describeCell: describeEvidence };
const COLUMNS = [
  { title: 'Class', offset: 0, width: 122, describeCell: describeClass },
  { title: 'Plan', offset: 122, width: 158, describeCell: describePlan },
  { title: 'Resources', offset: 280, width: 110, describeCell: describeResources },
  EVIDENCE_COLUMN,
];

export interface RegisterContent {
  teacherName: string;
  figures: Figures;
  records: ClassRecord[];
}

function getCellBox(
  { offset, width }: { offset: number; width: number },
  top: number,
): { x: number; y: number; width: number } {
  return { x: MARGIN + offset + PADDING, y: top + PADDING, width: width - 2 * PADDING };
}

function drawFullWidth(document: PDFKit.PDFDocument, paragraphs: Paragraph[], top: number): number {
  return drawParagraphs(document, paragraphs, getCellBox({ offset: 0, width: CONTENT_WIDTH }, top));
}

function drawRule(document: PDFKit.PDFDocument, y: number): void {
  document
    .moveTo(MARGIN, y)
    .lineTo(MARGIN + CONTENT_WIDTH, y)
    .lineWidth(0.5)
    .stroke(PDF_COLORS.rule);
}

/** This and the other functions that take `top` return the y coordinate below what they drew. */
function drawFigures(document: PDFKit.PDFDocument, figures: Figures, top: number): number {
  const { columnCount, rowHeight } = FIGURE_GRID;
  const width = CONTENT_WIDTH / columnCount;
  drawRule(document, top);
  for (const [index, { label, isDuration, getValue }] of FIGURE_COLUMNS.entries()) {
    const value = getValue(figures);
    const text = value === null ? '–' : isDuration ? `${value.toFixed(1)} h` : String(value);
    const rowTop = top + PADDING + Math.floor(index / columnCount) * rowHeight;
    const box = getCellBox({ offset: (index % columnCount) * width, width }, rowTop);
    drawParagraphs(
      document,
      [
        ['figure', text],
        ['detail', label],
      ],
      box,
    );
  }
  const bottom = top + Math.ceil(FIGURE_COLUMNS.length / columnCount) * rowHeight + 2 * PADDING;
  drawRule(document, bottom);
  return bottom + 2 * PADDING;
}

function drawColumnTitles(document: PDFKit.PDFDocument, top: number): number {
  for (const column of COLUMNS) drawParagraphs(document, [['strong', column.title]], getCellBox(column, top));
  return top + HEADING_HEIGHT;
}

function drawWeekHeading(document: PDFKit.PDFDocument, title: string, top: number): number {
  document.rect(MARGIN, top, CONTENT_WIDTH, HEADING_HEIGHT).fill(PDF_COLORS.band);
  drawFullWidth(document, [['heading', title]], top);
  return top + HEADING_HEIGHT;
}

/** Converts the stored WebP thumbnail, which PDF cannot embed. Resolves to null if the storage has lost it. */
async function loadThumbnail({ fileStorage }: ExportSource, fileId: string): Promise<Buffer | null> {
  const { width, height, pixelsPerPoint } = THUMBNAIL;
  const file = await fileStorage.readFile(getPreviewPath(fileId, THUMBNAIL_NAME));
  if (file === null) return null;
  return sharp(await buffer(file.content))
    .resize(width * pixelsPerPoint, height * pixelsPerPoint, { fit: 'inside' })
    .jpeg({ quality: 70 })
    .toBuffer();
}

function drawThumbnails(document: PDFKit.PDFDocument, images: (Buffer | null)[], top: number): void {
  const { width, height, gap, columnCount } = THUMBNAIL;
  for (const [index, image] of images.entries()) {
    const x = getCellBox(EVIDENCE_COLUMN, top).x + (index % columnCount) * (width + gap);
    const y = top + gap + Math.floor(index / columnCount) * (height + gap);
    document.rect(x, y, width, height).lineWidth(1).fillAndStroke(PDF_COLORS.band, PDF_COLORS.rule);
    if (image) document.image(image, x, y, { fit: [width, height], align: 'center', valign: 'center' });
    else drawParagraphs(document, [['detail', 'No preview']], { x: x + PADDING, y: y + PADDING, width });
  }
}

async function drawClasses(
  document: PDFKit.PDFDocument,
  source: ExportSource,
  records: ClassRecord[],
  tableTop: number,
): Promise<void> {
  let top = drawColumnTitles(document, tableTop);
  for (const [index, record] of records.entries()) {
    const photos = record.photos.slice(0, MAX_THUMBNAIL_COUNT);
    const images = await Promise.all(photos.map(({ fileId }) => loadThumbnail(source, fileId)));
    const imagesHeight =
      Math.ceil(images.length / THUMBNAIL.columnCount) * (THUMBNAIL.height + THUMBNAIL.gap);
    const cells = COLUMNS.map((column) => {
      const paragraphs = column.describeCell(record, source);
      const textHeight = measureParagraphs(document, paragraphs, getCellBox(column, top).width);
      return { column, paragraphs, height: textHeight + (column === EVIDENCE_COLUMN ? imagesHeight : 0) };
    });
    const rowHeight = Math.max(...cells.map(({ height }) => height)) + 2 * PADDING;

    const startsWeek = record.weekStartDate !== records[index - 1]?.weekStartDate;
    const startsPage = top + (startsWeek ? HEADING_HEIGHT : 0) + rowHeight > CONTENT_BOTTOM;
    if (startsPage) top = drawColumnTitles(document.addPage(), MARGIN);
    if (startsWeek || startsPage) {
      const title = `Week of ${formatLongDate(record.weekStartDate)}`;
      top = drawWeekHeading(document, startsWeek ? title : `${title}, continued`, top);
    }
    for (const { column, paragraphs } of cells) {
      const textBottom = drawParagraphs(document, paragraphs, getCellBox(column, top));
      if (column === EVIDENCE_COLUMN) drawThumbnails(document, images, textBottom);
    }
    top += rowHeight;
    drawRule(document, top);
  }
}

function drawFooters(document: PDFKit.PDFDocument, text: string): void {
  const { count: pageCount } = document.bufferedPageRange();
  const textWidth = CONTENT_WIDTH - PAGE_NUMBER_WIDTH;
  const numberBox = getCellBox({ offset: textWidth, width: PAGE_NUMBER_WIDTH }, FOOTER_TOP);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    document.switchToPage(pageIndex);
    drawParagraphs(document, [['detail', text]], getCellBox({ offset: 0, width: textWidth }, FOOTER_TOP));
    drawParagraphs(document, [['detail', `Page ${pageIndex + 1} of ${pageCount}`]], {
      ...numberBox,
      align: 'right',
    });
  }
}

/** `source.scope.teacherId` is the teacher of the register. */
export async function renderRegister(
  source: ExportSource,
  { teacherName, figures, records }: RegisterContent,
): Promise<Buffer> {
  const { scope, now, schoolName, formats } = source;
  const { startDate, endDate } = getScopeDates(scope);
  const dateRange = `${formatLongDate(startDate)} – ${formatLongDate(endDate)}`;
  const document = new PdfDocument({
    size: 'A4',
    margin: 0,
    font: DEFAULT_FONT_PATHS[400],
    lang: 'en',
    bufferPages: true,
    info: { Title: `Lesson register: ${teacherName}, ${dateRange}`, Author: schoolName, CreationDate: now },
  });
  const title: Paragraph[] = [
    ['heading', `${schoolName} · Lesson register`],
    ['title', teacherName],
    ['subtitle', [dateRange, scope.subject].filter(Boolean).join(' · ')],
  ];
  const tableTop = drawFigures(document, figures, drawFullWidth(document, title, MARGIN) + 2 * PADDING);
  if (records.length > 0) await drawClasses(document, source, records, tableTop);
  else drawFullWidth(document, [['subtitle', 'No classes on these dates.']], tableTop);
  drawFooters(
    document,
    `${teacherName} · Records as of ${formats.formatDateTime(now)} · Times in ${scope.timeZone}`,
  );
  document.end();
  return buffer(document);
}
