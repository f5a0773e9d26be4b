import { MS_PER_DAY } from '@/calendar/localDate';
import { getCoreRhythmIds, getRhythm } from '@/ecg/rhythmCatalog';
import { CORE_RHYTHM_IDS, RHYTHM_IDS } from '@/ecg/rhythmIds';
import { BADGE_IDS, getBadgeProgress, listSessionBadges } from '@/progress/badges';
import { launchStore, repeatResult } from '@test/standIns/storeDriver';

const ARREST_IDS = ['ventricularTachycardia', 'ventricularFibrillation', 'asystole'];

let app;
beforeEach(async () => {
  app = await launchStore();
});

function playCorrect(mode, count, options = {}) {
  return app.playSession({ mode, ...options }, repeatResult(true, count));
}

/** Names the rhythms of `questionPool` correctly in rotation, `count` times in all. */
function nameRhythms(questionPool, count) {
  for (let index = 0; index < count;) {
    const sessionId = app.startSession({ mode: 'rhythm', questionPool });
    const { rhythmId } = app.getSession(sessionId).pendingQuestions[0].stripKey;
    if (rhythmId !== questionPool[index % questionPool.length]) continue;
    app.answerQuestion(sessionId, true);
    index += 1;
  }
}

function playDailies(dayCount) {
  for (let day = 0; day < dayCount; day += 1) {
    app.clock.advanceBy(MS_PER_DAY);
    playCorrect('daily', 5);
  }
}

function readRates(count) {
  playCorrect('rate', 15, { rateMethod: 'largeBoxes' });
  playCorrect('rate', count - 10, { rateMethod: 'sixSecond' });
}

function resolveMisses(count) {
  app.playSession({ mode: 'rhythm' }, repeatResult(false, 10));
  playCorrect('review', count);
}

/** Misses the first `missCount` questions whose rhythm's `isLethal` is as given. */
function sitExam(missCount, isLethal) {
  const sessionId = app.startSession({ mode: 'mock' });
  const { pendingQuestions } = app.getSession(sessionId);
  const misses = pendingQuestions
    .filter(({ stripKey }) => getRhythm(stripKey.rhythmId).isLethal === isLethal)
    .slice(0, missCount);
  app.answerQuestions(
    sessionId,
    pendingQuestions.map((question) => !misses.includes(question)),
  );
  app.endSession(sessionId);
}

const SCENARIOS = {
  firstSession: [1, playDailies],
  perfectQuiz: [10, (count) => playCorrect('rhythm', count)],
  tenInARow: [10, (count) => playCorrect('speed', count)],
  twentyFiveInARow: [25, (count) => playCorrect('speed', count)],
  allRhythms: [15, (count) => nameRhythms(CORE_RHYTHM_IDS, count)],
  allBlocks: [20, (count) => nameRhythms(getCoreRhythmIds('blocks'), count)],
  arrestRhythms: [15, (count) => nameRhythms(ARREST_IDS, count)],
  speedTen: [10, (count) => playCorrect('speed', count)],
  bothRateMethods: [20, readRates],
  perfectAbg: [10, (count) => playCorrect('abg', count)],
  mockPass: [85, (percent) => sitExam((100 - percent) / 5, false), 80],
  fiveDailies: [5, playDailies],
  sevenDayStreak: [7, playDailies],
  tenMissesResolved: [10, resolveMisses],
};

describe.each(BADGE_IDS)('%s', (badgeId) => {
  const [target, play, shortfall = target - 1] = SCENARIOS[badgeId];

  test(`is locked at ${shortfall} of ${target}`, () => {
    play(shortfall);
    expect(getBadgeProgress(badgeId, app.getState())).toEqual({ current: shortfall, target });
    expect(app.getState().badges).not.toHaveProperty(badgeId);
  });

  test(`is earned at ${target}`, () => {
    play(target);
    expect(app.getState().badges).toHaveProperty(badgeId);
  });
});

describe.each([
  ['rhythm', 'perfectQuiz'],
  ['speed', 'speedTen'],
])('ten right in %s mode', (mode, badgeId) => {
  test(`does not earn ${badgeId} on a pick that lacks a core rhythm`, () => {
    app.getState().updateSettings({ offeredRhythmIds: ['normalSinus', 'asystole'] });
    playCorrect(mode, 10);
    expect(getBadgeProgress(badgeId, app.getState()).current).toBe(0);
  });

  test(`earns ${badgeId} on all the rhythms`, () => {
    app.getState().updateSettings({ offeredRhythmIds: RHYTHM_IDS });
    playCorrect(mode, 10);
    expect(app.getState().badges).toHaveProperty(badgeId);
  });
});

test("a stage's practice does not earn perfectQuiz, though every core rhythm is in it", () => {
  for (const rhythmId of CORE_RHYTHM_IDS) app.getState().markLessonRead(rhythmId);
  playCorrect('rhythm', 10, { stage: 'blocks' });
  expect(app.getState().badges).not.toHaveProperty('perfectQuiz');
});

test('95% with a lethal miss does not earn mockPass', () => {
  sitExam(1, true);
  expect(app.getState().badges).not.toHaveProperty('mockPass');
});

test('a badge belongs to the session that first earned it', () => {
  const firstId = playCorrect('rhythm', 10);
  const secondId = playCorrect('rhythm', 10);
  const { badges } = app.getState();
  expect(listSessionBadges(badges, firstId)).toEqual(['firstSession', 'perfectQuiz', 'tenInARow']);
  expect(listSessionBadges(badges, secondId)).toEqual([]);
});
