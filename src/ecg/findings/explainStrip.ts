import type { IntervalUnit } from '@/ecg/formatInterval';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { Strip } from '@/ecg/strip';

import { listShownKinds } from './findingKinds';
import { countSixSeconds } from './rateMethods';
import { readFindings } from './readFindings';

/** Why the strip has its rhythm, in its own numbers. */
export function explainStrip(strip: Strip, unit: IntervalUnit): string {
  return getRhythm(strip.rhythmId).explain(strip, unit);
}

/** The strip in words, for a screen reader. It gives the findings and never the rhythm's name. */
export function describeStrip(strip: Strip, unit: IntervalUnit, isRateHidden: boolean): string {
  const findings = readFindings(strip, unit);
  return listShownKinds(strip.pacingSpikes.length > 0)
    .map((kind) =>
      kind === 'rate' && isRateHidden ? describeCount(strip) : findings[kind].evidence,
    )
    .join(' ');
}

function describeCount(strip: Strip): string {
  return `The marked six seconds hold ${countSixSeconds(strip).peaksMs.length} complexes.`;
}
