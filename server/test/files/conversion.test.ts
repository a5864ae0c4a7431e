import contentDisposition from 'content-disposition';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { openEventSocket } from '../support/event-socket';
import { createFileFixture, listPaths, PDF_BYTES, sendFileRequest } from '../support/file-fixture';
import {
  createDocx,
  createDocxBomb,
  createHugeJpeg,
  createImage,
  createPdf,
  createZip,
  readSample,
} from '../support/sample-files';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const fixture = await createFileFixture(server, { timeZone: 'Africa/Lagos' });
const { submitFile, uploadFile, admin } = fixture;
const DOCX_BYTES = readSample('plan_weekly_grid.docx');
const PHOTO_BYTES = readSample('photo_gps_rotated.jpg');

const downloadImage = async (url) => sharp((await sendFileRequest(url)).bytes);
const selectRow = (table, id) =>
  server.database.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirstOrThrow();
const readTakenAt = async (bytes) =>
  (await selectRow('uploadReservations', await uploadFile({ fileName: 'a.jpg', bytes }))).validatedFile.image
    .takenAt;

describe('images', () => {
  test('a rotated photo is stored upright without metadata, and keeps its capture time', async () => {
    const file = await submitFile('photo_gps_rotated.jpg');
    expect(file).toMatchObject({ previewState: 'ready', pageUrls: [file.url] });
    for (const [url, width, height] of [
      [file.url, 2048, 1536],
      [file.thumbnailUrl, 480, 360],
    ]) {
      const metadata = await (await downloadImage(url)).metadata();
      expect(metadata).toMatchObject({ width, height });
      expect(metadata.exif ?? metadata.xmp ?? metadata.iptc).toBeUndefined();
    }
    expect(await readTakenAt(PHOTO_BYTES)).toBe('2027-01-05T07:02:00.000Z');
  });

  test.each([
    ['2027:01:05 10:02:00', '2027-01-05T09:02:00.000Z'],
    ['0000:00:00 00:00:00', null],
  ])("EXIF time %s without an offset is %s in the school's time zone", async (DateTimeOriginal, expected) => {
    expect(
      await readTakenAt(await createImage(8, 8).withExif({ IFD2: { DateTimeOriginal } }).jpeg().toBuffer()),
    ).toBe(expected);
  });

  test.each([
    [1, 'northwest'],
    [2, 'northeast'],
    [3, 'southeast'],
    [4, 'southwest'],
    [5, 'northwest'],
    [6, 'southwest'],
    [7, 'southeast'],
    [8, 'northeast'],
  ])('EXIF orientation %i moves the %s corner to the top left', async (orientation, gravity) => {
    const input = await createImage(16, 16, 'black').png().toBuffer();
    const source = orientation < 5 ? createImage(64, 32) : createImage(32, 64);
    const { url } = await submitFile(
      'a.jpg',
      await source.composite([{ input, gravity }]).withMetadata({ orientation }).jpeg().toBuffer(),
    );
    const { data, info } = await (await downloadImage(url)).raw().toBuffer({ resolveWithObject: true });
    expect(info).toMatchObject({ width: 64, height: 32 });
    expect(data[0]).toBeLessThan(30);
  });

  test('a transparent PNG becomes dark text on white and downloads as .jpg', async () => {
    const file = await submitFile('plan_transparent.png');
    expect(file).toMatchObject({ fileName: 'plan_transparent.png', mimeType: 'image/jpeg' });
    const { headers, bytes } = await sendFileRequest(file.url);
    const [{ mean, min }] = (await sharp(bytes).stats()).channels;
    expect(mean).toBeGreaterThan(200);
    expect(min).toBeLessThan(80);
    expect(headers.get('content-disposition')).toContain('plan_transparent.jpg');
  });

  test('a CMYK JPEG named .pdf is detected and stored in sRGB', async () => {
    const { url } = await submitFile(
      'a.pdf',
      await createImage(8, 8, 'red').toColourspace('cmyk').jpeg().toBuffer(),
    );
    const { data, info } = await (await downloadImage(url)).raw().toBuffer({ resolveWithObject: true });
    expect(info.channels).toBe(3);
    expect(data[0] - data[2]).toBeGreaterThan(150);
  });
});

