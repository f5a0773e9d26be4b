import type { FindingKind } from '@/ecg/findings/findingKinds';
import { findFocusBeat, markStrip } from '@/ecg/findings/markStrip';
import type { IntervalUnit } from '@/ecg/formatInterval';
import type { Strip } from '@/ecg/strip';
import type { StripMarkup } from '@/ecg/stripMark';

export function markSpan(
  kind: 'band' | 'bracket',
  fromMs: number,
  toMs: number,
  text: string,
): StripMarkup {
  return { marks: [{ kind, fromMs, toMs, text }], focusMs: (fromMs + toMs) / 2 };
}

/** Marks one finding, with one whole beat in the middle of the view. */
export function markBeatFinding(strip: Strip, unit: IntervalUnit, kind: FindingKind): StripMarkup {
  return { marks: markStrip(strip, unit, kind).marks, focusMs: findFocusBeat(strip).qrs.endMs };
}
