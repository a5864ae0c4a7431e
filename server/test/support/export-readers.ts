import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Papa from 'papaparse';
import { expect } from 'vitest';

import { renderPdfPreview } from '../../src/features/files/conversion/pdf-preview';

/** Returns one object per row. Only a file with a byte order mark keeps its accents in Excel. */
export function readCsv(bytes) {
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const { data, errors } = Papa.parse(bytes.toString(), {
    header: true,
    delimiter: ',',
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  return data;
}

export async function readPdf(bytes) {
  const directory = await mkdtemp(join(tmpdir(), 'lesson-tracker-pdf-'));
  const preview = await renderPdfPreview(bytes, directory).finally(() => rm(directory, { recursive: true }));
  return {
    text: preview.textContent,
    pageCount: preview.pageAspectRatios.length,
    imageCount: bytes.toString('latin1').split('/Subtype /Image').length - 1,
  };
}
