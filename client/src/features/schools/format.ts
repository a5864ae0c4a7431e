export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/_/g, ' ');
}
