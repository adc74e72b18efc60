import { placesReplySchema, routeQueryString, routeReplySchema } from '@bjnav/core/api';
import { beforeAll, expect, it } from 'vitest';
import { startTestServer } from '../../testing/testServer';
import { zonedMap } from '../../testing/zonedMap';

const { pack, at, lettersAlong } = zonedMap();
const position = (letter) => `${at(letter).lat},${at(letter).lng}`;
const INTO_ZONE = `/route?from=${position('a')}&to=${position('c')}`;
const LOCAL = 'nonlocal=false&energy=fuel&truck=false';
const VISITOR = 'nonlocal=true&energy=fuel&truck=false&tail=2';

let server;
beforeAll(async () => {
  server = await startTestServer({ pack });
});

const bestRoute = async (query) => (await server.get(`${INTO_ZONE}&${query}`)).body.routes[0];
const brokenIds = async (query) => (await bestRoute(query)).violations.map(({ ruleId }) => ruleId);

it("answers the app's own query in the documented shape, going round a closed zone", async () => {
  const vehicle = { nonlocal: false, tail: 6, energy: 'fuel', truck: false, permits: [] };
  const query = routeQueryString({ from: at('a'), to: at('e'), vehicle, lang: 'en', heading: 90, speed: 10 });
  const [best] = routeReplySchema.parse((await server.get(`/route?${query}`)).body).routes;
  expect(lettersAlong(best.polyline)).toBe('abfgde');
  expect(best).toMatchObject({ verdict: 'clear', departAt: '2027-01-06T10:00:00+08:00' });
  expect(best.start.label).toBe('首钢园');
});

it.each(['2027-01-06T08:00:00%2B08:00', '2027-01-06T08:00:00+08:00', '2027-01-06T00:00Z'])(
  'departs at %s',
  async (departAt) => {
    expect(await bestRoute(`${LOCAL}&tail=6&departAt=${departAt}`)).toMatchObject({
      verdict: 'restricted',
      departAt: '2027-01-06T08:00:00+08:00',
    });
  },
);

it('takes a vehicle for a passenger car on fuel unless told otherwise', async () => {
  expect(await brokenIds('nonlocal=false&tail=6')).toEqual(['tail-local']);
});

it('counts every permit given, for its own area and dates', async () => {
  const outer = 'permit=sixRing:2027-01-04:2027-01-10';
  expect(await brokenIds(VISITOR)).toEqual(['permit-any', 'permit-inner']);
  expect(await brokenIds(`${VISITOR}&${outer}&permit=withinSixRing:2026-12-30:2027-01-05`)).toEqual(['permit-inner']);
  expect(await brokenIds(`${VISITOR}&${outer}&permit=withinSixRing:2027-01-06:2027-01-12`)).toEqual([]);
  expect(await brokenIds(`${VISITOR}&${outer},withinSixRing:2027-01-06:2027-01-12`)).toEqual([]);
  expect((await bestRoute(`${VISITOR}&permit=withinSixRing:2027-01-06:2027-01-12:simulated`)).simulation).toBe(
    'permit',
  );
});

it.each(['', 'vehicleId=&departAt=&tail=&heading=-1', LOCAL])('does not say clear with only %j', async (query) => {
  expect((await bestRoute(query)).verdict).toBe('unknown');
});

it.each([
  ['energy=fuel&tail=2', 'nonlocal: Required'],
  [`${LOCAL}&nonlocal=true&tail=2`, 'nonlocal'],
  [`${LOCAL}&tail=12`, 'tail'],
  [`${VISITOR}&permit=withinSixRing`, 'its type and dates'],
  [`${VISITOR}&permit=withinSixRing:2027-01-10:2027-01-04`, 'before it starts'],
  [`${VISITOR}&departAt=2027-01-06T08:00:00`, 'with an offset'],
  [`${VISITOR}&departAt=2027-02-30T08:00:00Z`, 'is not a date'],
  [`${VISITOR}&depart_at=2027-01-06T00:00:00Z`, 'The parameter is departAt'],
])('refuses to guess at %s', async (query, message) => {
  const { status, body } = await server.get(`${INTO_ZONE}&${query}`);
  expect({ status, ...body }).toEqual({
    status: 400,
    code: 'invalid_request',
    message: expect.stringContaining(message),
  });
});

it.each([
  ['start_off_map', '31.2,121.5', position('a')],
  ['end_off_map', position('a'), '31.2,121.5'],
  ['same_start_and_end', position('a'), position('a')],
])('tells %s apart', async (code, from, to) => {
  expect(await server.get(`/route?from=${from}&to=${to}`)).toMatchObject({ status: 422, body: { code } });
});

it('ignores a stale token on the public endpoints', async () => {
  for (const url of [`${INTO_ZONE}&${VISITOR}`, '/places?q=a', '/points', '/rotation', '/map']) {
    expect((await server.get(url, { token: 'stale' })).status).toBe(200);
  }
});

it('finds places, and nothing for an empty query', async () => {
  const { body } = await server.get(`/places?q=${encodeURIComponent('阜石路')}&near=${position('a')}`);
  expect(placesReplySchema.parse(body).places[0].name).toBe('阜石路');
  expect((await server.get('/places?q=')).body).toEqual({ places: [] });
});
