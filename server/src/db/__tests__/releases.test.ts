import { readdirSync, readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { startTestServer } from '../../testing/testServer';

// A release that adds a migration adds a pair here: its database as SQL, and what its server answered from it.
const FOLDER = new URL('releases/', import.meta.url);
const RELEASES = readdirSync(FOLDER).flatMap((name) => /^(.*)\.sql$/.exec(name)?.[1] ?? []);

const read = (name) => readFileSync(new URL(name, FOLDER), 'utf8');

it.each(RELEASES)('opens the whole of a database from release %s', async (release) => {
  const { signIn, session, replies, importedPoints, deletedIds, feedback } = JSON.parse(read(`${release}.json`));
  const server = await startTestServer({
    demo: true,
    async fillDatabase(db) {
      for (const statement of read(`${release}.sql`)
        .trim()
        .split(/;\r?\n/))
        await sql.raw(statement).execute(db);
    },
  });

  for (const [url, body] of Object.entries(replies)) {
    expect(await server.get(url, { token: session }), url).toMatchObject({ status: 200, body });
  }
  expect((await server.call('POST', '/auth/login', { body: signIn })).status).toBe(200);

  const { body: changes } = await server.get('/points?since=2020-01-01T00:00:00Z');
  expect(changes.points.filter(({ source }) => source === 'operator')).toMatchObject(importedPoints);
  expect(changes.deletedIds).toEqual(expect.arrayContaining(deletedIds));
  expect(await server.context.db.selectFrom('feedback').selectAll().execute()).toMatchObject(feedback);
});
