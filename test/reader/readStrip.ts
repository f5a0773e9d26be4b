import type { RhythmId } from '@/ecg/rhythmIds';
import { getDifferences, getMean, getMedian } from '@test/strips/statistics';

import { doPWavesMarchOut } from './atria/marchOutPWaves';
import { readAtria } from './atria/readAtria';
import { WIDE_QRS_MS, type Findings } from './findings';
import { nameRhythm } from './nameRhythm';
import { getRecording, type Paper } from './paper';
import { readInterruption } from './readInterruption';
import { readPacing } from './readPacing';
import { detrendSignal, rectifySignal, smoothSignal } from './signal/filters';
import { SAMPLE_MS, decimateSignal, toRateBpm, type Signal } from './signal/signal';
import { getQrsMs } from './ventricles/beatShape';
import { readRegularity } from './ventricles/readRegularity';
import { readVentricles } from './ventricles/readVentricles';

/** That of a sine wave 0.7 mm from peak to trough. */
const MIN_CHAOTIC_DEFLECTION_MV = 0.024;

interface Measurements {
  readonly findings: Findings;
  /** Between all complexes, ectopic ones included. */
  readonly rrMs: readonly number[];
  /** That of the underlying beats, and the shortest where it varies; null without one. */
  readonly prMs: number | null;
  /** That of the underlying beats; 0 without complexes. */
  readonly qrsMs: number;
}

export interface Reading extends Measurements {
  /** Null unless the findings fit exactly one rhythm. */
  readonly rhythmId: RhythmId | null;
}

/** Whether the trace is in motion most of the time, which lone P waves and drift are not. */
function isOscillating(trace: Signal): boolean {
  const waves = detrendSignal(smoothSignal(trace, 12), 120);
  const deflectionMv = getMedian(rectifySignal(decimateSignal(waves)));
  return deflectionMv >= MIN_CHAOTIC_DEFLECTION_MV;
}

function measureWithoutComplexes(trace: Signal): Measurements {
  const isChaotic = isOscillating(trace);
  const findings: Findings = {
    rateBpm: 0,
    regularity: isChaotic ? 'chaotic' : 'none',
    pWaves: !isChaotic && doPWavesMarchOut(trace, []) ? 'dissociated' : 'absent',
    pr: 'none',
    qrs: 'none',
    interruption: 'none',
    pacing: 'none',
  };
  return { findings, rrMs: [], prMs: null, qrsMs: 0 };
}

function measurePaper(paper: Paper): Measurements {
  const recording = getRecording(paper);
  const { trace } = recording;
  const ventricles = readVentricles(trace);
  if (!ventricles) return measureWithoutComplexes(trace);

  const { tips, ectopicRuns, intervals, shape, baseline } = ventricles;
  const atria = readAtria(recording, ventricles);
  const qrsMs = getQrsMs(shape);
  const findings: Findings = {
    rateBpm: toRateBpm(getMean(intervals)),
    regularity: readRegularity(intervals),
    pWaves: atria.pWaves,
    pr: atria.pr,
    qrs: baseline === 'none' || qrsMs >= WIDE_QRS_MS ? 'wide' : 'narrow',
    interruption: readInterruption(trace, ventricles, atria),
    pacing: readPacing(recording, ventricles),
  };
  const allTips = [...tips, ...ectopicRuns.flat()].sort((left, right) => left - right);
  const rrMs = getDifferences(allTips).map((interval) => interval * SAMPLE_MS);
  return { findings, rrMs, prMs: atria.prMs, qrsMs };
}

/** Measures and names a strip from what is on its paper, and nothing else. */
export function readStrip(paper: Paper): Reading {
  const measurements = measurePaper(paper);
  return { ...measurements, rhythmId: nameRhythm(measurements.findings) };
}
