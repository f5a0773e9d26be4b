import * as fc from 'fast-check';

import { DEFAULT_PROFILE } from '@/progress/profile';
import { BADGES_KEY, getPageKey, getQuarantineKey, PROFILE_KEY } from '@/storage/storageKeys';
import version1Fixture from '@test/fixtures/history-v1.saved.json';
import { createManualClock } from '@test/standIns/manualClock';
import { createMemoryStorage } from '@test/standIns/memoryStorage';
import { launchStore, relaunchStore, repeatResult } from '@test/standIns/storeDriver';

const PAGE_KEY = getPageKey(0);
const EXTRAS_COLUMN = 8;
const ATTEMPTS_COLUMN = 9;
const RHYTHM_COLUMN = 3;

const listAttempts = (app) =>
  app
    .getState()
    .history.flat()
    .flatMap(({ attempts }) => attempts);
const getSessionRows = (page) => page.sessions ?? page;
const getFirstAttemptRows = (page) => getSessionRows(page)[0][ATTEMPTS_COLUMN];

async function launchWithItems(items) {
  const app = await launchStore({
    storage: createMemoryStorage(new Map(items)),
    clock: createManualClock(version1Fixture.savedAtMs),
  });
  await app.getState().flushWrites();
  return app;
}

function launchEdited(items, key, editData) {
  const document = JSON.parse(items.get(key));
  editData(document.data);
  return launchWithItems([...items, [key, JSON.stringify(document)]]);
}

describe.each([1, 2])('in format %i', (version) => {
  let items;
  let intact;
  beforeAll(async () => {
    const version1Items = new Map(Object.entries(version1Fixture.items));
    intact = await launchWithItems(version1Items);
    items = version === 1 ? version1Items : intact.storage.items;
  });

  const launchWithUnknownRhythm = (savedItems = items) =>
    launchEdited(
      savedItems,
      PAGE_KEY,
      (page) => (getFirstAttemptRows(page)[0][RHYTHM_COLUMN] = 999),
    );

  test('intact data raises no notice', () => {
    expect(intact.getState().hasSalvageNotice).toBe(false);
  });

  test('an unknown rhythm code loses only its row', async () => {
    expect(listAttempts(await launchWithUnknownRhythm())).toEqual(listAttempts(intact).slice(1));
  });

  test('a null in any cell of an attempt row loses only that row', async () => {
    const attempts = listAttempts(intact);
    const property = fc.asyncProperty(
      fc.nat(attempts.length - 1),
      fc.nat(100),
      async (rowIndex, cellIndex) => {
        const app = await launchEdited(items, PAGE_KEY, (page) => {
          const row = getSessionRows(page).flatMap((session) => session[ATTEMPTS_COLUMN])[rowIndex];
          row[cellIndex % row.length] = null;
        });
        expect(listAttempts(app)).toEqual(attempts.filter((_, index) => index !== rowIndex));
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });

  test('a malformed session row loses only that session', async () => {
    const app = await launchEdited(items, PAGE_KEY, (page) => (getSessionRows(page)[0][1] = null));
    expect(app.getState().history.flat()).toEqual(intact.getState().history.flat().slice(1));
  });

  test('the text of a malformed row is kept', async () => {
    const { storage } = await launchWithUnknownRhythm();
    expect(storage.items.get(getQuarantineKey(PAGE_KEY))).toContain(',999,');
  });

  test('a second malformed row does not overwrite the text of the first', async () => {
    const { storage } = await launchWithUnknownRhythm(
      (await launchWithUnknownRhythm()).storage.items,
    );
    expect(storage.items.get(getQuarantineKey(PAGE_KEY)).match(/,999,/g)).toHaveLength(2);
  });

  test('only the launch that finds a malformed row raises the notice', async () => {
    const app = await launchWithUnknownRhythm();
    expect(app.getState().hasSalvageNotice).toBe(true);
    expect((await relaunchStore(app)).getState().hasSalvageNotice).toBe(false);
  });

  test('an unknown badge id loses no other badge', async () => {
    const app = await launchEdited(
      items,
      BADGES_KEY,
      (badges) => (badges.unknown = badges.firstSession),
    );
    expect(app.getState().badges).toEqual(intact.getState().badges);
  });

  test('a malformed badge loses only that badge', async () => {
    const app = await launchEdited(items, BADGES_KEY, (badges) => {
      badges.speedTen = badges.firstSession;
      badges.firstSession = null;
    });
    const { firstSession, ...others } = intact.getState().badges;
    expect(app.getState().badges).toEqual({ ...others, speedTen: firstSession });
  });

  test('an unknown lesson id loses only that lesson', async () => {
    const app = await launchEdited(items, PROFILE_KEY, ({ profile }) => {
      profile.lessonsRead = ['paper', 'unknown', 'svt'];
    });
    expect(app.getState().profile).toEqual({
      ...intact.getState().profile,
      lessonsRead: ['paper', 'svt'],
    });
  });

  test.each([undefined, null, 'sepia'])('a theme of %s alone takes its default', async (theme) => {
    const app = await launchEdited(items, PROFILE_KEY, ({ profile }) => {
      Object.assign(profile, { theme, isVibrationOn: false });
    });
    expect(app.getState().profile).toEqual({
      ...intact.getState().profile,
      theme: DEFAULT_PROFILE.theme,
      isVibrationOn: false,
    });
  });
});

describe('an open quiz with three answers', () => {
  let items;
  let sessionId;
  beforeAll(async () => {
    const app = await launchWithItems([]);
    sessionId = app.startSession({ mode: 'rhythm' });
    app.answerQuestions(sessionId, repeatResult(true, 3));
    await app.getState().flushWrites();
    items = app.storage.items;
  });

  test('can be finished after losing a row', async () => {
    const app = await launchEdited(
      items,
      PAGE_KEY,
      (page) => (getFirstAttemptRows(page)[1] = null),
    );
    app.answerQuestions(sessionId, repeatResult(true, 7));
    expect(app.getSession(sessionId).state).toBe('completed');
    expect(listAttempts(app).map(({ isCorrect }) => isCorrect)).toEqual(repeatResult(true, 9));
  });

  test.each([
    ['play state', (page) => (page.sessions[0][EXTRAS_COLUMN].playState.questionIndex = null)],
    ['config', (page) => (page.configs[0][0] = null)],
  ])('ends with its answers if its %s is malformed', async (_, editPage) => {
    const app = await launchEdited(items, PAGE_KEY, editPage);
    expect(app.getSession(sessionId).state).toBe('abandoned');
    expect(listAttempts(app)).toHaveLength(3);
  });
});
