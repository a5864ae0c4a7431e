import { join } from 'node:path';

import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import { DomainError } from '@lesson-tracker/domain/errors';
import pLimit from 'p-limit';
import type { Sharp } from 'sharp';

import type { PageRange, PreviewResult } from '../../../dependencies';
import { getPageName } from '../storage-paths';
import { getMemoryView, openPdf } from './pdf-document';
import { sharp } from './sharp';
import { normalizeTextContent } from './text-content';
import { writeThumbnail } from './thumbnail';

// An A4 page gets 170 dpi, at which 6-point text is legible.
const PAGE_PIXEL_COUNT = 2_800_000;
const MAX_PAGE_SIDE_PIXELS = 4096;
// WebP encoding takes most of a page's time, and runs on other threads while the next page is rendered.
const CONCURRENT_PAGE_COUNT = 2;
const OPAQUE_WHITE = 0xffffffff;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;

function renderPage(library: WrappedPdfiumModule, form: number, page: number, aspectRatio: number): Sharp {
  const idealHeight = Math.sqrt(PAGE_PIXEL_COUNT / aspectRatio);
  const exactHeight = Math.min(idealHeight, MAX_PAGE_SIDE_PIXELS, MAX_PAGE_SIDE_PIXELS / aspectRatio);
  const [width, height] = [Math.ceil(exactHeight * aspectRatio), Math.ceil(exactHeight)];
  const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
  const bitmap = library.FPDFBitmap_Create(width, height, 1);
  library.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
  library.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, flags);
  library.FPDF_FFLDraw(form, bitmap, page, 0, 0, width, height, 0, flags);
  const pixels = Buffer.from(
    getMemoryView(library, library.FPDFBitmap_GetBuffer(bitmap), width * height * 4),
  );
  library.FPDFBitmap_Destroy(bitmap);
  return sharp(pixels, { raw: { width, height, channels: 4 } }).removeAlpha();
}

function readPageText(library: WrappedPdfiumModule, page: number): string {
  const textPage = library.FPDFText_LoadPage(page);
  const characterCount = Math.max(library.FPDFText_CountChars(textPage), 0);
  const pointer = library.pdfium.wasmExports.malloc((characterCount + 1) * 2);
  const writtenCount = library.FPDFText_GetText(textPage, 0, characterCount, pointer);
  const text = getMemoryView(library, pointer, writtenCount * 2).toString('utf16le');
  library.pdfium.wasmExports.free(pointer);
  library.FPDFText_ClosePage(textPage);
  return text;
}

export async function renderPdfPreview(
  bytes: Buffer,
  outputDirectory: string,
  { startIndex, endIndex }: PageRange = { startIndex: 0, endIndex: Infinity },
): Promise<PreviewResult> {
  const { library, handle, pageCount } = await openPdf(bytes);
  const form = library.PDFiumExt_InitFormFillEnvironment(handle, library.PDFiumExt_OpenFormFillInfo());

  async function convertPage(index: number): Promise<{ aspectRatio: number; text: string }> {
    const page = library.FPDF_LoadPage(handle, index);
    if (page === 0) throw new DomainError('unreadable_file');
    library.FORM_OnAfterLoadPage(page, form);
    const aspectRatio = library.FPDF_GetPageWidthF(page) / library.FPDF_GetPageHeightF(page);
    const image = renderPage(library, form, page, aspectRatio);
    const text = readPageText(library, page);
    library.FORM_OnBeforeClosePage(page, form);
    library.FPDF_ClosePage(page);
    await Promise.all([
      index === 0 && writeThumbnail(image.clone(), outputDirectory),
      image.webp({ quality: 60, effort: 2 }).toFile(join(outputDirectory, getPageName(index))),
    ]);
    return { aspectRatio, text };
  }

  const indexes = [...Array(pageCount).keys()].slice(startIndex, endIndex);
  const limitConcurrency = pLimit(CONCURRENT_PAGE_COUNT);
  const pages = await Promise.all(indexes.map((index) => limitConcurrency(convertPage, index))).finally(() =>
    limitConcurrency.clearQueue(),
  );
  return {
    pageCount,
    pageAspectRatios: pages.map(({ aspectRatio }) => aspectRatio),
    textContent: normalizeTextContent(pages.map(({ text }) => text).join(' ')),
  };
}
