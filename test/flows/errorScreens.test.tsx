import { screen } from '@testing-library/react-native';

import { createSeededQuestionSource } from '@test/standIns/questionSources';
import { launchApp } from '@test/support/launchApp';
import { pressButton } from '@test/support/userActions';

test('an unknown route leads back to Practice', async () => {
  await launchApp({ url: '/unknown' });
  expect(screen.getByText('Nothing here')).toBeVisible();

  await pressButton('Go to Practice');

  expect(screen.getByText('Read a strip')).toBeVisible();
});

test('a screen that throws leads back to Practice', async () => {
  // generateStrip rejects a negative seed, and React logs the error that the boundary catches.
  const questionSource = { ...createSeededQuestionSource(1), createSeed: () => -1 };
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await launchApp({ url: '/rhythm/svt', questionSource });
  expect(screen.getByText('Something went wrong')).toBeVisible();
  jest.mocked(console.error).mockClear();

  await pressButton('Go to Practice');

  expect(screen.getByText('Read a strip')).toBeVisible();
});
