import { MS_PER_MINUTE } from '@/ecg/paperScale';
import type { RhythmId } from '@/ecg/rhythmIds';
import { createComplex, isNarrow, rescaleQtMs, sampleComplexTiming } from '@/ecg/timing/complexes';
import {
  concatLayouts,
  createPWave,
  layOutConductedBeats,
  sampleEctopicConduction,
} from '@/ecg/timing/conductedBeats';
import { getRrIntervalsMs } from '@/ecg/timing/intervals';
import type { LayoutContext, RhythmLayout } from '@/ecg/timing/layout';
import { isWithinRange, sampleRange, type Range } from '@/ecg/timing/range';
import { EARLIEST_FIBRILLATION_MS } from '@/ecg/ward/fibrillation';

import { continueSinus, getMeanRrMs, sampleSinus, type LeadInSinus } from './leadInSinus';
import { getFirstEventMs } from './trimLayout';

/** How a strip's rhythm begins. Times count from the strip's left edge. */
export interface Onset {
  readonly sinus: LeadInSinus;
  /** The onset of the last P wave of the lead-in. */
  readonly lastPMs: number;
  /** Everything after that beat: any events that start the rhythm, then the strip's own. */
  readonly layout: RhythmLayout;
  /** Set where the first event that differs may be a sinus beat, at an unexpected time. */
  readonly changeMs?: number;
}

/** Returns null where this strip's variant does not begin from normal sinus rhythm. */
type SampleOnset = (context: LayoutContext, layout: RhythmLayout) => Onset | null;

const RESTING_RATE_BPM: Range = [65, 94];
/** The U wave of a T wave that ends by this time is over before the left edge. */
const LATEST_T_END_MS = -420;
/** From the end of the last sinus T wave to an early beat. */
const EARLY_GAP_MS: Range = [30, 110];
/** An early P wave finds the fast pathway refractory, and the slow one starts the circuit. */
const SLOW_PATHWAY_PR_MS: Range = [240, 280];
/** From the start of AF or flutter to the first beat that it conducts, at least. */
const AV_DELAY_MS = 200;
const R_ON_T = { onsetMs: -800, cycleMs: 300, overlapMs: 60 };
/** A pacemaker is inhibited only by a sinus rate above its own. */
const INHIBITING_EXCESS_BPM: Range = [4, 14];

/** A resting sinus rhythm whose last T wave ends at `tEndMs`. */
function endSinusAt(context: LayoutContext, layout: RhythmLayout, tEndMs: number): Onset {
  const sinus = sampleSinus(context, layout, RESTING_RATE_BPM);
  const { prMs, timing } = sinus.conduction;
  return { sinus, layout, lastPMs: tEndMs - timing.qtMs - prMs };
}

/** The sinus node keeps time across the join. */
function beginInSinus(context: LayoutContext, layout: RhythmLayout): Onset {
  const sinus = continueSinus(context, layout);
  return { sinus, layout, lastPMs: (layout.pWaves[0]?.onsetMs ?? 0) - sinus.cycleMs };
}

/** A QRS that widened at the join would be a second change. */
function requireNarrowQrs(sampleOnset: SampleOnset): SampleOnset {
  return (context, layout) =>
    layout.complexes.every(({ beat }) => isNarrow(beat)) ? sampleOnset(context, layout) : null;
}

/** Completes the first group, whose drop would otherwise come with no warning. */
const beginWenckebach: SampleOnset = (context, layout) => {
  const { sinus, lastPMs } = beginInSinus(context, layout);
  const allPrsMs = layout.complexes.flatMap(({ beat }) => beat.prMs ?? []);
  const firstPrMs = layout.pWaves[0]?.conduction === 'conducted' ? allPrsMs[0] : undefined;
  const prsMs = [...new Set(allPrsMs)]
    .filter((prMs) => prMs < (firstPrMs ?? Infinity))
    .sort((a, b) => a - b);
  const startMs = lastPMs - prsMs.length * sinus.cycleMs;
  const beats = prsMs.map((prMs, index) =>
    layOutConductedBeats({ ...sinus.conduction, prMs }, [startMs + (index + 1) * sinus.cycleMs]),
  );
  return { sinus, lastPMs: startMs, layout: concatLayouts([...beats, layout]) };
};

