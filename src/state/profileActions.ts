import type { Profile } from '@/progress/profile';

import type { CommitUpdate } from './appData';
import type { ProfileActions } from './appStoreState';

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
    updateSettings: (settings) => updateProfile(() => settings),
    markLessonRead: (lessonId) =>
      updateProfile(({ lessonsRead }) =>
        lessonsRead.includes(lessonId) ? null : { lessonsRead: [...lessonsRead, lessonId] },
      ),
  };
}
