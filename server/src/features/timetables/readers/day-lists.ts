import { expandPeriodLabel } from './period-ranges';
import { splitList } from './text';
import { isAlternatingWeek } from './week-types';
import { recognizeWeekdays } from './weekday-names';

/** One day, or every weekday from `dayName` to `lastDayName`. */
export interface DayRange {
  dayName: string;
  lastDayName?: string;
}

const LIST_SEPARATOR = /[,;/+&]| (?:and|und|et|en|[ey]) /i;
const RANGE_WORD_SEPARATOR = / (?:to|through|thru|bis|au?|à|al|tot|\p{Pd}) /iu;
const DASH_SEPARATOR = /[\p{Pd}~]/u;
const CODE_DAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
/** Has one group for each of `CODE_DAY_NAMES`, so that the position decides the T of "MTWTF". */
const CODE_PATTERN =
  /^(sun?)?(m(?:on?)?)?(t(?:ue?)?)?(w(?:ed?)?)?(t(?:hu?)?|r)?(f(?:ri?)?)?(s(?:at?)?)?(sun?)?$/i;
const HALF_DAY_PATTERN = /^[ap]\.?m\.?$/i;
const MAX_CELL_LENGTH = 100;

/** The weekday names that `separator` separates in `text`, or none if a part is something else. */
function splitWeekdayNames(text: string, separator: RegExp): string[] {
  const names = splitList(text, separator);
  // The letter in "Lun S" is a half-day, not Saturday.
  const hasQualifier = names.some(({ length }) => length === 1) && names.some(({ length }) => length > 2);
  return names.length > 1 && !hasQualifier && recognizeWeekdays(names).size === names.length ? names : [];
}

/** Leaves "Mon, 4 Jan", "4/1", "Mon, PM" and "Mon, Week A" whole. */
function splitItems(cell: string): string[] {
  const items = splitList(cell, LIST_SEPARATOR);
  const isList = /\d/.test(cell)
    ? !/\d\/\d/.test(cell) && new Set(items.map((item) => item.replace(/[\d\p{Pd}]/gu, ''))).size === 1
    : !items.some((item) => isAlternatingWeek(item) || HALF_DAY_PATTERN.test(item));
  return isList && items.length > 1 ? items : [cell];
}

function parseItem(item: string, isDashList: boolean): DayRange[] {
  const dashedNames = splitWeekdayNames(item, DASH_SEPARATOR);
  const [dayName, lastDayName] = [...dashedNames, ...splitWeekdayNames(item, RANGE_WORD_SEPARATOR)];
  if (dayName && !(isDashList && dashedNames.length > 0)) return [{ dayName, lastDayName }];
  const code = CODE_PATTERN.exec(item.replace(/[ .]/g, ''));
  const names = [
    dashedNames,
    CODE_DAY_NAMES.filter((_name, index) => code?.[index + 1]),
    splitWeekdayNames(item, / /),
    /[\p{L}/]/u.test(item) ? [] : expandPeriodLabel(item),
  ].find(({ length }) => length > 1);
  return (names ?? [item]).map((name) => ({ dayName: name }));
}

/** Splits those of a file's day `cells` that can list several days: "Mon, Wed", "Mon-Fri", "MWF" or "1-3". */
export function parseDayLists(cells: string[]): Map<string, DayRange[]> {
  const distinctCells = [...new Set(cells)].filter(({ length }) => length <= MAX_CELL_LENGTH);
  const items = distinctCells.flatMap(splitItems);
  // "Tr" is Wednesday in a Lithuanian file, and otherwise Tuesday and Thursday.
  const singleDays = recognizeWeekdays(items);
  // Beside "M-W-F", "T-Th" is two days and not three.
  const isDashList = items.some((item) => splitWeekdayNames(item, DASH_SEPARATOR).length > 2);
  const parseCell = (cell: string): DayRange[] =>
    splitItems(cell).flatMap((item) =>
      singleDays.has(item) ? { dayName: item } : parseItem(item, isDashList),
    );
  return new Map(distinctCells.map((cell) => [cell, parseCell(cell)]));
}
