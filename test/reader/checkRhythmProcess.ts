// The entry point of each child process of checkStrips.ts.
import { checkRhythm } from './checkRhythm';

process.once('message', (parameters: Parameters<typeof checkRhythm>) => {
  process.send?.(checkRhythm(...parameters));
});
