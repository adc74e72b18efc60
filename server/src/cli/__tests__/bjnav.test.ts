import { readFileSync } from 'node:fs';
import { routeReplySchema } from '@bjnav/core/api';
import { beforeAll, expect, it } from 'vitest';
import { runBjnav, serveBjnav } from '../../testing/bjnavProcess';
import { cleanUpLater, emptyDatabase, scratchDir } from '../../testing/cleanUp';
import { editedRules, exampleFile, scratchFile } from '../../testing/files';

const EVENTUALLY = { timeout: 30_000 };
let data, env, first, second;

beforeAll(async () => {
  [data, env] = [scratchDir(), await emptyDatabase()];
  [first, second] = await Promise.all([serveBjnav(['--data', data], env), serveBjnav(['--data', data], env)]);
  cleanUpLater(() => Promise.all([first.stop(), second.stop()]));
});

const bjnav = (...args) => runBjnav([...args, '--data', data], env);
const get = async ({ url }, path) => (await fetch(url + path)).json();
const post = async ({ url }, path, body, token = '') => {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
  return (await fetch(url + path, { method: 'POST', headers, body: JSON.stringify(body) })).json();
};

it('starts two servers together on one database, which share sessions, and moderates what is posted', async () => {
  expect(first.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  const { token } = await post(first, '/auth/register', { email: 'driver@example.com', password: 'a long password' });
  const [{ id: pointId }] = (await get(second, '/points')).points;
  const { comment } = await post(second, '/comments', { pointId, text: 'Buy cheap permits' }, token);

  expect((await bjnav('comments')).stdout).toContain('Buy cheap permits');
  expect((await bjnav('comments', 'remove', comment.id)).status).toBe(0);
  expect((await get(first, `/comments?pointId=${pointId}`)).comments).toEqual([]);
});

it('plans between place names in the terminal', async () => {
  const trip = ['route', '望京SOHO', '北京南站', '--plate', '冀a·12346', '--at', '2027-01-06 08:00'];
  const { stdout } = await bjnav(...trip);
  expect(stdout).toContain(
    'Leaving Wed 6 Jan 2027 08:00, Beijing time\nNon-local plate · passenger car · fuel · tail 6 · no permit',
  );
  expect(stdout).toMatch(/Route 1: Restricted.*sample map.*Rush-hour ban.*Directions for route 1/s);

  const { routes } = routeReplySchema.parse(JSON.parse((await bjnav(...trip, '--permit', '六环内', '--json')).stdout));
  expect(new Set(routes[0].violations.map(({ ruleId }) => ruleId))).toContain('peak-nonlocal');
  expect(routes[0].violations.filter(({ ruleId }) => ruleId.startsWith('permit'))).toEqual([]);
});

it('imports all of a file or none of it, apart from the demo, while servers run', async () => {
  const csv = readFileSync(exampleFile('points.csv'), 'utf8');
  const faulty = scratchFile('faulty.csv', csv.replaceAll('example-', 'faulty-').replace('39.85573', '39.8x'));
  expect(await bjnav('import', 'points', faulty)).toEqual({
    status: 1,
    stdout: '',
    stderr: `error: ${faulty}: Line 4, lat: "39.8x" is not a number.\n`,
  });
  const forDemo = scratchFile('demo.csv', csv.replaceAll('example-', 'demo-'));
  expect(await bjnav('import', 'points', forDemo, '--demo')).toMatchObject({
    stdout: expect.stringContaining('3 added'),
    stderr: expect.stringContaining('no server has used this database'),
  });
  expect((await bjnav('import', 'points', exampleFile('points.geojson'))).stdout).toContain('2 added');

  const rules = editedRules((rulebook) => rulebook.rules.shift());
  const { stderr } = await bjnav('import', 'rules', scratchFile('rules.json', JSON.stringify(rules)));
  expect(stderr).toContain('these rules no longer apply: tail-local');
  expect(stderr).not.toContain('no server');

  await expect.poll(() => get(second, '/rotation'), EVENTUALLY).toEqual(rules);
  const { points } = await get(second, '/points');
  expect(points.filter(({ source }) => source === 'operator').map(({ id }) => id)).toEqual(['example-1', 'example-2']);
});

it('says so when its port is taken', async () => {
  const { status, stderr } = await bjnav('serve', '--port', new URL(first.url).port);
  expect({ status, stderr }).toEqual({
    status: 1,
    stderr: expect.stringContaining('is in use. Choose another with --port.'),
  });
});

it('stops cleanly on SIGTERM', async () => {
  expect(await first.stop('SIGTERM')).toMatchObject({ status: 0, stdout: expect.stringContaining('"msg":"Stopped"') });
});
