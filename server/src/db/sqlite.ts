import { chmodSync, existsSync, mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

/** A deferred transaction that reads and then writes fails at once if another process wrote. This one waits its turn. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** SQLite does not wait for the lock that this takes, so two processes on a new file must take turns. */
async function useWriteAheadLog(database: Sqlite.Database, triesLeft = 50): Promise<void> {
  try {
    database.pragma('journal_mode = wal');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'SQLITE_BUSY' || triesLeft === 0) throw error;
    await setTimeout(100);
    await useWriteAheadLog(database, triesLeft - 1);
  }
}

async function openFile(file: string): Promise<Sqlite.Database> {
  mkdirSync(dirname(file), { recursive: true });
  const isNew = !existsSync(file);
  const database = new Sqlite(file);
  // It holds accounts, so the machine's other users may not read it.
  if (isNew) chmodSync(file, 0o600);
  await useWriteAheadLog(database);
  database.pragma('synchronous = full');
  database.pragma('foreign_keys = on');
  // A purged account must not linger in free pages.
  database.pragma('secure_delete = on');
  return database;
}

export const sqliteDialect = (file: string): Dialect => ({
  createDriver: () => new ImmediateDriver({ database: () => openFile(file) }),
  createAdapter: () => new SqliteAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
});
