import { screen } from '@testing-library/react-native';

import { getRhythm } from '@/ecg/rhythmCatalog';
import { listRhythmIds } from '@/quiz/question';
import { repeatResult } from '@test/standIns/storeDriver';
import { launchOnSession } from '@test/support/launchAfterSessions';
import { launchApp } from '@test/support/launchApp';
import { chooseRhythms, pressButton, pressControl } from '@test/support/userActions';

test('a new install has the core fifteen on Textbook strips', async () => {
  await launchApp();

  expect(screen.getByText('Core 15 rhythms · Textbook strips')).toBeVisible();
});

test('a pick of one rhythm is not kept', async () => {
  await launchApp();
  await pressButton(/^Choose your strips/);
  await pressControl('radio', 'Your own pick');
  await pressControl('checkbox', 'Mobitz I');
  expect(screen.getByRole('button', { name: 'Pick two or more' })).toBeDisabled();

  await pressButton('Close');

  expect(screen.getByText('Core 15 rhythms · Textbook strips')).toBeVisible();
});

test('a chosen family supplies every strip of the quiz', async () => {
  const app = await launchApp();
  await chooseRhythms('Blocks family');

  await pressButton('Start quiz');

  const rhythmIds = listRhythmIds((await app.readSession()).pendingQuestions);
  expect(rhythmIds.map((id) => getRhythm(id).group)).toEqual(Array(10).fill('blocks'));
});

test('the chosen level outlasts a relaunch', async () => {
  const app = await launchApp();
  await pressButton(/^Choose your strips/);
  await pressControl('radio', 'Ward');
  await app.relaunch();

  await pressButton('Start quiz');

  expect((await app.readQuestion()).stripKey.level).toBe('ward');
});

test('a score of 90% suggests the step up', async () => {
  await launchOnSession((driver) =>
    driver.playSession({ mode: 'rhythm' }, [false, ...repeatResult(true, 9)]),
  );

  await pressButton('Step up to Ward strips');

  expect(screen.getByRole('radio', { name: 'Ward' })).toBeVisible();
});

test.each([
  ['80%', {}, 8],
  ['100% on a pair of rhythms', { questionPool: ['svt', 'pvc'] }, 10],
])('a score of %s suggests no step up', async (_, options, correctCount) => {
  const results = Array.from({ length: 10 }, (_, index) => index < correctCount);
  await launchOnSession((driver) => driver.playSession({ mode: 'rhythm', ...options }, results));

  expect(screen.getByText('Your answers')).toBeVisible();
  expect(screen.queryByText(/^Step up/)).toBeNull();
});
