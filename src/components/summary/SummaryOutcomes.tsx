import type { ReactElement } from 'react';

import { PointList } from '@/components/controls/PointList';
import { DUE_REVIEW_TEXT } from '@/constants/dueReviewText';
import { MODE_ICONS } from '@/constants/modeText';
import { formatRecentScore } from '@/constants/progressText';
import { SUMMARY_TEXT } from '@/constants/summaryText';
import { getRhythm } from '@/ecg/rhythmCatalog';
import { listWeakRhythms } from '@/progress/rhythmStats';
import { countDaysUntilReview, listDueRhythms } from '@/progress/todaysReview';
import type { Session } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';

import { DailyDonePanel } from './DailyDonePanel';

interface OutcomeProps {
  readonly session: Session;
}

/** When the next set comes, if `session` completed today's. */
export function DailyOutcome({ session }: OutcomeProps): ReactElement | null {
  const today = useAppStore((state) => state.today);
  const isDoneToday = session.dailyDate === today && session.state === 'completed';
  return isDoneToday ? <DailyDonePanel /> : null;
}

/** When the next review is, and what is still due. */
export function ReviewOutcome(): ReactElement | null {
  const daysUntilReview = useAppStore(countDaysUntilReview);
  const dueCount = useAppStore((state) => listDueRhythms(state).length);
  if (daysUntilReview === null) return null;
  const heading = DUE_REVIEW_TEXT.formatNextReview(daysUntilReview);
  const body = DUE_REVIEW_TEXT.formatRemainder(dueCount);
  return <PointList points={[{ icon: MODE_ICONS.dueReview, heading, body }]} />;
}

/** Names the rhythms that are still weak, or says that all have recovered. */
export function WeakOutcome({ session }: OutcomeProps): ReactElement {
  const stats = useAppStore(({ progress }) => progress.rhythmStats);
  const weakIds = listWeakRhythms(stats, session.config.questionPool);
  if (weakIds.length === 0) {
    return <PointList points={[{ icon: 'checkmark-done', ...SUMMARY_TEXT.recovered }]} />;
  }
  const scoreLines = weakIds.map((id) => `${getRhythm(id).name}: ${formatRecentScore(stats[id])}.`);
  const body = [...scoreLines, SUMMARY_TEXT.weakRule].join('\n');
  return <PointList points={[{ icon: MODE_ICONS.weak, heading: SUMMARY_TEXT.stillWeak, body }]} />;
}
