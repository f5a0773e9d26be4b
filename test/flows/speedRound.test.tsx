import { screen } from '@testing-library/react-native';

import { launchStore } from '@test/standIns/storeDriver';
import { launchApp } from '@test/support/launchApp';
import { getAnswerLabel } from '@test/support/savedSessions';
import { getDisplayedStrip, getFigure } from '@test/support/screenQueries';
import { pressButton } from '@test/support/userActions';

/** Starts a round for a learner whose best score is 2. */
async function startRound() {
  const driver = await launchStore();
  driver.playSession({ mode: 'speed' }, [true, true]);
  await driver.getState().flushWrites();
  const app = await launchApp(driver.dependencies);
  await pressButton(/Speed Round/);
  await pressButton('Start the clock');
  return app;
}

async function tapAnswers(results) {
  for (const isCorrect of results)
    await pressButton(getAnswerLabel({ stripKey: getDisplayedStrip() }, isCorrect));
}

describe('Acceptance check 5: Speed Round ends on time', () => {
  test('it ends at 60 s with its counts', async () => {
    const app = await startRound();
    await tapAnswers([true, false]);
    await app.advanceClock(59_999);
    expect(screen.getByRole('timer')).toHaveAccessibleName('0:01 left');

    await app.advanceClock(1);

    expect(screen.getByText('Time is up')).toBeVisible();
    expect(['Correct', 'Attempted', 'Best'].map(getFigure)).toEqual(['1', '2', '2']);
  });

  test('a higher score updates the best', async () => {
    const app = await startRound();
    await tapAnswers([true, true, true]);

    await app.advanceClock(60_000);

    expect(getFigure('New best')).toBe('3');
    await pressButton('Done');
    expect(screen.getByText('Best 3')).toBeVisible();
  });
});

test('a tap at 60.001 s does not count', async () => {
  const app = await startRound();
  await tapAnswers([true]);

  app.clock.advanceBy(60_001);
  await tapAnswers([true]);

  expect(getFigure('Attempted')).toBe('1');
});

test('taps are ignored for a second after a wrong answer', async () => {
  const app = await startRound();
  await tapAnswers([false, true]);
  expect(screen.getByText('0 correct')).toBeVisible();

  await app.advanceClock(1000);
  await tapAnswers([true]);

  expect(screen.getByText('1 correct')).toBeVisible();
});

test('a round with no answers still shows its result', async () => {
  const app = await startRound();

  await app.advanceClock(60_000);

  expect(screen.getByText('No answers')).toBeVisible();
});
