import { describe, expect, it } from 'vitest';

import { formatSlots, formatWarnings, readLines } from './timetable-files';

describe('aSc XML', () => {
  const readAsc = (lines, options?) =>
    readLines(
      [
        `<timetable><teachers><teacher id="T" firstname="Zo&#235;" lastname="Li"/></teachers>
        <subjects><subject id="S" name="" short="Art"/></subjects><classes><class id="C" name="7A"/></classes>
        <groups><group id="G" name="Girls" classid="C"/></groups>
        <lessons><lesson id="L" teacherids="T" subjectid="S" classids="" groupids="G"/></lessons>`,
        ...lines,
        '</timetable>',
      ],
      options,
    );
  const createCards = (...attributes) => [
    '<cards>',
    ...attributes.map((text) => `<card ${text}/>`),
    '</cards>',
  ];

  it('takes the first day of the week from the day definitions', async () => {
    const reading = await readAsc([
      '<daysdefs><daysdef name="Any" days="10,01"/><daysdef name="الأحد" days="10"/><daysdef name="الإثنين" days="01"/></daysdefs>',
      ...createCards('lessonid="L" period="0" days="11"'),
    ]);
    expect(formatSlots(reading)).toEqual(['Zoë Li|all|7|0|Art|7A', 'Zoë Li|all|1|0|Art|7A']);
  });

  it('reads the 2008 layout, whose cards have a day number and their own references', async () => {
    const reading = await readAsc([
      '<days><day day="0" name="Понеділок"/><day day="4" name="П\'ятниця"/></days>',
      ...createCards(
        'lessonid="L" day="0" period="1"',
        'day="4" period="2" teacherid="T" subjectid="S" classids="C"',
      ),
    ]);
    expect(formatSlots(reading)).toEqual(['Zoë Li|all|1|1|Art|7A', 'Zoë Li|all|5|2|Art|7A']);
  });

  it('warns about a three-week cycle, an unknown lesson and an unplaced card', async () => {
    const reading = await readAsc(
      createCards(
        'lessonid="L" period="1" days="010" weeks="0101"',
        'lessonid="L" period="2" days="010" weeks="010"',
        'lessonid="X" period="3" days="010"',
        'lessonid="L" period="" days=""',
      ),
    );
    expect(formatSlots(reading)).toEqual(['Zoë Li|B|2|1|Art|7A']);
    expect(formatWarnings(reading)).toEqual(['7: 010', '8: X', '9: Art, 7A, Zoë Li']);
  });

  it('reads one term on request, and otherwise all terms with warnings', async () => {
    const lines = [
      '<termsdefs><termsdef name="Autumn" terms="10"/><termsdef name="Spring" terms="01"/></termsdefs>',
      ...createCards(
        ...['10', '01', '11'].map(
          (terms, index) => `lessonid="L" period="${index}" days="1" terms="${terms}"`,
        ),
      ),
    ];
    const allTerms = await readAsc(lines);
    expect(allTerms).toMatchObject({
      termNames: ['Autumn', 'Spring'],
      slots: { length: 3 },
      warnings: { length: 2 },
    });
    const spring = await readAsc(lines, { termName: 'Spring' });
    expect(spring).toMatchObject({ slots: [{ periodLabel: '1' }, { periodLabel: '2' }], warnings: [] });
  });

  it('keeps two teachers with one name apart', async () => {
    const reading = await readAsc([
      '<teachers><teacher id="U" name="Zoë Li"/></teachers>',
      ...createCards('lessonid="L" teacherids="T,U" period="1" days="1"'),
    ]);
    expect(reading.slots.map(({ teacherName }) => teacherName)).toEqual(['Zoë Li (1)', 'Zoë Li (2)']);
    expect(reading.warnings).toHaveLength(2);
  });
});

