import { randomUUID } from 'node:crypto';
import { beijingDate, DAY_MS } from '@bjnav/core/time';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

// The stand-in offers dates by the server's clock, so the page keeps the real one.
test.use({ now: new Date().toISOString() });

const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

async function tap(page: Page, ...testIds: string[]) {
  for (const testId of testIds) await shown(page, testId).click();
}

async function addVisitingCar(page: Page) {
  await page.goto('/');
  await tap(page, 'tab-vehicles', 'add-vehicle');
  await page.getByTestId('plate-input').fill('冀A12345');
  await tap(page, 'save-vehicle');
}

async function register(page: Page) {
  await tap(page, 'to-register');
  await page.getByTestId('email').fill(`${randomUUID()}@example.com`);
  await page.getByTestId('password').fill('correct horse');
  await tap(page, 'sign-in-submit');
}

async function expectNoAccountStored(page: Page) {
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/session|冀A12345|example\.com/);
}

test('acceptance 8, 9, 10 and 12: from registering to an approved permit, its reminder, and deletion', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['notifications']);
  await addVisitingCar(page);
  await tap(page, 'permit-card');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await register(page);
  await tap(page, 'upload-vehicles', 'permit-card', 'link-prompt-action');

  const [consent] = await Promise.all([page.waitForEvent('popup'), tap(page, 'link')]);
  await expect(consent.getByText('Simulated')).toBeVisible();
  // The app closes the window as soon as it returns, which a click that waited for it would take for a failure.
  await consent.getByRole('link', { name: 'Allow linking' }).dispatchEvent('click');

  await tap(page, 'new-application');
  // Tomorrow stays on offer even if noon passes meanwhile.
  const tomorrow = beijingDate(Date.now() + DAY_MS);
  await tap(page, 'application-start');
  await expect(shown(page, 'month-after')).toBeVisible();
  if (await shown(page, `day-${tomorrow}`).isHidden()) await tap(page, 'month-after');
  await tap(page, `day-${tomorrow}`, 'submit-application');
  await expect(page.getByTestId('application-status')).toContainText('In review (simulated)');
  await tap(page, 'stand-in-approve');
  const notice = page.getByTestId('page-notice');
  await expect(notice).toContainText('Entry permit: Approved (simulated)');
  await tap(page, 'back', 'open-notice');
  await expect(page.getByTestId('application-status')).toContainText('Approved (simulated)');

  const [saved] = await Promise.all([page.waitForResponse(/\/reminder$/), tap(page, 'reminder-toggle')]);
  const { validTo, reminder } = (await saved.json()).application;
  const dueMs = Date.parse(`${validTo}T09:00:00+08:00`) - DAY_MS;
  expect(Date.parse(reminder.scheduledAt)).toBe(dueMs);

  await page.reload();
  await tap(page, 'tab-vehicles');
  await expect(shown(page, 'reminder-toggle')).toBeChecked();
  await page.clock.fastForward(dueMs - 600_000 - Date.now());
  await expect(notice).toBeHidden();
  await page.clock.fastForward(3_600_000);
  await expect(notice).toContainText('Entry permit ends tomorrow (simulated)');

  await tap(page, 'open-notice', 'back', 'tab-settings', 'account-entry', 'request-deletion');
  await page.getByTestId('deletion-word').fill('DELETE');
  const [deleted] = await Promise.all([page.waitForResponse(/\/deletion$/), tap(page, 'sheet-confirm')]);
  expect((await deleted.json()).user.deletionRequestedAt).toEqual(expect.any(String));
  await expect(shown(page, 'account-entry')).toContainText('Sign in');
  await expectNoAccountStored(page);
});

test('signing out in one tab takes the account out of the others', async ({ page, context }) => {
  await addVisitingCar(page);
  await tap(page, 'permit-card');
  await register(page);
  await tap(page, 'upload-vehicles');
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await tap(otherTab, 'tab-settings');
  await expect(shown(otherTab, 'account-entry')).toContainText('Driver');

  await tap(page, 'tab-settings', 'account-entry', 'sign-out', 'sheet-confirm');
  await expect(shown(otherTab, 'account-entry')).toContainText('Sign in');
  await otherTab.reload();
  await tap(otherTab, 'tab-settings');
  await expect(shown(otherTab, 'account-entry')).toContainText('Sign in');
  await expectNoAccountStored(page);
});

test('acceptance 11: with notifications blocked, the reminder says "Permission needed" and where to allow them', async ({
  page,
  context,
}) => {
  // Granting one permission makes the browser deny all the others.
  await context.grantPermissions(['clipboard-read']);
  await addVisitingCar(page);
  await tap(page, 'hold-permit', 'save-permit');
  await expect(page.getByTestId('reminder-toggle')).toContainText('Permission needed');
  await tap(page, 'reminder-toggle');
  await expect(page.getByTestId('notification-help')).toContainText('set Notifications to Allow');
});
