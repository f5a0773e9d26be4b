import type { AbgCase } from '@/abg/abgCase';
import type { CaseSelection } from '@/abg/generateCase';
import type { TimeZone } from '@/calendar/wallClock';
import type { BackupFiles } from '@/storage/backupFiles';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

export interface Clock {
  readonly getNowMs: () => number;
  /** The device's current zone. Hermes' own stays as it was at launch. */
  readonly getTimeZone: () => TimeZone;
}

export interface Haptics {
  readonly signalVerdict: (isCorrect: boolean) => void;
}

export interface QuestionSource {
  /** Returns a uint32. */
  readonly createSeed: () => number;
  readonly createAbgCase: (seed: number, selection: CaseSelection) => AbgCase;
}

/** Everything that the entry point hands to the app. */
export interface AppDependencies {
  readonly storage: KeyValueStorage;
  readonly files: BackupFiles;
  readonly clock: Clock;
  readonly haptics: Haptics;
  readonly questionSource: QuestionSource;
}
