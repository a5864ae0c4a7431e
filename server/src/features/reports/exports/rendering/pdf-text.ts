import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

// PDF's standard fonts lack letters such as Ọ and ễ.
export const REGULAR_FONT_PATH = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf');
const BOLD_FONT_PATH = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf');

export const PDF_COLORS = {
  primary: '#00625F',
  text: '#171D1D',
  secondaryText: '#465252',
  danger: '#A3160F',
  rule: '#C4CDCC',
  band: '#EAF0EF',
};

const TEXT_STYLES = {
  title: { font: BOLD_FONT_PATH, size: 20, color: PDF_COLORS.text },
  subtitle: { font: REGULAR_FONT_PATH, size: 10, color: PDF_COLORS.secondaryText },
  figure: { font: BOLD_FONT_PATH, size: 12, color: PDF_COLORS.text },
  heading: { font: BOLD_FONT_PATH, size: 9, color: PDF_COLORS.primary },
  strong: { font: BOLD_FONT_PATH, size: 8.5, color: PDF_COLORS.text },
  overdue: { font: BOLD_FONT_PATH, size: 8.5, color: PDF_COLORS.danger },
  body: { font: REGULAR_FONT_PATH, size: 8.5, color: PDF_COLORS.text },
  detail: { font: REGULAR_FONT_PATH, size: 7.5, color: PDF_COLORS.secondaryText },
};

const LINE_GAP = 1.5;
const RIGHT_TO_LEFT_WORD = String.raw`(?:(?=\p{L})[\p{sc=Arabic}\p{sc=Hebrew}]\p{M}*)+`;
const RIGHT_TO_LEFT_RUN_PATTERN = new RegExp(`${RIGHT_TO_LEFT_WORD}(?: ${RIGHT_TO_LEFT_WORD})*`, 'gu');

export type Paragraph = readonly [style: keyof typeof TEXT_STYLES, text: string];

interface TextBox {
  x: number;
  y: number;
  width: number;
  align?: 'right';
}

/** pdfkit shapes the text between spaces and sets it left to right, so a right-to-left run becomes one word. */
function prepareText(text: string): string {
  return text
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(RIGHT_TO_LEFT_RUN_PATTERN, (run) => ` \u00a0${run.replaceAll(' ', '\u00a0')} `)
    .replace(/^ +| +$| (?= )/g, '');
}

function applyStyle(document: PDFKit.PDFDocument, style: Paragraph[0]): PDFKit.PDFDocument {
  const { font, size, color } = TEXT_STYLES[style];
  return document.font(font).fontSize(size).fillColor(color);
}

export function measureParagraphs(
  document: PDFKit.PDFDocument,
  paragraphs: readonly Paragraph[],
  width: number,
): number {
  return paragraphs.reduce(
    (height, [style, text]) =>
      height + applyStyle(document, style).heightOfString(prepareText(text), { width, lineGap: LINE_GAP }),
    0,
  );
}

/** Returns the y coordinate below the last paragraph. It never adds a page. */
export function drawParagraphs(
  document: PDFKit.PDFDocument,
  paragraphs: readonly Paragraph[],
  { x, y, ...options }: TextBox,
): number {
  document.y = y;
  for (const [style, text] of paragraphs) {
    applyStyle(document, style).text(prepareText(text), x, document.y, {
      ...options,
      lineGap: LINE_GAP,
      height: Infinity,
    });
  }
  return document.y;
}
