import { expect } from '@playwright/test';

import { getLaunchOptions } from './support/chromium';
import { test } from './support/fixtures';
import { expectStripDrawn } from './support/stripImage';
import { openApp, pressButton } from './support/userActions';

test.use({ launchOptions: getLaunchOptions(['--disable-3d-apis']) });

test('strips draw with WebGL off', async ({ page }) => {
  await openApp(page);
  const hasWebGl = await page.evaluate(() =>
    ['webgl', 'webgl2'].some((type) => document.createElement('canvas').getContext(type)),
  );
  expect(hasWebGl).toBe(false);

  await pressButton(page, 'Start quiz');

  await expectStripDrawn(page);
});
