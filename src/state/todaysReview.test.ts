import { MS_PER_DAY } from '@/calendar/localDate';
import { CORE_RHYTHM_IDS, RHYTHM_IDS } from '@/ecg/rhythmIds';
import { getNextStep } from '@/progress/nextStep';
import { listDueRhythms } from '@/progress/todaysReview';
import { listRhythmIds } from '@/quiz/question';
import { createRandom } from '@/random/mulberry32';
import { launchStore, relaunchStore, repeatResult } from '@test/standIns/storeDriver';
import { nameRhythm } from '@test/support/nameRhythm';

let app;
beforeEach(async () => {
  app = await launchStore();
});

function advanceDays(dayCount) {
  app.clock.advanceBy(dayCount * MS_PER_DAY);
  app.getState().refreshClock();
}

function meetRhythms(rhythmIds) {
  app.getState().updateSettings({ offeredRhythmIds: rhythmIds });
  for (const rhythmId of rhythmIds) nameRhythm(app, rhythmId, [true]);
}

/** Returns the rhythms asked. */
function playReview(getResult = () => true) {
  const sessionId = app.startSession({ mode: 'dueReview' });
  const rhythmIds = listRhythmIds(app.getSession(sessionId).pendingQuestions);
  app.answerQuestions(sessionId, rhythmIds.map(getResult));
  return rhythmIds;
}

test('does not start with nothing due', () => {
  meetRhythms(['svt', 'pvc']);
  expect(app.getState().startSession({ mode: 'dueReview' })).toBeNull();
});

describe('partway through Basics, with a rhythm due', () => {
  beforeEach(() => {
    app.getState().markLessonRead('paper');
    nameRhythm(app, 'mobitzII', [false]);
    advanceDays(1);
  });

  test('the next lesson comes first', () => {
    expect(getNextStep(app.getState()).kind).toBe('lesson');
  });

  test('the review comes first once any rhythm is mastered', () => {
    nameRhythm(app, 'asystole', repeatResult(true, 4));
    expect(getNextStep(app.getState()).kind).toBe('dueReview');
  });
});

test('mixes a due rhythm with the look-alikes that have been met', () => {
  meetRhythms(['mobitzI', 'asystole']);
  nameRhythm(app, 'mobitzII', [false]);
  advanceDays(1);
  expect(playReview().sort()).toEqual(['mobitzI', 'mobitzI', 'mobitzII', 'mobitzII']);
});

test("a wider rhythm is due only while it is in the learner's set", () => {
  meetRhythms(['pac', 'svt']);
  advanceDays(5);
  expect(listDueRhythms(app.getState()).sort()).toEqual(['pac', 'svt']);

  app.getState().updateSettings({ offeredRhythmIds: ['pvc', 'asystole'] });

  expect(listDueRhythms(app.getState())).toEqual(['svt']);
});

test('repeating an earlier review offers every rhythm that is due now', () => {
  meetRhythms(['svt', 'pvc']);
  advanceDays(5);
  const { config } = app.getSession(app.playSession({ mode: 'dueReview' }, repeatResult(true, 4)));
  meetRhythms(['pac', 'svt']);
  advanceDays(5);

  const session = app.getSession(app.startSession({ mode: 'dueReview', ...config }));

  expect(listRhythmIds(session.pendingQuestions)).toContain('pac');
  expect(session.config.answerPool).toContain('pac');
});

test('starts when the mean answer time exceeds the length of a review', () => {
  const sessionId = app.startSession({ mode: 'mock' });
  for (let reviewIndex = 0; reviewIndex < 3; reviewIndex += 1) {
    app.clock.advanceBy(180_000);
    app.getState().jumpToQuestion(sessionId, 0);
  }
  app.answerQuestions(sessionId, [true]);
  app.getState().submitExam(sessionId);
  advanceDays(5);

  expect(playReview()).toHaveLength(1);
});

test('deleting a review makes its rhythms due again', () => {
  meetRhythms(['svt', 'pvc']);
  advanceDays(5);
  app.getState().deleteSession(app.playSession({ mode: 'dueReview' }, repeatResult(true, 4)));
  expect(listDueRhythms(app.getState())).toHaveLength(2);
});

