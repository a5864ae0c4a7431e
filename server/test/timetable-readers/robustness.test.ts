import { buffer } from 'node:stream/consumers';

import {
  MAX_TIMETABLE_BYTES,
  MAX_TIMETABLE_SLOT_COUNT,
  timetableReadingSchema,
} from '@lesson-tracker/domain/schemas/timetable-slots';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { ZipFile } from 'yazl';

import { readTimetable } from '../../src/features/timetables/readers/read-timetable';
import { readWorkbookParts } from '../../src/features/timetables/readers/workbook-archive';
import { formatSlots, loadSample, readLines, SAMPLE_NAMES } from './timetable-files';

const workbook = await writeExcelFile([
  ['Teacher', 'Day', 'Period'],
  ['Li', 'Monday', 1],
]).toBuffer();

async function editSheetXml(transform) {
  const archive = new ZipFile();
  for (const [path, xml] of await readWorkbookParts(workbook)) {
    archive.addBuffer(Buffer.from(path.endsWith('sheet1.xml') ? transform(xml) : xml), path);
  }
  archive.end();
  return buffer(archive.outputStream);
}

async function expectRefusal(content, cause) {
  await expect(readTimetable(Buffer.from(content))).rejects.toMatchObject({
    code: 'unreadable_timetable',
    message: expect.stringContaining(cause),
  });
}

async function expectReadingOrRefusal(bytes) {
  const result = await readTimetable(bytes).catch((error) => error);
  if (result instanceof Error) expect(result).toMatchObject({ code: 'unreadable_timetable' });
  else {
    const { slots, periods } = timetableReadingSchema.parse(result);
    expect(periods.map(({ label }) => label)).toEqual(
      expect.arrayContaining(slots.map((slot) => slot.periodLabel)),
    );
  }
}

describe('refusals', () => {
  const rowsText = 'Teacher,Day,Period\nMüller,Mon,1';

  it.each([
    ['an empty file', ' \n', 'empty'],
    ['a PDF', loadSample('plan_weekly_grid.pdf'), 'PDF'],
    ['a Word document', loadSample('plan_weekly_grid.docx'), 'Word'],
    ['a picture', loadSample('plan_transparent.png'), 'picture'],
    ['JSON', loadSample('timetable_expected.json'), 'JSON'],
    ['an .xls file', Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'), '.xls'],
    ['HTML', '<!DOCTYPE html><html><br></html>', 'web page'],
    ['an Excel 2003 XML file', '<Workbook/>', 'save it there as .xlsx'],
    ['too many grids side by side', `${',Mon,Tue,Wed'.repeat(300)}${'\n1,7A'.repeat(1000)}`, '250,000 rows'],
    ['other XML', '<invoice/>', 'not an aSc export'],
    ['truncated XML', loadSample('timetable_asc.xml').subarray(0, -30), 'damaged or incomplete'],
    ['a truncated workbook', workbook.subarray(0, -30), 'damaged or incomplete'],
    ['XML entities', '<!DOCTYPE fet [<!ENTITY a "b"><!ENTITY c "&a;&a;">]><fet>&c;</fet>', 'entities'],
    ['an ungenerated FET file', '<fet><Activities_List/></fet>', '_data_and_timetable.fet'],
    ['Latin-1', Buffer.from(rowsText, 'latin1'), 'CSV UTF-8'],
    ['UTF-16', Buffer.from(`\ufeff${rowsText}`, 'utf16le'), 'CSV UTF-8'],
    ['an unclosed quotation mark', `${rowsText}\n"Li,Tue,1\nNg,Wed,1`, 'Row 3'],
    ['prose', 'Dear colleagues,\nsee you soon.', 'No timetable was found'],
  ])('names the cause for %s', (_name, content, cause) => expectRefusal(content, cause));

  it('refuses more than 20 MB', () => expectRefusal(Buffer.alloc(MAX_TIMETABLE_BYTES + 1), '20 MB'));

  it('accepts 50,000 slots and refuses one more', async () => {
    const lines = ['Teacher,Day,Period'];
    for (let index = 0; index < MAX_TIMETABLE_SLOT_COUNT; index++) lines.push(`T${index},Mon,1`);
    expect((await readLines(lines)).slots).toHaveLength(MAX_TIMETABLE_SLOT_COUNT);
    await expectRefusal([...lines, 'Li,Mon,1'].join('\n'), '50,000 lesson slots');
  });

  it('refuses a workbook that expands past 100 MB', async () => {
    await expectRefusal(await editSheetXml((xml) => xml.padEnd(101 * 1024 * 1024)), '100 MB');
  });

  it('refuses a small workbook whose cells span the whole sheet', async () => {
    const lastRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
    await expectRefusal(await editSheetXml((xml) => xml.replace('</sheetData>', `${lastRow}$&`)), 'cells');
  });
});

describe('fuzzing', () => {
  const insertions = fc.constantFrom('', ...'"<>&;,+-/0 9\n\t', '&#0;', '__proto__', '1e9', 'Monday', '😀');
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(12), insertions), {
    minLength: 1,
    maxLength: 4,
  });

  it.each([...SAMPLE_NAMES, 'a workbook'])('reads or refuses mutations of %s', async (name) => {
    const original = SAMPLE_NAMES.includes(name) ? loadSample(name) : workbook;
    const applyEdit = (bytes, [position, deleteCount, insertion]) => {
      const index = position % bytes.length;
      return Buffer.concat([
        bytes.subarray(0, index),
        Buffer.from(insertion),
        bytes.subarray(index + deleteCount),
      ]);
    };
    await fc.assert(
      fc.asyncProperty(edits, (list) => expectReadingOrRefusal(list.reduce(applyEdit, original))),
      { seed: 1, numRuns: 300 },
    );
  });

  it('reads or refuses arbitrary bytes and tables', async () => {
    const cell = fc.constantFrom(
      '',
      '',
      '1',
      '2',
      '3',
      'Mon',
      'Tue',
      'Wed',
      'Class',
      'Mon 1',
      'Mon 2',
      'Teacher',
      'Day',
      'Time',
      '8:00',
      'A',
    );
    const table = fc.array(fc.array(cell)).map((rows) => Buffer.from(rows.join('\n')));
    await fc.assert(fc.asyncProperty(fc.oneof(fc.uint8Array(), table), expectReadingOrRefusal), {
      seed: 1,
      numRuns: 1000,
    });
  });
});

