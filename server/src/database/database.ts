import { Kysely, PostgresAdapter, PostgresIntrospector, PostgresQueryCompiler } from 'kysely';
import type pg from 'pg';

import { ColumnNamePlugin } from './column-name-plugin';
import { createDriver } from './driver';
import type { AuthTables } from './tables/auth';
import type { ClassTables } from './tables/classes';
import type { EvidenceTables } from './tables/evidence';
import type { ExportTables } from './tables/exports';
import type { FileTables } from './tables/files';
import type { NotificationTables } from './tables/notifications';
import type { PlanTables } from './tables/plans';
import type { ReportTables } from './tables/reports';
import type { ResourceTables } from './tables/resources';
import type { SchoolTables } from './tables/schools';
import type { MonitoringTables } from './tables/monitoring';
import type { TimetableTables } from './tables/timetables';

/** An intersection, so that a feature also declares the columns that it adds to another's table. */
export type Tables = AuthTables &
  SchoolTables &
  ClassTables &
  FileTables &
  PlanTables &
  ResourceTables &
  EvidenceTables &
  NotificationTables &
  TimetableTables &
  ReportTables &
  ExportTables &
  MonitoringTables;

export type Database = Kysely<Tables>;

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely({
    dialect: {
      createDriver: () => createDriver(pool),
      createAdapter: () => new PostgresAdapter(),
      createIntrospector: (database) => new PostgresIntrospector(database),
      createQueryCompiler: () => new PostgresQueryCompiler(),
    },
    plugins: [new ColumnNamePlugin()],
  });
}
