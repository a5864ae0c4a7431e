import { DomainError } from '@lesson-tracker/domain/errors';
import { MAX_PDF_PAGE_COUNT } from '@lesson-tracker/domain/rules/files';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

import { createPasswordError } from './detection';

const PDFIUM_PASSWORD_ERRORS = [4, 5];

export interface PdfDocument {
  library: WrappedPdfiumModule;
  handle: number;
  pageCount: number;
}

/** Returns a view of the library's memory, valid until its next call. */
export function getMemoryView({ pdfium }: WrappedPdfiumModule, pointer: number, length: number): Buffer {
  return Buffer.from((pdfium as unknown as { HEAPU8: Uint8Array }).HEAPU8.buffer, pointer, length);
}

/**
 * Opens a PDF, or throws the reason to refuse it. Each document gets its own WebAssembly instance, which the
 * garbage collector frees, so a file that corrupts the library's memory cannot affect the next.
 */
export async function openPdf(bytes: Buffer): Promise<PdfDocument> {
  const library = await init({});
  library.PDFiumExt_Init();
  const pointer = library.pdfium.wasmExports.malloc(bytes.length);
  getMemoryView(library, pointer, bytes.length).set(bytes);
  const handle = library.FPDF_LoadMemDocument(pointer, bytes.length, '');
  if (handle === 0 && PDFIUM_PASSWORD_ERRORS.includes(library.FPDF_GetLastError()))
    throw createPasswordError();
  const pageCount = library.FPDF_GetPageCount(handle);
  if (pageCount > MAX_PDF_PAGE_COUNT) {
    throw new DomainError('unsupported_file', {
      message: `This PDF has ${pageCount} pages. A plan can have up to ${MAX_PDF_PAGE_COUNT}.`,
    });
  }
  const sizePointer = library.pdfium.wasmExports.malloc(2 * Float32Array.BYTES_PER_ELEMENT);
  const pageResults = Array.from({ length: pageCount }, (_value, index) =>
    library.FPDF_GetPageSizeByIndexF(handle, index, sizePointer),
  );
  if (pageCount === 0 || pageResults.includes(false)) throw new DomainError('unreadable_file');
  return { library, handle, pageCount };
}
