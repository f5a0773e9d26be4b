import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { Panel } from '@/components/controls/Panel';
import { BAR_MAX_FONT_SCALE } from '@/design/typography';
import { launchApp } from '@test/support/launchApp';
import { answerStrip, pressButton } from '@test/support/userActions';

const INSETS = { top: 59, right: 0, bottom: 48, left: 0 };

async function launchWithInsets(url) {
  await launchApp({ url });
  const [provider] = screen.UNSAFE_getAllByType('RNCSafeAreaProvider');
  fireEvent(provider, 'insetsChange', { nativeEvent: { insets: INSETS } });
}

test.each(['Measuring intervals', 'Calipers'])('"%s" in a bar grows only so far', async (text) => {
  await launchApp({ url: '/basics/measuring' });
  expect(screen.getByText(text)).toHaveProp('maxFontSizeMultiplier', BAR_MAX_FONT_SCALE);
});

test('a dialog that opens from a bar has no such limit', async () => {
  const app = await launchApp();
  await pressButton('Start quiz');
  await answerStrip(app, true);
  await pressButton('Quit');
  expect(screen.getByText('Keep going').props.maxFontSizeMultiplier).toBeUndefined();
});

test('a dialog that fills the height stays clear of the system bars', async () => {
  await launchWithInsets('/settings');
  await pressButton(/^Reset/);
  const { style } = within(screen.UNSAFE_getByType(Modal)).UNSAFE_getByType(Panel).props;
  expect(StyleSheet.flatten(style)).toMatchObject({
    marginTop: INSETS.top,
    marginBottom: INSETS.bottom,
  });
});

test('a message page scrolls clear of the navigation bar', async () => {
  await launchWithInsets('/unknown');
  const { contentContainerStyle } = screen.UNSAFE_getAllByType(ScrollView).at(-1).props;
  expect(StyleSheet.flatten(contentContainerStyle).paddingBottom).toBeGreaterThan(INSETS.bottom);
});
