import { screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/calendar/localDate';
import { getRhythm } from '@/ecg/rhythmCatalog';
import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';
import * as historyModule from '@/progress/history';
import { listMisses } from '@/progress/misses';
import { GAS_SESSION_OPTIONS } from '@/quiz/sessionConfig';
import { repeatResult } from '@test/standIns/storeDriver';
import { launchAfterSessions } from '@test/support/launchAfterSessions';
import { launchApp } from '@test/support/launchApp';
import { nameRhythm } from '@test/support/nameRhythm';
import { getFigure } from '@test/support/screenQueries';
import {
  answerStrips,
  chooseRhythms,
  endSessionEarly,
  openTab,
  pressButton,
  pressControl,
} from '@test/support/userActions';

const HISTORY_URL = '/progress?part=history';

function openPart(name: string) {
  return pressControl('radio', name);
}

function getRhythmRow(name: string) {
  return screen.getByRole('button', { name: new RegExp(`^${name}\\. `) });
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
    const expectedText = rhythmResults.length > 0 ? `${counts} · Due` : 'Not tried';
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
  expect(getRhythmRow('Sinus bradycardia')).toHaveTextContent(/Weak0%.*0 of 5/);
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
    await openPart('Badges');
    expect(screen.getAllByText(/^Locked · 0 of/)).toHaveLength(14);
  });

  test('dates an earned badge, and says how far off a locked one is', async () => {
    await launchAfterSessions('/progress?part=badges', (driver) =>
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

    await pressButton(/^Drill the pair/);

    const { pendingQuestions } = await app.readSession();
    expect(new Set(pendingQuestions.map(({ stripKey }) => stripKey.rhythmId))).toEqual(
      new Set([miss.stripKey.rhythmId, miss.chosen]),
    );
  });

  test('does not scan the history while a quiz covers it', async () => {
    const app = await launchApp({ url: HISTORY_URL });
    await pressButton('Start quiz');
    const listSessionGroups = jest.spyOn(historyModule, 'listSessionGroups');

    await answerStrips(app, [true, false]);
    await endSessionEarly();
    expect(listSessionGroups).not.toHaveBeenCalled();

    await pressButton('Done');
    expect(listSessionGroups).toHaveBeenCalledTimes(1);
  });
});

describe("a rhythm's row", () => {
  test('shows the last ten that set the weak flag, beside the total', async () => {
    await launchAfterSessions('/progress', (driver) =>
      nameRhythm(driver, 'mobitzII', [...repeatResult(true, 16), ...repeatResult(false, 4)]),
    );

    expect(getRhythmRow('Mobitz II')).toHaveTextContent(/Weak60%.*16 of 20 · Due in 2 days/);
  });

  test('opens to its confusions, and a drill on them', async () => {
    const app = await launchAfterSessions('/progress', (driver) =>
      nameRhythm(driver, 'mobitzII', [false, false]),
    );

    await pressButton(/^Mobitz II\. /);
    expect(screen.getByText('Mixed up, either way round, with Mobitz I (twice).')).toBeVisible();
    await pressButton('Drill it');

    expect((await app.readSession()).config.questionPool).toEqual(['mobitzI', 'mobitzII']);
  });

  test("is paused for a wider rhythm outside the learner's set", async () => {
    await launchAfterSessions('/progress', (driver) => nameRhythm(driver, 'pac', [true]));

    expect(getRhythmRow(getRhythm('pac').name)).toHaveTextContent(/Paused/);
  });
});

describe('the plots', () => {
  beforeEach(() =>
    launchAfterSessions('/progress', (driver) => {
      driver.playSession({ mode: 'mock' }, repeatResult(true, 20));
      driver.clock.advanceBy(MS_PER_DAY);
      const sessionId = driver.startSession({ mode: 'mock' });
      driver.answerQuestions(sessionId, [true, true, true, false], 7500);
      driver.endSession(sessionId);
    }),
  );

  test.each([
    ['Accuracy', '100% on 7 Jan; 75% today'],
    ['Answer time', '2.0 s on 7 Jan; 7.5 s today'],
    ['Exams', '100% (passed) on 7 Jan; 15% (under the 85% pass mark) today'],
  ])('give %s in words', async (plotName, expectedText) => {
    await pressControl('radio', plotName);

    expect(screen.getByLabelText(expectedText)).toBeVisible();
  });
});

test('Skills scores each rate method, interval and gas step', async () => {
  await launchAfterSessions('/progress?part=skills', (driver) => {
    driver.playSession({ mode: 'rate', rateMethod: 'largeBoxes' }, [true, true, false]);
    driver.playSession({ mode: 'interval' }, [false]);
    driver.playSession({ mode: 'abg' }, [true, false]);
  });

  expect(screen.getByText('2 of 3')).toBeVisible();
  expect(screen.getByText('0 of 1')).toBeVisible();
  expect(screen.getAllByText('1 of 2')).toHaveLength(4);
});

test('Progress opens on the gases of a learner who has read nothing else', async () => {
  await launchAfterSessions('/progress', (driver) => {
    driver.playSession(GAS_SESSION_OPTIONS.abg, [true]);
    driver.playSession(GAS_SESSION_OPTIONS.quickAbg, [false]);
    driver.playSession(GAS_SESSION_OPTIONS.advancedAbg, [true]);
  });

  expect(screen.getByText('3 gases read')).toBeVisible();
  expect(screen.getAllByRole('heading')[1]).toHaveTextContent('Blood gases');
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
    launchAfterSessions(HISTORY_URL, (driver) => {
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
    await openPart('Rhythms');
    expect(getFigure('Accuracy')).toBe('100%');

    await app.relaunch({ url: HISTORY_URL });
    expect(screen.getByRole('button', { name: /^Delete/ })).toHaveAccessibleName(/Rhythm Quiz/);
  });

  test('keeps a session when its deletion is cancelled', async () => {
    await launchWithTwoSessions();

    await pressButton(/^Delete Speed Round/);
    await pressButton('Cancel');

    await openPart('Rhythms');
    expect(getFigure('Accuracy')).toBe('50%');
  });

  describe("a day's single retries", () => {
    beforeEach(() =>
      launchAfterSessions(HISTORY_URL, (driver) => {
        driver.playSession({ mode: 'rhythm' }, repeatResult(false, 3));
        listMisses(driver.getState().history, 'open').forEach((miss, index) =>
          driver.playSession({ mode: 'review', misses: [miss] }, [index > 0]),
        );
      }),
    );

    test('share one row, which lists each', async () => {
      expect(screen.getAllByText('Review Misses')).toHaveLength(1);
      await pressButton(/2 of 3 right, single retries/);

      await pressButton(/Wrong. You chose/);

      expect(screen.getByRole('heading', { name: 'Answer 1' })).toBeVisible();
    });

    test('are deleted together', async () => {
      await pressButton(/^Delete 3 single retries/);
      await pressButton('Delete retries');

      expect(screen.getByRole('button', { name: /^Delete/ })).toHaveAccessibleName(/Rhythm Quiz/);
    });
  });
});
