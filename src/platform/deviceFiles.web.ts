import type { BackupFiles, PickedFile } from '@/storage/backupFiles';

/** Kept until the next download, since Safari reads it only once the learner has confirmed. */
let downloadUrl = '';

async function saveFile(fileName: string, text: string): Promise<boolean> {
  URL.revokeObjectURL(downloadUrl);
  downloadUrl = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: downloadUrl, download: fileName }).click();
  return true;
}

async function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return input.files?.[0] ?? null;
}

export const deviceFiles: BackupFiles = { saveFile, pickFile, automaticCopy: null };
