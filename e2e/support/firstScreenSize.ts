import { gzipSync } from 'node:zlib';

import type { Page, Response } from '@playwright/test';

import { getButton } from './userActions';

export const MAX_FIRST_SCREEN_BYTES = 1_000_000;

/** The gzipped size of every file that a first visit loads. */
export async function measureFirstScreenBytes(page: Page) {
  const responses: Response[] = [];
  page.on('response', (response) => responses.push(response));

  await page.goto('/', { waitUntil: 'networkidle' });
  await getButton(page, 'I understand').waitFor();

  const bodies = await Promise.all(
    responses.filter((response) => response.ok()).map((response) => response.body()),
  );
  return bodies.reduce((totalBytes, body) => totalBytes + gzipSync(body).length, 0);
}
