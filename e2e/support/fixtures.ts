import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

import { DURATION_MS, SIZE } from '@/design/metrics';

/** Returns a live list of console errors, uncaught errors and requests to another origin. */
export function recordFaults(context: BrowserContext, baseURL: string) {
  const faults: string[] = [];
  context.on('console', (message) => {
    if (message.type() === 'error') faults.push(`console.error: ${message.text()}`);
  });
  context.on('weberror', (webError) => faults.push(`Uncaught: ${webError.error().stack}`));
  context.on('request', (request) => {
    if (new URL(request.url()).origin !== baseURL) faults.push(`Request: ${request.url()}`);
  });
  return faults;
}

/**
 * Runs in the page. Playwright clicks faster than a person, so the app would take two clicks in one
 * place as a double tap. An element over that place makes Playwright wait for it to be removed.
 */
function delayRepeatedClicks({ radius, durationMs }) {
  function coverClickPosition({ clientX, clientY, detail }: MouseEvent) {
    if (detail === 0) return;
    const cover = document.body.appendChild(document.createElement('div'));
    cover.style.cssText = `position: fixed; z-index: 10000; padding: ${radius}px;
      left: ${clientX - radius}px; top: ${clientY - radius}px`;
    setTimeout(() => cover.remove(), durationMs);
  }
  window.addEventListener('click', coverClickPosition, { capture: true });
}

export function paceClicks(context: BrowserContext) {
  return context.addInitScript(delayRepeatedClicks, {
    radius: SIZE.doubleTapRadius,
    durationMs: DURATION_MS.doubleTap,
  });
}

/** Playwright's `test`, which also fails on any fault that recordFaults lists. */
export const test = baseTest.extend<{ allowsDoubleTaps: boolean }>({
  allowsDoubleTaps: [false, { option: true }],
  context: async ({ context, baseURL, allowsDoubleTaps }, runTest) => {
    if (!allowsDoubleTaps) await paceClicks(context);
    const faults = recordFaults(context, baseURL);
    await runTest(context);
    expect(faults).toEqual([]);
  },
});
