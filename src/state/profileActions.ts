import type { Profile } from '@/progress/profile';

import type { Commit } from './appData';
import type { ProfileActions } from './appStoreState';

export function createProfileActions(commit: Commit): ProfileActions {
  /** `getChange` returns null if there is nothing to change. */
  function updateProfile(
    getChange: (profile: Profile, nowMs: number) => Partial<Profile> | null,
  ): void {
    commit((data, nowMs) => {
      const change = getChange(data.profile, nowMs);
      return change ? { ...data, profile: { ...data.profile, ...change } } : data;
    });
  }

  return {
    acceptDisclaimer: () =>
      updateProfile(({ disclaimerAcceptedAtMs }, nowMs) =>
        disclaimerAcceptedAtMs === null ? { disclaimerAcceptedAtMs: nowMs } : null,
      ),
    updateSettings: (settings) => updateProfile(() => settings),
    markLessonRead: (lessonId) =>
      updateProfile(({ lessonsRead }) =>
        lessonsRead.includes(lessonId) ? null : { lessonsRead: [...lessonsRead, lessonId] },
      ),
  };
}
