import { screen } from '@testing-library/react-native';

import { generateStrip } from '@/ecg/generateStrip';
import { BASICS_TOPIC_IDS } from '@/progress/lessons';
import { createSuppliedQuestionSource } from '@test/standIns/questionSources';
import { launchApp } from '@test/support/launchApp';
import { queryMarks } from '@test/support/queryMarks';
import { pressButton, pressControl } from '@test/support/userActions';

const LAST_POINT_LABELS = ['Measure', 'R-R', '1500', 'Multiply', 'QTc', 'QRS'];

test('Next moves to the following point of a lesson, and marks it on the strip', async () => {
  await launchApp({ url: '/basics/paper' });
  expect(queryMarks('40 ms')).toHaveLength(1);
  await pressButton('Next: Large box');
  expect(screen.getByRole('heading', { name: 'A large box is 200 ms' })).toBeOnTheScreen();
  expect(queryMarks('200 ms')).toHaveLength(1);
  expect(queryMarks('40 ms')).toHaveLength(0);
});

test('the point that teaches calipers provides them', async () => {
  await launchApp({ url: '/basics/paper' });
  await pressControl('radio', 'Measure');
  expect(screen.getByText('Calipers')).toBeOnTheScreen();
});

test('New example reworks the current point on a new strip', async () => {
  const questionSource = createSuppliedQuestionSource({ seeds: [1, 2] });
  await launchApp({ url: '/basics/sixSecondRate', questionSource });
  await pressControl('radio', 'Multiply');
  await pressButton('New example');
  const { beats, rateBpm } = generateStrip({
    rhythmId: 'atrialFibrillation',
    seed: 2,
    durationS: 6,
    level: 'textbook',
  });
  expect(
    screen.getByText(new RegExp(`${beats.length} × 10 .* is ${rateBpm}\\.`)),
  ).toBeOnTheScreen();
  expect(queryMarks(/^\d+$/)).toHaveLength(beats.length);
});

test('the lessons follow one another and end in the Rate Drill', async () => {
  const app = await launchApp({ url: '/basics/paper' });
  for (const [index, topicId] of BASICS_TOPIC_IDS.entries()) {
    expect(app.getPathname()).toBe(`/basics/${topicId}`);
    await pressControl('radio', LAST_POINT_LABELS[index]);
    await pressButton(/^(Next lesson|Drill)/);
  }
  expect(await app.readSession()).toMatchObject({
    mode: 'rate',
    config: { rateMethod: 'largeBoxes' },
  });
});

test('an unknown topic is not found', async () => {
  await launchApp({ url: '/basics/axis' });
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