describe('.fet', () => {
  const createTags = (values) =>
    Object.entries(values)
      .flatMap(([name, content]) =>
        [content]
          .flat()
          .map((item) => `<${name}>${typeof item === 'object' ? createTags(item) : item}</${name}>`),
      )
      .join('');

  /** One activity in the first hour of each day. */
  const readFet = (dayNames, { activities = [], times = [], rooms = [], options = {} } = {}) => {
    const fet = {
      Days_List: { Name: dayNames },
      Hours_List: { Hour: [{ Name: 'H1', Long_Name: '8h10 - 9h' }, { Name: 'H2' }] },
      Activities_List: {
        Activity: dayNames.map((_, Id) => ({ Id, Teacher: 'Li', Duration: 1, ...activities[Id] })),
      },
      Time_Constraints_List: {
        ConstraintActivityPreferredStartingTime: dayNames.map((Day, id) => ({
          Weight_Percentage: 100,
          Activity_Id: id,
          Day,
          Hour: 'H1',
          ...times[id],
        })),
      },
      Space_Constraints_List: { ConstraintActivityPreferredRoom: rooms },
    };
    return readLines([createTags({ fet })], options);
  };

  it('reads real rooms, and times from long hour names', async () => {
    const rooms = [{ Weight_Percentage: 100, Activity_Id: 0, Room: 'Virtual', Real_Room: ['R1', 'R2'] }];
    const { slots } = await readFet(['Δευτέρα'], { rooms });
    expect(slots).toMatchObject([{ isoWeekday: 1, room: 'R1+R2', startTime: '08:10', endTime: '09:00' }]);
  });

  it('warns about inactive, merely preferred and overlong activities', async () => {
    const reading = await readFet(['Mon', 'Tue', 'Wed', 'Thu'], {
      activities: [{}, { Active: false, Subject: 'Art' }, { Subject: 'Music' }, { Duration: 3 }],
      times: [{}, {}, { Weight_Percentage: 95 }],
    });
    expect(formatSlots(reading)).toEqual(['Li|all|1|H1']);
    expect(formatWarnings(reading)).toEqual(['1: Art, Li', '1: Music, Li', '1: 3']);
  });

  it.each([
    [['Mon A', 'Tue A', 'Mon B', 'Tue B']],
    [['MonA', 'TueA', 'MonB', 'TueB']],
    [['Week 1 Monday', 'Week 1 Tuesday', 'Week 2 Monday', 'Week 2 Tuesday']],
    [['Luni', 'Marti', 'Luni2', 'Marti2']],
  ])('reads %j as two weeks', async (dayNames) => {
    expect(formatSlots(await readFet(dayNames))).toEqual([
      'Li|A|1|H1',
      'Li|A|2|H1',
      'Li|B|1|H1',
      'Li|B|2|H1',
    ]);
  });

  it.each([
    ['matin', 'soir'],
    ['1', '2'],
  ])('reads the half-days %s and %s as separate periods', async (first, second) => {
    const reading = await readFet(
      ['Lundi', 'Mardi'].flatMap((day) => [`${day} ${first}`, `${day} ${second}`]),
    );
    expect(formatSlots(reading).slice(0, 2)).toEqual([`Li|all|1|${first} H1`, `Li|all|1|${second} H1`]);
    expect(reading.periods.map(({ label }) => label)).toEqual([
      `${first} H1`,
      `${first} H2`,
      `${second} H1`,
      `${second} H2`,
    ]);
  });

  it('reads a day that is followed by its name with a 2 as two half-days', async () => {
    const reading = await readFet(['Sunday', 'Sunday2', 'Monday', 'Monday2']);
    expect(formatSlots(reading)).toEqual(['Li|all|7|H1', 'Li|all|7|2 H1', 'Li|all|1|H1', 'Li|all|1|2 H1']);
  });

  it('asks for unknown day names and applies the answers', async () => {
    const dayNames = ['S2', 'C2', 'Spare'];
    expect(await readFet(dayNames)).toMatchObject({ slots: [], unknownDayNames: dayNames });
    const monday = { isoWeekday: 1, weekType: 'all' };
    const reading = await readFet(dayNames, { options: { days: { S2: monday, C2: monday, Spare: null } } });
    expect(formatSlots(reading)).toEqual(['Li|all|1|AM H1', 'Li|all|1|PM H1']);
    expect(reading).toMatchObject({ unknownDayNames: [], warnings: [{ value: 'Spare' }] });
  });
});

describe('Untis GPU001', () => {
  it.each([';', ',', '\t'])(
    'reads weeks, rooms and invalid rows with the separator %j',
    async (separator) => {
      const lines = [
        '1;"5a";"Li";"Art";"R1~R2";1;1;;1',
        '1;"5b";"Li";"Art";"R3";1;1;;1',
        '1;"5a";"Li";"PE";;1;1;;2',
        '2.0;;Ng;Duty;;5.0;4.0;;',
        '3;"5a";;"Art";;2;1;;',
        '4;"5a";"Li";"Art";;2;x;;',
        '5;"5a";"Li";"Art";;2;2;;3',
      ];
      const reading = await readLines(lines.map((line) => line.replaceAll(';', separator)));
      expect(formatSlots(reading)).toEqual([
        'Li|A|1|1|Art|5a+5b|R1+R2+R3',
        'Li|B|1|1|PE|5a',
        'Ng|all|5|4|Duty',
      ]);
      expect(formatWarnings(reading)).toEqual(['5: Art, 5a', '6: x', '7: 3']);
      expect(reading.periods.map(({ label }) => label)).toEqual(['1', '2', '3', '4']);
      expect(reading.numberedDayNames).toEqual(['1', '2', '5']);
    },
  );
});
