import { DEFAULT_PROFILE } from '@/progress/profile';
import { EMPTY_PROGRESS } from '@/progress/progress';
import { PROFILE_KEY } from '@/storage/storageKeys';
import { launchStore, relaunchStore, repeatResult } from '@test/standIns/storeDriver';

let app;
beforeEach(async () => {
  app = await launchStore();
});

test('the answer streak runs across sessions', () => {
  app.playSession({ mode: 'rhythm' }, [false, true, true]);
  app.playSession({ mode: 'speed' }, [true, false, true]);
  expect(app.getState().progress).toMatchObject({ bestStreak: 3, currentStreak: 1 });
});

test('interleaved sessions replay in answer order, even if the clock was set back', async () => {
  const dailyId = app.startSession({ mode: 'daily' });
  app.answerQuestions(dailyId, [true, true]);
  app.playSession({ mode: 'rhythm' }, [false]);
  app.clock.advanceBy(-3_600_000);
  app.answerQuestions(dailyId, [true, true, true]);
  const { progress } = (await relaunchStore(app)).getState();
  expect(progress).toMatchObject({ bestStreak: 3, currentStreak: 3 });
});

test('deleting a session restores the progress from before it', () => {
  app.playSession({ mode: 'speed' }, [true, false]);
  const progressBefore = app.getState().progress;
  const sessionId = app.playSession({ mode: 'speed' }, [...repeatResult(true, 10), false]);
  app.getState().deleteSession(sessionId);
  // Its streak break keeps one sequence number.
  const nextSequence = progressBefore.nextSequence + 1;
  expect(app.getState().progress).toEqual({ ...progressBefore, nextSequence });
});

describe('deleting a session between two runs of six', () => {
  const playRun = () => app.playSession({ mode: 'rhythm' }, repeatResult(true, 6));
  const playQuizWithMisses = () => app.playSession({ mode: 'rhythm' }, [true, false, false]);

  function deleteBetweenRuns(playDeletedSession) {
    playRun();
    const sessionId = playDeletedSession();
    playRun();
    app.getState().deleteSession(sessionId);
  }

  test('does not join them if it has a wrong naming', () => {
    deleteBetweenRuns(playQuizWithMisses);
    expect(app.getState().progress).toMatchObject({ bestStreak: 6, currentStreak: 6 });
  });

  test('earns no badge on the next wrong answer after a relaunch', async () => {
    deleteBetweenRuns(playQuizWithMisses);
    app = await relaunchStore(app);
    app.playSession({ mode: 'rhythm' }, [false]);
    expect(app.getState().badges).not.toHaveProperty('tenInARow');
  });

  test('does not join them if it is deleted before the second begins', async () => {
    playRun();
    app.getState().deleteSession(playQuizWithMisses());
    app = await relaunchStore(app);
    playRun();
    expect((await relaunchStore(app)).getState().progress.bestStreak).toBe(6);
  });

  test('does not join them if both are in one session', async () => {
    const roundId = app.startSession({ mode: 'speed' });
    app.answerQuestions(roundId, repeatResult(true, 6));
    app.getState().deleteSession(playQuizWithMisses());
    app.answerQuestions(roundId, repeatResult(true, 6));
    expect((await relaunchStore(app)).getState().progress.bestStreak).toBe(6);
  });

  test('does not join them if it was open around the first', () => {
    const dailyId = app.startSession({ mode: 'daily' });
    app.answerQuestions(dailyId, [true]);
    playRun();
    app.answerQuestions(dailyId, [false]);
    playRun();
    app.getState().deleteSession(dailyId);
    expect(app.getState().progress.bestStreak).toBe(6);
  });

  test.each([
    ['only right answers', { mode: 'speed' }, [true, true]],
    ['a wrong rate', { mode: 'rate', rateMethod: 'sixSecond' }, [false]],
    ['blank exam questions', { mode: 'mock' }, [true]],
  ])('leaves one run of twelve if it has %s', async (_, options, results) => {
    deleteBetweenRuns(() => app.playSession(options, results));
    expect((await relaunchStore(app)).getState().progress.bestStreak).toBe(12);
  });

  test('does not split a later run once the first is deleted too', async () => {
    for (const sessionId of [playRun(), playQuizWithMisses()])
      app.getState().deleteSession(sessionId);
    playRun();
    playRun();
    expect((await relaunchStore(app)).getState().progress.bestStreak).toBe(12);
  });

  test('is one write, which a kill cannot divide', async () => {
    playRun();
    const sessionId = playQuizWithMisses();
    await app.getState().flushWrites();
    const setItem = jest.spyOn(app.storage, 'setItem');
    app.getState().deleteSession(sessionId);
    await app.getState().flushWrites();
    expect(setItem).toHaveBeenCalledTimes(1);
  });
});

test('deleting a session keeps its badges and study day', async () => {
  app.getState().deleteSession(app.playSession({ mode: 'rhythm' }, repeatResult(true, 10)));
  const { history, badges, profile } = (await relaunchStore(app)).getState();
  expect(history.flat()).toEqual([]);
  expect(badges).toHaveProperty('perfectQuiz');
  expect(profile.studyDays).toEqual(['2027-01-07']);
});

test('settings and lessons read survive a relaunch', async () => {
  const settings = { stripDurationS: 10, isVibrationOn: false, theme: 'dark' };
  app.getState().updateSettings(settings);
  for (const lessonId of ['paper', 'svt', 'paper']) app.getState().markLessonRead(lessonId);
  const { profile } = (await relaunchStore(app)).getState();
  expect(profile).toMatchObject({ ...settings, lessonsRead: ['paper', 'svt'] });
});

test('Reset all clears everything except the disclaimer', async () => {
  const disclaimerAcceptedAtMs = app.clock.getNowMs();
  app.getState().acceptDisclaimer();
  app.getState().updateSettings({ theme: 'dark' });
  app.playSession({ mode: 'daily' }, repeatResult(false, 5));
  app.startSession({ mode: 'mock' });
  await app.getState().flushWrites();

  await app.getState().resetAll();

  for (const state of [app.getState(), (await relaunchStore(app)).getState()]) {
    expect(state).toMatchObject({ history: [], openSessions: [], progress: EMPTY_PROGRESS });
    expect(state.badges).toEqual({});
    expect(state.profile).toEqual({ ...DEFAULT_PROFILE, disclaimerAcceptedAtMs });
  }
  expect([...app.storage.items.keys()]).toEqual([PROFILE_KEY]);
});
