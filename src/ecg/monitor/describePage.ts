import { formatIntervalValue, type IntervalUnit } from '@/ecg/formatInterval';
import { MAX_NORMAL_PR_MS, MIN_WIDE_QRS_MS } from '@/ecg/normalLimits';
import { isUnconducted, type Beat, type WaveSpan } from '@/ecg/strip';
import { getMeanRateBpm, getRrIntervalsMs, getSpread } from '@/ecg/timing/intervals';

import type { MonitorTrace } from './monitorTrace';

/** Above the R-R spread of any regular Ward rhythm, and below that of any irregular one. */
const MAX_REGULAR_SPREAD_MS = 120;

function isOnPage(timeMs: number, page: WaveSpan): boolean {
  return timeMs >= page.onsetMs && timeMs < page.endMs;
}

function overlapsPage({ onsetMs, endMs }: WaveSpan, page: WaveSpan): boolean {
  return onsetMs < page.endMs && endMs > page.onsetMs;
}

function describeCount({ length }: readonly unknown[], noun: string, suffix = ''): string | false {
  return length > 0 && `${length} ${noun}${length === 1 ? '' : 's'}${suffix}`;
}

/** Counts from the last beat before `page`, so that a pause across its edge is not lost. */
function describeTiming({ beats }: MonitorTrace, page: WaveSpan): string | false {
  const firstIndex = beats.findIndex(({ peakMs }) => peakMs >= page.onsetMs);
  const rrMs = getRrIntervalsMs(
    beats.slice(Math.max(firstIndex - 1, 0)).filter(({ peakMs }) => peakMs < page.endMs),
  );
  if (rrMs.length === 0) return false;
  const rate = `rate ${getMeanRateBpm(rrMs)}`;
  if (rrMs.length === 1) return rate;
  return `${rate}, ${getSpread(rrMs) > MAX_REGULAR_SPREAD_MS ? 'irregular' : 'regular'}`;
}

function describeWidth(beats: readonly Beat[]): string {
  const wideCount = beats.filter(({ qrs }) => qrs.endMs - qrs.onsetMs >= MIN_WIDE_QRS_MS).length;
  if (wideCount === 0) return 'narrow';
  return wideCount === beats.length ? 'wide' : `${wideCount} of ${beats.length} wide`;
}

function describePr(beats: readonly Beat[], unit: IntervalUnit): string {
  const prsMs = beats.flatMap(({ prMs }) => prMs ?? []);
  if (prsMs.length === 0) return 'no PR';
  const limits = [Math.min(...prsMs), Math.max(...prsMs)].map((prMs) =>
    formatIntervalValue(prMs, unit),
  );
  const pr = `PR ${[...new Set(limits)].join(' to ')}`;
  return prsMs.length === beats.length ? pr : `${pr} in ${prsMs.length} of ${beats.length}`;
}

function listBeatFindings(trace: MonitorTrace, page: WaveSpan, unit: IntervalUnit) {
  const beats = trace.beats.filter(({ peakMs }) => isOnPage(peakMs, page));
  if (beats.length === 0) return ['no QRS'];
  return [describeTiming(trace, page), describeWidth(beats), describePr(beats, unit)];
}

function listOtherFindings(trace: MonitorTrace, page: WaveSpan) {
  const { pWaves, pacingSpikes, flutterWaves, fibrillation, artifacts, rhythmId } = trace;
  // A P wave is known to be alone only once its QRS is overdue.
  const lonePWaves = pWaves.filter(
    (pWave) => isUnconducted(pWave) && isOnPage(pWave.onsetMs + MAX_NORMAL_PR_MS, page),
  );
  const ectopicPWaves = pWaves.filter(
    ({ focus, onsetMs }) => focus !== 'sinus' && isOnPage(onsetMs, page),
  );
  const spikes = pacingSpikes.filter(({ timeMs }) => isOnPage(timeMs, page));
  const fibrillationText = rhythmId === 'atrialFibrillation' ? 'uneven baseline' : 'chaotic waves';
  return [
    describeCount(lonePWaves, 'P wave', ' with no QRS'),
    describeCount(ectopicPWaves, 'P wave', ' of another shape'),
    describeCount(spikes, 'spike'),
    flutterWaves.some((wave) => overlapsPage(wave, page)) && 'sawtooth baseline',
    fibrillation && overlapsPage(fibrillation, page) && fibrillationText,
    artifacts.some((artifact) => overlapsPage(artifact, page)) && 'large swings between the beats',
  ];
}

/**
 * One screen of a trace in words, for a screen reader. It is terse, to be spoken before the next
 * screen comes, and tells nothing that happens after `page`.
 */
export function describePage(trace: MonitorTrace, page: WaveSpan, unit: IntervalUnit): string {
  return [...listBeatFindings(trace, page, unit), ...listOtherFindings(trace, page)]
    .filter(Boolean)
    .join(', ');
}
