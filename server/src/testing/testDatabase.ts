import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';
import type { ServerContext } from '../context';

async function execute(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export interface TestDatabase {
  /** The settings that select it. */
  env: { DATABASE_URL: string };
  drop(): Promise<void>;
}

/** An empty schema of its own when `TEST_DATABASE_URL` names a PostgreSQL database. Otherwise servers use SQLite. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const shared = process.env.TEST_DATABASE_URL;
  if (!shared) return { env: { DATABASE_URL: '' }, drop: async () => undefined };
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await execute(shared, `create schema ${schema}`);
  const url = new URL(shared);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return {
    env: { DATABASE_URL: url.href },
    drop: () => execute(shared, `drop schema if exists ${schema}, ${schema}_demo cascade`),
  };
}

/** The server's own tables. Kysely's introspection would also list, and trip over, those of tests that run alongside. */
export async function tableNames({ db, config }: ServerContext): Promise<string[]> {
  const query =
    config.database.kind === 'sqlite'
      ? "select name from sqlite_master where type = 'table' order by 1"
      : 'select tablename as name from pg_tables where schemaname = current_schema() order by 1';
  return (await sql.raw<{ name: string }>(query).execute(db)).rows.map(({ name }) => name);
}
