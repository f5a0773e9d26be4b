import { expect, type Page } from '@playwright/test';

import { SCHEME_COLORS } from '@/design/colors';

import { MAX_FIRST_SCREEN_BYTES, measureFirstScreenBytes } from './support/firstScreenSize';
import { test } from './support/fixtures';
import { getHeading, openApp, pressButton } from './support/userActions';

function convertHexToRgb(hexColor: string) {
  const channels = hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16));
  return `rgb(${channels.join(', ')})`;
}

function omitScripts(page: Page) {
  return page.route('**/*.js', (route) => route.fulfill({ contentType: 'text/javascript' }));
}

test('the first screen loads under 1.5 MB compressed', async ({ page }) => {
  expect(await measureFirstScreenBytes(page)).toBeLessThan(MAX_FIRST_SCREEN_BYTES);
});

test.describe('before the bundle runs', () => {
  test.beforeEach(({ page }) => omitScripts(page));

  for (const [theme, systemScheme, expectedScheme] of [
    ['system', 'light', 'light'],
    ['system', 'dark', 'dark'],
    ['dark', 'light', 'dark'],
    ['light', 'dark', 'light'],
  ] as const) {
    test(`the ${theme} theme on a ${systemScheme} system is ${expectedScheme}`, async ({
      page,
    }) => {
      await page.emulateMedia({ colorScheme: systemScheme });

      await openApp(page, '/', ({ getState }) => getState().updateSettings({ theme }));

      const pageColor = convertHexToRgb(SCHEME_COLORS[expectedScheme].page);
      await expect(page.locator('html')).toHaveCSS('background-color', pageColor);
    });
  }

  test("the browser's toolbar has the page color of each scheme", async ({ page }) => {
    await page.goto('/');

    for (const [scheme, colors] of Object.entries(SCHEME_COLORS)) {
      const meta = page.locator(`meta[name="theme-color"][media*="${scheme}"]`);
      await expect(meta).toHaveAttribute('content', colors.page);
    }
  });
});

test('the first tap requests persistent storage', async ({ page }) => {
  await page.addInitScript(() => {
    window.persistCallCount = 0;
    navigator.storage.persist = async () => Boolean((window.persistCallCount += 1));
  });
  await page.goto('/');

  await pressButton(page, 'I understand');
  await pressButton(page, 'Start quiz');

  expect(await page.evaluate(() => window.persistCallCount)).toBe(1);
});

test('Chromium finds the app installable', async ({ playwright, launchOptions }) => {
  // Chromium installs nothing from the incognito contexts that other tests use.
  const context = await playwright.chromium.launchPersistentContext('', launchOptions);
  const page = await context.newPage();
  await page.goto('/');
  await expect(getHeading(page, 'For education only')).toBeVisible();

  const devTools = await context.newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  const { errors: manifestErrors } = await devTools.send('Page.getAppManifest');
  await context.close();

  expect([...installabilityErrors, ...manifestErrors]).toEqual([]);
});
