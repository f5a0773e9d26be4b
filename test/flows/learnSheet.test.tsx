import { fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList, Modal } from 'react-native';

import { getRhythm } from '@/ecg/rhythmCatalog';
import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';
import { advanceTimers, launchApp } from '@test/support/launchApp';
import { pressButton, pressControl } from '@test/support/userActions';

const CARD_TOGGLE_PATTERN = /^(Look-alikes and mistakes|Criteria and look-alikes): /;

function listCardNames() {
  return screen
    .getAllByLabelText(CARD_TOGGLE_PATTERN)
    .map(({ props }) => props.accessibilityLabel.replace(CARD_TOGGLE_PATTERN, ''));
}

/** Jest has no layout, so this gives the list a viewport that holds every card. */
async function openWholeSheet() {
  await pressButton('Learn');
  const list = screen.UNSAFE_getByType(FlatList).findByType('RCTScrollView');
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 4000 } } });
  fireEvent(list, 'contentSizeChange', 390, 4000);
  for (let batchIndex = 0; batchIndex < 4; batchIndex += 1) await advanceTimers(100);
}

describe('the Learn sheet in a quiz', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('Start quiz');
  });

  test('shows every rhythm in the usual order, so it reveals nothing', async () => {
    await openWholeSheet();
    expect(listCardNames()).toEqual(CORE_RHYTHM_IDS.map((id) => getRhythm(id).name));
  });

  test('shows the group that the learner filtered to', async () => {
    await pressControl('radio', 'Atrial');
    await openWholeSheet();
    expect(listCardNames()).toEqual(['Atrial fibrillation', 'Atrial flutter', 'SVT']);
  });

  test('expands a card to its look-alikes and mistakes', async () => {
    const { lookAlikes, mistakes } = getRhythm('svt');
    await openWholeSheet();
    expect(screen.queryByText(mistakes[0])).toBeNull();
    await pressButton('Criteria and look-alikes: SVT');
    expect(screen.getByText(lookAlikes[0].decidingFeature)).toBeOnTheScreen();
    expect(screen.getByText(mistakes[0])).toBeOnTheScreen();
  });
});

test('the Learn sheet of a timed mode shows the clock', async () => {
  await launchApp({ url: '/start/speed' });
  await pressButton('Start the clock');

  await pressButton('Learn');

  const sheet = within(screen.UNSAFE_getByType(Modal));
  expect(sheet.getByRole('timer')).toHaveAccessibleName('1:00 left');
});

test('the Learn sheet of the Rate Drill shows its counting method', async () => {
  await launchApp({ url: '/start/rate' });
  await pressButton(/^Large boxes/);

  await pressButton('Learn');

  expect(screen.getByText('Divide 300 by that count')).toBeOnTheScreen();
});
