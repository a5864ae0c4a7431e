export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A Monday morning; the server's clock at the start of each test. */
export const TEST_START_TIME = '2027-01-11T07:00:00.000Z';
