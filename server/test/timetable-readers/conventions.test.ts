import { describe, expect, it } from 'vitest';

import { readTimetable } from '../../src/features/timetables/readers/read-timetable';
import { formatSlots, formatWarnings, loadSample, readLines, readSheets } from './timetable-files';

describe('cells that continue the row above', () => {
  it.each([
    [
      'teachers and days',
      ['Teacher,Day,Period,Class', 'Li,Mon,1,7A', ',,2,7B', '', ',Tue,1,8A', 'Ng,Mon,1,9A', ',,3,9B'],
      ['Li|all|1|1||7A', 'Li|all|1|2||7B', 'Li|all|2|1||8A', 'Ng|all|1|1||9A', 'Ng|all|1|3||9B'],
    ],
    [
      'days and periods, but not the teacher of a break',
      ['Day,Period,Teacher,Subject', 'Mon,1,Li,Art', ',,Ng,PE', ',2,,Break', ',3,Ng,PE'],
      ['Li|all|1|1|Art', 'Ng|all|1|1|PE', 'Ng|all|1|3|PE'],
    ],
    [
      'weeks and both parts of a name',
      ['Week,First name,Surname,Day,Period', 'A,Jo,Li,Mon,1', ',,,Tue,1', 'B,Al,Ng,Mon,1', ',,,Fri,2'],
      ['Jo Li|A|1|1', 'Jo Li|A|2|1', 'Al Ng|B|1|1', 'Al Ng|B|5|2'],
    ],
    [
      'ditto marks',
      ['Teacher,Day,Period,Subject', 'Li,Mon,1,Art', '〃,-do-,2,""""'],
      ['Li|all|1|1|Art', 'Li|all|1|2|Art'],
    ],
  ])('fills %s', async (_name, lines, expectedSlots) => {
    expect(formatSlots(await readLines(lines))).toEqual(expectedSlots);
  });

  it('reports an empty teacher in a table that repeats names', async () => {
    const reading = await readLines(['Teacher,Day,Period', 'Li,Mon,1', ',Mon,2', ',Mon,3', 'Li,Mon,4']);
    expect(formatSlots(reading)).toEqual(['Li|all|1|1', 'Li|all|1|4']);
    expect(reading.warnings).toMatchObject([{ row: 3 }, { row: 4 }]);
  });

  it('reads an empty week as every week', async () => {
    const { slots } = await readLines(['Week,Teacher,Day,Period', 'A,Li,Mon,1', ',Li,Mon,2', ',Li,Mon,3']);
    expect(slots.map(({ weekType }) => weekType)).toEqual(['A', 'all', 'all']);
  });
});

describe('teachers', () => {
  it.each([
    ['Name,Vorname', ['Müller,Jo', 'Müller,Al'], ['Müller Jo', 'Müller Al']],
    ['Teacher ID,Teacher first name,Teacher last name', ['7,Jo,Li'], ['Jo Li']],
    ['Teacher 1,Teacher 2', ['Li,Ng', 'Oz,-'], ['Li', 'Ng', 'Oz']],
    ['Subject teacher,Co-teacher', ['Li,Ng'], ['Li', 'Ng']],
    [
      'Teacher',
      ['"Li, Ng"', 'Ng and Li', 'Li', 'Ng', '"Li, Jo"'],
      ['Li', 'Ng', 'Ng', 'Li', 'Li', 'Ng', 'Li, Jo'],
    ],
  ])('reads the columns %s with %j', async (header, cells, expectedNames) => {
    const { slots } = await readLines([
      `Day,Period,${header}`,
      ...cells.map((text, index) => `Mon,${index},${text}`),
    ]);
    expect(slots.map(({ teacherName }) => teacherName)).toEqual(expectedNames);
  });

  it('keeps FET codes that differ only in letter case apart', async () => {
    const reading = await readLines(['Day,Hour,Students Sets,Teachers', 'Mon,1,7A,MuSt', 'Mon,1,7B,Must']);
    expect(formatSlots(reading)).toEqual(['MuSt|all|1|1||7A', 'Must|all|1|1||7B']);
  });
});

