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

/** Every session that counts in progress, open or ended, newest first. */
export function listCountedSessions(history: History): Session[] {
  return history
    .flat()
    .filter(({ attempts }) => attempts.length > 0)
    .reverse();
}
