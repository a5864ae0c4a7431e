import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatSlots, readLines } from './timetable-files';

const readDays = (cells, header = 'Day') =>
  readLines([`Teacher\t${header}\tPeriod`, ...cells.map((cell, index) => `Li\t${cell}\t${index}`)]);

/** The ISO weekdays of each of `cells`, as digits. */
async function readWeekdays(cells, header) {
  const { slots } = await readDays(cells, header);
  return cells.map((_cell, index) =>
    slots
      .flatMap(({ periodLabel, isoWeekday }) => (Number(periodLabel) === index ? isoWeekday : []))
      .join(''),
  );
}

describe('numbered days', () => {
  const createNumbers = (length) => Array.from({ length }, (_value, index) => String(index + 1));

  it.each([6, 7, 10])('asks for every day of %i, which can be a rotation', async (dayCount) => {
    const dayNames = createNumbers(dayCount);
    expect(await readDays(dayNames)).toMatchObject({
      slots: [],
      unknownDayNames: dayNames,
      numberedDayNames: dayNames,
    });
  });

  it.each(['Weekday', 'day_of_week', 'Wochentag'])(
    'reads 6 and 7 as the weekend under %s',
    async (header) => {
      expect(await readWeekdays(['1', '6', '7'], header)).toEqual(['1', '6', '7']);
    },
  );

  it('reads day 6 of Untis as Saturday, unless the file has more than 7 days', async () => {
    const readUntis = (dayCount) =>
      readLines(createNumbers(dayCount).map((day) => `1;5a;Li;Art;;${day};1;;`));
    expect(formatSlots(await readUntis(6)).at(-1)).toBe('Li|all|6|1|Art|5a');
    expect(await readUntis(10)).toMatchObject({ slots: [], unknownDayNames: createNumbers(10) });
  });

  it('reads "Monday" beside "Monday2" as week A', async () => {
    expect(formatSlots(await readDays(['Monday', 'Monday2']))).toEqual(['Li|A|1|0', 'Li|B|1|1']);
  });

  it("asks whether FET's CSV numbers weeks or half-days", async () => {
    const lines = ['Day,Hour,Students Sets,Teachers', 'Monday2,H1,7A,Li', 'Monday1,H1,7B,Li'];
    expect((await readLines(lines)).unknownDayNames).toEqual(['Monday2', 'Monday1']);
    const monday = { isoWeekday: 1, weekType: 'all' };
    const reading = await readLines(lines, { days: { Monday1: monday, Monday2: monday } });
    expect(formatSlots(reading)).toEqual(['Li|all|1|PM H1||7A', 'Li|all|1|AM H1||7B']);
  });
});

describe('several days in a cell', () => {
  it.each([
    { 'Mon-Fri': '12345', 'Sun – Thu': '71234', 'Monday to Wednesday': '123', 'M-F': '12345' },
    { 'Mon, Wed': '13', 'Mon-Wed, Fri': '1235', 'Tues & Thurs': '24', 'M/W/F': '135', 'M W F': '135' },
    { MWF: '135', TR: '24', TTh: '24', TTH: '24', TuTh: '24', MTWTF: '12345', MoWeFr: '135', TThS: '246' },
    { 'M-W-F': '135', 'T-Th': '24' },
    { 'Mo-Mi': '123', 'Di bis Fr': '2345', 'Mo Do': '14', 'Di. und Fr.': '25', Do: '4' },
    { 'Segunda-feira a Quarta-feira': '123', 'Sexta-feira': '5', 'Ter e Qui': '24', Ter: '2' },
    { 'L-V': '12345', 'Lunes y Miércoles': '13' },
    { 'Thứ 2, Thứ 4': '13' },
    { Pr: '1', An: '2', Tr: '3' },
    { '1,3,5': '135', '1-3': '123', '1-2, 4': '124' },
    { 'Mon, 4 Jan': '1', 'Tue, 5 Jan': '2' },
  ])('reads %j', async (expectedWeekdays) => {
    expect(await readWeekdays(Object.keys(expectedWeekdays))).toEqual(Object.values(expectedWeekdays));
  });

  it.each(['Mon-Zorb', '4/1', '2027-01-04', 'Daily'])('asks for %s', async (cell) => {
    expect(await readDays([cell])).toMatchObject({ slots: [], unknownDayNames: [cell] });
  });

  it('does not split a day from its AM or PM', async () => {
    const reading = await readDays(['Mon, AM', 'Mon, PM', 'Tue, AM']);
    expect(formatSlots(reading)).toEqual(['Li|all|1|am 0', 'Li|all|1|pm 1', 'Li|all|2|am 2']);
    expect(reading.warnings).toEqual([]);
  });

  it('reads any lists of days in any notation', async () => {
    const notations = fc.constantFrom(
      ...['', ' ', '/', ', '].flatMap((separator) =>
        ['M T W R F', 'M T W Th F', 'Mon Tue Wed Thu Fri'].map((names) => [names, separator]),
      ),
      ['Montag Dienstag Mittwoch Donnerstag Freitag', ' + '],
      ['lundi mardi mercredi jeudi vendredi', ' et '],
    );
    const lists = fc.array(fc.subarray([1, 2, 3, 4, 5], { minLength: 2 }), { minLength: 1 });
    const property = fc.asyncProperty(lists, notations, async (weekdayLists, [names, separator]) => {
      const cells = weekdayLists.map((list) => list.map((day) => names.split(' ')[day - 1]).join(separator));
      expect(await readWeekdays(cells)).toEqual(weekdayLists.map((list) => list.join('')));
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
