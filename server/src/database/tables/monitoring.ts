export type SystemTables = Record<never, never>;
