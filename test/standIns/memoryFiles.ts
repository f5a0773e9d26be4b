import type { AutomaticCopy, BackupFiles, PickedFile } from '@/storage/backupFiles';

export interface MemoryFiles extends BackupFiles {
  readonly automaticCopy: AutomaticCopy;
  /** The text of each saved file, by name. */
  readonly savedFiles: Map<string, string>;
  /** Sets the file that the picker returns. Until then, it is cancelled. */
  setPickedFile(text: string, sizeBytes?: number): void;
}

export function createMemoryFiles(): MemoryFiles {
  const savedFiles = new Map<string, string>();
  let pickedFile: PickedFile | null = null;
  let copy: { date: string; text: string } | null = null;
  return {
    savedFiles,
    setPickedFile(text, size = text.length) {
      pickedFile = { size, text: async () => text };
    },
    async saveFile(fileName, text) {
      savedFiles.set(fileName, text);
      return true;
    },
    pickFile: async () => pickedFile,
    automaticCopy: {
      getDate: () => copy?.date ?? null,
      read: async () => copy?.text ?? null,
      write(date, text) {
        copy = { date, text };
      },
      remove() {
        copy = null;
      },
    },
  };
}
