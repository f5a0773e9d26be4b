import { MAX_TIMESTAMP_MS } from './fieldSchemas';

// Cells are checked by hand: a schema for each one triples the time to load history.

export function decodeNumber(cell: unknown): number {
  if (typeof cell !== 'number') throw new TypeError(`Expected a number cell; received ${cell}`);
  return cell;
}

export function decodeNullableNumber(cell: unknown): number | null {
  return cell === null ? null : decodeNumber(cell);
}

/** `cell` is an offset from `originMs`. */
export function decodeTimestamp(cell: unknown, originMs: number): number {
  const timestampMs = typeof cell === 'number' ? originMs + cell : NaN;
  if (Math.abs(timestampMs) <= MAX_TIMESTAMP_MS) return timestampMs;
  throw new RangeError(`Expected a time offset from ${originMs}; received ${cell}`);
}

export function decodeArray(cell: unknown): readonly unknown[] {
  if (!Array.isArray(cell)) throw new TypeError(`Expected an array cell; received ${cell}`);
  return cell;
}
