import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { repeatResult } from '@test/standIns/storeDriver';

import { test } from './support/fixtures';
import { getText, openApp, pressButton } from './support/userActions';

test('a downloaded backup, renamed and given a byte-order mark, restores to a cleared browser', async ({
  page,
}) => {
  await openApp(page, '/settings', (driver) =>
    driver.playSession({ mode: 'rhythm' }, repeatResult(true, 10)),
  );
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /^Save a backup/),
  ]);
  const buffer = Buffer.from(`\uFEFF${await readFile(await download.path(), 'utf8')}\r\n`);
  await openApp(page, '/settings');

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^Restore from a backup/),
  ]);
  await chooser.setFiles({ name: 'my progress.txt', mimeType: 'text/plain', buffer });
  await pressButton(page, 'Replace with backup');
  await expect(getText(page, 'Your backup has been restored')).toBeVisible();

  await page.goto('/progress');
  await expect(getText(page, '10 strips read')).toBeVisible();
});
