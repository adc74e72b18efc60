import { type Kysely, sql } from 'kysely';
import type { DatabaseLocation, Db } from './database';
import * as reference from './migrations/001_reference';
import * as accounts from './migrations/002_accounts';

/** The database's format is the last of these that it has run. Add to the list, and never edit a released one. */
const MIGRATIONS = new Map([
  ['001_reference', reference],
  ['002_accounts', accounts],
]);

export interface MigrationTables {
  migrations: { name: string };
}

/**
 * Runs the missing migrations in one transaction, which a kill cannot halve and a second server waits for.
 * Kysely's own migrator takes no lock on SQLite, and on PostgreSQL mistakes another schema's record for ours.
 */
export async function migrate(db: Db, { kind }: DatabaseLocation): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    if (kind === 'postgres') await sql`select pg_advisory_xact_lock(hashtext(current_schema()))`.execute(transaction);
    await sql`create table if not exists migrations (name text primary key)`.execute(transaction);
    const done = (await transaction.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
    if (done.some((name) => !MIGRATIONS.has(name))) {
      throw new Error('a later release of bjnav has upgraded it. Run that release, or restore a backup.');
    }
    for (const [name, { up }] of MIGRATIONS) {
      if (done.includes(name)) continue;
      await up(transaction as unknown as Kysely<unknown>);
      await transaction.insertInto('migrations').values({ name }).execute();
    }
  });
}
