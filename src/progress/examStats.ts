import type { LocalDate } from '@/calendar/localDate';
import { gradeExam, isLethalMiss } from '@/quiz/examResults';
import type { ExamId } from '@/quiz/exams';
import { getPercent } from '@/quiz/score';
import type { Session } from '@/quiz/session';
import { getExamRules } from '@/quiz/sessionConfig';

export interface ExamSitting {
  readonly date: LocalDate;
  readonly percent: number;
  readonly passPercent: number;
  readonly isPassed: boolean;
}

interface ExamStat {
  /** Oldest first. */
  readonly recentSittings: readonly ExamSitting[];
  readonly lastPercent: number;
  readonly bestPercent: number;
  /** The best of the sittings with no lethal miss; 0 if there is none. */
  readonly bestSafePercent: number;
}

/** Has no entry for an exam that was never sat. */
export type ExamStats = Readonly<Partial<Record<ExamId, ExamStat>>>;

const MAX_SITTING_COUNT = 12;

export function addExamResult(stats: ExamStats, { config, attempts }: Session): ExamStats {
  const date = attempts.at(-1)?.date;
  if (date === undefined) return stats;
  const rules = getExamRules(config);
  const { examId, passPercent } = rules;
  const { score, isPassed } = gradeExam(attempts, rules);
  const { bestPercent = 0, bestSafePercent = 0, recentSittings = [] } = stats[examId] ?? {};
  const lastPercent = getPercent(score);
  const sitting = { date, percent: lastPercent, passPercent, isPassed };
  const isSafeBest = lastPercent > bestSafePercent && !attempts.some(isLethalMiss);
  return {
    ...stats,
    [examId]: {
      recentSittings: [...recentSittings, sitting].slice(-MAX_SITTING_COUNT),
      lastPercent,
      bestPercent: Math.max(bestPercent, lastPercent),
      bestSafePercent: isSafeBest ? lastPercent : bestSafePercent,
    },
  };
}
