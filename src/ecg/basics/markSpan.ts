import type { StripMarkup } from '@/ecg/stripMark';

export function markSpan(
  kind: 'band' | 'bracket',
  fromMs: number,
  toMs: number,
  text: string,
): StripMarkup {
  return { marks: [{ kind, fromMs, toMs, text }], focusMs: (fromMs + toMs) / 2 };
}
