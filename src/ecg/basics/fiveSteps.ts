import { FINDING_NAMES, type FindingKind } from '@/ecg/findings/findingKinds';
import { markStrip } from '@/ecg/findings/markStrip';
import { readFindings } from '@/ecg/findings/readFindings';

import type { BasicsLesson, LessonPoint } from './basicsLesson';

function createStepPoint(kind: FindingKind, heading: string, guidance: string): LessonPoint {
  return {
    label: FINDING_NAMES[kind],
    heading,
    explain: (strip) => `${guidance} ${readFindings(strip)[kind].evidence}`,
    mark: (strip) => markStrip(strip, kind),
  };
}

export const fiveSteps: BasicsLesson = {
  title: 'The five steps',
  summary: 'The same questions for every strip',
  rhythmId: 'normalSinus',
  points: [
    createStepPoint(
      'rate',
      '1. How fast is it?',
      'Ask these five questions of every strip, in order. Under 60 bpm is slow (bradycardia), and over 100 is fast (tachycardia).',
    ),
    createStepPoint(
      'regularity',
      '2. Is it regular?',
      'Compare the R-R intervals. A difference of a small box or two is only breathing. If there is more, look for a pattern.',
    ),
    createStepPoint(
      'pWaves',
      '3. What are the P waves doing?',
      'Is there a P before every QRS, and a QRS after every P? Upright P waves of one shape mean that the sinus node is in charge.',
    ),
    createStepPoint(
      'pr',
      '4. How long is the PR?',
      'Normal is three to five small boxes, on every beat. A long or changing PR points to a heart block.',
    ),
    createStepPoint(
      'qrs',
      '5. How wide is the QRS?',
      'Under three small boxes, the beat came from above the ventricles. A wider one began in them, or crossed them slowly.',
    ),
  ],
};
