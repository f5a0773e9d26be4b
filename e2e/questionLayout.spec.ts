import { expect } from '@playwright/test';

import { createReadingSteps } from '@/ecg/findings/readingSteps';
import { generateStrip } from '@/ecg/generateStrip';
import { CORE_RHYTHM_IDS, RHYTHM_IDS } from '@/ecg/rhythmIds';
import { getStripKey } from '@/quiz/question';

import { test } from './support/fixtures';
import { emulatePhone, expectAllInView, PHONES } from './support/phones';
import { readQuestion } from './support/savedState';
import { getPaper, startQuiz } from './support/stripActions';
import {
  answerStepCorrectly,
  answerStrip,
  getButton,
  getText,
  openApp,
  pressButton,
  startSpeedRound,
} from './support/userActions';

const POOLS_BY_NAME_LENGTH = {
  short: ['mobitzI', 'mobitzII'],
  long: ['ventricularTachycardia', 'ventricularFibrillation'],
} as const;

for (const [phoneName, phone] of Object.entries(PHONES)) {
  test.describe(`on a ${phoneName} phone`, () => {
    test.beforeEach(({ page }) => emulatePhone(page, phone));

    for (const offeredRhythmIds of [CORE_RHYTHM_IDS, RHYTHM_IDS]) {
      test(`all ${offeredRhythmIds.length} answers are reached without scrolling`, async ({
        page,
      }) => {
        await openApp(page, '/', ({ getState }) => getState().updateSettings({ offeredRhythmIds }));
        await startSpeedRound(page);
        const answers = page.getByRole('group', { name: 'Name the rhythm' }).getByRole('button');
        const families = page.getByRole('radiogroup', { name: 'Rhythm family' }).getByRole('radio');
        await expectAllInView(getPaper(page));

        const names = new Set();
        for (const family of await families.all()) {
          await family.click();
          await expectAllInView(answers.last());
          for (const name of await answers.allTextContents()) names.add(name);
        }

        expect(names.size).toBe(offeredRhythmIds.length);
      });
    }

    for (const [nameLength, questionPool] of Object.entries(POOLS_BY_NAME_LENGTH)) {
      test(`a wrong answer with ${nameLength} names shows the strip and the example together`, async ({
        page,
      }) => {
        await openApp(page, '/', (driver) => driver.startSession({ mode: 'rhythm', questionPool }));
        await pressButton(page, 'Resume quiz');

        await answerStrip(page, false);

        const strips = page.getByRole('img', { name: /^ECG strip/ });
        await expect(strips).toHaveCount(2);
        await expectAllInView(strips);
      });
    }
  });
}

for (const phoneName of ['tall', 'small', 'narrow']) {
  test(`Practice shows every mode above the tab bar of a ${phoneName} phone`, async ({ page }) => {
    await emulatePhone(page, PHONES[phoneName]);
    await openApp(page);

    const lastTile = await getButton(page, /^ABG Quiz/).boundingBox();
    const tabBar = await page.getByRole('tablist').boundingBox();

    expect(lastTile.y + lastTile.height).toBeLessThanOrEqual(tabBar.y);
  });
}

test('Step by step hides no answer under the main action', async ({ page }) => {
  await emulatePhone(page, PHONES.tall);
  await openApp(page, '/', (driver) => driver.startSession({ mode: 'rhythm', isStepByStep: true }));
  await pressButton(page, 'Resume quiz');
  const strip = generateStrip(getStripKey(await readQuestion(page)));

  for (const step of createReadingSteps(strip, 'ms', CORE_RHYTHM_IDS)) {
    await answerStepCorrectly(page, step);
  }

  await expectAllInView(page.getByRole('radio'));
});

test("the Learn sheet's last family shares its row on a narrow phone", async ({ page }) => {
  await emulatePhone(page, PHONES.narrow);
  await startQuiz(page, ({ getState }) =>
    getState().updateSettings({ offeredRhythmIds: RHYTHM_IDS }),
  );

  await pressButton(page, 'Learn');

  const lastChips = page.getByRole('dialog').getByRole('radio', { name: /Blocks|Paced/ });
  await expect(lastChips).toHaveCount(2);
  const [blocksY, pacedY] = await lastChips.evaluateAll((chips) =>
    chips.map((chip) => chip.getBoundingClientRect().y),
  );
  expect(pacedY).toBe(blocksY);
});

test.describe('a quiz on a phone with a notch', () => {
  test.beforeEach(async ({ page }) => {
    await emulatePhone(page, PHONES.tall);
    await openApp(page);
    await pressButton(page, 'Start quiz');
  });

  test('shows the strip and all fifteen answers at once', async ({ page }) => {
    const answers = page.getByRole('radiogroup', { name: 'Name the rhythm' }).getByRole('radio');

    await expect(answers).toHaveCount(15);
    await expectAllInView(answers.or(getPaper(page)));
  });

  test('keeps the header and the main action inside the safe area', async ({ page }) => {
    const { height, insets } = PHONES.tall;

    const quitBox = await getButton(page, 'Quit').boundingBox();
    const checkBox = await getButton(page, 'Check answer').boundingBox();

    expect(quitBox.y).toBeGreaterThanOrEqual(insets.top);
    expect(checkBox.y + checkBox.height).toBeLessThanOrEqual(height - insets.bottom);
  });

  test('keeps the strip in view while the explanation scrolls', async ({ page }) => {
    await answerStrip(page, false);

    await getText(page, 'Common look-alike').scrollIntoViewIfNeeded();

    await expectAllInView(getPaper(page).first());
  });
});
