import { FINDING_NAMES, type StepKind } from '@/ecg/findings/findingKinds';
import { markStrip } from '@/ecg/findings/markStrip';
import { readFindings } from '@/ecg/findings/readFindings';
import { resolveText, type UnitText } from '@/ecg/formatInterval';
import { citeNormalPr, citeWideQrs } from '@/ecg/limitText';

import type { BasicsLesson, LessonPoint } from './basicsLesson';

function createStepPoint(kind: StepKind, heading: string, guidance: UnitText): LessonPoint {
  return {
    label: FINDING_NAMES[kind],
    heading,
    explain: (strip, unit) =>
      `${resolveText(guidance, unit)} ${readFindings(strip, unit)[kind].evidence}`,
    mark: (strip, unit) => markStrip(strip, unit, kind),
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
      'Compare the R-R intervals. Breathing alone changes them by a small box or two. If they differ by more, look for a pattern.',
    ),
    createStepPoint(
      'pWaves',
      '3. What are the P waves doing?',
      'Is there a P before every QRS, and a QRS after every P? Upright P waves of one shape mean that the sinus node is in charge.',
    ),
    createStepPoint(
      'pr',
      '4. How long is the PR?',
      (unit) =>
        `Normal is three to five small boxes, or ${citeNormalPr(unit)}, on every beat. A long or growing PR points to an AV block.`,
    ),
    createStepPoint(
      'qrs',
      '5. How wide is the QRS?',
      (unit) =>
        `A narrow QRS is under three small boxes, or ${citeWideQrs(unit)}, and came from above the ventricles. A wider one began in them, or crossed them slowly.`,
    ),
  ],
};
