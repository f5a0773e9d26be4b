import type { LocalDate } from '@/calendar/localDate';
import { MODES } from '@/quiz/modes';
import type { Session } from '@/quiz/session';

export type HistoryPage = readonly Session[];

/** Every kept session, oldest first. A change copies one page, and one page is saved. */
export type History = readonly HistoryPage[];

/** A page takes no new session once its sessions and their questions add up to this many rows. */
const PAGE_ROW_LIMIT = 250;

function countRows(page: HistoryPage): number {
  return page.reduce(
    (rowCount, session) => rowCount + 1 + session.attempts.length + session.pendingQuestions.length,
    0,
  );
}

/** Searches from the newest page, where the session being played is. */
export function findPageIndex(history: History, sessionId: string): number {
  return history.findLastIndex((page) => page.some(({ id }) => id === sessionId));
}

function updatePage(
  history: History,
  sessionId: string,
  update: (page: HistoryPage) => HistoryPage,
): History {
  const pageIndex = findPageIndex(history, sessionId);
  const page = history[pageIndex];
  if (!page) return history;
  const pages = history.slice();
  pages[pageIndex] = update(page);
  return pages;
}

export function findSession(history: History, sessionId: string): Session | undefined {
  return history[findPageIndex(history, sessionId)]?.find(({ id }) => id === sessionId);
}

export function appendSession(history: History, session: Session): History {
  const lastPage = history.at(-1);
  if (!lastPage || countRows(lastPage) >= PAGE_ROW_LIMIT) return [...history, [session]];
  return [...history.slice(0, -1), [...lastPage, session]];
}

export function replaceSession(history: History, session: Session): History {
  return updatePage(history, session.id, (page) =>
    page.map((existing) => (existing.id === session.id ? session : existing)),
  );
}

/** An emptied page stays, so that later pages keep their indexes. */
export function removeSession(history: History, sessionId: string): History {
  return updatePage(history, sessionId, (page) => page.filter(({ id }) => id !== sessionId));
}

/** One session, or the single retries of one date, newest first. */
export type SessionGroup = [Session, ...Session[]];

/** Returns undefined unless `session` is a completed retry of one miss. */
function getSingleRetryDate({ mode, state, attempts }: Session): LocalDate | undefined {
  const isSingleRetry =
    attempts.length === 1 && state === 'completed' && MODES[mode].picker === 'misses';
  return isSingleRetry ? attempts[0]?.date : undefined;
}

/** Every session that counts in progress, open or ended, newest first. */
export function listSessionGroups(history: History): SessionGroup[] {
  const groups: SessionGroup[] = [];
  const retriesByDate = new Map<LocalDate, SessionGroup>();
  for (const session of history.flat().reverse()) {
    const retryDate = getSingleRetryDate(session);
    const retries = retryDate && retriesByDate.get(retryDate);
    if (retries) {
      retries.push(session);
    } else if (session.attempts.length > 0) {
      const group: SessionGroup = [session];
      groups.push(group);
      if (retryDate) retriesByDate.set(retryDate, group);
    }
  }
  return groups;
}
