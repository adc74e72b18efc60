import { CamelCasePlugin, Kysely } from 'kysely';
import { InputError } from '../inputError';
import type { AccountTables } from './accountTables';
import { migrate, type MigrationTables } from './migrate';
import type { ReferenceTables } from './referenceTables';

export type Database = MigrationTables & ReferenceTables & AccountTables;
export type Db = Kysely<Database>;

export type DatabaseLocation = { kind: 'sqlite'; file: string } | { kind: 'postgres'; url: string; demo: boolean };

/** Names the database for the operator, leaving out an address that may hold a password. */
export function describeDatabase(location: DatabaseLocation): string {
  if (location.kind === 'sqlite') return location.file;
  return `PostgreSQL at DATABASE_URL${location.demo ? ", in the demo's schema" : ''}`;
}

/** Connects to the database as it is. */
export async function connect(location: DatabaseLocation): Promise<Db> {
  const dialect =
    location.kind === 'sqlite'
      ? (await import('./sqlite')).sqliteDialect(location.file)
      : (await import('./postgres')).postgresDialect(location.url, location.demo);
  return new Kysely<Database>({ dialect, plugins: [new CamelCasePlugin()] });
}

/** Connects, and brings the tables up to this release. */
export async function openDatabase(location: DatabaseLocation): Promise<Db> {
  const db = await connect(location);
  try {
    await migrate(db, location);
    return db;
  } catch (error) {
    await db.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new InputError(`Cannot open the database (${describeDatabase(location)}): ${message || code}`);
  }
}

export async function withDatabase<T>(location: DatabaseLocation, use: (db: Db) => Promise<T>): Promise<T> {
  const db = await openDatabase(location);
  try {
    return await use(db);
  } finally {
    await db.destroy();
  }
}
