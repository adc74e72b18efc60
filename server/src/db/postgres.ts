import { CompiledQuery, type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';

/** The demo's tables are in a schema beside the real one: `public_demo` for `public`. */
const USE_DEMO_SCHEMA = `do $$
  declare demo text := quote_ident(current_schema() || '_demo');
  begin
    perform pg_advisory_xact_lock(hashtext(demo));
    execute 'create schema if not exists ' || demo;
    execute 'set search_path to ' || demo;
  end $$`;

const ignore = (): void => undefined;

export function postgresDialect(url: string, demo: boolean): Dialect {
  const types = new pg.TypeOverrides();
  // Our 64-bit values are times and counts, which a number holds exactly, as it does from SQLite.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    // Only in this mode does pg close a connection whose query timed out. Otherwise it goes back to the pool, where it
    // may be dead, or inside a late `begin` that would swallow other requests' writes.
    pipeline: true,
    // Both are short of the 10 s that the app waits, so it hears why a call failed.
    connectionTimeoutMillis: 5000,
    query_timeout: 9000,
  });
  // A lost connection fails its own query and is then replaced. With no listener it would end the process.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({
    pool,
    async onCreateConnection(connection) {
      if (demo) await connection.executeQuery(CompiledQuery.raw(USE_DEMO_SCHEMA));
    },
  });
}
