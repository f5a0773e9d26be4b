import { layOutStrip } from '@/ecg/generateStrip';
import { TRACE_MAX_MV, TRACE_MIN_MV } from '@/ecg/paperScale';
import { RHYTHM_IDS, type RhythmId } from '@/ecg/rhythmIds';
import { isAmbiguousStrip } from '@/ecg/screenStrip';
import { getStripId, type Beat, type Strip, type StripKey, type WaveSpan } from '@/ecg/strip';
import { concatLayouts, layOutConductedBeats } from '@/ecg/timing/conductedBeats';
import { sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, RhythmLayout } from '@/ecg/timing/layout';
import { sampleRange } from '@/ecg/timing/range';
import { applyFraming, getFraming } from '@/ecg/ward/framing';
import { samplePatient } from '@/ecg/ward/patient';
import { renderWardSamples, type Recording } from '@/ecg/ward/renderWardSamples';
import { SAMPLE_PERIOD_MS, SAMPLE_RATE_HZ } from '@/ecg/waves/curve';
import { getVoltageRange } from '@/ecg/waves/voltageRange';
import { hashText } from '@/random/hash';
import { createRandom, type Random } from '@/random/mulberry32';
import { sampleSeed, sampleUntilAccepted } from '@/random/sampling';

import { findChangeMs } from './findChange';
import { isNormalSinus } from './leadInSinus';
import { ONSETS, type Onset } from './onsets';
import { trimLayout } from './trimLayout';

/** What a monitor needs to show a trace and its rate. A strip is one. */
export type MonitorSignal = Pick<
  Strip,
  'rhythmId' | 'beats' | 'pacingSpikes' | 'sampleRateHz' | 'samples'
>;

/** A patient in sinus rhythm, and then a strip. Times count from the trace's first sample. */
export interface MonitorTrace
  extends MonitorSignal, Pick<Strip, 'pWaves' | 'flutterWaves' | 'artifacts'> {
  /** The strip's samples are the last of `samples`, exactly. */
  readonly stripKey: StripKey;
  readonly durationMs: number;
  /** The first event that differs from the sinus rhythm; null if the trace stays normal sinus. */
  readonly changeMs: number | null;
  /** Null unless the rhythm is AF or VF. */
  readonly fibrillation: WaveSpan | null;
}

/** The rhythms that a trace can lead into. Normal sinus is the trace that does not change. */
export const MONITOR_RHYTHM_IDS: readonly RhythmId[] = RHYTHM_IDS.filter((id) => id in ONSETS);

/** Both the change and the strip's left edge come within these times. */
const MIN_LEAD_IN_MS = 4000;
const MAX_LEAD_IN_MS = 12_000;
/** A lead-in that was moved or shrunk any more would show that large waves are coming. */
const MAX_FRAMING_OFFSET_MV = 0.2;
const MIN_FRAMING_GAIN = 0.9;

function sampleLeadInMs(random: Random, changeMs: number): number {
  const leadInMs = sampleRange(random, [
    MIN_LEAD_IN_MS - Math.min(0, changeMs),
    MAX_LEAD_IN_MS - Math.max(0, changeMs) - SAMPLE_PERIOD_MS,
  ]);
  return Math.ceil(leadInMs / SAMPLE_PERIOD_MS) * SAMPLE_PERIOD_MS;
}

/** Lays the sinus beats out backwards from the last, so that it falls where the onset needs it. */
function prependSinusBeats(
  context: LayoutContext,
  { sinus, lastPMs, layout }: Onset,
): RhythmLayout {
  const { cycleMs, spreadMs, conduction } = sinus;
  const breathing = (offsetMs: number): number => context.breathing(lastPMs - offsetMs - cycleMs);
  const offsetsMs = sampleImpulseTimes(
    { ...context, durationMs: MAX_LEAD_IN_MS, breathing },
    { cycleMs, spreadMs, startMs: 0 },
  );
  const onsetsMs = offsetsMs.map((offsetMs) => lastPMs - offsetMs).reverse();
  return concatLayouts([layOutConductedBeats(conduction, onsetsMs), layout]);
}

