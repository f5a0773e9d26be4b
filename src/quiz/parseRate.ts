export const MAX_RATE_BPM = 400;

export type RateInputError = 'empty' | 'unreadable' | 'negative' | 'tooHigh';

type ParsedRate =
  | { readonly isValid: true; readonly bpm: number }
  | { readonly isValid: false; readonly error: RateInputError };

// A comma before three digits may be a thousands separator, so it is not read as a decimal mark.
const RATE_PATTERN =
  /^([+-]?)\s*(\d+(?:\.\d*|,\d{0,2})?)\s*(?:bpm|(?:beats)?\s*(?:\/|per)\s*min(?:ute)?)?\.?$/i;

/** Number pads type Arabic-Indic and Persian digits (U+0660, U+06F0) in those locales. */
function convertToAscii(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', '.')
    .replace(/[\u2212\u2013]/, '-');
}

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
