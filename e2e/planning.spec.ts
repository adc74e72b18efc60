import { writeFileSync } from 'node:fs';
import type { Route } from '@bjnav/core/api';
import { headingAt, measureLine, moveBy, positionAt } from '@bjnav/core/geo';
import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { runBjnav, serveBjnav } from '../server/src/testing/bjnavProcess';
import { expect, EXTRACT_URL, test } from './support/fixtures';

const AT_HUILONGGUAN = { permissions: ['geolocation'], geolocation: { latitude: 40.082, longitude: 116.33 } };

/** Within sight of the 5th Ring's entry points. */
const BY_THE_FIFTH_RING = { latitude: 40.03, longitude: 116.35 };

async function addCar(page: Page, plate: string) {
  await page.getByTestId('today-pill').click();
  await page.getByTestId('plate-input').fill(plate);
  await page.getByTestId('save-vehicle').click();
}

async function choose(page: Page, field: 'map-search' | 'route-start' | 'route-end', place: string) {
  await page.getByTestId(field).click();
  await page.getByTestId('search-input').fill(place);
  await page.getByTestId('search-result').first().click();
}

/** The sheet grows to fit a reply just after showing it, and a click aimed before then misses. */
async function takeRemedy(page: Page, name: string | RegExp) {
  await expect(page.getByTestId('route-option').first()).toBeInViewport({ ratio: 0.9 });
  await page.getByRole('button', { name }).click();
}

async function routeAfter(page: Page, action: () => Promise<void>): Promise<Route> {
  const [reply] = await Promise.all([page.waitForResponse(/\/route\?/), action()]);
  return (await reply.json()).routes[0];
}

async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
}

test('a Hebei car sees the rules it breaks from 望京SOHO to 北京南站, and what would make the trip lawful', async ({
  page,
}) => {
  const verdict = page.getByTestId('route-verdict');
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Enable location' })).toBeVisible();
  await addCar(page, '冀A12346');
  await choose(page, 'map-search', '北京南站');
  await expect(page.getByText('enter the start point by hand')).toBeVisible();
  await choose(page, 'route-start', '望京SOHO');
  await expect(verdict).toContainText(/Entry permit required.*breaks 2 more rules/);
  await expect(page.getByRole('button', { name: 'Simulated drive' })).toBeVisible();
  await expect(page.getByTestId('route-go')).toHaveCount(0);

  await page.getByTestId('route-details').click();
  const item = (hasText: string) => page.getByTestId('route-item').filter({ hasText });
  await expect(item('Entry permit required')).toContainText('no permit for 6 Jan');
  await expect(item('Inner permit required')).toContainText('no inner permit');
  await expectAccessible(page);
  await item('Tail number 6 is restricted on Wed').click();
  await expect(page.getByTestId('route-spot')).toContainText('09:00-17:00');
  await page.getByRole('button', { name: 'Whole route' }).click();

  await takeRemedy(page, /Record an inner permit.*not enough/);
  await page.getByTestId('save-permit').click();
  await expect(verdict).toContainText(/Non-local tail-number restriction[^;]*$/);
  await takeRemedy(page, 'Leave at 20:00');
  await expect(verdict).toContainText('A simulation on the sample map. No known rule is broken');
});

