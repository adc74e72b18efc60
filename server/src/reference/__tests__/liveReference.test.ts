import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { saveRules } from '../../rules/store';
import { serveBjnav } from '../../testing/bjnavProcess';
import { cleanUpLater, emptyDatabase, scratchDir } from '../../testing/cleanUp';
import { editedRules } from '../../testing/files';
import { startTestServer } from '../../testing/testServer';
import { zonedMap } from '../../testing/zonedMap';

const { pack, at } = zonedMap();
const TRIP = `/route?from=${Object.values(at('a'))}&to=${Object.values(at('c'))}&nonlocal=false&energy=fuel&truck=false`;
const verdictFor = async (server, tail) =>
  (await server.get(`${TRIP}&tail=${tail}`, { token: 'stale' })).body.routes[0].verdict;

it('applies imported rules on every server without a restart', async () => {
  const first = await startTestServer({ pack });
  const second = await first.sibling();
  const { cursor } = (await second.get('/points')).body;
  expect(await verdictFor(second, 3)).toBe('clear');

  const alert = editedRules((rulebook) => {
    const reason = { zh: '空气重污染红色预警', en: 'Red alert for air pollution' };
    rulebook.calendar.overrides.push({ from: '2027-01-06', to: '2027-01-07', kind: 'oddEven', reason });
    rulebook.rules = rulebook.rules.filter(({ id }) => id !== 'truck-local');
  });
  await saveRules(first.context.db, first.clock.now(), alert);
  await Promise.all([first.runJobs(), second.runJobs()]);

  for (const server of [first, second]) {
    expect(await verdictFor(server, 3)).toBe('restricted');
    const { points, deletedIds } = (await server.get(`/points?since=${cursor}`)).body;
    expect(points.filter(({ kind }) => kind === 'notice')).toMatchObject([{ ruleEn: 'Red alert for air pollution' }]);
    expect(deletedIds[0]).toMatch(/^rules:truck-local:/);
  }
});

it('warns in the log and in /health when the rotation is running out', async () => {
  const server = await startTestServer();
  expect((await server.get('/health')).body.warnings).toEqual([]);
  server.clock.set(Date.parse(server.context.reference.current.rulebook.calendar.rotation.at(-1).to));
  await server.runJobs();
  expect((await server.get('/health')).body.warnings[0]).toContain('The tail rotation runs out');
  expect(server.logs.join()).toContain('The tail rotation runs out');
});

it('plans by the rules in memory while they cannot be read', async () => {
  const server = await startTestServer({ pack });
  const { db, reference } = server.context;
  await sql`alter table reference_state rename to hidden`.execute(db);
  await expect(reference.refresh()).rejects.toThrow();
  expect(await server.get('/health')).toMatchObject({ status: 200, body: { database: 'down' } });
  expect(await verdictFor(server, 6)).toBe('restricted');

  await sql`alter table hidden rename to reference_state`.execute(db);
  await reference.refresh();
  expect((await server.get('/health')).body.database).toBe('up');
});

/** A relay to the test database that can be cut, restored and silenced. */
async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  const relay = createServer((client) => {
    const upstream = connect(target);
    sockets.push(
      client.on('error', () => upstream.destroy()),
      upstream.on('error', () => client.destroy()),
    );
    client.pipe(upstream).pipe(client);
  });
  const open = (port) => once(relay.listen(port, '127.0.0.1'), 'listening');
  const cut = () => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  };
  await open(0);
  cleanUpLater(cut);
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    cut,
    restore: () => open(url.port),
    silence: () => sockets.forEach((socket) => socket.unpipe()),
  };
}

it.runIf(process.env.TEST_DATABASE_URL)('serves guests while PostgreSQL is down, and recovers by itself', async () => {
  const relay = await relayTo((await emptyDatabase()).DATABASE_URL);
  const server = await startTestServer({ pack, env: { DATABASE_URL: relay.url } });
  const body = { email: 'driver@example.com', password: 'a long password' };
  const { token } = (await server.call('POST', '/auth/register', { body })).body;

  relay.cut();
  await expect(server.runJobs()).rejects.toThrow();
  expect(await verdictFor(server, 6)).toBe('restricted');
  for (const url of ['/points', '/rotation', '/places?q=a']) expect((await server.get(url)).status).toBe(200);
  expect(await server.get('/account', { token })).toMatchObject({
    status: 503,
    body: { code: 'database_unavailable' },
  });

  await relay.restore();
  await server.runJobs();
  expect((await server.get('/account', { token })).status).toBe(200);
});

it.runIf(process.env.TEST_DATABASE_URL)('stops on SIGTERM while PostgreSQL is silent', async () => {
  const relay = await relayTo((await emptyDatabase()).DATABASE_URL);
  const server = await serveBjnav(['--data', scratchDir()], { DATABASE_URL: relay.url });
  relay.silence();
  expect(await server.stop('SIGTERM')).toMatchObject({ status: 0, stdout: expect.stringContaining('without waiting') });
});
