import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';

import { advanceTimers } from '@test/support/launchApp';
import { launchOnPhone } from '@test/support/stripActions';

async function openFromLearn(url) {
  const app = await launchOnPhone({ url: '/learn' });
  act(() => router.push(url));
  await advanceTimers(0);
  return app;
}

if (Platform.OS === 'ios') {
  test.each([
    ['/rhythm/pvc', false],
    ['/basics/paper', false],
    ['/about', true],
  ])('the back swipe on %s is enabled: %s', async (url, expected) => {
    await openFromLearn(url);
    expect(screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.gestureEnabled ?? true).toBe(
      expected,
    );
  });
} else {
  test.each([
    ['a swipe from the left edge of a strip', 5, 'touchCancel', 500, '/rhythm/pvc'],
    ['a swipe from the right edge of a strip', 385, 'touchCancel', 500, '/rhythm/pvc'],
    ['an edge swipe that was abandoned', 5, 'touchCancel', 4000, '/learn'],
    ['a tap at the edge of a strip', 5, 'touchEnd', 500, '/learn'],
    ['a drag from the middle of a strip', 200, 'touchCancel', 500, '/learn'],
  ])('Back after %s', async (_name, pageX, lastEventName, delayMs, expectedPathname) => {
    const app = await openFromLearn('/rhythm/pvc');
    const paper = screen.getByLabelText(/^ECG strip/);
    fireEvent(paper, 'touchStart', { nativeEvent: { pageX } });
    fireEvent(paper, lastEventName);
    await advanceTimers(delayMs);

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await advanceTimers(0);

    expect(app.getPathname()).toBe(expectedPathname);
  });
}