/** P waves stop conducting at least one escape cycle before the first escape beat. */
const beginCompleteBlock: SampleOnset = (context, layout) => {
  const { sinus, lastPMs } = beginInSinus(context, layout);
  const firstEscapeMs = layout.complexes[0]?.beat.qrs.onsetMs ?? 0;
  const latestPMs = firstEscapeMs - getMeanRrMs(layout) - sinus.conduction.prMs;
  const count = Math.max(0, Math.ceil((lastPMs - latestPMs) / sinus.cycleMs));
  const pWaves = Array.from({ length: count }, (_, index) => ({
    ...createPWave(sinus.conduction, lastPMs - (count - 1 - index) * sinus.cycleMs),
    conduction: 'dissociated' as const,
  }));
  return {
    sinus,
    lastPMs: lastPMs - count * sinus.cycleMs,
    layout: concatLayouts([{ pWaves, complexes: [] }, layout]),
  };
};

const beginEarly: SampleOnset = (context, layout) => {
  const changeMs = getFirstEventMs(layout);
  const tEndMs = changeMs - sampleRange(context.random, EARLY_GAP_MS);
  return { ...endSinusAt(context, layout, tEndMs), changeMs };
};

const beginWithPac: SampleOnset = (context, layout) => {
  const { conduction } = sampleSinus(context, layout, RESTING_RATE_BPM);
  const pac = sampleEctopicConduction(context, conduction, 'highAtrial', SLOW_PATHWAY_PR_MS);
  const pWave = { ...createPWave(pac, getFirstEventMs(layout) - pac.prMs), isPremature: true };
  return endSinusAt(
    context,
    concatLayouts([{ pWaves: [pWave], complexes: [] }, layout]),
    pWave.onsetMs,
  );
};

/** The atrial waves start as the last sinus T wave ends. */
const beginAtrialWaves: SampleOnset = (context, layout) => {
  const { fibrillation, flutterWaves = [] } = layout;
  const latestMs = Math.min(LATEST_T_END_MS, getFirstEventMs(layout) - AV_DELAY_MS);
  if (fibrillation) {
    const started = { ...layout, fibrillation: { ...fibrillation, onsetMs: latestMs } };
    return latestMs >= EARLIEST_FIBRILLATION_MS ? endSinusAt(context, started, latestMs) : null;
  }
  const waves = flutterWaves.filter(({ endMs }) => endMs > latestMs);
  return endSinusAt(context, { ...layout, flutterWaves: waves }, waves[0]?.onsetMs ?? latestMs);
};

/** A PVC lands on the T wave. VF starts coarse, and only becomes fine over minutes. */
const beginWithROnT: SampleOnset = (context, layout) => {
  if (layout.fibrillation?.size !== 'coarse') return null;
  const { onsetMs, cycleMs, overlapMs } = R_ON_T;
  const source = {
    origin: 'ventricular',
    isPremature: true,
    morphology: 'ectopic',
    cycleMs,
  } as const;
  const pvc = createComplex(sampleComplexTiming(context, source), onsetMs);
  const fibrillation = { ...layout.fibrillation, onsetMs: pvc.beat.qrs.endMs };
  return endSinusAt(context, { ...layout, complexes: [pvc], fibrillation }, onsetMs + overlapMs);
};

/** Another pacemaker fires when one of its own cycles has passed since the last sinus beat. */
function createEscapeOnset(sinus: LeadInSinus, layout: RhythmLayout): Onset {
  const beats = layout.complexes.map(({ beat }) => beat);
  const lastQrsMs =
    getFirstEventMs(layout) + (beats[0]?.prMs ?? 0) - Math.min(...getRrIntervalsMs(beats));
  return { sinus, layout, lastPMs: lastQrsMs - sinus.conduction.prMs };
}

