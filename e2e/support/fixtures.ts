import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

import { DURATION_MS, SIZE } from '@/design/metrics';
import { hashText } from '@/random/hash';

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

/** Runs in the page. A cookie counts the documents, so that no two repeat a session id. */
function seedMathRandom(seed: number) {
  if (location.protocol !== 'http:') return;
  const documentCount = Number(document.cookie.match(/documentCount=(\d+)/)?.[1] ?? 0) + 1;
  document.cookie = `documentCount=${documentCount}; path=/`;
  // The Park-Miller generator.
  const modulus = 2 ** 31 - 1;
  let state = ((seed + documentCount * 0x9e3779b9) % (modulus - 1)) + 1;
  Math.random = () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/**
 * Playwright's `test`, which also fails on any fault that recordFaults lists. Its strips are seeded
 * by its title and repeat index, so `--repeat-each` tries others.
 */
export const test = baseTest.extend<{ allowsDoubleTaps: boolean }>({
  allowsDoubleTaps: [false, { option: true }],
  context: async ({ context, baseURL, allowsDoubleTaps }, runTest, { title, repeatEachIndex }) => {
    await context.addInitScript(seedMathRandom, hashText(`${title}/${repeatEachIndex}`));
    if (!allowsDoubleTaps) await paceClicks(context);
    const faults = recordFaults(context, baseURL);
    await runTest(context);
    expect(faults).toEqual([]);
  },
});
