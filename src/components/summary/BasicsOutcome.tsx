import type { ReactElement } from 'react';

import { PointList } from '@/components/controls/PointList';
import { describeDrillProgress } from '@/components/learn/describeStageStep';
import { usePathRecord } from '@/components/learn/usePathRecord';
import { LEARN_TEXT } from '@/constants/learnText';
import { RATE_TEXT } from '@/constants/rateText';
import { getBasicsStage, isBasicsDrill } from '@/progress/guidedPath';
import { RATE_METHODS } from '@/quiz/question';
import type { Session } from '@/quiz/session';

interface BasicsOutcomeProps {
  readonly session: Session;
}

/** How far a Rate Drill has taken Basics. */
export function BasicsOutcome({ session }: BasicsOutcomeProps): ReactElement | null {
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
