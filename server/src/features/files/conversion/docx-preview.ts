import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { DomainError } from '@lesson-tracker/domain/errors';
import type { DocxPreview } from '@lesson-tracker/domain/schemas/files';
import mammoth from 'mammoth';
import sanitizeHtml from 'sanitize-html';
import { ZipFile } from 'yazl';

import type { PreviewResult } from '../../../dependencies';
import { DOCX_PREVIEW_NAME } from '../storage-paths';
import { type DocxParts, readDocxParts } from './docx-archive';
import { annotateMarkup, BODY_PART_PATTERN, findOmittedContent, STYLE_MAP } from './docx-markup';
import { sharp } from './sharp';
import { normalizeTextContent } from './text-content';

const MAX_BODY_PART_BYTES = 10 * 2 ** 20;
const MAX_TOTAL_IMAGE_BYTES = 3 * 2 ** 20;
const MAX_IMAGE_PIXEL_COUNT = 52e6;
const IMAGE_SIDE_PIXELS = 1200;
const RASTER_TYPE_PATTERN = /^image\/(png|jpe?g|gif|tiff|webp)$/;

// mammoth fails on a styled table in a document that has no styles part.
const EMPTY_STYLES_PART: [string, Buffer] = ['word/styles.xml', Buffer.from('<styles/>')];

const BLOCK_TAGS = ['p', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'ul', 'ol'];
const TABLE_TAGS = ['table', 'thead', 'tbody', 'tr', 'th', 'td'];

// Links become plain text: the preview can navigate nowhere.
const SANITIZER_OPTIONS: sanitizeHtml.IOptions = {
  allowedTags: [
    ...BLOCK_TAGS,
    ...TABLE_TAGS,
    'li',
    'br',
    'img',
    'strong',
    'em',
    'u',
    's',
    'sub',
    'sup',
    'mark',
    'input',
  ],
  allowedAttributes: {
    '*': ['dir', 'colspan', 'rowspan'],
    img: ['src', 'alt'],
    input: [{ name: 'type', values: ['checkbox'] }, 'checked', 'disabled'],
  },
  allowedSchemes: ['data'],
  allowProtocolRelative: false,
  transformTags: {
    ...Object.fromEntries(BLOCK_TAGS.map((tag) => [tag, sanitizeHtml.simpleTransform(tag, { dir: 'auto' })])),
    input: sanitizeHtml.simpleTransform('input', { disabled: 'disabled' }),
  },
};

/** The part of mammoth's untyped document model that holds text. */
interface DocumentElement {
  type: string;
  value?: string;
  children?: DocumentElement[];
}

function readElementText({ type, value = '', children = [] }: DocumentElement): string {
  const isInline = type === 'text' || type === 'run' || type === 'hyperlink' || type === 'bookmarkStart';
  return value + children.map(readElementText).join('') + (isInline ? '' : ' ');
}

function packAnnotatedParts(parts: DocxParts): Promise<Buffer> {
  const archive = new ZipFile();
  for (const [name, content] of new Map([EMPTY_STYLES_PART, ...parts])) {
    const isBodyPart = BODY_PART_PATTERN.test(name);
    if (isBodyPart && content.length > MAX_BODY_PART_BYTES) throw new DomainError('payload_too_large');
    if (name.endsWith('/')) continue;
    archive.addBuffer(isBodyPart ? Buffer.from(annotateMarkup(content.toString())) : content, name, {
      compress: false,
    });
  }
  archive.end();
  return buffer(archive.outputStream);
}

/** mammoth omits an image whose conversion throws, and reports it as a message of type `error`. */
function createImageConverter(): typeof mammoth.images.dataUri {
  let totalBytes = 0;
  return mammoth.images.imgElement(async (image) => {
    if (!RASTER_TYPE_PATTERN.test(image.contentType))
      throw new Error(`Unsupported type ${image.contentType}`);
    if (totalBytes > MAX_TOTAL_IMAGE_BYTES) throw new Error(`Images exceed ${MAX_TOTAL_IMAGE_BYTES} bytes`);
    const bytes = await sharp(await image.readAsBuffer(), {
      failOn: 'error',
      limitInputPixels: MAX_IMAGE_PIXEL_COUNT,
    })
      .resize(IMAGE_SIDE_PIXELS, IMAGE_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: 70, effort: 2 })
      .toBuffer();
    totalBytes += bytes.length;
    return { src: `data:image/webp;base64,${bytes.toString('base64')}` };
  });
}

export async function renderDocxPreview(bytes: Buffer, outputDirectory: string): Promise<PreviewResult> {
  const parts = await readDocxParts(bytes);
  let textContent = '';
  const { value, messages } = await mammoth
    .convertToHtml(
      { buffer: await packAnnotatedParts(parts) },
      {
        styleMap: STYLE_MAP,
        includeEmbeddedStyleMap: false,
        convertImage: createImageConverter(),
        transformDocument(document: DocumentElement) {
          textContent = normalizeTextContent(readElementText(document));
          return document;
        },
      },
    )
    .catch((cause: unknown) => {
      throw new DomainError('unreadable_file', { cause });
    });
  const preview: DocxPreview = {
    html: sanitizeHtml(value, SANITIZER_OPTIONS),
    omittedContent: findOmittedContent(parts),
  };
  if (messages.some(({ type }) => type === 'error')) preview.omittedContent.push('images');
  await writeFile(join(outputDirectory, DOCX_PREVIEW_NAME), JSON.stringify(preview));
  return { pageCount: 0, pageAspectRatios: [], textContent };
}
