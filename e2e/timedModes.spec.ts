import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import {
  answerSpeedStrip,
  getButton,
  getHeading,
  getText,
  openApp,
  pressButton,
  selectRhythm,
  startMockExam,
  startSpeedRound,
} from './support/userActions';

const START_MS = Date.UTC(2027, 2, 1, 12);
const MINUTE_MS = 60_000;

// The wall clock stands still between calls to setFixedTime, while timers keep running.
test.beforeEach(({ page }) => page.clock.setFixedTime(START_MS));

test.describe('Acceptance check 5: Speed Round ends on time', () => {
  test('the round ends at 60 s with a count', async ({ page }) => {
    await openApp(page);
    await startSpeedRound(page);
    await answerSpeedStrip(page, true);
    await page.clock.setFixedTime(START_MS + MINUTE_MS - 1);
    await expect(page.getByRole('timer')).toHaveText('0:01');
    await answerSpeedStrip(page, false);

    await page.clock.setFixedTime(START_MS + MINUTE_MS);

    await expect(getHeading(page, 'Time is up')).toBeVisible();
    await expect(page.getByRole('main')).toContainText(/1\s*Correct\s*2\s*Attempted/);
  });

  for (const { correctCount, expectedBest } of [
    { correctCount: 1, expectedBest: 2 },
    { correctCount: 3, expectedBest: 3 },
  ]) {
    test(`a score of ${correctCount} makes a best of 2 read ${expectedBest}`, async ({ page }) => {
      await openApp(page, '/', (driver) => driver.playSession({ mode: 'speed' }, [true, true]));
      await startSpeedRound(page);
      for (let index = 0; index < correctCount; index += 1) await answerSpeedStrip(page, true);

      await page.clock.setFixedTime(START_MS + MINUTE_MS);
      await pressButton(page, 'Done');

      await expect(getButton(page, /^Speed Round/)).toContainText(`Best ${expectedBest}`);
    });
  }
});

/** Answers the first five questions of a new exam, leaves the app, and returns the exam's URL. */
async function leaveExamAfterFiveAnswers(page: Page) {
  await openApp(page);
  await startMockExam(page);
  for (let index = 0; index < 5; index += 1) {
    await selectRhythm(page, true);
    await pressButton(page, 'Next');
  }
  const examUrl = page.url();
  await page.goto('about:blank');
  return examUrl;
}

test('Acceptance check 6: Mock Exam time-out', async ({ page }) => {
  const examUrl = await leaveExamAfterFiveAnswers(page);

  await page.clock.setFixedTime(START_MS + 15 * MINUTE_MS);
  await page.goto(examUrl);

  await expect(getHeading(page, 'Not passed')).toBeVisible();
  await expect(getButton(page, /^\d+\. .*Correct/)).toHaveCount(5);
  await expect(getButton(page, /^\d+\. .*Not answered/)).toHaveCount(15);
  await expect(page.getByRole('main')).toContainText(/25%\s*Score/);
});

test('a Mock Exam reopened at minute 3 resumes with 12 minutes left', async ({ page }) => {
  await leaveExamAfterFiveAnswers(page);

  await page.clock.setFixedTime(START_MS + 3 * MINUTE_MS);
  await page.goto('/');
  await pressButton(page, /^Mock Exam Resume/);

  await expect(page.getByRole('timer')).toHaveText('12:00');
  await expect(getText(page, '6 / 20')).toBeVisible();
});
