import { expect, type Page } from '@playwright/test';
import {
  AlphaType,
  ColorType,
  getSkiaExports,
  makeOffscreenSurface,
} from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';
import { buildSync } from 'esbuild';

import { createSkiaContext } from '@/drawing/skiaContext';

import { test } from './support/fixtures';
import { drawScene, getSceneSize, SCENE_RANGE } from './support/stripScene';

/** Anti-aliasing differs between rasterizers. A channel further apart than this is another shape. */
const MAX_CHANNEL_DIFFERENCE = 96;
const MAX_MEAN_DIFFERENCE = 0.5;
const MAX_DIFFERING_FRACTION = 0.0002;

function drawWithSkia(scene) {
  const { width, height } = getSceneSize(scene);
  const canvas = makeOffscreenSurface(width, height).getCanvas();
  canvas.scale(scene.pixelRatio, scene.pixelRatio);
  canvas.translate(-SCENE_RANGE.fromX, 0);
  drawScene(createSkiaContext(getSkiaExports().Skia, canvas, SCENE_RANGE), scene);
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return canvas.readPixels(0, 0, { width, height, ...format });
}

async function drawWithBrowser(page: Page, scene) {
  const { outputFiles } = buildSync({
    entryPoints: [require.resolve('./support/stripScene')],
    bundle: true,
    globalName: 'stripScene',
    write: false,
  });
  await page.addScriptTag({ content: outputFiles[0].text });
  const base64 = await page.evaluate((value) => window.stripScene.drawInBrowser(value), scene);
  return Buffer.from(base64, 'base64');
}

function compareChannels(first, second) {
  const differences = first.map((value, index) => Math.abs(value - second[index]));
  return {
    meanDifference: differences.reduce((total, value) => total + value, 0) / first.length,
    differingFraction:
      differences.filter((value) => value > MAX_CHANNEL_DIFFERENCE).length / first.length,
  };
}

test.beforeAll(() => LoadSkiaWeb());

for (const pixelRatio of [2.625, 3]) {
  test(`Skia and the browser draw a marked strip alike at ${pixelRatio}×`, async ({ page }) => {
    const scene = { seed: 1, pixelRatio };
    const result = compareChannels(drawWithSkia(scene), await drawWithBrowser(page, scene));
    expect(result.meanDifference).toBeLessThan(MAX_MEAN_DIFFERENCE);
    expect(result.differingFraction).toBeLessThan(MAX_DIFFERING_FRACTION);
  });
}

test('the comparison tells two strips of one rhythm apart', async ({ page }) => {
  const result = compareChannels(
    drawWithSkia({ seed: 1, pixelRatio: 3 }),
    await drawWithBrowser(page, { seed: 2, pixelRatio: 3 }),
  );
  expect(result.meanDifference).toBeGreaterThan(MAX_MEAN_DIFFERENCE);
  expect(result.differingFraction).toBeGreaterThan(MAX_DIFFERING_FRACTION);
});
