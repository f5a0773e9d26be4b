import { Directory, File, Paths } from 'expo-file-system';

import type { AutomaticCopy, BackupFiles, PickedFile } from '@/storage/backupFiles';

/** A picker rejects when it is cancelled, with one code on iOS and another on Android. */
const CANCELLATION_CODES: readonly unknown[] = [
  'ERR_FILE_PICKING_CANCELLED',
  'ERR_PICKER_CANCELLED',
];

const COPY_EXTENSION = '.json';

function ignoreCancellation(error: { readonly code?: unknown }): null {
  if (CANCELLATION_CODES.includes(error.code)) return null;
  throw error;
}

/** Leaves no partial file if the write fails. */
function writeFile(file: File, text: string): void {
  try {
    file.write(text);
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}

async function saveFile(fileName: string, text: string): Promise<boolean> {
  const directory = await Directory.pickDirectoryAsync().catch(ignoreCancellation);
  if (directory) writeFile(directory.createFile(fileName, 'application/json'), text);
  return directory !== null;
}

/** Offers every type, since a renamed backup has another. */
async function pickFile(): Promise<PickedFile | null> {
  // This overload is deprecated, but the newer one reports every failure as a cancellation.
  const file = await File.pickFileAsync(undefined, '*/*').catch(ignoreCancellation);
  return file as File | null;
}

function getCopyDirectory(): Directory {
  return new Directory(Paths.document, 'automatic-copy');
}

/** Each is named by its date. There are two only after a kill, and the later comes last. */
function listCopyNames(): string[] {
  const directory = getCopyDirectory();
  const names = directory.exists ? directory.list().map(({ name }) => name) : [];
  return names.filter((name) => name.endsWith(COPY_EXTENSION)).sort();
}

const automaticCopy: AutomaticCopy = {
  getDate: () => listCopyNames().at(-1)?.replace(COPY_EXTENSION, '') ?? null,
  async read() {
    const name = listCopyNames().at(-1);
    return name === undefined ? null : new File(getCopyDirectory(), name).text();
  },
  write(date, text) {
    const directory = getCopyDirectory();
    directory.create({ idempotent: true });
    // A write is not atomic on either platform, but a move is.
    const temporaryFile = new File(directory, 'copy.tmp');
    writeFile(temporaryFile, text);
    const copyName = date + COPY_EXTENSION;
    temporaryFile.moveSync(new File(directory, copyName), { overwrite: true });
    for (const name of listCopyNames()) if (name !== copyName) new File(directory, name).delete();
  },
  remove() {
    const directory = getCopyDirectory();
    if (directory.exists) directory.delete();
  },
};

export const deviceFiles: BackupFiles = { saveFile, pickFile, automaticCopy };
