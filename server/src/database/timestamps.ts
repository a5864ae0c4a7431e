const SECONDS_END_INDEX = 'YYYY-MM-DD HH:MM:SS'.length;
const UTC_OFFSET = '+00';

/**
 * Converts a `timestamptz` in PostgreSQL's ISO style and the UTC time zone to the format of `Date.toISOString`.
 * Constructing a Date for each value took a tenth of the CPU time of a schedule request.
 */
export function convertTimestamp(text: string): string {
  const milliseconds = text
    .slice(SECONDS_END_INDEX + 1, -UTC_OFFSET.length)
    .padEnd(3, '0')
    .slice(0, 3);
  return `${text.slice(0, SECONDS_END_INDEX).replace(' ', 'T')}.${milliseconds}Z`;
}
