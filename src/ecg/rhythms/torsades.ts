import { findLeadInBeat, getRunRateBpm } from '@/ecg/findings/earlyBeats';
import { getLengthMs, getQtInterval } from '@/ecg/findings/measurements';
import { formatInterval, type IntervalUnit } from '@/ecg/formatInterval';
import type { RhythmDef } from '@/ecg/rhythmDef';
import { joinSentences } from '@/ecg/sentences';
import type { Strip } from '@/ecg/strip';

import { NO_PACING, SINUS_BEATS_PR, UNDERLYING_RATE } from './shared/criteria';

function explainTorsades(strip: Strip, unit: IntervalUnit): string {
  const leadInBeat = findLeadInBeat(strip);
  return joinSentences(
    leadInBeat &&
      `The sinus beats have a long QT of ${formatInterval(getLengthMs(getQtInterval(leadInBeat)), unit)}.`,
    `An early beat lands on a T wave (R-on-T) and sets off wide complexes at ${getRunRateBpm(strip)} bpm, which swell, shrink and twist around the baseline.`,
  );
}

export const torsades: RhythmDef = {
  id: 'torsades',
  name: 'Torsades de pointes',
  nameInSentence: 'torsades de pointes',
  fullName: 'Torsades de pointes',
  otherNames: ['TdP', 'torsade', 'polymorphic VT with a long QT'],
  searchTerms: ['polymorphic ventricular tachycardia', 'PMVT', 'long QT', 'QTc', 'R-on-T'],
  group: 'ventricular',
  isLethal: true,
  hallmark: 'Fast, wide complexes that twist',
  mechanism:
    'The ventricles are slow to repolarise, which shows as a long QT. An early beat lands on the T wave and starts a VT whose direction keeps turning. The name means “twisting of the points”.',
  criteria: {
    rate: { ...UNDERLYING_RATE, summary: 'Usually 150–250 bpm' },
    regularity: {
      allowed: ['run'],
      summary: 'Starts suddenly; a little irregular',
      clause: 'a fast run breaks into a slower rhythm',
    },
    pWaves: {
      allowed: ['sinusBeatsOnly', 'absent'],
      summary: 'None in the run',
      clause: 'no P wave leads the fast beats',
    },
    pr: SINUS_BEATS_PR,
    qrs: {
      allowed: ['twisting'],
      summary: 'Wide and twisting, after a long QT',
      clause: 'the complexes are wide, and they swell, shrink and flip over in a smooth sequence',
    },
    pacing: NO_PACING,
  },
  decidingFindings: ['qrs'],
  ruleOutOrder: ['qrs'],
  explain: explainTorsades,
  broaderAnswers: {
    ventricularTachycardia:
      'It is a kind of VT. The twisting shape after a long QT makes it torsades, which matters because some drugs used for other VT make it worse.',
  },
  lookAlikes: [
    {
      rhythmId: 'ventricularFibrillation',
      decidingFeature:
        'Torsades swells and shrinks in orderly spindles, and follows beats with a long QT. VF has no order.',
    },
    {
      rhythmId: 'ventricularTachycardia',
      decidingFeature:
        'In monomorphic VT every complex matches. In torsades their height and direction keep changing.',
    },
    {
      rhythmId: 'sinusArtefact',
      decidingFeature:
        'Torsades starts on a T wave and replaces the normal beats. In artefact they march on through it.',
    },
  ],
  mistakes: [
    'Calling every polymorphic VT torsades. The name needs a long QT in the beats before or after; with a normal QT, the usual cause is ischaemia.',
    'Relaxing when it stops. It tends to return until its cause is corrected.',
  ],
  caveats: [
    'It often starts with a short-long-short sequence: a PVC, a pause, then another PVC on the next beat’s T wave.',
    'The twist does not show in every lead, or in a very short run.',
  ],
  significance:
    'It is life-threatening. Output falls at once, and although it often stops by itself, it can degenerate into VF. Without a pulse it is a shockable cardiac arrest. The risk climbs once the corrected QT (QTc) passes half a second.',
  causes: [
    'Drugs that prolong the QT, such as some antiarrhythmics, antipsychotics, antibiotics and antiemetics',
    'Low potassium, magnesium or calcium',
    'Bradycardia and complete heart block',
    'Congenital long QT syndrome',
  ],
  source: {
    title: 'Merck Manual: Torsades de pointes',
    url: 'https://www.merckmanuals.com/en-ca/professional/cardiovascular-disorders/specific-cardiac-arrhythmias/torsades-de-pointes-ventricular-tachycardia',
  },
};
