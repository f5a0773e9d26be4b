import { sumRhythmStats } from '@/progress/rhythmStats';
import { getPercent, getScore } from '@/quiz/score';
import { launchStore, relaunchStore, repeatResult } from '@test/standIns/storeDriver';

const MINUTE_MS = 60_000;

let app;
let sessionId;
let startMs;

async function startMode(mode) {
  app = await launchStore();
  startMs = app.clock.getNowMs();
  sessionId = app.startSession({ mode });
}

function refreshAt(elapsedMs) {
  app.clock.setNowMs(startMs + elapsedMs);
  app.getState().refreshClock();
}

const getRemainingMs = () => app.getSession(sessionId).deadlineAtMs - app.getState().getNowMs();

describe('Speed Round', () => {
  beforeEach(() => startMode('speed'));

  test('an answer at 59.999 s counts', () => {
    app.answerQuestions(sessionId, [true], 59_999);
    expect(app.getSession(sessionId).attempts).toHaveLength(1);
  });

  test('an answer at 60.001 s does not count, and ends the round at its deadline', () => {
    app.answerQuestions(sessionId, [true], 60_001);
    expect(app.getSession(sessionId)).toMatchObject({
      attempts: [],
      state: 'timedOut',
      endedAtMs: startMs + MINUTE_MS,
    });
  });

  test('a wrong answer locks input for one second', () => {
    app.answerQuestion(sessionId, false);
    expect(app.getSession(sessionId).lockedUntilMs).toBe(startMs + 1000);
    app.answerQuestions(sessionId, [true], 999);
    expect(app.getSession(sessionId).attempts).toHaveLength(1);
    app.answerQuestions(sessionId, [true], 1);
    expect(app.getSession(sessionId).attempts).toHaveLength(2);
  });

  test('a tick before the deadline notifies no subscriber', () => {
    const listener = jest.fn();
    app.store.subscribe(listener);
    refreshAt(59_999);
    expect(listener).not.toHaveBeenCalled();
  });

  test('the round ends once', () => {
    app.answerQuestions(sessionId, [true]);
    refreshAt(MINUTE_MS);
    const endedState = app.getState();
    refreshAt(2 * MINUTE_MS);
    app.getState().quitSession(sessionId);
    expect(app.getState()).toBe(endedState);
  });

  test('a clock set back 20 s during a lock leaves the lock as long as it was', () => {
    refreshAt(30_000);
    app.answerQuestion(sessionId, false);
    refreshAt(10_000);
    app.answerQuestions(sessionId, [true], 999);
    expect(app.getSession(sessionId).attempts).toHaveLength(1);
    app.answerQuestions(sessionId, [true], 1);
    expect(app.getSession(sessionId).attempts).toHaveLength(2);
  });

  test('an empty round shows its result but is not kept', () => {
    refreshAt(MINUTE_MS);
    expect(app.getSession(sessionId).state).toBe('timedOut');
    expect(app.getState().history.flat()).toEqual([]);
    expect(app.getState().profile.studyDays).toEqual([]);
  });

  test('a time-out found days later earns the study day of its deadline', async () => {
    app.answerQuestions(sessionId, [true]);
    app.clock.advanceBy(3 * 24 * 60 * MINUTE_MS);
    expect((await relaunchStore(app)).getState().profile.studyDays).toEqual(['2027-01-07']);
  });

  test('only a higher score replaces the best', () => {
    app.playSession({ mode: 'speed' }, [true, true]);
    const bestId = app.playSession({ mode: 'speed' }, [true, false, true, true]);
    app.playSession({ mode: 'speed' }, [true, true, true]);
    expect(app.getState().progress).toMatchObject({
      bestScores: { speed: 3 },
      bestSessionIds: { speed: bestId },
    });
  });
});

