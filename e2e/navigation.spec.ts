import type { Route } from '@bjnav/core/api';
import { type LatLng, measureLine, moveBy, positionAt, sliceLine, type Vertex } from '@bjnav/core/geo';
import type { Page } from '@playwright/test';
import { expect, EXTRACT_URL, test } from './support/fixtures';

const START = { latitude: 39.907, longitude: 116.395, accuracy: 5 };
const FIX_EVERY_S = 3;
const FIX_EVERY_M = 75;

test.use({ permissions: ['geolocation'], geolocation: START });

const vertex = ({ lat, lng }: LatLng): Vertex => [lat, lng];

async function nextRoute(page: Page): Promise<Route> {
  const reply = await page.waitForResponse(/\/route\?/, { timeout: 0 });
  return (await reply.json()).routes[0];
}

async function startTrip(page: Page, button: 'route-go' | 'route-simulate') {
  await page.goto('/');
  await page.getByTestId('map-search').click();
  await page.getByTestId('search-input').fill('王府井');
  const [route] = await Promise.all([nextRoute(page), page.getByTestId('search-result').first().click()]);
  await page.getByTestId(button).click();
  await page.getByTestId('sheet-confirm').click();
  await expect(page.getByTestId('trip')).toBeVisible();
  return route;
}

/** The page's clock moves only with the car, so the drive is the same however slow the machine is. */
async function driveAlong(page: Page, vertices: Vertex[]) {
  const line = measureLine(vertices);
  let nowMs = await page.evaluate(() => Date.now());
  for (let metres = FIX_EVERY_M; metres < line.lengthM + FIX_EVERY_M; metres += FIX_EVERY_M) {
    const { lat, lng } = positionAt(line, metres);
    await page.clock.setFixedTime((nowMs += 1000 * FIX_EVERY_S));
    await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 5 });
  }
}

async function standUntil(page: Page, done: () => Promise<boolean>) {
  await expect(async () => {
    await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + 1000 * FIX_EVERY_S);
    expect(await done()).toBe(true);
  }).toPass();
}

test.describe('on a real map', () => {
  test.use({ baseURL: EXTRACT_URL });

  test('a trip driven by geolocation leaves the route, is rerouted and arrives', async ({ page }) => {
    const line = measureLine((await startTrip(page, 'route-go')).polyline);
    await driveAlong(page, [[START.latitude, START.longitude], ...sliceLine(line, 0, 300)]);
    await expect(page.getByTestId('trip-instruction')).toBeVisible();
    await expect(page.getByTestId('trip-progress')).not.toHaveAttribute('aria-valuenow', '0');

    const turnOff = positionAt(line, 300);
    const astray = vertex(moveBy(turnOff, 180, 375));
    const [second] = await Promise.all([nextRoute(page), driveAlong(page, [vertex(turnOff), astray])]);
    expect(second.start.lat).toBeLessThan(moveBy(turnOff, 180, 50).lat);
    await expect(page.getByTestId('trip-headline')).not.toHaveText('Rerouting');

    await driveAlong(page, [astray, ...second.polyline]);
    await standUntil(page, () => page.getByTestId('trip-arrived').isVisible());
    await expect(page.getByTestId('trip-arrived')).toContainText(/王府井|Wangfujing/);
    await page.getByTestId('trip-done').click();
    await expect(page.getByTestId('map-search')).toBeVisible();
  });
});

test('the sample map offers a labelled simulated drive that End stops', async ({ page }) => {
  await startTrip(page, 'route-simulate');
  await expect(page.getByTestId('trip-simulated')).toHaveText('Simulated drive');
  await page.getByTestId('trip-pace-4').click();
  await expect(page.getByTestId('trip-progress')).not.toHaveAttribute('aria-valuenow', '0');
  await page.getByTestId('trip-end').click();
  await expect(page.getByTestId('map-search')).toBeVisible();
});
