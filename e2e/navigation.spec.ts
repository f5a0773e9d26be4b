import { readdirSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { openRoute, ROUTES } from './support/routes';
import { expectStripDrawn } from './support/stripImage';
import {
  answerStrips,
  getButton,
  getText,
  openApp,
  openTab,
  pressButton,
  selectRhythm,
  startMockExam,
} from './support/userActions';

function expectScreen(page: Page, heading: string | RegExp) {
  return expect(page.getByRole('heading', { level: 1 })).toHaveText([heading]);
}

test('ROUTES lists every route file', () => {
  const routeFiles = readdirSync('app', { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace(/\.tsx$/, '').replaceAll(path.sep, '/'));
  expect(ROUTES.map(({ file }) => file).sort()).toEqual(routeFiles.sort());
});

for (const route of ROUTES) {
  test(`${route.file} is restored by Back then Forward, and by a reload`, async ({ page }) => {
    await openRoute(page, route);
    await expectScreen(page, route.heading);
    const routeUrl = page.url();

    await page.goBack();
    await expect(page).not.toHaveURL(routeUrl);
    await page.goForward();
    await expectScreen(page, route.heading);

    await page.reload();
    await expectScreen(page, route.heading);
    await expect(page).toHaveURL(routeUrl);
  });
}

test.describe('browser Back', () => {
  test.beforeEach(({ page }) => openApp(page));

  test('returns from any tab to Practice', async ({ page }) => {
    await openTab(page, 'Learn');
    await openTab(page, 'Settings');
    await expect(page).toHaveURL('/settings');

    await page.goBack();

    await expectScreen(page, 'Read a strip');
  });

  test('leaves a quiz resumable on the same question', async ({ page }) => {
    await pressButton(page, 'Start quiz');
    await answerStrips(page, [true]);

    await page.goBack();
    await pressButton(page, 'Resume quiz');

    await expect(getText(page, '2 / 10')).toBeVisible();
  });

  test('skips the start screen of a Mock Exam, and keeps its answers', async ({ page }) => {
    await startMockExam(page);
    await page.getByRole('radio', { name: 'Asystole' }).click();

    await page.goBack();
    await pressButton(page, /^Mock Exam Resume/);

    await expect(page.getByRole('radio', { name: 'Asystole' })).toBeChecked();
  });

  test('returns to Practice after a reload mid-quiz', async ({ page }) => {
    await pressButton(page, 'Start quiz');
    await answerStrips(page, [true]);
    await page.reload();
    await expectScreen(page, 'Rhythm Quiz');
    // The router subscribes to popstate in an effect, after its first render has been painted.
    await expectStripDrawn(page);

    await page.goBack();

    await expect(getButton(page, 'Resume quiz')).toBeVisible();
  });
});

test("the app's Back button opens Practice from a deep link", async ({ page }) => {
  await openApp(page, '/rhythm/mobitzI');

  await pressButton(page, 'Back');

  await expectScreen(page, 'Read a strip');
});

test.describe('a link with a bad parameter', () => {
  const NOT_FOUND_URLS = [
    '/rhythm/unknown',
    '/rhythm/constructor',
    '/rhythm/%25',
    '/basics/__proto__',
    '/session/unknown',
    '/session/unknown/1',
    '/start/unknown',
    '/_sitemap',
  ];

  for (const url of NOT_FOUND_URLS) {
    test(`${url} offers a way to Practice`, async ({ page }) => {
      await openApp(page, url);
      await expectScreen(page, 'Nothing here');

      await pressButton(page, 'Go to Practice');

      await expectScreen(page, 'Read a strip');
    });
  }

  test('an answer number shows nothing unless that question is answered', async ({ page }) => {
    await openApp(page);
    await pressButton(page, 'Start quiz');
    await answerStrips(page, [true]);
    const sessionUrl = page.url();

    for (const answerNumber of ['0', '2', 'length']) {
      await page.goto(`${sessionUrl}/${answerNumber}`);
      await expectScreen(page, 'Nothing here');
    }
  });

  test('an answer number does not reveal the marking of an open Mock Exam', async ({ page }) => {
    await openApp(page);
    await startMockExam(page);
    await selectRhythm(page, false);

    await page.goto(`${page.url()}/1`);

    await expectScreen(page, 'Nothing here');
  });
});
