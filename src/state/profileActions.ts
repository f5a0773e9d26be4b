import { getLocalDate } from '@/calendar/localDate';
import type { LearnerSettings, Profile } from '@/progress/profile';
import { excuseNextDay } from '@/progress/studyStreak';

import type { CommitUpdate } from './appData';
import type { AppData, ProfileActions } from './appStoreState';

function applySettings(data: AppData, settings: Partial<LearnerSettings>, nowMs: number): AppData {
  const profile = { ...data.profile, ...settings };
  // An earlier start moves some hours to the next date, so a daily habit can skip one date.
  if (profile.dayStartHour < data.profile.dayStartHour) {
    profile.excusedDays = excuseNextDay(profile, data.today);
  }
  return { ...data, profile, today: getLocalDate(nowMs, data.timeZone, profile.dayStartHour) };
}

export function createProfileActions(commitUpdate: CommitUpdate): ProfileActions {
  /** `getChange` returns null if there is nothing to change. */
  function updateProfile(
    getChange: (profile: Profile, nowMs: number) => Partial<Profile> | null,
  ): void {
    commitUpdate((data, nowMs) => {
      const change = getChange(data.profile, nowMs);
      return change ? { ...data, profile: { ...data.profile, ...change } } : data;
    });
  }

  return {
    acceptDisclaimer: () =>
      updateProfile(({ disclaimerAcceptedAtMs }, nowMs) =>
        disclaimerAcceptedAtMs === null ? { disclaimerAcceptedAtMs: nowMs } : null,
      ),
    updateSettings: (settings) =>
      commitUpdate((data, nowMs) => applySettings(data, settings, nowMs)),
    saveLessonPosition: (topicId, partIndex) =>
      updateProfile(({ lessonPositions }) => ({
        lessonPositions: { ...lessonPositions, [topicId]: partIndex },
      })),
    markLessonRead: (lessonId) =>
      updateProfile(({ lessonsRead }) =>
        lessonsRead.includes(lessonId) ? null : { lessonsRead: [...lessonsRead, lessonId] },
      ),
  };
}
