import { screen } from '@testing-library/react-native';

import { getRhythm } from '@/ecg/rhythmCatalog';
import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';
import * as historyModule from '@/progress/history';
import { launchAfterSessions } from '@test/support/launchAfterSessions';
import { launchApp } from '@test/support/launchApp';
import { getFigure } from '@test/support/screenQueries';
import {
  answerStrips,
  chooseRhythms,
  endSessionEarly,
  openTab,
  pressButton,
} from '@test/support/userActions';

function getRhythmRow(name: string) {
  return screen.getByRole('button', { name });
}

test('Acceptance check 2: Rhythm Quiz summary', async () => {
  const app = await launchApp();
  await pressButton('Start quiz');
  const results = [true, true, true, true, false, true, false, true, true, false];
  const { pendingQuestions } = await app.readSession();

  await answerStrips(app, results);
  expect(screen.getAllByRole('button', { name: /^\d+\. / })).toHaveLength(10);

  await pressButton('Done');
  await openTab('Progress');
  expect(['Accuracy', 'Best streak', 'Day streak'].map(getFigure)).toEqual(['70%', '4', '1']);
  for (const { id, name } of CORE_RHYTHM_IDS.map(getRhythm)) {
    const rhythmResults = results.filter(
      (_, index) => pendingQuestions[index].stripKey.rhythmId === id,
    );
    const counts = `${rhythmResults.filter(Boolean).length} of ${rhythmResults.length}`;
    const expectedText = name + (rhythmResults.length > 0 ? counts : 'Not tried');
    expect(getRhythmRow(name)).toHaveTextContent(expectedText, { exact: false });
  }
});

/** Quizzes two rhythms until sinus bradycardia has been missed `missCount` times. */
async function missSinusBradycardia(app, missCount: number) {
  let remainingCount = missCount;
  while (remainingCount > 0) {
    await app.relaunch();
    await pressButton(/^(Start|Resume) quiz$/);
    for (const {
      stripKey: { rhythmId },
    } of (await app.readSession()).pendingQuestions) {
      await answerStrips(app, [rhythmId !== 'sinusBradycardia']);
      if (rhythmId === 'sinusBradycardia') remainingCount -= 1;
      if (remainingCount === 0) break;
    }
  }
  await app.relaunch();
}

test('Acceptance check 10: Weak Areas unlock', async () => {
  const app = await launchApp();
  await chooseRhythms('Sinus bradycardia', 'Asystole');
  await missSinusBradycardia(app, 4);
  expect(screen.getByRole('button', { name: 'Weak Areas' })).toBeDisabled();

  await missSinusBradycardia(app, 1);

  await openTab('Progress');
  expect(getRhythmRow('Sinus bradycardia')).toHaveTextContent(/Weak0 of 5/);
  await openTab('Practice');
  await pressButton('Weak Areas');
  const { pendingQuestions } = await app.readSession();
  expect(pendingQuestions.map(({ stripKey }) => stripKey.rhythmId)).toEqual(
    Array(10).fill('sinusBradycardia'),
  );
});

describe('Progress', () => {
  test('starts with no attempts and fourteen locked badges', async () => {
    await launchApp({ url: '/progress' });

    expect(screen.getByText('No attempts yet')).toBeVisible();
    expect(screen.getAllByText(/^Locked · 0 of/)).toHaveLength(14);
  });

  test('dates an earned badge, and says how far off a locked one is', async () => {
    await launchAfterSessions('/progress', (driver) =>
      driver.playSession({ mode: 'daily' }, [true, true, true, false, true]),
    );

    expect(screen.getByText('Earned 7 Jan 2027')).toBeVisible();
    expect(screen.getByText('Locked · 3 of 25')).toBeVisible();
  });

  test('"Drill the pair" quizzes only the two confused rhythms', async () => {
    let miss;
    const app = await launchAfterSessions('/progress', (driver) => {
      [miss] = driver.getSession(driver.playSession({ mode: 'rhythm' }, [false])).attempts;
    });

    await pressButton(new RegExp(`^Drill the pair: .*${getRhythm(miss.stripKey.rhythmId).name}`));

    const { pendingQuestions } = await app.readSession();
    expect(new Set(pendingQuestions.map(({ stripKey }) => stripKey.rhythmId))).toEqual(
      new Set([miss.stripKey.rhythmId, miss.chosen]),
    );
  });

  test('does not scan the history while a quiz covers it', async () => {
    const app = await launchApp({ url: '/progress' });
    await pressButton('Start quiz');
    const listCountedSessions = jest.spyOn(historyModule, 'listCountedSessions');

    await answerStrips(app, [true, false]);
    await endSessionEarly();
    expect(listCountedSessions).not.toHaveBeenCalled();

    await pressButton('Done');
    expect(listCountedSessions).toHaveBeenCalledTimes(1);
  });
});

test('a summary announces a new badge', async () => {
  const app = await launchApp();
  await pressButton('Start quiz');

  await answerStrips(app, Array(10).fill(true));

  expect(screen.getByRole('heading', { name: 'New badges' })).toBeVisible();
  expect(screen.getByText('Clean sheet')).toBeVisible();
});

describe('session history', () => {
  const launchWithTwoSessions = () =>
    launchAfterSessions('/progress', (driver) => {
      driver.playSession({ mode: 'rhythm' }, [true, true]);
      driver.playSession({ mode: 'speed' }, [false, false]);
    });

  test('opens a session to its answers', async () => {
    await launchWithTwoSessions();

    await pressButton('Speed Round');

    expect(screen.getAllByText(/^Wrong. You chose/)).toHaveLength(2);
  });

  test('deletes a session for good after confirmation, and recalculates', async () => {
    const app = await launchWithTwoSessions();

    await pressButton(/^Delete Speed Round/);
    await pressButton('Delete session');
    expect(getFigure('Accuracy')).toBe('100%');

    await app.relaunch({ url: '/progress' });
    expect(screen.getByRole('button', { name: /^Delete/ })).toHaveAccessibleName(/Rhythm Quiz/);
  });

  test('keeps a session when its deletion is cancelled', async () => {
    await launchWithTwoSessions();

    await pressButton(/^Delete Speed Round/);
    await pressButton('Cancel');

    expect(getFigure('Accuracy')).toBe('50%');
  });
});
