import { MS_PER_DAY } from '@/calendar/localDate';
import { MODE_IDS } from '@/quiz/modes';
import { launchStore, repeatResult } from '@test/standIns/storeDriver';
import { advanceTimers, launchApp } from '@test/support/launchApp';
import { answerStrip, pressButton, pressControl, selectRhythm } from '@test/support/userActions';

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

async function answerOneStrip(app, startButtonName) {
  await pressButton(startButtonName);
  await answerStrip(app, true);
}

/** Each plays its mode from Practice as far as a marked answer. */
const MODE_SCENARIOS = {
  rhythm: (app) => answerOneStrip(app, 'Start quiz'),
  daily: (app) => answerOneStrip(app, /Daily Challenge/),
  weak: (app) => answerOneStrip(app, /Weak Areas/),
  speed: () => pressButtons(/Speed Round/, 'Start the clock', 'Asystole'),
  rate: () => pressButtons(/Rate Drill/, /^Six-second/, '7', '0', 'Check answer'),
  interval: () => pressButtons(/Interval Drill/, '1', '6', '0', 'Check answer'),
  async monitor(app) {
    await pressButtons(/Monitor Watch/, 'Start watching');
    await advanceTimers(22_000);
    await answerStrip(app, true);
  },
  async review(app) {
    await pressButton(/Review Misses/);
    await answerOneStrip(app, 'Retry all');
  },
  async dueReview(app) {
    await app.relaunch({ afterMs: MS_PER_DAY });
    await answerOneStrip(app, /Today’s review/);
  },
  async mock(app) {
    await pressButtons(/Mock Exam/, 'Start exam');
    await selectRhythm(app, true);
    await pressButtons(/^All questions/, 'Submit exam', 'Submit anyway');
  },
  async abg() {
    await pressButtons(/ABG Quiz/, 'Start quiz', 'Normal', 'Normal', 'Normal');
    await pressControl('radio', 'Metabolic acidosis');
    await pressButton(/^Partial/);
  },
};

describe('Acceptance check 12: Offline', () => {
  const failRequest = jest.fn(() => {
    throw new TypeError('Network request failed');
  });

  beforeAll(() => {
    for (const name of NETWORK_APIS) globalThis[name] = failRequest;
  });

  test.each(MODE_IDS)('%s mode marks and saves an answer with no request', async (mode) => {
    const driver = await launchStore();
    driver.playSession({ mode: 'rhythm', questionPool: ['svt', 'pvc'] }, repeatResult(false, 10));
    await driver.getState().flushWrites();
    const app = await launchApp(driver.dependencies);

    await MODE_SCENARIOS[mode](app);

    const session = await app.readSession();
    expect(session.mode).toBe(mode);
    expect(session.attempts).not.toHaveLength(0);
    expect(failRequest).not.toHaveBeenCalled();
  });
});
