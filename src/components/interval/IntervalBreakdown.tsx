import type { ReactElement } from 'react';

import { ScorePanel, type ScoreRow } from '@/components/progress/ScorePanel';
import { INTERVAL_TEXT } from '@/constants/intervalText';
import type { IntervalUnit } from '@/ecg/formatInterval';
import { INTERVAL_IDS, INTERVAL_NAMES } from '@/ecg/intervals/beatIntervals';
import {
  addIntervalResult,
  EMPTY_INTERVAL_STATS,
  getBiasMs,
  type IntervalStats,
} from '@/progress/intervalStats';
import { isIntervalAttempt } from '@/quiz/question';
import type { Session } from '@/quiz/session';
import { useIntervalUnit } from '@/state/useIntervalUnit';

/** The score for each interval, and whether the learner measures it long or short. */
export function listIntervalScores(stats: IntervalStats, unit: IntervalUnit): ScoreRow[] {
  return INTERVAL_IDS.map((intervalId) => {
    const biasMs = getBiasMs(stats[intervalId]);
    const note = biasMs === null ? undefined : INTERVAL_TEXT.formatBias(intervalId, biasMs, unit);
    return { ...stats[intervalId], name: INTERVAL_NAMES[intervalId], note };
  });
}

/** Renders nothing for a session that asked no interval. */
export function IntervalBreakdown({ session }: { readonly session: Session }): ReactElement | null {
  const unit = useIntervalUnit();
  const attempts = session.attempts.filter(isIntervalAttempt);
  if (attempts.length === 0) return null;
  const stats = attempts.reduce(addIntervalResult, EMPTY_INTERVAL_STATS);
  return <ScorePanel title={INTERVAL_TEXT.byInterval} scores={listIntervalScores(stats, unit)} />;
}
