import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { expect, test } from './support/fixtures';

/** As npm would, but with links to the checkout's copies of the declared dependencies, which spares compiling them. */
function installPackage(folder: string) {
  const tarball = execFileSync('npm', ['pack', '--silent', '--ignore-scripts', '--pack-destination', folder]);
  execFileSync('tar', ['-xzf', tarball.toString().trim(), '--strip-components=1'], { cwd: folder });
  const { bin, dependencies } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
  for (const name of Object.keys(dependencies)) {
    const link = join(folder, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(resolve('node_modules', name), link);
  }
  return join(folder, bin.bjnav);
}

test.use({ permissions: ['geolocation'], geolocation: { latitude: 39.907, longitude: 116.395 } });

test('outside the checkout, the packed command serves the app, draws tiles and plans a route', async ({ page }) => {
  const folder = mkdtempSync(join(tmpdir(), 'bjnav-package-'));
  const server = spawn(process.execPath, [installPackage(folder), 'serve', '--port', '0'], { cwd: folder, env: {} });
  const closed = once(server, 'close');
  let printed = '';
  server.stderr.on('data', (chunk) => (printed += chunk));
  try {
    const ready = /ready at (\S+)\n/;
    await expect.poll(() => printed, { timeout: 60_000 }).toMatch(ready);
    const [tile] = await Promise.all([page.waitForResponse(/\/tiles\//), page.goto(ready.exec(printed)![1])]);
    expect(tile.status()).toBe(200);
    await page.getByTestId('map-search').click();
    await page.getByTestId('search-input').fill('北京南站');
    await page.getByTestId('search-result').first().click();
    await expect(page.getByTestId('route-option').first()).toContainText(/\d km/);
  } finally {
    server.kill();
    await closed;
    rmSync(folder, { recursive: true });
  }
});
