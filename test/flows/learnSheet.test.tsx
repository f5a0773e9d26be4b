import { screen } from '@testing-library/react-native';

import { getRhythm } from '@/ecg/rhythmCatalog';
import { launchApp } from '@test/support/launchApp';
import { pressButton } from '@test/support/userActions';

test('a card in the Learn sheet opens to its look-alikes and mistakes', async () => {
  const { lookAlikes, mistakes } = getRhythm('svt');
  await launchApp();
  await pressButton('Start quiz');
  await pressButton('Learn');
  expect(screen.queryByText(mistakes[0])).toBeNull();
  await pressButton('Look-alikes and mistakes: SVT');
  expect(screen.getByText(lookAlikes[0].decidingFeature)).toBeOnTheScreen();
  expect(screen.getByText(mistakes[0])).toBeOnTheScreen();
});
