import type { Beat, PWave, Strip, WaveSpan } from '../strip';

export function getWidthMs(span: WaveSpan): number {
  return Math.round(span.endMs - span.onsetMs);
}

export function getRrRangeMs(strip: Strip): { shortestMs: number; longestMs: number } {
  return {
    shortestMs: Math.round(Math.min(...strip.rrMs)),
    longestMs: Math.round(Math.max(...strip.rrMs)),
  };
}

export function getPrematureBeats(strip: Strip): Beat[] {
  return strip.beats.filter((beat) => beat.origin === 'premature');
}

/** The widest, where PVCs of several shapes occur. */
export function getPrematureQrsMs(strip: Strip): number {
  return Math.max(...getPrematureBeats(strip).map((beat) => getWidthMs(beat.qrs)));
}

export function getBlockedPWaves(strip: Strip): PWave[] {
  return strip.pWaves.filter((pWave) => pWave.conduction === 'blocked');
}

export function countFlutterWavesPerBeat(strip: Strip): number {
  return Math.round((strip.atrialRateBpm ?? 0) / strip.rateBpm);
}

/** The first of the longest runs of beats that end in a blocked P. An edge may cut the others. */
export function findWholeGroup(strip: Strip): Beat[] {
  const endsMs = getBlockedPWaves(strip).map((pWave) => pWave.onsetMs);
  return endsMs
    .map((endMs, index) =>
      strip.beats.filter(
        ({ qrs, prMs }) =>
          prMs !== null && qrs.onsetMs - prMs >= (endsMs[index - 1] ?? 0) && qrs.onsetMs < endMs,
      ),
    )
    .reduce((longest, group) => (group.length > longest.length ? group : longest), []);
}

export function getGroupPrsMs(strip: Strip): number[] {
  return findWholeGroup(strip).map((beat) => Math.round(beat.prMs ?? 0));
}
