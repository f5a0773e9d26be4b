import type { Strip, WaveSpan } from '@/ecg/strip';
import type { StripMark } from '@/ecg/stripMark';
import { isWithinWave } from '@/ecg/waveSpan';

export type WaveId = 'p' | 'qrs' | 't';

type TracePartId = WaveId | 'prSegment' | 'stSegment' | 'baseline';

export interface TracePart extends WaveSpan {
  readonly id: TracePartId;
}

interface PartWording {
  readonly label: string;
  /** Completes "That is ...". */
  readonly name: string;
  readonly description: string;
}

export const PART_WORDING: Readonly<Record<TracePartId, PartWording>> = {
  p: {
    label: 'P wave',
    name: 'a P wave',
    description: 'The P is the small, round wave just before each QRS.',
  },
  prSegment: {
    label: 'PR segment',
    name: 'the PR segment',
    description: 'It is the flat line between the P and the QRS.',
  },
  qrs: { label: 'QRS', name: 'a QRS complex', description: 'The QRS is the tall, sharp one.' },
  stSegment: {
    label: 'ST segment',
    name: 'the ST segment',
    description: 'It leads from the QRS into the T wave.',
  },
  t: {
    label: 'T wave',
    name: 'a T wave',
    description: 'The T is the broad wave that follows each QRS.',
  },
  baseline: {
    label: 'baseline',
    name: 'the baseline',
    description: 'The heart rests there, between beats.',
  },
};

const GAP_AFTER: Readonly<Record<WaveId, TracePartId>> = {
  p: 'prSegment',
  qrs: 'stSegment',
  t: 'baseline',
};

/** In time order. */
export function listWaves({ pWaves, beats }: Strip): (TracePart & { readonly id: WaveId })[] {
  return [
    ...pWaves.map((wave) => ({ ...wave, id: 'p' as const })),
    ...beats.map(({ qrs }) => ({ ...qrs, id: 'qrs' as const })),
    ...beats.map(({ tWave }) => ({ ...tWave, id: 't' as const })),
  ].sort((first, second) => first.onsetMs - second.onsetMs);
}

/**
 * The part of a sinus strip at `timeMs`. Returns null beyond its first and last listed waves, where
 * the paper may show part of a beat that it does not list.
 */
export function findTracePart(strip: Strip, timeMs: number): TracePart | null {
  const waves = listWaves(strip);
  const previous = waves.findLast(({ onsetMs }) => onsetMs <= timeMs);
  if (previous && isWithinWave(timeMs, previous)) return previous;
  const next = waves.find(({ onsetMs }) => onsetMs > timeMs);
  if (!previous || !next) return null;
  return { id: GAP_AFTER[previous.id], onsetMs: previous.endMs, endMs: next.onsetMs };
}

export function markTracePart({ id, onsetMs, endMs }: TracePart, isAnswer = false): StripMark {
  return { kind: 'band', fromMs: onsetMs, toMs: endMs, text: PART_WORDING[id].label, isAnswer };
}
