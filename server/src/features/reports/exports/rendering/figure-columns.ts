import { FIGURE_LABELS } from '@lesson-tracker/domain/rules/reports';
import { countNameSchema, type Figures } from '@lesson-tracker/domain/schemas/reports';

const HOUR_SECONDS = 3600;

interface FigureColumn {
  label: string;
  /** The value is in hours. */
  isDuration: boolean;
  getValue: (figures: Figures) => number | null;
}

export const FIGURE_COLUMNS = (Object.keys(FIGURE_LABELS) as (keyof Figures)[]).map((name): FigureColumn => {
  const isDuration = !countNameSchema.safeParse(name).success;
  return {
    label: FIGURE_LABELS[name],
    isDuration,
    getValue: ({ [name]: value }) => (isDuration && value !== null ? value / HOUR_SECONDS : value),
  };
});
