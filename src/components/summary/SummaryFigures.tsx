import type { ReactElement } from 'react';

import { HeroFigures } from '@/components/controls/HeroFigures';
import { formatSeconds } from '@/constants/sessionText';
import { SUMMARY_TEXT } from '@/constants/summaryText';
import { getAverageAnswerMs, getScore } from '@/quiz/score';
import type { Session } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';

interface SummaryFiguresProps {
  readonly session: Session;
}

export function SummaryFigures({ session }: SummaryFiguresProps): ReactElement {
  const speedBest = useAppStore((state) => state.progress.bestScores.speed);
  const isSpeedBest = useAppStore((state) => state.progress.speedBestSessionId === session.id);
  const { correctCount, attemptCount, percent } = getScore(session.attempts);
  if (session.mode === 'speed') {
    return (
      <HeroFigures
        figures={[
          { value: String(correctCount), label: SUMMARY_TEXT.correct },
          { value: String(attemptCount), label: SUMMARY_TEXT.attempted },
          {
            value: String(speedBest),
            label: isSpeedBest ? SUMMARY_TEXT.newBest : SUMMARY_TEXT.best,
          },
        ]}
      />
    );
  }
  const averageMs = getAverageAnswerMs(session.attempts);
  return (
    <HeroFigures
      figures={[
        { value: `${correctCount}/${attemptCount}`, label: SUMMARY_TEXT.correct },
        session.mode === 'rate' && averageMs !== null
          ? { value: formatSeconds(averageMs), label: SUMMARY_TEXT.averageTime }
          : { value: `${percent}%`, label: SUMMARY_TEXT.score },
      ]}
    />
  );
}
