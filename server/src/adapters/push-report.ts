import type { PushReport } from '../dependencies';

export function mergePushReports(reports: Partial<PushReport>[]): PushReport {
  return {
    failures: reports.flatMap((report) => report.failures ?? []),
    endedAddresses: reports.flatMap((report) => report.endedAddresses ?? []),
    pendingTickets: reports.flatMap((report) => report.pendingTickets ?? []),
  };
}