const beginAsEscape: SampleOnset = (context, layout) =>
  createEscapeOnset(sampleSinus(context, layout, RESTING_RATE_BPM), layout);

const beginPacing: SampleOnset = (context, layout) => {
  const intervalsMs = getRrIntervalsMs(layout.complexes.map(({ beat }) => beat));
  const pacedBpm = MS_PER_MINUTE / Math.min(...intervalsMs);
  const [minExcess, maxExcess] = INHIBITING_EXCESS_BPM;
  return createEscapeOnset(
    sampleSinus(context, layout, [pacedBpm + minExcess, pacedBpm + maxExcess]),
    layout,
  );
};

/** The sinus rate moves evenly over `beatCount` beats, to a rate that it can reach so soon. */
function beginGradually(fromBpm: Range, toBpm: Range, beatCount: number): SampleOnset {
  return (context, layout) => {
    const finalCycleMs = getMeanRrMs(layout);
    if (!isWithinRange(MS_PER_MINUTE / finalCycleMs, toBpm)) return null;
    const sinus = sampleSinus(context, layout, fromBpm);
    const { conduction } = sinus;
    const stepMs = (sinus.cycleMs - finalCycleMs) / (beatCount + 2);
    let started = layout;
    let onsetMs = getFirstEventMs(layout);
    for (let step = 1; step <= beatCount; step += 1) {
      const cycleMs = finalCycleMs + step * stepMs;
      const qtMs = rescaleQtMs(conduction.timing.qtMs, sinus.cycleMs, cycleMs);
      onsetMs -= cycleMs;
      const timing = { ...conduction.timing, qtMs };
      started = concatLayouts([
        layOutConductedBeats({ ...conduction, timing }, [onsetMs]),
        started,
      ]);
    }
    const lastPMs = onsetMs - sinus.cycleMs + stepMs;
    return {
      sinus,
      layout: started,
      lastPMs,
      changeMs: Math.min(onsetMs, lastPMs + sinus.cycleMs),
    };
  };
}

/**
 * The rhythms that can begin from sinus rhythm at a moment that a watcher could notice. Sinus
 * arrhythmia, a wandering pacemaker and first-degree block have no such moment.
 */
export const ONSETS: Partial<Record<RhythmId, SampleOnset>> = {
  normalSinus: beginInSinus,
  sinusBradycardia: beginGradually([66, 76], [38, 53], 1),
  sinusTachycardia: beginGradually([86, 94], [110, 126], 5),
  sinusPause: beginInSinus,
  sinusArtefact: beginInSinus,
  pac: beginInSinus,
  multifocalAtrialTachycardia: beginEarly,
  atrialFibrillation: requireNarrowQrs(beginAtrialWaves),
  atrialFlutter: beginAtrialWaves,
  svt: beginWithPac,
  pjc: beginInSinus,
  junctional: beginAsEscape,
  acceleratedJunctional: beginAsEscape,
  junctionalTachycardia: beginEarly,
  pvc: beginInSinus,
  vtRun: beginInSinus,
  ventricularTachycardia: beginEarly,
  torsades: beginInSinus,
  ventricularFibrillation: beginWithROnT,
  idioventricular: beginAsEscape,
  acceleratedIdioventricular: beginAsEscape,
  ventricularStandstill: beginInSinus,
  asystole: (context, layout) => endSinusAt(context, layout, LATEST_T_END_MS),
  mobitzI: beginWenckebach,
  mobitzII: requireNarrowQrs(beginInSinus),
  twoToOneBlock: requireNarrowQrs(beginInSinus),
  completeHeartBlock: beginCompleteBlock,
  bundleBranchBlock: beginInSinus,
  preExcitation: beginInSinus,
  atrialPaced: beginPacing,
  ventricularPaced: beginPacing,
  avPaced: beginPacing,
  failureToCapture: beginPacing,
  failureToSense: beginInSinus,
};
