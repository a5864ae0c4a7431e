import { buffer } from 'node:stream/consumers';

import PdfDocument from 'pdfkit';
import { ZipFile } from 'yazl';

import { getFontPath } from './fonts';
import type { PlanContent } from './plan-content';

const OOXML = 'http://schemas.openxmlformats.org';
const HEADING_COLOR = '1F3F6E';
const COLUMN_WIDTHS_PT = [90, 70, 290];

export function createPlanPdf({ title, subtitle, sections, tableRows }: PlanContent): Promise<Buffer> {
  const document = new PdfDocument({ size: 'A4', info: { Title: title } });
  document.registerFont('body', getFontPath('Sans')).registerFont('heading', getFontPath('Sans-Bold'));
  function writeHeading(text: string, fontSize: number): void {
    document.font('heading', fontSize).fillColor(`#${HEADING_COLOR}`).text(text).moveDown(0.3);
    document.font('body', 11).fillColor('black');
  }
  writeHeading(title, 22);
  document.text(subtitle).moveDown(2);
  for (const { heading, text } of sections) {
    writeHeading(heading, 13);
    document.text(text, { lineGap: 4 }).moveDown();
  }
  writeHeading('Each lesson', 13);
  document.table({ data: tableRows, columnStyles: COLUMN_WIDTHS_PT, defaultStyle: { padding: 8 } });

  document.addPage();
  writeHeading('Evaluation', 13);
  document.table({
    data: ['What went well', 'Who needs more help', 'What to change next week'].map((label) => [label]),
    defaultStyle: { padding: 8 },
    rowStyles: { minHeight: 120 },
  });
  document.end();
  return buffer(document);
}

function createParagraphXml(text: string, headingSizePt?: number): string {
  const style =
    headingSizePt === undefined
      ? ''
      : `<w:rPr><w:b/><w:color w:val="${HEADING_COLOR}"/><w:sz w:val="${headingSizePt * 2}"/></w:rPr>`;
  return `<w:p><w:r>${style}<w:t>${text}</w:t></w:r></w:p>`;
}

function createTableXml(rows: string[][]): string {
  const borders = ['top', 'left', 'bottom', 'right', 'insideH', 'insideV'].map(
    (side) => `<w:${side} w:val="single" w:sz="4"/>`,
  );
  const columns = COLUMN_WIDTHS_PT.map((widthPt) => `<w:gridCol w:w="${widthPt * 20}"/>`);
  const rowElements = rows.map((texts, rowIndex) => {
    const cells = texts.map(
      (text) => `<w:tc>${createParagraphXml(text, rowIndex === 0 ? 11 : undefined)}</w:tc>`,
    );
    return `<w:tr>${cells.join('')}</w:tr>`;
  });
  return `<w:tbl><w:tblPr><w:tblBorders>${borders.join('')}</w:tblBorders></w:tblPr>
    <w:tblGrid>${columns.join('')}</w:tblGrid>${rowElements.join('')}</w:tbl>`;
}

export function createPlanDocx({ title, subtitle, sections, tableRows }: PlanContent): Promise<Buffer> {
  const bodyElements = [
    createParagraphXml(title, 20),
    createParagraphXml(subtitle),
    ...sections.flatMap(({ heading, text }) => [
      createParagraphXml(heading, 13),
      ...text.split('\n').map((line) => createParagraphXml(line)),
    ]),
    createTableXml(tableRows),
    '<w:p/>',
  ];
  const xmlByPath = {
    '[Content_Types].xml': `<Types xmlns="${OOXML}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Override PartName="/word/document.xml"
        ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>`,
    '_rels/.rels': `<Relationships xmlns="${OOXML}/package/2006/relationships"><Relationship Id="rId1"
      Type="${OOXML}/officeDocument/2006/relationships/officeDocument" Target="word/document.xml"/></Relationships>`,
    'word/document.xml': `<w:document xmlns:w="${OOXML}/wordprocessingml/2006/main">
      <w:body>${bodyElements.join('')}</w:body></w:document>`,
  };
  const archive = new ZipFile();
  for (const [path, xml] of Object.entries(xmlByPath)) archive.addBuffer(Buffer.from(xml), path);
  archive.end();
  return buffer(archive.outputStream);
}
