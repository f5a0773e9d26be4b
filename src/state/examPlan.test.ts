import { addDays, MS_PER_DAY } from '@/calendar/localDate';
import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';
import { getChosenExamId, getExamPlan } from '@/progress/examPlan';
import { listIntervalGaps, listRhythmGaps } from '@/progress/examReadiness';
import { getNextStep } from '@/progress/nextStep';
import { getQuestionCount } from '@/quiz/session';
import { createExamOptions } from '@/quiz/sessionConfig';
import { launchStore, relaunchStore, repeatResult } from '@test/standIns/storeDriver';
import { nameRhythm } from '@test/support/nameRhythm';

let app;
beforeEach(async () => {
  app = await launchStore();
});

function planExam(examId, dayCount) {
  const date = addDays(app.getState().today, dayCount);
  app.getState().updateSettings({ plannedExam: { examId, date } });
}

function advanceDays(dayCount) {
  app.clock.advanceBy(dayCount * MS_PER_DAY);
  app.getState().refreshClock();
}

/** Leaves the guided path with nothing to suggest. */
function masterCore() {
  for (const rhythmId of CORE_RHYTHM_IDS) nameRhythm(app, rhythmId, repeatResult(true, 5));
}

function playPerfectSession(options) {
  const sessionId = app.startSession(options);
  app.answerQuestions(sessionId, repeatResult(true, getQuestionCount(app.getSession(sessionId))));
  app.endSession(sessionId);
}

/** Takes each suggested step until the day's plan is done. */
function followPlan() {
  for (;;) {
    const { profile, markLessonRead } = app.getState();
    const { kind, lessonId, examId } = getNextStep(app.getState());
    if (kind === 'lesson') markLessonRead(lessonId);
    else if (kind === 'dueReview') playPerfectSession({ mode: 'dueReview' });
    else if (kind === 'mock') playPerfectSession(createExamOptions({ ...profile, examId }));
    else return;
  }
}

test('meets 22 new rhythms with three of nine days to spare, for the Mock Exams that it announced', () => {
  masterCore();
  advanceDays(1);
  planExam('telemetry', 9);
  const { mockDates } = getExamPlan(app.getState());
  const unmetCounts = Array.from({ length: 9 }, () => {
    followPlan();
    advanceDays(1);
    return getExamPlan(app.getState()).unmetCount;
  });
  const { recentSittings } = app.getState().progress.examStats.telemetry;

  expect(unmetCounts).toEqual([18, 14, 10, 6, 3, 0, 0, 0, 0]);
  expect(recentSittings.map(({ date }) => date)).toEqual(mockDates);
  expect(mockDates).toEqual(['2027-01-14', '2027-01-16']);
});

test('with every rhythm met, Mock Exams come closer together toward the exam', () => {
  masterCore();
  planExam('standard', 9);
  expect(getExamPlan(app.getState()).mockDates).toEqual([
    '2027-01-07',
    '2027-01-09',
    '2027-01-13',
    '2027-01-15',
  ]);
});

test('missed days raise the daily share', () => {
  planExam('standard', 18);
  expect(getExamPlan(app.getState()).newIds).toHaveLength(1);
  advanceDays(10);
  expect(getExamPlan(app.getState()).newIds).toHaveLength(3);
});

test('a beginner still starts with Basics', () => {
  planExam('standard', 9);
  expect(getNextStep(app.getState())).toEqual({ kind: 'lesson', lessonId: 'paper' });
});

test('the day of the exam has no new rhythm and no Mock Exam', () => {
  planExam('standard', 0);
  expect(getExamPlan(app.getState())).toMatchObject({ newIds: [], mockDates: [] });
});

test('the plan ends after the day of the exam', () => {
  planExam('standard', 0);
  advanceDays(1);
  expect(getExamPlan(app.getState())).toBeNull();
});

test('a past exam no longer decides the chosen kind', () => {
  planExam('telemetry', 0);
  advanceDays(1);
  expect(getChosenExamId(app.getState())).toBe('standard');
});

test('the daily share is no more than the rhythms still unmet', () => {
  planExam('resuscitation', 1);
  masterCore();
  expect(getExamPlan(app.getState())).toMatchObject({ unmetCount: 3, newCountPerDay: 3 });
});

test("a learner who is revising is not sent to Basics after the day's share", () => {
  planExam('standard', 30);
  nameRhythm(app, 'svt', [true]);
  expect(getNextStep(app.getState()).kind).not.toBe('lesson');
});

describe('before a Telemetry exam', () => {
  const INTERVAL_STEP = { kind: 'mode', mode: 'interval' };
  const playDrill = (isCorrect) =>
    app.playSession({ mode: 'interval' }, repeatResult(isCorrect, 15));

  beforeEach(() => {
    masterCore();
    planExam('telemetry', 8);
  });

  test('the plan has one Interval Drill a day while an interval is not solid', () => {
    expect(getNextStep(app.getState())).toEqual(INTERVAL_STEP);
    playDrill(false);
    expect(getNextStep(app.getState())).not.toEqual(INTERVAL_STEP);
    advanceDays(1);
    followPlan();
    expect(getNextStep(app.getState())).toEqual(INTERVAL_STEP);
  });

  test('an interval is solid on its last ten measurements', () => {
    [false, true, true].forEach(playDrill);
    expect(listIntervalGaps(app.getState())).toEqual([]);
  });

  test('the last week asks for Ward strips ahead of revision', () => {
    nameRhythm(app, 'svt', repeatResult(false, 10));
    playDrill(true);
    expect(getNextStep(app.getState())).toEqual({ kind: 'mode', mode: 'weak' });
    planExam('telemetry', 7);
    expect(getNextStep(app.getState())).toEqual({ kind: 'stepUp' });
  });
});

test('the exam date and kind survive a relaunch', async () => {
  planExam('telemetry', 9);
  const { getState } = await relaunchStore(app);
  expect(getExamPlan(getState())).toMatchObject({ examId: 'telemetry', daysLeft: 9 });
});

test.each([
  ['svt', '', 0, 'unmet'],
  ['svt', '1111', 0, 'fewAttempts'],
  ['svt', '0011111111', 0, 'lowAccuracy'],
  ['svt', '1111111110', 0, undefined],
  ['asystole', '1111111110', 0, 'lethalMiss'],
  ['svt', '11111', 2, 'due'],
])('%s after "%s" and %d days has the gap %s', (rhythmId, results, dayCount, expected) => {
  nameRhythm(
    app,
    rhythmId,
    [...results].map((digit) => digit === '1'),
  );
  advanceDays(dayCount);
  const gap = listRhythmGaps(app.getState()).find((item) => item.rhythmId === rhythmId);
  expect(gap?.reason).toBe(expected);
});
