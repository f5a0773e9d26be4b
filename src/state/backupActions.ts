import { getWallClockMs, type TimeZone } from '@/calendar/wallClock';
import { DEFAULT_PROFILE } from '@/progress/profile';
import type { BackupFiles } from '@/storage/backupFiles';
import {
  decodeBackup,
  encodeBackup,
  MAX_BACKUP_MEGABYTES,
  type Backup,
} from '@/storage/backupFormat';
import type { StorageSnapshot } from '@/storage/readSnapshot';
import { repairData } from '@/storage/repairData';
import type { SavedData } from '@/storage/savedData';
import { tryWrite } from '@/storage/storageWriter';

import { createEmptySavedData } from './appData';
import type { AppDependencies } from './appDependencies';
import type { AppData, BackupActions, OpenBackupResult, SaveBackupResult } from './appStoreState';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Includes the time, since iOS refuses to create a file whose name is taken. */
function createFileName(nowMs: number, timeZone: TimeZone): string {
  const isoTime = new Date(getWallClockMs(nowMs, timeZone)).toISOString();
  const dateAndTime = isoTime.slice(0, 'YYYY-MM-DDThh:mm:ss'.length);
  return `marchout-backup-${dateAndTime.replace('T', '-').replace(/:/g, '')}.json`;
}

/** Resolves to null unless there is a readable copy with some progress in it. */
async function readAutomaticCopy({ automaticCopy }: BackupFiles): Promise<Backup | null> {
  const text = await automaticCopy?.read().catch(() => null);
  const backup = decodeBackup(text ?? '');
  if (typeof backup === 'string') return null;
  const { history, profile } = backup.data;
  return history.flat().length + profile.studyDays.length > 0 ? backup : null;
}

/** Offers the automatic copy if `snapshot` is empty, and repairs it from the copy if it is damaged. */
export async function recoverData(
  snapshot: StorageSnapshot,
  files: BackupFiles,
): Promise<{ data: SavedData; recoveryBackup: Backup | null }> {
  const { data, isWritable, damagedKeys } = snapshot;
  if (!isWritable) return { data, recoveryBackup: null };
  if (data.history.length === 0) return { data, recoveryBackup: await readAutomaticCopy(files) };
  const isDamaged = damagedKeys.size > 0 || data.profile === DEFAULT_PROFILE;
  const copy = isDamaged ? await readAutomaticCopy(files) : null;
  return { data: copy ? repairData(snapshot, copy.data) : data, recoveryBackup: null };
}

export function createBackupActions(
  getData: () => AppData,
  replaceSavedData: (data: SavedData) => Promise<boolean>,
  { files, clock }: AppDependencies,
): BackupActions {
  const { automaticCopy } = files;

  async function saveBackup(): Promise<SaveBackupResult> {
    const nowMs = clock.getNowMs();
    const fileName = createFileName(nowMs, getData().timeZone);
    try {
      return (await files.saveFile(fileName, encodeBackup(getData(), nowMs)))
        ? 'saved'
        : 'cancelled';
    } catch {
      return 'saveFailed';
    }
  }

  async function openBackup(): Promise<OpenBackupResult> {
    try {
      const file = await files.pickFile();
      if (!file) return 'cancelled';
      if (file.size > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) return 'tooLarge';
      return decodeBackup(await file.text());
    } catch {
      return 'readFailed';
    }
  }

  function writeAutomaticCopy(): void {
    automaticCopy?.write(getData().today, encodeBackup(getData(), clock.getNowMs()));
  }

  function writeDailyCopy(): void {
    const { history, saveStatus, today } = getData();
    // An empty or partly read history must not replace the copy that could restore it.
    if (history.length === 0 || saveStatus === 'notSaving') return;
    if (automaticCopy?.getDate() !== today) writeAutomaticCopy();
  }

  /** The disclaimer stays accepted. */
  function replaceProgress(data: SavedData): Promise<boolean> {
    const disclaimerAcceptedAtMs =
      getData().profile.disclaimerAcceptedAtMs ?? data.profile.disclaimerAcceptedAtMs;
    return replaceSavedData({ ...data, profile: { ...data.profile, disclaimerAcceptedAtMs } });
  }

  async function restoreBackup({ data }: Backup): Promise<boolean> {
    const isRestored = await replaceProgress(data);
    if (isRestored) await tryWrite(writeAutomaticCopy);
    return isRestored;
  }

  async function resetAll(): Promise<boolean> {
    const { isLoaded, saveStatus } = getData();
    if (!isLoaded || saveStatus === 'notSaving') return false;
    // First, or a kill after the reset would leave the copy to be offered.
    if (!(await tryWrite(() => automaticCopy?.remove()))) return false;
    const isReset = await replaceProgress(createEmptySavedData(DEFAULT_PROFILE));
    if (!isReset) await tryWrite(writeAutomaticCopy);
    return isReset;
  }

  return {
    saveBackup,
    openBackup,
    restoreBackup,
    resetAll,
    saveAutomaticCopy: () => void tryWrite(writeDailyCopy),
  };
}
