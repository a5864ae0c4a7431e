import { describe, expect, it } from 'vitest';

import { formatSlots, formatWarnings, readLines, readSheets } from './timetable-files';

const DAYS = 'Mon,Tue,Wed';

describe('grids of days and periods', () => {
  it('reads times, named periods and ditto marks, and skips breaks and totals', async () => {
    const reading = await readLines([
      'Name of the teacher: Li,,Subject: Art',
      `Day / Period,From,To,${DAYS},Total`,
      'Form time,7:45,8:00,7A,,,1',
      '1,8:00,8:40,,7B,,1',
      '2,8:40,9:20,,〃,,1',
      'Break',
      '3,9:40,10:20,-,0,8A,1',
      'Printed today',
    ]);
    expect(formatSlots(reading)).toEqual([
      'Li|all|1|Form time|Art|7A',
      'Li|all|2|1|Art|7B',
      'Li|all|2|2|Art|7B',
      'Li|all|3|3|Art|8A',
    ]);
    expect(reading.slots.at(-1)).toMatchObject({ startTime: '09:40', endTime: '10:20', row: 7 });
    expect(formatWarnings(reading)).toEqual(['8: Printed today']);
  });

  it("reads each day's own row of times", async () => {
    const { slots } = await readLines([
      ...['Thursday', 'Teacher,1,2,3', ',8:00-8:50,9:00-9:50,10:00-10:50', 'Li,,7A', 'Ng'],
      ...['Friday', 'Teacher,1,2,3', ',8:00-8:30,8:30-9:00,9:00-9:30', 'Li', 'Ng,,7A'],
    ]);
    expect(slots).toMatchObject([
      { teacherName: 'Li', isoWeekday: 4, periodLabel: '2', startTime: '09:00', endTime: '09:50' },
      { teacherName: 'Ng', isoWeekday: 5, periodLabel: '2', startTime: '08:30', endTime: '09:00' },
    ]);
  });

  it.each([
    [['Li - Week A'], ['Li - Week B'], ['Ng - Week A']],
    [['Timetable for Li', 'Week A'], ['Week B'], ["Ng's timetable (Week A)"]],
  ])('reads the weeks from the titles %j, %j and %j', async (...titles) => {
    const reading = await readLines(titles.flatMap((lines) => [...lines, `,${DAYS}`, '1,7A']));
    expect(formatSlots(reading)).toEqual(['Li|A|1|1||7A', 'Li|B|1|1||7A', 'Ng|A|1|1||7A']);
  });

  it('reports a row between two grids, and a grid without a teacher', async () => {
    const reading = await readLines(['Teacher: Li', `,${DAYS}`, '1,7A', 'Club,Chess', `,${DAYS}`, '1,7B']);
    expect(formatSlots(reading)).toEqual(['Li|all|1|1||7A']);
    expect(formatWarnings(reading)).toEqual(['4: Club, Chess', '6: 7B']);
  });

  it('reads a tick under each day of a lesson', async () => {
    const reading = await readLines([`Teacher,Subject,Class,Period,${DAYS}`, 'Li,Art,7A,2,Yes,No,x']);
    expect(formatSlots(reading)).toEqual(['Li|all|1|2|Art|7A', 'Li|all|3|2|Art|7A']);
  });

  it('asks for doubtful teachers before the days', async () => {
    const reading = await readLines(['T1', 'T2'].flatMap((name) => [name, ',Day 1,Day 2,Day 3', '1,7A,7B']));
    expect(reading).toMatchObject({ missingFields: ['teacherName'], unknownDayNames: [] });
  });

  it('asks for the days of a rotation', async () => {
    const reading = await readLines(['Li', 'Ng'].flatMap((name) => [name, ',Day 1,Day 2,Day 3', '1,7A,7B']));
    expect(reading).toMatchObject({ missingFields: [], unknownDayNames: ['Day 1', 'Day 2'] });
  });

  it.each([
    ['numbered classes', ['7A', '7B'], 'Art R1'],
    ['named classes', ['Oak', 'Elm'], 'Art'],
    ['rooms', ['Room 1', 'Lab'], '7A'],
    ['a single title', ['Hill High'], '7A'],
  ])('asks for the teachers of grids with %s', async (_name, titles, cell) => {
    const reading = await readLines(titles.flatMap((title) => [title, `,${DAYS}`, `1,${cell}`]));
    expect(reading).toMatchObject({ format: 'grid', slots: [], missingFields: ['teacherName'] });
  });

  it('reads teachers from the cells of a grid of classes once they are mapped', async () => {
    const lines = ['Day,Period,7A,7B', 'Mon,1,Li,Ng', ',2,Ng,'];
    expect((await readLines(lines)).missingFields).toEqual(['teacherName']);
    const reading = await readLines(lines, {
      columns: { teacherName: 'Class (cells)', group: 'Column headings' },
    });
    expect(formatSlots(reading)).toEqual(['Li|all|1|1||7A', 'Ng|all|1|2||7A', 'Ng|all|1|1||7B']);
  });

  it('does not take the unknown headers of a file of rows for teachers', async () => {
    const reading = await readLines([
      'Day,Period,Who,Whom,Where',
      'Mon,1,Li,7A,R1',
      'Mon,2,Ng,7B,',
      'Tue,1,Li,7A,R2',
    ]);
    expect(reading).toMatchObject({ format: 'rows', missingFields: ['teacherName'] });
  });

  it.each([
    [
      ['Teacher: Li,,,,,Teacher: Ng', `,${DAYS},,,${DAYS}`, '1,7A,,,,1,7B'],
      ['Li|all|1|1||7A', 'Ng|all|1|1||7B'],
    ],
    [
      ['Teacher: Li', ',Week A,,,Week B', `,${DAYS},${DAYS}`, '1,7A,,,7B'],
      ['Li|A|1|1||7A', 'Li|B|1|1||7B'],
    ],
    [
      [',Li,,,,Ng', `,${DAYS},,${DAYS}`, '1,7A,,,,7B'],
      ['Li|all|1|1||7A', 'Ng|all|1|1||7B'],
    ],
  ])('reads the grids side by side in %j', async (lines, expectedSlots) => {
    expect(formatSlots(await readLines(lines))).toEqual(expectedSlots);
  });

  it.each([
    [[`Period,,${DAYS}`, '1,Subject,Art,,PE', ',Class,7A,,7B', ',Room,R1,,']],
    [['Period,Mon,,,Tue,,,Wed', `${',Subject,Class,Room'.repeat(3)}`, '1,Art,7A,R1,,,,PE,7B']],
  ])('joins the cells of one lesson in %j', async (lines) => {
    expect(formatSlots(await readLines(['Teacher :- Li', ...lines]))).toEqual([
      'Li|all|1|1|Art|7A|R1',
      'Li|all|3|1|PE|7B',
    ]);
  });

  it('reads the second T of M T W T F as Thursday', async () => {
    const reading = await readLines(['Teacher: Li', ',M,T,W,T,F', '1,,7A,,7B']);
    expect(formatSlots(reading)).toEqual(['Li|all|2|1||7A', 'Li|all|4|1||7B']);
  });

  it('reads registration as a period, and the classes 1, 2 and 3 as lessons', async () => {
    const { slots } = await readLines(['Monday', 'Teacher,Reg,1,2,3,4', 'Li,7A,1,2,3']);
    expect(slots.map(({ periodLabel }) => periodLabel)).toEqual(['Reg', '1', '2', '3']);
  });

  it("does not take a row of the teachers' subjects for their names", async () => {
    const reading = await readLines([',,Li,Ng', ',,Art,PE', 'Mon,1,7A,', ',2,,7A']);
    expect(formatSlots(reading)).toEqual(['Li|all|1|1||7A', 'Ng|all|1|2||7A']);
  });

  it('refuses periods beside a column for each day and class', async () => {
    await expect(readLines([',Mon,,Tue,', 'Period,7A,7B,7A,7B', '1,Art,PE'])).rejects.toThrow('No timetable');
  });

  it('reads teachers as columns beside days with their periods', async () => {
    const reading = await readLines([',Li,Ng', 'Mon 1,7A,', 'Mon 2,,7A', 'Tue 1,7B,']);
    expect(formatSlots(reading)).toEqual(['Li|all|1|1||7A', 'Li|all|2|1||7B', 'Ng|all|1|2||7A']);
  });
});

