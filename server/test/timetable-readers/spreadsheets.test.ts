import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { readTimetable } from '../../src/features/timetables/readers/read-timetable';
import { formatSlots, formatWarnings, readLines } from './timetable-files';

describe('rows', () => {
  const readDays = (dayNames) =>
    readLines(['Teacher,Day,Period', ...dayNames.map((name, index) => `Li,${name},${index}`)]);

  it.each([
    'Lehrkraft;Wochentag;Stunde;Fach;Klasse;Raum',
    'Nombre del profesor;Día;Hora;Asignatura;Curso;Aula',
    'Professor(a);Dia da semana;Aula;Disciplina;Turma;Sala',
    'ÖĞRETMEN;GÜN;SAAT;DERS;SINIF;DERSLİK',
    'Учитель;День недели;Урок;Предмет;Класс;Кабинет',
    'اسم المعلم;اليوم;الحصة;المادة;الصف;القاعة',
    'teacher_name;dayOfWeek;Period No.;Subject / Matière;Class(es);room_id',
  ])('recognizes the headers %s', async (header) => {
    expect(formatSlots(await readLines([header, 'Li;Tue;3;Art;7A;R1']))).toEqual(['Li|all|2|3|Art|7A|R1']);
  });

  it('prefers names to codes and completes a class with its section', async () => {
    const reading = await readLines(['Teacher ID,Teacher name,Day,Period,Grade,Section', '17,Li,Mon,1,10,A']);
    expect(formatSlots(reading)).toEqual(['Li|all|1|1||10 A']);
  });

  it.each([
    ['Mo,Di,Mi,Do,Fr', '12345'],
    ['Do,Lu,Ma,Mi,Ju', '71234'],
    ['M,T,W,Th,F', '12345'],
    ['L,M,X,J,V', '12345'],
    ['MONDAY,Tues.,Weds,Thurs,Freitag', '12345'],
    ['Segunda,terca,4ª feira', '123'],
    ['PAZARTESİ,SALI,Çarşamba,Cuma,Pazar', '12357'],
    ["Senin,Jum'at", '15'],
    ['Thứ 2,Thứ 3,Thứ Bảy', '126'],
    ['星期一,周二', '12'],
    ['月,火,水', '123'],
    ['Mon 4 Jan,Tue 5 Jan', '12'],
    ['H,K,Sze,Cs,P', '12345'],
    ['1,3,5', '135'],
  ])('recognizes the days %s', async (names, expectedWeekdays) => {
    const { slots } = await readDays(names.split(','));
    expect(slots.map(({ isoWeekday }) => isoWeekday).join('')).toBe(expectedWeekdays);
    expect(slots.every(({ weekType }) => weekType === 'all')).toBe(true);
  });

  it.each(['Day 1,Day 2,Day 3', 'Dia 1,Dia 2', 'A,B,C,D,E', 'D1,D2', '0,1,2', 'Do'])(
    'asks for the days %s',
    async (names) => {
      expect(await readDays(names.split(','))).toMatchObject({
        slots: [],
        unknownDayNames: names.split(','),
      });
    },
  );

  it.each([
    ['8.10;8h50', '08:10', '08:50'],
    ['0810;850', '08:10', '08:50'],
    ['8:10 a.m.;12:05PM', '08:10', '12:05'],
    ['08:10:00;9 Uhr', '08:10', '09:00'],
    ['8.1;8.5', '08:10', '08:50'],
    ['0.340277778;0,375', '08:10', '09:00'],
    ['8:10 – 8:50;', '08:10', '08:50'],
    ['12:40;1:20', '12:40', '13:20'],
    ['5:30;6:10', '17:30', '18:10'],
    ['7:00 to 8:00 pm;', '19:00', '20:00'],
  ])('reads the times %s', async (times, startTime, endTime) => {
    const { slots } = await readLines(['Teacher;Day;Time;End', `Li;Mon;${times}`]);
    expect(slots).toMatchObject([{ periodLabel: startTime, startTime, endTime }]);
  });

  it('reports each invalid row with its number and value', async () => {
    const reading = await readLines([
      'Teacher,Day,Start,End,Week',
      'Li,Mon,8:00,9:00,',
      '',
      'Li,Funday,8:00,9:00,',
      'Li,Tue,25:00,9:00,',
      'Li,Tue,10:00,9:00,',
      'Li,Tue,8.5,10:00,',
      'Li,Tue,8:00,9:00,C',
      'Li,Jo,Tue,8:00,9:00,A',
      'TEACHER,DAY,START,END,WEEK',
      'Printed today',
    ]);
    expect(reading).toMatchObject({ slots: [{ row: 2 }], unknownDayNames: [] });
    expect(formatWarnings(reading)).toEqual([
      '4: Funday',
      '5: 25:00',
      '6: 9:00',
      '7: 8.5',
      '8: C',
      '9: Li, Jo, Tue, 8:00, 9:00, A',
      '11: Printed today',
    ]);
  });

  it('expands several teachers, days and periods in one row', async () => {
    const reading = await readLines([
      'Teacher;Day;Period',
      'Li, Jo / Ng;Mon;1',
      'Raj s/o Kumar;Tue, Thu;3-4',
    ]);
    expect(formatSlots(reading)).toEqual([
      'Li, Jo|all|1|1',
      'Ng|all|1|1',
      ...['2|3', '2|4', '4|3', '4|4'].map((time) => `Raj s/o Kumar|all|${time}`),
    ]);
  });

  it('joins the groups of one lesson in any letter case, and keeps a conflicting lesson', async () => {
    const reading = await readLines([
      'Teacher,Day,Period,Subject,Class',
      "O'Neil,Mon,1,Art,7A",
      'O’NEIL,Mon,1,ART,7B',
      "O'Neil,Mon,1,Music,8A",
    ]);
    expect(formatSlots(reading)).toEqual(["O'Neil|all|1|1|Art|7A+7B", "O'Neil|all|1|1|Music|8A"]);
  });

  it('asks for unrecognized columns and ignores answers that name no column', async () => {
    const lines = ['Staff plan', 'Who,When,Nth,Room', 'Li,Monday,1,R1', 'Ng,Monday,1,R2'];
    const question = await readLines(lines);
    expect(question.missingFields).toEqual(['teacherName', 'periodLabel']);
    expect(question.columns[0]).toEqual({ header: 'Who', sampleValues: ['Li', 'Ng'] });
    const reading = await readLines(lines, {
      columns: { teacherName: 'who', periodLabel: 'Nth', room: 'Site' },
    });
    expect(formatSlots(reading)).toEqual(['Li|all|1|1|||R1', 'Ng|all|1|1|||R2']);
  });

  it('keeps the first row of cells pasted without a header', async () => {
    const columns = { teacherName: 'Column 1', periodLabel: 'Column 3' };
    expect(formatSlots(await readLines(['Li\tMon\t1', 'Ng\tTue\t2'], { columns }))).toEqual([
      'Li|all|1|1',
      'Ng|all|2|2',
    ]);
  });
});

