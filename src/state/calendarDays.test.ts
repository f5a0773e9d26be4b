/** @jest-environment ./test/standIns/timeZoneEnvironment.js */
import * as fc from 'fast-check';

import { DAY_START_HOURS } from '@/calendar/localDate';
import { getStudyStreak } from '@/progress/studyStreak';
import { createDailySet } from '@/quiz/dailySet';
import { launchStore, relaunchStore, repeatResult } from '@test/standIns/storeDriver';

import { selectDailyStatus } from './selectors';

const HOUR_MS = 3_600_000;
const DAILY = { mode: 'daily' };

// The sign in an Etc/GMT name is the opposite of its UTC offset.
const TIME_ZONES = [
  ...Array.from({ length: 13 }, (_, hours) => `Etc/GMT+${hours}`),
  ...Array.from({ length: 14 }, (_, index) => `Etc/GMT-${index + 1}`),
  'Asia/Kathmandu',
];

let app;
beforeEach(async () => {
  setTimeZone('Europe/London');
  app = await launchStore();
});

function setLocalTime(localTime) {
  app.clock.setNowMs(new Date(localTime).getTime());
  app.getState().refreshClock();
}

function studyAt(...localTimes) {
  for (const localTime of localTimes) {
    setLocalTime(localTime);
    app.playSession({ mode: 'rhythm' }, repeatResult(true, 10));
  }
}

const getStreak = () => getStudyStreak(app.getState().profile, app.getState().today);
const getDailyStatus = () => selectDailyStatus(app.getState());

describe('study streak', () => {
  test('counts a day once', () => {
    studyAt('2027-01-07T00:01', '2027-01-07T23:50');
    expect(getStreak()).toBe(1);
  });

  test('lasts through the next day, and reads 0 once that day is skipped', () => {
    studyAt('2027-01-06T08:00', '2027-01-07T00:01');
    setLocalTime('2027-01-08T23:59');
    expect(getStreak()).toBe(2);
    setLocalTime('2027-01-09T00:00');
    expect(getStreak()).toBe(0);
  });

  test('a skipped 23-hour day restarts it, though under 24 hours passed', () => {
    studyAt('2027-03-27T23:50', '2027-03-29T00:10');
    expect(getStreak()).toBe(1);
  });

  test.each([
    [
      'the spring change',
      'America/New_York',
      '2027-03-13T23:30',
      '2027-03-14T00:10',
      '2027-03-15T00:10',
    ],
    [
      'the autumn change',
      'America/New_York',
      '2027-11-06T00:10',
      '2027-11-07T23:50',
      '2027-11-08T00:10',
    ],
    [
      'a change at midnight',
      'America/Santiago',
      '2024-09-07T23:50',
      '2024-09-08T01:00',
      '2024-09-09T00:10',
    ],
    [
      "a year's end",
      'Pacific/Auckland',
      '2026-12-30T09:00',
      '2026-12-31T23:50',
      '2027-01-01T00:10',
    ],
  ])('continues across %s in %s', (_, timeZone, ...localTimes) => {
    setTimeZone(timeZone);
    studyAt(...localTimes);
    expect(getStreak()).toBe(3);
  });

  test('survives a flight west that sets the date back', () => {
    setTimeZone('Asia/Tokyo');
    studyAt('2027-01-07T09:00', '2027-01-08T09:00', '2027-01-09T01:00');
    setTimeZone('America/Los_Angeles');
    studyAt('2027-01-08T20:00');
    expect(getStreak()).toBe(3);
  });

  test('continues after a flight east', () => {
    setTimeZone('America/Los_Angeles');
    studyAt('2027-01-07T20:00');
    setTimeZone('Europe/London');
    studyAt('2027-01-08T20:00');
    expect(getStreak()).toBe(2);
  });

  test('a session earns every date on which it has an answer', () => {
    studyAt('2027-01-07T23:59:50');
    expect(app.getState().profile.studyDays).toEqual(['2027-01-07', '2027-01-08']);
  });

  test('seven Rate Drill answers count, though the app is closed until the next day', async () => {
    studyAt('2027-01-06T09:00');
    setLocalTime('2027-01-07T09:00');
    app.answerQuestions(
      app.startSession({ mode: 'rate', rateMethod: 'sixSecond' }),
      repeatResult(true, 7),
    );
    await app.getState().flushWrites();
    app.clock.advanceBy(24 * HOUR_MS);
    app = await launchStore(app.dependencies);
    expect(getStreak()).toBe(2);
  });

  test('four Daily answers at 23:58 and the fifth at 00:01 count for both days', () => {
    studyAt('2027-01-06T09:00');
    setLocalTime('2027-01-07T23:58');
    const sessionId = app.startSession(DAILY);
    app.answerQuestions(sessionId, repeatResult(true, 4));
    setLocalTime('2027-01-08T00:01');
    app.answerQuestions(sessionId, [true]);
    expect(getStreak()).toBe(3);
  });
});

test("the date follows the device's time zone while the engine keeps the old one", () => {
  app.clock.setTimeZone('Australia/Sydney');
  setLocalTime('2027-01-07T20:00');
  expect(app.getState().today).toBe('2027-01-08');
});

test("the device's time zone is read once a minute", () => {
  const getTimeZone = jest.spyOn(app.clock, 'getTimeZone');
  app.answerQuestions(app.startSession({ mode: 'rhythm' }), repeatResult(true, 10), 6000);
  expect(getTimeZone).toHaveBeenCalledTimes(1);
});

