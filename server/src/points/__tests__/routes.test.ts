import { pointsReplySchema } from '@bjnav/core/api';
import { distanceM, moveBy } from '@bjnav/core/geo';
import { expect, it } from 'vitest';
import { saveRules } from '../../rules/store';
import { editedRules } from '../../testing/files';
import { startTestServer } from '../../testing/testServer';
import { zonedMap } from '../../testing/zonedMap';
import { readPoints } from '../import/readPoints';
import { savePoints } from '../store';

const { pack, at } = zonedMap();

const pointsOf = async (server, since?) =>
  pointsReplySchema.parse((await server.get(`/points?since=${since ?? ''}`)).body);
const ids = ({ points }) => points.map(({ id }) => id);

async function importRows(server, rows) {
  const { points } = readPoints(`id,kind,title,lat,lng\n${rows.join('\n')}`, 'WGS84');
  await savePoints(server.context.db, server.clock.now(), points, ['operator']);
  await server.runJobs();
}

it('makes points from the rules, the calendar and the map, and invents none', async () => {
  const { points, complete } = await pointsOf(await startTestServer({ pack }));
  expect(complete).toBe(true);
  expect(new Set(points.map(({ source }) => source))).toEqual(new Set(['rules', 'osm']));
  expect(points.find(({ ruleId }) => ruleId === 'peak-nonlocal')).toMatchObject({
    kind: 'restriction',
    title: '外地车高峰限行（阜石路）',
    activeHours: 'workdays 07:00-09:00,17:00-20:00',
    appliesTo: ['nonlocal'],
  });
  expect(points.find(({ id }) => id === 'rules:rotation:2026-12-28').ruleEn).toContain('Wed 1 and 6');
  expect(points.find(({ id }) => id === 'rules:holiday:2027-02-05')).toMatchObject({
    titleEn: '5 Feb to 13 Feb: Spring Festival holiday',
    validFrom: '2027-02-02',
  });
  const camera = points.find(({ kind }) => kind === 'camera');
  expect(camera.rule).toContain('限速 60');
  expect(distanceM(camera, at('c'))).toBeLessThan(1);
});

it('labels every point that the demo invents', async () => {
  const real = ids(await pointsOf(await startTestServer({ pack })));
  const { points } = await pointsOf(await startTestServer({ pack, demo: true }));
  const invented = points.filter(({ id }) => !real.includes(id));
  expect(new Set(invented.map(({ kind }) => kind)).size).toBe(3);
  for (const { source, title, rule, titleEn, ruleEn } of invented) {
    expect([title, rule].every((text) => text.includes('示例'))).toBe(true);
    expect([source, titleEn, ruleEn].every((text) => text.includes('sample'))).toBe(true);
  }
});

it('gives only the changes and deletions since a cursor, even if the clock was set back', async () => {
  const server = await startTestServer();
  await importRows(server, ['kept,camera,A,39.9,116.4', 'moved,camera,B,39.9,116.4', 'gone,camera,C,39.9,116.4']);
  const { cursor } = await pointsOf(server);

  server.clock.advance(-60_000);
  await importRows(server, ['kept,camera,A,39.9,116.4', 'moved,camera,B,39.8,116.4']);
  const changes = await pointsOf(server, cursor);
  expect(changes).toMatchObject({ points: [{ id: 'moved', lat: 39.8 }], deletedIds: ['gone'], complete: false });
  expect(await pointsOf(server, changes.cursor)).toEqual({ ...changes, points: [], deletedIds: [] });
  expect((await pointsOf(server, '2020-01-01T00:00:00Z')).complete).toBe(true);
});

it('keeps large replies apart, and never repeats one after a change', async () => {
  const server = await startTestServer();
  const cameras = (title) => Array.from({ length: 600 }, (_, id) => `${id},camera,${title},39.9,116.4`);
  const before = await pointsOf(server);
  await importRows(server, cameras('Old'));
  expect((await pointsOf(server, before.cursor)).points).toHaveLength(600);
  expect((await pointsOf(server)).points).toHaveLength(600 + before.points.length);
  await importRows(server, cameras('New'));
  expect((await pointsOf(server)).points.filter(({ title }) => title === 'New')).toHaveLength(600);
});

it("changes nothing at a restart, and keeps ids and the operator's data on a new map", async () => {
  let server = await startTestServer({ pack });
  const rules = editedRules(({ calendar }) => calendar.rotation.pop());
  await saveRules(server.context.db, server.clock.now(), rules);
  await importRows(server, ['mine,camera,A,39.9,116.4']);
  const before = await pointsOf(server);

  server = await server.restart();
  expect(await pointsOf(server)).toEqual(before);

  server = await server.restart(zonedMap(205).pack);
  expect(ids(await pointsOf(server))).toEqual(ids(before));
  expect(ids(await pointsOf(server, before.cursor))).not.toEqual([]);
  expect((await server.get('/rotation')).body).toEqual(rules);
});

it('lists an imported point 30 m from the route, and not one 80 m away', async () => {
  const server = await startTestServer({ pack });
  const beside = (metres) => Object.values(moveBy(moveBy(at('a'), 90, 500), 0, metres));
  await importRows(server, [`near,restriction,A,${beside(30)}`, `far,restriction,B,${beside(80)}`]);
  const { body } = await server.get(`/route?from=${Object.values(at('a'))}&to=${Object.values(at('f'))}`);
  expect(body.routes[0].restrictionIds).toEqual(['near']);
});
