import { getBadgeProgress } from '@/progress/badges';
import { listMisses } from '@/progress/misses';
import { launchStore, relaunchStore, repeatResult } from '@test/standIns/storeDriver';

let app;
let quizId;
beforeEach(async () => {
  app = await launchStore();
  quizId = app.playSession({ mode: 'rhythm' }, [...repeatResult(false, 8), true, true]);
});

const getOpenMisses = () => listMisses(app.getState().history, 'open');

test('a review redraws the same strip after the strip length has changed', () => {
  const [miss] = getOpenMisses();
  app.getState().updateSettings({ stripDurationS: 10 });
  const session = app.getSession(app.startSession({ mode: 'review', misses: [miss] }));
  const { rhythmId, seed } = miss.attempt.stripKey;
  expect(session.pendingQuestions).toMatchObject([{ stripKey: { rhythmId, seed, durationS: 6 } }]);
});

test('a correct review resolves that miss, also when resumed after a relaunch', async () => {
  const key = { sessionId: quizId, attemptIndex: 3 };
  const reviewId = app.startSession({ mode: 'review', misses: [key] });
  app = await relaunchStore(app);
  app.answerQuestion(reviewId, true);
  expect(listMisses(app.getState().history, 'resolved')).toMatchObject([key]);
  expect(app.getState().progress).toMatchObject({ openMissCount: 7, resolvedMissCount: 1 });
});

test('a wrong review leaves the miss open and makes no second one', () => {
  const missesBefore = getOpenMisses();
  app.playSession({ mode: 'review' }, [false, false]);
  expect(getOpenMisses()).toEqual(missesBefore);
});

test('reviews add nothing to stats, confusions or the streak', () => {
  const { rhythmStats, confusions } = app.getState().progress;
  app.playSession({ mode: 'review' }, [true, false]);
  expect(app.getState().progress).toMatchObject({ rhythmStats, confusions, currentStreak: 2 });
});

test('Retry all asks every open miss, shuffled', () => {
  const missedSeeds = getOpenMisses().map(({ attempt }) => attempt.stripKey.seed);
  const { pendingQuestions } = app.getSession(app.startSession({ mode: 'review' }));
  const askedSeeds = pendingQuestions.map(({ stripKey }) => stripKey.seed);
  expect(new Set(askedSeeds)).toEqual(new Set(missedSeeds));
  expect(askedSeeds).not.toEqual(missedSeeds);
});

test('deleting a miss twice removes one miss and keeps its attempt', () => {
  const [miss] = getOpenMisses();
  app.getState().deleteMiss(miss);
  app.getState().deleteMiss(miss);
  expect(app.getState().progress).toMatchObject({ openMissCount: 7, resolvedMissCount: 0 });
  expect(app.getSession(quizId).attempts).toHaveLength(10);
});

test('a resolved miss can be deleted', () => {
  const [miss] = getOpenMisses();
  app.playSession({ mode: 'review', misses: [miss] }, [true]);
  app.getState().deleteMiss(miss);
  expect(listMisses(app.getState().history, 'resolved')).toEqual([]);
  expect(app.getState().progress).toMatchObject({ openMissCount: 7, resolvedMissCount: 0 });
});

test('a deleted resolved miss still counts toward its badge after a relaunch', async () => {
  const [miss] = getOpenMisses();
  app.playSession({ mode: 'review', misses: [miss] }, [true]);
  app.getState().deleteMiss(miss);
  app = await relaunchStore(app);
  expect(getBadgeProgress('tenMissesResolved', app.getState()).current).toBe(1);
});

test('a deleted miss cannot be reviewed', () => {
  const [miss] = getOpenMisses();
  app.getState().deleteMiss(miss);
  expect(app.getState().startSession({ mode: 'review', misses: [miss] })).toBeNull();
});

test('an open review outlives the deletion of the session that it came from', () => {
  const reviewId = app.startSession({ mode: 'review' });
  app.getState().deleteSession(quizId);
  app.answerQuestions(reviewId, repeatResult(true, 8));
  expect(app.getSession(reviewId).state).toBe('completed');
  expect(app.getState().progress).toMatchObject({ openMissCount: 0, resolvedMissCount: 0 });
});

test('a miss resolved while its Daily Challenge is open stays resolved as that continues', () => {
  const dailyId = app.startSession({ mode: 'daily' });
  app.answerQuestions(dailyId, [false]);
  app.playSession({ mode: 'review', misses: [{ sessionId: dailyId, attemptIndex: 0 }] }, [true]);
  app.answerQuestions(dailyId, [true]);
  expect(app.getSession(dailyId).attempts[0].missState).toBe('resolved');
});
