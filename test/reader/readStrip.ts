import type { Findings } from './findings';
import type { RhythmId } from '@/ecg/rhythmIds';

import { cancelFlutter, findFlutterCycle } from './atria/findFlutterCycle';
import { readAtria } from './atria/readAtria';
import type { AtrialReading } from './atria/readConduction';
import { nameRhythm } from './nameRhythm';
import { resampleSignal, type Signal } from './signal/signal';
import { classifyQrs, classifyRate } from './textbookLimits';
import { findComplexes, isOscillating } from './ventricles/findComplexes';
import { getRateBpm, measureBeats } from './ventricles/measureBeats';
import { readRegularity } from './ventricles/readRegularity';

interface Measurements {
  readonly findings: Findings;
  /** 0 without complexes. */
  readonly rateBpm: number;
  readonly prMs: number | null;
  /** The width of the underlying beats; 0 without complexes. */
  readonly qrsMs: number;
}

export interface Reading extends Measurements {
  /** Null unless the findings fit exactly one rhythm. */
  readonly rhythmId: RhythmId | null;
}

const FLUTTER: AtrialReading = { pWaves: 'flutter', pr: 'none', prMs: null };

function describeNoBeats(regularity: 'chaotic' | 'flat'): Measurements {
  const findings: Findings = {
    rate: 'none',
    regularity,
    pWaves: 'absent',
    pr: 'none',
    qrs: 'none',
  };
  return { findings, rateBpm: 0, prMs: null, qrsMs: 0 };
}

function measureTrace(trace: Signal): Measurements {
  const tips = findComplexes(trace);
  if (tips.length === 0) return describeNoBeats(isOscillating(trace) ? 'chaotic' : 'flat');

  const flutterCycle = findFlutterCycle(trace, tips);
  const beats = measureBeats(
    flutterCycle === null ? trace : cancelFlutter(trace, flutterCycle),
    tips,
  );
  const { pWaves, pr, prMs } = flutterCycle === null ? readAtria(trace, beats) : FLUTTER;
  const rateBpm = getRateBpm(beats.map((beat) => beat.tipIndex));
  const findings: Findings = {
    rate: classifyRate(rateBpm),
    regularity: readRegularity(beats, pWaves),
    pWaves,
    pr,
    qrs: classifyQrs(beats.map((beat) => beat.qrsMs)),
  };
  return { findings, rateBpm, prMs, qrsMs: beats.find((beat) => !beat.isEctopic)?.qrsMs ?? 0 };
}

/** Measures and names a strip from its samples, in millivolts, and nothing else. */
export function readStrip(samples: ArrayLike<number>, sampleRateHz: number): Reading {
  const measurements = measureTrace(resampleSignal(samples, sampleRateHz));
  return { ...measurements, rhythmId: nameRhythm(measurements.findings, measurements.rateBpm) };
}
