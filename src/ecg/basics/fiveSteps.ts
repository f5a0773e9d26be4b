import { FINDING_NAMES, type StepKind } from '@/ecg/findings/findingKinds';
import { markStrip } from '@/ecg/findings/markStrip';
import { readFindings } from '@/ecg/findings/readFindings';
import { resolveText, type UnitText } from '@/ecg/formatInterval';
import { citeNormalPr, citeWideQrs } from '@/ecg/limitText';
import { MAX_NORMAL_BPM, MIN_NORMAL_BPM } from '@/ecg/normalLimits';

import type { BasicsLesson, LessonPart } from './basicsLesson';
import { askFinding } from './choiceTasks';
import { isClearInCloseUp, LESSON_ZOOM } from './lessonStrip';
import type { TaskDef } from './lessonTask';

/** A rate this close to a limit could fairly be counted on either side of it. */
const RATE_MARGIN_BPM = 6;

const STEP_TASKS: Readonly<Record<StepKind, TaskDef>> = {
  rate: {
    rhythmIds: ['sinusBradycardia', 'normalSinus', 'sinusTachycardia'],
    isSuitable: ({ rateBpm }) =>
      [MIN_NORMAL_BPM, MAX_NORMAL_BPM].every(
        (limit) => Math.abs(rateBpm - limit) > RATE_MARGIN_BPM,
      ),
    zoom: LESSON_ZOOM.strip,
    createTask: askFinding('rate', 'How fast is this one?', {
      Slow: (bpm) => bpm < MIN_NORMAL_BPM,
      Normal: (bpm) => bpm >= MIN_NORMAL_BPM && bpm <= MAX_NORMAL_BPM,
      Fast: (bpm) => bpm > MAX_NORMAL_BPM,
    }),
  },
  regularity: {
    rhythmIds: ['normalSinus', 'atrialFibrillation', 'pvc'],
    zoom: LESSON_ZOOM.strip,
    hasCalipers: true,
    createTask: askFinding('regularity', 'How are these beats spaced?', {
      Regular: (value) => value === 'regular',
      'Steady, with early beats': (value) => value === 'earlyBeats',
      'Irregular throughout': (value) => value === 'irregular',
    }),
  },
  pWaves: {
    rhythmIds: ['normalSinus', 'atrialFibrillation', 'twoToOneBlock'],
    zoom: LESSON_ZOOM.strip,
    createTask: askFinding('pWaves', 'How many P waves are there for each QRS?', {
      None: (value) => value === 'fibrillatory',
      One: (value) => value === 'upright',
      Two: (value) => value === 'alternateBlocked',
    }),
  },
  pr: {
    rhythmIds: ['normalSinus', 'firstDegreeBlock'],
    zoom: LESSON_ZOOM.cycle,
    hasCalipers: true,
    createTask: askFinding('pr', 'How long is this PR?', {
      Short: (value) => value === 'short',
      Normal: (value) => value === 'normal',
      Long: (value) => value === 'long',
    }),
  },
  qrs: {
    rhythmIds: ['normalSinus', 'bundleBranchBlock'],
    zoom: LESSON_ZOOM.cycle,
    hasCalipers: true,
    createTask: askFinding('qrs', 'How wide is this QRS?', {
      Narrow: (value) => value === 'narrow',
      Wide: (value) => value === 'wide',
    }),
  },
};

function createStepPart(kind: StepKind, heading: string, guidance: UnitText): LessonPart {
  return {
    label: FINDING_NAMES[kind],
    heading,
    explain: (strip, unit) =>
      `${resolveText(guidance, unit)} ${readFindings(strip, unit)[kind].evidence}`,
    mark: (strip, unit) => markStrip(strip, unit, kind),
    zoom: STEP_TASKS[kind].zoom,
    task: STEP_TASKS[kind],
  };
}

export const fiveSteps: BasicsLesson = {
  title: 'The five steps',
  summary: 'The same questions for every strip',
  example: { rhythmIds: ['normalSinus'], isSuitable: isClearInCloseUp },
  parts: [
    createStepPart(
      'rate',
      '1. How fast is it?',
      'Ask these five questions of every strip, in order. Under 60 bpm is slow (bradycardia), and over 100 is fast (tachycardia).',
    ),
    createStepPart(
      'regularity',
      '2. Is it regular?',
      'Compare the R-R intervals. Breathing alone changes them by a small box or two. If they differ by more, look for a pattern.',
    ),
    createStepPart(
      'pWaves',
      '3. What are the P waves doing?',
      'Is there a P before every QRS, and a QRS after every P? Upright P waves of one shape mean that the sinus node is in charge.',
    ),
    createStepPart(
      'pr',
      '4. How long is the PR?',
      (unit) =>
        `Normal is three to five small boxes, or ${citeNormalPr(unit)}, on every beat. A long or growing PR points to an AV block.`,
    ),
    createStepPart(
      'qrs',
      '5. How wide is the QRS?',
      (unit) =>
        `A narrow QRS is under three small boxes, or ${citeWideQrs(unit)}, and came from above the ventricles. A wider one began in them, or crossed them slowly.`,
    ),
  ],
};
