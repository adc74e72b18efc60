import { sql } from 'kysely';
import { Client } from '../../../../app/__integration__/client';
import { tableNames } from '../../testing/testDatabase';
import { startTestServer, type TestServer, type TestServerOptions } from '../../testing/testServer';

export * from '../../../../app/__integration__/client';

/** A demo server with one registered user. */
export async function startWithUser(options: TestServerOptions = {}) {
  const server = await startTestServer({ demo: true, ...options });
  return { server, me: await Client.register(server) };
}

export const logIn = (
  server: TestServer,
  password: string,
  { email = 'owner@example.com', from = '203.0.113.1' } = {},
) => server.call('POST', '/auth/login', { body: { email, password }, from });

/** Every row of every table. */
export async function dumpDatabase({ context }: TestServer) {
  const tables = await tableNames(context);
  const rows = await Promise.all(
    tables.map((name) => sql`select * from ${sql.table(name)} order by 1`.execute(context.db)),
  );
  return JSON.stringify(rows.map((result) => result.rows));
}
