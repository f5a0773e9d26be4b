import { MS_PER_DAY } from '@/calendar/localDate';
import { EMPTY_PROGRESS } from '@/progress/progress';
import { getAverageAnswerMs } from '@/quiz/score';
import { createSuppliedQuestionSource } from '@test/standIns/questionSources';
import { launchStore, relaunchStore, repeatResult } from '@test/standIns/storeDriver';

const RATE_DRILL = { mode: 'rate', rateMethod: 'largeBoxes' };
const ABG_CASE = {
  pH: 7.3,
  paco2: 55,
  hco3: 24,
  pao2: 70,
  primary: 'respiratoryAcidosis',
  compensation: 'none',
};
// These ids are saved, so a change to one must fail here.
const CORRECT_CHOICES = {
  pH: 'low',
  paco2: 'high',
  hco3: 'normal',
  outcome: 'respiratoryAcidosis/none',
};

let app;
beforeEach(async () => {
  app = await launchStore({
    questionSource: createSuppliedQuestionSource({ abgCases: [ABG_CASE] }),
  });
});

function answerSteps(sessionId, choices) {
  Object.entries(choices).forEach(([stepId, optionId]) =>
    app.getState().answerStep(sessionId, 0, stepId, optionId),
  );
}

test.each([RATE_DRILL, { mode: 'abg' }])(
  '%j makes a miss, but touches no rhythm stat or streak',
  (options) => {
    app.playSession(options, [false, true, true]);
    expect(app.getState().progress).toMatchObject({
      nextSequence: 3,
      rhythmStats: EMPTY_PROGRESS.rhythmStats,
      openMissCount: 1,
      bestStreak: 0,
    });
  },
);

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

  test('its fifth answer earns the study day while it is still open', () => {
    app.answerQuestions(app.startSession(RATE_DRILL), repeatResult(true, 5));
    expect(app.getState().profile.studyDays).toEqual(['2027-01-07']);
  });

  test('a strip left overnight counts as three minutes in the average time', () => {
    const sessionId = app.startSession(RATE_DRILL);
    app.answerQuestions(sessionId, [true], 20_000);
    app.answerQuestions(sessionId, [true], MS_PER_DAY);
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
    answerSteps(sessionId, { ...CORRECT_CHOICES, pH: 'normal' });
    expect(app.haptics.verdicts).toEqual([false, true, true, true]);
    expect(app.getSession(sessionId).attempts).toMatchObject([{ isCorrect: false }]);
  });

  test.each([
    ['a repeated step', 'pH', 'normal'],
    ['a locked step', 'hco3', 'normal'],
    ['an option that does not exist', 'paco2', 'unknown'],
  ])('ignores %s', (_, stepId, optionId) => {
    answerSteps(sessionId, { pH: 'low' });
    app.getState().answerStep(sessionId, 0, stepId, optionId);
    expect(app.getSession(sessionId).stepChoices).toEqual({ pH: 'low' });
  });

  test('a relaunch resumes on the same step of the same case', async () => {
    answerSteps(sessionId, { pH: 'low', paco2: 'high' });
    const session = (await relaunchStore(app)).getSession(sessionId);
    expect(session.stepChoices).toEqual({ pH: 'low', paco2: 'high' });
    expect(session.pendingQuestions[0].abgCase).toEqual(ABG_CASE);
  });
});

describe('step-by-step reading', () => {
  const FIRST_FOUR_CHOICES = {
    rate: 'none',
    regularity: 'regular',
    pWaves: 'upright',
    pr: 'short',
  };
  let sessionId;
  beforeEach(() => {
    sessionId = app.startSession({ mode: 'rhythm', stage: 'sinus', isStepByStep: true });
  });

  test('the naming is locked until all five steps are answered', () => {
    answerSteps(sessionId, FIRST_FOUR_CHOICES);
    app.getState().answerQuestion(sessionId, 0, { kind: 'strip', chosen: 'normalSinus' });
    expect(app.getSession(sessionId).attempts).toEqual([]);
  });

  test('only the naming is an attempt', () => {
    answerSteps(sessionId, { ...FIRST_FOUR_CHOICES, qrs: 'wide' });
    expect(app.haptics.verdicts).toContain(false);
    app.getState().answerQuestion(sessionId, 0, {
      kind: 'strip',
      chosen: app.getSession(sessionId).pendingQuestions[0].stripKey.rhythmId,
    });
    expect(app.getSession(sessionId).attempts).toMatchObject([{ kind: 'strip', isCorrect: true }]);
  });

  test('the next strip starts from the first step', () => {
    app.answerQuestions(sessionId, [true]);
    expect(app.getSession(sessionId)).toMatchObject({ questionIndex: 1 });
    expect(app.getSession(sessionId).stepChoices).toEqual({});
  });
});
