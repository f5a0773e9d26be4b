import { expect } from '@playwright/test';

import { DEFAULT_PROFILE } from '@/progress/profile';
import { createExamOptions } from '@/quiz/sessionConfig';
import { repeatResult } from '@test/standIns/storeDriver';

import { test } from './support/fixtures';
import { measureByDragging } from './support/intervalActions';
import { emulatePhone, PHONES } from './support/phones';
import {
  getButton,
  getHeading,
  getText,
  openApp,
  pressButton,
  selectRhythm,
} from './support/userActions';

test.use({ deviceScaleFactor: 2, hasTouch: true });

test('the Telemetry exam is passed with its measurements dragged', async ({ page }) => {
  await openApp(page, '/', (driver) => {
    driver.clock.setNowMs(Date.now());
    const options = createExamOptions({ ...DEFAULT_PROFILE, examId: 'telemetry' });
    driver.answerQuestions(driver.startSession(options), repeatResult(true, 29));
  });
  await pressButton(page, /^Mock Exam/);
  await selectRhythm(page, true);

  for (let index = 0; index < 10; index += 1) {
    await pressButton(page, 'Next');
    await getButton(page, 'Nudge left').click({ trial: true });
    await measureByDragging(page);
  }
  for (const name of ['Finish', 'Submit exam', 'Submit and mark']) await pressButton(page, name);

  await expect(getHeading(page, 'Passed')).toBeVisible();
  await expect(getText(page, 'What you missed')).toHaveCount(0);
});

test('the start page keeps two perfect scores on one line of a narrow phone', async ({ page }) => {
  await emulatePhone(page, PHONES.narrow);
  await openApp(page, '/start/mock', (driver) =>
    driver.playSession({ mode: 'mock' }, repeatResult(true, 20)),
  );

  const firstBox = await getText(page, 'Time limit').boundingBox();
  const lastBox = await getText(page, 'Last').boundingBox();

  expect(lastBox.y).toBe(firstBox.y);
});
