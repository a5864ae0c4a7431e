import type { Figures } from '@lesson-tracker/domain/schemas/reports';
import writeExcelFile, {
  type CellObject,
  type FileContent,
  type Row,
  type Sheet,
} from 'write-excel-file/node';

import { loadReport } from '../../figures';
import { getScopeDates } from '../names';
import { FIGURE_COLUMNS } from './figure-columns';
import type { ExportSource } from './source';

const BOLD_STYLE = { fontWeight: 'bold' } as const;
const HEADER_STYLE = { ...BOLD_STYLE, wrap: true, height: 48, bottomBorderStyle: 'thin' } as const;
const TOTAL_STYLE = { ...BOLD_STYLE, topBorderStyle: 'thin' } as const;

/** The text format keeps the value from becoming a formula when someone edits the cell. */
function createTextCell(value: string): CellObject {
  return { type: String, value, format: '@' };
}

function createDateCell(date: string): CellObject {
  return { type: Date, value: new Date(date), format: 'd mmm yyyy', align: 'left' };
}

function createFigureCells(figures: Figures): CellObject[] {
  return FIGURE_COLUMNS.map(({ isDuration, getValue }) => ({
    type: Number,
    value: getValue(figures) ?? undefined,
    format: isDuration ? '0.0' : '0',
  }));
}

function createFigureSheet(sheet: string, heading: string, rows: Row[], totals: Figures): Sheet<FileContent> {
  const labels = FIGURE_COLUMNS.map(({ label, isDuration }) => (isDuration ? `${label} (hours)` : label));
  return {
    sheet,
    orientation: 'landscape',
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
    columns: [{ width: 28 }, ...labels.map(() => ({ width: 13 }))],
    data: [
      [
        { value: heading, ...HEADER_STYLE },
        ...labels.map((value) => ({ value, ...HEADER_STYLE, align: 'right' as const })),
      ],
      ...rows,
      [createTextCell('Total'), ...createFigureCells(totals)].map((cell) => ({ ...cell, ...TOTAL_STYLE })),
    ],
  };
}

export async function renderWorkbook(source: ExportSource): Promise<Buffer> {
  const { scope, now, schoolName, formats } = source;
  const { teachers, weeks, totals } = await loadReport(source, scope);
  const { startDate, endDate } = getScopeDates(scope);
  const teacherRows = teachers.map((teacher) => [
    createTextCell(teacher.displayName),
    ...createFigureCells(teacher),
  ]);
  const weekRows = weeks.map((week) => [createDateCell(week.startDate), ...createFigureCells(week)]);
  const details = {
    School: createTextCell(schoolName),
    'First day': createDateCell(startDate),
    'Last day': createDateCell(endDate),
    Subject: createTextCell(scope.subject ?? 'All subjects'),
    Exported: createTextCell(formats.formatDateTime(now)),
    'Time zone': createTextCell(scope.timeZone),
  };
  return writeExcelFile([
    createFigureSheet('Teachers', 'Teacher', teacherRows, totals),
    ...(weeks.length > 0 ? [createFigureSheet('Weeks', 'Week of', weekRows, totals)] : []),
    {
      sheet: 'About',
      columns: [{ width: 14 }, { width: 40 }],
      data: Object.entries(details).map(([value, cell]) => [{ value, ...BOLD_STYLE }, cell]),
    },
  ]).toBuffer();
}
