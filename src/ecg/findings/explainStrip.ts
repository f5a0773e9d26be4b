import { getRhythm } from '@/ecg/rhythmCatalog';
import type { LookAlike } from '@/ecg/rhythmDef';
import type { Strip } from '@/ecg/strip';

import { FINDING_KINDS } from './findingKinds';
import { countSixSeconds } from './rateMethods';
import { readFindings } from './readFindings';

export interface StripExplanation {
  readonly why: string;
  /** The rhythm that this strip is most often mistaken for. */
  readonly lookAlike: LookAlike;
}

export function explainStrip(strip: Strip): StripExplanation {
  const { explain, lookAlikes } = getRhythm(strip.rhythmId);
  return {
    why: explain(strip),
    lookAlike:
      lookAlikes.find(({ fibrillation }) => fibrillation === strip.fibrillation) ?? lookAlikes[0],
  };
}

/** The strip in words, for a screen reader. It gives the findings and never the rhythm's name. */
export function describeStrip(strip: Strip, isRateHidden: boolean): string {
  const findings = readFindings(strip);
  return FINDING_KINDS.map((kind) =>
    kind === 'rate' && isRateHidden ? describeCount(strip) : findings[kind].evidence,
  ).join(' ');
}

function describeCount(strip: Strip): string {
  return `The marked six seconds hold ${countSixSeconds(strip).peaksMs.length} complexes.`;
}
