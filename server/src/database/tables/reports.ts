export interface ReportTables {
  classSessions: { makeUpForClassId: string | null };
  memberReminders: { userId: string; remindedAt: string };
}
