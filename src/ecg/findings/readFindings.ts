import type { Strip } from '@/ecg/strip';

import type { Finding, FindingKind } from './findingKinds';
import { readPr } from './readPr';
import { readPWaves } from './readPWaves';
import { readQrs } from './readQrs';
import { readRate } from './readRate';
import { readRegularity } from './readRegularity';

export type StripFindings = { readonly [Kind in FindingKind]: Finding<Kind> };

/** Reads the strip's beats and atrial waves. Its rhythm id plays no part. */
export function readFindings(strip: Strip): StripFindings {
  return {
    rate: readRate(strip),
    regularity: readRegularity(strip),
    pWaves: readPWaves(strip),
    pr: readPr(strip),
    qrs: readQrs(strip),
  };
}
