import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, it } from 'vitest';
import { readConfig } from '../../config';
import { cleanUpLater, emptyDatabase, scratchDir } from '../../testing/cleanUp';
import { scratchFile } from '../../testing/files';
import { openDatabase, withDatabase } from '../database';

const emptyLocation = async (demo = false) => readConfig({ data: scratchDir(), demo }, await emptyDatabase()).database;
const stateRows = (db) => db.selectFrom('referenceState').selectAll().execute();

it.each([false, true])('migrates once when several servers start together (demo: %s)', async (demo) => {
  const location = await emptyLocation(demo);
  const seen = await Promise.all([1, 2, 3].map(() => withDatabase(location, stateRows)));
  expect(seen.map((rows) => rows.length)).toEqual([1, 1, 1]);
});

it('refuses a database that a later release has upgraded', async () => {
  const location = await emptyLocation();
  await withDatabase(location, (db) => db.insertInto('migrations').values({ name: '999_future' }).execute());
  await expect(openDatabase(location)).rejects.toThrow('a later release of bjnav has upgraded it');
});

it('refuses a file that is not a database, and leaves it as it is', async () => {
  const content = 'notes '.repeat(100);
  const file = scratchFile('bjnav.sqlite', content);
  await expect(openDatabase({ kind: 'sqlite', file })).rejects.toThrow(`(${file}): file is not a database`);
  expect(readFileSync(file, 'utf8')).toBe(content);
});

it("keeps its SQLite file private, and waits for another process's lock without blocking", async () => {
  const file = join(scratchDir(), 'bjnav.sqlite');
  const db = await openDatabase({ kind: 'sqlite', file });
  cleanUpLater(() => db.destroy());
  for (const path of [file, `${file}-wal`]) expect(statSync(path).mode & 0o077).toBe(0);

  const other = new Sqlite(file).exec('begin immediate');
  setImmediate(() => other.close());
  await db.updateTable('referenceState').set({ changedAt: 7 }).execute();
  expect(await stateRows(db)).toMatchObject([{ changedAt: 7 }]);
});
