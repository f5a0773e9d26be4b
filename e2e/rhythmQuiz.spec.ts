import { expect } from '@playwright/test';

import { getRhythm } from '@/ecg/rhythmCatalog';
import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';

import { test } from './support/fixtures';
import { readQuestion, readSession } from './support/savedState';
import { hashStripPixels } from './support/stripImage';
import {
  answerStrips,
  getButton,
  getText,
  openApp,
  openTab,
  pressButton,
} from './support/userActions';

test('Acceptance check 2: Rhythm Quiz summary', async ({ page }) => {
  const results = [true, true, false, true, true, false, true, true, false, true];
  await openApp(page);
  await pressButton(page, 'Start quiz');
  const { pendingQuestions: questions } = await readSession(page);

  await answerStrips(page, results);

  await expect(getButton(page, /^\d+\. /)).toHaveText(
    results.map((isCorrect) => (isCorrect ? /Correct/ : /Wrong/)),
  );
  await expect(getText(page, '70%')).toBeVisible();

  await pressButton(page, 'Done');
  await openTab(page, 'Progress');

  for (const { id, name } of CORE_RHYTHM_IDS.map(getRhythm)) {
    const rhythmResults = results.filter((_, index) => questions[index].stripKey.rhythmId === id);
    const counts = `${rhythmResults.filter(Boolean).length} of ${rhythmResults.length}`;
    const expectedText = rhythmResults.length === 0 ? 'Not tried' : `${counts} in all`;
    await expect(getButton(page, new RegExp(`^${name}\\. .*${expectedText}`))).toBeVisible();
  }
});

test('Acceptance check 3: Strips are new', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Start quiz');
  const firstQuestion = await readQuestion(page);
  const firstHash = await hashStripPixels(page);
  await pressButton(page, 'Quit');

  await pressButton(page, 'Start quiz');

  expect((await readQuestion(page)).stripKey.seed).not.toBe(firstQuestion.stripKey.seed);
  expect(await hashStripPixels(page)).not.toBe(firstHash);
});
