import { MS_PER_DAY } from '@/calendar/localDate';
import { createHistory } from '@test/standIns/createHistory';
import { createMemoryStorage } from '@test/standIns/memoryStorage';
import { launchStore, repeatResult } from '@test/standIns/storeDriver';
import { getSavedContent, listKillOutcomes } from '@test/support/killPoints';

import { BADGES_KEY, getPageKey, PROFILE_KEY } from './storageKeys';

const ATTEMPTS_COLUMN = 9;
const LAST_PAGE_KEY = getPageKey(2);

let initialItems;
beforeAll(async () => {
  initialItems = await createHistory(520);
});

let app;
let items;
let openQuizId;
beforeEach(async () => {
  app = await launchStore({ storage: createMemoryStorage(new Map(initialItems)) });
  ({ items } = app.storage);
  app.getState().markLessonRead('paper');
  openQuizId = app.startSession({ mode: 'rhythm' });
  app.answerQuestions(openQuizId, [true, false]);
  await app.getState().flushWrites();
  app.getState().saveAutomaticCopy();
});

function editDocument(key, editData) {
  const document = JSON.parse(items.get(key));
  editData(document.data);
  items.set(key, JSON.stringify(document));
}

function damageOpenQuizRow() {
  editDocument(LAST_PAGE_KEY, ({ sessions }) => {
    sessions.find(([id]) => id === openQuizId)[ATTEMPTS_COLUMN][0] = null;
  });
}

async function expectLaunchToLoseNothing() {
  const { hasSalvageNotice, ...content } = getSavedContent(await launchStore(app.dependencies));
  expect(getSavedContent(app)).toEqual({ ...content, hasSalvageNotice: false });
}

test.each([
  ['an unparseable page', () => items.set(getPageKey(0), '{')],
  ['a missing page', () => items.delete(getPageKey(1))],
  ['a malformed session', () => editDocument(getPageKey(0), (page) => (page.sessions[3] = null))],
  ['a malformed attempt', damageOpenQuizRow],
  ['unparseable badges', () => items.set(BADGES_KEY, '{')],
  ['an unparseable Profile', () => items.set(PROFILE_KEY, '{')],
  ['a missing Profile', () => items.delete(PROFILE_KEY)],
  ['a malformed list', () => editDocument(PROFILE_KEY, ({ profile }) => (profile.lessonsRead = 0))],
])('the automatic copy repairs %s', (_, damageStorage) => {
  damageStorage();
  return expectLaunchToLoseNothing();
});

test('a repair keeps the answers given since the copy', async () => {
  app.answerQuestions(openQuizId, [true]);
  app.playSession({ mode: 'speed' }, repeatResult(true, 3));
  await app.getState().flushWrites();
  damageOpenQuizRow();
  await expectLaunchToLoseNothing();
});

test('a repair does not bring back a session deleted from an intact page', async () => {
  app.getState().deleteSession(app.getState().history[0][0].id);
  await app.getState().flushWrites();
  items.delete(getPageKey(1));
  await expectLaunchToLoseNothing();
});

test('a lost session that was open in the copy ends with its answers', async () => {
  items.delete(LAST_PAGE_KEY);
  expect((await launchStore(app.dependencies)).getSession(openQuizId)).toMatchObject({
    state: 'abandoned',
    attempts: app.getSession(openQuizId).attempts,
  });
});

test('a repair reaches storage after a kill at any write', async () => {
  items.set(getPageKey(0), '{');
  const { files, clock } = app;
  for (const { relaunched } of await listKillOutcomes(items, undefined, { files, clock })) {
    const { getState } = await launchStore({ storage: relaunched.storage, clock });
    expect(getState().history).toEqual(app.getState().history);
  }
});

test("the next day's copy still holds a page that was damaged", async () => {
  items.set(getPageKey(0), '{');
  app.clock.advanceBy(MS_PER_DAY);
  (await launchStore(app.dependencies)).getState().saveAutomaticCopy();
  const { recoveryBackup } = (await launchStore({ files: app.files })).getState();
  expect(recoveryBackup.savedAtMs).toBe(app.clock.getNowMs());
  expect(recoveryBackup.data.history).toEqual(app.getState().history);
});
