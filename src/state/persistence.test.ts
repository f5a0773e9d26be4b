import { BADGES_KEY, getQuarantineKey, getPageKey, PROFILE_KEY } from '@/storage/storageKeys';
import { createHistory } from '@test/standIns/createHistory';
import { createMemoryStorage, isRead, isWrite } from '@test/standIns/memoryStorage';
import { createStandInDependencies } from '@test/standIns/standInDependencies';
import { launchStore, relaunchStore, repeatResult } from '@test/standIns/storeDriver';

import { createAppStore } from './createAppStore';

const PAGE_INDEXES = [0, 1, 2];
const ALL_KEYS = [PROFILE_KEY, BADGES_KEY, ...PAGE_INDEXES.map(getPageKey)];

const createPageText = (attemptRow, stateCode = 1) =>
  `{"version":1,"data":[["id",0,${stateCode},1700000000000,9,null,6,0,{},[${attemptRow}]]]}`;

const MALFORMED_TEXTS = [
  ['an empty string', ''],
  ['{', '{'],
  ['null', 'null'],
  ['[]', '[]'],
  ['no data', '{"version":1}'],
  ['wrong types', '{"version":1,"data":{"profile":{"studyDays":7},"firstSession":"yes"}}'],
  ['a wrong type in a row', createPageText('[0,9,9,3,"seed",6,3,0]')],
  ['a short row', createPageText('[0,9,9]')],
  ['an unknown rhythm', createPageText('[0,9,9,99,5,6,3,1]')],
  ['an unknown strip length', createPageText('[0,9,9,3,5,7,3,0]')],
  ['an open session with no question', createPageText('', 0)],
];

let savedItems;
let savedState;
beforeAll(async () => {
  savedItems = await createHistory(600);
  savedState = (await launchWith()).getState();
});

function createStorage(replacements = {}) {
  return createMemoryStorage(new Map([...savedItems, ...Object.entries(replacements)]));
}

const launchWith = (replacements) => launchStore({ storage: createStorage(replacements) });

async function playQuiz(app) {
  const sessionId = app.playSession({ mode: 'rhythm' }, repeatResult(true, 10));
  await app.getState().flushWrites();
  return sessionId;
}

describe('the saved history under test', () => {
  test('has three pages', () => {
    expect(new Set(savedItems.keys())).toEqual(new Set(ALL_KEYS));
  });

  test('pads every value past the 1,024 characters at which iOS rewrites unsafely', () => {
    for (const text of savedItems.values()) expect(text.length).toBeGreaterThan(1024);
  });

  test('accepts the page from which the malformed ones are derived', async () => {
    const app = await launchWith({ [getPageKey(0)]: createPageText('[0,9,9,3,5,6,3,0]') });
    expect(app.getSession('id').attempts).toMatchObject([{ chosen: 'atrialFibrillation' }]);
  });
});

describe.each(MALFORMED_TEXTS)('a key that holds %s', (_, text) => {
  test.each(PAGE_INDEXES)('as page %i, is skipped, and its text is kept', async (pageIndex) => {
    const app = await launchWith({ [getPageKey(pageIndex)]: text });
    const sessionId = await playQuiz(app);
    const otherSessions = savedState.history.filter((_, index) => index !== pageIndex).flat();
    const { history } = (await relaunchStore(app)).getState();
    expect(history.flat()).toEqual([...otherSessions, app.getSession(sessionId)]);
    expect(app.storage.items.get(getQuarantineKey(getPageKey(pageIndex)))).toBe(text);
  });

  test.each([PROFILE_KEY, BADGES_KEY])(
    'as %s, is started afresh, and its text is kept',
    async (key) => {
      const app = await launchWith({ [key]: text });
      expect(app.getState().history).toEqual(savedState.history);
      await playQuiz(app);
      expect(app.storage.items.get(getQuarantineKey(key))).toBe(text);
      const { profile, badges } = app.getState();
      expect((await relaunchStore(app)).getState()).toMatchObject({ profile, badges });
    },
  );
});

