import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('referenceState')
    .addColumn('id', 'integer', (column) => column.primaryKey())
    .addColumn('firstChangedAt', 'bigint')
    .addColumn('changedAt', 'bigint', (column) => column.notNull())
    .addColumn('importedRules', 'text')
    .execute();
  await sql`insert into reference_state (id, changed_at) values (1, 0)`.execute(db);

  await db.schema
    .createTable('points')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('source', 'text', (column) => column.notNull())
    .addColumn('body', 'text')
    .addColumn('changedAt', 'bigint', (column) => column.notNull())
    .execute();
}
