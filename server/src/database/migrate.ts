import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type Migration, Migrator, sql } from 'kysely';

import { MIGRATIONS_DIRECTORY } from '../paths';
import type { Database } from './database';

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (!fileName.endsWith('.sql')) continue;
    migrations[fileName] = {
      async up(database) {
        await sql.raw(await readFile(join(MIGRATIONS_DIRECTORY, fileName), 'utf8')).execute(database);
      },
    };
  }
  return migrations;
}

/** Applies the pending migrations in one transaction, under Kysely's advisory lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({ db: database.withoutPlugins(), provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error !== undefined) throw new Error('Database migration failed', { cause: error });
}
