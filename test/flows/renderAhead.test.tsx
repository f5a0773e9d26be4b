import { screen } from '@testing-library/react-native';

import { StripViewer } from '@/components/strip/StripViewer';
import { getStripId } from '@/ecg/strip';
import { advanceTimers, launchApp } from '@test/support/launchApp';
import { findShownElement, getDisplayedStrip } from '@test/support/screenQueries';
import {
  dragHorizontally,
  launchOnPhone,
  readScrollMs,
  startQuizOnPhone,
} from '@test/support/stripActions';
import { answerStrip, pressButton } from '@test/support/userActions';

const hasPicture = ({ props }) => props.picture;
const queryLearnTitle = () => screen.queryByText('Learn to read', { includeHiddenElements: true });

describe('the next strip', () => {
  test('is drawn before the tap that shows it', async () => {
    const app = await startQuizOnPhone();
    await answerStrip(app, true);
    const answeredId = getStripId(getDisplayedStrip());
    const pictures = screen.UNSAFE_root.findAll(hasPicture).map(hasPicture);

    await pressButton('Next strip');

    expect(getStripId(getDisplayedStrip())).not.toBe(answeredId);
    expect(pictures.includes(findShownElement(hasPicture).props.picture)).toBe(true);
  });

  test('opens at its start although its buffer was scrolled', async () => {
    await launchOnPhone();
    for (const name of [/^Mock Exam/, 'Start exam', 'Skip']) await pressButton(name);
    await dragHorizontally('strip-scroll', 300, 100);
    expect(await readScrollMs()).toBeGreaterThan(0);
    await pressButton('Previous question');

    await pressButton('Skip');

    expect(await readScrollMs()).toBe(0);
  });

  test('is out of reach of a screen reader until then', async () => {
    await startQuizOnPhone();
    expect(screen.UNSAFE_getAllByType(StripViewer)).toHaveLength(2);
    expect(screen.getAllByLabelText(/^ECG strip/)).toHaveLength(1);
  });
});

describe('an unvisited tab', () => {
  test('is rendered out of sight soon after launch', async () => {
    await launchApp();
    await advanceTimers(2000);
    expect(queryLearnTitle()).not.toBeVisible();
    expect(queryLearnTitle()).not.toBeNull();
  });

  test('is not rendered behind another screen', async () => {
    await startQuizOnPhone();
    await advanceTimers(2000);
    expect(queryLearnTitle()).toBeNull();
  });
});
