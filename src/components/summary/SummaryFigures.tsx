import type { ReactElement } from 'react';

import { HeroFigures } from '@/components/controls/HeroFigures';
import { formatSeconds } from '@/constants/sessionText';
import { START_TEXT } from '@/constants/startText';
import { SUMMARY_TEXT } from '@/constants/summaryText';
import { canSetBest } from '@/progress/stripChoice';
import { getAverageAnswerMs, getPercent, getScore, type Score } from '@/quiz/score';
import type { Session } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';

interface SummaryFiguresProps {
  readonly session: Session;
}

function formatCorrectCount({ correctCount, attemptCount }: Score): string {
  return `${correctCount}/${attemptCount}`;
}

export function ScoreFigures({ session }: SummaryFiguresProps): ReactElement {
  const score = getScore(session.attempts);
  return (
    <HeroFigures
      figures={[
        { value: formatCorrectCount(score), label: SUMMARY_TEXT.correct },
        { value: `${getPercent(score)}%`, label: SUMMARY_TEXT.score },
      ]}
    />
  );
}

export function SpeedFigures({ session }: SummaryFiguresProps): ReactElement {
  const bestCount = useAppStore(({ progress }) => progress.bestScores.speed);
  const isBest = useAppStore(({ progress }) => progress.bestSessionIds.speed === session.id);
  const { correctCount, attemptCount } = getScore(session.attempts);
  const bestLabel = canSetBest(session) ? SUMMARY_TEXT.best : START_TEXT.coreBest;
  return (
    <HeroFigures
      figures={[
        { value: String(correctCount), label: SUMMARY_TEXT.correct },
        { value: String(attemptCount), label: SUMMARY_TEXT.attempted },
        { value: String(bestCount), label: isBest ? SUMMARY_TEXT.newBest : bestLabel },
      ]}
    />
  );
}

export function DrillFigures({ session }: SummaryFiguresProps): ReactElement {
  const averageMs = getAverageAnswerMs(session.attempts) ?? 0;
  return (
    <HeroFigures
      figures={[
        { value: formatCorrectCount(getScore(session.attempts)), label: SUMMARY_TEXT.correct },
        { value: formatSeconds(averageMs), label: SUMMARY_TEXT.averageTime },
      ]}
    />
  );
}
