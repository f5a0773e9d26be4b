import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';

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
import { getRhythm } from '@/ecg/rhythmCatalog';
import { CORE_RHYTHM_IDS, isRhythmId, RHYTHM_IDS, type RhythmId } from '@/ecg/rhythmIds';
import { findUnambiguousStripKey } from '@/ecg/sampleStripKey';
import { STRIP_LEVELS, type Strip, type StripLevel } from '@/ecg/strip';

interface SheetCell {
  readonly caption: string;
  readonly strip: Strip;
}

const STRIPS_PER_RHYTHM = 21;
const OVERVIEW_SEED = 14;
const FONT_PATH = require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
const COLUMN_COUNT = 3;
const PAPER_OPTIONS = { pixelRatio: 1, availableWidth: 750 };
/** The paper of every six-second strip has this size. */
const PAPER = createPaperGeometry(
  generateUnambiguousStrip('asystole', 'textbook', 0),
  PAPER_OPTIONS,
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
  const context = createSkiaContext(skia, canvas, { fromX: 0, toX: PAPER.width });
  drawPaper(context, strip, createPaperGeometry(strip, PAPER_OPTIONS), colors);
}

function writeSheet(
  outputPath: string,
  font: SkFont,
  cells: readonly SheetCell[],
  columnCount: number = COLUMN_COUNT,
): void {
  const surface = makeOffscreenSurface(
    SIZE_PX.gap + columnCount * COLUMN_WIDTH_PX,
    SIZE_PX.gap + Math.ceil(cells.length / columnCount) * ROW_HEIGHT_PX,
  );
  const canvas = surface.getCanvas();
  canvas.clear(getSkiaExports().Skia.Color(colors.page));
  cells.forEach((cell, index) => {
    canvas.save();
    canvas.translate(
      SIZE_PX.gap + (index % columnCount) * COLUMN_WIDTH_PX,
      SIZE_PX.gap + Math.floor(index / columnCount) * ROW_HEIGHT_PX,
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

function generateUnambiguousStrip(rhythmId: RhythmId, level: StripLevel, seed: number): Strip {
  return generateStrip(findUnambiguousStripKey({ rhythmId, seed, durationS: 6, level }));
}

function writeRhythmSheet(
  font: SkFont,
  rhythmId: RhythmId,
  level: StripLevel,
  firstSeed: number,
): void {
  const cells = Array.from({ length: STRIPS_PER_RHYTHM }, (_, index) => {
    const strip = generateUnambiguousStrip(rhythmId, level, firstSeed + index);
    return { caption: `${getRhythm(rhythmId).name}, seed ${strip.seed}`, strip };
  });
  writeSheet(`sheets/${level}/${rhythmId}.png`, font, cells);
}

function writeOverviews(font: SkFont): void {
  const createCell = (rhythmId: RhythmId, level: StripLevel): SheetCell => ({
    caption: getRhythm(rhythmId).fullName,
    strip: generateUnambiguousStrip(rhythmId, level, OVERVIEW_SEED + RHYTHM_IDS.indexOf(rhythmId)),
  });
  const coreCells = CORE_RHYTHM_IDS.map((rhythmId) => createCell(rhythmId, 'textbook'));
  writeSheet('docs/images/rhythms.png', font, coreCells);
  const cells = RHYTHM_IDS.flatMap((id) => STRIP_LEVELS.map((level) => createCell(id, level)));
  writeSheet('sheets/levels.png', font, cells, STRIP_LEVELS.length);
}

function parseRhythmId(argument: string): RhythmId {
  if (isRhythmId(argument)) return argument;
  throw new RangeError(
    `Each argument must be one of ${RHYTHM_IDS.join(', ')}; received ${argument}`,
  );
}

/** With no `rhythmIds`, draws every rhythm and the two overviews. */
async function drawSheets(rhythmIds: readonly RhythmId[], firstSeed: number): Promise<void> {
  await LoadSkiaWeb();
  const { Skia: skia } = getSkiaExports();
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
    skia.Data.fromBytes(readFileSync(FONT_PATH)),
  );
  if (!typeface) throw new Error(`Cannot decode the font at ${FONT_PATH}`);
  const font = skia.Font(typeface, SIZE_PX.font);

  for (const rhythmId of rhythmIds.length > 0 ? rhythmIds : RHYTHM_IDS) {
    for (const level of STRIP_LEVELS) writeRhythmSheet(font, rhythmId, level, firstSeed);
  }
  if (rhythmIds.length === 0) writeOverviews(font);
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { seed: { type: 'string', default: '0' } },
});

void drawSheets(positionals.map(parseRhythmId), Number(values.seed));
