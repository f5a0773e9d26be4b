import { createHistory } from '@test/standIns/createHistory';
import { createMemoryStorage } from '@test/standIns/memoryStorage';
import { launchStore, relaunchStore } from '@test/standIns/storeDriver';

import { listMisses } from './misses';

// Screening changes only which seeds are saved.
jest.mock('@/ecg/screenStrip', () => ({ isAmbiguousStrip: () => false }));

let items;
beforeAll(async () => {
  items = await createHistory(5000);
}, 60_000);

let app;
beforeEach(async () => {
  app = await launchStore({ storage: createMemoryStorage(new Map(items)) });
});

function deleteSessionAt(index) {
  app.getState().deleteSession(app.getState().history.flat().at(index).id);
}

async function expectProgressOfFullReplay() {
  expect(app.getState().progress).toEqual((await relaunchStore(app)).getState().progress);
}

test.each([0, 199, 200, 300, -1])('deleting session %i gives a full replay’s progress', (index) => {
  deleteSessionAt(index);
  return expectProgressOfFullReplay();
});

test('a deletion does not undo a change to an earlier session', () => {
  app.getState().deleteMiss(listMisses(app.getState().history, 'open').at(-1));
  deleteSessionAt(-1);
  return expectProgressOfFullReplay();
});

test('deleting the newest session replays only the last batch', () => {
  const { replayCache } = app.getState();
  deleteSessionAt(-1);
  const reuseFlags = app.getState().replayCache.map((batch) => replayCache.includes(batch));
  expect(reuseFlags).toEqual([true, true, false]);
});
