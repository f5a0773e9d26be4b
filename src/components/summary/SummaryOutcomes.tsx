import type { ReactElement } from 'react';

import { PointList } from '@/components/controls/PointList';
import { describeDrillProgress } from '@/components/learn/describeStageStep';
import { usePathRecord } from '@/components/learn/usePathRecord';
import { DUE_REVIEW_TEXT } from '@/constants/dueReviewText';
import { LEARN_TEXT } from '@/constants/learnText';
import { MODE_ICONS } from '@/constants/modeText';
import { formatRecentScore } from '@/constants/progressText';
import { RATE_TEXT } from '@/constants/rateText';
import { SUMMARY_TEXT } from '@/constants/summaryText';
import { getRhythm } from '@/ecg/rhythmCatalog';
import { getBasicsStage, isBasicsDrill } from '@/progress/guidedPath';
import { listWeakRhythms } from '@/progress/rhythmStats';
import { countDaysUntilReview, listDueRhythms } from '@/progress/todaysReview';
import { RATE_METHODS } from '@/quiz/question';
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

/** How far a Rate Drill has taken Basics. */
export function BasicsOutcome({ session }: OutcomeProps): ReactElement | null {
  const record = usePathRecord();
  if (!isBasicsDrill(session, record)) return null;
  const { isComplete, readCount, lessonIds } = getBasicsStage(record);
  const { completion, progressHeading, formatLessonCount } = LEARN_TEXT.basics;
  const drillLines = RATE_METHODS.map(
    (method) =>
      `${RATE_TEXT.methods[method].name}: ${describeDrillProgress(record.progress.correctRateCounts[method])}`,
  );
  const body = [formatLessonCount(readCount, lessonIds.length), ...drillLines].join('\n');
  const point = isComplete
    ? completion
    : ({ icon: 'star-outline', heading: progressHeading, body } as const);
  return <PointList points={[point]} />;
}
