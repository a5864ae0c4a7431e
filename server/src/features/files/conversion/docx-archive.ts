import { DomainError } from '@lesson-tracker/domain/errors';
import { SaxesParser } from 'saxes';

import { unpackZip } from './zip-archive';

const ARCHIVE_LIMITS = { maxEntryCount: 5000, maxUnpackedMegabytes: 150 };
const MAIN_PART_PATTERN = /^word\/document\d*\.xml$/;

/** The unpacked files of a DOCX by name. */
export type DocxParts = Map<string, Buffer>;

function createLimitError(): DomainError {
  return new DomainError('unsupported_file', {
    message: 'This document is too large once opened. Save it as a PDF and send that.',
  });
}

/** Unpacks a DOCX, or throws the reason to refuse it. */
export async function readDocxParts(bytes: Buffer): Promise<DocxParts> {
  try {
    const parts = await unpackZip(bytes, { ...ARCHIVE_LIMITS, createLimitError });
    const [, mainPart] = [...parts].find(([name]) => MAIN_PART_PATTERN.test(name)) ?? [];
    if (mainPart === undefined) throw new DomainError('unsupported_file');
    new SaxesParser().write(mainPart.toString().trimStart()).close();
    return parts;
  } catch (cause) {
    throw cause instanceof DomainError ? cause : new DomainError('unreadable_file', { cause });
  }
}
