import type { IntervalUnit } from '@/ecg/formatInterval';
import type { Strip } from '@/ecg/strip';

import type { Finding, FindingKind } from './findingKinds';
import { readPacing } from './readPacing';
import { readPr } from './readPr';
import { readPWaves } from './readPWaves';
import { readQrs } from './readQrs';
import { readRate } from './readRate';
import { readRegularity } from './readRegularity';

export type StripFindings = { readonly [Kind in FindingKind]: Finding<Kind> };

/** Reads the strip's events. Its rhythm id plays no part. */
export function readFindings(strip: Strip, unit: IntervalUnit): StripFindings {
  return {
    rate: readRate(strip),
    regularity: readRegularity(strip, unit),
    pWaves: readPWaves(strip, unit),
    pr: readPr(strip, unit),
    qrs: readQrs(strip, unit),
    pacing: readPacing(strip, unit),
  };
}