test('a malformed Profile is not overwritten until its text has been kept', async () => {
  const storage = createStorage({ [PROFILE_KEY]: '{' });
  storage.failWhen(({ key }) => key === getQuarantineKey(PROFILE_KEY));
  await playQuiz(await launchStore({ storage }));
  expect(storage.items.get(PROFILE_KEY)).toBe('{');
});

test('the study days of a malformed Profile are recovered from history', async () => {
  const { profile } = (await launchWith({ [PROFILE_KEY]: '{' })).getState();
  expect(profile.studyDays).toEqual(savedState.profile.studyDays);
});

describe.each([
  ['3 missing pages, with no saved page count', 3, undefined],
  ['100 missing pages', 100, 103],
])('after %s', (_, gapPageCount, pageCount) => {
  function launchWithGap() {
    const { data } = JSON.parse(savedItems.get(PROFILE_KEY));
    const storage = createStorage({
      [PROFILE_KEY]: JSON.stringify({ version: 2, data: { ...data, pageCount } }),
      [getPageKey(2 + gapPageCount)]: savedItems.get(getPageKey(2)),
    });
    storage.items.delete(getPageKey(2));
    return launchStore({ storage });
  }

  test('later pages load', async () => {
    expect((await launchWithGap()).getState().history.flat()).toEqual(savedState.history.flat());
  });

  test('the learner is told once', async () => {
    const app = await launchWithGap();
    expect(app.getState().hasSalvageNotice).toBe(true);
    expect((await relaunchStore(app)).getState().hasSalvageNotice).toBe(false);
  });

  test('Reset all removes later pages', async () => {
    const app = await launchWithGap();
    await app.getState().resetAll();
    expect([...app.storage.items.keys()]).toEqual([PROFILE_KEY]);
  });
});

test('a missing last page raises the notice', async () => {
  const storage = createStorage();
  storage.items.delete(getPageKey(2));
  expect((await launchStore({ storage })).getState().hasSalvageNotice).toBe(true);
});

test('Reset all removes the text of malformed documents', async () => {
  const app = await relaunchStore(
    await launchWith({ [getPageKey(1)]: '{', [PROFILE_KEY]: '{', [BADGES_KEY]: '{' }),
  );
  await app.getState().resetAll();
  expect([...app.storage.items.keys()]).toEqual([PROFILE_KEY]);
});

describe('what could not be read is never overwritten', () => {
  async function expectNoWrites(storage) {
    const itemsBefore = new Map(storage.items);
    const app = await launchStore({ storage });
    storage.stopFailing();
    const sessionId = await playQuiz(app);
    expect(app.getSession(sessionId).state).toBe('completed');
    expect(await app.getState().resetAll()).toBe(false);
    expect(app.getState().saveStatus).toBe('notSaving');
    expect(storage.items).toEqual(itemsBefore);
  }

  test.each(ALL_KEYS)('a newer version in %s', (key) =>
    expectNoWrites(createStorage({ [key]: '{"version":3,"rows":[]}' })),
  );

  test.each(ALL_KEYS)('a failed read of %s', (key) => {
    const storage = createStorage();
    storage.failWhen((call) => call.key === key);
    return expectNoWrites(storage);
  });

  test('a storage that fails every read', () => {
    const storage = createStorage();
    storage.failWhen(isRead);
    return expectNoWrites(storage);
  });

  test('the readable pages still load', async () => {
    const { history } = (await launchWith({ [getPageKey(1)]: '{"version":3}' })).getState();
    expect(history).toEqual([savedState.history[0], [], savedState.history[2]]);
  });

  test('a failed read is not retried', async () => {
    const storage = createStorage();
    storage.failNextCall();
    const app = await launchStore({ storage });
    await app.getState().loadState();
    expect(app.getState().saveStatus).toBe('notSaving');
  });

  test('actions before loading have no effect', async () => {
    const { getState } = createAppStore(createStandInDependencies({ storage: createStorage() }));
    const loading = getState().loadState();
    getState().resetAll();
    expect(getState().startSession({ mode: 'rhythm' })).toBeNull();
    await loading;
    expect(getState().history).toEqual(savedState.history);
  });
});

