import type { ColumnField } from '@lesson-tracker/domain/schemas/timetable-slots';

import { isTimeLabel } from './axis-labels';
import { isHeaderOf, matchHeader } from './header-names';
import { listPivotCells, type PivotCell } from './pivot-cells';
import type { PivotLayout } from './pivot-layout';
import { isTitleRow, parseTitles, type Title } from './pivot-titles';
import { appendRow, describeRow, getCell, requireRowCount, type TableRow } from './table';
import { UNLABELLED_HEADERS } from './unlabelled-teachers';
import { type DayLabelParts, splitDayLabel } from './weekday-names';

interface TitledCell extends PivotCell {
  title: Title | undefined;
}

type Column = [header: string, getValue: (cell: TitledCell) => string | undefined];

const MAX_TITLE_NAME_COUNT = 3;
const FIELD_HEADERS: [ColumnField, string][] = [
  ['teacherName', 'Teacher'],
  ['weekType', 'Week'],
  ['weekday', 'Day'],
  ['subject', 'Subject'],
  ['group', 'Class'],
  ['room', 'Room'],
];

/** The values decide before the header, since a corner such as "Day / Period" describes both axes. */
function listLeadingColumns({ leadingKinds, blocks }: PivotLayout): Column[] {
  return leadingKinds.map((kind, index) => {
    const header = getCell(
      blocks[0]?.headerRows.find((row) => getCell(row, index)),
      index,
    );
    const isOwnHeader = matchHeader(header).some(
      ({ field }) => field !== 'weekday' && field !== 'periodLabel',
    );
    const headersByKind = {
      day: 'Day',
      period: isHeaderOf('weekType', header) ? header : 'Period',
      time: leadingKinds[index - 1] === 'time' ? 'End' : 'Time',
      name: isOwnHeader ? header : UNLABELLED_HEADERS.row,
    };
    return [headersByKind[kind], ({ leadingCells }) => leadingCells[index]];
  });
}

function listAxisColumns({ axis, leadingKinds, blocks }: PivotLayout): Column[] {
  if (axis.kind === 'day') return [['Day (column headings)', ({ headings }) => headings[0]]];
  if (axis.kind === 'name') {
    const columns: Column[] = [[UNLABELLED_HEADERS.column, ({ headings }) => headings[0]]];
    if (leadingKinds.includes('period') || leadingKinds.includes('time')) return columns;
    const splitLabel = ({ leadingCells }: PivotCell): DayLabelParts | null =>
      splitDayLabel(leadingCells[leadingKinds.indexOf('day')] ?? '');
    return [
      ...columns,
      [
        'Day (row headings)',
        (cell) => [splitLabel(cell)?.prefix, splitLabel(cell)?.weekdayName].join(' ').trim(),
      ],
      ['Period (row headings)', (cell) => splitLabel(cell)?.suffix],
    ];
  }
  const columns: Column[] = [
    [
      'Period (column headings)',
      ({ headings }) => headings.find((text) => !isTimeLabel(text)) ?? headings[0],
    ],
  ];
  if (blocks.some(({ headerRows }) => headerRows.length > 1)) {
    columns.push(['Start (column headings)', ({ headings }) => headings.filter(isTimeLabel).join('-')]);
  }
  return columns;
}

function listTitleColumns(titles: Title[]): Column[] {
  const fieldColumns = FIELD_HEADERS.filter(([field]) => titles.some(({ fields }) => fields[field])).map(
    ([field, header]): Column => [`${header} (title)`, ({ title }) => title?.fields[field]],
  );
  // The title of the first grid starts with that of the whole file.
  const ownTitles = titles.length > 1 ? titles.slice(1) : titles;
  const nameCount = ownTitles.reduce((count, { names }) => Math.max(count, names.length), 0);
  const length = Math.min(nameCount, MAX_TITLE_NAME_COUNT);
  return [
    ...fieldColumns,
    ...Array.from({ length }, (_, index): Column => [
      UNLABELLED_HEADERS.title,
      ({ title }) => title?.names.at(index - length),
    ]),
  ];
}

function listValueColumns(cells: PivotCell[], otherColumns: Column[]): Column[] {
  const hasGroup = otherColumns.some(([header]) => isHeaderOf('group', header));
  return [...FIELD_HEADERS, ['text', hasGroup ? 'Subject' : 'Class'] as const]
    .filter(([field]) => cells.some(({ values }) => values[field]))
    .map(([field, header]) => [`${header} (cells)`, ({ values }) => values[field]]);
}

/** Returns a header and one row for each lesson of the grids, with the number of its original row. */
export function unpivotTable(layout: PivotLayout): TableRow[] {
  const { axis, leadingKinds, blocks, trailingRows } = layout;
  const needsDay = axis.kind !== 'day' && !leadingKinds.includes('day');
  const titleRows = blocks.map((block) => block.titleRows);
  const titles = parseTitles(titleRows, needsDay);
  const cells: TitledCell[] = [];
  for (const [index, block] of blocks.entries()) {
    for (const cell of listPivotCells(block, layout)) cells.push({ ...cell, title: titles[index] });
    requireRowCount(cells.length);
  }
  const columns = [...listAxisColumns(layout), ...listLeadingColumns(layout), ...listTitleColumns(titles)];
  columns.push(...listValueColumns(cells, columns));

  const rows = [{ number: 0, cells: columns.map(([header]) => header) }];
  for (const cell of cells) {
    const values = columns.map(([, getValue]) => getValue(cell) ?? '');
    appendRow(rows, cell.rowNumber, values);
  }
  // The reader of rows reports a row of one cell as left out.
  const strayRows = titleRows.slice(1).flatMap((list) => list.filter((row) => !isTitleRow(row)));
  for (const row of [...strayRows, ...trailingRows]) appendRow(rows, row.number, [describeRow(row)]);
  return rows;
}
