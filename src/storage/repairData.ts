import type { HistoryPage } from '@/progress/history';
import { DEFAULT_PROFILE, type Profile } from '@/progress/profile';
import type { Session } from '@/quiz/session';

import { abandonSession, joinPages, type SavedPage } from './pageFormat';
import type { StorageSnapshot } from './readSnapshot';
import type { SavedData } from './savedData';
import { getPageKey } from './storageKeys';

function listUnion<Item>(first: readonly Item[] = [], second: readonly Item[] = []): Item[] {
  return [...new Set([...first, ...second])];
}

function repairAttempts(session: Session, copiedSession: Session): Session {
  const sequences = new Set(session.attempts.map(({ sequence }) => sequence));
  const lostAttempts = copiedSession.attempts.filter(({ sequence }) => !sequences.has(sequence));
  const attempts = [...session.attempts, ...lostAttempts];
  return {
    ...session,
    attempts: attempts.sort((first, second) => first.sequence - second.sequence),
    questionIndex: session.state === 'inProgress' ? session.questionIndex + lostAttempts.length : 0,
  };
}

/** A lost session that was open in the copy may have ended since, so it does not resume. */
function repairSessions(page: HistoryPage, copiedPage: HistoryPage = []): HistoryPage {
  const repairedSessions = copiedPage.flatMap((copiedSession) => {
    const session = page.find(({ id }) => id === copiedSession.id);
    if (session) return repairAttempts(session, copiedSession);
    if (copiedSession.attempts.length === 0) return [];
    return copiedSession.state === 'inProgress' ? abandonSession(copiedSession) : copiedSession;
  });
  const copiedIds = copiedPage.map(({ id }) => id);
  return [...repairedSessions, ...page.filter(({ id }) => !copiedIds.includes(id))];
}

function repairProfile(profile: Profile, copiedProfile: Profile): Profile {
  if (profile === DEFAULT_PROFILE) return copiedProfile;
  return {
    ...profile,
    studyDays: listUnion(copiedProfile.studyDays, profile.studyDays),
    excusedDays: listUnion(copiedProfile.excusedDays, profile.excusedDays),
    dailyDates: listUnion(copiedProfile.dailyDates, profile.dailyDates),
    lessonsRead: listUnion(copiedProfile.lessonsRead, profile.lessonsRead),
  };
}

/** Adds to the snapshot's data what it has lost and the older `copy` still holds. */
export function repairData({ data, damagedKeys }: StorageSnapshot, copy: SavedData): SavedData {
  function repairPage(pageIndex: number): SavedPage {
    const page = data.history[pageIndex];
    // A session that an intact page lacks was deleted.
    const isIntact = page && !damagedKeys.has(getPageKey(pageIndex));
    return {
      sessions: isIntact ? page : repairSessions(page ?? [], copy.history[pageIndex]),
      streakBreaks: listUnion(copy.streakBreaks[pageIndex], data.streakBreaks[pageIndex]),
    };
  }

  const pageCount = Math.max(data.history.length, copy.history.length);
  return {
    profile: repairProfile(data.profile, copy.profile),
    badges: { ...copy.badges, ...data.badges },
    ...joinPages(Array.from({ length: pageCount }, (_, pageIndex) => repairPage(pageIndex))),
  };
}
