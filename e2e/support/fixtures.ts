import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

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

/** Playwright's `test`, which also fails on any fault that recordFaults lists. */
export const test = baseTest.extend({
  context: async ({ context, baseURL }, runTest) => {
    const faults = recordFaults(context, baseURL);
    await runTest(context);
    expect(faults).toEqual([]);
  },
});
