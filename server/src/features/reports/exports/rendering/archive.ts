import { Readable } from 'node:stream';

import type { TeacherFigures } from '@lesson-tracker/domain/schemas/reports';

import { loadReport } from '../../figures';
import { formatCsvHeader, formatCsvRows, formatSummaryCsv } from '../csv';
import { countClassFiles } from '../file-count';
import { sanitizeName } from '../names';
import { type ArchivedClass, assignFilePaths, createPathAllocator } from './archive-layout';
import { loadClassRecords } from './class-records';
import { createRecordTables, type RecordTable } from './record-tables';
import { renderRegister } from './register';
import type { ExportSource } from './source';
import type { ZipEntry } from './zip-stream';

interface ArchivedTeacher extends TeacherFigures {
  directory: string;
}

async function loadArchivedClasses(source: ExportSource, teacher: ArchivedTeacher): Promise<ArchivedClass[]> {
  return assignFilePaths(
    await loadClassRecords(source, teacher.teacherId),
    teacher.directory,
    source.formats,
  );
}

/** A whole school's ZIP has a covered class in two directories; the substitute's is the duplicate. */
function isDuplicate({ scope }: ExportSource, record: ArchivedClass, teacher: ArchivedTeacher): boolean {
  return scope.teacherId === undefined && record.teacherId !== teacher.teacherId;
}

/** Loads the classes again for each table, so that memory holds those of only one teacher. */
async function* generateCsv(
  source: ExportSource,
  teachers: ArchivedTeacher[],
  table: RecordTable,
): AsyncIterable<string> {
  yield formatCsvHeader(table.columnNames);
  for (const teacher of teachers) {
    const records = await loadArchivedClasses(source, teacher);
    yield formatCsvRows(
      records.filter((record) => !isDuplicate(source, record, teacher)).flatMap(table.createRows),
    );
  }
}

/** Yields the entries of an inspection file. `reportProgress` receives a fraction from 0 to 1. */
export async function* generateArchiveEntries(
  source: ExportSource,
  reportProgress: (fraction: number) => void,
): AsyncIterable<ZipEntry> {
  const { database, fileStorage, scope, now, formats } = source;
  const allocatePath = createPathAllocator();
  const recordsDirectory = allocatePath('Records');
  const teachers = (await loadReport(source, scope, [])).teachers.map((teacher) => ({
    ...teacher,
    directory: allocatePath(sanitizeName(teacher.displayName)),
  }));
  const createCsvEntry = (fileName: string, text: string | AsyncIterable<string>): ZipEntry => ({
    path: `${recordsDirectory}/${fileName}`,
    content: Readable.from(text, { objectMode: false }),
    modifiedAt: now,
    isCompressible: true,
  });

  // Each file is one step, and each class two: one in its register and one in the tables.
  const { classCount, fileCount } = await countClassFiles(database, scope);
  let doneStepCount = 0;
  const addProgress = (stepCount: number): void => {
    doneStepCount += stepCount;
    reportProgress(doneStepCount / Math.max(1, fileCount + 2 * classCount));
  };

  const missingPaths: string[] = [];
  for (const teacher of teachers) {
    const records = await loadArchivedClasses(source, teacher);
    const register = await renderRegister(
      { ...source, scope: { ...scope, teacherId: teacher.teacherId } },
      { teacherName: teacher.displayName, figures: teacher, records },
    );
    yield { path: `${teacher.directory}/Register.pdf`, content: Readable.from(register), modifiedAt: now };
    const writtenPaths = new Set<string>();
    for (const record of records) {
      for (const { path, storagePath, uploadedAt } of record.files) {
        if (writtenPaths.has(path)) continue;
        writtenPaths.add(path);
        const file = await fileStorage.readFile(storagePath);
        if (file === null) missingPaths.push(path);
        else yield { path, content: file.content, modifiedAt: new Date(uploadedAt) };
      }
      if (!isDuplicate(source, record, teacher)) addProgress(record.files.length + 1);
    }
  }

  yield createCsvEntry('Summary.csv', formatSummaryCsv(teachers));
  const tables = createRecordTables(formats);
  for (const table of tables) {
    yield createCsvEntry(table.fileName, generateCsv(source, teachers, table));
    addProgress(classCount / tables.length);
  }
  if (missingPaths.length > 0)
    yield createCsvEntry(
      'Missing files.csv',
      formatCsvHeader(['Path']) + formatCsvRows(missingPaths.map((path) => [path])),
    );
}
