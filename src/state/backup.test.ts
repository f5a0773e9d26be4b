import { MS_PER_DAY } from '@/calendar/localDate';
import { createHistory } from '@test/standIns/createHistory';
import { createMemoryStorage, isWrite } from '@test/standIns/memoryStorage';
import { launchStore, relaunchStore, repeatResult } from '@test/standIns/storeDriver';
import { getSavedContent, listKillOutcomes } from '@test/support/killPoints';

const launchWithItems = (items) => launchStore({ storage: createMemoryStorage(new Map(items)) });
const listKeys = (app) => [...app.storage.items.keys()].sort();
const playQuiz = (app) => app.playSession({ mode: 'rhythm' }, repeatResult(true, 10));

async function createBackup(source) {
  await source.getState().saveBackup();
  source.files.setPickedFile([...source.files.savedFiles.values()].at(-1));
  return source.getState().openBackup();
}

let shortItems;
let longItems;
beforeAll(async () => {
  longItems = await createHistory(600);
  const app = await launchWithItems(await createHistory(0));
  app.clock.advanceBy(-MS_PER_DAY);
  app.getState().updateSettings({ theme: 'dark' });
  playQuiz(app);
  app.getState().deleteSession(app.playSession({ mode: 'rhythm' }, [false]));
  playQuiz(app);
  app.answerQuestions(app.startSession({ mode: 'daily' }), [false]);
  await app.getState().flushWrites();
  shortItems = app.storage.items;
});

test('a backup is named by the local date and time', async () => {
  const app = await launchStore();
  await app.getState().saveBackup();
  expect([...app.files.savedFiles.keys()]).toEqual(['marchout-backup-2027-01-07-120000.json']);
});

test('a backup holds answers that storage refused', async () => {
  const app = await launchStore();
  app.storage.failWhen(isWrite);
  playQuiz(app);
  expect((await createBackup(app)).data.history).toEqual(app.getState().history);
});

describe.each([
  ['shorter', () => [longItems, shortItems]],
  ['longer', () => [shortItems, longItems]],
])('restoring a %s history', (_, getItems) => {
  let oldItems;
  let oldApp;
  let source;
  let backup;
  beforeAll(async () => {
    [oldItems] = getItems();
    [oldApp, source] = await Promise.all(getItems().map(launchWithItems));
    backup = await createBackup(source);
  });

  const restoreBackup = (app) => app.getState().restoreBackup(backup);

  test('gives its history, badges, settings and progress at once', async () => {
    const app = await launchWithItems(oldItems);
    await restoreBackup(app);
    expect(getSavedContent(app)).toEqual(getSavedContent(source));
  });

  test('leaves the old or the new, as reported and with no other key, after a kill at any write', async () => {
    const outcomes = await listKillOutcomes(oldItems, restoreBackup);
    for (const { result: isRestored, relaunched } of outcomes) {
      const expected = isRestored ? source : oldApp;
      expect(getSavedContent(relaunched)).toEqual(getSavedContent(expected));
      expect(listKeys(relaunched)).toEqual(listKeys(expected));
    }
    expect(new Set(outcomes.map(({ result }) => result))).toEqual(new Set([false, true]));
  });

  test('is finished after a second kill at any write of the next launch', async () => {
    const { items } = (await listKillOutcomes(oldItems, restoreBackup)).find(
      ({ result }) => result,
    );
    for (const { relaunched } of await listKillOutcomes(items)) {
      expect(getSavedContent(relaunched)).toEqual(getSavedContent(source));
    }
  });

  test('changes nothing if its commit takes effect but reports failure', async () => {
    const app = await launchWithItems(oldItems);
    const { setItem } = app.storage;
    jest.spyOn(app.storage, 'setItem').mockImplementation(async (key, value) => {
      await setItem(key, value);
      if (value.includes('stagedPageCount')) throw new Error('setItem failed');
    });
    expect(await restoreBackup(app)).toBe(false);
    expect(app.storage.items).toEqual(oldItems);
  });
});

