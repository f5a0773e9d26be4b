import { expect } from '@playwright/test';

import { CORE_RHYTHM_IDS, RHYTHM_IDS } from '@/ecg/rhythmIds';

import { test } from './support/fixtures';
import { emulatePhone, expectAllInView, PHONES } from './support/phones';
import { getPaper } from './support/stripActions';
import {
  answerStrip,
  getButton,
  getText,
  openApp,
  pressButton,
  startSpeedRound,
} from './support/userActions';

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

    test("a wrong answer shows the strip and the chosen rhythm's example together", async ({
      page,
    }) => {
      await openApp(page, '/', (driver) =>
        driver.startSession({ mode: 'rhythm', questionPool: ['mobitzI', 'mobitzII'] }),
      );
      await pressButton(page, 'Resume quiz');

      await answerStrip(page, false);

      const strips = page.getByRole('img', { name: /^ECG strip/ });
      await expect(strips).toHaveCount(2);
      await expectAllInView(strips);
    });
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
