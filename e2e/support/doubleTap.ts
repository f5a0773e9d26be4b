import { expect, type Locator, type Page } from '@playwright/test';

const HOLD_MS = 60;
const SETTLE_INTERVAL_MS = 100;
const IDLE_TIMEOUT_MS = 2000;

interface Point {
  readonly x: number;
  readonly y: number;
}

/** Sends a real touch whose events are stamped from `startMs`, and returns the time of its end. */
export async function sendTap(page: Page, point: Point, startMs: number) {
  const devTools = await page.context().newCDPSession(page);
  const endMs = startMs + HOLD_MS;
  await Promise.all([
    devTools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [point],
      timestamp: startMs / 1000,
    }),
    devTools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: endMs / 1000,
    }),
  ]);
  await devTools.detach();
  return endMs;
}

export async function findTapPoint(target: Locator): Promise<Point> {
  // A trial scrolls until nothing, such as the floating tab bar, covers the target.
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The URL and the accessibility tree, without clocks, once they have stopped changing. */
async function readSettledScreen(page: Page, previous?: string): Promise<string> {
  await page.waitForTimeout(SETTLE_INTERVAL_MS);
  // After a touch that changes nothing, Chromium may start no idle period.
  await page.evaluate(
    (timeout) => new Promise((resolve) => requestIdleCallback(resolve, { timeout })),
    IDLE_TIMEOUT_MS,
  );
  const tree = await page.locator('body').ariaSnapshot();
  const screen = `${page.url()}\n${tree.replace(/- '?timer.*/g, '')}`;
  return screen === previous ? screen : readSettledScreen(page, screen);
}

/**
 * Taps twice, `gapMs` apart by the events' timestamps, and expects the second tap to change nothing.
 * It is delivered once the first has rendered, as a busy device delivers it.
 */
export async function doubleTap(target: Locator, gapMs: number) {
  const page = target.page();
  const { x, y } = await findTapPoint(target);
  const firstEndMs = await sendTap(page, { x, y }, Date.now() - HOLD_MS);
  const screenAfterFirstTap = await readSettledScreen(page);

  await sendTap(page, { x: x + 6, y: y - 4 }, firstEndMs + gapMs);

  expect(await readSettledScreen(page)).toBe(screenAfterFirstTap);
}
