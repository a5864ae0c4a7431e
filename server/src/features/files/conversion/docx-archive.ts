import { buffer } from 'node:stream/consumers';

import { DomainError } from '@lesson-tracker/domain/errors';
import { XMLValidator } from 'fast-xml-parser';
import { fromBufferPromise } from 'yauzl';

const MAX_UNPACKED_MEGABYTES = 150;
const MAX_PART_COUNT = 5000;
const MAIN_PART_PATTERN = /^word\/document\d*\.xml$/;

/** The unpacked files of a DOCX by name. */
export type DocxParts = Map<string, Buffer>;

/** yauzl fails on an entry that inflates beyond its declared size, so the declared sizes are a real bound. */
async function unpackArchive(bytes: Buffer): Promise<DocxParts> {
  const archive = await fromBufferPromise(bytes);
  const parts: DocxParts = new Map();
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_MEGABYTES * 2 ** 20 || archive.entryCount > MAX_PART_COUNT) {
      throw new DomainError('unsupported_file', {
        message: 'This document is too large once opened. Save it as a PDF and send that.',
      });
    }
    parts.set(entry.fileName, await buffer(await archive.openReadStreamPromise(entry)));
  }
  return parts;
}

/** Unpacks a DOCX, or throws the reason to refuse it. */
export async function readDocxParts(bytes: Buffer): Promise<DocxParts> {
  const parts = await unpackArchive(bytes).catch((cause: unknown) => {
    throw cause instanceof DomainError ? cause : new DomainError('unreadable_file', { cause });
  });
  const [, mainPart] = [...parts].find(([name]) => MAIN_PART_PATTERN.test(name)) ?? [];
  if (mainPart === undefined) throw new DomainError('unsupported_file');
  if (XMLValidator.validate(mainPart.toString()) !== true) throw new DomainError('unreadable_file');
  return parts;
}
