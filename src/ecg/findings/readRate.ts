import { LARGE_BOX_MS, MS_PER_MINUTE } from '@/ecg/paperScale';
import { joinSentences, spellCount } from '@/ecg/sentences';
import type { Strip } from '@/ecg/strip';
import { getMeanRateBpm } from '@/ecg/timing/intervals';

import { getRunRateBpm } from './earlyBeats';
import type { Finding, FindingWording } from './findingKinds';
import { countSixSeconds } from './rateMethods';
import { classifyRegularity, findPauses } from './readRegularity';

function explainBoxCount({ rateBpm, artifacts }: Strip): string {
  const largeBoxCount = Number((MS_PER_MINUTE / rateBpm / LARGE_BOX_MS).toFixed(1));
  return joinSentences(
    `The rate here is ${rateBpm} bpm: the complexes are about ${largeBoxCount} large boxes apart.`,
    artifacts.length > 0 && 'Only the sharp peaks are complexes.',
  );
}

function explainSixSecondCount(strip: Strip): string {
  const { peaksMs, rateBpm } = countSixSeconds(strip);
  return `Counting the ${spellCount(peaksMs.length)} complexes in six seconds gives an estimate of ${rateBpm}.`;
}

function getRateWithoutPausesBpm(strip: Strip): number {
  const shortestPauseMs = Math.min(...findPauses(strip).map(({ fromMs, toMs }) => toMs - fromMs));
  return getMeanRateBpm(strip.rrMs.filter((rrMs) => rrMs < shortestPauseMs));
}

function describeRate(strip: Strip): FindingWording {
  const { rateBpm, atrialRateBpm, fibrillation, beats } = strip;
  const summary = `${rateBpm} bpm${atrialRateBpm === null ? '' : `, atrial ${atrialRateBpm}`}`;
  if (beats.length === 0) {
    return {
      summary: fibrillation ? 'No beats to count' : summary,
      evidence: 'There is no QRS here, so there are no beats to count.',
    };
  }
  const regularity = classifyRegularity(strip);
  if (regularity === 'regular') return { summary, evidence: explainBoxCount(strip) };
  const average = `The rate here averages ${rateBpm} bpm`;
  const count = explainSixSecondCount(strip);
  if (regularity === 'run') {
    const runBpm = getRunRateBpm(strip);
    return {
      summary: `${runBpm} bpm in the run`,
      evidence: `${average}, and is ${runBpm} in the fast part. ${count}`,
    };
  }
  const isBaseRateHidden = regularity === 'pauses' && atrialRateBpm === null;
  // Beside a pacemaker, "underlying" means the patient's own rhythm.
  const baseRateName = strip.pacingSpikes.length > 0 ? 'paced at' : 'underlying';
  return {
    summary: isBaseRateHidden
      ? `${summary}, ${baseRateName} ${getRateWithoutPausesBpm(strip)}`
      : summary,
    evidence: `${average}. ${count}`,
  };
}

export function readRate(strip: Strip): Finding<'rate'> {
  return { value: strip.rateBpm, ...describeRate(strip) };
}
