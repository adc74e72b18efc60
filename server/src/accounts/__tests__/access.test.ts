import { DAY_MS } from '@bjnav/core/time';
import { beforeAll, expect, it } from 'vitest';
import type { TestServer } from '../../testing/testServer';
import { BEIJING_CAR, Client, dumpDatabase, refusal, startWithUser } from './support';

/** All that a guest may call. Any other endpoint needs a row in `attempts`, or the first test fails. */
const OPEN_TO_ALL =
  /^GET \/(health|map|places|route|points|rotation|comments|tiles\/.*|demo\/authority\/authorize)$|^POST \/auth\/(register|login|reset|reset\/confirm)$/;

let server: TestServer;
let owner: Client;
let secrets: string[];
/** Each endpoint aimed at the owner's things, with the status that another user gets. */
let attempts: Record<string, { status: number; id?: string; body?: object }>;

beforeAll(async () => {
  ({ server, me: owner } = await startWithUser());
  const input = await owner.prepare();
  const { vehicleId } = input;
  const { id, uid, plate, officialRef } = (await owner.ok('POST', '/permits', input)).application;
  await owner.decide(id, 'approve');
  const pointId = await owner.somePointId();
  secrets = [id, uid, plate, officialRef, 'owner@example.com'];
  attempts = {
    'GET /account': { status: 200 },
    'PATCH /account': { status: 200, body: { uid, nickname: 'Taken over' } },
    'GET /vehicles': { status: 200 },
    'GET /route?from=39.95,116.35&to=39.95,116.352&vehicleId={id}': { status: 404, id: vehicleId },
    'POST /permits': { status: 404, body: input },
    'DELETE /vehicles/{id}': { status: 404, id: vehicleId },
    'PUT /vehicles/{id}': { status: 200, id: vehicleId, body: { ...BEIJING_CAR, ownerId: uid } },
    'GET /permits': { status: 200 },
    'GET /permits/offer': { status: 200 },
    'POST /permits/{id}/sync': { status: 404, id },
    'PUT /permits/{id}/reminder': { status: 404, id, body: { enabled: true, leadDays: 3 } },
    'POST /permits/{id}/announced': { status: 404, id, body: { status: 'approved' } },
    'DELETE /permits/{id}': { status: 404, id },
    'POST /demo/authority/permits/{id}': { status: 404, id, body: { decision: 'reject' } },
    'GET /official/link': { status: 200 },
    'POST /official/link': { status: 200 },
    'POST /official/link/confirm': { status: 400, body: await owner.consent() },
    'POST /demo/authority/expire-link': { status: 200 },
    'DELETE /official/link': { status: 200 },
    'POST /comments': { status: 200, body: { uid, pointId, text: 'In your name' } },
    'POST /feedback': { status: 200, body: { uid, category: 'other', text: 'Sent in your name' } },
    'POST /auth/logout': { status: 200 },
    'POST /account/deletion': { status: 200, body: { uid } },
  };
});

function attempt(client: Client, endpoint: string) {
  const [method, path] = endpoint.split(' ');
  const { id = '', body } = attempts[endpoint];
  return client.call(method, path.replace('{id}', id), body);
}

async function expectAllRefused(client: Client, code: string) {
  const before = await dumpDatabase(server);
  for (const endpoint in attempts) expect(await attempt(client, endpoint), endpoint).toMatchObject(refusal(401, code));
  expect(await dumpDatabase(server)).toBe(before);
}

it('tries every endpoint that is not open to all', async () => {
  const { paths } = (await server.get('/openapi.json')).body;
  const endpoints = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(endpoints.filter((endpoint) => !OPEN_TO_ALL.test(endpoint)).sort()).toEqual(
    Object.keys(attempts)
      .filter((endpoint) => !endpoint.includes('?'))
      .sort(),
  );
});

it('refuses a guest, and a made-up token', async () => {
  await expectAllRefused(new Client(server), 'sign_in_required');
  await expectAllRefused(new Client(server, 'made-up'), 'sign_in_required');
});

it("neither shows nor changes the owner's things for another user", async () => {
  const ownersView = () =>
    Promise.all(
      ['/account', '/vehicles', '/permits', '/official/link', '/permits/offer'].map((url) => owner.ok('GET', url)),
    );
  const before = await ownersView();
  let other = await Client.register(server, 'other@example.com');
  await other.link();
  for (const endpoint in attempts) {
    const { status, body } = await attempt(other, endpoint);
    expect(status, endpoint).toBe(attempts[endpoint].status);
    for (const secret of secrets) expect(JSON.stringify(body), endpoint).not.toContain(secret);
    if (endpoint === 'POST /auth/logout') other = await Client.register(server, 'another@example.com');
  }
  expect(await ownersView()).toEqual(before);
});

it('refuses the owner too, once deleted, and has logged none of it', async () => {
  await owner.ok('POST', '/account/deletion', {});
  await expectAllRefused(owner, 'account_deleted');
  for (const secret of [...secrets, owner.token]) expect(server.logs.join()).not.toContain(secret);
});

it('acceptance 12: the record shows deletionRequestedAt, and a restarted server purges every trace within 30 days', async () => {
  const { server, me } = await startWithUser();
  const other = await Client.register(server, 'other@example.com');
  const pointId = await me.somePointId();
  const { id, uid, plate, officialRef } = await me.apply();
  await me.ok('POST', '/comments', { pointId, text: 'My own comment' });
  await me.ok('POST', '/feedback', { category: 'data', text: 'My own feedback' });
  await other.ok('POST', '/comments', { pointId, text: 'A comment that stays' });
  const traces = [id, uid, plate, officialRef, 'owner@example.com', 'My own comment', 'My own feedback'];

  await me.ok('POST', '/account/deletion', {});
  const record = server.context.db.selectFrom('users').select('deletionRequestedAt').where('uid', '=', uid);
  expect(await record.execute()).toEqual([{ deletionRequestedAt: server.clock.now() }]);

  server.clock.advance(7 * DAY_MS - 1);
  await server.runJobs();
  const before = await dumpDatabase(server);
  expect(traces.filter((trace) => before.includes(trace))).toEqual(traces);

  const restarted = (other.backend = await server.restart());
  restarted.clock.advance(1);
  await restarted.runJobs();
  const after = await dumpDatabase(restarted);
  expect(traces.filter((trace) => after.includes(trace))).toEqual([]);
  expect((await other.comments(pointId)).comments).toMatchObject([{ text: 'A comment that stays' }]);
  expect((await other.call('GET', '/account')).status).toBe(200);
});
