import { STATEMENT } from '@bjnav/core/phrases';
import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { expect, test } from './support/fixtures';

const VOICES = [
  ['Samantha', 'en-US'],
  ['Sinji', 'yue-HK'],
  ['Meijia', 'zh-TW'],
  ['Tingting', 'zh-CN'],
];

async function openSettings(page: Page) {
  await page.goto('/');
  await page.getByTestId('tab-settings').click();
}

/** Voices arrive as they do in browsers: some time after the page has loaded. */
const installVoices = (page: Page, voices = VOICES) =>
  page.evaluate((list) => {
    window.SpeechSynthesisUtterance = Object;
    speechSynthesis.speak = (utterance) => (window.lastUtterance = utterance).onstart();
    speechSynthesis.getVoices = () => list.map(([name, lang]) => ({ name, lang, voiceURI: name, localService: true }));
    speechSynthesis.dispatchEvent(new Event('voiceschanged'));
  }, voices);

test('acceptance 6: a preview plays and returns to idle; the switch and voice off survive a restart', async ({
  page,
}) => {
  await openSettings(page);
  await expect(page.getByTestId('voice-note')).toContainText(/No Chinese voice.*restart the browser/);
  await installVoices(page);
  await expect(page.getByTestId('voice-row')).toContainText(['Tingting', 'Meijia', 'Sinji']);

  const preview = page.getByTestId('voice-preview').nth(1);
  await preview.click();
  await expect(preview).toHaveAttribute('aria-busy', 'true');
  expect(await page.evaluate(() => window.lastUtterance.voice.name)).toBe('Meijia');
  await page.evaluate(() => window.lastUtterance.onend());
  await expect(preview).toHaveAttribute('aria-busy', 'false');
  await expect(page.getByText("Couldn't play")).toBeHidden();
  await expect(page.getByRole('radio', { name: 'Tingting' })).toBeChecked();

  await page.getByRole('radio', { name: 'Sinji' }).press('Space');
  await page.getByTestId('voice-off').check();
  await openSettings(page);
  await installVoices(page, [...VOICES, ...Array.from({ length: 400 }, (_, index) => [`Variant ${index}`, 'cmn'])]);
  await expect(page.getByTestId('voice-row')).toHaveCount(403);
  await expect(page.getByText('403 voices · Chosen: Sinji')).toBeVisible();
  await expect(page.getByTestId('voice-off')).toBeChecked();
});

test('the statement and the dates of the data can be read offline, in either language', async ({ page }) => {
  await openSettings(page);
  await expect(page.getByTestId('data-dates')).not.toContainText('Not loaded');
  await page.route(/\/(map|rotation|points)(\?|$)/, (route) => route.abort());
  await openSettings(page);
  await expect(page.getByTestId('independence-statement')).toHaveText(STATEMENT.full.en);
  await expect(page.getByTestId('data-dates')).toContainText(/Sample map.*\d{4}.*\d{4}/);
  await expect(page.getByTestId('settings')).toContainText('© OpenStreetMap contributors');

  await page.getByRole('radio', { name: '中文' }).click();
  await expect(page.getByTestId('independence-statement')).toHaveText(STATEMENT.full.zh);
  await expect(page.locator('html')).toHaveAttribute('lang', 'zh-CN');
});

/** Words that run off the screen or are cut across two lines. */
function brokenWords() {
  const texts = document.createTreeWalker(document.querySelector('[data-testid=settings]')!, NodeFilter.SHOW_TEXT);
  const broken: string[] = [];
  while (texts.nextNode()) {
    for (const { 0: word, index } of texts.currentNode.textContent!.matchAll(/\w+|\p{Script=Han}/gu)) {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      if (range.getClientRects().length > 1 || range.getBoundingClientRect().right > innerWidth) broken.push(word);
    }
  }
  return broken;
}

for (const [locale, colorScheme, title] of [
  ['en-US', 'light', 'Settings'],
  ['zh-CN', 'dark', '设置'],
] as const) {
  test.describe(`${locale}, ${colorScheme}`, () => {
    test.use({ locale, colorScheme, viewport: { width: 320, height: 640 } });

    test('Settings passes axe and holds together at 320 px with 200% text', async ({ page, context }) => {
      const devtools = await context.newCDPSession(page);
      await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
      await openSettings(page);
      await installVoices(page);
      await expect(page.getByTestId('voice-row')).toHaveCount(3);
      await expect(page.getByRole('heading', { name: title })).toHaveCSS('font-size', '44px');

      expect(await page.evaluate(brokenWords)).toEqual([]);
      await page.evaluate(axe.source);
      expect((await page.evaluate(() => window.axe.run())).violations).toEqual([]);
    });
  });
}
