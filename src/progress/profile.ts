import type { LocalDate } from '@/calendar/localDate';
import type { StripDurationS } from '@/ecg/strip';
import type { Session } from '@/quiz/session';

import type { LessonId } from './lessons';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

export type ThemeSetting = (typeof THEME_SETTINGS)[number];

export interface LearnerSettings {
  readonly stripDurationS: StripDurationS;
  readonly isVibrationOn: boolean;
  readonly theme: ThemeSetting;
}

/** What is saved besides history and badges. Deleting a session changes none of it. */
export interface Profile extends LearnerSettings {
  readonly disclaimerAcceptedAtMs: number | null;
  readonly studyDays: readonly LocalDate[];
  /** The dates whose Daily Challenge was completed. */
  readonly dailyDates: readonly LocalDate[];
  readonly lessonsRead: readonly LessonId[];
}

export const DEFAULT_PROFILE: Profile = {
  stripDurationS: 6,
  isVibrationOn: true,
  theme: 'system',
  disclaimerAcceptedAtMs: null,
  studyDays: [],
  dailyDates: [],
  lessonsRead: [],
};

/** Adds the study days and Daily dates of `sessions`. Returns `profile` itself if it has them. */
export function addEarnedDates(profile: Profile, sessions: readonly Session[]): Profile {
  const studyDays = new Set(profile.studyDays);
  const dailyDates = new Set(profile.dailyDates);
  const initialCount = studyDays.size + dailyDates.size;
  for (const { studyDay, dailyDate, state } of sessions) {
    if (studyDay !== null) studyDays.add(studyDay);
    if (dailyDate !== null && state === 'completed') dailyDates.add(dailyDate);
  }
  if (studyDays.size + dailyDates.size === initialCount) return profile;
  return { ...profile, studyDays: [...studyDays], dailyDates: [...dailyDates] };
}
