import { DAY_MS, MINUTE_MS } from '@bjnav/core/time';
import { afterEach, beforeEach, expect, it, type MockInstance, vi } from 'vitest';
import { Client, refusal, startWithUser } from '../../accounts/__tests__/support';
import { StandInAuthority } from '../../official/standIn/standInAuthority';
import type { TestServer } from '../../testing/testServer';

let server: TestServer;
let me: Client;
let id: string;
let officialRef: string;
let lookUp: MockInstance;

beforeEach(async () => {
  ({ server, me } = await startWithUser());
  ({ id, officialRef } = await me.apply());
  lookUp = vi.spyOn(StandInAuthority.prototype, 'lookUp');
});
afterEach(() => void vi.restoreAllMocks());

/** Changes the official record without telling the server. */
const decide = (decision: 'approve' | 'reject', validTo?: string) =>
  new StandInAuthority(server.context).decide(officialRef, { decision, validTo });

async function after(ms: number) {
  server.clock.advance(ms);
  await server.runJobs();
  return (await me.applications())[0];
}

const restart = async () => (server = me.backend = await server.restart());
const sync = async () => (await me.ok('POST', `/permits/${id}/sync`)).application;
const steps = ({ history }) => history.map(({ status }) => status);

it('checks every 30 minutes across a restart, and stops at the result', async () => {
  await after(29 * MINUTE_MS);
  await restart();
  await after(0);
  expect(lookUp).toHaveBeenCalledTimes(0);
  expect(await after(MINUTE_MS)).toMatchObject({ status: 'reviewing', lastCheckedAt: '2027-01-06T02:30:00.000Z' });

  await decide('approve');
  expect((await after(29 * MINUTE_MS)).status).toBe('reviewing');
  expect(await after(MINUTE_MS)).toMatchObject({
    status: 'approved',
    validFrom: '2027-01-06',
    validTo: '2027-01-12',
    unannounced: true,
  });
  expect((await after(8 * DAY_MS)).status).toBe('approved');
  expect(lookUp).toHaveBeenCalledTimes(2);
});

it('fails an application after 7 days with no result, across a restart, until the authority says otherwise', async () => {
  expect((await after(7 * DAY_MS - MINUTE_MS)).status).toBe('reviewing');
  await restart();
  expect(await after(MINUTE_MS)).toMatchObject({ status: 'failed', note: 'check official channel', unannounced: true });

  await decide('approve');
  expect((await after(DAY_MS)).status).toBe('failed');
  const synced = await sync();
  expect(synced).toMatchObject({ status: 'approved', note: null });
  expect(steps(synced)).toEqual(['submitted', 'reviewing', 'failed', 'approved']);
});

it('resumes polling when a sync finds a failed application still in review', async () => {
  await after(7 * DAY_MS);
  expect(await sync()).toMatchObject({ status: 'reviewing', unannounced: false });
  expect((await after(DAY_MS)).status).toBe('reviewing');
  await decide('reject');
  expect((await after(30 * MINUTE_MS)).status).toBe('rejected');
});

it('asks once more before giving up, as after a week of downtime', async () => {
  await decide('approve');
  expect(steps(await after(8 * DAY_MS))).toEqual(['submitted', 'reviewing', 'approved']);
});

it('lets official dates and a withdrawal replace what it holds', async () => {
  await decide('approve', '2027-01-15');
  expect(await sync()).toMatchObject({ requestedStart: '2027-01-06', validFrom: '2027-01-09', validTo: '2027-01-15' });
  await decide('reject');
  expect(await sync()).toMatchObject({ status: 'rejected', validFrom: null, validTo: null });
});

it('checks the others when the authority fails for one, and that one the next time', async () => {
  server.clock.advance(1);
  const other = await Client.register(server, 'other@example.com');
  await other.apply();
  await decide('approve');
  lookUp.mockRejectedValueOnce(new Error('Gateway timeout'));
  expect((await after(30 * MINUTE_MS)).status).toBe('reviewing');
  expect(lookUp).toHaveBeenCalledTimes(2);
  expect((await after(30 * MINUTE_MS)).status).toBe('approved');
});

it('asks nothing for an unlinked user, and still gives up after 7 days', async () => {
  await me.ok('DELETE', '/official/link');
  expect((await after(DAY_MS)).status).toBe('reviewing');
  expect((await after(6 * DAY_MS)).status).toBe('failed');
  expect(lookUp).toHaveBeenCalledTimes(0);
});

it('marks the link expired when the authority refuses its grant', async () => {
  await server.context.db.deleteFrom('standInGrants').execute();
  await after(30 * MINUTE_MS);
  expect((await me.ok('GET', '/official/link')).state).toBe('expired');
  expect(await me.call('POST', `/permits/${id}/sync`)).toMatchObject(refusal(403, 'link_expired'));
});

it('polls and announces an application once with two servers on one database', async () => {
  const sibling = await server.sibling();
  const there = new Client(sibling, me.token);
  server.clock.advance(30 * MINUTE_MS);
  await Promise.all([server.runJobs(), sibling.runJobs()]);
  expect(lookUp).toHaveBeenCalledTimes(1);

  await decide('approve');
  server.clock.advance(30 * MINUTE_MS);
  await Promise.all([server.runJobs(), sibling.runJobs(), sync(), there.ok('POST', `/permits/${id}/sync`)]);
  await there.ok('POST', `/permits/${id}/announced`, { status: 'approved' });
  const application = await after(30 * MINUTE_MS);
  expect(steps(application)).toEqual(['submitted', 'reviewing', 'approved']);
  expect(application.unannounced).toBe(false);
});
