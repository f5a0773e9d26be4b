import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { AppProvider } from '@/components/shell/AppProvider';
import * as traceDrawing from '@/drawing/drawTrace';
import { markSixSeconds } from '@/ecg/findings/rateMarks';
import { generateStrip } from '@/ecg/generateStrip';
import { createStandInDependencies } from '@test/standIns/standInDependencies';
import { advanceTimers } from '@test/support/launchApp';
import {
  dragHorizontally,
  getSlider,
  readScrollMs,
  setPhoneWindow,
} from '@test/support/stripActions';
import { pressControl } from '@test/support/userActions';

import { ComparisonStrip } from './ComparisonStrip';
import { SmallTrace } from './SmallTrace';
import { StripViewer } from './StripViewer';

const STRIP_KEY = { rhythmId: 'svt', seed: 383, durationS: 6, level: 'textbook' };
const strip = generateStrip(STRIP_KEY);
const drawTrace = jest.spyOn(traceDrawing, 'drawTrace');
const ZOOMED_VISIBLE_MS = 1560;

/** Returns a function that renders another element in the place of the first. */
async function renderOnPhone(element) {
  setPhoneWindow();
  const store = createStore(() => ({ element }));
  const dependencies = createStandInDependencies();
  const Route = () => useStore(store).element;
  renderRouter(
    { index: Route },
    {
      wrapper: ({ children }) => <AppProvider dependencies={dependencies}>{children}</AppProvider>,
    },
  );
  await advanceTimers(0);
  return (nextElement) => act(() => store.setState({ element: nextElement }));
}

function createMarkup(atMs, focusMs) {
  return { marks: [{ kind: 'band', fromMs: atMs - 50, toMs: atMs + 50, text: 'QRS' }], focusMs };
}

async function expectInZoomedView(timeMs) {
  const offsetMs = timeMs - (await readScrollMs());
  expect(offsetMs).toBeGreaterThan(0);
  expect(offsetMs).toBeLessThan(ZOOMED_VISIBLE_MS);
}

describe('StripViewer', () => {
  test.each([6, 10])('numbers six seconds of complexes on a %i s overview', async (durationS) => {
    const countedStrip = generateStrip({ ...STRIP_KEY, durationS });
    await renderOnPhone(<StripViewer strip={countedStrip} markup={markSixSeconds(countedStrip)} />);
    const overview = within(getSlider('Position on the strip'));
    expect(overview.getAllByText(/^\d+$/, { includeHiddenElements: true })).toHaveLength(
      countedStrip.beats.filter(({ peakMs }) => peakMs < 6000).length,
    );
  });

  test('scrolls to a new mark that is out of view from its focus at 2×', async () => {
    const rerender = await renderOnPhone(<StripViewer strip={strip} />);
    await pressControl('switch', 'Zoom 2×');
    rerender(<StripViewer strip={strip} markup={createMarkup(3000, 2000)} />);
    await expectInZoomedView(3000);
  });

  test('keeps a mark in view when it zooms', async () => {
    await renderOnPhone(<StripViewer strip={strip} markup={createMarkup(3000, 2000)} />);
    await pressControl('switch', 'Zoom 2×');
    await expectInZoomedView(3000);
  });

  test('puts the calipers away when it takes the short form', async () => {
    const rerender = await renderOnPhone(<StripViewer hasCalipers strip={strip} />);
    await pressControl('switch', 'Calipers');
    rerender(<StripViewer hasCalipers strip={strip} form="short" />);
    expect(screen.getByRole('switch', { name: 'Calipers' })).not.toBeChecked();
  });

  test.each([
    [false, /^280 milliseconds · 7 small boxes · 214 bpm,/],
    [true, /^280 milliseconds · 7 small boxes,/],
  ])('reads R to R with isRateHidden %s', async (isRateHidden, text) => {
    await renderOnPhone(<StripViewer hasCalipers strip={strip} isRateHidden={isRateHidden} />);
    await pressControl('switch', 'Calipers');
    const peakX = strip.beats[2].peakMs / 8;
    await dragHorizontally('caliper-paper', peakX, peakX + 35);
    expect(getSlider('Caliper bar')).toHaveAccessibilityValue({ text });
  });

  test('does not redraw for a measurement or for a render of its parent', async () => {
    const rerender = await renderOnPhone(<StripViewer hasCalipers strip={strip} />);
    await pressControl('switch', 'Calipers');
    drawTrace.mockClear();
    await dragHorizontally('caliper-paper', 100, 200);
    rerender(<StripViewer hasCalipers strip={strip} />);
    expect(drawTrace).toHaveBeenCalledTimes(0);
  });
});

test('a screen reader scrolls a ComparisonStrip', async () => {
  await renderOnPhone(<ComparisonStrip strip={strip} caption="SVT example" />);
  const slider = getSlider('Position on the SVT example');
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await advanceTimers(1000);
  expect(slider).toHaveAccessibilityValue({ now: 400 });
});

describe('SmallTrace', () => {
  async function renderTrace(stripKey, width) {
    const rerender = await renderOnPhone(<SmallTrace stripKey={stripKey} />);
    const [view] = screen.UNSAFE_getByType(SmallTrace).children;
    act(() => view.props.onLayout({ nativeEvent: { layout: { width } } }));
    return rerender;
  }

  const getDrawnSamples = () => drawTrace.mock.lastCall[1].samples;

  test('draws the strip of a recycled row', async () => {
    const rerender = await renderTrace({ ...STRIP_KEY, seed: 1 }, 300);
    rerender(<SmallTrace stripKey={STRIP_KEY} />);
    expect(getDrawnSamples()).toEqual(strip.samples);
  });

  test('does not redraw for an equal key', async () => {
    const rerender = await renderTrace(STRIP_KEY, 300);
    drawTrace.mockClear();
    rerender(<SmallTrace stripKey={{ ...STRIP_KEY }} />);
    expect(drawTrace).toHaveBeenCalledTimes(0);
  });

  test('draws an excerpt where the whole strip would be illegible', async () => {
    await renderTrace(STRIP_KEY, 100);
    expect(getDrawnSamples().length / strip.sampleRateHz).toBeCloseTo(3.2, 1);
  });
});
