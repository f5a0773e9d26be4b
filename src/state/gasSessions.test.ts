import { getGasOutcomeId } from '@/quiz/pickGasQuestions';
import { GAS_KINDS } from '@/quiz/question';
import { GAS_SESSION_OPTIONS } from '@/quiz/sessionConfig';
import { launchStore, relaunchStore, repeatResult } from '@test/standIns/storeDriver';

let app;

beforeEach(async () => {
  app = await launchStore();
});

/** The questions of `setCount` new sets, none of which is answered. */
function drawSets(kind, setCount) {
  return Array.from({ length: setCount }, () => {
    const sessionId = app.startSession(GAS_SESSION_OPTIONS[kind]);
    const { pendingQuestions } = app.getSession(sessionId);
    app.endSession(sessionId);
    return pendingQuestions;
  });
}

describe.each(GAS_KINDS)('a set of kind %s', (kind) => {
  const options = GAS_SESSION_OPTIONS[kind];

  test('is the same after a relaunch midway', async () => {
    const sessionId = app.startSession(options);
    app.answerQuestions(sessionId, [true, false]);

    const relaunched = await relaunchStore(app);

    expect(relaunched.getSession(sessionId)).toEqual(app.getSession(sessionId));
  });

  test('never repeats a gas or a clinical picture', () => {
    const getId = ({ abgCase, advancedCase }) =>
      advancedCase?.pictureId ?? `${abgCase.paco2}/${abgCase.hco3}`;

    const sets = drawSets(kind, 60);

    expect(sets.filter((set) => new Set(set.map(getId)).size < set.length)).toEqual([]);
  });

  test('asks a missed outcome more often', () => {
    const questionsBefore = drawSets(kind, 100).flat();
    const [miss] = app.getSession(app.playSession(options, [false])).attempts;
    const countMissed = (questions) =>
      questions.filter((question) => getGasOutcomeId(question) === getGasOutcomeId(miss)).length;

    const questionsAfter = drawSets(kind, 100).flat();

    expect(countMissed(questionsAfter)).toBeGreaterThan(1.5 * countMissed(questionsBefore));
  });
});

test('ten right quick cases earn no progress toward the ABG badge', () => {
  app.playSession(GAS_SESSION_OPTIONS.quickAbg, repeatResult(true, 10));

  expect(app.getState().progress.bestScores.abg).toBe(0);
});

describe('the gas tally', () => {
  beforeEach(() => {
    app.playSession(GAS_SESSION_OPTIONS.abg, [true, false]);
    app.playSession(GAS_SESSION_OPTIONS.quickAbg, [true]);
    app.playSession(GAS_SESSION_OPTIONS.advancedAbg, [false]);
  });

  test('counts each step across the kinds that ask it', () => {
    expect(app.getState().progress.gasStats.stepScores).toMatchObject({
      pH: { correctCount: 1, attemptCount: 3 },
      paco2: { correctCount: 1, attemptCount: 2 },
      outcome: { correctCount: 2, attemptCount: 3 },
      anionGap: { correctCount: 0, attemptCount: 1 },
    });
  });

  test('ignores a review', () => {
    const { gasStats } = app.getState().progress;

    app.playSession({ mode: 'review' }, [true, true]);

    expect(app.getState().progress.gasStats).toEqual(gasStats);
  });

  test('is rebuilt on launch', async () => {
    const relaunched = await relaunchStore(app);

    expect(relaunched.getState().progress.gasStats).toEqual(app.getState().progress.gasStats);
  });
});
