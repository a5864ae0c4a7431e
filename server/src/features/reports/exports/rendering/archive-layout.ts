import { extname } from 'node:path';

import { correctFileExtension } from '@lesson-tracker/domain/rules/files';

import { sanitizeName } from '../names';
import type { ClassRecord, FileRecord } from './class-records';
import type { TimeFormats } from './source';

/** A plan file or photo of a class, and its path in the ZIP. */
export interface ArchivedFile extends FileRecord {
  kind: 'plan' | 'photo';
  path: string;
  version?: number;
  caption?: string | null;
  takenAt?: string | null;
}

export interface ArchivedClass extends ClassRecord {
  files: ArchivedFile[];
}

/** Creates a function that numbers repeated paths. It ignores case, as Windows and macOS do. */
export function createPathAllocator(): (stem: string, extension?: string) => string {
  const usedPaths = new Set<string>();
  return (stem, extension = '') => {
    let path = stem + extension;
    for (let copyNumber = 2; usedPaths.has(path.toUpperCase()); copyNumber += 1)
      path = `${stem} (${copyNumber})${extension}`;
    usedPaths.add(path.toUpperCase());
    return path;
  };
}

/** Gives the files of one teacher their paths. The classes of a week that share a plan share its path. */
export function assignFilePaths(
  records: ClassRecord[],
  teacherDirectory: string,
  formats: TimeFormats,
): ArchivedClass[] {
  const allocatePath = createPathAllocator();
  const pathsByFileKey = new Map<string, string>();
  return records.map((record) => {
    const startTime = formats.formatSortableTime(record.startAt).replace(':', '');
    const className = sanitizeName(`${record.subject} ${record.group}`);
    const prefix = `${teacherDirectory}/Week of ${record.weekStartDate}/${startTime} ${className}`;
    const getPath = ({ fileId, mimeType }: FileRecord, name: string): string => {
      const fileKey = `${record.weekStartDate} ${fileId}`;
      const path =
        pathsByFileKey.get(fileKey) ??
        allocatePath(`${prefix} - ${name}`, correctFileExtension('', mimeType));
      pathsByFileKey.set(fileKey, path);
      return path;
    };
    const planFiles = record.planFiles.map((file): ArchivedFile => {
      const { fileName, pageNumber, version } = file;
      const stem = sanitizeName(fileName.slice(0, fileName.length - extname(fileName).length));
      const name = `plan v${version} ${pageNumber === null ? stem : `page ${pageNumber}`}`;
      return { ...file, kind: 'plan', path: getPath(file, name) };
    });
    const photos = record.photos.map((file, index): ArchivedFile => ({
      ...file,
      kind: 'photo',
      path: getPath(file, `photo ${index + 1}`),
    }));
    return { ...record, files: [...planFiles, ...photos] };
  });
}
