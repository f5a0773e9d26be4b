import { expect, type Page } from '@playwright/test';

import { recordFaults, test } from './support/fixtures';
import { readSession } from './support/savedState';
import { hashStripPixels } from './support/stripImage';
import { answerStrips, getButton, getText, openApp, pressButton } from './support/userActions';

test.use({ timezoneId: 'Pacific/Auckland' });

async function openDailyChallenge(page: Page, time: string) {
  await page.clock.setFixedTime(time);
  await openApp(page);
  await pressButton(page, /^Daily Challenge/);
  const { pendingQuestions: questions } = await readSession(page);
  return { questions, firstStripHash: await hashStripPixels(page) };
}

test('Acceptance check 9: Daily Challenge is shared', async ({ page, browser, baseURL }) => {
  const secondDevice = await browser.newContext({ timezoneId: 'America/Los_Angeles' });
  const faults = recordFaults(secondDevice, baseURL);

  const firstSet = await openDailyChallenge(page, '2027-03-01T00:30+13:00');
  const secondSet = await openDailyChallenge(
    await secondDevice.newPage(),
    '2027-03-01T23:30-08:00',
  );
  await secondDevice.close();

  expect(firstSet.questions).toHaveLength(5);
  expect(secondSet).toEqual(firstSet);
  expect(faults).toEqual([]);
});

test('a finished Daily Challenge reopens at midnight without a reload', async ({ page }) => {
  await openDailyChallenge(page, '2027-03-01T23:59+13:00');
  await answerStrips(page, [true, true, true, true, true]);
  await expect(getText(page, 'Come back tomorrow')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getButton(page, /^Daily Challenge/)).toContainText('Done for today');

  await page.clock.setFixedTime('2027-03-02T00:00+13:00');

  await expect(getButton(page, /^Daily Challenge/)).toContainText('Today’s five');
});