test('a relaunch replays interleaved sessions to the same progress', async () => {
  meetRhythms(CORE_RHYTHM_IDS);
  advanceDays(2);
  const sessionIds = [
    app.startSession({ mode: 'dueReview' }),
    app.startSession({ mode: 'rhythm' }),
  ];
  for (let index = 0; index < 8; index += 1) {
    app.answerQuestions(sessionIds[index % 2], [index % 3 > 0, true]);
    advanceDays(index % 2);
  }
  expect((await relaunchStore(app)).getState().progress).toEqual(app.getState().progress);
});

describe('with 37 rhythms due after a year', () => {
  beforeEach(() => {
    meetRhythms(RHYTHM_IDS);
    advanceDays(365);
  });

  test('a review has 20 strips', () => {
    expect(playReview()).toHaveLength(20);
  });

  test('the rest wait for tomorrow', () => {
    playReview();
    expect(getNextStep(app.getState()).kind).not.toBe('dueReview');
    advanceDays(1);
    expect(getNextStep(app.getState()).kind).toBe('dueReview');
  });

  test('three reviews ask them all', () => {
    const askedIds = [1, 2, 3].flatMap(() => playReview());
    expect(new Set(askedIds).size).toBe(RHYTHM_IDS.length);
  });
});

test.each([30_000, 60_000, 180_000])(
  'at %d ms a strip, a review stays under ten minutes',
  (answerMs) => {
    for (let index = 0; index < 4; index += 1) {
      app.answerQuestions(app.startSession({ mode: 'rhythm' }), repeatResult(true, 10), answerMs);
    }
    advanceDays(90);
    expect(playReview().length * (answerMs + 15_000)).toBeLessThan(600_000);
  },
);

describe('a simulated forgetful learner, over 130 days', () => {
  const DAY_COUNT = 130;
  const HARD_IDS = ['mobitzII', 'atrialFlutter', 'pjc', 'failureToSense'];
  const EASY_IDS = RHYTHM_IDS.filter((rhythmId) => !HARD_IDS.includes(rhythmId));
  /** For each rhythm, the day number and first result of every day on which it was asked. */
  const reviews = Object.fromEntries(RHYTHM_IDS.map((id) => [id, [{ day: 0, isCorrect: true }]]));

  // Recall decays exponentially, unlike in FSRS, with a half-life that grows at each review.
  function recallRhythm(rhythmId, day, random) {
    const elapsedDays = day - reviews[rhythmId].at(-1).day;
    const halfLifeDays = (HARD_IDS.includes(rhythmId) ? 0.5 : 30) * reviews[rhythmId].length;
    const isCorrect = random() < 2 ** (-elapsedDays / halfLifeDays);
    if (elapsedDays > 0) reviews[rhythmId].push({ day, isCorrect });
    return isCorrect;
  }

  function listGaps(rhythmIds) {
    return rhythmIds.flatMap((rhythmId) =>
      reviews[rhythmId].map(({ day, isCorrect }, index, all) => ({
        isCorrect,
        gapDays: (all[index + 1]?.day ?? DAY_COUNT) - day,
      })),
    );
  }

  function getMeanGapDays(gaps) {
    return gaps.reduce((sum, { gapDays }) => sum + gapDays, 0) / gaps.length;
  }

  beforeAll(async () => {
    app = await launchStore();
    meetRhythms(RHYTHM_IDS);
    const random = createRandom(16);
    for (let day = 1; day <= DAY_COUNT; day += 1) {
      advanceDays(1);
      if (getNextStep(app.getState()).kind === 'dueReview') {
        playReview((rhythmId) => recallRhythm(rhythmId, day, random));
      }
    }
  });

  test('sees every rhythm again within 60 days, each time', () => {
    expect(Math.max(...listGaps(RHYTHM_IDS).map(({ gapDays }) => gapDays))).toBeLessThanOrEqual(60);
  });

  test('sees a rhythm at least three times sooner after a miss', () => {
    const gaps = listGaps(RHYTHM_IDS);
    expect(3 * getMeanGapDays(gaps.filter(({ isCorrect }) => !isCorrect))).toBeLessThan(
      getMeanGapDays(gaps.filter(({ isCorrect }) => isCorrect)),
    );
  });

  test('sees the hard rhythms at least twice as often', () => {
    expect(2 * getMeanGapDays(listGaps(HARD_IDS))).toBeLessThan(getMeanGapDays(listGaps(EASY_IDS)));
  });
});
