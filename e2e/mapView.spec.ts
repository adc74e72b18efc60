import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const BARE_SPOT = { x: 195, y: 330 };

/** Serves this many cameras, in a spiral from the centre, in place of the server's points. */
async function openWithCameras(page: Page, count: number) {
  await page.route('**/points*', async (route) => {
    const reply = await (await route.fetch()).json();
    const camera = reply.points.find(({ kind }: { kind: string }) => kind === 'camera');
    const points = Array.from({ length: count }, (_, i) => ({
      ...camera,
      id: `camera-${i}`,
      titleEn: `Camera ${i}`,
      lat: 39.9075 + (i * Math.sin(2.4 * i)) / 25_000,
      lng: 116.3913 + (i * Math.cos(2.4 * i)) / 20_000,
    }));
    await route.fulfill({ json: { ...reply, points } });
  });
  await Promise.all([page.waitForResponse((reply) => reply.url().endsWith('.webp') && reply.ok()), page.goto('/')]);
}

test('of 5,000 points the map shows a readable few, each of which opens, under its credit', async ({ page }) => {
  await openWithCameras(page, 5000);
  await expect(page.getByTestId('map-credit')).toHaveText('© OpenStreetMap contributors');
  await expect(page.getByTestId('map-note')).toHaveText('Sample map, not for driving');

  await page.getByRole('button', { name: 'Camera 0' }).click();
  await expect(page.getByRole('heading', { name: 'Camera 0' })).toBeVisible();
  expect(await page.getByTestId('marker-camera').count()).toBeLessThan(150);
});

test('a long press with the mouse drops a pin', async ({ page }) => {
  await openWithCameras(page, 0);
  await page.mouse.move(BARE_SPOT.x, BARE_SPOT.y);
  await page.mouse.down();
  await expect(page.getByTestId('marker-end')).toBeVisible();
});

test('a long press with a finger drops a pin, which stays when the finger lifts', async ({ page, context }) => {
  await openWithCameras(page, 0);
  const screen = await context.newCDPSession(page);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [BARE_SPOT] });
  await expect(page.getByTestId('marker-end')).toBeVisible();
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(page.getByTestId('marker-end')).toBeVisible();
});

test('a browser without WebGL is told so, and can still search', async ({ page }) => {
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await page.goto('/');
  await expect(page.getByText('This browser cannot draw the map')).toBeVisible();
  await page.getByTestId('map-search').click();
  await expect(page.getByTestId('search-input')).toBeVisible();
});
