import {
  getPrematureBeats,
  getPrematureQrsMs,
  getUnderlyingCycleMs,
  groupPrematureBeats,
} from '@/ecg/findings/earlyBeats';
import { formatInterval, type IntervalUnit } from '@/ecg/formatInterval';
import { SMALL_BOX_MS } from '@/ecg/paperScale';
import type { RhythmDef } from '@/ecg/rhythmDef';
import { capitalize, joinSentences, spellCount } from '@/ecg/sentences';
import type { Strip } from '@/ecg/strip';

import { EARLY_BEATS, NO_PACING, SINUS_BEATS_PR, UNDERLYING_RATE } from './shared/criteria';
import {
  createUnderlyingRhythmAnswers,
  describeEarlyBeatPattern,
  describeUnderlyingRate,
} from './shared/explanations';

const COMPENSATORY_TOLERANCE_CYCLES = 0.1;

function describePattern(strip: Strip): string | undefined {
  return groupPrematureBeats(strip).some(({ length }) => length === 2)
    ? 'Two in a row make a couplet.'
    : describeEarlyBeatPattern(strip, 'ventricular');
}

/** From the beat before the first PVC to the beat after it, in sinus cycles. */
function describePause(strip: Strip): string | undefined {
  const index = strip.beats.findIndex(({ isPremature }) => isPremature);
  const [beforeMs = 0, afterMs = 0] = strip.rrMs.slice(index - 1);
  const cycleCount = (beforeMs + afterMs) / getUnderlyingCycleMs(strip);
  if (strip.beats[index + 1]?.isPremature) return undefined;
  if (Math.round(cycleCount) === 1) return 'A PVC with no pause after it is called interpolated.';
  return Math.abs(cycleCount - 2) <= COMPENSATORY_TOLERANCE_CYCLES
    ? 'A compensatory pause follows, and the sinus rhythm carries on in step.'
    : undefined;
}

function hasROnT({ beats }: Strip): boolean {
  return beats.some(({ isPremature, qrs }, index) => {
    const tEndMs = beats[index - 1]?.tWave.endMs ?? 0;
    return isPremature && !beats[index - 1]?.isPremature && qrs.onsetMs < tEndMs - SMALL_BOX_MS;
  });
}

function describePvcs(strip: Strip, unit: IntervalUnit): string {
  const pvcs = getPrematureBeats(strip);
  const width = formatInterval(getPrematureQrsMs(strip), unit);
  if (pvcs.length === 1) return `One beat comes early, ${width} wide and with no P wave in front.`;
  const opening = `${capitalize(spellCount(pvcs.length))} beats come early, with no P wave in front.`;
  return new Set(pvcs.map(({ morphology }) => morphology)).size > 1
    ? `${opening} They are up to ${width} wide and differ in shape (multifocal).`
    : `${opening} They are ${width} wide and share one shape (unifocal).`;
}

function explainPvc(strip: Strip, unit: IntervalUnit): string {
  return joinSentences(
    describePvcs(strip, unit),
    describePattern(strip) ?? describePause(strip),
    hasROnT(strip) && 'A PVC that lands on the T wave before it, as here, is called R-on-T.',
    describeUnderlyingRate(strip),
  );
}

export const pvc: RhythmDef = {
  id: 'pvc',
  name: 'PVC',
  nameInSentence: 'sinus rhythm with PVCs',
  fullName: 'Premature ventricular complexes',
  otherNames: [
    'premature ventricular complex or contraction',
    'ventricular ectopic',
    'ventricular premature beat',
    'VPB',
    'VEB',
  ],
  searchTerms: [
    'premature ventricular contraction',
    'bigeminy',
    'trigeminy',
    'quadrigeminy',
    'couplet',
    'unifocal',
    'multifocal',
    'interpolated',
    'R-on-T',
    'compensatory pause',
  ],
  group: 'ventricular',
  isLethal: false,
  hallmark: 'An early, wide beat, then a pause',
  mechanism:
    'A spot in a ventricle, called an ectopic focus, fires before the next sinus beat is due. Depolarisation spreads slowly from cell to cell, so the complex is wide. The sinus node usually keeps its own time, which leaves a pause.',
  criteria: {
    rate: UNDERLYING_RATE,
    regularity: EARLY_BEATS,
    pWaves: {
      allowed: ['sinusBeatsOnly'],
      summary: 'None before the PVC',
      clause: 'only the early beats lack a P wave',
    },
    pr: SINUS_BEATS_PR,
    qrs: {
      allowed: ['mixed'],
      summary: 'PVC wide, its T opposite',
      clause: 'there are early, wide beats among the rest, one or two at a time',
    },
    pacing: NO_PACING,
  },
  decidingFindings: ['regularity'],
  ruleOutOrder: ['qrs'],
  explain: explainPvc,
  broaderAnswers: createUnderlyingRhythmAnswers('the early, wide beats'),
  lookAlikes: [
    {
      rhythmId: 'pac',
      decidingFeature:
        'Both come early. A PVC is wide with no P wave in front; a PAC has one, and is usually narrow.',
    },
    {
      rhythmId: 'ventricularTachycardia',
      decidingFeature:
        'Sinus beats carry on between PVCs. It takes three or more fast, wide beats in a row to make VT.',
    },
    {
      rhythmId: 'mobitzII',
      decidingFeature:
        'A PVC’s pause follows an early, wide beat. In Mobitz II the pause holds a P wave with no QRS.',
    },
    {
      rhythmId: 'vtRun',
      decidingFeature:
        'Count the wide beats in a row. Two are a couplet; three or more, at over 100, are VT.',
    },
  ],
  mistakes: [
    'Naming only the underlying rhythm. Read the whole strip, because a single odd beat changes the answer.',
    'Calling the pause a block. It is usually compensatory: the beats on either side of the PVC are two normal cycles apart.',
  ],
  caveats: [
    'A PVC on every second beat is bigeminy, on every third trigeminy, and two together are a couplet. PVCs of differing shapes are multifocal, or multiform.',
    'At slow rates a PVC can fit between two sinus beats with no pause, and is called interpolated. One that lands on the T wave before it is called R-on-T.',
  ],
  significance:
    'Occasional PVCs are common in healthy people. They matter more in a damaged heart, and when they are frequent, multifocal, in pairs or R-on-T. They can then set off VT or VF.',
  causes: [
    'Often none is found',
    'Stress, caffeine, alcohol and stimulants',
    'Hypoxia',
    'Low potassium or magnesium',
    'Ischaemia, an old infarct or cardiomyopathy',
    'Digoxin toxicity',
  ],
  source: {
    title: 'Merck Manual: Ventricular premature beats',
    url: 'https://www.merckmanuals.com/en-ca/professional/cardiovascular-disorders/specific-cardiac-arrhythmias/ventricular-premature-beats-vpb',
  },
};
