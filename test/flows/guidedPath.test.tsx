import { fireEvent, screen, within } from '@testing-library/react-native';

import { getRhythm } from '@/ecg/rhythmCatalog';
import { CORE_RHYTHM_IDS, RHYTHM_IDS } from '@/ecg/rhythmIds';
import { listStages } from '@/progress/guidedPath';
import { BASICS_TOPIC_IDS } from '@/progress/lessons';
import { CORE_STAGE_IDS } from '@/quiz/stages';
import { launchStore, repeatResult } from '@test/standIns/storeDriver';
import { advanceTimers, launchApp } from '@test/support/launchApp';
import { pressButton } from '@test/support/userActions';

const SINUS_IDS = ['normalSinus', 'sinusBradycardia', 'sinusTachycardia'];

async function launchLearn({ readIds = [], drilledMethods = [], masteredStageIds = [] } = {}) {
  const { getState, playSession, dependencies } = await launchStore();
  readIds.forEach((lessonId) => getState().markLessonRead(lessonId));
  drilledMethods.forEach((rateMethod) =>
    playSession({ mode: 'rate', rateMethod }, repeatResult(true, 5)),
  );
  for (const stage of masteredStageIds) {
    while (!listStages(getState()).find(({ id }) => id === stage).isComplete) {
      playSession({ mode: 'rhythm', stage }, repeatResult(true, 10));
    }
  }
  await getState().flushWrites();
  return launchApp({ ...dependencies, url: '/learn' });
}

describe('the Learn tab', () => {
  test('lists Basics, the core fifteen, then the other rhythms', async () => {
    await launchLearn();
    const titles = screen
      .getAllByLabelText(/Not read yet$/)
      .map((row) => row.props.accessibilityLabel.split('. ')[0]);
    expect(titles).toEqual([
      'The paper',
      'The waves',
      'Large-box rate',
      'Six-second rate',
      'Measuring intervals',
      'The five steps',
      ...[...new Set([...CORE_RHYTHM_IDS, ...RHYTHM_IDS])].map(getRhythm).map(({ name }) => name),
    ]);
  });

  test.each([
    [/^Complete heart block/, '/rhythm/completeHeartBlock'],
    [/ABG method/, '/abg-method'],
    ['Decision chart', '/decision-chart'],
  ])('lets a beginner open %s', async (name, expectedPathname) => {
    const app = await launchLearn();
    await pressButton(name);
    expect(app.getPathname()).toBe(expectedPathname);
  });

  test('starts step-by-step reading from a stage', async () => {
    const app = await launchLearn();
    await pressButton('Step by step: Blocks');
    expect((await app.readSession()).config).toMatchObject({ stage: 'blocks', isStepByStep: true });
    expect(screen.getByText('What is the average QRS rate?')).toBeOnTheScreen();
  });
});

describe('the guided path', () => {
  test('stays on a lesson that has only been opened', async () => {
    const app = await launchLearn();
    await pressButton('Start lesson');
    expect(app.getPathname()).toBe('/basics/paper');
    await pressButton('Back');
    await pressButton('Start lesson');
    expect(app.getPathname()).toBe('/basics/paper');
  });

  test.each([
    [500, /Not read yet$/],
    [2200, /Read$/],
  ])('after a rhythm page is scrolled to %d of 2200 pt, its status is %s', async (y, status) => {
    const app = await launchApp({ url: '/rhythm/svt' });
    fireEvent.scroll(screen.getByText('Common causes'), {
      nativeEvent: {
        contentOffset: { y },
        contentSize: { height: 3000 },
        layoutMeasurement: { height: 800 },
      },
    });
    await advanceTimers(0);
    await app.relaunch({ url: '/learn' });
    expect(screen.getByLabelText(/^SVT\./)).toHaveAccessibleName(status);
  });

  test('skips Basics in one tap, and remembers that after a restart', async () => {
    const app = await launchLearn();
    await pressButton(/skip Basics/);
    await app.relaunch({ url: '/learn' });
    expect(screen.getByText('Stage 2 of 6 · Sinus rhythms')).toBeOnTheScreen();
  });

  test('shows progress through the Basics drills', async () => {
    await launchLearn({ readIds: BASICS_TOPIC_IDS, drilledMethods: ['largeBoxes'] });
    expect(screen.getByText('5 of 5 right')).toBeOnTheScreen();
    expect(screen.getByText('0 of 5 right')).toBeOnTheScreen();
  });

  test('offers only the rhythms met so far, also after a restart', async () => {
    const app = await launchLearn();
    await pressButton('Practise: More sinus rhythms');
    await app.relaunch({ url: app.getPathname() });
    expect(within(screen.getByLabelText('Name the rhythm')).getAllByRole('radio')).toHaveLength(6);
  });

  test('drills the rate method that Basics still needs', async () => {
    const app = await launchLearn({ readIds: BASICS_TOPIC_IDS, drilledMethods: ['largeBoxes'] });
    await pressButton('Start drill');
    expect(await app.readSession()).toMatchObject({
      mode: 'rate',
      config: { rateMethod: 'sixSecond' },
    });
  });

  test('offers practice once the rhythms of a stage are read', async () => {
    const app = await launchLearn({
      readIds: [...BASICS_TOPIC_IDS, ...SINUS_IDS],
      drilledMethods: ['largeBoxes', 'sixSecond'],
    });
    await pressButton('Start practice');
    expect(await app.readSession()).toMatchObject({ mode: 'rhythm', config: { stage: 'sinus' } });
  });

  test('shows mastery and advances to the next stage', async () => {
    await launchLearn({ masteredStageIds: ['sinus'] });
    expect(screen.getByText('3 of 15 rhythms mastered')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/Mastered$/)).toHaveLength(3);
    expect(screen.getByText('Stage 3 of 6 · Atrial rhythms')).toBeOnTheScreen();
  });

  test('ends by offering a Mock Exam', async () => {
    const app = await launchLearn({ masteredStageIds: CORE_STAGE_IDS });
    await pressButton('Sit a Mock Exam');
    expect(app.getPathname()).toBe('/start/mock');
  });

  test('goes past Core 15 when asked, also after a restart', async () => {
    const app = await launchLearn({ masteredStageIds: CORE_STAGE_IDS });
    await pressButton(/Add 22 rhythms/);
    await app.relaunch({ url: '/learn' });
    expect(screen.getByText('Stage 7 of 12 · More sinus rhythms')).toBeOnTheScreen();
  });

  test('can end at Core 15 again', async () => {
    await launchLearn({ masteredStageIds: CORE_STAGE_IDS });
    await pressButton(/Add 22 rhythms/);
    await pressButton('End my path at Core 15');
    expect(screen.getByText('All fifteen mastered')).toBeOnTheScreen();
  });
});
