import { SCHEME_COLORS } from '@/design/colors';
import { createBrowserContext } from '@/drawing/browserContext';
import { drawMark } from '@/drawing/drawMark';
import { drawPaper } from '@/drawing/drawPaper';
import { layOutMarks } from '@/drawing/markLayout';
import { createPaperGeometry } from '@/drawing/paperGeometry';
import { generateStrip } from '@/ecg/generateStrip';

/** Not the strip's start, as on every tile but the first. */
export const SCENE_RANGE = { fromX: 80, toX: 400 };
const SCENE_HEIGHT = 200;
const MARKS = [
  { kind: 'band', fromMs: 900, toMs: 1100, text: '' },
  { kind: 'circle', atMs: 1600, text: '' },
  { kind: 'bracket', fromMs: 2000, toMs: 2600, text: '' },
] as const;

export function getSceneSize({ pixelRatio }) {
  const width = (SCENE_RANGE.toX - SCENE_RANGE.fromX) * pixelRatio;
  return { width, height: SCENE_HEIGHT * pixelRatio };
}

/** Uses every primitive and every option of their styles. */
export function drawScene(context, { seed, pixelRatio }) {
  const colors = SCHEME_COLORS.light;
  const strip = generateStrip({ rhythmId: 'mobitzI', seed, durationS: 6, level: 'textbook' });
  const geometry = createPaperGeometry(strip, { pixelRatio, availableWidth: 390 });
  drawPaper(context, strip, geometry, colors);
  for (const shape of layOutMarks(MARKS, strip, geometry, 12).shapes) {
    drawMark(context, shape, colors.measurement);
  }
  context.fillPath({ color: colors.accent, opacity: 0.3 }, (builder) =>
    builder.addOval({ x: 100, y: 10, width: 60, height: 30 }),
  );
}

/** Runs in the page. Returns RGBA bytes in base64. */
export function drawInBrowser(scene) {
  const { width, height } = getSceneSize(scene);
  const element = Object.assign(document.createElement('canvas'), { width, height });
  drawScene(createBrowserContext(element, scene.pixelRatio, SCENE_RANGE), scene);
  const { data } = element.getContext('2d').getImageData(0, 0, width, height);
  return new Uint8Array(data.buffer).toBase64();
}
