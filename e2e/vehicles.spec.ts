import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

// It is still Tuesday here when it is Wednesday morning in Beijing.
test.use({ timezoneId: 'America/Los_Angeles' });

async function savePlate(page: Page, plate: string) {
  await page.getByTestId('plate-input').fill(plate);
  await page.getByTestId('save-vehicle').click();
}

async function openForm(page: Page) {
  await page.goto('/');
  await page.getByTestId('tab-vehicles').click();
  await page.getByTestId('add-vehicle').click();
}

test('acceptance 7: a vehicle is added, edited and deleted, and an invalid plate is rejected', async ({ page }) => {
  const vehicle = page.getByTestId('vehicle');
  await openForm(page);
  await savePlate(page, 'A123');
  await expect(page.getByRole('alert')).toContainText('5 letters or digits');

  await savePlate(page, 'ａ·12346');
  await expect(vehicle).toContainText('京A12346');
  await expect(page.getByTestId('notices-now')).toContainText('07:00-20:00 inside the 5th Ring');
  await expect(vehicle).toContainText('Tail number 6: restricted on Wed');

  await page.getByTestId('edit-vehicle').click();
  await page.getByTestId('plate-input').fill('AD12346');
  await page.getByTestId('back').click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByTestId('save-vehicle').click();
  await expect(vehicle).toContainText('京AD12346');
  await expect(vehicle).toContainText('No restrictions today');

  await page.reload();
  await page.getByTestId('tab-vehicles').click();
  await page.getByRole('button', { name: 'Edit 京AD12346' }).click();
  await page.getByTestId('delete-vehicle').click();
  await page.getByTestId('sheet-confirm').click();
  await expect(page.getByText('No vehicles yet')).toBeVisible();
});

test('a plate is typed through a pinyin keyboard, or pasted', async ({ page, context }) => {
  const keyboard = await context.newCDPSession(page);
  async function compose(steps: string[], chosen: string) {
    for (const text of steps) {
      await keyboard.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
    }
    await keyboard.send('Input.insertText', { text: chosen });
  }
  await openForm(page);
  await page.getByTestId('plate-input').click();
  await compose(['j', 'ji', '冀'], '冀');
  await compose(['a', "a'f"], "a'f");
  await page.keyboard.type('。12345');
  await page.getByTestId('save-vehicle').click();
  await expect(page.getByTestId('vehicle')).toContainText(/冀AF12345.*Non-local · Hybrid/);

  await page.getByTestId('add-vehicle').click();
  await savePlate(page, '\u202a鲁Q·1234挂\u202c');
  await expect(page.getByTestId('vehicle').last()).toContainText(/鲁Q1234挂.*Truck/);
});

test('a visitor needs a permit until they record one that covers today', async ({ page }) => {
  const vehicle = page.getByTestId('vehicle');
  await openForm(page);
  await page.getByTestId('province').click();
  await page.getByRole('radio', { name: '冀' }).click();
  await page.getByTestId('plate-input').fill('A12346');
  await page.getByTestId('nonlocal').uncheck();
  await page.getByTestId('save-vehicle').click();
  await expect(page.getByText("This plate is another province's")).toBeVisible();
  await page.getByTestId('nonlocal').check();
  await page.getByTestId('save-vehicle').click();
  await expect(vehicle).toContainText('permit required inside the rings');

  await page.getByTestId('hold-permit').click();
  await page.getByTestId('permit-from').click();
  await page.getByTestId('month-before').click();
  await page.getByTestId('day-2026-12-31').click();
  await page.getByTestId('save-permit').click();
  await expect(page.getByTestId('recorded-permit')).toContainText('31 Dec to 6 Jan Valid today · Self-reported');
  await expect(vehicle).not.toContainText('permit required');
  await expect(vehicle).toContainText('2nd Ring ban');
});

test('with no rules a vehicle is not called unrestricted, and Retry loads them', async ({ page }) => {
  await page.route('**/rotation', (route) => route.abort());
  await openForm(page);
  await savePlate(page, 'A12345');
  const screen = page.getByTestId('vehicles');
  await expect(screen).toContainText("Don't take that as unrestricted");
  await expect(screen).not.toContainText('No restrictions');

  await page.unroute('**/rotation');
  await screen.getByTestId('retry').click();
  await expect(screen).toContainText('No restrictions today');
});
