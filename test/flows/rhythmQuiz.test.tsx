import { act, screen, userEvent, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getRhythm } from '@/ecg/rhythmCatalog';
import { launchApp } from '@test/support/launchApp';
import {
  answerStrips,
  endSessionEarly,
  pressButton,
  pressControl,
  selectRhythm,
} from '@test/support/userActions';

async function startQuiz() {
  const app = await launchApp();
  await pressButton('Start quiz');
  return app;
}

function getAnswerOptions() {
  return within(screen.getByLabelText('Name the rhythm')).getAllByRole('radio');
}

test('a question offers all fifteen rhythms', async () => {
  await startQuiz();

  expect(getAnswerOptions()).toHaveLength(15);
});

test('Check answer is disabled until a rhythm is selected', async () => {
  const app = await startQuiz();
  expect(screen.getByRole('button', { name: 'Check answer' })).toBeDisabled();

  await selectRhythm(app, true);

  expect(screen.getByRole('button', { name: 'Check answer' })).toBeEnabled();
});

test('the group filter narrows the answers for one question only', async () => {
  await startQuiz();
  await pressControl('radio', 'Blocks');
  expect(getAnswerOptions()).toHaveLength(4);

  await pressControl('radio', 'Mobitz I');
  await pressButton('Check answer');
  await pressButton('Next strip');

  expect(getAnswerOptions()).toHaveLength(15);
});

test('opening another family clears a selection that it hides', async () => {
  await startQuiz();
  await pressControl('radio', 'SVT');

  await pressControl('radio', 'Blocks');

  expect(screen.getByRole('button', { name: 'Check answer' })).toBeDisabled();
});

test('the next question starts with no rhythm selected', async () => {
  const app = await startQuiz();

  await answerStrips(app, [true]);

  expect(screen.getByRole('button', { name: 'Check answer' })).toBeDisabled();
});

test('a double tap on Check answer does not skip the explanation', async () => {
  const app = await startQuiz();
  await selectRhythm(app, true);

  await userEvent.press(screen.getByRole('button', { name: 'Check answer' }));
  await userEvent.press(screen.getByRole('button', { name: 'Next strip' }));

  expect(screen.getByText(/^This is /)).toBeVisible();
});

test('a quiz resumes on the same strip after a kill', async () => {
  const app = await startQuiz();
  await answerStrips(app, [true, false]);
  const question = await app.readQuestion();

  await app.relaunch();
  await pressButton('Resume quiz');

  expect(screen.getByText('3 / 10')).toBeVisible();
  expect(await app.readQuestion()).toEqual(question);
});

test('Back leaves a quiz resumable', async () => {
  await startQuiz();

  act(() => router.back());

  expect(screen.getByRole('button', { name: 'Resume quiz' })).toBeVisible();
});

test('quitting before any answer returns to Practice', async () => {
  await startQuiz();

  await pressButton('Quit');

  expect(screen.getByRole('button', { name: 'Start quiz' })).toBeVisible();
});

test('an answer reopens from the summary and pages to the next', async () => {
  const app = await startQuiz();
  await answerStrips(app, [false, true]);
  const { attempts } = await app.readSession();
  await endSessionEarly();

  await pressButton(/^1\. /);
  expect(
    screen.getByText(`This is ${getRhythm(attempts[0].stripKey.rhythmId).nameInSentence}`),
  ).toBeVisible();

  await pressButton('Next answer');
  expect(
    screen.getByText(`This is ${getRhythm(attempts[1].stripKey.rhythmId).nameInSentence}`),
  ).toBeVisible();
});
