import { expect, type Page } from '@playwright/test';

import { SCHEME_COLORS } from '@/design/colors';

import { MAX_FIRST_SCREEN_BYTES, measureFirstScreenBytes } from './support/firstScreenSize';
import { test } from './support/fixtures';
import { failOneQuiz } from './support/routes';
import { getHeading, openApp, pressButton } from './support/userActions';

function convertHexToRgb(hexColor: string) {
  const channels = hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16));
  return `rgb(${channels.join(', ')})`;
}

function omitScripts(page: Page) {
  return page.route('**/*.js', (route) => route.fulfill({ contentType: 'text/javascript' }));
}

test('the first screen loads under 1 MB compressed', async ({ page }) => {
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
      await page.unroute('**/*.js');
      await openApp(page, '/', ({ getState }) => getState().updateSettings({ theme }));
      await pressButton(page, 'Start quiz');
      await omitScripts(page);

      await page.goto('/');

      const pageColor = convertHexToRgb(SCHEME_COLORS[expectedScheme].page);
      await expect(page.locator('html')).toHaveCSS('background-color', pageColor);
    });
  }

  test('the page says that it is loading', async ({ page }) => {
    await page.goto('/');

    await expect(page.getByText('Loading Marchout…')).toBeInViewport();
  });

  test("the browser's toolbar has the page color of each scheme", async ({ page }) => {
    await page.goto('/');

    for (const [scheme, colors] of Object.entries(SCHEME_COLORS)) {
      const meta = page.locator(`meta[name="theme-color"][media*="${scheme}"]`);
      await expect(meta).toHaveAttribute('content', colors.page);
    }
  });
});

test("the theme follows the system's while routes are rendering", async ({ page }) => {
  await openApp(page);
  await page.getByRole('tablist').evaluate((tabList) => {
    const { port1, port2 } = new MessageChannel();
    // Polls between frames, so that a route renders after the change and before its event.
    port1.onmessage = () => {
      if (!matchMedia('(prefers-color-scheme: dark)').matches) port2.postMessage(null);
      else tabList.children[1].click();
    };
    port2.postMessage(null);
  });

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('on plain http the page says that it needs https', async ({ page }) => {
  // The test server's loopback address is a secure context, so this removes what http lacks.
  await page.addInitScript(() => {
    Object.defineProperty(window, 'isSecureContext', { value: false });
    for (const name of ['locks', 'serviceWorker', 'storage']) delete Navigator.prototype[name];
  });

  await page.goto('/');

  await expect(page.getByText(/starts with https:/)).toBeVisible();
});

test('the exported icon font has every badge icon', async ({ page }) => {
  await openApp(page, '/progress?part=badges', failOneQuiz);
  const icons = page.getByText(/^[\ue000-\uf8ff]$/).filter({ visible: true });
  await icons.first().waitFor();

  // An icon is one em wide, and the box that replaces a missing one is narrower.
  const widths = await icons.evaluateAll((elements) => {
    const context = document.createElement('canvas').getContext('2d');
    context.font = '100px ionicons';
    return elements.map(({ textContent }) => Math.round(context.measureText(textContent).width));
  });

  expect(new Set(widths)).toEqual(new Set([100]));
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
