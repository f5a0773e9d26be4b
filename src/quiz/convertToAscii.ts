/** Number pads type Arabic-Indic and Persian digits (U+0660, U+06F0) in those locales. */
export function convertToAscii(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', '.')
    .replace(/[\u2212\u2013]/, '-');
}
