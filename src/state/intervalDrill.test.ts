import { getBiasMs } from '@/progress/intervalStats';
import { EMPTY_PROGRESS } from '@/progress/progress';
import { launchStore, relaunchStore, repeatResult } from '@test/standIns/storeDriver';

async function playDrill(results) {
  const driver = await launchStore();
  const sessionId = driver.playSession({ mode: 'interval' }, results);
  return { driver, sessionId };
}

test('measurements leave rhythm accuracy and the answer streak alone', async () => {
  const { driver } = await playDrill(repeatResult(true, 15));
  const { rhythmStats, bestStreak } = EMPTY_PROGRESS;
  expect(driver.getState().progress).toMatchObject({ rhythmStats, bestStreak });
});

test('each interval has its own score and signed error', async () => {
  const { driver } = await playDrill([true, false, true, true, false, true]);
  const { qrs, qt } = driver.getState().progress.intervalStats;
  expect([qrs.correctCount, qrs.attemptCount, getBiasMs(qrs)]).toEqual([0, 2, 60]);
  expect([qt.correctCount, qt.attemptCount, getBiasMs(qt)]).toEqual([2, 2, 0]);
});

test('a relaunch restores an open drill and its tally, whatever the form of answer', async () => {
  const driver = await launchStore();
  const sessionId = driver.startSession({ mode: 'interval' });
  const measurements = [
    { durationMs: null, fromMs: null },
    { durationMs: 90, fromMs: 1234 },
    { durationMs: 385, fromMs: null },
  ];
  measurements.forEach((measurement, index) => {
    driver.getState().answerQuestion(sessionId, index, { kind: 'interval', measurement });
    driver.getState().goToNextQuestion(sessionId, index);
  });

  const relaunched = await relaunchStore(driver);

  const session = relaunched.getSession(sessionId);
  expect(session.attempts.map(({ measurement }) => measurement)).toEqual(measurements);
  expect(session).toEqual(driver.getSession(sessionId));
  expect(relaunched.getState().progress).toEqual(driver.getState().progress);
});
