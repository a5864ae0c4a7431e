import type { Services } from '../../context';
import type { PreviewResult } from '../../dependencies';
import { normalizeTextContent } from './conversion/text-content';
import { runConversion, storeOutputFiles } from './run-conversion';
import { getPreviewPath } from './storage-paths';
import type { FileLocation } from './urls';

const FIRST_BATCH_PAGE_COUNT = 4;
const BATCH_GROWTH_FACTOR = 3;

/**
 * Renders and stores a preview in growing batches of pages, so that a reviewer can start on a long PDF at once.
 * Calls `reportStoredPages` after each batch but the last. Resolves to null if the file is missing.
 */
export async function renderPreviewBatches(
  { fileStorage, fileConverter }: Services,
  { id, storagePath, mimeType }: Omit<FileLocation, 'fileName'>,
  reportStoredPages: (pageAspectRatios: number[]) => Promise<void>,
): Promise<Omit<PreviewResult, 'pageCount'> | null> {
  const pageAspectRatios: number[] = [];
  let textContent = '';
  for (let endIndex = FIRST_BATCH_PAGE_COUNT; ; endIndex *= BATCH_GROWTH_FACTOR) {
    const pageRange = { startIndex: pageAspectRatios.length, endIndex };
    const batch = await runConversion(fileStorage, storagePath, async (paths) => {
      const result = await fileConverter.renderPreview({ ...paths, mimeType, pageRange });
      await storeOutputFiles(fileStorage, paths, (name) => getPreviewPath(id, name));
      return result;
    });
    if (batch === null) return null;
    pageAspectRatios.push(...batch.pageAspectRatios);
    textContent = normalizeTextContent(`${textContent} ${batch.textContent}`);
    if (endIndex >= batch.pageCount) return { pageAspectRatios, textContent };
    await reportStoredPages(pageAspectRatios);
  }
}