test.describe('with location', () => {
  test.use(AT_HUILONGGUAN);

  test('acceptance 1: a guest searches for a destination and gets a route', async ({ page }) => {
    await page.goto('/');
    await choose(page, 'map-search', '清华');
    await expect(page.getByTestId('route-start')).toHaveText('My location');
    await expect(page.getByTestId('route-option').first()).toContainText(/\d+ min.*\d km/);
    await expect(page.getByTestId('route-verdict')).toContainText('No car is chosen');
    await expect(page.getByTestId('remedy-addVehicle')).toBeVisible();
  });

  test('acceptance 2: swap exchanges the ends and plans again', async ({ page }) => {
    await page.goto('/');
    const out = await routeAfter(page, () => choose(page, 'map-search', '北京站'));
    const back = await routeAfter(page, () => page.getByTestId('route-swap').click());
    expect([back.start, back.end]).toEqual([out.end, out.start]);
    await expect(page.getByTestId('route-start')).toHaveText('北京站');
    await expect(page.getByTestId('route-end')).toHaveText('My location');
    await page.getByTestId('route-details').click();
    await expect(page.getByTestId('route-step')).toContainText(back.maneuvers.map(({ instruction }) => instruction));

    await choose(page, 'route-end', '北京站');
    await expect(page.getByTestId('route-error')).toContainText('the same place');
  });

  test('acceptance 3: a point 30 m from the route is listed and counted, and one 70 m away is not', async ({
    page,
  }, info) => {
    const data = ['--data', info.outputPath('data')];
    const server = await serveBjnav(data, { BJNAV_WEB_DIR: process.env.BJNAV_WEB_DIR });
    try {
      const plan = async (): Promise<Route> =>
        (await (await page.request.get(`${server.url}/route?from=40.082,116.33&to=40.082,116.404`)).json()).routes[0];
      const line = measureLine((await plan()).polyline);
      const rows = [30, 70].map((gapM) => {
        const { lat, lng } = moveBy(positionAt(line, 1500), headingAt(line, 1500) + 90, gapM);
        return `restriction,Closure at ${gapM} m,No entry,${lat},${lng},2027-01-01`;
      });
      writeFileSync(info.outputPath('points.csv'), ['kind,title,rule,lat,lng,validFrom', ...rows].join('\n'));
      expect(await runBjnav(['import', 'points', info.outputPath('points.csv'), ...data])).toMatchObject({ status: 0 });
      await expect.poll(async () => (await plan()).points).not.toEqual([]);

      await page.goto(server.url);
      await choose(page, 'map-search', '40.082, 116.404');
      await expect(page.getByTestId('route-option').first()).toContainText('1 restriction');
      await page.getByTestId('route-details').click();
      await expect(page.getByTestId('route-item')).toHaveText([/Closure at 30 m.*After 1.5 km/]);
    } finally {
      await server.stop('SIGKILL');
    }
  });

  test('offline, the map keeps its points for 7 days, search keeps its recents and routing offers a retry', async ({
    page,
  }) => {
    await page.context().setGeolocation(BY_THE_FIFTH_RING);
    const marker = page.getByTestId('marker-restriction').first();
    const cutOff = () => page.route(/\/(health|map|rotation|points|places|route)(\?|$)/, (request) => request.abort());
    await page.goto('/');
    await expect(marker).toBeVisible();
    await routeAfter(page, () => choose(page, 'map-search', '北京站'));

    await cutOff();
    await page.reload();
    await expect(page.getByText('Offline · Showing points saved')).toBeVisible();
    await expect(marker).toBeVisible();
    await page.getByTestId('map-search').click();
    await page.getByTestId('search-input').fill('清华');
    await expect(page.getByText('Only recent destinations')).toBeVisible();
    await page.getByTestId('search-recent').filter({ hasText: '北京站' }).click();
    await expect(page.getByTestId('retry')).toBeVisible();
    await page.unrouteAll();
    await page.getByTestId('retry').click();
    await expect(page.getByTestId('route-verdict')).toBeVisible();

    await cutOff();
    await page.clock.setSystemTime(new Date('2027-01-13T11:00:00+08:00'));
    await page.reload();
    await expect(page.getByText('Offline · No restriction points are saved')).toBeVisible();
    await expect(marker).toBeHidden();
  });

  test('the map opens a point, hides a layer, and plans to a long press', async ({ page }) => {
    await page.context().setGeolocation(BY_THE_FIFTH_RING);
    const marker = page.getByTestId('marker-restriction').first();
    await page.goto('/');
    await expect(page.getByTestId('map-car')).toBeVisible();
    await marker.dispatchEvent('click');
    await expect(page.getByTestId('point-sheet')).toContainText(
      /Restriction.*Hours.*Applies to.*for reference only.*Sign in/,
    );
    await page.getByTestId('sheet-close').click();
    await expectAccessible(page);

    await page.getByTestId('map-layers').click();
    await page.getByRole('switch', { name: 'Restrictions' }).click();
    await page.getByTestId('sheet-close').click();
    await expect(marker).toBeHidden();

    await page.mouse.move(120, 600);
    await page.mouse.down();
    await expect(page.getByTestId('pin-sheet')).toBeVisible();
    await page.mouse.up();
    const { start, end } = await routeAfter(page, () => page.getByRole('button', { name: 'Go here' }).click());
    expect({ south: end.lat < start.lat, west: end.lng < start.lng }).toEqual({ south: true, west: true });
  });
});

test.describe('on a real map', () => {
  test.use({ ...AT_HUILONGGUAN, baseURL: EXTRACT_URL });

  test('a commuter on their tail day gets the same answers with the device in another time zone', async ({
    page,
    browser,
    now,
  }) => {
    async function answersOn(device: Page) {
      const read = (testId: string) => device.getByTestId(testId).innerText();
      await device.clock.setFixedTime(new Date(now));
      await device.goto('/');
      await addCar(device, '京A12346');
      await expect(device.getByTestId('today-pill')).toContainText('Restricted today 07:00-20:00 inside the 5th Ring');
      await choose(device, 'map-search', '国贸');
      const forNow = [await read('route-verdict'), await read('remedy-wait'), await read('remedy-station')];

      await device.getByTestId('route-departure').click();
      await expect(device.getByRole('radio', { name: '19:00, restricted' })).toBeVisible();
      await device.getByRole('radio', { name: 'Thu 7 Jan', exact: true }).click();
      await device.getByRole('radio', { name: '08:00', exact: true }).click();
      const { departAt } = await routeAfter(device, () => device.getByTestId('depart-confirm').click());
      return { forNow, departAt, forTomorrow: await read('route-verdict') };
    }

    const abroad = await browser.newPage({ timezoneId: 'America/Los_Angeles' });
    const answers = await answersOn(page);
    expect(await answersOn(abroad)).toEqual(answers);
    await abroad.close();
    expect(answers.forNow[0]).toContain('Tail-number restriction');
    expect(answers.departAt).toBe('2027-01-07T08:00:00+08:00');
    expect(answers.forTomorrow).toContain('This route is clear');
  });
});
