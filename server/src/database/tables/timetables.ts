export type TimetableTables = Record<never, never>;
