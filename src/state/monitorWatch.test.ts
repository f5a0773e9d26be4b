import { RHYTHM_IDS } from '@/ecg/rhythmIds';
import { listRhythmIds } from '@/quiz/question';
import { isWatching } from '@/quiz/watch';
import { launchStore, relaunchStore } from '@test/standIns/storeDriver';

const STRIP_KEY = { rhythmId: 'svt', seed: 7, durationS: 10, level: 'ward' };
const CHANGE_MS = 5000;

let app;
let sessionId;

beforeEach(async () => {
  app = await launchStore();
  sessionId = app.startSession({ mode: 'monitor' });
});

const getSession = () => app.getSession(sessionId);

function recordEvent(event) {
  const { questionIndex } = getSession();
  app.getState().recordWatchEvent(sessionId, questionIndex, { stripKey: STRIP_KEY, ...event });
}

const raiseAlarm = (positionMs, changeMs = CHANGE_MS) =>
  recordEvent({ type: 'alarm', positionMs, changeMs });

function listPatientRhythms(roundCount, questionPool) {
  return Array.from({ length: roundCount }, () => {
    const id = app.startSession({ mode: 'monitor', questionPool });
    return listRhythmIds(app.getSession(id).pendingQuestions);
  }).flat();
}

describe('a round', () => {
  test('has six ten-second Ward strips, whatever the settings', () => {
    expect(getSession().pendingQuestions).toMatchObject(
      Array(6).fill({ stripKey: { durationS: 10, level: 'ward' } }),
    );
  });

  test('leaves about one patient in six unchanged', () => {
    const rhythmIds = listPatientRhythms(150, RHYTHM_IDS);
    const unchangedCount = rhythmIds.filter((rhythmId) => rhythmId === 'normalSinus').length;
    expect(unchangedCount / rhythmIds.length).toBeCloseTo(1 / 6, 1);
  });

  test('changes only into rhythms of the pool that have a moment of onset', () => {
    const rhythmIds = listPatientRhythms(10, ['firstDegreeBlock', 'asystole']);
    expect(new Set(rhythmIds)).toEqual(new Set(['normalSinus', 'asystole']));
  });

  test('does not start from a pool with no such rhythm', () => {
    const questionPool = ['normalSinus', 'firstDegreeBlock'];
    expect(app.getState().startSession({ mode: 'monitor', questionPool })).toBeNull();
  });
});

describe('a watch', () => {
  test('goes on after an alarm before the change', () => {
    raiseAlarm(CHANGE_MS - 1);
    expect(isWatching(getSession())).toBe(true);
    expect(getSession().openWatch.falseAlarmCount).toBe(1);
  });

  test('takes every alarm on an unchanged patient as false', () => {
    raiseAlarm(13_000, null);
    expect(getSession().openWatch.falseAlarmCount).toBe(1);
  });

  test('ends at an alarm after the change, with the key of the trace shown', () => {
    raiseAlarm(1000);
    raiseAlarm(CHANGE_MS + 1800);
    expect(getSession().pendingQuestions[0]).toEqual({
      kind: 'strip',
      stripKey: STRIP_KEY,
      watch: { falseAlarmCount: 1, noticeMs: 1800 },
    });
  });

  test('ignores events once it has ended', () => {
    raiseAlarm(CHANGE_MS);
    const session = getSession();
    recordEvent({ type: 'end' });
    expect(getSession()).toBe(session);
  });

  test('takes no name until it has ended', () => {
    app.getState().answerQuestion(sessionId, 0, { kind: 'strip', chosen: 'svt' });
    expect(getSession().attempts).toEqual([]);
  });

  test('is not part of the answer time', () => {
    app.clock.advanceBy(9000);
    raiseAlarm(9000);
    app.answerQuestions(sessionId, [true], 2500);
    expect(getSession().attempts[0].answeredMs).toBe(2500);
  });
});

describe('naming', () => {
  test('counts toward rhythm accuracy and the streak', () => {
    raiseAlarm(CHANGE_MS);
    app.answerQuestions(sessionId, [true]);
    expect(app.getState().progress).toMatchObject({
      currentStreak: 1,
      rhythmStats: { svt: { correctCount: 1 } },
    });
  });

  test('makes a miss that is retried as an ordinary strip', () => {
    raiseAlarm(CHANGE_MS);
    app.answerQuestions(sessionId, [false]);
    const [question] = app.getSession(app.startSession({ mode: 'review' })).pendingQuestions;
    expect(question).toEqual({
      kind: 'strip',
      stripKey: STRIP_KEY,
      reviewedMiss: { sessionId, attemptIndex: 0 },
    });
  });
});

describe('after a caught, an uncaught and an unchanged patient', () => {
  beforeEach(() => {
    raiseAlarm(1000);
    raiseAlarm(CHANGE_MS + 1800);
    app.answerQuestions(sessionId, [true]);
    recordEvent({ type: 'end' });
    app.answerQuestions(sessionId, [false]);
    recordEvent({ type: 'end', stripKey: { ...STRIP_KEY, rhythmId: 'normalSinus' } });
    app.answerQuestions(sessionId, [true]);
  });

  test('progress has their totals', () => {
    expect(app.getState().progress.monitorStats).toEqual({
      patientCount: 3,
      changeCount: 2,
      caughtCount: 1,
      totalNoticeMs: 1800,
      falseAlarmCount: 1,
      correctNameCount: 2,
    });
  });

  test.each([
    ['an open watch', 1000],
    ['a watch that awaits its name', CHANGE_MS],
  ])('a relaunch keeps them, and %s', async (_name, positionMs) => {
    raiseAlarm(positionMs);
    const relaunched = await relaunchStore(app);
    expect(relaunched.getSession(sessionId)).toEqual(getSession());
    expect(relaunched.getState().progress).toEqual(app.getState().progress);
  });
});
