import type { GasUnit } from '@/abg/gasUnits';
import type { DayStartHour, LocalDate } from '@/calendar/localDate';
import type { IntervalUnit } from '@/ecg/formatInterval';
import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';
import { listStudyDays } from '@/quiz/endSession';
import { DEFAULT_EXAM_RULES, type ExamId, type ExamSettings } from '@/quiz/exams';
import type { Attempt } from '@/quiz/question';
import type { Session } from '@/quiz/session';
import type { StripSettings } from '@/quiz/sessionConfig';

import type { BasicsTopicId, LessonId } from './lessons';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

type ThemeSetting = (typeof THEME_SETTINGS)[number];

/** The learner's real exam. Sitting another kind of Mock Exam does not change it. */
export interface PlannedExam {
  readonly examId: ExamId;
  readonly date: LocalDate;
}

export interface LearnerSettings extends StripSettings, ExamSettings {
  readonly plannedExam: PlannedExam | null;
  readonly intervalUnit: IntervalUnit;
  readonly gasUnit: GasUnit;
  readonly isStripDescriptionOn: boolean;
  readonly isVibrationOn: boolean;
  readonly theme: ThemeSetting;
  readonly dayStartHour: DayStartHour;
  readonly isBasicsSkipped: boolean;
  /** The guided path goes on past the core fifteen, whichever rhythms are offered. */
  readonly isPathExtended: boolean;
}

/** What is saved besides history and badges. Deleting a session changes none of it. */
export interface Profile extends LearnerSettings {
  readonly disclaimerAcceptedAtMs: number | null;
  readonly studyDays: readonly LocalDate[];
  /** Dates that a study streak may skip, because moving `dayStartHour` earlier shortened them. */
  readonly excusedDays: readonly LocalDate[];
  /** The dates whose Daily Challenge was completed. */
  readonly dailyDates: readonly LocalDate[];
  readonly lessonsRead: readonly LessonId[];
  /** The index of the part at which each unfinished Basics lesson resumes. */
  readonly lessonPositions: Readonly<Partial<Record<BasicsTopicId, number>>>;
}

export const DEFAULT_PROFILE: Profile = {
  ...DEFAULT_EXAM_RULES,
  hasExtraTime: false,
  plannedExam: null,
  offeredRhythmIds: CORE_RHYTHM_IDS,
  stripLevel: 'textbook',
  stripDurationS: 6,
  intervalUnit: 'ms',
  gasUnit: 'mmHg',
  isStripDescriptionOn: false,
  isVibrationOn: true,
  theme: 'system',
  dayStartHour: 0,
  isBasicsSkipped: false,
  isPathExtended: false,
  disclaimerAcceptedAtMs: null,
  studyDays: [],
  excusedDays: [],
  dailyDates: [],
  lessonsRead: [],
  lessonPositions: {},
};

/** Adds the study days and Daily dates of `sessions`. Returns `profile` itself if it has them. */
export function addEarnedDates(profile: Profile, sessions: readonly Session[]): Profile {
  const studyDays = new Set(profile.studyDays);
  const dailyDates = new Set(profile.dailyDates);
  const initialCount = studyDays.size + dailyDates.size;
  const hasNewDate = ({ date }: Attempt): boolean => !studyDays.has(date);
  for (const session of sessions) {
    if (session.dailyDate && session.state === 'completed') dailyDates.add(session.dailyDate);
    if (!session.attempts.some(hasNewDate)) continue;
    for (const date of listStudyDays(session)) studyDays.add(date);
  }
  if (studyDays.size + dailyDates.size === initialCount) return profile;
  return { ...profile, studyDays: [...studyDays], dailyDates: [...dailyDates] };
}
