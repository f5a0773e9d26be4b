import type { FindingKind } from '@/ecg/findings/findingKinds';
import { markStrip } from '@/ecg/findings/markStrip';
import { ruleOutRhythm } from '@/ecg/findings/ruleOutRhythm';
import type { IntervalUnit } from '@/ecg/formatInterval';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { Strip } from '@/ecg/strip';
import type { StripMarkup } from '@/ecg/stripMark';

/** After a wrong answer, marks the same finding as on the chosen rhythm's example. */
export function markAnsweredStrip(
  strip: Strip,
  chosenId: RhythmId | null,
  unit: IntervalUnit,
  selectedKind?: FindingKind,
): StripMarkup {
  const isMisnamed = chosenId !== null && chosenId !== strip.rhythmId;
  const defaultKind = isMisnamed ? ruleOutRhythm(strip, chosenId, unit).kind : undefined;
  return markStrip(strip, unit, selectedKind ?? defaultKind);
}
