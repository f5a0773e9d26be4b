import { expect } from '@playwright/test';

import { createAbgSteps } from '@/abg/abgSteps';
import { formatOutcome } from '@/abg/gasWording';

import { test } from './support/fixtures';
import { readQuestion } from './support/savedState';
import {
  answerStepCorrectly,
  getHeading,
  getText,
  openApp,
  pressButton,
} from './support/userActions';

test('Acceptance check 8: ABG step gating', async ({ page }) => {
  await openApp(page);
  await pressButton(page, /^ABG Quiz/);
  const { abgCase } = await readQuestion(page);
  const steps = createAbgSteps(abgCase);

  for (const [stepIndex, step] of steps.entries()) {
    await expect(page.getByRole('heading', { level: 2 })).toHaveText([step.prompt]);
    await expect(page.getByRole('group', { name: /, locked$/ })).toHaveCount(3 - stepIndex);
    await answerStepCorrectly(page, step);
  }

  await expect(getText(page, 'Correct at every step')).toBeVisible();
  await expect(getHeading(page, formatOutcome(abgCase))).toBeVisible();
});
