import type { DateRange } from '@lesson-tracker/domain/schemas/terms';

import { EXPORTS_DIRECTORY } from '../../files/storage-paths';
import { getSchoolDate } from '../../schools/time-zone';
import type { ReportScope } from '../report-scope';

type ScopeRange = Pick<ReportScope, 'from' | 'to' | 'timeZone'>;

// A path in the ZIP has at most three such parts, and Windows limits it to 260 characters.
const MAX_NAME_BYTES = 48;
const WINDOWS_DEVICE_PATTERN = /^(?=(con|prn|aux|nul|com\p{N}|lpt\p{N}) *(\.|$))/iu;

export function getBuildDirectory(buildId: string): string {
  return `${EXPORTS_DIRECTORY}/${buildId}`;
}

export function getArchivePath(buildId: string): string {
  return `${getBuildDirectory(buildId)}/inspection.zip`;
}

/** Returns user text as a short file name that is valid on Windows, macOS and Linux. */
export function sanitizeName(text: string): string {
  const name = text.normalize().replace(/[^\p{L}\p{M}\p{N}.,'’()&+_-]+/gu, ' ');
  const { read: length } = new TextEncoder().encodeInto(name, new Uint8Array(MAX_NAME_BYTES));
  const shortName = name
    .slice(0, length)
    .replace(/\.{2,}/g, '.')
    .replace(/^[ .+-]+|[ .]+$/g, '');
  return shortName.replace(WINDOWS_DEVICE_PATTERN, '_') || '_';
}

export function getScopeDates({ from, to, timeZone }: ScopeRange): DateRange {
  return {
    startDate: getSchoolDate(from, timeZone).toString(),
    endDate: getSchoolDate(new Date(Date.parse(to) - 1).toISOString(), timeZone).toString(),
  };
}

export function formatExportName(title: string, range: ScopeRange, teacherName: string | null): string {
  const { startDate, endDate } = getScopeDates(range);
  return [title, teacherName && sanitizeName(teacherName), `${startDate} to ${endDate}`]
    .filter(Boolean)
    .join(' ');
}
