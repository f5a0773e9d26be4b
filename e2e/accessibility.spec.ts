import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { createGasSteps } from '@/quiz/gasSteps';

import { test } from './support/fixtures';
import { failOneQuiz, openRoute, ROUTES } from './support/routes';
import { readQuestion } from './support/savedState';
import {
  answerInterval,
  answerRate,
  answerSpeedStrip,
  answerStepCorrectly,
  answerStrip,
  endSessionEarly,
  getHeading,
  getText,
  openApp,
  pressButton,
  selectRhythm,
  startAbgQuiz,
  startMockExam,
  startMonitorWatch,
  startRateDrill,
  startSpeedRound,
} from './support/userActions';

// axe measures contrast as rendered, so no fade may be under way.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function expectNoViolations(page: Page, stateName: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    // Legacy mode omits the extra page that axe opens to merge results from iframes.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const failures = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`),
    );
    expect.soft(failures, `${stateName}, ${colorScheme}`).toEqual([]);
  }
}

async function expectAccessibleDialog(page: Page, buttonName: string | RegExp) {
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectNoViolations(page, `dialog of ${buttonName}`);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.describe('axe finds nothing in either theme', () => {
  for (const route of ROUTES) {
    test(route.file, async ({ page }) => {
      await openRoute(page, route);
      await expect(page.getByRole('heading', { level: 1 })).toHaveText([route.heading]);
      await expectNoViolations(page, route.file);
    });
  }

  test('first launch', async ({ page }) => {
    await page.goto('/');
    await expectNoViolations(page, 'disclaimer');
    await pressButton(page, 'I understand');
    await expectNoViolations(page, 'Practice with no attempts');
    await page.goto('/progress');
    await expectNoViolations(page, 'empty Progress');
    await page.goto('/misses');
    await expectNoViolations(page, 'empty Review Misses');
  });

  test('a second tab', async ({ page, context }) => {
    await openApp(page);
    await expect(getHeading(page, 'Read a strip')).toBeVisible();
    const secondTab = await context.newPage();
    await secondTab.goto('/');
    await expect(getHeading(secondTab, 'Marchout is open elsewhere')).toBeVisible();
    await expectNoViolations(secondTab, 'open elsewhere');
  });

  test('Rhythm Quiz', async ({ page }) => {
    await openApp(page);
    await pressButton(page, 'Start quiz');
    await page.getByRole('switch', { name: 'Calipers' }).click();
    await selectRhythm(page, false);
    await expectNoViolations(page, 'question with calipers');
    await expectAccessibleDialog(page, 'Learn');
    await answerStrip(page, false);
    await expectNoViolations(page, 'explanation');
  });

  test('step-by-step reading', async ({ page }) => {
    await openApp(page, '/learn', ({ getState }) =>
      getState().updateSettings({ isStripDescriptionOn: true }),
    );
    await pressButton(page, 'Step by step: Sinus rhythms');
    await expect(getText(page, /^Step 1 of/)).toBeVisible();
    await expectNoViolations(page, 'first step');
    await expectAccessibleDialog(page, 'Describe this strip');
  });

  test('Speed Round', async ({ page }) => {
    await openApp(page);
    await startSpeedRound(page);
    await answerSpeedStrip(page, true);
    await expectNoViolations(page, 'question');
  });

  test('Monitor Watch', async ({ page }) => {
    await openApp(page);
    await startMonitorWatch(page);
    await pressButton(page, 'Pause');
    await expectNoViolations(page, 'paused patient');
  });

  test('Mock Exam', async ({ page }) => {
    await openApp(page);
    await startMockExam(page);
    await selectRhythm(page, true);
    await page.getByRole('checkbox', { name: 'Flag question' }).click();
    await expectNoViolations(page, 'question');
    await expectAccessibleDialog(page, 'Quit');
    await pressButton(page, /^All questions/);
    await pressButton(page, 'Submit exam');
    await expectNoViolations(page, 'question grid with the warning about blanks');
    await pressButton(page, 'Submit anyway');
    await expectNoViolations(page, 'results');
  });

  test('Rate Drill', async ({ page }) => {
    await openApp(page);
    await startRateDrill(page, 'Six-second');
    await answerRate(page, 999);
    await expectNoViolations(page, 'invalid entry');
    await answerRate(page, 400);
    await expectNoViolations(page, 'feedback');
  });

  test('Interval Drill', async ({ page }) => {
    await openApp(page);
    await pressButton(page, /^Interval Drill/);
    await answerInterval(page, '16');
    await expectNoViolations(page, 'invalid entry');
    await answerInterval(page, '600');
    await expectNoViolations(page, 'feedback');
  });

  test('ABG Quiz', async ({ page }) => {
    await openApp(page);
    await startAbgQuiz(page);
    const steps = createGasSteps(await readQuestion(page));
    await expectNoViolations(page, 'first step');
    await expectAccessibleDialog(page, 'Learn');
    for (const step of steps.slice(0, -1)) await answerStepCorrectly(page, step);
    await expectNoViolations(page, 'last step');
    await answerStepCorrectly(page, steps.at(-1));
    await expectNoViolations(page, 'explanation');
    await endSessionEarly(page);
    await expectNoViolations(page, 'summary');
  });

  for (const [url, buttonName] of [
    ['/', /^Choose your strips/],
    ['/settings', /^Reset all progress/],
    ['/progress?part=history', /^Delete Rhythm Quiz/],
    ['/misses', /^Filter by rhythm/],
  ] as const) {
    test(`the dialog of ${url}`, async ({ page }) => {
      await openApp(page, url, failOneQuiz);
      await expectAccessibleDialog(page, buttonName);
    });
  }
});
