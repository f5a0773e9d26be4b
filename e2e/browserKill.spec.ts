import { chromium, expect, test, type BrowserContext } from '@playwright/test';

import { repeatResult } from '@test/standIns/storeDriver';

import { getLaunchOptions } from './support/chromium';
import { paceClicks } from './support/fixtures';
import { answerStrips, getText, pressButton } from './support/userActions';

const ANSWER_COUNT = 9;

async function launchBrowser(profileDirectory: string) {
  const context = await chromium.launchPersistentContext(profileDirectory, getLaunchOptions());
  await paceClicks(context);
  return context.newPage();
}

/** Kills every process of the browser, so that none of them can flush its buffers. */
async function killBrowser(context: BrowserContext) {
  const devTools = await context.browser().newBrowserCDPSession();
  const { processInfo } = await devTools.send('SystemInfo.getProcessInfo');
  const processIds = processInfo
    .map(({ id }) => id)
    .filter((id) => id > 0)
    .reverse();
  const closing = context.waitForEvent('close');
  // Stopped first, or a child could exit by itself when its parent dies.
  for (const signal of ['SIGSTOP', 'SIGKILL']) {
    for (const processId of processIds) process.kill(processId, signal);
  }
  await closing;
}

test('every answer survives a SIGKILL of the browser', async () => {
  const profileDirectory = test.info().outputPath('profile');
  const page = await launchBrowser(profileDirectory);
  await page.goto('/');
  await pressButton(page, 'I understand');
  await pressButton(page, 'Start quiz');
  await answerStrips(page, repeatResult(true, ANSWER_COUNT));

  await killBrowser(page.context());

  const nextPage = await launchBrowser(profileDirectory);
  await nextPage.goto('/progress');
  await expect(getText(nextPage, `${ANSWER_COUNT} strips read`)).toBeVisible();
  await nextPage.context().close();
});
