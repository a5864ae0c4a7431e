// Groups 1 and 3 are the text around a period's number, as in "P1" and "1.".
const RANGE_PATTERN = /^(\p{L}+ ?|)(\d{1,2})([.ªº]?) ?\p{Pd} ?\1?(\d{1,2})([.ªº]?)$/u;
const LIST_SEPARATOR = / ?[,+&/] ?/;
const LIST_ITEM_PATTERN = /^\p{L}?\d{1,2}[.ªº]?$/u;
const MAX_LIST_LENGTH = 10;

/** Expands `1-3`, `P1-P2` or `1./2.`, or a single period with its `periodCount`, to the labels of the periods. */
export function expandPeriodLabel(label: string, periodCount = 1): string[] {
  if (periodCount > 1 && periodCount < MAX_LIST_LENGTH && LIST_ITEM_PATTERN.test(label)) {
    return Array.from({ length: periodCount }, (_, index) =>
      label.replace(/\d+/, (number) => String(Number(number) + index)),
    );
  }
  const items = label.split(LIST_SEPARATOR);
  if (items.length <= MAX_LIST_LENGTH && items.every((item) => LIST_ITEM_PATTERN.test(item))) return items;
  const [, prefix, first, firstSuffix, last, lastSuffix] = RANGE_PATTERN.exec(label) ?? [];
  const length = Number(last) - Number(first) + 1;
  if (!(length > 0)) return [label];
  return Array.from(
    { length },
    (_, index) => `${prefix}${Number(first) + index}${firstSuffix || lastSuffix}`,
  );
}

/** Whether `labels` cover every number from 1 to their highest, which ranges of hours (`8-9`, `1-2`) do not. */
export function isPeriodSequence(labels: string[]): boolean {
  const periodLabels = [...new Set(labels)].flatMap((label) => expandPeriodLabel(label));
  const numbers = new Set(periodLabels.map((label) => Number(/^\D*(\d{1,2})\D*$/.exec(label)?.[1] ?? 0)));
  numbers.delete(0);
  return numbers.size === Math.max(...numbers);
}