describe('writing', () => {
  let app;
  let sessionId;
  beforeEach(async () => {
    app = await launchWith();
    sessionId = app.startSession({ mode: 'rhythm' });
    await app.getState().flushWrites();
  });

  const waitForMicrotasks = () => new Promise(setImmediate);

  async function countSavedAnswers() {
    return (await launchStore({ storage: app.storage })).getSession(sessionId).attempts.length;
  }

  async function answerWhileWritesFail() {
    app.storage.failWhen(isWrite);
    app.answerQuestions(sessionId, [false]);
    await waitForMicrotasks();
    app.storage.stopFailing();
    expect(app.getState().saveStatus).toBe('writeFailing');
  }

  test('a launch writes nothing', async () => {
    const setItem = jest.spyOn(app.storage, 'setItem');
    await (await relaunchStore(app)).getState().flushWrites();
    expect(setItem).not.toHaveBeenCalled();
  });

  test('several answers in a row are one write of one page', async () => {
    const setItem = jest.spyOn(app.storage, 'setItem');
    app.answerQuestions(sessionId, [false, false, false]);
    await waitForMicrotasks();
    expect(setItem.mock.calls.map(([key]) => key)).toEqual([getPageKey(2)]);
    expect(await countSavedAnswers()).toBe(3);
  });

  test('a slow write cannot overwrite a later one', async () => {
    const { setItem } = app.storage;
    let finishSlowWrite;
    jest.spyOn(app.storage, 'setItem').mockImplementationOnce(async (key, value) => {
      await new Promise((resolve) => (finishSlowWrite = resolve));
      await setItem(key, value);
    });
    for (const isCorrect of [false, false]) {
      app.answerQuestions(sessionId, [isCorrect]);
      await waitForMicrotasks();
    }
    finishSlowWrite();
    await waitForMicrotasks();
    expect(await countSavedAnswers()).toBe(2);
  });

  test('a failed write is retried at the next answer', async () => {
    await answerWhileWritesFail();
    app.answerQuestions(sessionId, [false]);
    await waitForMicrotasks();
    expect(app.getState().saveStatus).toBe('ok');
    expect(await countSavedAnswers()).toBe(2);
  });

  test('a failed write is retried by flushWrites', async () => {
    await answerWhileWritesFail();
    await app.getState().flushWrites();
    expect(await countSavedAnswers()).toBe(1);
  });

  test('a new page is not written while the page before it cannot be', async () => {
    app.storage.failWhen(({ key }) => key === getPageKey(3));
    while (app.getState().history.length < 5) await playQuiz(app);
    expect(app.storage.items.has(getPageKey(4))).toBe(false);
  });

  test('a reset that cannot be written reports failure and clears nothing', async () => {
    const { history } = app.getState();
    app.storage.failWhen(isWrite);
    expect(await app.getState().resetAll()).toBe(false);
    expect(app.getState().history).toBe(history);
  });

  describe('in a full store', () => {
    beforeEach(async () => {
      const { items } = app.storage;
      const getUsedLength = () => [...items.values()].join('').length;
      const quota = getUsedLength();
      app.storage.failWhen(
        ({ key, value = '' }) =>
          getUsedLength() + value.length - (items.get(key)?.length ?? 0) > quota,
      );
      app.startSession({ mode: 'mock' });
      await waitForMicrotasks();
      expect(app.getState().saveStatus).toBe('writeFailing');
    });

    test('deleting sessions lets saving resume', async () => {
      for (const { id } of savedState.history[0]) app.getState().deleteSession(id);
      await waitForMicrotasks();
      expect(app.getState().saveStatus).toBe('ok');
    });

    test('Reset all still works', async () => {
      app.getState().resetAll();
      await waitForMicrotasks();
      expect([...app.storage.items.keys()]).toEqual([PROFILE_KEY]);
    });
  });
});
