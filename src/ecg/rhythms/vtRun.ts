import { findRun, getRunRateBpm } from '@/ecg/findings/earlyBeats';
import type { RhythmDef } from '@/ecg/rhythmDef';
import { capitalize, spellCount } from '@/ecg/sentences';

import { NO_PACING, SINUS_BEATS_PR, UNDERLYING_RATE } from './shared/criteria';
import { VT_SOURCE } from './shared/sources';

export const vtRun: RhythmDef = {
  id: 'vtRun',
  name: 'Run of VT',
  nameInSentence: 'sinus rhythm with a run of VT',
  fullName: 'Run of ventricular tachycardia',
  otherNames: ['non-sustained VT', 'NSVT', 'run of V-tach', 'salvo'],
  searchTerms: ['nonsustained ventricular tachycardia', 'triplet', 'run of PVCs'],
  group: 'ventricular',
  isLethal: false,
  hallmark: 'Three or more fast, wide beats, then sinus',
  mechanism:
    'An ectopic focus or a re-entry loop in a ventricle fires several times in quick succession and then stops by itself. The sinus node takes over again, often after a pause.',
  criteria: {
    rate: { ...UNDERLYING_RATE, summary: 'Over 100 bpm in the run' },
    regularity: {
      allowed: ['run'],
      summary: 'Interrupted by the run',
      clause: 'three or more fast beats break into a slower rhythm',
    },
    pWaves: {
      allowed: ['sinusBeatsOnly'],
      summary: 'None before the fast beats',
      clause: 'only the fast beats lack a P wave',
    },
    pr: SINUS_BEATS_PR,
    qrs: {
      allowed: ['wideRun'],
      summary: 'Wide, three or more in a row',
      clause: 'there are three or more wide beats of one shape in a row, between normal ones',
    },
    pacing: NO_PACING,
  },
  decidingFindings: ['qrs'],
  ruleOutOrder: ['qrs'],
  explain: (strip) =>
    `${capitalize(spellCount(findRun(strip).length))} wide beats come in a row at ${getRunRateBpm(strip)} bpm. Three or more, at over 100, make VT. This run stops by itself and sinus rhythm returns, so it is non-sustained.`,
  broaderAnswers: {
    ventricularTachycardia:
      'Those wide beats are VT. But it stops by itself within seconds, so the full reading is sinus rhythm with a run of non-sustained VT.',
  },
  lookAlikes: [
    {
      rhythmId: 'pvc',
      decidingFeature:
        'Count the wide beats in a row. Two are a couplet of PVCs; three or more, at over 100, are VT.',
    },
    {
      rhythmId: 'ventricularTachycardia',
      decidingFeature:
        'A run is seen to stop by itself. VT that fills the strip may still be going.',
    },
    {
      rhythmId: 'sinusArtefact',
      decidingFeature:
        'A run replaces the normal beats. In artefact their sharp peaks march on through it.',
    },
  ],
  mistakes: [
    'Charting three in a row as PVCs. At over 100 a minute, three make VT.',
    'Reporting only the run. Give the underlying rhythm, the number of beats and their rate.',
  ],
  caveats: [
    'VT is non-sustained if it stops by itself within 30 seconds. A run of exactly three beats is also called a triplet.',
  ],
  significance:
    'A short run may cause no symptoms, but it should always be reported. In a damaged or ischaemic heart it can warn of sustained VT and VF.',
  causes: [
    'Ischaemia, or scar from an old myocardial infarction',
    'Cardiomyopathy and heart failure',
    'Low potassium or magnesium',
    'Hypoxia',
    'Stimulants and digoxin toxicity',
  ],
  source: VT_SOURCE,
};
