import { tallyResult, type RhythmStat } from '@/progress/rhythmStats';

/** Returns a copy of `stat` with one more result. */
export function addResult(stat: RhythmStat, isCorrect: boolean): RhythmStat {
  const copy = { ...stat };
  tallyResult(copy, isCorrect);
  return copy;
}
