import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { inspectTimetable } from '../../src/features/timetables/readers/inspect';
import { readTimetable } from '../../src/features/timetables/readers/read-timetable';
import { TIMETABLE_TEMPLATE_CSV } from '../../src/features/timetables/readers/template';
import { formatSlots, formatWarnings, loadSample, readLines, SAMPLE_DIRECTORY } from './timetable-files';

const PERIOD_NUMBERS = ['1', '2', '3', '4'];

describe('sample timetables', () => {
  it.each([
    ['timetable_asc.xml', 'asc', PERIOD_NUMBERS, ['43: Music, 7B, Boateng', '54: Break, 7A']],
    ['timetable_fet.csv', 'fet-csv', PERIOD_NUMBERS, []],
    [
      'timetable_fet.fet',
      'fet',
      ['8.00 - 8.40', '8.40 - 9.20', '9.40 - 10.20', '10.20 - 11.00'],
      ['23: Music, 7B, Boateng'],
    ],
    ['timetable_untis_GPU001.TXT', 'untis', PERIOD_NUMBERS, []],
    ['timetable_rows.csv', 'rows', ['08:00', '08:40', '09:40', '10:20'], []],
    ['timetable_grid.csv', 'grid', PERIOD_NUMBERS, []],
  ])('reads %s', async (name, format, labels, expectedWarnings) => {
    const expectedSlots = JSON.parse(loadSample('timetable_expected.json').toString()).map((slot) => ({
      ...slot,
      periodLabel: labels[slot.periodLabel - 1],
      ...(format === 'grid' && { subject: null, room: null }),
    }));
    const output = JSON.parse(await inspectTimetable([name], SAMPLE_DIRECTORY));
    expect(output.format).toBe(format);
    expect(output.slots).toHaveLength(10);
    expect(output.slots).toEqual(expect.arrayContaining(expectedSlots));
    expect(formatWarnings(output)).toEqual(expectedWarnings);
  });

  it('reads the alternating lessons of the two-week sample', async () => {
    const { slots } = await readTimetable(loadSample('timetable_asc_two_weeks.xml'));
    const alternatingSlots = slots.filter(({ weekType }) => weekType !== 'all');
    expect(slots).toHaveLength(12);
    expect(alternatingSlots.map(({ subject, weekType }) => `${subject} ${weekType}`)).toEqual([
      'History A',
      'Music B',
      'Music B',
    ]);
  });

  it('reads the template back', async () => {
    const reading = await readLines([TIMETABLE_TEMPLATE_CSV]);
    expect(formatSlots(reading)).toEqual([
      'Ama Mensah|all|1|08:00|Mathematics|7A|Room 1',
      'Ama Mensah|A|2|09:40|Science|7A+7B|Lab',
      'Luis Ortega|B|2|09:40|Art|7A+7B|Room 2',
    ]);
    expect(reading.slots[0]).toMatchObject({
      endTime: '08:40',
      resources: ['Rulers', 'Graph paper'],
      row: 2,
    });
    expect(reading.warnings).toEqual([]);
  });
});

describe('timetable:inspect', () => {
  const runCommand = (...args) =>
    spawnSync(
      'npm',
      [
        'run',
        '--silent',
        '--prefix',
        join(import.meta.dirname, '../../..'),
        'timetable:inspect',
        '--',
        ...args,
      ],
      {
        cwd: SAMPLE_DIRECTORY,
        encoding: 'utf8',
      },
    );

  it('resolves the path from the working directory and applies --column', () => {
    const { status, stdout } = runCommand('timetable_rows.csv', '--column', 'subject=room');
    const output = JSON.parse(stdout);
    expect(status).toBe(0);
    expect(Object.keys(output)).toEqual(['format', 'slots', 'warnings']);
    expect(output.slots[0]).toMatchObject({ subject: 'R1', room: null });
  });

  it('exits with status 1 and the cause for an unreadable file', () => {
    expect(runCommand('plan_weekly_grid.pdf')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('This is a PDF'),
    });
  });

  it.each([
    [['--column', 'subject=Teacher'], 'Pass --column teacherName=HEADER'],
    [['--column', 'weekday=Class'], 'Pass --day "7A=WEEKDAY"'],
    [['--column', 'weekday=No.'], 'one week, two weeks or a rotation'],
    [['--column', 'room=Building'], 'No column has the header "Building"'],
    [['--column', 'colour=Room'], 'FIELD is one of teacherName'],
    [['--day', 'Mon=8'], 'Invalid --day'],
    [['--sheet', 'Staff'], 'Invalid --sheet'],
  ])('rejects %j', async (args, message) => {
    await expect(inspectTimetable(['timetable_rows.csv', ...args], SAMPLE_DIRECTORY)).rejects.toThrow(
      message,
    );
  });
});