describe('documents', () => {
  test.each(['plan_weekly_grid.pdf', 'plan_owner_password.pdf'])(
    '%s has 2 landscape pages',
    async (fileName) => {
      const socket = await openEventSocket(server, fixture.teacher);
      const file = await submitFile(fileName);
      await socket.waitForEvent({ type: 'file_changed', fileId: file.id });
      expect(file.pageAspectRatios).toEqual([expect.closeTo(1.41, 1), expect.closeTo(1.41, 1)]);
      const page = await downloadImage(file.pageUrls[0]);
      expect((await page.metadata()).size).toBeLessThan(150_000);
      expect((await page.stats()).channels[0]).toMatchObject({
        min: expect.toSatisfy((min) => min < 50),
        max: 255,
      });
      expect((await selectRow('storedFiles', file.id)).textContent).toContain('Fold paper strips');
    },
  );

  test('a PDF with bytes before its header is accepted', async () => {
    expect(
      (await submitFile('a.pdf', Buffer.concat([Buffer.from('\r\n'), PDF_BYTES]))).pageUrls,
    ).toHaveLength(2);
  });

  test.each([
    ['Week #4 R&D 100%.pdf', PDF_BYTES],
    ["Ẹ̀kọ́ l'Übung.docx", DOCX_BYTES],
    [`${'𐐀'.repeat(125)}.pdf`, PDF_BYTES],
  ])('%s has a preview and downloads with the same bytes and name', async (fileName, expectedBytes) => {
    const file = await submitFile(fileName, expectedBytes);
    const { headers, bytes } = await sendFileRequest(file.url);
    expect(file).toMatchObject({ fileName, previewState: 'ready' });
    expect(bytes.equals(expectedBytes)).toBe(true);
    expect(contentDisposition.parse(headers.get('content-disposition')).parameters.filename).toBe(fileName);
  });

  test("a name with path separators stays in the class's directory", async () => {
    const { school, classSession, submitFile: submitFirstFile } = await createFileFixture(server);
    await submitFirstFile('../../a\\b\n"c.pdf', PDF_BYTES);
    expect(await listPaths(server.services.fileStorage, school.id)).toEqual([
      `${school.id}/${classSession.id}/plans/1-._._a_b_c.pdf`,
    ]);
  });

  test('a DOCX that the picker calls application/zip is accepted', async () => {
    const uploadId = await uploadFile({ fileName: 'a.docx', mimeType: 'application/zip', bytes: DOCX_BYTES });
    expect((await selectRow('uploadReservations', uploadId)).validatedFile.mimeType).toContain(
      'wordprocessingml',
    );
  });

  test('the sample DOCX keeps its table and direction, and marks its equation', async () => {
    const { id } = await submitFile('plan_weekly_grid.docx');
    const { html, omittedContent } = await admin.api.getDocxPreview({ params: { id } });
    expect(html).toContain('<td><p dir="auto">Fold paper strips</p></td>');
    expect(html).toContain('<p dir="auto">\u200f');
    expect(html).toContain('<mark>[equation]</mark>');
    expect(omittedContent).toEqual(['equations']);
    expect((await selectRow('storedFiles', id)).textContent).toContain(
      'Fold paper strips Build a fraction wall',
    );
  });

  test('a DOCX preview has embedded images, and no link, markup or external file from the document', async () => {
    const createPicture = (id) => `<w:p><w:r><w:pict><v:imagedata r:id="${id}"/></w:pict></w:r></w:p>`;
    const bytes = await createDocx(
      `<w:p><w:hyperlink r:id="link"><w:r><w:t>&lt;script&gt;</w:t></w:r></w:hyperlink></w:p>
      <w:tbl><w:tblPr><w:bidiVisual/></w:tblPr><w:tr><w:tc><w:tcPr><w:gridSpan w:val="2"/></w:tcPr>
      <w:p><w:pPr><w:bidi w:val="0"/></w:pPr><w:r><w:t>Cell</w:t></w:r></w:p></w:tc></w:tr></w:tbl>
      ${['photo', 'clipart', 'external'].map(createPicture).join('')}`,
      {
        'word/a.jpg': PHOTO_BYTES,
        'word/b.wmf': 'metafile',
        'word/header1.xml': '<w:t>Hillside School</w:t>',
      },
      { link: 'javascript:alert(1)', photo: 'a.jpg', clipart: 'b.wmf', external: `${server.url}/c.png` },
    );
    const { id } = await submitFile('a.docx', bytes);
    const { html, omittedContent } = await admin.api.getDocxPreview({ params: { id } });
    expect(html.replace(/base64,[^"]+/, '')).toBe(
      '<p dir="auto">&lt;script&gt;</p><table dir="rtl"><tr><td colspan="2"><p dir="auto">Cell</p></td></tr></table><img src="data:image/webp;" />',
    );
    expect(omittedContent).toEqual(['headers', 'images']);
  });

  test('stored text is limited to 100,000 characters', async () => {
    const { id } = await submitFile(
      'a.docx',
      await createDocx(`<w:p><w:r><w:t>${'a'.repeat(99_999)}𐐀b</w:t></w:r></w:p>`),
    );
    expect((await selectRow('storedFiles', id)).textContent).toBe('a'.repeat(99_999));
  });
});

async function createUnderstatedBomb() {
  const bytes = await createDocxBomb(16);
  bytes.writeUInt32LE(1000, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

const createCompoundFile = (streamName) =>
  Buffer.concat([
    Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    Buffer.alloc(1016),
    Buffer.from(streamName, 'utf16le'),
  ]);
const UNSUPPORTED = 'Only PDF, DOCX or image files up to 20 MB.';

test.each([
  ['a PDF with a user password', 'needs a password', () => readSample('plan_user_password.pdf')],
  ['an encrypted DOCX', 'needs a password', () => createCompoundFile('EncryptedPackage')],
  ['a Word 97 document', UNSUPPORTED, () => createCompoundFile('WordDocument')],
  ['a plain ZIP', UNSUPPORTED, () => createZip({ 'notes.txt': 'Notes' })],
  ['an SVG image', UNSUPPORTED, () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
  ['a truncated PDF', 'damaged', () => PDF_BYTES.subarray(0, 2000)],
  ['a truncated DOCX', 'damaged', () => DOCX_BYTES.subarray(0, 700)],
  ['a DOCX with malformed XML', 'damaged', () => createDocx('<w:p>')],
  ['a truncated JPEG', 'damaged', () => PHOTO_BYTES.subarray(0, PHOTO_BYTES.length / 2)],
  ['a truncated HEIC', 'damaged', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
  ['a PDF of 301 pages', 'up to 300', () => createPdf(301)],
  ['an image of huge dimensions', 'megapixels', createHugeJpeg],
  ['a DOCX that unpacks to 256 MB', 'too large', () => createDocxBomb(256)],
  ['a DOCX that understates its unpacked size', 'damaged', createUnderstatedBomb],
])('%s is refused with "%s"', async (_description, message, createBytes) => {
  await expect(uploadFile({ fileName: 'plan.docx', bytes: await createBytes() })).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining(message),
  });
});

test('a PDF named .jpg is refused as evidence', async () => {
  await expect(uploadFile({ purpose: 'evidence', fileName: 'a.jpg' })).rejects.toThrow('Evidence must be');
});
