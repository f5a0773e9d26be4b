import { screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/calendar/localDate';
import { repeatResult } from '@test/standIns/storeDriver';
import { launchAfterSessions, launchOnSession } from '@test/support/launchAfterSessions';
import { readSessions } from '@test/support/savedSessions';
import { answerStrip, pressButton } from '@test/support/userActions';

function launchWithOpenSession(url, mode, results) {
  return launchAfterSessions(url, (driver) =>
    driver.answerQuestions(driver.startSession({ mode }), results),
  );
}

async function listStates(app) {
  return (await readSessions(app.storage)).map(({ mode, state }) => `${mode} ${state}`);
}

describe('the X button', () => {
  test('leaves a quiz for later', async () => {
    await launchWithOpenSession('/', 'rhythm', [true]);
    await pressButton('Resume quiz');

    await pressButton('Quit');
    await pressButton('Finish later');

    await pressButton('Resume quiz');
    expect(screen.getByText('2 / 10')).toBeVisible();
  });

  test('shows the results after the last answer', async () => {
    const app = await launchWithOpenSession('/', 'rhythm', repeatResult(false, 9));
    await pressButton('Resume quiz');
    await answerStrip(app, true);

    await pressButton('Quit');

    expect(screen.getByText('Your results')).toBeVisible();
  });
});

describe('starting a mode that is open', () => {
  test.each([
    ['Resume it', ['rhythm inProgress']],
    ['Cancel', ['rhythm inProgress']],
    ['End it and start new', ['rhythm abandoned', 'rhythm inProgress']],
  ])('"%s" leaves %j', async (label, expected) => {
    const app = await launchWithOpenSession('/learn', 'rhythm', [true]);
    await pressButton('Step by step: Blocks');

    await pressButton(label);

    expect(await listStates(app)).toEqual(expected);
  });
});

test('retrying a miss leaves the quiz open', async () => {
  const app = await launchWithOpenSession('/misses', 'rhythm', [false]);

  await pressButton(/You chose/);

  expect(await listStates(app)).toEqual(['rhythm inProgress', 'review inProgress']);
});

describe('a result that the learner has not seen', () => {
  test('is offered after an exam times out with the app closed', async () => {
    const app = await launchWithOpenSession('/', 'mock', [true]);
    await app.relaunch({ afterMs: MS_PER_DAY });

    await pressButton('See your results');

    expect((await app.readSession()).state).toBe('timedOut');
  });

  test('is offered once after a kill on the last explanation', async () => {
    const app = await launchWithOpenSession('/', 'rhythm', repeatResult(false, 10));
    await pressButton('See your results');
    expect(screen.getByText('Your results')).toBeVisible();

    await app.relaunch();

    expect(screen.queryByText('See your results')).toBeNull();
  });
});

test("an earlier day's unfinished Daily Challenge has a row in History", async () => {
  const app = await launchWithOpenSession('/', 'daily', [true, false]);

  await app.relaunch({ url: '/progress?part=history', afterMs: MS_PER_DAY });

  expect(screen.getByText(/1 of 2 right, unfinished/)).toBeOnTheScreen();
});

describe('"Go again"', () => {
  test('reuses the config of the session', async () => {
    const options = {
      mode: 'rhythm',
      questionPool: ['svt', 'pvc'],
      level: 'ward',
      isStepByStep: true,
    };
    const app = await launchOnSession((driver) => driver.playSession(options, [true, true]));

    await pressButton('Go again');

    const [first, second] = await readSessions(app.storage);
    expect(second.config).toEqual(first.config);
  });

  test('gives way to a note once the last weak rhythm has recovered', async () => {
    await launchOnSession((driver) => {
      const options = { mode: 'rhythm', questionPool: ['svt', 'pvc'], questionLimit: 40 };
      driver.playSession(options, repeatResult(false, 10));
      return driver.playSession({ ...options, mode: 'weak' }, repeatResult(true, 40));
    });

    expect(screen.getByText('Your weak rhythms have recovered')).toBeVisible();
    expect(screen.queryByText('Go again')).toBeNull();
  });
});
