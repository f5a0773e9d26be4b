import { getQuestionCount } from '@/quiz/session';
import { createRandom } from '@/random/mulberry32';
import { sampleInteger, sampleWeightedItem } from '@/random/sampling';
import type { StartOptions } from '@/state/appStoreState';

import { createManualClock } from './manualClock';
import { createSeededQuestionSource } from './questionSources';
import { launchStore } from './storeDriver';

const HISTORY_SEED = 2024;
const ACCURACY = 0.8;
const MS_PER_HOUR = 3_600_000;

const SESSION_MIX: readonly { options: StartOptions; weight: number }[] = [
  { options: { mode: 'rhythm' }, weight: 35 },
  { options: { mode: 'rhythm', stage: 'blocks' }, weight: 6 },
  { options: { mode: 'rhythm', questionPool: ['mobitzI', 'mobitzII'] }, weight: 6 },
  { options: { mode: 'speed' }, weight: 15 },
  { options: { mode: 'rate', rateMethod: 'largeBoxes' }, weight: 0.5 },
  { options: { mode: 'rate', rateMethod: 'sixSecond' }, weight: 0.5 },
  { options: { mode: 'abg' }, weight: 8 },
  { options: { mode: 'mock' }, weight: 5 },
  { options: { mode: 'daily' }, weight: 10 },
  { options: { mode: 'weak' }, weight: 8 },
  { options: { mode: 'review' }, weight: 3 },
];

/**
 * Plays `answerCount` answers in every mode through the real store, and returns the saved keys.
 * The history starts in 2023, and 100,000 answers span under three years.
 */
export async function createHistory(answerCount: number): Promise<Map<string, string>> {
  const random = createRandom(HISTORY_SEED);
  const driver = await launchStore({
    clock: createManualClock(Date.UTC(2023, 0, 1)),
    questionSource: createSeededQuestionSource(HISTORY_SEED + 1),
  });
  driver.getState().acceptDisclaimer();

  let remainingCount = answerCount;
  while (remainingCount > 0) {
    const { options } = sampleWeightedItem(random, SESSION_MIX, ({ weight }) => weight);
    const sessionId = driver.getState().startSession(options);
    if (sessionId === null) continue;
    const questionCount = getQuestionCount(driver.getSession(sessionId)) ?? 11;
    const sessionAnswerCount = Math.min(questionCount, 20, remainingCount);
    const maxAnswerTimeMs = options.mode === 'speed' ? 5000 : 25_000;
    for (let index = 0; index < sessionAnswerCount; index += 1) {
      const answerTimeMs = sampleInteger(random, 2000, maxAnswerTimeMs);
      driver.answerQuestions(sessionId, [random() < ACCURACY], answerTimeMs);
    }
    driver.endSession(sessionId);
    driver.clock.advanceBy(sampleInteger(random, 0, 4 * MS_PER_HOUR));
    remainingCount -= sessionAnswerCount;
  }
  await driver.getState().flushWrites();
  return driver.storage.items;
}
