import { isAnswered } from '@/quiz/question';
import { createHistory } from '@test/standIns/createHistory';
import { createMemoryStorage } from '@test/standIns/memoryStorage';
import { launchStore, repeatResult } from '@test/standIns/storeDriver';

// Screening would generate 30,000 strips, and changes only which seeds are saved.
jest.mock('@/ecg/screenStrip', () => ({ isAmbiguousStrip: () => false }));

const SETUP_TIMEOUT_MS = 300_000;

let longItems;
beforeAll(async () => {
  longItems = await createHistory(100_000);
}, SETUP_TIMEOUT_MS);

const launchWithItems = (items) => launchStore({ storage: createMemoryStorage(new Map(items)) });

/** Returns the length of each page write over 500 answers, on pages that hold only quizzes. */
async function measurePageWrites(items) {
  const app = await launchWithItems(items);
  const pageCount = app.getState().history.length;
  while (app.getState().history.length === pageCount) {
    app.playSession({ mode: 'rhythm' }, repeatResult(true, 10));
  }
  await app.getState().flushWrites();
  const setItem = jest.spyOn(app.storage, 'setItem');
  let sessionId;
  for (let answerIndex = 0; answerIndex < 500; answerIndex += 1) {
    if (answerIndex % 10 === 0) sessionId = app.startSession({ mode: 'rhythm' });
    app.answerQuestions(sessionId, [true], 15_000);
    await app.getState().flushWrites();
  }
  return setItem.mock.calls
    .filter(([key]) => key.includes('history'))
    .map(([, text]) => text.length);
}

test('100,000 answers survive a restart', async () => {
  const { history } = (await launchWithItems(longItems)).getState();
  expect(history.flat().flatMap(({ attempts }) => attempts.filter(isAnswered)).length).toBe(
    100_000,
  );
});

test('100,000 answers take under 5 MB in all, keys included', () => {
  expect(Buffer.byteLength([...longItems].flat().join(''))).toBeLessThan(5_000_000);
});

test('no key holds 100 KB', () => {
  expect(Math.max(...[...longItems.values()].map((text) => text.length))).toBeLessThan(100_000);
});

test('an answer is one page write, of the same size at 100,000 answers as at 1,000', async () => {
  const longWrites = await measurePageWrites(longItems);
  const shortWrites = await measurePageWrites(await createHistory(1000));
  expect(longWrites).toHaveLength(500);
  // Each session's first sequence number has two more digits, and seeds vary in length.
  expect(Math.max(...longWrites) / Math.max(...shortWrites)).toBeLessThan(1.02);
});
