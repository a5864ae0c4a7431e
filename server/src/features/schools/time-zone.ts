import type { Database } from '../../database/database';

export async function getSchoolTimeZone(database: Database, schoolId: string): Promise<string> {
  const school = await database
    .selectFrom('schools')
    .select('timeZone')
    .where('id', '=', schoolId)
    .executeTakeFirstOrThrow();
  return school.timeZone;
}
