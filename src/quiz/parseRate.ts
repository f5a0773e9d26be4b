import { convertToAscii } from './convertToAscii';

export const MAX_RATE_BPM = 400;

export type RateInputError = 'empty' | 'unreadable' | 'negative' | 'tooHigh';

type ParsedRate =
  | { readonly isValid: true; readonly bpm: number }
  | { readonly isValid: false; readonly error: RateInputError };

// A comma before three digits may be a thousands separator, so it is not read as a decimal mark.
const RATE_PATTERN =
  /^([+-]?)\s*(\d+(?:\.\d*|,\d{0,2})?)\s*(?:bpm|(?:beats)?\s*(?:\/|per)\s*min(?:ute)?)?\.?$/i;

/** Reads a typed rate, rounded to an integer. */
export function parseRate(text: string): ParsedRate {
  const asciiText = convertToAscii(text).trim();
  if (asciiText === '') return { isValid: false, error: 'empty' };
  const [, sign, digits] = RATE_PATTERN.exec(asciiText) ?? [];
  if (digits === undefined) return { isValid: false, error: 'unreadable' };
  const magnitude = Number(digits.replace(',', '.'));
  if (sign === '-' && magnitude > 0) return { isValid: false, error: 'negative' };
  if (magnitude > MAX_RATE_BPM) return { isValid: false, error: 'tooHigh' };
  return { isValid: true, bpm: Math.round(magnitude) };
}
