import { unpackZip } from '../../files/conversion/zip-archive';
import { createLimitError } from './errors';

const ARCHIVE_LIMITS = { maxEntryCount: 2000, maxUnpackedMegabytes: 100 };

/** The XML parts of an XLSX archive by path. */
export async function readWorkbookParts(buffer: Buffer): Promise<Map<string, string>> {
  const files = await unpackZip(buffer, { ...ARCHIVE_LIMITS, createLimitError });
  const xmlFiles = [...files].filter(([path]) => /\.(?:xml|rels)$/.test(path));
  return new Map(xmlFiles.map(([path, content]) => [path, new TextDecoder().decode(content)]));
}
