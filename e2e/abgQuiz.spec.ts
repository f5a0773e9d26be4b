import { expect } from '@playwright/test';

import { createAbgSteps } from '@/abg/abgSteps';
import { formatOutcome } from '@/abg/gasWording';
import { createGasSteps } from '@/quiz/gasSteps';

import { test } from './support/fixtures';
import { emulatePhone, expectAllInView, PHONES } from './support/phones';
import { readQuestion } from './support/savedState';
import {
  answerStepCorrectly,
  getButton,
  getHeading,
  getText,
  openApp,
  pressButton,
  startAbgQuiz,
} from './support/userActions';

test('Acceptance check 8: ABG step gating', async ({ page }) => {
  await openApp(page);
  await startAbgQuiz(page);
  const { abgCase } = await readQuestion(page);
  const steps = createAbgSteps(abgCase, 'mmHg');

  for (const [stepIndex, step] of steps.entries()) {
    await expect(page.getByRole('heading', { level: 2 })).toHaveText([step.prompt]);
    await expect(page.getByRole('group', { name: /, locked$/ })).toHaveCount(3 - stepIndex);
    await answerStepCorrectly(page, step);
  }

  await expect(getText(page, 'Correct at every step')).toBeVisible();
  await expect(getHeading(page, formatOutcome(abgCase))).toBeVisible();
});

test('an advanced set keeps its values and every option in view on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openApp(page);
  await startAbgQuiz(page, /^Advanced ABG/);
  const chloride = page.getByRole('group', { name: /^Cl⁻ \d+ mEq/ });

  for (let caseIndex = 0; caseIndex < 5; caseIndex++) {
    for (const step of createGasSteps(await readQuestion(page))) {
      const lastLabel = step.axes ? step.axes[1].labels.at(-1) : step.options.at(-1).label;
      await expect(getButton(page, lastLabel)).toBeInViewport({ ratio: 1 });
      await answerStepCorrectly(page, step);
    }
    await getHeading(page, 'Acid-base map').scrollIntoViewIfNeeded();
    await expect(chloride).toBeInViewport({ ratio: 1 });
    await pressButton(page, /^(Next case|See results)$/);
  }

  await expect(getHeading(page, 'By step')).toBeVisible();
});

test('a quick case shows all twelve answers on every phone', async ({ page }) => {
  await openApp(page);
  await startAbgQuiz(page, /^Quick ABG/);

  for (const phone of Object.values(PHONES)) {
    await emulatePhone(page, phone);
    await expectAllInView(getButton(page, /^(Respiratory acidosis|Metabolic alkalosis): Full$/));
  }
});
