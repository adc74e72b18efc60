import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@bjnav/core/time';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { Client, HEBEI_CAR, refusal, startWithUser } from '../../accounts/__tests__/support';
import { StandInAuthority } from '../../official/standIn/standInAuthority';
import type { TestServer } from '../../testing/testServer';
import { zonedMap } from '../../testing/zonedMap';

afterEach(() => void vi.restoreAllMocks());

const filings = (server: TestServer) => server.context.db.selectFrom('standInFilings').select('ref').execute();

function loseTheAuthoritysAnswer() {
  const { file } = StandInAuthority.prototype;
  vi.spyOn(StandInAuthority.prototype, 'file').mockImplementationOnce(async function (...args) {
    await file.apply(this, args);
    throw new Error('Connection reset');
  });
}

it.each(['a retry', 'the next poll'])(
  'files once when the answer is lost and %s finishes the submission',
  async (finisher) => {
    const { server, me } = await startWithUser();
    const input = await me.prepare();
    loseTheAuthoritysAnswer();
    expect(await me.call('POST', '/permits', input)).toMatchObject(refusal(502, 'authority_failed'));

    // It is now past noon, when today is no longer on offer.
    server.clock.advance(3 * HOUR_MS);
    await (finisher === 'a retry' ? me.ok('POST', '/permits', input) : server.runJobs());
    const [{ officialRef }, ...others] = await me.applications();
    expect(others).toEqual([]);
    expect(await filings(server)).toEqual([{ ref: officialRef }]);
  },
);

it('files once when two servers get the same application together', async () => {
  const { server, me } = await startWithUser();
  const input = await me.prepare();
  const clients = [me, new Client(await server.sibling(), me.token)];
  const answers = await Promise.all([...clients, ...clients].map((client) => client.ok('POST', '/permits', input)));
  expect(new Set(answers.map(({ application }) => application.id)).size).toBe(1);
  expect(await filings(server)).toHaveLength(1);
});

it('offers today only before noon in Beijing', async () => {
  const { server, me } = await startWithUser();
  await me.link();
  const later = ['2027-01-07', '2027-01-08', '2027-01-09', '2027-01-10'];
  server.clock.advance(2 * HOUR_MS - 1);
  expect(await me.ok('GET', '/permits/offer')).toEqual({ startDates: ['2027-01-06', ...later], days: [7] });
  server.clock.advance(1);
  expect((await me.ok('GET', '/permits/offer')).startDates).toEqual(later);
});

it("judges a route by the uploaded vehicle and its plate's approved permits", async () => {
  const { pack, at } = zonedMap();
  const { me } = await startWithUser({ pack });
  const { id, vehicleId } = await me.apply();
  const trip = `from=${at('a').lat},${at('a').lng}&to=${at('c').lat},${at('c').lng}`;
  const route = async () => (await me.ok('GET', `/route?${trip}&vehicleId=${vehicleId}`)).routes[0];
  expect(await route()).toMatchObject({ vehicleId, verdict: 'restricted' });

  await me.decide(id, 'approve');
  expect(await route()).toMatchObject({ violations: [], simulation: 'permit' });

  await me.ok('PUT', `/vehicles/${vehicleId}`, { ...HEBEI_CAR, plate: '冀B12345' });
  expect((await route()).verdict).toBe('restricted');

  await me.ok('PUT', `/vehicles/${vehicleId}`, HEBEI_CAR);
  await me.decide(id, 'expire');
  expect((await route()).verdict).toBe('restricted');
});

describe('the official link', () => {
  it('has no stand-in without --demo, and points to recording a permit', async () => {
    const { me } = await startWithUser({ demo: false });
    expect(await me.ok('GET', '/official/link')).toEqual({ state: 'unavailable', simulated: false });
    const { status, body } = await me.call('POST', '/official/link', {});
    expect([status, body.message]).toEqual([409, expect.stringContaining('record the permit')]);
    expect((await me.call('GET', '/demo/authority/authorize')).status).toBe(404);
    expect((await me.call('POST', '/demo/authority/expire-link')).status).toBe(404);
    expect((await me.call('POST', `/demo/authority/permits/${randomUUID()}`, { decision: 'approve' })).body.code).toBe(
      'not_found',
    );
  });

  it('refuses a code that the authority did not issue, and a consent left for 15 minutes', async () => {
    const { server, me } = await startWithUser();
    const forged = { ...(await me.consent()), code: 'forged' };
    expect(await me.call('POST', '/official/link/confirm', forged)).toMatchObject(refusal(400, 'bad_handoff'));
    const proof = await me.consent();
    server.clock.advance(15 * MINUTE_MS);
    expect(await me.call('POST', '/official/link/confirm', proof)).toMatchObject(refusal(400, 'bad_handoff'));
    expect((await me.ok('GET', '/official/link')).state).toBe('unlinked');
  });

  it('lets a link expire with its grant', async () => {
    const { server, me } = await startWithUser();
    await me.link();
    server.clock.advance(30 * DAY_MS);
    expect((await me.ok('GET', '/account')).user.officialLinked).toBe(false);
    expect(await me.call('GET', '/permits/offer')).toMatchObject(refusal(403, 'link_expired'));
  });

  it('labels its consent page as simulated, and sends nobody elsewhere', async () => {
    const { server } = await startWithUser();
    const page = (changes: object) =>
      server.get(
        `/demo/authority/authorize?${new URLSearchParams({ state: 'abc', redirect_uri: '/official/return', lang: 'en', ...changes })}`,
      );
    expect((await page({})).body).toContain('Simulated');
    expect((await page({ lang: 'zh' })).body).toContain('模拟');
    expect((await page({ redirect_uri: 'https://elsewhere.invalid' })).status).toBe(400);
    expect((await page({ state: '"><b>' })).status).toBe(400);
  });
});
