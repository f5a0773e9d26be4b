import type { AppDependencies } from '@/state/appDependencies';

import { createManualClock, type ManualClock } from './manualClock';
import { createMemoryFiles, type MemoryFiles } from './memoryFiles';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { createSeededQuestionSource } from './questionSources';
import { createRecordingHaptics, type RecordingHaptics } from './recordingHaptics';

export interface StandInDependencies extends AppDependencies {
  readonly storage: MemoryStorage;
  readonly files: MemoryFiles;
  readonly clock: ManualClock;
  readonly haptics: RecordingHaptics;
}

export function createStandInDependencies(
  overrides: Partial<StandInDependencies> = {},
): StandInDependencies {
  return {
    storage: createMemoryStorage(),
    files: createMemoryFiles(),
    clock: createManualClock(),
    haptics: createRecordingHaptics(),
    questionSource: createSeededQuestionSource(),
    ...overrides,
  };
}
