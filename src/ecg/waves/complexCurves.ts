import type { Beat } from '@/ecg/strip';
import type { VentricularEvent } from '@/ecg/timing/layout';
import type { Random } from '@/random/mulberry32';

import { joinCurves, type Curve, type Knot } from './curve';
import { sampleWave, type WaveShape } from './waveShape';

/** Each part is stretched over its own span, so the drawn landmarks are the beat's stated ones. */
export interface ComplexShape {
  /** From QRS onset to the peak. */
  readonly initial: WaveShape;
  /** From the peak to QRS end. */
  readonly terminal: WaveShape;
  /** From QRS end to T end. Points beyond 1 are the U wave. */
  readonly repolarization: WaveShape;
}

/** The last T wave of a run has no next complex to run into, and takes this much longer to end. */
const RUN_TAIL_MS = 50;

export function sampleComplexCurve(
  random: Random,
  shape: ComplexShape,
  { qrs, peakMs, tWave }: Beat,
  qrsGain: number,
  tGain: number,
): Curve {
  return sampleWave(random, shape.initial, qrs.onsetMs, peakMs, qrsGain).concat(
    sampleWave(random, shape.terminal, peakMs, qrs.endMs, qrsGain),
    sampleWave(random, shape.repolarization, qrs.endMs, tWave.endMs, tGain),
  );
}

export function isInRun(beat: Beat | undefined): boolean {
  return beat?.morphology === 'sustained' || beat?.morphology === 'polymorphic';
}

/**
 * Joins the curves of each run of VT into one spline, since its complexes never return to the
 * baseline. `curves` has one curve for each of `complexes`.
 */
export function joinRuns(
  complexes: readonly VentricularEvent[],
  curves: readonly Curve[],
): Curve[] {
  const joined: Curve[] = [];
  let run: Curve[] = [];
  complexes.forEach(({ beat }, index) => {
    (isInRun(beat) ? run : joined).push(curves[index] as Curve);
    if (!isInRun(beat) || isInRun(complexes[index + 1]?.beat)) return;
    const [first, ...rest] = joinCurves(run) as [Knot, ...Knot[]];
    const tail = { timeMs: beat.tWave.endMs + RUN_TAIL_MS, mv: 0 };
    joined.push([{ timeMs: first.timeMs, mv: 0 }, ...rest, tail]);
    run = [];
  });
  return joined;
}
