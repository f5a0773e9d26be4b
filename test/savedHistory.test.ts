import { createAbgSteps } from '@/abg/abgSteps';
import { createReadingSteps } from '@/ecg/findings/readingSteps';
import { generateStrip } from '@/ecg/generateStrip';
import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';
import { listStudyDays } from '@/quiz/endSession';
import { partitionSteps } from '@/quiz/gatedSteps';
import { getScore } from '@/quiz/score';
import { selectOpenSession } from '@/state/selectors';
import { PROFILE_KEY } from '@/storage/storageKeys';
import { createManualClock } from '@test/standIns/manualClock';
import { createMemoryStorage } from '@test/standIns/memoryStorage';
import { launchStore } from '@test/standIns/storeDriver';
import { getSavedContent, listKillOutcomes } from '@test/support/killPoints';

// Version 1.0.0's web build saved these keys. Never regenerate them: add a fixture for a new format.
import decodedFixture from './fixtures/history-v1.decoded.json';
import savedFixture from './fixtures/history-v1.saved.json';
// Version 1.0.0's store saved these, in Node.
import openSessionsFixture from './fixtures/open-sessions-v1.saved.json';

function launchWithFixture({ items, savedAtMs } = savedFixture) {
  return launchStore({
    storage: createMemoryStorage(new Map(Object.entries(items))),
    clock: createManualClock(savedAtMs),
  });
}

/** Version 1 held a strip's key as loose fields, and step choices as option indexes. */
function toVersion1Question(question) {
  const { stripKey, abgCase, stepChoices } = question;
  if (!stepChoices) return { ...question, ...stripKey };
  const optionIndexes = createAbgSteps(abgCase, 'mmHg').map(({ id, options }) =>
    options.findIndex((option) => option.id === stepChoices[id]),
  );
  return { ...question, stepChoices: optionIndexes };
}

function toVersion1Session(session) {
  const { config, attempts, pendingQuestions, stepChoices, drafts } = session;
  return {
    ...session,
    ...config,
    rhythmPool: config.questionPool,
    stripDurationS: config.durationS,
    studyDay: listStudyDays(session)[0] ?? null,
    attempts: attempts.map(toVersion1Question),
    pendingQuestions: pendingQuestions.map(toVersion1Question),
    stepChoices: Object.values(stepChoices),
    drafts: drafts.map((draft) => ({ ...draft, chosen: draft.answer?.chosen ?? null })),
  };
}

describe('a history saved by version 1.0.0', () => {
  test('loads as writable', async () => {
    const { getState } = await launchWithFixture();

    expect(getState().saveStatus).toBe('ok');
  });

  test('is rewritten in format 2 at its first launch', async () => {
    const { getState, storage } = await launchWithFixture();

    await getState().flushWrites();

    expect([...storage.items.values()].map((text) => JSON.parse(text).version)).toEqual([2, 2, 2]);
  });

  test('opens whole after a kill at any write of that launch', async () => {
    const expected = await launchWithFixture();
    const items = new Map(Object.entries(savedFixture.items));

    const outcomes = await listKillOutcomes(items, undefined, { clock: expected.clock });

    const contents = outcomes.map(({ relaunched }) => getSavedContent(relaunched));
    expect(contents).toEqual(Array(items.size + 1).fill(getSavedContent(expected)));
  });

  test('is cleared if version 1.0.0 was killed during a reset', async () => {
    const profileText = savedFixture.items[PROFILE_KEY].replace(
      '"isResetPending":false',
      '"isResetPending":true',
    );

    const { getState } = await launchWithFixture({
      ...savedFixture,
      items: { ...savedFixture.items, [PROFILE_KEY]: profileText },
    });

    expect([getState().history, getState().badges]).toEqual([[], {}]);
  });

  test('has every session with the score that was played', async () => {
    const { getState } = await launchWithFixture();

    const results = getState()
      .history.flat()
      .map(({ mode, state, attempts }) => [
        mode,
        state,
        getScore(attempts).correctCount,
        attempts.length,
      ]);

    expect(results).toEqual([
      ['rhythm', 'completed', 7, 10],
      ['rhythm', 'abandoned', 1, 1],
      ['rhythm', 'completed', 0, 10],
      ['speed', 'timedOut', 3, 4],
      ['rate', 'completed', 4, 5],
      ['rate', 'abandoned', 1, 2],
      ['abg', 'abandoned', 2, 3],
      ['mock', 'completed', 2, 20],
      ['daily', 'completed', 4, 5],
      ['weak', 'abandoned', 1, 2],
      ['review', 'abandoned', 2, 3],
      ['mock', 'inProgress', 0, 0],
    ]);
  });

  test('keeps every field that version 1.0.0 decoded', async () => {
    const { profile, badges, history } = (await launchWithFixture()).getState();

    const sessions = history.flat().map(toVersion1Session);

    expect({ profile, badges, sessions }).toMatchObject(decodedFixture);
  });

  test('has 31 of its 34 misses open, with two resolved and one deleted', async () => {
    const { getState } = await launchWithFixture();

    expect(getState().progress).toMatchObject({ openMissCount: 31, resolvedMissCount: 2 });
  });

  test('resumes its open Mock Exam and marks the saved drafts', async () => {
    const driver = await launchWithFixture();
    const exam = selectOpenSession(driver.getState(), 'mock');

    driver.answerQuestions(exam.id, [true]);
    driver.endSession(exam.id);

    const { attempts } = driver.getSession(exam.id);
    const answered = attempts.filter(({ chosen }) => chosen !== null);
    expect(answered.map(({ isCorrect }) => isCorrect)).toEqual([true, false, true, true, true]);
  });
});

describe('a session that version 1.0.0 left open', () => {
  describe.each([
    ['abg', ({ abgCase }) => createAbgSteps(abgCase), [true, false, true]],
    [
      'rhythm',
      ({ stripKey }) => createReadingSteps(generateStrip(stripKey), 'ms', CORE_RHYTHM_IDS),
      [true, false, true, true],
    ],
  ])('before the last step of its second %s question', (mode, createSteps, expectedResults) => {
    let driver;
    let session;
    let steps;
    beforeEach(async () => {
      driver = await launchWithFixture(openSessionsFixture[mode]);
      session = selectOpenSession(driver.getState(), mode);
      steps = partitionSteps(createSteps(session.pendingQuestions[0]), session.stepChoices);
    });

    test('keeps the verdict of each answered step', () => {
      expect(steps.answered.map(({ isCorrect }) => isCorrect)).toEqual(expectedResults);
    });

    test('accepts an answer to the last step', () => {
      driver.getState().answerStep(session.id, 1, steps.current.id, steps.current.correctId);

      expect(driver.haptics.verdicts).toEqual([true]);
    });
  });

  test('after one of three reviews resolves the other two misses', async () => {
    const driver = await launchWithFixture(openSessionsFixture.review);

    driver.answerQuestions(selectOpenSession(driver.getState(), 'review').id, [true, true]);

    expect(driver.getState().progress).toMatchObject({ openMissCount: 0, resolvedMissCount: 3 });
  });
});
