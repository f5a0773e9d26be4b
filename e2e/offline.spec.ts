import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { MS_PER_DAY } from '@/calendar/localDate';
import { createGasSteps } from '@/quiz/gasSteps';
import type { ModeId } from '@/quiz/modes';

import { test as baseTest } from './support/fixtures';
import { failOneQuiz } from './support/routes';
import { readQuestion, readSession } from './support/savedState';
import { waitForPrecache } from './support/serviceWorker';
import { startStaticServer } from './support/staticServer';
import { expectStripDrawn } from './support/stripImage';
import {
  answerInterval,
  answerRate,
  answerSpeedStrip,
  answerStepCorrectly,
  answerStrip,
  getButton,
  getHeading,
  getText,
  openApp,
  pressButton,
  selectRhythm,
  startAbgQuiz,
  startMockExam,
  startMonitorWatch,
  startRateDrill,
  startSpeedRound,
} from './support/userActions';

/** Each test has its own copy of the export on its own server, which it can change or stop. */
const test = baseTest.extend({
  serviceWorkers: 'allow',
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  host: async ({}, runTest, testInfo) => {
    const directory = testInfo.outputPath('dist');
    cpSync('dist', directory, { recursive: true });
    const server = await startStaticServer(directory);
    await runTest({ ...server, directory });
    server.stop();
    rmSync(directory, { recursive: true });
  },
  baseURL: ({ host }, runTest) => runTest(host.url),
});

interface ModeActions {
  readonly startSession: (page: Page) => Promise<void>;
  readonly answerQuestion: (page: Page) => Promise<void>;
}

function createQuizActions(...buttonNames: (string | RegExp)[]): ModeActions {
  return {
    async startSession(page) {
      for (const name of buttonNames) await pressButton(page, name);
    },
    answerQuestion: (page) => answerStrip(page, true),
  };
}

const MODE_ACTIONS: Record<ModeId, ModeActions> = {
  // First, since an answer in another mode also reviews its rhythm.
  dueReview: createQuizActions(/^Today’s review/),
  rhythm: createQuizActions('Start quiz'),
  daily: createQuizActions(/^Daily Challenge/),
  weak: createQuizActions(/^Weak Areas/),
  review: createQuizActions(/^Review Misses/, 'Retry all'),
  speed: { startSession: startSpeedRound, answerQuestion: (page) => answerSpeedStrip(page, true) },
  monitor: {
    async startSession(page) {
      await startMonitorWatch(page);
      await getButton(page, 'Check answer').waitFor();
    },
    answerQuestion: (page) => answerStrip(page, true),
  },
  rate: {
    startSession: (page) => startRateDrill(page, 'Six-second'),
    answerQuestion: (page) => answerRate(page, 70),
  },
  interval: {
    startSession: (page) => pressButton(page, /^Interval Drill/),
    answerQuestion: (page) => answerInterval(page, '160'),
  },
  abg: {
    startSession: startAbgQuiz,
    async answerQuestion(page) {
      const steps = createGasSteps(await readQuestion(page));
      for (const step of steps) await answerStepCorrectly(page, step);
    },
  },
  mock: {
    startSession: startMockExam,
    async answerQuestion(page) {
      await selectRhythm(page, true);
      await pressButton(page, /^All questions/);
      await pressButton(page, 'Submit exam');
      await pressButton(page, 'Submit anyway');
    },
  },
};

test.beforeEach(async ({ page }) => {
  await openApp(page, '/', (driver) => {
    driver.clock.setNowMs(Date.now() - 2 * MS_PER_DAY);
    failOneQuiz(driver);
  });
  await waitForPrecache(page);
});

test.describe('Acceptance check 12: Offline', () => {
  test.beforeEach(async ({ host, context }) => {
    host.stop();
    await context.setOffline(true);
  });

  test('every mode launches, draws and saves an answer', async ({ page }) => {
    for (const mode of Object.keys(MODE_ACTIONS)) {
      await test.step(mode, async () => {
        await page.goto('/');
        await MODE_ACTIONS[mode].startSession(page);
        if (mode !== 'abg') await expectStripDrawn(page);

        await MODE_ACTIONS[mode].answerQuestion(page);

        const session = await readSession(page);
        expect(session.mode).toBe(mode);
        expect(session.attempts).not.toHaveLength(0);
      });
    }
  });

  test('a deep link that was never visited opens', async ({ page }) => {
    await page.goto('/rhythm/mobitzI?from=bookmark');

    await expect(getHeading(page, 'Mobitz I')).toBeVisible();
    await expectStripDrawn(page);
  });
});

test.describe('a new version', () => {
  function deployNewVersion(directory: string) {
    const htmlPath = path.join(directory, 'index.html');
    writeFileSync(htmlPath, readFileSync(htmlPath, 'utf8').replace('<body', '<body data-new'));
    execFileSync(process.execPath, ['--import', 'tsx', 'scripts/buildServiceWorker.ts', directory]);
  }

  async function downloadUpdate() {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing;
    if (worker) await new Promise((resolve) => worker.addEventListener('statechange', resolve));
  }

  test.beforeEach(async ({ page, host }) => {
    await startMockExam(page);
    await selectRhythm(page, true);
    await pressButton(page, 'Next');
    deployNewVersion(host.directory);
    await page.evaluate(downloadUpdate);
  });

  test('does not take over mid-exam, even on a reload', async ({ page }) => {
    await page.reload();

    await expect(getText(page, '2 / 20')).toBeVisible();
    await expect(page.locator('body')).not.toHaveAttribute('data-new');
  });

  test('takes over at the next launch, and resumes the exam', async ({ page, context }) => {
    const examUrl = page.url();
    const newWorker = context.serviceWorkers().at(-1);
    await page.close();
    await expect.poll(() => newWorker.evaluate(() => self.serviceWorker.state)).toBe('activated');

    const nextLaunch = await context.newPage();
    await nextLaunch.goto(examUrl);

    await expect(nextLaunch.locator('body')).toHaveAttribute('data-new');
    await expect(getText(nextLaunch, '2 / 20')).toBeVisible();
  });
});
