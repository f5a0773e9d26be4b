import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import {
  dragMouse,
  dragTouch,
  dragTouchFrom,
  findLargeBoxLineXs,
  getOverview,
  getPaper,
  readScrollMs,
  startMouseDrag,
  startQuiz,
  toggleTool,
} from './support/stripActions';

const ONE_SECOND_READING = /^1000 ms · 25 small boxes/;
const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

test.use({ deviceScaleFactor: 3, hasTouch: true });

function getReadout(page) {
  return page.getByLabel('Caliper reading');
}

async function startMeasuring(page, prepare?) {
  await startQuiz(page, prepare);
  await toggleTool(page, 'Calipers');
}

async function dragAcrossFiveLargeBoxes(page) {
  const lineXs = await findLargeBoxLineXs(page);
  await dragMouse(page, lineXs[1], lineXs[6]);
}

test('Acceptance check 11: Calipers', async ({ page }) => {
  await startMeasuring(page);
  const lineXs = await findLargeBoxLineXs(page);
  await dragTouch(page, lineXs[1], lineXs[6] - lineXs[1]);
  await expect(getReadout(page)).toHaveValue(ONE_SECOND_READING);
});

for (const [orientation, viewport] of Object.entries({
  portrait: PORTRAIT,
  landscape: LANDSCAPE,
})) {
  for (const zoom of [1, 2]) {
    for (const [position, keys] of Object.entries({
      start: ['Home'],
      middle: ['End', 'Shift+ArrowLeft'],
      end: ['End'],
    })) {
      test(`five large boxes read 1000 ms: ${orientation}, ${zoom}×, ${position}`, async ({
        page,
      }) => {
        await page.setViewportSize(viewport);
        await startMeasuring(page, ({ getState }) =>
          getState().updateSettings({ stripDurationS: 10 }),
        );
        if (zoom === 2) await toggleTool(page, 'Zoom 2×');
        for (const key of keys) await getOverview(page).press(key);
        await dragAcrossFiveLargeBoxes(page);
        await expect(getReadout(page)).toHaveValue(ONE_SECOND_READING);
      });
    }
  }
}

test('the legs stay on their grid lines through a rotation', async ({ page }) => {
  await startMeasuring(page);
  await dragAcrossFiveLargeBoxes(page);
  await page.setViewportSize(LANDSCAPE);
  await expect
    .poll(async () => (await getPaper(page).boundingBox()).width)
    .toBeGreaterThan(PORTRAIT.width);
  await expect(async () => {
    const lineXs = await findLargeBoxLineXs(page);
    const { x, width } = await page
      .getByRole('slider', { name: 'Right caliper leg' })
      .boundingBox();
    expect(Math.abs(x + width / 2 - lineXs[6])).toBeLessThan(1);
  }).toPass();
  await expect(getReadout(page)).toHaveValue(ONE_SECOND_READING);
});

test('a drag that pauses 15 pt from the edge does not scroll the strip', async ({ page }) => {
  await startMeasuring(page);
  await startMouseDrag(page, 250, PORTRAIT.width - 15);
  await page.waitForTimeout(1000);
  await page.mouse.up();
  await expect(getReadout(page)).toHaveValue(ONE_SECOND_READING);
});

test.describe('with the legs at 100 and 200 pt', () => {
  async function dragAtHandleHeight(page, x, deltaX) {
    const { y, height } = await page.getByRole('slider', { name: 'Caliper bar' }).boundingBox();
    await dragTouchFrom(page, { x, y: y + height / 2 }, deltaX);
  }

  async function expectLegTimesMs(page, fromMs, toMs) {
    for (const [side, timeMs] of Object.entries({ Left: fromMs, Right: toMs })) {
      const leg = page.getByRole('slider', { name: `${side} caliper leg` });
      await expect(leg).toHaveAttribute('aria-valuenow', String(timeMs));
    }
  }

  test.beforeEach(async ({ page }) => {
    await startMeasuring(page);
    await dragTouch(page, 100, 100);
  });

  test('a touch drag along the trace from a leg is a new measurement', async ({ page }) => {
    await dragTouch(page, 203, 90);
    await expectLegTimesMs(page, 1624, 2344);
  });

  test('a touch drag from a handle moves its leg', async ({ page }) => {
    await dragAtHandleHeight(page, 210, 25);
    await expectLegTimesMs(page, 800, 1800);
  });

  test('a touch drag from off the middle of the bar carries both legs', async ({ page }) => {
    await dragAtHandleHeight(page, 200, 100);
    await dragAtHandleHeight(page, 250, 25);
    await expectLegTimesMs(page, 1000, 2600);
  });

  test("a touch drag from a March line's handle fits the span to it", async ({ page }) => {
    await toggleTool(page, 'March');
    await dragAtHandleHeight(page, 300, 25);
    await expectLegTimesMs(page, 800, 1700);
  });
});

test('a leg held at the edge scrolls the strip and stops at its end', async ({ page }) => {
  await startMeasuring(page);
  await startMouseDrag(page, 125, PORTRAIT.width - 0.25);
  await expect.poll(() => readScrollMs(page)).toBe(2880);
  await expect(getReadout(page)).toHaveValue('5000 ms · 125 small boxes');
});

test('the keyboard moves a leg by a quarter box, a small box and a large box', async ({ page }) => {
  await startMeasuring(page);
  const leg = page.getByRole('slider', { name: 'Right caliper leg' });
  await leg.press('ArrowRight');
  await expect(getReadout(page)).toHaveValue(/^610 ms/);
  await leg.press('Shift+ArrowRight');
  await expect(getReadout(page)).toHaveValue(/^650 ms/);
  await leg.press('PageUp');
  await expect(getReadout(page)).toHaveValue(/^850 ms/);
});

for (const width of [320, 360, 390]) {
  test(`switching calipers on does not move the answers at ${width} pt`, async ({ page }) => {
    await page.setViewportSize({ ...PORTRAIT, width });
    await startQuiz(page);
    const answers = page.getByRole('radiogroup', { name: 'Name the rhythm' });
    const initialBounds = await answers.boundingBox();
    await toggleTool(page, 'Calipers');
    await expect(getReadout(page)).toBeVisible();
    expect(await answers.boundingBox()).toEqual(initialBounds);
  });
}
