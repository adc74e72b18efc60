import { test as base } from '@playwright/test';

export { expect } from '@playwright/test';
export { EXTRACT_URL, SAMPLE_URL } from './servers';

/** The page's clock starts at `now` and runs on. A test fails if the page throws. */
export const test = base.extend<{ now: string }>({
  now: ['2027-01-06T10:00:00+08:00', { option: true }],
  page: async ({ page, now }, use) => {
    const thrown: string[] = [];
    page.on('pageerror', (error) => thrown.push(error.stack ?? error.message));
    await page.clock.setSystemTime(new Date(now));
    await use(page);
    base.expect(thrown).toEqual([]);
  },
});
