import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { launchApp } from '@test/support/launchApp';
import { pressButton, pressControl } from '@test/support/userActions';

test("VoiceOver's escape gesture closes a dialog", async () => {
  await launchApp({ url: '/settings' });
  await pressButton(/^Reset all progress/);

  fireEvent(screen.getByRole('button', { name: 'Reset everything' }), 'accessibilityEscape');

  expect(screen.queryByRole('button', { name: 'Reset everything' })).toBeNull();
});

test('a lesson part is announced once', async () => {
  await launchApp({ url: '/basics/paper' });
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();

  await pressControl('radio', 'Large box');

  expect(announce).toHaveBeenCalledTimes(1);
  expect(screen.UNSAFE_queryAllByProps({ 'aria-live': 'polite' })).toHaveLength(0);
});

test("TalkBack's click straight after a tap is not a double tap", async () => {
  await launchApp({ url: '/settings' });
  const vibration = screen.getByRole('switch', { name: 'Vibration' });
  await userEvent.press(vibration);
  expect(vibration).not.toBeChecked();

  await act(async () => fireEvent(vibration, 'click', { nativeEvent: {} }));

  expect(vibration).toBeChecked();
});
