import * as fc from 'fast-check';

import { getMissId, listMisses } from '@/progress/misses';
import { MODE_IDS } from '@/quiz/modes';
import { createHistory } from '@test/standIns/createHistory';
import { createMemoryStorage, isRead, isWrite } from '@test/standIns/memoryStorage';
import { launchStore } from '@test/standIns/storeDriver';

const selectByIndex = (items, index) => items[index % items.length];

/** One string for each fact that must not be lost or come back: an answer, a miss or a badge. */
function listFacts({ history, badges }) {
  const answers = history
    .flat()
    .flatMap(({ id, attempts }) =>
      attempts.map(
        ({ createdAtMs, isCorrect }, index) => `answer ${id}/${index} ${createdAtMs} ${isCorrect}`,
      ),
    );
  const misses = listMisses(history, 'open').map((miss) => `miss ${getMissId(miss)}`);
  const awards = Object.entries(badges).map(
    ([id, award]) => `badge ${id} ${JSON.stringify(award)}`,
  );
  return new Set([...answers, ...misses, ...awards]);
}

/** Tracks what storage must hold, given which saves the store has reported as successful. */
function createOracle(initialState) {
  let savedFacts = listFacts(initialState);
  let unsavedRemovals = [];
  let unsavedResets = [];
  const removedFacts = new Set();

  return {
    recordRemoval(state, isReset) {
      const facts = listFacts(state);
      const removals = [...savedFacts].filter((fact) => !facts.has(fact));
      for (const fact of removals) savedFacts.delete(fact);
      unsavedRemovals.push(...removals);
      if (isReset) unsavedResets.push(removals);
      return removals;
    },
    recordSave(state) {
      savedFacts = listFacts(state);
      for (const fact of unsavedRemovals) removedFacts.add(fact);
      unsavedRemovals = [];
    },
    checkLaunch(state) {
      const facts = listFacts(state);
      expect([...savedFacts].filter((fact) => !facts.has(fact))).toEqual([]);
      expect([...removedFacts].filter((fact) => facts.has(fact))).toEqual([]);
      for (const resetFacts of unsavedResets) {
        const remainingCount = resetFacts.filter((fact) => facts.has(fact)).length;
        expect([0, resetFacts.length]).toContain(remainingCount);
      }
      // An interrupted removal has now either happened or not, for good.
      for (const fact of unsavedRemovals) (facts.has(fact) ? savedFacts : removedFacts).add(fact);
      unsavedRemovals = [];
      unsavedResets = [];
    },
  };
}

const ACTIONS = {
  play(app, { index, results }) {
    const mode = selectByIndex(MODE_IDS, index);
    const sessionId = app.getState().startSession({ mode, rateMethod: 'sixSecond' });
    const isOpen = () => app.getState().openSessions.some(({ id }) => id === sessionId);
    for (const isCorrect of results) if (isOpen()) app.answerQuestions(sessionId, [isCorrect]);
  },
  end(app, { index }) {
    const session = selectByIndex(app.getState().openSessions, index);
    if (session) app.endSession(session.id);
  },
  deleteSession(app, { index }) {
    const session = selectByIndex(app.getState().history.flat(), index);
    if (session) app.getState().deleteSession(session.id);
  },
  deleteMiss(app, { index }) {
    const miss = selectByIndex(listMisses(app.getState().history, 'open'), index);
    if (miss) app.getState().deleteMiss(miss);
  },
  reset: (app) => app.getState().resetAll(),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'play', 'play', 'play', 'deleteSession'),
  index: fc.nat(1000),
  results: fc.array(fc.boolean(), { maxLength: 20, size: 'max' }),
  // With `overlap`, the next action starts while this one's writes are in flight.
  outcome: fc.constantFrom('save', 'overlap', 'writeFailure', 'restart', 'kill', 'readFailure'),
  callIndex: fc.nat(10),
});

function createCallCounter(isCounted, shouldFail) {
  let callCount = 0;
  return (call) => isCounted(call) && shouldFail(callCount++);
}

/** Stops `app` from touching storage again, and launches another over the same items. */
function killAndLaunch(app, shouldFail = () => false) {
  app.storage.failWhen(() => true);
  const storage = createMemoryStorage(app.storage.items);
  storage.failWhen(shouldFail);
  return launchStore({ ...app.dependencies, storage });
}

function injectWriteFault(storage, { outcome, callIndex }) {
  const isFailing = (index) =>
    (outcome === 'kill' && index >= callIndex) ||
    (outcome === 'writeFailure' && index === callIndex);
  storage.failWhen(createCallCounter(isWrite, isFailing));
}

async function runStep(app, oracle, step) {
  const { action, outcome, callIndex } = step;
  // Only a reset makes more than three writes.
  injectWriteFault(app.storage, action === 'reset' ? step : { outcome, callIndex: callIndex % 3 });
  // A reset changes memory only once it is committed.
  const resetResult = ACTIONS[action](app, step);
  if (resetResult) await resetResult;
  const removals = oracle.recordRemoval(app.getState(), action === 'reset');
  if (action !== 'reset' && action !== 'deleteSession') {
    expect(removals.filter((fact) => !fact.startsWith('miss'))).toEqual([]);
  }
  if (outcome === 'overlap') {
    for (let tick = 0; tick < 3 * callIndex; tick += 1) await Promise.resolve();
    return app;
  }

  await app.getState().flushWrites();
  if (app.getState().saveStatus === 'ok') oracle.recordSave(app.getState());
  if (outcome === 'save' || outcome === 'writeFailure') return app;

  if (outcome === 'readFailure') {
    const failRead = createCallCounter(isRead, (index) => index === callIndex);
    const unsavedApp = await killAndLaunch(app, failRead);
    ACTIONS[action](unsavedApp, step);
    await unsavedApp.getState().flushWrites();
  }
  const nextApp = await killAndLaunch(app);
  oracle.checkLaunch(nextApp.getState());
  if (outcome === 'restart') {
    app.getState().refreshClock();
    for (const field of ['history', 'progress', 'profile', 'badges', 'openSessions']) {
      expect(nextApp.getState()[field]).toEqual(app.getState()[field]);
    }
  }
  return nextApp;
}

test('no saved answer is lost, nothing deleted returns, and no reset is left half done', async () => {
  // The last of these pages is nearly full, so most runs also start a new one.
  const initialItems = await createHistory(680);
  const finalStep = { action: 'end', index: 0, outcome: 'restart', callIndex: 0 };
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 25, size: 'max' }),
    async (steps) => {
      let app = await launchStore({ storage: createMemoryStorage(new Map(initialItems)) });
      const oracle = createOracle(app.getState());
      for (const step of [...steps, finalStep]) app = await runStep(app, oracle, step);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
