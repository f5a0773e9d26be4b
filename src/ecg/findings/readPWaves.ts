import type { Strip } from '@/ecg/strip';

import type { Finding, Findings, FindingWording, WordingTable } from './findingKinds';
import {
  countFlutterWavesPerBeat,
  getBlockedPWaves,
  getPrematureBeats,
  hasVisiblePWaves,
} from './measurements';
import { describePToQrsGaps } from './readPr';
import { classifyQrs } from './readQrs';

function classifyPWaves(strip: Strip): Findings['pWaves'] {
  const { pWaves, flutterWaves, fibrillation, beats } = strip;
  if (flutterWaves.length > 0) return 'flutter';
  if (!hasVisiblePWaves(strip)) return fibrillation && beats.length > 0 ? 'fibrillatory' : 'absent';
  if (pWaves.every(({ polarity }) => polarity === 'inverted')) return 'inverted';
  if (beats.every(({ prMs }) => prMs === null)) return 'dissociated';
  if (getPrematureBeats(strip).length > 0) return 'sinusBeatsOnly';
  return getBlockedPWaves(strip).length > 0 ? 'someBlocked' : 'upright';
}

function describeInverted(strip: Strip): FindingWording {
  const position = strip.prMs === null ? 'after' : 'before';
  return {
    summary: `Inverted, ${position} the QRS`,
    evidence: `The P waves here are upside down: one small dip just ${position} each QRS, on a quiet baseline.`,
  };
}

function describeAbsent(strip: Strip): FindingWording {
  if (strip.beats.length === 0) {
    return { summary: 'None', evidence: 'No P waves can be made out anywhere on this strip.' };
  }
  return {
    summary: 'None seen',
    evidence:
      classifyQrs(strip) === 'wide'
        ? 'No atrial waves can be seen here. The large waves are the QRS complexes and their T waves.'
        : 'No atrial waves can be seen here. The only wave between one QRS and the next is the T, so any P is hidden in the QRS.',
  };
}

function describeSomeBlocked(strip: Strip): FindingWording {
  const count = getBlockedPWaves(strip).length;
  return {
    summary: `Regular, ${count} blocked`,
    evidence: `Upright P waves come regularly here at ${strip.atrialRateBpm} a minute, but ${count} of the ${strip.pWaves.length} ${count === 1 ? 'gets' : 'get'} no QRS. The rest conduct.`,
  };
}

const WORDING: WordingTable<'pWaves'> = {
  upright: () => ({
    summary: 'Upright, one per QRS',
    evidence: 'One upright P wave leads every QRS here, and none is left without a QRS.',
  }),
  sinusBeatsOnly: () => ({
    summary: 'None before early beats',
    evidence:
      'An upright P wave leads every beat that comes on time here, and none stands alone in a pause. Only an early beat has no P wave.',
  }),
  someBlocked: describeSomeBlocked,
  dissociated: (strip) => ({
    summary: 'Regular, unrelated to QRS',
    evidence: `Here ${strip.pWaves.length} upright P waves march at ${strip.atrialRateBpm} a minute past ${strip.beats.length} complexes, and none conducts: ${describePToQrsGaps(strip)}.`,
  }),
  inverted: describeInverted,
  flutter: (strip) => ({
    summary: `Sawtooth, ${countFlutterWavesPerBeat(strip)} per QRS`,
    evidence: `In place of P waves, identical downward teeth repeat here at ${strip.atrialRateBpm} a minute, ${countFlutterWavesPerBeat(strip)} to each QRS.`,
  }),
  fibrillatory: ({ fibrillation }) => ({
    summary: `None; ${fibrillation} quivering`,
    evidence: `There are no true P waves here. The baseline quivers with ${fibrillation} waves that keep changing in size and spacing.`,
  }),
  absent: describeAbsent,
};

export function readPWaves(strip: Strip): Finding<'pWaves'> {
  const value = classifyPWaves(strip);
  return { value, ...WORDING[value](strip) };
}
