import { hasVisiblePWaves } from '@/ecg/findings/atrialActivity';
import {
  findEarlyBeatPeriod,
  getPrematureBeats,
  getUnderlyingCycleMs,
} from '@/ecg/findings/earlyBeats';
import { getTypicalPrMs } from '@/ecg/findings/measurements';
import { formatInterval, type IntervalUnit } from '@/ecg/formatInterval';
import { MAX_NORMAL_BPM, MIN_NORMAL_BPM } from '@/ecg/normalLimits';
import { MS_PER_MINUTE } from '@/ecg/paperScale';
import type { BroaderAnswers } from '@/ecg/rhythmDef';
import type { Strip } from '@/ecg/strip';

const PATTERNS_BY_PERIOD: Readonly<Record<number, { ordinal: string; name: string }>> = {
  2: { ordinal: 'second', name: 'bigeminy' },
  3: { ordinal: 'third', name: 'trigeminy' },
  4: { ordinal: 'fourth', name: 'quadrigeminy' },
};
/** With fewer early beats than this, a pattern is named only conditionally. */
const MIN_PATTERN_BEAT_COUNT = 3;

function describeJunctionalPWaves(strip: Strip, unit: IntervalUnit): string {
  if (!hasVisiblePWaves(strip)) return 'no P wave to be seen';
  const prMs = getTypicalPrMs(strip);
  return prMs === 0
    ? 'an inverted P wave after each QRS'
    : `an inverted P wave and a short PR of ${formatInterval(prMs, unit)}`;
}

/** What the three junctional rhythms have in common. */
export function explainJunctionalOrigin(strip: Strip, unit: IntervalUnit): string {
  return `The beats are regular and narrow, with ${describeJunctionalPWaves(strip, unit)}, so the rhythm starts in the AV junction.`;
}

/** In bigeminy no two sinus beats are adjacent, but each PVC replaces one, so the mean serves. */
function getSinusRateBpm(strip: Strip): number {
  const cycleMs = getUnderlyingCycleMs(strip);
  const hasEarlyBeats = strip.beats.some(({ isPremature }) => isPremature);
  return hasEarlyBeats && cycleMs > 0 ? Math.round(MS_PER_MINUTE / cycleMs) : strip.rateBpm;
}

/** Names the sinus rhythm under another finding, unless its rate is normal. */
export function describeUnderlyingRate(strip: Strip): string | undefined {
  const rateBpm = getSinusRateBpm(strip);
  if (rateBpm >= MIN_NORMAL_BPM && rateBpm <= MAX_NORMAL_BPM) return undefined;
  return `The underlying rhythm is sinus ${rateBpm < MIN_NORMAL_BPM ? 'bradycardia' : 'tachycardia'}, at ${rateBpm} bpm.`;
}

/** Naming only the slow or fast sinus rhythm under `finding` is a broader answer. */
export function createUnderlyingRhythmAnswers(finding: string): BroaderAnswers {
  const reason = `That is the underlying rhythm, but the reading must name ${finding} as well.`;
  return {
    sinusBradycardia: (strip) => (getSinusRateBpm(strip) < MIN_NORMAL_BPM ? reason : null),
    sinusTachycardia: (strip) => (getSinusRateBpm(strip) > MAX_NORMAL_BPM ? reason : null),
  };
}

/** Names evenly spaced early beats, as in "atrial trigeminy". */
export function describeEarlyBeatPattern(
  strip: Strip,
  origin: 'atrial' | 'junctional' | 'ventricular',
): string | undefined {
  const pattern = PATTERNS_BY_PERIOD[findEarlyBeatPeriod(strip) ?? 0];
  if (!pattern) return undefined;
  return getPrematureBeats(strip).length >= MIN_PATTERN_BEAT_COUNT
    ? `They come on every ${pattern.ordinal} beat, which is ${origin} ${pattern.name}.`
    : `If they kept coming on every ${pattern.ordinal} beat, it would be ${origin} ${pattern.name}.`;
}
