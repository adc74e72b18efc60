import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const tiles = mkdtempSync(join(tmpdir(), 'bjnav-tiles-'));
writeFileSync(join(tiles, 'tile-bundle.json'), '{"layers":[]}');
afterAll(() => rmSync(tiles, { recursive: true }));
afterEach(() => jest.restoreAllMocks());

function releaseConfig(settings: object) {
  jest.resetModules();
  jest.replaceProperty(process, 'argv', ['node', 'expo', 'export:embed']);
  jest.replaceProperty(process, 'env', { NODE_ENV: 'production', BJNAV_TILE_BUNDLE: tiles, ...settings });
  return jest.requireActual('../app.config').default({ projectRoot: tiles });
}

test.each([undefined, 'http://nav.example.org', 'nav.example.org'])(
  'a release build refuses the address %s',
  (address) => {
    expect(() => releaseConfig({ BJNAV_API_URL: address })).toThrow('needs an https:// address');
  },
);

test('a release build carries its address and its tiles, and refuses to go without tiles', () => {
  const BJNAV_API_URL = 'https://nav.example.org';
  expect(releaseConfig({ BJNAV_API_URL }).extra).toMatchObject({ apiUrl: BJNAV_API_URL, tileBundle: { layers: [] } });
  expect(() => releaseConfig({ BJNAV_API_URL, BJNAV_TILE_BUNDLE: 'missing' })).toThrow('bjnav tiles');
});
