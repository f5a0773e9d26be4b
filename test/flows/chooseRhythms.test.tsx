import { screen, within } from '@testing-library/react-native';

import { getRhythm } from '@/ecg/rhythmCatalog';
import { launchApp } from '@test/support/launchApp';
import { pressButton, pressControl } from '@test/support/userActions';

test('one rhythm is not enough to start', async () => {
  await launchApp();
  await pressButton('Choose your rhythms');

  await pressControl('checkbox', 'SVT');

  expect(screen.getByRole('button', { name: 'Start quiz' })).toBeDisabled();
});

test('a quiz over a group draws only from that group', async () => {
  const app = await launchApp({ url: '/choose' });

  await pressControl('checkbox', 'Blocks group');
  await pressButton('Start quiz');

  const { pendingQuestions } = await app.readSession();
  expect(pendingQuestions.map(({ stripKey }) => getRhythm(stripKey.rhythmId).group)).toEqual(
    Array(10).fill('blocks'),
  );
});

test('a quiz over chosen rhythms still offers all fifteen answers', async () => {
  await launchApp({ url: '/choose?group=sinus' });

  await pressButton('Start quiz');

  expect(within(screen.getByLabelText('Name the rhythm')).getAllByRole('radio')).toHaveLength(15);
});

test('an unknown group in the link selects nothing', async () => {
  await launchApp({ url: '/choose?group=unknown' });

  expect(screen.getByText('0 selected')).toBeVisible();
});
