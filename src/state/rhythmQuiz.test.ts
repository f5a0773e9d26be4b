import { listWeakRhythms, sumRhythmStats } from '@/progress/rhythmStats';
import { listRhythmIds } from '@/quiz/question';
import { getQuestion } from '@/quiz/session';
import { launchStore, relaunchStore, repeatResult } from '@test/standIns/storeDriver';

const PAIR = ['mobitzI', 'mobitzII'];

let app;
beforeEach(async () => {
  app = await launchStore();
});

const getRhythmIds = (sessionId) =>
  app.getSession(sessionId).pendingQuestions.map(({ stripKey }) => stripKey.rhythmId);

describe('answering', () => {
  let sessionId;
  beforeEach(() => {
    sessionId = app.startSession({ mode: 'rhythm' });
  });

  test('the tenth answer completes the session and earns a study day', () => {
    app.answerQuestions(sessionId, repeatResult(true, 9));
    expect(app.getSession(sessionId).state).toBe('inProgress');
    app.answerQuestion(sessionId, false);
    expect(app.getSession(sessionId).state).toBe('completed');
    expect(app.getState().profile.studyDays).toEqual(['2027-01-07']);
  });

  test('a double tap on an answer is one attempt', () => {
    app.getState().answerQuestion(sessionId, 0, { kind: 'strip', chosen: 'svt' });
    app.getState().answerQuestion(sessionId, 0, { kind: 'strip', chosen: 'pvc' });
    expect(app.getSession(sessionId).attempts).toMatchObject([{ chosen: 'svt' }]);
  });

  test('a double tap on Next advances once', () => {
    app.answerQuestion(sessionId, true);
    app.getState().goToNextQuestion(sessionId, 0);
    app.getState().goToNextQuestion(sessionId, 0);
    expect(app.getSession(sessionId).questionIndex).toBe(1);
  });

  test('an unanswered question cannot be skipped or submitted', () => {
    const stateBefore = app.getState();
    app.getState().goToNextQuestion(sessionId, 0);
    app.getState().jumpToQuestion(sessionId, 3);
    app.getState().answerQuestion(sessionId, 1, { kind: 'strip', chosen: 'svt' });
    app.getState().submitExam(sessionId);
    expect(app.getState()).toBe(stateBefore);
  });

  test('the answer time excludes reading the previous explanation', () => {
    app.answerQuestion(sessionId, true);
    app.clock.advanceBy(30_000);
    app.getState().goToNextQuestion(sessionId, 0);
    app.answerQuestions(sessionId, [true], 4200);
    expect(app.getSession(sessionId).attempts[1].answeredMs).toBe(4200);
  });

  test('each verdict vibrates until Vibration is turned off', () => {
    app.answerQuestions(sessionId, [true, false]);
    app.getState().updateSettings({ isVibrationOn: false });
    app.answerQuestions(sessionId, [true]);
    expect(app.haptics.verdicts).toEqual([true, false]);
  });

  test('a relaunch during an explanation resumes on that explanation', async () => {
    app.answerQuestions(sessionId, [true, true]);
    app.answerQuestion(sessionId, false);
    const session = (await relaunchStore(app)).getSession(sessionId);
    expect(session).toEqual(app.getSession(sessionId));
    expect(session.attempts[session.questionIndex].isCorrect).toBe(false);
  });
});

describe('leaving', () => {
  test('quitting keeps the answers and earns no study day', () => {
    const sessionId = app.playSession({ mode: 'rhythm' }, [true, false]);
    const { progress, profile } = app.getState();
    expect(app.getSession(sessionId).state).toBe('abandoned');
    expect(sumRhythmStats(progress.rhythmStats)).toEqual({ attemptCount: 2, correctCount: 1 });
    expect(profile.studyDays).toEqual([]);
  });

  test('a session with no answers is not kept', () => {
    app.playSession({ mode: 'rhythm' }, []);
    expect(app.getState().history.flat()).toEqual([]);
  });

  test('each mode keeps its own open session', () => {
    const modes = ['daily', 'mock', 'rhythm', 'abg'];
    for (const mode of modes) app.answerQuestions(app.startSession({ mode }), [true]);
    expect(app.getState().openSessions.map(({ mode }) => mode)).toEqual(modes);
  });

  test('a session that cannot start leaves the open one alone', () => {
    const sessionId = app.startSession({ mode: 'rhythm' });
    app.getState().startSession({ mode: 'weak' });
    expect(app.getSession(sessionId).state).toBe('inProgress');
  });
});

