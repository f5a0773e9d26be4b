// The entry point of each child process of checkStrips.ts.
import { checkRhythm, type StripBatch } from './checkRhythm';

process.once('message', (batches: StripBatch[]) => {
  process.send?.(batches.flatMap(checkRhythm));
});
