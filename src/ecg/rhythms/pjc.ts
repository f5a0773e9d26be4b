import { getPrematureBeats } from '@/ecg/findings/earlyBeats';
import { classifyPWaves, getEarlyPrMs } from '@/ecg/findings/readPWaves';
import { formatInterval, type IntervalUnit } from '@/ecg/formatInterval';
import type { RhythmDef } from '@/ecg/rhythmDef';
import { capitalize, joinSentences, spellCount } from '@/ecg/sentences';
import type { Strip } from '@/ecg/strip';

import {
  EARLY_BEATS,
  NARROW_EARLY_QRS,
  NORMAL_PR,
  SINUS_CRITERIA,
  UNDERLYING_RATE,
} from './shared/criteria';
import { describeEarlyBeatPattern } from './shared/explanations';

function describePWave(strip: Strip, unit: IntervalUnit): string {
  if (classifyPWaves(strip) === 'sinusBeatsOnly') return 'no P wave to be seen';
  const prMs = getEarlyPrMs(strip);
  return prMs === 0
    ? 'an inverted P wave just after the QRS'
    : `an inverted P wave and a short PR of ${formatInterval(prMs, unit)}`;
}

function explainPjc(strip: Strip, unit: IntervalUnit): string {
  const count = getPrematureBeats(strip).length;
  const opening =
    count === 1 ? 'One beat comes early,' : `${capitalize(spellCount(count))} beats come early,`;
  return joinSentences(
    `${opening} with ${describePWave(strip, unit)}. The early QRS is narrow like the others, so the impulse began in the AV junction, not in a ventricle.`,
    describeEarlyBeatPattern(strip, 'junctional'),
  );
}

export const pjc: RhythmDef = {
  id: 'pjc',
  name: 'PJC',
  nameInSentence: 'sinus rhythm with PJCs',
  fullName: 'Premature junctional complexes',
  otherNames: [
    'premature junctional complex or contraction',
    'junctional ectopic',
    'junctional premature beat',
    'JPB',
  ],
  searchTerms: ['premature junctional contraction', 'premature nodal contraction'],
  group: 'junctional',
  isLethal: false,
  hallmark: 'An early, narrow beat, P inverted or hidden',
  mechanism:
    'An ectopic focus in the AV junction fires before the next sinus beat is due. The ventricles depolarise in the usual way and the atria backwards, so the P wave is inverted and falls before, inside or after the QRS.',
  criteria: {
    ...SINUS_CRITERIA,
    rate: UNDERLYING_RATE,
    regularity: EARLY_BEATS,
    pWaves: {
      allowed: ['earlyInverted', 'sinusBeatsOnly'],
      summary: 'Inverted or hidden in the PJC',
      clause:
        'an early beat has no P wave in front, or an inverted one with a PR under three small boxes',
    },
    pr: { ...NORMAL_PR, summary: 'Short or none in the PJC' },
    qrs: NARROW_EARLY_QRS,
  },
  decidingFindings: ['pr'],
  ruleOutOrder: ['regularity', 'qrs', 'pWaves'],
  explain: explainPjc,
  lookAlikes: [
    {
      rhythmId: 'pac',
      decidingFeature:
        'Measure the early beat’s PR. Three small boxes or more points to a PAC, even if its P wave is inverted.',
    },
    {
      rhythmId: 'pvc',
      decidingFeature:
        'Neither has an upright P wave in front. A PJC is narrow, and a PVC is wide.',
    },
  ],
  mistakes: [
    'Calling every early beat without a P wave a PVC. Check the width first.',
    'Confusing it with a junctional escape beat. They look the same, but a PJC comes early and an escape beat comes late, to end a pause.',
  ],
  caveats: [
    'The pause after a PJC may or may not be compensatory, so it does not help to name the beat.',
  ],
  significance:
    'PJCs are much less common than PACs or PVCs, and a few are harmless. New, frequent ones in a patient on digoxin can be a sign of toxicity.',
  causes: [
    'Often none is found',
    'Digoxin toxicity',
    'Caffeine, alcohol, nicotine and other stimulants',
    'Ischaemia and other heart disease',
  ],
  source: {
    title: 'Life in the Fast Lane: Premature junctional complex',
    url: 'https://litfl.com/premature-junctional-complex-pjc/',
  },
};