test('a restore that runs out of space frees the pages that it staged', async () => {
  const app = await launchWithItems(shortItems);
  app.storage.failWhen(({ method, key }) => method === 'setItem' && key.endsWith('staged/2'));
  expect(
    await app.getState().restoreBackup(await createBackup(await launchWithItems(longItems))),
  ).toBe(false);
  expect(app.storage.items).toEqual(shortItems);
});

test('a second restore cannot overwrite the staged pages of an unfinished one', async () => {
  const [app, first, second] = await Promise.all(
    [shortItems, longItems, shortItems].map(launchWithItems),
  );
  app.storage.failWhen((call) => isWrite(call) && call.key.includes('history'));
  await app.getState().restoreBackup(await createBackup(first));
  expect(await app.getState().restoreBackup(await createBackup(second))).toBe(false);
  expect(getSavedContent(await launchWithItems(app.storage.items))).toEqual(getSavedContent(first));
});

test('Reset all leaves everything or nothing, as reported, after a kill at any write', async () => {
  const [oldApp, emptyApp] = await Promise.all(
    [longItems, await createHistory(0)].map(launchWithItems),
  );
  const outcomes = await listKillOutcomes(longItems, (app) => app.getState().resetAll());
  for (const { result: isReset, relaunched } of outcomes) {
    expect(getSavedContent(relaunched)).toEqual(getSavedContent(isReset ? emptyApp : oldApp));
  }
});

describe('the automatic copy', () => {
  let app;
  beforeEach(async () => {
    app = await launchWithItems(shortItems);
    app.getState().saveAutomaticCopy();
  });

  const launchEmptied = () => launchStore({ ...app.dependencies, storage: createMemoryStorage() });
  const getOfferedHistory = async () =>
    (await launchEmptied()).getState().recoveryBackup?.data.history;

  test('is offered when storage comes up empty', async () => {
    expect(await getOfferedHistory()).toEqual(app.getState().history);
  });

  test('is not offered while storage has a history', async () => {
    expect((await relaunchStore(app)).getState().recoveryBackup).toBeNull();
  });

  test('is written once a day', () => {
    const write = jest.spyOn(app.files.automaticCopy, 'write');
    for (const elapsedMs of [0, MS_PER_DAY, 0]) {
      app.clock.advanceBy(elapsedMs);
      playQuiz(app);
      app.getState().saveAutomaticCopy();
    }
    expect(write.mock.calls.map(([date]) => date)).toEqual(['2027-01-08']);
  });

  test.each([
    ['an empty history', () => []],
    ['a partly read history', () => [...longItems, ['marchout/history/1', '{"version":99}']]],
  ])('is not replaced by %s', async (_, getItems) => {
    app.clock.advanceBy(MS_PER_DAY);
    const storage = createMemoryStorage(new Map(getItems()));
    (await launchStore({ ...app.dependencies, storage })).getState().saveAutomaticCopy();
    expect(await getOfferedHistory()).toEqual(app.getState().history);
  });

  test('follows a restore on the same day', async () => {
    await app.getState().restoreBackup(await createBackup(await launchWithItems(longItems)));
    expect(await getOfferedHistory()).toHaveLength(3);
  });

  test('is removed by Reset all', async () => {
    await app.getState().resetAll();
    expect(await app.files.automaticCopy.read()).toBeNull();
  });

  test('outlasts a reset that failed', async () => {
    app.storage.failWhen(isWrite);
    await app.getState().resetAll();
    expect(await getOfferedHistory()).toEqual(app.getState().history);
  });

  test('does not stop a launch if it cannot be read', async () => {
    jest.spyOn(app.files.automaticCopy, 'read').mockRejectedValue(new Error('read failed'));
    expect((await launchEmptied()).getState()).toMatchObject({
      isLoaded: true,
      recoveryBackup: null,
    });
  });
});
