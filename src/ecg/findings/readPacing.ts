import { formatInterval, type IntervalUnit } from '@/ecg/formatInterval';
import { capitalize, spellCount } from '@/ecg/sentences';
import type { PacingSpike, Strip } from '@/ecg/strip';
import { getDifferences, getMeanRateBpm } from '@/ecg/timing/intervals';

import type { Finding, Findings, FindingWording, WordingTable } from './findingKinds';
import { getTypicalPrMs } from './measurements';

export function classifyPacing({ pacingSpikes }: Strip): Findings['pacing'] {
  const [firstSpike] = pacingSpikes;
  if (!firstSpike) return 'none';
  if (pacingSpikes.some(({ capture }) => capture === 'failed')) return 'lostCapture';
  if (pacingSpikes.some(({ isUndersensed }) => isUndersensed)) return 'undersensed';
  const { chamber } = firstSpike;
  return pacingSpikes.every((spike) => spike.chamber === chamber) ? chamber : 'dual';
}

export function countSpikes({ pacingSpikes }: Strip, capture: PacingSpike['capture']): number {
  return pacingSpikes.filter((spike) => spike.capture === capture).length;
}

/** For a strip whose spikes all pace one chamber. */
export function getSpikeRateBpm({ pacingSpikes }: Strip): number {
  return getMeanRateBpm(getDifferences(pacingSpikes.map(({ timeMs }) => timeMs)));
}

function describeLostCapture(strip: Strip): FindingWording {
  const count = countSpikes(strip, 'failed');
  return {
    summary: `${capitalize(spellCount(count))} ${count === 1 ? 'spike' : 'spikes'} with no QRS`,
    evidence: `Pacing spikes come on time here, at ${getSpikeRateBpm(strip)} a minute, but ${spellCount(count)} of the ${spellCount(strip.pacingSpikes.length)} ${count === 1 ? 'is' : 'are'} followed by no QRS, although the last T wave is over.`,
  };
}

const WORDING: WordingTable<'pacing'> = {
  none: () => ({
    summary: 'None',
    evidence: 'There is no pacing spike anywhere on this strip. A spike is a thin, vertical line.',
  }),
  atrial: () => ({
    summary: 'A spike before each P',
    evidence:
      'Each beat here has one pacing spike, which starts its P wave. The QRS follows by itself, with no spike.',
  }),
  ventricular: () => ({
    summary: 'A spike before each QRS',
    evidence:
      'Each beat here has one pacing spike, which starts its QRS. No spike stands alone, and the patient has no beats of their own.',
  }),
  dual: (strip, unit) => ({
    summary: 'Spikes before P and QRS',
    evidence: `Each beat here has two pacing spikes, ${formatInterval(getTypicalPrMs(strip), unit)} apart. The first starts the P wave and the second the QRS, every time.`,
  }),
  lostCapture: describeLostCapture,
  undersensed: (strip) => ({
    summary: 'Ignores the patient’s own beats',
    evidence: `Pacing spikes keep coming here at ${getSpikeRateBpm(strip)} a minute, whatever the patient’s own beats do. Those that land in a beat find the muscle refractory, and the others capture.`,
  }),
};

export function readPacing(strip: Strip, unit: IntervalUnit): Finding<'pacing'> {
  const value = classifyPacing(strip);
  return { value, ...WORDING[value](strip, unit) };
}
