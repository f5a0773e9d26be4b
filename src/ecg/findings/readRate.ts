import { LARGE_BOX_MS, MS_PER_MINUTE } from '@/ecg/paperScale';
import type { Strip } from '@/ecg/strip';

import type { Finding, Findings } from './findingKinds';
import { countSixSeconds } from './rateMethods';
import { classifyRegularity } from './readRegularity';

const MIN_NORMAL_BPM = 60;
const MAX_NORMAL_BPM = 100;

export function classifyRate(rateBpm: number): Findings['rate'] {
  if (rateBpm === 0) return 'none';
  if (rateBpm < MIN_NORMAL_BPM) return 'slow';
  return rateBpm > MAX_NORMAL_BPM ? 'fast' : 'normal';
}

function explainVentricularRate(strip: Strip): string {
  const { rateBpm } = strip;
  if (classifyRegularity(strip) === 'regular') {
    const largeBoxCount = Number((MS_PER_MINUTE / rateBpm / LARGE_BOX_MS).toFixed(1));
    return `The rate here is ${rateBpm} bpm: the complexes are about ${largeBoxCount} large boxes apart.`;
  }
  const count = countSixSeconds(strip);
  return `The rate here averages ${rateBpm} bpm. Counting the ${count.peaksMs.length} complexes in six seconds gives an estimate of ${count.rateBpm}.`;
}

export function readRate(strip: Strip): Finding<'rate'> {
  const { rateBpm, atrialRateBpm, fibrillation } = strip;
  const value = classifyRate(rateBpm);
  if (value === 'none') {
    const summary = fibrillation ? 'No beats to count' : '0 bpm';
    return { value, summary, evidence: 'There is no QRS here, so there are no beats to count.' };
  }
  const atrialSuffix = atrialRateBpm === null ? '' : `, atrial ${atrialRateBpm}`;
  return {
    value,
    summary: `${rateBpm} bpm${atrialSuffix}`,
    evidence: explainVentricularRate(strip),
  };
}