describe('spreadsheet variants', () => {
  const GROUPS = ['7A', '7B', '8A+8B', 'Duty'];
  const PERIODS = [1, 2, 3, 4, 5, 6];
  const WEEKDAYS = [1, 2, 3, 4, 5];
  const TEACHERS = ['Núñez', "O'Neil, Jo", 'Ama Mensah'];
  const lessons = fc.uniqueArray(
    fc.record({
      teacher: fc.constantFrom(...TEACHERS),
      day: fc.constantFrom(...WEEKDAYS),
      period: fc.constantFrom(...PERIODS),
      group: fc.constantFrom(...GROUPS),
    }),
    { minLength: 1, maxLength: 40, selector: ({ teacher, day, period }) => `${teacher} ${day} ${period}` },
  );
  const styles = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    padding: fc.constantFrom('', ' ', '\u00a0'),
    locale: fc.constantFrom('en', 'de', 'pt', 'el', 'ar', 'sw', 'tr', 'hi', 'th', 'vi', 'ko'),
    isUpperCase: fc.boolean(),
    hasSeparatorLine: fc.boolean(),
    hasEmptyRows: fc.boolean(),
    titleRows: fc.subarray([['Timetable, term 2; draft'], ['School', 'Hill High'], []]),
    timeSeparator: fc.constantFrom(':', '.', 'h', ''),
  });

  function formatDay(day, { locale, isUpperCase }) {
    const name = new Date(Date.UTC(2024, 0, day)).toLocaleDateString(locale, {
      weekday: 'long',
      timeZone: 'UTC',
    });
    return isUpperCase ? name.toLocaleUpperCase(locale) : name;
  }

  async function expectSlots(rows, style, expectedLessons) {
    const paddedRows = rows.map((row) => row.map((cell) => `${style.padding}${cell}${style.padding}`));
    const text = Papa.unparse(
      [...style.titleRows, ...paddedRows.flatMap((row) => (style.hasEmptyRows ? [row, []] : [row]))],
      style,
    );
    const reading = await readLines(style.hasSeparatorLine ? [`sep=${style.delimiter}`, text] : [text]);
    const expectedSlots = expectedLessons.map(
      ({ teacher, day, period, group }) => `${teacher}|all|${day}|${period}||${group}`,
    );
    expect(formatSlots(reading).sort()).toEqual(expectedSlots.sort());
    expect(reading.warnings).toEqual([]);
    return reading.slots;
  }

  it('reads the same rows in any style and column order', async () => {
    const columnOrders = fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 });
    const property = fc.asyncProperty(lessons, styles, columnOrders, async (list, style, order) => {
      const rows = [
        ['No.', 'Teacher', 'Day', 'Period', 'Start', 'Class'],
        ...list.map(({ teacher, day, period, group }, index) => [
          index,
          teacher,
          formatDay(day, style),
          period,
          `${period + 9}${style.timeSeparator}10`,
          group,
        ]),
      ];
      const slots = await expectSlots(
        rows.map((row) => order.map((index) => row[index])),
        style,
        list,
      );
      expect(slots.map(({ startTime }) => startTime)).toEqual(list.map(({ period }) => `${period + 9}:10`));
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('reads the same grid in any style', async () => {
    const columns = WEEKDAYS.flatMap((day) => PERIODS.map((period) => ({ day, period })));
    const property = fc.asyncProperty(lessons, styles, fc.boolean(), async (list, style, isStacked) => {
      const headerRows = isStacked
        ? [
            columns.map(({ day, period }) => (period === 1 ? formatDay(day, style) : '')),
            columns.map(({ period }) => period),
          ]
        : [columns.map(({ day, period }) => `${formatDay(day, style)} ${period}`)];
      const groups = new Map(
        list.map(({ teacher, day, period, group }) => [`${teacher} ${day} ${period}`, group]),
      );
      const teacherRows = TEACHERS.map((teacher) => [
        teacher,
        ...columns.map(({ day, period }) => groups.get(`${teacher} ${day} ${period}`) ?? ''),
      ]);
      await expectSlots([...headerRows.map((row) => ['', ...row]), ...teacherRows], style, list);
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
