import type { CsvValue } from '../csv';
import type { ArchivedClass } from './archive-layout';
import type { TimeFormats } from './source';

export interface RecordTable {
  fileName: string;
  columnNames: string[];
  createRows: (record: ArchivedClass) => CsvValue[][];
}

/** The CSV files of an inspection file. Each row starts with the columns that identify its class. */
export function createRecordTables({ formatSortableTime }: TimeFormats): RecordTable[] {
  const formatTime = (timestamp: string | null | undefined): CsvValue =>
    timestamp && formatSortableTime(timestamp);

  function createTable<Item>(
    fileName: string,
    listItems: (record: ArchivedClass) => Item[],
    columns: Record<string, (item: Item) => CsvValue>,
  ): RecordTable {
    return {
      fileName,
      columnNames: ['Class ID', 'Teacher', 'Start', 'Subject', 'Group', ...Object.keys(columns)],
      createRows: (record) =>
        listItems(record).map((item) => [
          ...[record.id, record.teacherName, formatTime(record.startAt), record.subject, record.group],
          ...Object.values(columns).map((getValue) => getValue(item)),
        ]),
    };
  }

  function joinCheckedItems({ check }: ArchivedClass, isAvailable: boolean): CsvValue {
    return check?.items.flatMap(({ name, available }) => (available === isAvailable ? name : [])).join(', ');
  }

  return [
    createTable('Classes.csv', (record) => [record], {
      End: (record) => formatTime(record.endAt),
      Room: (record) => record.room,
      'Covered by': (record) => record.substituteTeacherName,
      'Not taught because': (record) => record.notTaughtReason,
      'Make-up for': (record) => formatTime(record.missedClassStartAt),
      'Plan status': (record) => record.planStatus,
      'Plan due': (record) => formatTime(record.planDueAt),
      'Plan first sent': (record) => formatTime(record.firstPlanUploadedAt),
      'Plan timeliness': (record) => record.planTimeliness,
      'Reviewed by': (record) => record.review?.authorName,
      Reviewed: (record) => formatTime(record.review?.createdAt),
      'Resource check': (record) => record.resourceCheck,
      Checked: (record) => formatTime(record.check?.confirmedAt),
      'Available items': (record) => joinCheckedItems(record, true),
      'Missing items': (record) => joinCheckedItems(record, false),
      'Evidence status': (record) => record.evidenceStatus,
      Photos: (record) => record.photos.length,
      'Photos removed': (record) => record.removedPhotoCount,
    }),
    createTable('Feedback.csv', (record) => record.feedback, {
      Kind: (message) => message.kind,
      'Plan version': (message) => message.version,
      Author: (message) => message.authorName,
      Sent: (message) => formatTime(message.createdAt),
      Text: (message) => message.text,
    }),
    createTable('Requests.csv', (record) => record.requests, {
      Item: (request) => request.item,
      Quantity: (request) => request.quantity,
      Note: (request) => request.note,
      State: (request) => request.state,
      Requested: (request) => formatTime(request.createdAt),
      Provisioned: (request) => formatTime(request.provisionedAt),
      'Declined because': (request) => request.declineReason,
    }),
    createTable('Files.csv', (record) => record.files, {
      Kind: (file) => file.kind,
      'Plan version': (file) => file.version,
      'File name': (file) => file.fileName,
      Caption: (file) => file.caption,
      Taken: (file) => formatTime(file.takenAt),
      Sent: (file) => formatTime(file.uploadedAt),
      Path: (file) => file.path,
      'SHA-256': (file) => file.sha256,
    }),
  ];
}
