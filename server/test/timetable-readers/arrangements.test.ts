import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { formatSlots, readLines, readSheets } from './timetable-files';

describe('any arrangement of teachers, days and periods', () => {
  const labelSets = fc.record({
    teacher: fc.constantFrom(['Núñez', "O'Neil, Jo", 'Sunday Obi'], ['Li', 'Dan', 'MUE', 'Per']),
    day: fc.constantFrom(
      ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'],
      ['Mo', 'Di', 'Mi', 'Do', 'Fr'],
      ['LUNES', 'MARTES', 'MIÉRCOLES'],
    ),
    period: fc.constantFrom(
      ['1', '2', '3', '4'],
      ['P1', 'P2', 'P3'],
      ['I', 'II', 'III', 'IV'],
      ['1. Stunde', '2. Stunde', '3. Stunde'],
    ),
  });
  const cellValues = fc.infiniteStream(fc.noBias(fc.constantFrom('', '', '7A', '7B', '8A+8B', '10 M')));
  const dimensionOrders = fc
    .shuffledSubarray(['teacher', 'day', 'period'], { minLength: 3 })
    .filter(([outer]) => outer !== 'period');
  const HEADERS = { teacher: 'Teacher', day: 'Day', period: 'Period' };

  /** Each takes the outer dimension's header, the header row, and each grid as its label and rows. */
  const ARRANGEMENTS = {
    'a title above each header': (_name, header, grids) =>
      grids.flatMap(([label, rows]) => [[label], header, ...rows, []]),
    'a labelled title': (name, header, grids) =>
      grids.flatMap(([label, rows]) => [['Hill High'], [`${name}:`, label], header, ...rows]),
    'a title in the corner': (_name, header, grids) =>
      grids.flatMap(([label, rows]) => [header.with(0, label), ...rows]),
    'titles under one header': (_name, header, grids) => [
      header,
      ...grids.flatMap(([label, rows]) => [[label], ...rows]),
    ],
    'a first column': (name, header, grids) => [
      [name, ...header],
      ...grids.flatMap(([label, rows]) => rows.map((row) => [label, ...row])),
    ],
    'a first column of merged cells': (_name, header, grids) => [
      ['', ...header],
      ...grids.flatMap(([label, rows]) => rows.map((row, index) => [index === 0 ? label : '', ...row])),
    ],
    'a sheet name': (_name, header, grids) =>
      Object.fromEntries(grids.map(([label, rows]) => [label, [['Hill High'], header, ...rows]])),
  };

  it.each(Object.entries(ARRANGEMENTS))('reads the third dimension from %s', async (_title, arrangeGrids) => {
    const property = fc.asyncProperty(
      labelSets,
      dimensionOrders,
      cellValues,
      fc.boolean(),
      async (labels, [outer, side, top], values, hasCorner) => {
        const expectedSlots = [];
        const createCell = ({ teacher, day, period }) => {
          const [dayIndex, periodIndex] = [labels.day.indexOf(day), labels.period.indexOf(period)];
          // Every teacher has a lesson and a free period on every day.
          const group = ['7A', ''][periodIndex] ?? values.next().value;
          if (group) expectedSlots.push(`${teacher}|all|${dayIndex + 1}|${period}||${group}`);
          return group;
        };
        const grids = labels[outer].map((outerLabel) => [
          outerLabel,
          labels[side].map((sideLabel) => [
            sideLabel,
            ...labels[top].map((topLabel) =>
              createCell({ [outer]: outerLabel, [side]: sideLabel, [top]: topLabel }),
            ),
          ]),
        ]);
        const content = arrangeGrids(HEADERS[outer], [hasCorner ? HEADERS[side] : '', ...labels[top]], grids);
        const reading = await (Array.isArray(content)
          ? readLines(['Staff timetable', Papa.unparse(content)])
          : readSheets(content));
        expect(formatSlots(reading).sort()).toEqual(expectedSlots.sort());
        expect(reading).toMatchObject({ format: 'grid', warnings: [] });
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
});
