import type { Page } from '@playwright/test';

import { SCHEME_COLORS } from '@/design/colors';

import { openApp, pressButton } from './userActions';

const DRAG_STEP_COUNT = 10;
const FRAME_MS = 16;

export function getPaper(page: Page) {
  return page.getByRole('img', { name: /^ECG strip/ }).first();
}

export function getOverview(page: Page) {
  return page.getByRole('slider', { name: 'Position on the strip' });
}

export function toggleTool(page: Page, name: string) {
  return page.getByRole('switch', { name }).click();
}

export async function startQuiz(page: Page, prepare?) {
  await openApp(page, '/', prepare);
  await pressButton(page, 'Start quiz');
  // Waits until the paper is drawn, still and accepting input.
  await getPaper(page).click({ trial: true });
}

/** The page x of each bold grid line, read from a screenshot and not from the app's geometry. */
export async function findLargeBoxLineXs(page: Page) {
  const { x, y, width, height } = await getPaper(page).boundingBox();
  const screenshot = await page.screenshot({ clip: { x, y: y + height - 8, width, height: 6 } });
  const lineXs = await page.evaluate(
    async ({ bytes, lineColor }) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const pixels = new DataView(
        context.getImageData(0, 0, image.width, image.height).data.buffer,
      );
      const isLine = (column) =>
        [0, image.height - 1].every(
          (row) => pixels.getUint32(4 * (row * image.width + column)) >>> 8 === lineColor,
        );
      return [...Array(image.width).keys()]
        .filter((column) => column > 0 && isLine(column) && !isLine(column - 1))
        .map((column) => column / devicePixelRatio);
    },
    { bytes: [...screenshot], lineColor: parseInt(SCHEME_COLORS.light.largeBox.slice(1), 16) },
  );
  return lineXs.map((lineX) => x + lineX);
}

export async function getPaperCenterY(page: Page) {
  const { y, height } = await getPaper(page).boundingBox();
  return y + height / 2;
}

/** Drags along the middle of the paper, and leaves the mouse button down. */
export async function startMouseDrag(page: Page, fromX: number, toX: number) {
  const y = await getPaperCenterY(page);
  await page.mouse.move(fromX, y);
  await page.mouse.down();
  await page.mouse.move(toX, y, { steps: DRAG_STEP_COUNT });
}

export async function dragMouse(page: Page, fromX: number, toX: number) {
  await startMouseDrag(page, fromX, toX);
  await page.mouse.up();
}

/** Starts at the paper's middle height. */
export async function dragTouch(page: Page, fromX: number, deltaX: number, deltaY = 0) {
  await dragTouchFrom(page, { x: fromX, y: await getPaperCenterY(page) }, deltaX, deltaY);
}

/** Playwright's own touchscreen can only tap. */
export async function dragTouchFrom(page: Page, start, deltaX: number, deltaY = 0) {
  // The compositor scrolls only what it has presented, and a screenshot waits for that.
  await page.screenshot({ clip: { ...start, width: 1, height: 1 } });
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: start.x + fraction * deltaX, y: start.y + fraction * deltaY }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Its events' timestamps set its speed, whatever the machine's. Returns the time of its end. */
export async function flickLeft(page: Page, { x, y }) {
  const session = await page.context().newCDPSession(page);
  const types = ['touchStart', ...Array(5).fill('touchMove'), 'touchEnd'];
  const startMs = Date.now();
  await Promise.all(
    types.map((type, step) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: type === 'touchEnd' ? [] : [{ x: x - 50 * step, y }],
        timestamp: (startMs + FRAME_MS * step) / 1000,
      }),
    ),
  );
  return startMs + FRAME_MS * (types.length - 1);
}

export async function readScrollMs(page: Page) {
  return Number(await getOverview(page).getAttribute('aria-valuenow'));
}
