import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import PdfDocument from 'pdfkit';
import sharp from 'sharp';
import { ZipFile } from 'yazl';

const OOXML = 'http://schemas.openxmlformats.org';

export function readSample(fileName) {
  return readFileSync(new URL(`../fixtures/samples/${fileName}`, import.meta.url));
}

export function createPdf(pageCount, getText = (pageNumber) => `Lesson ${pageNumber}`) {
  const document = new PdfDocument({ autoFirstPage: false });
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    document.addPage({ size: 'A4' }).text(getText(pageNumber));
  }
  document.end();
  return buffer(document);
}

export function createImage(width, height, background = 'white') {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** A small JPEG whose header declares 60,000 by 60,000 pixels. */
export async function createHugeJpeg() {
  const bytes = await createImage(8, 8).jpeg().toBuffer();
  const frameOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(60_000, frameOffset + 5);
  bytes.writeUInt16BE(60_000, frameOffset + 7);
  return bytes;
}

/** Each value of `entries` is a string, a Buffer or a list of Buffers. */
export function createZip(entries) {
  const archive = new ZipFile();
  for (const [name, content] of Object.entries(entries)) {
    archive.addReadStream(Readable.from(content, { objectMode: false }), name, { compressionLevel: 1 });
  }
  archive.end();
  return buffer(archive.outputStream);
}

/** `targetsById` are the relationships of the body. */
export function createDocx(bodyXml, parts = {}, targetsById = {}) {
  const relationships = Object.entries(targetsById).map(
    ([id, target]) => `<Relationship Id="${id}" Type="link" Target="${target}"/>`,
  );
  return createZip({
    '[Content_Types].xml': `<Types xmlns="${OOXML}/package/2006/content-types"><Override PartName="/word/document.xml"
      ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>`,
    'word/document.xml': `<w:document xmlns:w="${OOXML}/wordprocessingml/2006/main" xmlns:v="urn:schemas-microsoft-com:vml"
      xmlns:r="${OOXML}/officeDocument/2006/relationships"><w:body>${bodyXml}</w:body></w:document>`,
    'word/_rels/document.xml.rels': `<Relationships xmlns="${OOXML}/package/2006/relationships">${relationships.join('')}</Relationships>`,
    ...parts,
  });
}

export function createDocxBomb(unpackedMegabytes) {
  return createDocx('', { 'word/media/image1.png': Array(unpackedMegabytes).fill(Buffer.alloc(2 ** 20)) });
}
