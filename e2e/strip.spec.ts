import { expect } from '@playwright/test';

import { findTapPoint, sendTap } from './support/doubleTap';
import { test } from './support/fixtures';
import {
  dragMouse,
  dragTouch,
  findLargeBoxLineXs,
  flickLeft,
  getOverview,
  getPaper,
  getPaperCenterY,
  readScrollMs,
  startQuiz,
} from './support/stripActions';
import { expectStripDrawn } from './support/stripImage';
import { getText, openApp } from './support/userActions';

test.use({ deviceScaleFactor: 3, hasTouch: true });

const SCROLL_INPUTS = {
  'a touch drag': (page) => dragTouch(page, 300, -200, 30),
  'a mouse drag': (page) => dragMouse(page, 300, 100),
  'a wheel': async (page) => {
    await getPaper(page).hover();
    await page.mouse.wheel(600, 0);
  },
  'the keyboard': (page) => getOverview(page).press('Shift+ArrowRight'),
  'a tap on the overview': (page) => getOverview(page).tap(),
};

for (const [inputName, scrollStrip] of Object.entries(SCROLL_INPUTS)) {
  test(`the strip scrolls with ${inputName}`, async ({ page }) => {
    await startQuiz(page);
    await scrollStrip(page);
    await expect.poll(() => readScrollMs(page)).toBeGreaterThan(1000);
    expect((await getText(page, '3 s').boundingBox()).x).toBeLessThan(250);
  });
}

test('the scale is hidden once scrolling would cut it', async ({ page }) => {
  await startQuiz(page);
  await expect(getText(page, /^Lead II/)).toHaveCSS('opacity', '1');
  await getOverview(page).press('ArrowRight');
  await expect(getText(page, /^Lead II/)).toHaveCSS('opacity', '0');
});

test('a vertical touch drag on the paper scrolls the page and not the strip', async ({ page }) => {
  await openApp(page, '/rhythm/normalSinus');
  await expectStripDrawn(page);
  const initialY = await getPaperCenterY(page);
  const initialTickX = (await getText(page, '3 s').boundingBox()).x;
  await dragTouch(page, 200, -20, -150);
  await expect.poll(() => getPaperCenterY(page)).toBeLessThan(initialY - 100);
  expect((await getText(page, '3 s').boundingBox()).x).toBe(initialTickX);
});

test('the tap after a flick of the strip is not lost', async ({ page }) => {
  await startQuiz(page);
  const answer = page.getByRole('radio', { name: 'Normal sinus' });
  const answerPoint = await findTapPoint(answer);

  const flickEndMs = await flickLeft(page, { x: 350, y: await getPaperCenterY(page) });
  await sendTap(page, answerPoint, flickEndMs + 200);

  await expect(answer).toBeChecked();
});

test('a tablet shows thirty equal large boxes and no overview', async ({ page }) => {
  // 844 pt less two notch insets of 47 pt.
  await page.setViewportSize({ width: 750, height: 1180 });
  await startQuiz(page);
  const lineXs = await findLargeBoxLineXs(page);
  expect(lineXs.map(Math.round)).toEqual(
    Array.from({ length: 30 }, (_, index) => 25 * (index + 1)),
  );
  await expect(getOverview(page)).toBeHidden();
});

test('the first strip is drawn without fetching anything', async ({ page }) => {
  const resourceTypes = [];
  page.on('request', (request) => resourceTypes.push(request.resourceType()));
  await startQuiz(page);
  await expectStripDrawn(page);
  expect(resourceTypes).toContain('script');
  expect(resourceTypes).not.toContain('fetch');
});
