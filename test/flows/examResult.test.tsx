import { screen } from '@testing-library/react-native';

import { DEFAULT_PROFILE } from '@/progress/profile';
import { listRhythmIds } from '@/quiz/question';
import { createExamOptions } from '@/quiz/sessionConfig';
import { launchOnSession } from '@test/support/launchAfterSessions';
import { launchApp } from '@test/support/launchApp';
import { getFigure } from '@test/support/screenQueries';
import { pressButton, pressControl, selectRhythm } from '@test/support/userActions';

const HOUR_MS = 3_600_000;

/** Opens the result of an exam whose only misses are the first strips of `missedIds`. */
function launchOnResult(missedIds) {
  return launchOnSession((driver) => {
    const sessionId = driver.startSession(createExamOptions(DEFAULT_PROFILE));
    const rhythmIds = listRhythmIds(driver.getSession(sessionId).pendingQuestions);
    const missedIndexes = missedIds.map((rhythmId) => rhythmIds.indexOf(rhythmId));
    driver.answerQuestions(
      sessionId,
      rhythmIds.map((_, index) => !missedIndexes.includes(index)),
    );
    driver.endSession(sessionId);
    return sessionId;
  });
}

describe('the start page', () => {
  test('starts the Resuscitation exam on Ward strips, with Learn closed', async () => {
    const app = await launchApp({ url: '/start/mock' });
    await pressControl('radio', 'Resuscitation');

    await pressButton('Start exam');

    expect((await app.readQuestion()).stripKey.level).toBe('ward');
    expect(screen.getByRole('timer')).toHaveAccessibleName('10:00 left');
    expect(screen.queryByRole('button', { name: 'Learn' })).toBeNull();
  });

  test('saves the chosen rules with the exam', async () => {
    const app = await launchApp({ url: '/start/mock' });
    await pressButton('Exam rules');
    await pressControl('radio', '90%');
    await pressControl('switch', 'Lethal rule');
    await pressControl('switch', 'Time and a half');
    await app.relaunch({ url: '/start/mock' });

    await pressButton('Start exam');

    expect((await app.readSession()).config).toMatchObject({
      timeLimitMs: 1_350_000,
      exam: { passPercent: 90, hasLethalRule: false },
    });
  });

  test("shows each exam's own best score", async () => {
    const app = await launchOnResult(['svt']);
    await app.relaunch({ url: '/start/mock' });
    expect(getFigure('Best')).toBe('95%');

    await pressControl('radio', 'Telemetry');

    expect(screen.queryByText('Best')).toBeNull();
  });
});

describe('the result', () => {
  test('is a pass at the pass mark', async () => {
    await launchOnResult(['svt', 'pvc', 'mobitzI']);

    expect(screen.getByText('Passed')).toBeVisible();
    expect(getFigure('Score')).toBe('85%');
  });

  test('is not a pass at 95% with VF missed', async () => {
    await launchOnResult(['ventricularFibrillation']);

    expect(screen.getByText('Not passed')).toBeVisible();
    expect(screen.getByText(/but every lethal rhythm must be right/)).toBeVisible();
  });

  test('lists a lethal miss first', async () => {
    await launchOnResult(['svt', 'pvc', 'asystole', 'mobitzI']);

    expect(screen.getAllByRole('button', { name: /^\d+\. / })[0]).toHaveTextContent(
      /Asystole.*Lethal/,
    );
  });

  test('keeps its verdict in History', async () => {
    const app = await launchOnResult(['ventricularFibrillation']);

    await app.relaunch({ url: '/progress?part=history' });

    expect(screen.getByText(/^19 of 20 right, not passed/)).toBeVisible();
  });

  test("counts the Telemetry exam's ten measurements", async () => {
    await launchOnSession((driver) =>
      driver.playSession(
        createExamOptions({ ...DEFAULT_PROFILE, examId: 'telemetry' }),
        Array(33).fill(true),
      ),
    );

    expect(getFigure('Score')).toBe('83%');
    expect(screen.getByText('Your score is under the pass mark.')).toBeVisible();
  });

  test('states the time used', async () => {
    await launchOnResult([]);

    expect(screen.getByText('0:40 of 15:00')).toBeVisible();
  });

  test('practises the missed rhythms, and returns', async () => {
    const app = await launchOnResult(['svt', 'pvc']);

    await pressButton('Practise these');
    expect((await app.readSession()).config.questionPool).toEqual(['svt', 'pvc']);

    await pressButton('Quit');
    expect(screen.getByText('Passed')).toBeVisible();
  });
});

describe('a timed-out exam', () => {
  async function sitUntilTimeout(sitExam) {
    const app = await launchApp({ url: '/start/mock' });
    await pressButton('Start exam');
    await sitExam(app);
    await app.relaunch({ url: app.getPathname(), afterMs: HOUR_MS });
  }

  test('says that Learn was used', async () => {
    await sitUntilTimeout(async (app) => {
      await selectRhythm(app, true);
      await pressButton('Learn');
    });

    expect(screen.getByText('Learn was used')).toBeVisible();
  });

  test('lists the flagged question a second time', async () => {
    await sitUntilTimeout(async (app) => {
      await selectRhythm(app, true);
      await pressControl('checkbox', 'Flag question');
    });

    expect(screen.getByText('What you flagged')).toBeVisible();
    expect(screen.getAllByText(/^1\. /)).toHaveLength(2);
  });

  test('says that an all-blank paper was not saved', async () => {
    await sitUntilTimeout(() => pressButton('Skip'));

    expect(screen.getByText('This exam was not saved')).toBeVisible();
  });
});
