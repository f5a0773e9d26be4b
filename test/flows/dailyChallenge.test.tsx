import { screen } from '@testing-library/react-native';

import { createManualClock } from '@test/standIns/manualClock';
import { createSeededQuestionSource } from '@test/standIns/questionSources';
import { launchApp } from '@test/support/launchApp';
import { getDisplayedStrip } from '@test/support/screenQueries';
import { answerStrips, pressButton } from '@test/support/userActions';

async function openDailyAt(localTime, overrides = {}) {
  const clock = createManualClock(new Date(localTime).getTime());
  const app = await launchApp({ clock, ...overrides });
  await pressButton(/Daily Challenge/);
  return app;
}

/** Returns the rhythm and seed of each strip shown. */
async function answerAll(app) {
  const stripKeys = [];
  while (stripKeys.length < 5) {
    const { rhythmId, seed } = getDisplayedStrip();
    stripKeys.push(`${rhythmId} ${seed}`);
    await answerStrips(app, [true]);
  }
  return stripKeys;
}

test('Acceptance check 9: Daily Challenge is shared', async () => {
  const firstDeviceKeys = await answerAll(await openDailyAt('2027-01-07T06:00'));
  screen.unmount();

  const questionSource = createSeededQuestionSource(99);
  const secondDeviceKeys = await answerAll(
    await openDailyAt('2027-01-07T22:30', { questionSource }),
  );

  expect(new Set(firstDeviceKeys).size).toBe(5);
  expect(secondDeviceKeys).toEqual(firstDeviceKeys);
});

test('a set left midway resumes from Practice', async () => {
  const app = await openDailyAt('2027-01-07T12:00');
  await answerStrips(app, [true, false]);
  await pressButton('Quit');

  await pressButton(/2 of 5 done/);

  expect(screen.getByText('3 / 5')).toBeVisible();
});

test('a finished set is done until midnight, when the new one opens without a restart', async () => {
  const app = await openDailyAt('2027-01-07T23:59');
  await answerAll(app);
  expect(screen.getByText('Come back tomorrow')).toBeVisible();
  await pressButton('Done');
  expect(screen.getByText('Done for today')).toBeVisible();

  await app.advanceClock(60_000);

  expect(screen.getByText('Today’s five')).toBeVisible();
  expect(screen.getByText(/8 Jan.*1-day streak/)).toBeVisible();
});

test("a set begun at 23:59 and finished at 00:01 does not block the new day's", async () => {
  const app = await openDailyAt('2027-01-07T23:59');
  await app.advanceClock(120_000);
  await answerAll(app);
  expect(screen.queryByText('Come back tomorrow')).toBeNull();
  await pressButton('Done');

  await pressButton(/Daily Challenge/);

  expect(await app.readSession()).toMatchObject({ dailyDate: '2027-01-08', state: 'inProgress' });
});

test('the start screen opens the Daily Challenge', async () => {
  const app = await launchApp({ url: '/start/daily' });

  await pressButton('Open today’s five');

  expect((await app.readSession()).mode).toBe('daily');
});
