import { generateStrip } from './generateStrip';
import { getRhythm } from './rhythmCatalog';
import type { RhythmId } from './rhythmIds';
import type { StripKey } from './strip';

/**
 * Where `chosenId` is true of the strip but less specific, says what makes the strip's own rhythm
 * the better name. Returns null for any other answer.
 */
export function explainBroaderAnswer(stripKey: StripKey, chosenId: RhythmId): string | null {
  const reason = getRhythm(stripKey.rhythmId).broaderAnswers?.[chosenId] ?? null;
  return typeof reason === 'function' ? reason(generateStrip(stripKey)) : reason;
}

export function isBroaderAnswer(stripKey: StripKey, chosenId: RhythmId | null): boolean {
  return chosenId !== null && explainBroaderAnswer(stripKey, chosenId) !== null;
}