describe('grid', () => {
  it.each([
    [['Teacher,Mon 1,Mon 2,Mon 3,Tue 1,Tue 2,Tue 3']],
    [['Lehrer,Mo1,Mo2,Mo3,Di1,Di2,Di3']],
    [['Staff timetable', '', 'Day,Mon,Mon,Mon,Tue,Tue,Tue', 'Period,1,2,3,1,2,3']],
    [[',,Lunes,,,Martes,', ',1,2,3,1,2,3']],
  ])('reads the header %j', async (header) => {
    const reading = await readLines([...header, 'Li,7A,-,,,,Duty', ...header.slice(-2), 'Ng,,,,8A+8B']);
    expect(formatSlots(reading)).toEqual(['Li|all|1|1||7A', 'Li|all|2|3||Duty', 'Ng|all|2|1||8A+8B']);
    expect(reading.warnings).toEqual([]);
  });

  it.each([
    [[',Week A,,,,Week B,,,', ',Mon,,Tue,,Mon,,Tue,', ',1,2,1,2,1,2,1,2']],
    [[',Mon,,Tue,,Mon,,Tue,', ',1,2,1,2,1,2,1,2']],
    [[',Mon 1,,Tue 1,,Mon 2,,Tue 2,', ',1,2,1,2,1,2,1,2']],
    [[',1Mon:1,1Mon:2,1Tue:1,1Tue:2,2Mon:1,2Mon:2,2Tue:1,2Tue:2']],
    [[',MonA 1,MonA 2,TueA 1,TueA 2,MonB 1,MonB 2,TueB 1,TueB 2']],
  ])('reads the two-week header %j', async (header) => {
    expect(formatSlots(await readLines([...header, 'Li,7A,,,,,,,7B']))).toEqual([
      'Li|A|1|1||7A',
      'Li|B|2|2||7B',
    ]);
  });

  it('reads a row of times and days of different lengths, and reports other columns', async () => {
    const reading = await readLines([
      'No.,Teacher,Monday,,Tuesday,,,Total',
      ',,1,2,0,1,2,',
      ',,8:00-8:40,8:40-9:20,7:30-8:10,8:10-8:50,8:50-9:30,',
      '1,Li,7A,,,7B,,2',
    ]);
    expect(reading.slots).toMatchObject([
      { teacherName: 'Li', isoWeekday: 1, startTime: '08:00' },
      { isoWeekday: 2, startTime: '08:10' },
    ]);
    expect(reading.periods.map(({ label }) => label)).toEqual(['0', '1', '2']);
    expect(reading.warnings).toMatchObject([
      { row: 4, value: '2', message: expect.stringContaining('Column 8') },
    ]);
  });

  it('asks for day names that are not weekdays', async () => {
    const reading = await readLines([',Day 1,,Day 2,', ',1,2,1,2', 'Li,7A,,,7B']);
    expect(reading).toMatchObject({ format: 'grid', unknownDayNames: ['Day 1', 'Day 2'] });
  });

  it('refuses a grid of classes', async () => {
    await expect(readLines(['Class,Mon 1,Mon 2,Tue 1,Tue 2', '7A,Art,,,PE'])).rejects.toThrow(
      'one row per teacher',
    );
  });
});