describe('the day start', () => {
  const setDayStart = (dayStartHour) => app.getState().updateSettings({ dayStartHour });

  test.each([
    [4, '2027-01-08T03:59', '2027-01-07'],
    [4, '2027-01-08T04:00', '2027-01-08'],
    [12, '2027-01-08T11:59', '2027-01-07'],
    [12, '2027-01-08T12:00', '2027-01-08'],
  ])('at hour %i makes %s part of %s', (dayStartHour, localTime, expected) => {
    setLocalTime(localTime);
    setDayStart(dayStartHour);
    expect(app.getState().today).toBe(expected);
  });

  test('at noon keeps a night shift on one study day after a relaunch', async () => {
    setDayStart(12);
    app = await relaunchStore(app);
    studyAt('2027-01-07T22:00', '2027-01-08T06:00');
    expect(app.getState().profile.studyDays).toEqual(['2027-01-07']);
  });

  test('never shortens the streak of a daily habit, whenever and however often it changes', async () => {
    const dayStartHours = fc.constantFrom(...DAY_START_HOURS);
    const changes = fc.array(fc.tuple(fc.nat(71), dayStartHours), { minLength: 1, maxLength: 4 });
    const property = fc.asyncProperty(
      dayStartHours,
      fc.nat(13),
      changes,
      async (firstStart, studyHour, changeList) => {
        app = await launchStore();
        setDayStart(firstStart);
        setLocalTime('2027-01-08T00:30');
        const startMs = app.clock.getNowMs();
        const startsByHour = new Map(changeList);
        for (let hour = 0; hour < 120; hour += 1) {
          const streakBefore = getStreak();
          setLocalTime(startMs + hour * HOUR_MS);
          if (startsByHour.has(hour)) setDayStart(startsByHour.get(hour));
          if (hour % 24 === studyHour) app.playSession({ mode: 'speed' }, [true]);
          expect(getStreak()).toBeGreaterThanOrEqual(streakBefore);
        }
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });

  test('keeps a streak across the date that it skipped after a relaunch', async () => {
    setDayStart(12);
    studyAt('2027-01-08T08:00');
    setDayStart(0);
    app = await relaunchStore(app);
    studyAt('2027-01-09T08:00');
    expect(getStreak()).toBe(2);
  });

  test('does not restore a streak that has lapsed', () => {
    setDayStart(12);
    studyAt('2027-01-07T13:00');
    setLocalTime('2027-01-09T13:00');
    setDayStart(0);
    expect(getStreak()).toBe(0);
  });
});

describe('Daily Challenge', () => {
  test.each(TIME_ZONES)('one calendar date gives one set in %s', (timeZone) => {
    setTimeZone(timeZone);
    for (const localTime of ['2027-03-01T00:00:00', '2027-03-01T23:59:59']) {
      setLocalTime(localTime);
      const sessionId = app.startSession(DAILY);
      expect(app.getSession(sessionId).pendingQuestions).toEqual(createDailySet('2027-03-01'));
      app.getState().quitSession(sessionId);
    }
  });

  test('uses 6 s strips whatever the setting', () => {
    app.getState().updateSettings({ stripDurationS: 10 });
    const { pendingQuestions } = app.getSession(app.startSession(DAILY));
    expect(pendingQuestions).toMatchObject(Array(5).fill({ stripKey: { durationS: 6 } }));
  });

  test('resumes after another mode and a relaunch', async () => {
    const sessionId = app.startSession(DAILY);
    app.answerQuestions(sessionId, [true, false]);
    app.playSession({ mode: 'speed' }, [true]);
    app = await relaunchStore(app);
    expect(getDailyStatus()).toMatchObject({ state: 'inProgress', session: { questionIndex: 2 } });
    expect(app.startSession(DAILY)).toBe(sessionId);
  });

  test('can be completed once a day', () => {
    const sessionId = app.playSession(DAILY, repeatResult(true, 5));
    expect(getDailyStatus()).toMatchObject({ state: 'done', session: { id: sessionId } });
    expect(app.getState().startSession(DAILY)).toBeNull();
  });

  test('stays done when its session is deleted', async () => {
    app.getState().deleteSession(app.playSession(DAILY, repeatResult(true, 5)));
    app = await relaunchStore(app);
    expect(getDailyStatus()).toEqual({ state: 'done', session: undefined });
  });

  test("yesterday's completion is gone at midnight", () => {
    app.playSession(DAILY, repeatResult(true, 5));
    setLocalTime('2027-01-08T00:00');
    expect(getDailyStatus().state).toBe('notStarted');
  });

  test("a set begun at 23:59 and finished at 00:01 does not block the new day's", () => {
    setLocalTime('2027-01-07T23:59');
    app.answerQuestions(app.startSession(DAILY), repeatResult(true, 5), 24_000);
    expect(app.getState().profile.dailyDates).toEqual(['2027-01-07']);
    expect(app.getSession(app.startSession(DAILY)).dailyDate).toBe('2027-01-08');
  });

  test("yesterday's unfinished set gives way to today's", () => {
    const staleId = app.startSession(DAILY);
    app.answerQuestions(staleId, [true]);
    setLocalTime('2027-01-08T09:00');
    app.startSession(DAILY);
    expect(app.getState().openSessions).toMatchObject([{ dailyDate: '2027-01-08' }]);
    expect(app.getSession(staleId).attempts).toHaveLength(1);
  });
});
