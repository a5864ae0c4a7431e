import { splitTextRuns } from './pdf-fonts';

export const PDF_COLORS = {
  primary: '#00625F',
  text: '#171D1D',
  secondaryText: '#465252',
  danger: '#A3160F',
  rule: '#C4CDCC',
  band: '#EAF0EF',
};

const TEXT_STYLES = {
  title: { weight: 700, size: 20, color: PDF_COLORS.text },
  subtitle: { weight: 400, size: 10, color: PDF_COLORS.secondaryText },
  figure: { weight: 700, size: 12, color: PDF_COLORS.text },
  heading: { weight: 700, size: 9, color: PDF_COLORS.primary },
  strong: { weight: 700, size: 8.5, color: PDF_COLORS.text },
  overdue: { weight: 700, size: 8.5, color: PDF_COLORS.danger },
  body: { weight: 400, size: 8.5, color: PDF_COLORS.text },
  detail: { weight: 400, size: 7.5, color: PDF_COLORS.secondaryText },
} as const;

// In multiples of the font size. They are the same for every font, so that runs share a baseline.
const ASCENT = 0.93;
const LINE_HEIGHT = 1.34;

const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

type TextStyle = keyof typeof TEXT_STYLES;

export type Paragraph = readonly [style: TextStyle, text: string];

interface TextBox {
  x: number;
  y: number;
  width: number;
  align?: 'right';
}

function measureWidth(document: PDFKit.PDFDocument, style: TextStyle, text: string): number {
  const { weight, size } = TEXT_STYLES[style];
  return splitTextRuns(text, weight).reduce(
    (width, run) => width + document.font(run.fontPath, size).widthOfString(run.text),
    0,
  );
}

/** Breaks lines at spaces, and within a word that exceeds `width`. pdfkit measures wrapped text in one font only. */
function wrapParagraph(document: PDFKit.PDFDocument, [style, text]: Paragraph, width: number): string[] {
  const isTooWide = (part: string): boolean => measureWidth(document, style, part.trimEnd()) > width;
  const normalizedText = text
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  if (!isTooWide(normalizedText)) return [normalizedText];
  const parts = normalizedText
    .split(/(?<= )/)
    .flatMap((word) =>
      isTooWide(word) ? Array.from(graphemeSegmenter.segment(word), ({ segment }) => segment) : word,
    );
  const lines: string[] = [];
  let line = '';
  for (const part of parts) {
    if (line !== '' && isTooWide(line + part)) {
      lines.push(line);
      line = '';
    }
    line += part;
  }
  return [...lines, line];
}

function getLineHeight(style: TextStyle): number {
  return TEXT_STYLES[style].size * LINE_HEIGHT;
}

function drawLine(document: PDFKit.PDFDocument, style: TextStyle, line: string, box: TextBox): void {
  const { weight, size, color } = TEXT_STYLES[style];
  document.x = box.align === 'right' ? box.x + box.width - measureWidth(document, style, line) : box.x;
  document.fillColor(color);
  for (const { text, fontPath, isRightToLeft } of splitTextRuns(line.trimEnd(), weight)) {
    document.font(fontPath, size).text(text, document.x, box.y + size * ASCENT, {
      lineBreak: false,
      baseline: 'alphabetic',
      // Without a list of features, pdfkit shapes each word separately and orders the words left to right.
      features: isRightToLeft ? [] : undefined,
    });
  }
}

export function measureParagraphs(
  document: PDFKit.PDFDocument,
  paragraphs: readonly Paragraph[],
  width: number,
): number {
  return paragraphs.reduce(
    (height, paragraph) =>
      height + wrapParagraph(document, paragraph, width).length * getLineHeight(paragraph[0]),
    0,
  );
}

/** Returns the y coordinate below the last paragraph. It never adds a page. */
export function drawParagraphs(
  document: PDFKit.PDFDocument,
  paragraphs: readonly Paragraph[],
  box: TextBox,
): number {
  let { y } = box;
  for (const paragraph of paragraphs) {
    const [style] = paragraph;
    for (const line of wrapParagraph(document, paragraph, box.width)) {
      drawLine(document, style, line, { ...box, y });
      y += getLineHeight(style);
    }
  }
  return y;
}
