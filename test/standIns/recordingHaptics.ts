import type { Haptics } from '@/state/appDependencies';

export interface RecordingHaptics extends Haptics {
  /** The `isCorrect` of each signal, oldest first. */
  readonly verdicts: readonly boolean[];
}

export function createRecordingHaptics(): RecordingHaptics {
  const verdicts: boolean[] = [];
  return { verdicts, signalVerdict: (isCorrect) => verdicts.push(isCorrect) };
}
