import { expect, type Page } from '@playwright/test';

import { generateStrip } from '@/ecg/generateStrip';

import { test } from './support/fixtures';
import { convertToXs, measureByDragging, readBeat } from './support/intervalActions';
import { emulatePhone, expectAllInView, PHONES } from './support/phones';
import { dragMouse, getPaper } from './support/stripActions';
import {
  answerInterval,
  getButton,
  getHeading,
  getText,
  openApp,
  pressButton,
} from './support/userActions';

test.use({ deviceScaleFactor: 2, hasTouch: true });

async function startDrill(page: Page, settings = {}) {
  await openApp(page, '/', ({ getState }) => getState().updateSettings(settings));
  await pressButton(page, /^Interval Drill/);
  await getButton(page, 'Nudge left').click({ trial: true });
}

test('a whole drill is answered by dragging, with no scrolling', async ({ page }) => {
  await startDrill(page);

  for (let index = 0; index < 15; index += 1) {
    await measureByDragging(page);
    await pressButton(page, 'Check answer');
    await expect(page.getByRole('alert')).toContainText('Correct');
    await pressButton(page, /^(Measure the|Next strip|See results)/);
  }

  await expect(getHeading(page, 'All correct')).toBeVisible();
});

test('a PR dragged to the end of the QRS is told which end was off', async ({ page }) => {
  await startDrill(page, { offeredRhythmIds: ['normalSinus', 'firstDegreeBlock'] });
  const { beat, interval } = await readBeat(page);
  const [fromX, toX] = await convertToXs(page, [interval.fromMs, beat.qrs.endMs]);

  await dragMouse(page, fromX, toX);
  await pressButton(page, 'Check answer');

  await expect(page.getByRole('alert')).toContainText('too long');
  await expect(getText(page, /^You stopped late, at the end of the QRS\./)).toBeVisible();
});

for (const [phoneName, phone] of Object.entries(PHONES)) {
  test(`the question and its feedback fit a ${phoneName} phone`, async ({ page }) => {
    await emulatePhone(page, phone);
    await startDrill(page, { offeredRhythmIds: ['normalSinus', 'firstDegreeBlock'] });
    await expectAllInView(
      getPaper(page).or(page.getByRole('checkbox')).or(getButton(page, 'Decimal point')),
    );

    await answerInterval(page, '0,60');

    await expectAllInView(getText(page, /first movement of the QRS|leaves the baseline/));
  });
}

test("a beat near the strip's end opens in view on a landscape phone", async ({ page }) => {
  await emulatePhone(page, PHONES.landscape);
  await openApp(page, '/', (driver) => {
    let peakMs = 0;
    while (peakMs < 5200) {
      const [{ stripKey, beatIndex }] = driver.getSession(
        driver.startSession({ mode: 'interval' }),
      ).pendingQuestions;
      ({ peakMs } = generateStrip(stripKey).beats[beatIndex]);
    }
  });

  await pressButton(page, /^Interval Drill/);
  await getButton(page, 'Nudge left').click({ trial: true });

  await expectAllInView(getText(page, 'This beat'));
});
