import { sampleSinusConduction, type Conduction } from '@/ecg/timing/conductedBeats';
import { getCountedSpreadMs, getStripRateBpm, requireBeatCount } from '@/ecg/timing/countedBeats';
import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import { bindRanges, type LayoutContext, type RhythmLayout } from '@/ecg/timing/layout';
import { layOutMultifocalRhythm, sampleFoci } from '@/ecg/timing/multifocalRhythm';
import { isWithinRange, sampleQuantiles, type Quantiles, type Range } from '@/ecg/timing/range';
import { shuffleItems } from '@/random/sampling';

interface Ranges {
  readonly rateBpm: Range;
  readonly minSpreadMs: number;
}

const QT_FRACTION_OF_CYCLE = 0.54;
/** From the end of a T wave to the next P wave, which therefore always stands clear. */
const TP_FRACTION_OF_MEAN: Quantiles = [0.05, 0.15, 0.6, 1.6, 3.3];
const MEAN_PR_MS = 156;
/** A brief T wave of full height would pass for one more P wave. */
const T_WAVE_GAIN = 0.6;
/** Ten complexes in six seconds would count as 100. */
const BEAT_COUNT: Range = [11, Infinity];

function layOut(context: LayoutContext, ranges: Ranges): RhythmLayout | null {
  const { random, durationMs } = context;
  const cycleMs = sampleCycleMs(random, ranges.rateBpm);
  const qtMs = QT_FRACTION_OF_CYCLE * cycleMs;
  const sinus = sampleSinusConduction(context, { cycleMs, morphology: 'tallNarrow' });
  const foci = sampleFoci(context, { ...sinus, timing: { ...sinus.timing, qtMs } });
  const queue: Conduction[] = [];
  const layout = layOutMultifocalRhythm(context, () => {
    if (queue.length === 0) queue.push(...shuffleItems(random, foci));
    const conduction = queue.pop() as Conduction;
    const tpMs = (cycleMs - qtMs - MEAN_PR_MS) * sampleQuantiles(random, TP_FRACTION_OF_MEAN);
    return { conduction, rrMs: qtMs + tpMs + conduction.prMs };
  });
  if (!layout) return null;
  const rateBpm = getStripRateBpm(layout.complexes, durationMs);
  const spreadMs = getCountedSpreadMs(layout.complexes);
  if (!isWithinRange(rateBpm, ranges.rateBpm) || spreadMs < ranges.minSpreadMs) return null;
  return requireBeatCount({ ...layout, tWaveGain: T_WAVE_GAIN }, BEAT_COUNT);
}

export const multifocalAtrialTachycardiaLayouts = bindRanges(layOut, {
  textbook: { rateBpm: [110, 125], minSpreadMs: 200 },
  ward: { rateBpm: [105, 132], minSpreadMs: 170 },
});
