import { screen } from '@testing-library/react-native';

import { getRhythm } from '@/ecg/rhythmCatalog';
import * as missesModule from '@/progress/misses';
import { repeatResult } from '@test/standIns/storeDriver';
import { launchAfterSessions } from '@test/support/launchAfterSessions';
import { launchApp } from '@test/support/launchApp';
import { readSessions } from '@test/support/savedSessions';
import { getDisplayedStrip } from '@test/support/screenQueries';
import {
  answerStrip,
  answerStrips,
  chooseRhythms,
  endSessionEarly,
  pressButton,
  pressControl,
} from '@test/support/userActions';

/** A Daily Challenge has five different rhythms, so each miss has a distinct name. */
async function launchWithFiveMisses() {
  const app = await launchAfterSessions('/misses', (driver) =>
    driver.playSession({ mode: 'daily' }, repeatResult(false, 5)),
  );
  const [{ attempts }] = await readSessions(app.storage);
  return { app, attempts, firstName: getRhythm(attempts[0].stripKey.rhythmId).name };
}

function getMissRows() {
  return screen.queryAllByRole('button', { name: /You (first )?chose/ });
}

async function filterByRhythm(name: string) {
  await pressButton(/^Filter by rhythm/);
  await pressControl('radio', `${name} (1)`);
}

test('Acceptance check 4: Review redraws the same strip', async () => {
  const app = await launchApp();
  await chooseRhythms('Atrial fibrillation', 'Mobitz I');
  await pressButton('Start quiz');
  const missedStrip = getDisplayedStrip();
  await answerStrip(app, false);
  await app.relaunch();

  await pressButton('Review Misses');
  await pressButton(/You chose/);
  expect(getDisplayedStrip().rrMs).toEqual(missedStrip.rrMs);
  expect(getDisplayedStrip().samples).toEqual(missedStrip.samples);

  await answerStrip(app, true);
  await app.relaunch({ url: '/misses' });
  expect(screen.getByText('Nothing to retry')).toBeVisible();
  await pressControl('radio', 'Resolved');
  expect(getMissRows()).toHaveLength(1);
});

describe('Review Misses', () => {
  test('shows the correct rhythm, the answer and the date of a miss', async () => {
    const { attempts, firstName } = await launchWithFiveMisses();

    expect(screen.getByRole('button', { name: firstName })).toHaveTextContent(
      `You chose ${getRhythm(attempts[0].chosen).nameInSentence} 7 Jan 2027, 12:00`,
      { exact: false },
    );
  });

  test('returns to the list straight from the explanation of one retry', async () => {
    const { app, firstName } = await launchWithFiveMisses();
    await pressButton(firstName);
    await answerStrip(app, true);

    await pressButton('Done');

    expect(app.getPathname()).toBe('/misses');
  });

  test('keeps a miss open after a wrong retry', async () => {
    const { app, firstName } = await launchWithFiveMisses();
    await pressButton(firstName);

    await answerStrip(app, false);
    await pressButton('Quit');

    expect(screen.getByText('5 to retry · 0 resolved')).toBeVisible();
  });

  test('filters by rhythm', async () => {
    const { firstName } = await launchWithFiveMisses();

    await filterByRhythm(firstName);

    expect(getMissRows()).toHaveLength(1);
    expect(getMissRows()[0]).toHaveTextContent(firstName, { exact: false });
  });

  test("clears the filter when its rhythm's last miss is deleted", async () => {
    const { firstName } = await launchWithFiveMisses();
    await filterByRhythm(firstName);

    await pressButton(/^Delete/);

    expect(getMissRows()).toHaveLength(4);
  });

  test('deletes a miss for good', async () => {
    const { app, firstName } = await launchWithFiveMisses();

    await pressButton(new RegExp(`^Delete ${firstName} miss`));
    await app.relaunch({ url: '/misses' });

    expect(getMissRows()).toHaveLength(4);
    expect(screen.queryByText(firstName)).toBeNull();
  });

  test('deletes a resolved miss', async () => {
    await launchAfterSessions('/misses', (driver) => {
      driver.playSession({ mode: 'rhythm' }, [false]);
      driver.playSession({ mode: 'review' }, [true]);
    });
    await pressControl('radio', 'Resolved');

    await pressButton(/^Delete/);

    expect(screen.getByText('Nothing resolved yet')).toBeVisible();
  });

  test('"Retry all" asks every open miss, shuffled', async () => {
    const { app, attempts } = await launchWithFiveMisses();

    await pressButton('Retry all');

    const missedSeeds = attempts.map(({ stripKey }) => stripKey.seed);
    const askedSeeds = (await app.readSession()).pendingQuestions.map(
      ({ stripKey }) => stripKey.seed,
    );
    expect(askedSeeds.toSorted()).toEqual(missedSeeds.toSorted());
    expect([missedSeeds, missedSeeds.toReversed()]).not.toContainEqual(askedSeeds);
  });

  test('"Retry all" resolves only the misses named correctly', async () => {
    const { app } = await launchWithFiveMisses();
    await pressButton('Retry all');

    await answerStrips(app, [true, false, true, true, false]);
    await pressButton('Done');

    expect(screen.getByText('2 to retry · 3 resolved')).toBeVisible();
  });

  test('retries only the misses that the filter shows', async () => {
    const { app, attempts, firstName } = await launchWithFiveMisses();
    await filterByRhythm(firstName);

    await pressButton('Retry the 1 shown');

    expect((await app.readSession()).pendingQuestions).toMatchObject([
      { stripKey: attempts[0].stripKey },
    ]);
  });

  test('opens from Practice when every miss is resolved', async () => {
    await launchAfterSessions('/', (driver) => {
      driver.playSession({ mode: 'rhythm' }, [false]);
      driver.playSession({ mode: 'review' }, [true]);
    });

    await pressButton('Review Misses');
    await pressControl('radio', 'Resolved');

    expect(getMissRows()).toHaveLength(1);
  });

  test('retries a missed rate as a rate question', async () => {
    await launchAfterSessions('/misses', (driver) =>
      driver.playSession({ mode: 'rate', rateMethod: 'sixSecond' }, [false]),
    );

    await pressButton(/You gave its rate as/);

    expect(screen.getByLabelText('Number pad')).toBeVisible();
  });

  test('has no rhythm filter while it holds only gases', async () => {
    await launchAfterSessions('/misses', (driver) => driver.playSession({ mode: 'abg' }, [false]));

    expect(screen.getByText('Retry all')).toBeVisible();
    expect(screen.queryByText('All rhythms')).toBeNull();
  });

  test('does not scan the history while a retry covers it', async () => {
    const { app } = await launchWithFiveMisses();
    await pressButton('Retry all');
    const listMisses = jest.spyOn(missesModule, 'listMisses');

    await answerStrips(app, [true, true]);
    await endSessionEarly();
    expect(listMisses).not.toHaveBeenCalled();

    await pressButton('Done');
    expect(listMisses).toHaveBeenCalledTimes(1);
  });
});
