import { createCanvas, loadImage } from '@napi-rs/canvas';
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

test('the route and the tiles under it are really drawn', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 39.907, longitude: 116.3 });
  await page.goto('/');
  await page.getByTestId('map-search').click();
  await page.getByTestId('search-input').fill('王府井');
  await page.getByTestId('search-result').first().click();

  await expect(async () => {
    const start = (await page.getByTestId('marker-start').boundingBox())!;
    const clip = { x: 0, y: start.y - 60, width: 390, height: 120 };
    const pen = createCanvas(clip.width, clip.height).getContext('2d');
    pen.drawImage(await loadImage(await page.screenshot({ clip, scale: 'css' })), 0, 0);
    const { data } = pen.getImageData(0, 0, clip.width, clip.height);
    const pixelsOf = (colour: string) =>
      data.filter(
        (_, at) => at % 4 === 0 && Buffer.from(colour, 'hex').every((part, i) => Math.abs(data[at + i] - part) < 12),
      ).length;
    const [route, ringRoad] = ['3F6FF3', 'FADDAB'].map(pixelsOf);
    expect(route).toBeGreaterThan(500);
    expect(ringRoad).toBeGreaterThan(100);
  }).toPass();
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
