import { describe, expect, it } from 'vitest';

import { formatSlots, readLines, readSheets } from './timetable-files';

describe('a grid with a column for each day and period', () => {
  it.each([
    [['Teacher,Sat 1,Sat 2,Sat 3']],
    [['Teacher,Saturday,,', ',1,2,3']],
    [['Bell times,8:00,9:00,10:00', 'Teacher,Sat,,,Sun', ',1,2,3,1,2,3']],
    [[',1,2,3,4,5,6', 'Teacher,Sat,,,Sun', ',1,2,3,1,2,3']],
  ])('is read under the header %j', async (headerLines) => {
    const reading = await readLines([...headerLines, 'Li,7A,,', 'Sunday Obi,,,8A']);
    expect(formatSlots(reading)).toEqual(['Li|all|6|1||7A', 'Sunday Obi|all|6|3||8A']);
  });
});

it.each(['Tuesday,O’Neil,Li', "Tuesday,O'Neil,Wu,Li"])('starts a grid of teachers at %s', async (header) => {
  const reading = await readLines(["Monday,O'Neil,Li", '1,7A,', '2,,7B', header, '1,8A,']);
  expect(formatSlots(reading)).toEqual(["O'Neil|all|1|1||7A", 'Li|all|1|2||7B', "O'Neil|all|2|1||8A"]);
});

describe('a name with two forms of the apostrophe', () => {
  it('is one teacher in a list of teachers', async () => {
    const { slots } = await readLines([
      'Teacher,Day,Period',
      "O'Neil,Mon,1",
      'Li,Mon,1',
      '"Li, O’Neil",Tue,1',
    ]);
    expect(slots.map(({ teacherName }) => teacherName)).toEqual(["O'Neil", 'Li', 'Li', "O'Neil"]);
  });

  it('is one teacher across sheets', async () => {
    const header = ['Teacher', 'Day', 'Period'];
    const reading = await readSheets({
      Art: [header, ["O'Neil", 'Mon', 1]],
      Music: [header, ['O’NEIL', 'Tue', 1]],
    });
    expect(formatSlots(reading)).toEqual(["O'Neil|all|1|1", "O'Neil|all|2|1"]);
  });
});

describe.each([
  ['grid', [',Mon,Tue,Wed', '1,7A']],
  ['list', ['Day,Period,Class', 'Mon,1,7A']],
])("the name above a teacher's %s", (_name, lines) => {
  it.each([
    [['Ann Li', 'Updated in September'], ['Bo Ng']],
    [['Hill High', 'Ann Li', 'Head of Art'], ['Bo Ng']],
    [
      ['Art Department', 'Ann Li'],
      ['Bo Ng', 'Part-time'],
    ],
  ])('is found among the titles %j and %j', async (...titles) => {
    const reading = await readLines(titles.flatMap((titleLines) => [...titleLines, ...lines]));
    expect(formatSlots(reading)).toEqual(['Ann Li|all|1|1||7A', 'Bo Ng|all|1|1||7A']);
  });
});
