import { screen, userEvent, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DURATION_MS } from '@/design/metrics';

import { advanceTimers, type TestApp } from './launchApp';
import { getAnswerLabel } from './savedSessions';

/** Presses a control, then waits so that the next press is not taken as a double tap. */
export async function pressControl(role: string, name: string | RegExp, scope = screen) {
  await userEvent.press(scope.getByRole(role, { name }));
  await advanceTimers(DURATION_MS.doubleTap);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

/** Selects the right answer or its look-alike, without checking it. */
export async function selectRhythm(app: TestApp, isCorrect: boolean) {
  const name = getAnswerLabel(await app.readQuestion(), isCorrect);
  await pressControl('radio', name, within(screen.getByLabelText('Name the rhythm')));
}

/** Names the current strip and stays on its explanation. */
export async function answerStrip(app: TestApp, isCorrect: boolean) {
  await selectRhythm(app, isCorrect);
  await pressButton('Check answer');
}

/** Names one strip for each of `results`, and leaves each explanation. */
export async function answerStrips(app: TestApp, results: readonly boolean[]) {
  for (const isCorrect of results) {
    await answerStrip(app, isCorrect);
    await pressButton(/^(Next strip|See results)$/);
  }
}

/** Ends the session on screen, which has at least one answer. */
export async function endSessionEarly() {
  await pressButton('Quit');
  await pressButton('End it now');
}

/** From Practice, makes the named rhythms the learner's own pick. */
export async function chooseRhythms(...names: string[]) {
  await pressButton(/^Choose your strips/);
  await pressControl('radio', 'Your own pick');
  for (const name of names) await pressControl('checkbox', name);
  await pressButton('Done');
}
