import { isLethalMiss } from '@/quiz/examResults';
import type { ExamId } from '@/quiz/exams';
import { getPercent, getScore } from '@/quiz/score';
import type { Session } from '@/quiz/session';
import { getExamRules } from '@/quiz/sessionConfig';

interface ExamStat {
  readonly lastPercent: number;
  readonly bestPercent: number;
  /** The best of the sittings with no lethal miss; 0 if there is none. */
  readonly bestSafePercent: number;
}

/** Has no entry for an exam that was never sat. */
export type ExamStats = Readonly<Partial<Record<ExamId, ExamStat>>>;

export function addExamResult(stats: ExamStats, { config, attempts }: Session): ExamStats {
  const { examId } = getExamRules(config);
  const { bestPercent = 0, bestSafePercent = 0 } = stats[examId] ?? {};
  const lastPercent = getPercent(getScore(attempts));
  const isSafeBest = lastPercent > bestSafePercent && !attempts.some(isLethalMiss);
  return {
    ...stats,
    [examId]: {
      lastPercent,
      bestPercent: Math.max(bestPercent, lastPercent),
      bestSafePercent: isSafeBest ? lastPercent : bestSafePercent,
    },
  };
}