describe('lists of lessons', () => {
  it.each([
    ['teacher', ['Li', 'Day,Period,Class', 'Mon,1,7A', 'Ng', 'Day,Period,Class', 'Tue,1,7A']],
    ['day', ['Period,Teacher,Class', 'Monday', '1,Li,7A', 'Tuesday', '1,Ng,7A']],
  ])('takes the %s from the titles', async (_name, lines) => {
    const reading = await readLines(lines);
    expect(formatSlots(reading)).toEqual(['Li|all|1|1||7A', 'Ng|all|2|1||7A']);
    expect(reading.warnings).toEqual([]);
  });

  it.each([
    ['teacher', { Li: ['Day', 'Mon'], Ng: ['Day', 'Tue'] }],
    ['day', { Monday: ['Teacher', 'Li'], Tuesday: ['Teacher', 'Ng'] }],
  ])("takes the %s from the sheet's name", async (_name, columnsBySheet) => {
    const sheets = Object.entries(columnsBySheet).map(([sheet, [header, value]]) => [
      sheet,
      [
        [header, 'Period', 'Class'],
        [value, 1, '7A'],
      ],
    ]);
    expect(formatSlots(await readSheets(Object.fromEntries(sheets)))).toEqual([
      'Li|all|1|1||7A',
      'Ng|all|2|1||7A',
    ]);
  });

  it('reports a sheet that lacks the teacher of the others', async () => {
    const grid = [
      ['', ...DAYS.split(',')],
      [1, '7A'],
    ];
    const reading = await readSheets({ First: [['Teacher: Li'], ...grid], Second: grid });
    expect(formatWarnings(reading)).toEqual(['1: Second']);
  });
});
