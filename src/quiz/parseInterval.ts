import type { IntervalUnit } from '@/ecg/formatInterval';
import type { IntervalId } from '@/ecg/intervals/beatIntervals';
import type { Range } from '@/ecg/timing/range';

import { convertToAscii } from './convertToAscii';

export type IntervalInputError = 'empty' | 'unreadable' | 'unclearUnit' | 'tooShort' | 'tooLong';

type ParsedInterval =
  | { readonly isValid: true; readonly durationMs: number }
  | { readonly isValid: false; readonly error: IntervalInputError };

/** Far wider than any strip's values. Outside them, a digit or a decimal mark has slipped. */
const PLAUSIBLE_RANGES_MS: Readonly<Record<IntervalId, Range>> = {
  pr: [50, 700],
  qrs: [40, 350],
  qt: [100, 1000],
};

const INTERVAL_PATTERN =
  /^(\d+[.,]?\d*|[.,]\d+)\s*(?:(ms|msecs?|milliseconds?)|(s|secs?|seconds?))?\.?$/i;

/** The unit of a bare number, which can be incomplete. Undefined for any other text. */
export function inferUnit(text: string): IntervalUnit | undefined {
  const asciiText = convertToAscii(text).trim();
  if (/^(0|\d?[.,]\d*)$/.test(asciiText)) return 's';
  return /^\d+[.,]?\d*$/.test(asciiText) ? 'ms' : undefined;
}

/** Reads seconds or milliseconds, whichever unit the app shows, to the nearest millisecond. */
export function parseInterval(text: string, intervalId: IntervalId): ParsedInterval {
  const asciiText = convertToAscii(text).trim();
  if (asciiText === '') return { isValid: false, error: 'empty' };
  const [, digits, msSuffix, secondSuffix] = INTERVAL_PATTERN.exec(asciiText) ?? [];
  if (digits === undefined) return { isValid: false, error: 'unreadable' };
  const value = Number(digits.replace(',', '.'));
  const isBare = !msSuffix && !secondSuffix;
  const isInSeconds = isBare ? inferUnit(digits) === 's' : !msSuffix;
  const durationMs = Math.round(isInSeconds ? value * 1000 : value);
  const [minMs, maxMs] = PLAUSIBLE_RANGES_MS[intervalId];
  // It could be hundredths of a second, or a count of boxes.
  if (isBare && value >= 1 && value < minMs) return { isValid: false, error: 'unclearUnit' };
  if (durationMs < minMs) return { isValid: false, error: 'tooShort' };
  if (durationMs > maxMs) return { isValid: false, error: 'tooLong' };
  return { isValid: true, durationMs };
}
