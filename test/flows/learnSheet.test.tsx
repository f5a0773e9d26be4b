import { screen } from '@testing-library/react-native';

import { getRhythm, RHYTHMS } from '@/ecg/rhythmCatalog';
import { launchApp } from '@test/support/launchApp';
import { pressButton, pressControl } from '@test/support/userActions';

const CARD_TOGGLE_PATTERN = /^Look-alikes and mistakes: /;

function listCardNames() {
  return screen
    .getAllByLabelText(CARD_TOGGLE_PATTERN)
    .map(({ props }) => props.accessibilityLabel.replace(CARD_TOGGLE_PATTERN, ''));
}

describe('the Learn sheet in a quiz', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('Start quiz');
  });

  test('shows every rhythm in the usual order, so it reveals nothing', async () => {
    await pressButton('Learn');
    expect(listCardNames()).toEqual(RHYTHMS.map(({ name }) => name));
  });

  test('shows the group that the learner filtered to', async () => {
    await pressControl('radio', 'Atrial');
    await pressButton('Learn');
    expect(listCardNames()).toEqual(['Atrial fibrillation', 'Atrial flutter', 'SVT']);
  });

  test('expands a card to its look-alikes and mistakes', async () => {
    const { lookAlikes, mistakes } = getRhythm('svt');
    await pressButton('Learn');
    expect(screen.queryByText(mistakes[0])).toBeNull();
    await pressButton('Look-alikes and mistakes: SVT');
    expect(screen.getByText(lookAlikes[0].decidingFeature)).toBeOnTheScreen();
    expect(screen.getByText(mistakes[0])).toBeOnTheScreen();
  });
});
