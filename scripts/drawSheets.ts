import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import type { SkCanvas, SkFont } from '@shopify/react-native-skia';
import {
  ClipOp,
  getSkiaExports,
  makeOffscreenSurface,
} from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import { SCHEME_COLORS } from '@/design/colors';
import { drawPaper } from '@/drawing/drawPaper';
import { createPaperGeometry } from '@/drawing/paperGeometry';
import { createSkiaContext } from '@/drawing/skiaContext';
import { generateStrip } from '@/ecg/generateStrip';
import { RHYTHMS } from '@/ecg/rhythmCatalog';
import type { Strip } from '@/ecg/strip';

interface SheetCell {
  readonly caption: string;
  readonly strip: Strip;
}

const STRIPS_PER_RHYTHM = 21;
const OVERVIEW_SEED = 14;
const OVERVIEW_PATH = 'docs/images/rhythms.png';
const FONT_PATH = require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
const COLUMN_COUNT = 3;
/** Every six-second strip has the same paper. */
const PAPER = createPaperGeometry(
  generateStrip({ rhythmId: 'asystole', seed: 0, durationS: 6, level: 'textbook' }),
  {
    pixelRatio: 1,
    availableWidth: 750,
  },
);
const SIZE_PX = { gap: 20, captionRow: 32, font: 22 };
const COLUMN_WIDTH_PX = PAPER.width + SIZE_PX.gap;
const ROW_HEIGHT_PX = SIZE_PX.captionRow + PAPER.height + SIZE_PX.gap;
const colors = SCHEME_COLORS.light;

function drawCell(canvas: SkCanvas, font: SkFont, { caption, strip }: SheetCell): void {
  const { Skia: skia } = getSkiaExports();
  const paint = skia.Paint();
  paint.setColor(skia.Color(colors.text));
  canvas.drawText(caption, 0, SIZE_PX.font, paint, font);
  paint.dispose();
  canvas.translate(0, SIZE_PX.captionRow);
  canvas.clipRect(skia.XYWHRect(0, 0, PAPER.width, PAPER.height), ClipOp.Intersect, false);
  drawPaper(createSkiaContext(skia, canvas, { fromX: 0, toX: PAPER.width }), strip, PAPER, colors);
}

function writeSheet(outputPath: string, font: SkFont, cells: readonly SheetCell[]): void {
  const surface = makeOffscreenSurface(
    SIZE_PX.gap + COLUMN_COUNT * COLUMN_WIDTH_PX,
    SIZE_PX.gap + Math.ceil(cells.length / COLUMN_COUNT) * ROW_HEIGHT_PX,
  );
  const canvas = surface.getCanvas();
  canvas.clear(getSkiaExports().Skia.Color(colors.page));
  cells.forEach((cell, index) => {
    canvas.save();
    canvas.translate(
      SIZE_PX.gap + (index % COLUMN_COUNT) * COLUMN_WIDTH_PX,
      SIZE_PX.gap + Math.floor(index / COLUMN_COUNT) * ROW_HEIGHT_PX,
    );
    drawCell(canvas, font, cell);
    canvas.restore();
  });
  mkdirSync(dirname(outputPath), { recursive: true });
  const image = surface.makeImageSnapshot();
  writeFileSync(outputPath, image.encodeToBytes());
  image.dispose();
  surface.dispose();
  console.log(outputPath);
}

async function drawSheets(): Promise<void> {
  await LoadSkiaWeb();
  const { Skia: skia } = getSkiaExports();
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
    skia.Data.fromBytes(readFileSync(FONT_PATH)),
  );
  if (!typeface) throw new Error(`Cannot decode the font at ${FONT_PATH}`);
  const font = skia.Font(typeface, SIZE_PX.font);

  for (const { id, name } of RHYTHMS) {
    const cells = Array.from({ length: STRIPS_PER_RHYTHM }, (_, seed) => ({
      caption: `${name}, seed ${seed}`,
      strip: generateStrip({ rhythmId: id, seed, durationS: 6, level: 'textbook' }),
    }));
    writeSheet(`sheets/${id}.png`, font, cells);
  }
  const overviewCells = RHYTHMS.map(({ id, fullName }) => ({
    caption: fullName,
    strip: generateStrip({ rhythmId: id, seed: OVERVIEW_SEED, durationS: 6, level: 'textbook' }),
  }));
  writeSheet(OVERVIEW_PATH, font, overviewCells);
}

void drawSheets();
