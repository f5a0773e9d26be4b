import type { LocalDate } from '@/calendar/localDate';

export interface PickedFile {
  /** In bytes. */
  readonly size: number;
  text(): Promise<string>;
}

/** The one backup that the app keeps for itself, outside its key-value storage. Any method can throw. */
export interface AutomaticCopy {
  /** The `date` of the last write, or null if there is no copy. */
  getDate(): LocalDate | null;
  read(): Promise<string | null>;
  /** A kill during the write leaves the previous copy whole. */
  write(date: LocalDate, text: string): void;
  remove(): void;
}

export interface BackupFiles {
  /** Lets the learner choose where to save `text`. Resolves to false if they cancel. */
  saveFile(fileName: string, text: string): Promise<boolean>;
  /** Resolves to null if the learner cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Null in a browser, which evicts all of a site's data together. */
  readonly automaticCopy: AutomaticCopy | null;
}
