import { EMPTY_PROGRESS } from '@/progress/progress';
import { getAverageAnswerMs } from '@/quiz/score';
import { createSuppliedQuestionSource } from '@test/standIns/questionSources';
import { launchStore, relaunchStore, repeatResult } from '@test/standIns/storeDriver';

const RATE_DRILL = { mode: 'rate', rateMethod: 'largeBoxes' };
const DAY_MS = 86_400_000;
const ABG_CASE = {
  pH: 7.3,
  paco2: 55,
  hco3: 24,
  pao2: 70,
  primary: 'respiratoryAcidosis',
  compensation: 'none',
};
// These indexes are saved, so a change to the order of the options must fail here.
const CORRECT_CHOICES = [0, 2, 1, 0];

let app;
beforeEach(async () => {
  app = await launchStore({
    questionSource: createSuppliedQuestionSource({ abgCases: [ABG_CASE] }),
  });
});

function answerSteps(sessionId, choices) {
  choices.forEach((choice, stepIndex) =>
    app.getState().answerStep(sessionId, 0, stepIndex, choice),
  );
}

test.each([RATE_DRILL, { mode: 'abg' }])('%j touches no rhythm stat, miss or streak', (options) => {
  app.playSession(options, [false, true, true]);
  expect(app.getState().progress).toMatchObject({
    nextSequence: 3,
    rhythmStats: EMPTY_PROGRESS.rhythmStats,
    openMissCount: 0,
    bestStreak: 0,
  });
});

describe('Rate Drill', () => {
  test('continues until the learner leaves', () => {
    const sessionId = app.startSession(RATE_DRILL);
    app.answerQuestions(sessionId, repeatResult(true, 25));
    expect(app.getSession(sessionId)).toMatchObject({ state: 'inProgress', questionIndex: 25 });
  });

  test.each([
    [4, 'abandoned'],
    [5, 'completed'],
  ])('left after %i answers, it is %s', (answerCount, expected) => {
    const sessionId = app.playSession(RATE_DRILL, repeatResult(false, answerCount));
    expect(app.getSession(sessionId).state).toBe(expected);
  });

  test('ended by a later session, it earns the day of its last answer', () => {
    app.answerQuestions(app.startSession(RATE_DRILL), repeatResult(true, 5));
    app.clock.advanceBy(7 * DAY_MS);
    app.startSession({ mode: 'rhythm' });
    expect(app.getState().profile.studyDays).toEqual(['2027-01-07']);
  });

  test('a strip left overnight counts as three minutes in the average time', () => {
    const sessionId = app.startSession(RATE_DRILL);
    app.answerQuestions(sessionId, [true], 20_000);
    app.answerQuestions(sessionId, [true], DAY_MS);
    expect(getAverageAnswerMs(app.getSession(sessionId).attempts)).toBe(100_000);
  });
});

describe('ABG Quiz', () => {
  let sessionId;
  beforeEach(() => {
    sessionId = app.startSession({ mode: 'abg' });
  });

  test('a case is right when all four steps are', () => {
    answerSteps(sessionId, CORRECT_CHOICES);
    expect(app.getSession(sessionId).attempts).toMatchObject([
      { abgCase: ABG_CASE, stepChoices: CORRECT_CHOICES, isCorrect: true },
    ]);
  });

  test('a wrong step lets the learner continue, and makes the case wrong', () => {
    answerSteps(sessionId, [1, 2, 1, 0]);
    expect(app.haptics.verdicts).toEqual([false, true, true, true]);
    expect(app.getSession(sessionId).attempts).toMatchObject([{ isCorrect: false }]);
  });

  test.each([
    ['a repeated step', 0, 1],
    ['a locked step', 2, 1],
    ['an option that does not exist', 1, 3],
  ])('ignores %s', (_, stepIndex, optionIndex) => {
    answerSteps(sessionId, [0]);
    app.getState().answerStep(sessionId, 0, stepIndex, optionIndex);
    expect(app.getSession(sessionId).stepChoices).toEqual([0]);
  });

  test('a relaunch resumes on the same step of the same case', async () => {
    answerSteps(sessionId, [0, 2]);
    const session = (await relaunchStore(app)).getSession(sessionId);
    expect(session.stepChoices).toEqual([0, 2]);
    expect(session.pendingQuestions[0].abgCase).toEqual(ABG_CASE);
  });
});

describe('step-by-step reading', () => {
  let sessionId;
  beforeEach(() => {
    sessionId = app.startSession({ mode: 'rhythm', stage: 'sinus', isStepByStep: true });
  });

  test('the naming is locked until all five steps are answered', () => {
    answerSteps(sessionId, [0, 0, 0, 0]);
    app.getState().answerStrip(sessionId, 0, 'normalSinus');
    expect(app.getSession(sessionId).attempts).toEqual([]);
  });

  test('only the naming is an attempt', () => {
    answerSteps(sessionId, [1, 1, 1, 1, 1]);
    expect(app.haptics.verdicts).toContain(false);
    app
      .getState()
      .answerStrip(sessionId, 0, app.getSession(sessionId).pendingQuestions[0].rhythmId);
    expect(app.getSession(sessionId).attempts).toMatchObject([{ kind: 'strip', isCorrect: true }]);
  });

  test('the next strip starts from the first step', () => {
    app.answerQuestions(sessionId, [true]);
    expect(app.getSession(sessionId)).toMatchObject({ questionIndex: 1, stepChoices: [] });
  });
});
