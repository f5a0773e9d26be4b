import type { RhythmDef } from '@/ecg/rhythmDef';
import type { Strip } from '@/ecg/strip';

import { REGULAR_RHYTHM, SINUS_CRITERIA, UNDERLYING_RATE } from './shared/criteria';

function imitatesVf({ artifacts }: Strip): boolean {
  return artifacts.some(({ mimics }) => mimics === 'ventricularFibrillation');
}

export const sinusArtefact: RhythmDef = {
  id: 'sinusArtefact',
  name: 'Sinus with artefact',
  nameInSentence: 'sinus rhythm with artefact',
  fullName: 'Sinus rhythm with artefact',
  otherNames: ['motion artefact', 'interference', 'pseudo-VT'],
  searchTerms: ['sinus rhythm with artifact', 'tremor', 'noise', 'loose lead', 'false alarm'],
  group: 'sinus',
  isLethal: false,
  hallmark: 'Normal beats march through the noise',
  mechanism:
    'The heart stays in sinus rhythm. Movement or a poor electrode contact adds a signal of its own, and the monitor draws the two on top of each other.',
  criteria: {
    ...SINUS_CRITERIA,
    rate: UNDERLYING_RATE,
    regularity: { ...REGULAR_RHYTHM, summary: 'Regular, through the artefact' },
    pWaves: {
      allowed: ['obscured'],
      summary: 'Upright, where not hidden',
      clause: 'each QRS has one upright P wave, until a burst of interference hides them',
    },
    qrs: {
      allowed: ['narrow'],
      summary: 'The usual, seen as sharp peaks',
      clause: 'the same narrow complexes march on from start to finish',
    },
  },
  decidingFindings: ['regularity'],
  ruleOutOrder: ['qrs', 'regularity', 'pWaves'],
  explain: (strip) =>
    `The burst could pass for ${imitatesVf(strip) ? 'VF' : 'VT'}, but sharp, narrow peaks march through it at ${strip.rateBpm} bpm, in step with the beats on either side. No pause follows it.`,
  broaderAnswers: {
    normalSinus:
      'The heart is in normal sinus rhythm, and you saw through the noise. Name the artefact too, so that nobody else takes it for VT or VF.',
  },
  lookAlikes: [
    {
      rhythmId: 'ventricularFibrillation',
      appliesTo: imitatesVf,
      decidingFeature:
        'True VF has no QRS at all. Sharp peaks that keep time through the chaos mean artefact.',
    },
    {
      rhythmId: 'vtRun',
      decidingFeature:
        'March the calipers from the clean beats. In artefact they land on a sharp peak each time; a run of VT replaces the normal beats.',
    },
  ],
  mistakes: [
    'Believing the alarm without looking at the patient.',
    'Dismissing a true arrhythmia as artefact. Call it artefact only when you can find the normal complexes inside it, or in another lead.',
  ],
  caveats: [
    'A fine tremor or shivering can imitate atrial fibrillation or flutter. The R-R stays regular, unlike in AF, and normal P waves show wherever the baseline settles.',
    'Most real traces carry a little noise, which is not named. Here the name is kept for a burst that swamps the P and T waves.',
    'Artefact often spares one lead, so compare a second.',
  ],
  significance:
    'The rhythm is harmless, but a misreading is not. Patients have been given drugs, and even an implanted defibrillator, for artefact. Frequent false alarms also make real ones easier to miss.',
  causes: [
    'Movement, such as brushing teeth or scratching',
    'Tremor and shivering',
    'A loose or dried-out electrode, or a damaged lead',
    'Chest physiotherapy and nearby electrical equipment',
  ],
  source: {
    title: 'Life in the Fast Lane: ECG case 137, artefact or VT',
    url: 'https://litfl.com/ecg-case-137/',
  },
};
