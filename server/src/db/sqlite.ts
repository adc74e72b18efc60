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

const LOCK_WAIT_MS = 8000;
const LOCK_RETRY_MS = 10;

// `secure_delete` keeps a purged account from lingering in free pages.
const SETTINGS = ['journal_mode = wal', 'synchronous = full', 'foreign_keys = on', 'secure_delete = on'];

/** Waits for another process's lock. SQLite's own waiting would hold up the event loop, and every route with it. */
async function whenUnlocked<T>(statement: () => T | Promise<T>): Promise<T> {
  for (let waitedMs = 0; ; waitedMs += LOCK_RETRY_MS) {
    try {
      return await statement();
    } catch (error) {
      const isLocked = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
      if (!isLocked || waitedMs >= LOCK_WAIT_MS) throw error;
      await setTimeout(LOCK_RETRY_MS);
    }
  }
}

/** For a file that other servers and the operator's commands write too. */
class SharedFileDriver extends SqliteDriver {
  override async acquireConnection(): Promise<DatabaseConnection> {
    const connection = await super.acquireConnection();
    return {
      executeQuery: (query) => whenUnlocked(() => connection.executeQuery(query)),
      streamQuery: (query, chunkSize) => connection.streamQuery(query, chunkSize),
    };
  }

  /** Takes the write lock first. A transaction that had only read could not get it once another process wrote. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

async function openFile(file: string): Promise<Sqlite.Database> {
  mkdirSync(dirname(file), { recursive: true });
  const isNew = !existsSync(file);
  const database = new Sqlite(file, { timeout: 0 });
  // It holds accounts, so the machine's other users may not read it.
  if (isNew) chmodSync(file, 0o600);
  for (const setting of SETTINGS) await whenUnlocked(() => database.pragma(setting));
  return database;
}

export const sqliteDialect = (file: string): Dialect => ({
  createDriver: () => new SharedFileDriver({ database: () => openFile(file) }),
  createAdapter: () => new SqliteAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
});
