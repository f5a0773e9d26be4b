import { MS_PER_MINUTE } from '@/ecg/paperScale';
import { CORE_RHYTHM_IDS, RHYTHM_IDS, type RhythmId } from '@/ecg/rhythmIds';
import type { StripLevel } from '@/ecg/strip';

/** The ids are saved, so they must not be renamed. */
export const EXAM_IDS = ['standard', 'resuscitation', 'telemetry'] as const;

export type ExamId = (typeof EXAM_IDS)[number];

export const PASS_PERCENTS = [80, 85, 90] as const;

type PassPercent = (typeof PASS_PERCENTS)[number];

const EXTRA_TIME_FACTOR = 1.5;

interface Exam {
  readonly questionPool: readonly RhythmId[];
  readonly level: StripLevel;
  readonly stripCount: number;
  readonly measurementCount: number;
  readonly timeLimitMinutes: number;
  readonly isLearnOpen: boolean;
}

export const EXAMS: Readonly<Record<ExamId, Exam>> = {
  standard: {
    questionPool: CORE_RHYTHM_IDS,
    level: 'textbook',
    stripCount: 20,
    measurementCount: 0,
    timeLimitMinutes: 15,
    isLearnOpen: true,
  },
  resuscitation: {
    questionPool: [
      'ventricularFibrillation',
      'asystole',
      'ventricularStandstill',
      'idioventricular',
      'sinusBradycardia',
      'junctional',
      'firstDegreeBlock',
      'mobitzI',
      'mobitzII',
      'completeHeartBlock',
      'sinusTachycardia',
      'svt',
      'atrialFibrillation',
      'atrialFlutter',
      'ventricularTachycardia',
      'torsades',
    ],
    level: 'ward',
    stripCount: 20,
    measurementCount: 0,
    timeLimitMinutes: 10,
    isLearnOpen: false,
  },
  telemetry: {
    questionPool: RHYTHM_IDS,
    level: 'ward',
    stripCount: 30,
    measurementCount: 10,
    timeLimitMinutes: 45,
    isLearnOpen: false,
  },
};

/** What a sitting is marked by. */
export interface ExamRules {
  readonly examId: ExamId;
  readonly passPercent: PassPercent;
  /** Whether one missed lethal rhythm fails the exam. */
  readonly hasLethalRule: boolean;
}

export interface ExamSettings extends ExamRules {
  /** Time and a half. */
  readonly hasExtraTime: boolean;
}

/** Also the rules of a version 1 exam, which saved none. */
export const DEFAULT_EXAM_RULES: ExamRules = {
  examId: 'standard',
  passPercent: 85,
  hasLethalRule: true,
};

export function getExamTimeLimitMs({ examId, hasExtraTime }: ExamSettings): number {
  return EXAMS[examId].timeLimitMinutes * MS_PER_MINUTE * (hasExtraTime ? EXTRA_TIME_FACTOR : 1);
}
