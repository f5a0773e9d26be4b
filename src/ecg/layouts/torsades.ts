import { getLastTEndMs } from '@/ecg/timing/complexes';
import { layOutConductedBeats, sampleSinusConduction } from '@/ecg/timing/conductedBeats';
import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import { bindRanges, type LayoutContext, type RhythmLayout } from '@/ecg/timing/layout';
import { sampleJitter, sampleRange, type Range } from '@/ecg/timing/range';
import { layOutRun, type RunRanges } from '@/ecg/timing/ventricularRun';
import type { Random } from '@/random/mulberry32';
import { sampleInteger, sampleItem } from '@/random/sampling';

interface Ranges extends RunRanges {
  readonly sinusRateBpm: Range;
  readonly qtMs: Range;
  /** Beats from one waist to the next. */
  readonly spindleBeatCount: Range;
  readonly spindleGain: Range;
  readonly gainJitter: number;
  /** The T wave must be plain for the long QT to be measured. */
  readonly tWaveGain: number;
}

const FIRST_P_ONSET_MS: Range = [40, 260];
/** The run starts this long before the T wave would end. */
const R_ON_T_MS: Range = [20, 60];
const WAIST_GAIN = 0.17;

/** The gains of one spindle, which swell smoothly from a waist to 1 and shrink again. */
function getSpindleGains(beatCount: number): number[] {
  return Array.from({ length: beatCount }, (_, index) => {
    const ramp = 1 - Math.abs((2 * index + 1) / beatCount - 1);
    return WAIST_GAIN + (1 - WAIST_GAIN) * ramp * ramp * (3 - 2 * ramp);
  });
}

/** At least `beatCount` gains. The polarity flips at each waist. */
function sampleAxisGains(random: Random, ranges: Ranges, beatCount: number): number[] {
  const gains: number[] = [];
  for (let sign = sampleItem(random, [-1, 1]); gains.length <= beatCount; sign = -sign) {
    const peakGain = sign * sampleRange(random, ranges.spindleGain);
    for (const gain of getSpindleGains(sampleInteger(random, ...ranges.spindleBeatCount))) {
      gains.push(peakGain * gain * (1 + sampleJitter(random, ranges.gainJitter)));
    }
  }
  // A first beat as small as a waist would be lost in the T wave.
  return gains.slice(1);
}

/** Without the two sinus beats and their long QT, the run could only be called polymorphic VT. */
function layOut(context: LayoutContext, ranges: Ranges): RhythmLayout {
  const { random } = context;
  const cycleMs = sampleCycleMs(random, ranges.sinusRateBpm);
  const sinus = sampleSinusConduction(context, { cycleMs, morphology: 'tallNarrow' });
  const timing = { ...sinus.timing, qtMs: sampleRange(random, ranges.qtMs) };
  const firstMs = sampleRange(random, FIRST_P_ONSET_MS);
  const onsetsMs = [firstMs - cycleMs, firstMs, firstMs + cycleMs];
  const { complexes, pWaves } = layOutConductedBeats({ ...sinus, timing }, onsetsMs);
  const startMs = getLastTEndMs(complexes) - sampleRange(random, R_ON_T_MS);
  const run = layOutRun(context, 'polymorphic', ranges, startMs);
  const gains = sampleAxisGains(random, ranges, run.length);
  const twistingRun = run.map(({ beat }, index) => ({ beat, axisGain: gains[index] }));
  return { complexes: [...complexes, ...twistingRun], pWaves, tWaveGain: ranges.tWaveGain };
}

export const torsadesLayouts = bindRanges(layOut, {
  textbook: {
    sinusRateBpm: [56, 64],
    qtMs: [560, 620],
    runRateBpm: [205, 240],
    runSpreadFraction: 0.06,
    spindleBeatCount: [7, 8],
    spindleGain: [0.9, 1],
    gainJitter: 0.03,
    tWaveGain: 1.7,
  },
  ward: {
    sinusRateBpm: [52, 68],
    qtMs: [540, 660],
    runRateBpm: [190, 265],
    runSpreadFraction: 0.14,
    spindleBeatCount: [6, 10],
    spindleGain: [0.7, 1],
    gainJitter: 0.1,
    tWaveGain: 1.4,
  },
});
