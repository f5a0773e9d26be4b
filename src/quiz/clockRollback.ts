import type { Session } from './session';

/** Saves how far the clock has reached, so that a later launch can tell that it was set back. */
export function checkpointSession(session: Session, nowMs: number): Session {
  const isNeeded = session.deadlineAtMs !== null && nowMs > getLatestTimeMs(session);
  return isNeeded ? { ...session, checkpointAtMs: nowMs } : session;
}

function getLatestTimeMs({ questionShownAtMs, checkpointAtMs }: Session): number {
  return Math.max(questionShownAtMs, checkpointAtMs);
}

/**
 * Moves the times of an open session back with the clock, so that it keeps the time that it had left.
 * `observedRollbackMs` is 0 if the clock was set back while the app was closed.
 */
export function followClockRollback(
  session: Session,
  nowMs: number,
  observedRollbackMs: number,
): Session {
  const rollbackMs = Math.max(observedRollbackMs, getLatestTimeMs(session) - nowMs);
  if (rollbackMs === 0) return session;
  const { startedAtMs, deadlineAtMs, questionShownAtMs, lockedUntilMs } = session;
  return {
    ...session,
    startedAtMs: startedAtMs - rollbackMs,
    deadlineAtMs: deadlineAtMs === null ? null : deadlineAtMs - rollbackMs,
    questionShownAtMs: questionShownAtMs - rollbackMs,
    lockedUntilMs: lockedUntilMs === 0 ? 0 : lockedUntilMs - rollbackMs,
    checkpointAtMs: nowMs,
  };
}
