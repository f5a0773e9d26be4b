import { fireEvent, screen } from '@testing-library/react-native';

import { StripToolbar } from '@/components/strip/StripToolbar';
import { describeStrip } from '@/ecg/findings/explainStrip';
import { markStrip } from '@/ecg/findings/markStrip';
import { generateStrip } from '@/ecg/generateStrip';
import { launchOnSession } from '@test/support/launchAfterSessions';
import {
  dragHorizontally,
  getSlider,
  launchOnPhone,
  readScrollMs,
  startQuizOnPhone,
} from '@test/support/stripActions';
import { answerStrip, openTab, pressButton, pressControl } from '@test/support/userActions';

const VISIBLE_MS = 3120;
const HALF_LABEL_MS = 336;
const MAX_SCROLL_MS = 6000 - VISIBLE_MS;

async function readStrip(app) {
  const { stripKey } = await app.readQuestion();
  return generateStrip(stripKey);
}

test('a drag scrolls the paper no further than its end', async () => {
  await startQuizOnPhone();
  await dragHorizontally('strip-scroll', 385, 5);
  expect(await readScrollMs()).toBe(MAX_SCROLL_MS);
});

test("dragging the overview's window by a sixth scrolls one second", async () => {
  await startQuizOnPhone();
  await dragHorizontally('strip-overview', 30, 30 + 390 / 6);
  expect(await readScrollMs()).toBe(1000);
});

test('a screen reader scrolls by adjusting the overview', async () => {
  await startQuizOnPhone();
  fireEvent(getSlider('Position on the strip'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(await readScrollMs()).toBe(400);
});

function getFocusScrollMs(strip) {
  const { focusMs } = markStrip(strip, 'ms');
  return Math.min(Math.max(focusMs - VISIBLE_MS / 2, 0), MAX_SCROLL_MS);
}

/** Returns the id of a quiz whose first strip has its dropped beat out of the opening view. */
function startQuizWithLateFocus(driver) {
  const sessionId = driver.startSession({ mode: 'rhythm', questionPool: ['mobitzI', 'mobitzII'] });
  const [{ stripKey }] = driver.getSession(sessionId).pendingQuestions;
  return getFocusScrollMs(generateStrip(stripKey)) > VISIBLE_MS / 2
    ? sessionId
    : startQuizWithLateFocus(driver);
}

test("the explanation scrolls its marks' focus to within half a label of the center", async () => {
  const app = await launchOnSession(startQuizWithLateFocus, launchOnPhone);
  const expectedMs = getFocusScrollMs(await readStrip(app));
  // Jest has no layout, and the small overview waits for the width of its slot in the toolbar.
  const slot = screen.UNSAFE_getAllByType(StripToolbar)[0].find(({ props }) => props.onLayout);
  fireEvent(slot, 'layout', { nativeEvent: { layout: { width: 160 } } });

  await answerStrip(app, true);

  expect(Math.abs((await readScrollMs()) - expectedMs)).toBeLessThanOrEqual(HALF_LABEL_MS);
});

describe('the strip in words', () => {
  test('cannot be opened by touch on a new install', async () => {
    await startQuizOnPhone();
    await pressButton('Describe this strip');
    expect(screen.queryByText('This strip in words')).toBeNull();
  });

  test.each(['accessibilityTap', 'accessibilityAction'])('opens on %s', async (eventName) => {
    const description = describeStrip(await readStrip(await startQuizOnPhone()), 'ms', false);
    fireEvent(screen.getByRole('button', { name: 'Describe this strip' }), eventName);
    expect(screen.getByText(description)).toBeOnTheScreen();
  });

  test('opens by touch once its setting is on', async () => {
    await launchOnPhone({ url: '/settings' });
    await pressControl('switch', /^Strip in words/);
    await openTab('Practice');
    await pressButton('Start quiz');
    await pressButton('Describe this strip');
    expect(screen.getByText('This strip in words')).toBeOnTheScreen();
  });
});
