import { randomUUID } from 'node:crypto';
import { readConfig } from '../../server/src/config';
import { withDatabase } from '../../server/src/db/database';
import { serveBjnav } from '../../server/src/testing/bjnavProcess';
import { ask, register, send, type Site } from './client';

const WRITERS = 6;
/** Below the hourly limit for one account. */
const MESSAGES_PER_ACCOUNT = 20;

interface Acknowledged {
  tokens: string[];
  feedbackIds: string[];
}

/** Writes from several clients at once, and kills the server on the reply that makes `quota`, with the others in flight. */
async function writeUntilKilled({ dataDir, env }: Site, quota: number, acknowledged: Acknowledged): Promise<void> {
  const server = await serveBjnav(['--data', dataDir], env);
  let left = quota;
  const note = (list: string[], value: string): void => {
    list.push(value);
    if (--left === 0) void server.stop('SIGKILL');
  };
  async function write(): Promise<never> {
    for (;;) {
      const { token } = await register(server.url, `${randomUUID()}@example.com`);
      note(acknowledged.tokens, token);
      for (let sent = 0; sent < MESSAGES_PER_ACCOUNT; sent++) {
        const body = { category: 'other', text: `Message number ${sent}` };
        const { feedback } = await ask<{ feedback: { id: string } }>(`${server.url}/feedback`, body, token);
        note(acknowledged.feedbackIds, feedback.id);
      }
    }
  }
  const unlessKilled = (error: unknown): void => {
    if (left > 0) throw error;
  };
  await Promise.all(Array.from({ length: WRITERS }, () => write().catch(unlessKilled))).finally(() =>
    server.stop('SIGKILL'),
  );
}

export async function killDuringWrites(site: Site, kills: number): Promise<{ acknowledged: number; lost: number }> {
  const acknowledged: Acknowledged = { tokens: [], feedbackIds: [] };
  for (let kill = 0; kill < kills; kill++) await writeUntilKilled(site, 20 + 13 * kill, acknowledged);
  const { tokens, feedbackIds } = acknowledged;

  const server = await serveBjnav(['--data', site.dataDir], site.env);
  let lost = 0;
  for (const token of tokens) if (!(await send(`${server.url}/account`, undefined, token)).ok) lost++;
  await server.stop();

  const { database } = readConfig({ data: site.dataDir }, site.env);
  const rows = await withDatabase(database, (db) => db.selectFrom('feedback').select('id').execute());
  const kept = new Set(rows.map(({ id }) => id));
  lost += feedbackIds.filter((id) => !kept.has(id)).length;
  return { acknowledged: tokens.length + feedbackIds.length, lost };
}