describe('days and periods', () => {
  it.each([
    ['Period', ['1-2', '3-4'], ['1', '2', '3', '4']],
    ['Period', ['P1-P2', 'P3'], ['P1', 'P2', 'P3']],
    ['Stunde', ['1./2.', '3.-4.'], ['1.', '2.', '3.', '4.']],
    ['Period', ['11-12', '12-1', '1-2'], ['11-12', '12-1', '1-2']],
    ['From;To', ['1;2', '3;3', '4;'], ['1', '2', '3', '4']],
    ['From;To', ['11;12', '1;2'], ['11:00', '13:00']],
    ['時限', ['１', '2.0'], ['1', '2']],
    ['Aula', ['1ª', '2ª'], ['1ª', '2ª']],
    ['Start', ['٨:٤٥', '7:10 م'], ['08:45', '19:10']],
  ])('reads the columns %s with %j', async (header, cells, expectedLabels) => {
    const { slots } = await readLines([`Teacher;Day;${header}`, ...cells.map((text) => `Li;Mon;${text}`)]);
    expect(slots.map(({ periodLabel }) => periodLabel)).toEqual(expectedLabels);
  });

  it('reads a duration as periods after a period, and as minutes after a time', async () => {
    const reading = await readLines(['Teacher,Day,Period,Duration', 'Li,Mon,1,2', 'Li,Tue,1,45']);
    expect(formatSlots(reading)).toEqual(['Li|all|1|1', 'Li|all|1|2', 'Li|all|2|1']);
    const { slots } = await readLines(['Teacher,Day,Start,Duration', 'Li,Mon,8:00,90 min', 'Li,Tue,8:00,2']);
    expect(slots).toMatchObject([{ endTime: '09:30' }, { endTime: null }]);
  });

  it('asks for days that are numbered from 2', async () => {
    const dayNames = [...'23456'];
    const reading = await readLines(['Giáo viên,Thứ,Tiết', ...dayNames.map((name) => `Lan,${name},1`)]);
    expect(reading).toMatchObject({ slots: [], unknownDayNames: dayNames });
  });

  it('reads FET half-days in Arabic without the article, with two words for the afternoon', async () => {
    const dayNames = ['إثنين صباحا', 'إثنين مساءا', 'يوم وهمي1', 'خميس صباحا', 'خميس زوالا'];
    const reading = await readLines([
      `<fet><Days_List>${dayNames.map((name) => `<Day><Name>${name}</Name></Day>`).join('')}</Days_List>`,
      '<Hours_List><Hour><Name>1</Name></Hour></Hours_List>',
      '<Activities_List><Activity><Id>1</Id><Teacher>Li</Teacher></Activity></Activities_List>',
      '<Time_Constraints_List><ConstraintActivityPreferredStartingTime><Activity_Id>1</Activity_Id>',
      `<Weight_Percentage>100</Weight_Percentage><Day>${dayNames[4]}</Day><Hour>1</Hour>`,
      '</ConstraintActivityPreferredStartingTime></Time_Constraints_List></fet>',
    ]);
    expect(reading.slots).toMatchObject([{ isoWeekday: 4, periodLabel: 'زوالا 1' }]);
  });
});

describe('grids', () => {
  it('reads a name in two columns and a subject column, and skips zeros and a legend', async () => {
    const reading = await readLines([
      'Surname,Name,Subject,Mon,,Tue,',
      ',,,1,2,1,2',
      'Li,Jo,Art,7A,0,0,0',
      'Key,Jo,PE,0,0,0,7B',
      'Key:',
      'YD,,,Yard duty',
    ]);
    expect(formatSlots(reading)).toEqual(['Li Jo|all|1|1|Art|7A', 'Key Jo|all|2|2|PE|7B']);
    expect(formatWarnings(reading)).toEqual(['5: Key:', '6: YD, Yard duty']);
  });

  it('refuses a grid of classes that has no heading above them', async () => {
    await expect(readLines([',Mon,,Tue,', ',1,2,1,2', '7A,Art,PE', '7B,PE,Art'])).rejects.toThrow(
      'one row per teacher',
    );
  });
});

describe('several sheets', () => {
  function readWorkbook(linesBySheet: Record<string, string[]>) {
    const createRows = (lines) => ['Teacher,Day,Period', ...lines].map((line) => line.split(','));
    return readSheets(
      Object.fromEntries(Object.entries(linesBySheet).map(([name, lines]) => [name, createRows(lines)])),
    );
  }

  it('combines the parts of one timetable, and reports another version of it', async () => {
    const reading = await readWorkbook({
      Science: ['Li,Mon,1', 'Li,Mon,2'],
      Arts: ['Ng,Mon,3', 'Ng,Funday,1'],
      Draft: ['Li,Mon,1'],
    });
    expect(formatSlots(reading)).toEqual(['Li|all|1|1', 'Li|all|1|2', 'Ng|all|1|3']);
    expect(reading).toMatchObject({
      sheet: null,
      periods: [{ label: '1' }, { label: '2' }, { label: '3' }],
      warnings: [{ value: 'Draft' }, { row: 3, value: 'Funday', message: expect.stringContaining('"Arts"') }],
    });
  });

  it("takes the week from the sheets' names", async () => {
    const reading = await readWorkbook({ 'Week A': ['Li,Mon,1'], 'Week B': ['Li,Mon,1'] });
    expect(formatSlots(reading)).toEqual(['Li|A|1|1', 'Li|B|1|1']);
  });
});

describe.each(['timetable_asc.xml', 'timetable_fet.fet'])('%s that declares windows-1252', (name) => {
  const text = loadSample(name).toString().replace('UTF-8', 'windows-1252');

  it('is read when it holds only ASCII', async () => {
    expect((await readLines([text.replace(/\P{ASCII}/gu, '')])).slots).toHaveLength(10);
  });

  it('is refused in that encoding, and read once saved as UTF-8', async () => {
    await expect(readTimetable(Buffer.from(text, 'latin1'))).rejects.toThrow('encoding UTF-8');
    expect(await readLines([text])).toEqual(await readTimetable(loadSample(name)));
  });
});
