import { screen } from '@testing-library/react-native';

import { CORE_RHYTHM_GROUPS, getRhythm } from '@/ecg/rhythmCatalog';
import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';
import { listStages } from '@/progress/guidedPath';
import { BASICS_TOPIC_IDS } from '@/progress/lessons';
import { launchStore, repeatResult } from '@test/standIns/storeDriver';
import { launchApp } from '@test/support/launchApp';
import { pressButton } from '@test/support/userActions';

const SINUS_IDS = ['normalSinus', 'sinusBradycardia', 'sinusTachycardia'];

async function launchLearn({ readIds = [], drilledMethods = [], masteredGroups = [] } = {}) {
  const { getState, playSession, dependencies } = await launchStore();
  readIds.forEach((lessonId) => getState().markLessonRead(lessonId));
  drilledMethods.forEach((rateMethod) =>
    playSession({ mode: 'rate', rateMethod }, repeatResult(true, 5)),
  );
  for (const stage of masteredGroups) {
    while (!listStages(getState()).find(({ id }) => id === stage).isComplete) {
      playSession({ mode: 'rhythm', stage }, repeatResult(true, 10));
    }
  }
  await getState().flushWrites();
  return launchApp({ ...dependencies, url: '/learn' });
}

describe('the Learn tab', () => {
  test('lists Basics, then the fifteen rhythms in order', async () => {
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
      ...CORE_RHYTHM_IDS.map(getRhythm).map(({ name }) => name),
    ]);
  });

  test.each([
    [/^Complete heart block/, '/rhythm/completeHeartBlock'],
    [/The ABG method/, '/abg-method'],
    ['Rate Drill: Basics', '/start/rate'],
  ])('lets a beginner open %s', async (name, expectedPathname) => {
    const app = await launchLearn();
    await pressButton(name);
    expect(app.getPathname()).toBe(expectedPathname);
  });

  test('starts step-by-step reading from a stage', async () => {
    const app = await launchLearn();
    await pressButton('Step by step: Blocks and conduction');
    expect((await app.readSession()).config).toMatchObject({ stage: 'blocks', isStepByStep: true });
    expect(screen.getByText('What is the average QRS rate?')).toBeOnTheScreen();
  });
});

describe('the guided path', () => {
  test('moves on once a lesson has been opened', async () => {
    const app = await launchLearn();
    await pressButton('Start lesson');
    expect(app.getPathname()).toBe('/basics/paper');
    await pressButton('Back');
    await pressButton('Start lesson');
    expect(app.getPathname()).toBe('/basics/waves');
  });

  test('remembers a read lesson after a restart', async () => {
    const app = await launchApp({ url: '/rhythm/svt' });
    await app.relaunch({ url: '/learn' });
    expect(screen.getByLabelText(/^SVT\..*Read$/)).toBeOnTheScreen();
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
    await launchLearn({ masteredGroups: ['sinus'] });
    expect(screen.getByText('3 of 15 rhythms mastered')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/Mastered$/)).toHaveLength(3);
    expect(screen.getByText('Stage 3 of 6 · Atrial rhythms')).toBeOnTheScreen();
  });

  test('ends by offering a Mock Exam', async () => {
    const app = await launchLearn({ masteredGroups: CORE_RHYTHM_GROUPS });
    await pressButton('Sit a Mock Exam');
    expect(app.getPathname()).toBe('/start/mock');
  });
});