describe('XLSX', () => {
  const createTime = (minutes) => ({ value: minutes / 1440, format: 'h:mm' });
  const createWorkbook = () =>
    writeExcelFile([
      { sheet: 'Notes', data: [['Second term']] },
      {
        sheet: 'Rows',
        data: [
          [],
          ['Teacher', 'Day', 'Start', 'End', 'Room'],
          ['Ng', 'Friday', createTime(520), createTime(800), 12],
        ],
      },
      {
        sheet: 'Staff & duties',
        data: [
          [{ value: 'Timetable', columnSpan: 5 }, null, null, null, null],
          [
            { value: 'Teacher', rowSpan: 2 },
            { value: 'Mon', columnSpan: 2 },
            null,
            { value: 'Tue', columnSpan: 2 },
            null,
          ],
          [null, 1, 2, 1, 2],
          ['Li', '7A', null, { value: '8A', columnSpan: 2 }, null],
        ],
      },
    ]).toBuffer();

  it('reads the sheet with the most slots, expands merged cells and names other sheets with lessons', async () => {
    const reading = await readTimetable(await createWorkbook());
    expect(reading).toMatchObject({
      sheet: 'Staff & duties',
      sheetNames: ['Notes', 'Rows', 'Staff & duties'],
    });
    expect(formatSlots(reading)).toEqual(['Li|all|1|1||7A', 'Li|all|2|1||8A', 'Li|all|2|2||8A']);
    expect(formatWarnings(reading)).toEqual(['1: Rows']);
  });

  it('reads Excel times and numbers from the chosen sheet', async () => {
    const { slots } = await readTimetable(await createWorkbook(), { sheet: 'Rows' });
    expect(slots).toMatchObject([{ startTime: '08:40', endTime: '13:20', room: '12', row: 3 }]);
  });
});