describe('Mock Exam', () => {
  beforeEach(() => startMode('mock'));

  test('drafts change no progress and give no vibration', () => {
    const { progress, badges } = app.getState();
    app.answerQuestions(sessionId, [...repeatResult(true, 19), false]);
    expect(app.getState().progress).toBe(progress);
    expect(app.getState().badges).toBe(badges);
    expect(app.haptics.verdicts).toEqual([]);
  });

  test('a changed answer is the one marked', () => {
    app.answerQuestions(sessionId, [false, true]);
    app.getState().jumpToQuestion(sessionId, 0);
    app.answerQuestion(sessionId, true);
    app.getState().submitExam(sessionId);
    const score = getScore(app.getSession(sessionId).attempts);
    expect(score).toEqual({ correctCount: 2, attemptCount: 20 });
  });

  test("a question's time is the sum of its visits", () => {
    app.answerQuestions(sessionId, [false], 5000);
    app.clock.advanceBy(20_000);
    app.getState().jumpToQuestion(sessionId, 0);
    app.answerQuestions(sessionId, [true], 3000);
    app.getState().submitExam(sessionId);
    expect(app.getSession(sessionId).attempts[0].answeredMs).toBe(8000);
  });

  test.each([-1, 20, 1.5])('a jump to index %d is ignored', (targetIndex) => {
    app.getState().jumpToQuestion(sessionId, targetIndex);
    expect(app.getSession(sessionId).questionIndex).toBe(0);
  });

  test('a blank is a miss, but touches neither rhythm stats nor the streak', () => {
    app.answerQuestions(sessionId, repeatResult(true, 5));
    app.getState().submitExam(sessionId);
    const { progress } = app.getState();
    expect(progress).toMatchObject({ openMissCount: 15, currentStreak: 5 });
    expect(sumRhythmStats(progress.rhythmStats).attemptCount).toBe(5);
  });

  test('quitting discards the drafts', () => {
    app.answerQuestions(sessionId, [true, false]);
    app.getState().quitSession(sessionId);
    expect(app.getState().history.flat()).toEqual([]);
  });

  test('a time-out with every question blank makes no misses', () => {
    refreshAt(15 * MINUTE_MS);
    expect(app.getSession(sessionId).attempts).toHaveLength(20);
    expect(app.getState().progress.openMissCount).toBe(0);
  });

  test('killed at minute 3, it resumes with its deadline, drafts and flags', async () => {
    app.answerQuestions(sessionId, [true, false]);
    app.getState().toggleFlag(sessionId, 2);
    app.clock.setNowMs(startMs + 3 * MINUTE_MS);
    const relaunched = await relaunchStore(app);
    const session = relaunched.getSession(relaunched.startSession({ mode: 'mock' }));
    expect(session).toEqual(app.getSession(sessionId));
    expect(session.deadlineAtMs - app.clock.getNowMs()).toBe(12 * MINUTE_MS);
    expect(session.drafts[2].isFlagged).toBe(true);
  });

  test('starting an exam replaces an open one that has no answers', () => {
    refreshAt(3 * MINUTE_MS);
    const session = app.getSession(app.startSession({ mode: 'mock' }));
    expect(session.deadlineAtMs - app.clock.getNowMs()).toBe(15 * MINUTE_MS);
    expect(app.getState().openSessions).toEqual([session]);
  });

  test('reopened at minute 20, it is already marked', async () => {
    app.answerQuestions(sessionId, repeatResult(true, 5));
    app.clock.setNowMs(startMs + 20 * MINUTE_MS);
    const session = (await relaunchStore(app)).getSession(sessionId);
    expect(session).toMatchObject({ state: 'timedOut', endedAtMs: startMs + 15 * MINUTE_MS });
    expect(getPercent(getScore(session.attempts))).toBe(25);
  });
});

describe('a clock set back 30 s into an exam', () => {
  const EXPECTED_REMAINING_MS = 14.5 * MINUTE_MS;

  beforeEach(async () => {
    await startMode('mock');
    app.answerQuestions(sessionId, [true]);
    refreshAt(30_000);
  });

  test.each([10_000, MINUTE_MS])('by %i ms leaves the time that was left', (rollbackMs) => {
    refreshAt(30_000 - rollbackMs);
    expect(app.getSession(sessionId).state).toBe('inProgress');
    expect(getRemainingMs()).toBe(EXPECTED_REMAINING_MS);
  });

  test('adds nothing to the countdown before the next refresh', () => {
    app.clock.advanceBy(-MINUTE_MS);
    expect(getRemainingMs()).toBe(EXPECTED_REMAINING_MS);
  });

  test('while the app is closed leaves the time that was left', async () => {
    await app.getState().flushWrites();
    app.clock.advanceBy(-MINUTE_MS);
    app = await launchStore(app.dependencies);
    expect(app.getSession(sessionId).state).toBe('inProgress');
    expect(getRemainingMs()).toBe(EXPECTED_REMAINING_MS);
  });

  test('to 1970 is followed once, and survives a relaunch', async () => {
    refreshAt(-startMs);
    app = await relaunchStore(app);
    expect(getRemainingMs()).toBe(EXPECTED_REMAINING_MS);
  });

  test('still lets the exam time out', () => {
    refreshAt(-30_000);
    refreshAt(-30_000 + EXPECTED_REMAINING_MS);
    expect(app.getSession(sessionId).state).toBe('timedOut');
  });
});
