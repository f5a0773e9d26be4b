import { expect, type Page } from '@playwright/test';

import { findMonitorTrace } from '@/ecg/monitor/monitorTrace';

import { test } from './support/fixtures';
import { emulatePhone, expectAllInView, PHONES } from './support/phones';
import { readQuestion, readSession } from './support/savedState';
import {
  getButton,
  getHeading,
  getText,
  openApp,
  pressButton,
  startMonitorWatch,
} from './support/userActions';

/** The page resumes it with `resumeSweep`, so that a slow machine loses none of the trace. */
async function openPausedPatient(page: Page) {
  await openApp(page, '/', ({ startSession, getState }) => {
    const sessionId = startSession({ mode: 'monitor' });
    getState().recordWatchEvent(sessionId, 0, { type: 'position', positionMs: 0 });
  });
  await pressButton(page, /^Monitor Watch/);
  await getButton(page, 'Resume').evaluate((button) => {
    window.resumeSweep = () => button.click();
  });
  return findMonitorTrace((await readQuestion(page)).stripKey);
}

/** Runs in the page. The length of the drawn trace in points, over all of its pages. */
function measureDrawnLength(masks: HTMLElement[]) {
  const lengths = masks.map((mask) => {
    const canvas = mask.querySelector('canvas');
    const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    const columns = new Set();
    for (let pixel = 0; 4 * pixel < data.length; pixel += 1) {
      if (data[4 * pixel + 3] > 0) columns.add(pixel % canvas.width);
    }
    return columns.size / devicePixelRatio;
  });
  return lengths.reduce((total, length) => total + length);
}

/** Runs in the page. The length revealed at each frame, from Resume until it reaches `endLength`. */
async function recordSweep(masks: HTMLElement[], endLength: number) {
  const width = masks[0].offsetWidth;
  const getRevealedLength = (mask) => width + Math.min(new DOMMatrix(mask.style.transform).e, 0);
  window.resumeSweep();
  const frames = [];
  do {
    await new Promise(requestAnimationFrame);
    const length = masks.reduce((total, mask) => total + getRevealedLength(mask), 0);
    frames.push({ length, nowMs: performance.now() });
  } while (frames.at(-1).length < endLength && masks[0].isConnected);
  return frames;
}

for (const rate of [1, 4]) {
  test(`ten seconds of trace take ten seconds, with the CPU slowed ${rate}×`, async ({ page }) => {
    const { durationMs } = await openPausedPatient(page);
    const masks = page.getByTestId('sweep-mask');
    const ptPerMs = (await masks.evaluateAll(measureDrawnLength)) / durationMs;
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setCPUThrottlingRate', { rate });

    const frames = await masks.evaluateAll(recordSweep, 13_000 * ptPerMs);

    // A frame can only be read late, so the earliest estimate within 1.4 s is the best one.
    const findRevealTimeMs = (traceMs) =>
      Math.min(
        ...frames
          .filter(({ length }) => Math.abs(length / ptPerMs - traceMs) < 1400)
          .map(({ length, nowMs }) => nowMs + traceMs - length / ptPerMs),
      );
    expect(Math.abs(findRevealTimeMs(11_500) - findRevealTimeMs(1500) - 10_000)).toBeLessThan(100);
  });
}

test('neither the sweep, a false alarm nor a pause redraws the trace', async ({ page }) => {
  await openPausedPatient(page);
  await page.evaluate(() => {
    window.strokeCount = 0;
    CanvasRenderingContext2D.prototype.stroke = () => (window.strokeCount += 1);
  });
  await pressButton(page, 'It changed');
  await page.getByTestId('sweep-mask').evaluateAll(recordSweep, 100);
  await pressButton(page, 'Pause');

  await expect(getHeading(page, 'Paused')).toBeVisible();
  expect(await page.evaluate(() => window.strokeCount)).toBe(0);
});

test('React commits about once a second while the sweep runs', async ({ page }) => {
  await page.addInitScript(() => {
    window.commitTimesMs = [];
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commitTimesMs.push(performance.now()),
    };
  });
  await openPausedPatient(page);

  const frames = await page.getByTestId('sweep-mask').evaluateAll(recordSweep, 350);

  const startMs = frames.find(({ length }) => length > 50).nowMs;
  const commitTimesMs = (await page.evaluate(() => window.commitTimesMs)).filter(
    (timeMs) => timeMs > startMs && timeMs < frames.at(-1).nowMs,
  );
  expect(commitTimesMs.length).toBeGreaterThan(0);
  expect(commitTimesMs.length).toBeLessThan(6);
});

test('a reload keeps a false alarm, and pauses the patient', async ({ page }) => {
  await openPausedPatient(page);
  await pressButton(page, 'It changed');
  await pressButton(page, 'Resume');
  await readSession(page);

  await page.reload();

  await expect(getText(page, '1 false alarm')).toBeVisible();
  await expect(getHeading(page, 'Paused')).toBeVisible();
});

test('keyboard focus starts on "It changed"', async ({ page }) => {
  await openApp(page);
  await startMonitorWatch(page);

  await expect(getButton(page, 'It changed')).toBeFocused();
});

test('under reduced motion each page is shown whole, for its own time', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPausedPatient(page);

  const frames = await page.getByTestId('sweep-mask').evaluateAll(async (masks) => {
    const getOffsets = () => masks.slice(0, 2).map((mask) => new DOMMatrix(mask.style.transform).e);
    const first = { offsets: getOffsets(), nowMs: performance.now() };
    window.resumeSweep();
    while (getOffsets()[0] === 0) await new Promise(requestAnimationFrame);
    return [first, { offsets: getOffsets(), nowMs: performance.now() }];
  });

  expect(frames.map(({ offsets }) => offsets)).toEqual([
    [0, -390],
    [-390, 0],
  ]);
  expect(frames[1].nowMs - frames[0].nowMs).toBeGreaterThan(3800);
});

test('the monitor and its buttons are in view on every phone', async ({ page }) => {
  await openPausedPatient(page);
  for (const phone of Object.values(PHONES)) {
    await emulatePhone(page, phone);
    await expectAllInView(page.getByRole('img', { name: /^Heart monitor/ }));
    await expectAllInView(getButton(page, /^(Resume|It changed)$/));
  }
});
