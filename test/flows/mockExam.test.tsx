import { screen } from '@testing-library/react-native';

import { changeAppState } from '@test/support/changeAppState';
import { launchApp } from '@test/support/launchApp';
import { getFigure } from '@test/support/screenQueries';
import { pressButton, pressControl, selectRhythm } from '@test/support/userActions';

const MINUTE_MS = 60_000;

let app;
beforeEach(async () => {
  app = await launchApp();
  await pressButton(/Mock Exam/);
  await pressButton('Start exam');
});

async function draftAnswers(results) {
  for (const isCorrect of results) {
    await selectRhythm(app, isCorrect);
    await pressButton('Next');
  }
}

test('Acceptance check 6: Mock Exam time-out', async () => {
  await draftAnswers([true, true, true, true, true]);

  await changeAppState('background');
  app.clock.advanceBy(15 * MINUTE_MS);
  await changeAppState('active');

  expect(screen.getByText(/^Time ran out with 15 questions blank\./)).toBeVisible();
  expect(getFigure('Score')).toBe('25%');
  expect(screen.getAllByText('Not answered')).toHaveLength(15);
});

test('an answer gives no feedback', async () => {
  await selectRhythm(app, false);

  expect(screen.queryByText(/Wrong|Correct|This is/)).toBeNull();
  expect(app.haptics.verdicts).toEqual([]);
});

test('the grid shows which questions are answered, flagged and blank', async () => {
  await draftAnswers([true]);
  await pressControl('checkbox', 'Flag question');
  await pressButton('Skip');

  await pressButton(/^All questions/);

  for (const name of ['Question 1, answered', 'Question 2, blank, flagged', 'Question 3, blank']) {
    expect(screen.getByRole('button', { name })).toBeVisible();
  }
});

test('an answer reached from the grid can be changed', async () => {
  await draftAnswers([false, false]);
  await pressButton(/^All questions/);
  await pressButton('Question 1, answered');

  await selectRhythm(app, true);

  await pressButton(/^All questions/);
  await pressButton('Submit exam');
  await pressButton('Submit anyway');
  expect(getFigure('Score')).toBe('5%');
});

test('submitting with blanks warns first, and offers the first blank', async () => {
  await pressButton('Skip');
  await draftAnswers([true]);
  await pressButton(/^All questions/);

  await pressButton('Submit exam');

  expect(screen.getByText(/^19 questions have no answer/)).toBeVisible();
  await pressButton('Keep going');
  expect(screen.getByText('1 / 20')).toBeVisible();
});

test('submitting a full paper asks first', async () => {
  await draftAnswers(Array(19).fill(true));
  await selectRhythm(app, true);
  await pressButton('Finish');

  await pressButton('Submit exam');
  expect((await app.readSession()).state).toBe('inProgress');

  await pressButton('Submit and mark');
  expect(getFigure('Score')).toBe('100%');
});

test('quitting asks first, then discards the exam', async () => {
  await draftAnswers([false]);
  await pressButton('Quit');
  expect((await app.readSession()).state).toBe('inProgress');

  await pressButton('End it now');

  expect(screen.getByText('Read a strip')).toBeVisible();
  expect(screen.getByRole('button', { name: /Review Misses/ })).toBeDisabled();
});

test('killed at minute 3, it resumes on the same question with 12 minutes left', async () => {
  await draftAnswers([true, false]);

  await app.relaunch({ afterMs: 3 * MINUTE_MS });
  await pressButton(/Mock Exam/);

  expect(screen.getByRole('timer')).toHaveAccessibleName('12:00 left');
  expect(screen.getByText('3 / 20')).toBeVisible();
});

test('reopened at minute 20, it is already marked, with lethal misses called out', async () => {
  await draftAnswers([true, false]);

  await app.relaunch({ url: app.getPathname(), afterMs: 20 * MINUTE_MS });

  expect(getFigure('Score')).toBe('5%');
  expect(screen.getByText(/under the pass mark, and you missed \d+ lethal rhythms/)).toBeVisible();
});
