import { screen } from '@testing-library/react-native';

import { createReadingSteps } from '@/ecg/findings/readingSteps';
import { generateStrip } from '@/ecg/generateStrip';
import { launchStore } from '@test/standIns/storeDriver';
import { launchApp } from '@test/support/launchApp';
import { pickOption } from '@test/support/stepOptions';
import { answerStrip, pressButton } from '@test/support/userActions';

async function startReading() {
  const driver = await launchStore();
  const sessionId = driver.startSession({ mode: 'rhythm', stage: 'sinus', isStepByStep: true });
  await driver.getState().flushWrites();
  const app = await launchApp({ ...driver.dependencies, url: `/session/${sessionId}` });
  const { stripKey } = await app.readQuestion();
  return {
    app,
    steps: createReadingSteps(generateStrip(stripKey), 'ms', []),
  };
}

async function answerSteps(steps, isCorrect) {
  for (const step of steps) {
    await pressButton(pickOption(step, isCorrect).label);
  }
}

test('the rhythm can be named only after the fifth step', async () => {
  const { steps } = await startReading();
  await answerSteps(steps.slice(0, 4), true);
  expect(screen.queryByRole('radio', { name: 'Normal sinus' })).toBeNull();

  await answerSteps(steps.slice(4), true);

  expect(screen.getByRole('radio', { name: 'Normal sinus' })).toBeVisible();
});

test('a wrong step shows its reason and unlocks the next', async () => {
  const { steps } = await startReading();

  await answerSteps(steps.slice(0, 1), false);

  expect(screen.getByText(steps[0].reason)).toBeVisible();
  expect(screen.getByText(steps[1].prompt)).toBeVisible();
});

test('a step is marked on the strip once it is answered', async () => {
  const { steps } = await startReading();
  await answerSteps(steps.slice(0, 2), true);
  expect(screen.queryAllByText('P', { includeHiddenElements: true })).toEqual([]);

  await answerSteps(steps.slice(2, 3), true);

  expect(screen.queryAllByText('P', { includeHiddenElements: true })).not.toEqual([]);
});

test('only the naming is saved as an attempt', async () => {
  const { app, steps } = await startReading();

  await answerSteps(steps, false);
  await answerStrip(app, true);

  expect((await app.readSession()).attempts).toMatchObject([{ kind: 'strip', isCorrect: true }]);
});
