import { screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/calendar/localDate';
import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';
import { repeatResult } from '@test/standIns/storeDriver';
import { launchAfterSessions } from '@test/support/launchAfterSessions';
import { nameRhythm } from '@test/support/nameRhythm';
import { answerStrips, openTab, pressButton, pressControl } from '@test/support/userActions';

function launchAfterMastering(rhythmIds, absenceDays, url = '/') {
  return launchAfterSessions(url, (driver) => {
    for (const rhythmId of rhythmIds) nameRhythm(driver, rhythmId, repeatResult(true, 5));
    driver.clock.advanceBy(absenceDays * MS_PER_DAY);
  });
}

describe("today's review", () => {
  test('is offered with its length, and ends with the date of the next', async () => {
    const app = await launchAfterMastering(['svt', 'pvc'], 2);

    await pressButton(/2 rhythms due · about 2 minutes/);
    await answerStrips(app, repeatResult(true, 4));

    expect(screen.getByText('Next review in 11 days')).toBeVisible();
    await pressButton('Done');
    expect(screen.getByText('About 5 minutes · review in 11 days')).toBeVisible();
  });

  test('resumes after a relaunch', async () => {
    const app = await launchAfterMastering(['svt', 'pvc'], 2);
    await pressButton('Today’s review');
    await answerStrips(app, repeatResult(true, 3));

    await app.relaunch();
    await pressButton(/3 of 4 done/);

    expect((await app.readSession()).questionIndex).toBe(3);
  });

  test('gives way to the step up when nothing is due', async () => {
    await launchAfterMastering(CORE_RHYTHM_IDS, 0);

    expect(screen.getByRole('button', { name: 'Step up to Ward strips' })).toHaveTextContent(
      /Nothing due · review in 2 days/,
    );
  });
});

describe('after 90 days away', () => {
  test('Practice names the lapsed streak', async () => {
    await launchAfterMastering(['svt'], 90);

    expect(screen.getByText(/Last streak 1 day$/)).toBeVisible();
  });

  test('Learn claims no mastery, and offers the review', async () => {
    const app = await launchAfterMastering(CORE_RHYTHM_IDS, 90, '/learn');
    expect(screen.queryByText(/mastered/i)).toBeNull();

    await pressButton('Start today’s review');

    expect((await app.readSession()).mode).toBe('dueReview');
  });
});

describe('after a review that went badly', () => {
  beforeEach(() =>
    launchAfterSessions('/', (driver) => {
      for (const rhythmId of CORE_RHYTHM_IDS) nameRhythm(driver, rhythmId, repeatResult(true, 8));
      driver.clock.advanceBy(90 * MS_PER_DAY);
      driver.playSession({ mode: 'dueReview' }, [
        ...repeatResult(false, 5),
        ...repeatResult(true, 15),
      ]);
    }),
  );

  test('Practice offers revision in place of the step up', () => {
    expect(screen.getByText('Next: Daily Challenge')).toBeVisible();
  });

  test('Learn says that some have slipped', async () => {
    await openTab('Learn');

    expect(screen.getByRole('heading', { name: 'Some have slipped' })).toBeVisible();
  });
});

describe('an exam date', () => {
  async function planExam(examName: string) {
    const app = await launchAfterMastering(CORE_RHYTHM_IDS, 0, '/progress');
    await pressButton('Your exam');
    await pressControl('radio', examName);
    await pressButton('Exam date');
    await pressButton('Next month');
    await pressButton('Mon 1 Feb');
    return app;
  }

  test('counts down on Practice, which suggests an unmet rhythm', async () => {
    const app = await planExam('Telemetry');

    await app.relaunch({ afterMs: MS_PER_DAY });

    expect(screen.getByText('Exam in 24 days · 1-day streak')).toBeVisible();
    expect(screen.getByText('Next: Sinus arrhythmia')).toBeVisible();
  });

  test('suggests its own kind of Mock Exam after another was chosen', async () => {
    const app = await planExam('Standard');
    await app.relaunch({ url: '/start/mock' });
    await pressControl('radio', 'Telemetry');
    await app.relaunch();

    await pressButton('Next: Mock Exam');

    expect(screen.getByRole('radio', { name: 'Standard' })).toBeChecked();
  });

  test('can be removed', async () => {
    const app = await planExam('Standard');

    await pressButton('Exam date');
    await pressButton('Remove the date');

    await app.relaunch();
    expect(screen.getByText('Thu 7 Jan · 1-day streak')).toBeVisible();
  });
});

test('"Practise these" quizzes what is not yet solid, at the level of the chosen exam', async () => {
  const app = await launchAfterMastering(CORE_RHYTHM_IDS, 0);
  await openTab('Progress');
  await pressButton('Your exam');
  await pressControl('radio', 'Resuscitation');
  expect(screen.getByText('3 rhythms not tried')).toBeVisible();

  await pressButton('Practise these');

  expect((await app.readSession()).config).toMatchObject({
    level: 'ward',
    questionPool: ['torsades', 'idioventricular', 'ventricularStandstill'],
  });
});

test('the Telemetry exam also lists the intervals that are not yet solid', async () => {
  const app = await launchAfterMastering([], 0, '/exam-plan');
  await pressControl('radio', 'Telemetry');

  await pressButton('Measuring the QT');

  expect((await app.readSession()).mode).toBe('interval');
});

test("a beginner's exam plan says that it waits for Basics", async () => {
  await launchAfterMastering([], 0, '/exam-plan');

  await pressButton('Exam date');
  await pressButton('Sun 17 Jan');

  expect(screen.getByText('Basics comes first')).toBeVisible();
});