describe('picking', () => {
  test.each([
    { mode: 'rhythm', questionPool: [] },
    { mode: 'rhythm', questionPool: ['svt', 'svt'] },
    { mode: 'weak' },
    { mode: 'review' },
    { mode: 'rate' },
  ])('%j has nothing to ask', (options) => {
    expect(app.getState().startSession(options)).toBeNull();
  });

  test('a pool limits the rhythms asked', () => {
    const sessionId = app.startSession({ mode: 'rhythm', questionPool: PAIR });
    expect(new Set(getRhythmIds(sessionId))).toEqual(new Set(PAIR));
  });

  test('a stage limits the rhythms asked', () => {
    const sessionId = app.startSession({ mode: 'rhythm', stage: 'sinus' });
    expect(getRhythmIds(sessionId)).toEqual(Array(10).fill(expect.stringMatching(/sinus/i)));
  });

  test("a stage takes half its strips from the learner's one unmastered rhythm", () => {
    const questionPool = ['firstDegreeBlock', 'mobitzI', 'completeHeartBlock'];
    app.playSession({ mode: 'rhythm', questionPool, questionLimit: 40 }, repeatResult(true, 40));
    const counts = Array.from({ length: 10 }, () => {
      const rhythmIds = getRhythmIds(app.startSession({ mode: 'rhythm', stage: 'blocks' }));
      return rhythmIds.filter((rhythmId) => rhythmId === 'mobitzII').length;
    });
    expect(Math.min(...counts)).toBeGreaterThanOrEqual(5);
  });

  test('a missed rhythm is asked about four times as often as a known one', () => {
    app.playSession({ mode: 'rhythm', questionPool: PAIR }, repeatResult(false, 10));
    app.playSession({ mode: 'rhythm', questionPool: ['svt', 'pvc'] }, repeatResult(true, 10));
    const picks = Array.from({ length: 300 }, () =>
      getRhythmIds(app.startSession({ mode: 'rhythm', questionPool: [...PAIR, 'svt', 'pvc'] })),
    ).flat();
    const countPicks = (rhythmId) => picks.filter((pick) => pick === rhythmId).length;
    expect(countPicks('mobitzI') / countPicks('svt')).toBeCloseTo(4, 0);
  });

  test.each([{ mode: 'speed' }, { mode: 'rate', rateMethod: 'sixSecond' }])(
    '%j asks no rhythm twice running',
    (options) => {
      const sessionId = app.startSession(options);
      app.answerQuestions(sessionId, repeatResult(true, 100), 100);
      const rhythmIds = listRhythmIds(app.getSession(sessionId).attempts);
      expect(rhythmIds.filter((rhythmId, index) => rhythmId === rhythmIds[index + 1])).toEqual([]);
    },
  );

  test('Weak Areas asks only weak rhythms', () => {
    app.playSession({ mode: 'rhythm', questionPool: PAIR }, repeatResult(false, 10));
    const weakIds = listWeakRhythms(app.getState().progress.rhythmStats);
    expect(new Set(getRhythmIds(app.startSession({ mode: 'weak' })))).toEqual(new Set(weakIds));
  });

  test('a session keeps the strip length that it started with', () => {
    app.getState().updateSettings({ stripDurationS: 10 });
    const sessionId = app.startSession({ mode: 'speed' });
    app.getState().updateSettings({ stripDurationS: 6 });
    app.answerQuestions(sessionId, repeatResult(true, 4));
    expect(app.getSession(sessionId).attempts).toMatchObject(
      Array(4).fill({ stripKey: { durationS: 10 } }),
    );
  });

  test.each([
    { mode: 'rhythm' },
    { mode: 'speed' },
    { mode: 'rate', rateMethod: 'sixSecond' },
    { mode: 'abg' },
    { mode: 'mock' },
    { mode: 'daily' },
  ])('%j knows each next question in advance', (options) => {
    const sessionId = app.startSession(options);
    for (let nextIndex = 1; nextIndex < 5; nextIndex += 1) {
      const nextQuestion = getQuestion(app.getSession(sessionId), nextIndex);
      expect(nextQuestion).toBeDefined();
      app.answerQuestions(sessionId, [true]);
      const session = app.getSession(sessionId);
      expect(getQuestion(session, session.questionIndex)).toBe(nextQuestion);
    }
  });
});
