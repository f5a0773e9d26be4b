import { expect, type Page } from '@playwright/test';

import type { StartOptions } from '@/state/appStoreState';
import { repeatResult } from '@test/standIns/storeDriver';

import { doubleTap, findTapPoint, sendTap } from './support/doubleTap';
import { test } from './support/fixtures';
import { failOneQuiz, ROUTES } from './support/routes';
import { getButton, getHeading, getText, openApp } from './support/userActions';

const GAPS_MS = [120, 200, 280];
const LONGEST_GAP_MS = 280;

test.use({
  allowsDoubleTaps: true,
  hasTouch: true,
  isMobile: true,
  contextOptions: { reducedMotion: 'reduce' },
});

async function openSession(page: Page, options: StartOptions, answerCount = 0) {
  let sessionId;
  await openApp(page, '/manifest.json', (driver) => {
    driver.clock.setNowMs(Date.now() - 60_000);
    sessionId = driver.startSession(options);
    driver.answerQuestions(sessionId, repeatResult(true, answerCount));
  });
  await page.goto(`/session/${sessionId}`);
}

test.describe('a double tap is one action on the way to a route and on its last button', () => {
  ROUTES.forEach(({ file, heading, startUrl, buttons = [] }, routeIndex) => {
    test(file, async ({ page }) => {
      const gapMs = GAPS_MS[routeIndex % GAPS_MS.length];
      await openApp(page, startUrl, failOneQuiz);

      for (const name of buttons) await doubleTap(getButton(page, name), gapMs);

      await expect(page.getByRole('heading', { level: 1 })).toHaveText([heading]);
      // "Describe this strip" takes no touch, and "Step forward" is meant to repeat.
      const touchButtons = page.getByRole('button', {
        disabled: false,
        name: /^(?!Describe|Step)/,
      });
      await doubleTap(touchButtons.last(), gapMs);
    });
  });
});

test.describe('the second tap', () => {
  test('on the question grid does not answer the question that it opens', async ({ page }) => {
    await openSession(page, { mode: 'mock' }, 20);
    await doubleTap(getButton(page, 'Finish'), LONGEST_GAP_MS);

    await doubleTap(getButton(page, /^Question 13,/), LONGEST_GAP_MS);

    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('on Finish does not submit the exam', async ({ page }) => {
    await openSession(page, { mode: 'mock' }, 20);

    await doubleTap(getButton(page, 'Finish'), LONGEST_GAP_MS);

    await expect(getButton(page, /^Question 13,/)).toBeVisible();
  });

  test('on a delete button does not confirm Delete session', async ({ page }) => {
    await openApp(page, '/progress?part=history', (driver) => {
      for (let index = 0; index < 8; index += 1) failOneQuiz(driver);
    });

    // The fourth row lies where the dialog's buttons appear.
    await doubleTap(getButton(page, /^Delete Rhythm Quiz/).nth(3), LONGEST_GAP_MS);

    await expect(getButton(page, 'Delete session')).toBeVisible();
  });

  test('on Reset does not confirm Reset everything on a tablet', async ({ page }) => {
    await page.setViewportSize({ width: 820, height: 1180 });
    await openApp(page, '/settings', failOneQuiz);

    await doubleTap(getButton(page, /^Reset all progress/), LONGEST_GAP_MS);

    await expect(getButton(page, 'Reset everything')).toBeVisible();
  });

  test('on ABG Quiz does not answer the first step', async ({ page }) => {
    await openApp(page, '/start/abg');

    await doubleTap(getButton(page, 'Start quiz'), LONGEST_GAP_MS);

    await expect(getText(page, /^Step 1 of/)).toBeVisible();
  });

  test("on Next does not skip a lesson's part", async ({ page }) => {
    await openApp(page, '/basics/waves');
    await getButton(page, 'Try it').press('Enter');
    await getButton(page, 'Show me').press('Enter');

    await doubleTap(getButton(page, /^Next/), LONGEST_GAP_MS);

    await expect(page.getByRole('radio').nth(1)).toBeChecked();
  });

  test('on Done does not open a tab', async ({ page }) => {
    await openSession(page, { mode: 'rhythm' }, 10);

    await doubleTap(getButton(page, 'Done'), LONGEST_GAP_MS);

    await expect(getHeading(page, 'Read a strip')).toBeVisible();
  });

  test('on a switch is ignored although the first blocked the thread', async ({ page }) => {
    await openApp(page, '/settings');
    const vibration = page.getByRole('switch', { name: 'Vibration' });
    await vibration.evaluate((element) =>
      element.addEventListener('click', () => {
        const endMs = performance.now() + 500;
        while (performance.now() < endMs);
      }),
    );

    await doubleTap(vibration, LONGEST_GAP_MS);

    await expect(vibration).not.toBeChecked();
  });
});

test.describe('nothing slows', () => {
  test('a quick tap elsewhere', async ({ page }) => {
    await openApp(page);
    const learnPoint = await findTapPoint(page.getByRole('tab', { name: 'Learn' }));
    const progressPoint = await findTapPoint(page.getByRole('tab', { name: 'Progress' }));

    const firstEndMs = await sendTap(page, learnPoint, Date.now());
    await sendTap(page, progressPoint, firstEndMs + 120);

    await expect(getHeading(page, 'Your progress')).toBeVisible();
  });

  test('a repeated digit', async ({ page }) => {
    await openSession(page, { mode: 'rate', rateMethod: 'sixSecond' });
    const point = await findTapPoint(getButton(page, '8'));

    const firstEndMs = await sendTap(page, point, Date.now());
    await sendTap(page, point, firstEndMs + 120);

    await expect(page.getByRole('textbox', { name: 'Heart rate' })).toHaveValue('88');
  });

  test('a repeated key', async ({ page }) => {
    await openApp(page, '/basics/waves');

    for (const name of ['Try it', 'Show me', /^Next/]) await getButton(page, name).press('Enter');

    await expect(page.getByRole('radio').nth(1)).toBeChecked();
  });
});
