import { FIGURE_LABELS, getPercentage, RATE_COUNT_NAMES } from '@lesson-tracker/domain/rules/reports';
import type {
  Figures,
  Rate,
  RateName,
  ReportClassFilter,
  ReportFilter,
} from '@lesson-tracker/domain/schemas/reports';

import { createDateFormatter } from '../../ui/format';

export type FigureName = keyof Figures;

/** A number as it is shown, and the classes behind it. */
export interface FigureLink {
  text: string;
  /** Names the number and includes `text`. */
  label: string;
  /** Null when there are no classes. */
  classFilter: ReportClassFilter | null;
}

const NO_VALUE_TEXT = '–';

const formatDayOfMonth = createDateFormatter({ day: 'numeric', month: 'short' });

export function formatWeekStart(startDate: string): string {
  return formatDayOfMonth(`${startDate}T12:00`);
}

function formatDuration(seconds: number): string {
  const minutes = Math.max(1, Math.round(seconds / 60));
  if (minutes < 60) return `${minutes} min`;
  const [value, unit] = minutes < 48 * 60 ? [minutes / 60, 'h'] : [minutes / (24 * 60), 'days'];
  return `${value.toLocaleString(undefined, { maximumFractionDigits: value < 10 ? 1 : 0 })} ${unit}`;
}

export function getRateLabel(rateName: RateName): string {
  return FIGURE_LABELS[RATE_COUNT_NAMES[rateName][0]];
}

export function createCountLink(name: string, count: number, classFilter: ReportClassFilter): FigureLink {
  const text = count.toLocaleString();
  return { text, label: `${name}: ${text}`, classFilter: count > 0 ? classFilter : null };
}

/** `filter` selects the classes that `figures` describes. */
export function createFigureLink(figures: Figures, name: FigureName, filter: ReportFilter): FigureLink {
  if (name !== 'meanReviewSeconds' && name !== 'meanProvisionSeconds')
    return createCountLink(FIGURE_LABELS[name], figures[name], { ...filter, figure: name });
  const seconds = figures[name];
  const text = seconds === null ? NO_VALUE_TEXT : formatDuration(seconds);
  const figure = name === 'meanReviewSeconds' ? 'reviewedPlanCount' : 'provisionedClassCount';
  return {
    text,
    label: `${FIGURE_LABELS[name]}: ${text}`,
    classFilter: seconds === null ? null : { ...filter, figure },
  };
}

export function createRateLink(rate: Rate, rateName: RateName, filter: ReportFilter): FigureLink {
  const percentage = getPercentage(rate);
  const name = getRateLabel(rateName);
  if (percentage === null) return { text: NO_VALUE_TEXT, label: `${name}: none due`, classFilter: null };
  return {
    text: `${percentage}%`,
    label: `${name}: ${percentage}%, ${formatRateCounts(rate)}`,
    classFilter: { ...filter, figure: rateName },
  };
}

export function formatRateCounts(rate: Rate): string {
  return rate.map((count) => count.toLocaleString()).join(' of ');
}