/** Returns null where the lead-in cannot share the strip's position and scale on the paper. */
function renderTrace(
  stripLayout: RhythmLayout,
  traceLayout: RhythmLayout,
  recording: Recording,
): Float32Array | null {
  const stripSamples = renderWardSamples(stripLayout, { ...recording, startMs: 0 });
  const framing = getFraming(stripSamples);
  if (Math.abs(framing.offsetMv) > MAX_FRAMING_OFFSET_MV || framing.gain < MIN_FRAMING_GAIN) {
    return null;
  }
  const unframed = renderWardSamples(traceLayout, recording);
  unframed.set(stripSamples, unframed.length - stripSamples.length);
  const samples = applyFraming(unframed, framing);
  const [minMv, maxMv] = getVoltageRange(samples);
  return minMv >= TRACE_MIN_MV && maxMv <= TRACE_MAX_MV ? samples : null;
}

function delaySpan<Span extends WaveSpan>(span: Span, delayMs: number): Span {
  return { ...span, onsetMs: span.onsetMs + delayMs, endMs: span.endMs + delayMs };
}

function delayBeat(beat: Beat, delayMs: number): Beat {
  return {
    ...beat,
    qrs: delaySpan(beat.qrs, delayMs),
    deltaWave: beat.deltaWave && delaySpan(beat.deltaWave, delayMs),
    peakMs: beat.peakMs + delayMs,
    tWave: delaySpan(beat.tWave, delayMs),
  };
}

function getTraceEvents(layout: RhythmLayout, { startMs, endMs }: Recording) {
  const { complexes, fibrillation, pacingSpikes = [] } = layout;
  const isOnTrace = (timeMs: number): boolean => timeMs >= startMs && timeMs < endMs;
  const delaySpans = <Span extends WaveSpan>(spans: readonly Span[] = []): Span[] =>
    spans.filter(({ onsetMs }) => isOnTrace(onsetMs)).map((span) => delaySpan(span, -startMs));
  return {
    beats: complexes
      .filter(({ beat }) => isOnTrace(beat.peakMs))
      .map(({ beat }) => delayBeat(beat, -startMs)),
    pWaves: delaySpans(layout.pWaves),
    flutterWaves: delaySpans(layout.flutterWaves),
    artifacts: delaySpans(layout.artifacts),
    fibrillation: fibrillation
      ? delaySpan({ onsetMs: fibrillation.onsetMs ?? startMs, endMs }, -startMs)
      : null,
    pacingSpikes: pacingSpikes
      .filter(({ timeMs }) => isOnTrace(timeMs))
      .map((spike) => ({ ...spike, timeMs: spike.timeMs - startMs })),
  };
}

function tryCreateTrace(key: StripKey): MonitorTrace | null {
  const sampleOnset = ONSETS[key.rhythmId];
  if (!sampleOnset || key.level !== 'ward') {
    throw new RangeError(
      `key must be a Ward strip of one of MONITOR_RHYTHM_IDS; received ${getStripId(key)}`,
    );
  }
  const { layout, context: stripContext } = layOutStrip(key);
  const { breathing, durationMs: endMs } = stripContext;
  const context = { ...stripContext, random: createRandom(hashText(`leadIn:${key.seed}`)) };
  const onset = sampleOnset(context, trimLayout(layout));
  if (!onset || !isNormalSinus(onset.sinus) || isAmbiguousStrip(key)) return null;
  const changeMs = findChangeMs(onset, endMs);
  const leadInMs = sampleLeadInMs(context.random, changeMs ?? 0);
  const traceLayout = prependSinusBeats(context, onset);
  const recording = {
    patient: samplePatient(key.seed, layout),
    breathing,
    startMs: -leadInMs,
    endMs,
  };
  const samples = renderTrace(layout, traceLayout, recording);
  if (!samples) return null;
  return {
    rhythmId: key.rhythmId,
    stripKey: key,
    durationMs: leadInMs + endMs,
    changeMs: changeMs === null ? null : leadInMs + changeMs,
    ...getTraceEvents(traceLayout, recording),
    sampleRateHz: SAMPLE_RATE_HZ,
    samples,
  };
}

/**
 * The trace of `key`, if its strip is fair and can follow normal sinus rhythm, as PVCs in sinus
 * tachycardia cannot; otherwise that of another strip of the rhythm, the same on every device.
 */
export function findMonitorTrace(key: StripKey): MonitorTrace {
  const random = createRandom(key.seed);
  return (
    tryCreateTrace(key) ??
    sampleUntilAccepted(() => tryCreateTrace({ ...key, seed: sampleSeed(random) }))
  );
}
