import { addDays, countDaysBetween, type LocalDate } from '@/calendar/localDate';
import { CORE_RHYTHM_IDS, RHYTHM_IDS, type RhythmId } from '@/ecg/rhythmIds';
import { EXAMS, type ExamId } from '@/quiz/exams';

import type { LearnerRecord } from './badges';
import type { PlannedExam, Profile } from './profile';

export interface ExamPlan extends PlannedExam {
  /** 0 on the day of the exam. */
  readonly daysLeft: number;
  readonly unmetCount: number;
  readonly newCountPerDay: number;
  /** What remains of today's share of the unmet rhythms. */
  readonly newIds: readonly RhythmId[];
  /** From today on, in order. */
  readonly mockDates: readonly LocalDate[];
}

const TEACHING_ORDER = [...new Set([...CORE_RHYTHM_IDS, ...RHYTHM_IDS])];
const MOCK_DAYS_BEFORE_EXAM = [56, 42, 28, 21, 14, 7, 3, 1];
const REVISION_DAY_COUNT = 3;

export function getChosenExamId({ plannedExam, examId }: Profile): ExamId {
  return plannedExam?.examId ?? examId;
}

/** New rhythms leave the last days for revision, or the last half if that is less. */
function getNewCountPerDay(unmetCount: number, daysLeft: number): number {
  if (daysLeft === 0) return 0;
  return Math.ceil(unmetCount / Math.max(daysLeft - REVISION_DAY_COUNT, Math.ceil(daysLeft / 2)));
}

/** The days left when the last of `unmetCount` rhythms is met, if the learner keeps to the plan. */
function getDaysLeftWhenAllMet(unmetCount: number, daysLeft: number): number {
  const remainingCount = unmetCount - getNewCountPerDay(unmetCount, daysLeft);
  if (remainingCount === 0 || daysLeft === 0) return daysLeft;
  return getDaysLeftWhenAllMet(remainingCount, daysLeft - 1);
}

/** A Mock Exam that was due before `firstDate`, and was not sat, moves to `firstDate`. */
function listMockDates(
  examDate: LocalDate,
  firstDate: LocalDate,
  lastSittingDate: LocalDate | undefined,
): LocalDate[] {
  const dates = MOCK_DAYS_BEFORE_EXAM.map((dayCount) => addDays(examDate, -dayCount))
    .filter((date) => lastSittingDate === undefined || date > lastSittingDate)
    .map((date) => (date < firstDate ? firstDate : date));
  return [...new Set(dates)].filter((date) => date < examDate);
}

/** Derived afresh each day, so a missed day is spread over the rest. Null with no coming exam. */
export function getExamPlan({ progress, profile, today }: LearnerRecord): ExamPlan | null {
  if (!profile.plannedExam || profile.plannedExam.date < today) return null;
  const { examId, date } = profile.plannedExam;
  const { reviewCards, examStats } = progress;
  const daysLeft = countDaysBetween(today, date);
  const rhythmIds = TEACHING_ORDER.filter((id) => EXAMS[examId].questionPool.includes(id));
  const unmetIds = rhythmIds.filter((id) => !reviewCards[id]);
  const metTodayCount = rhythmIds.filter((id) => reviewCards[id]?.firstDate === today).length;
  const dayStartUnmetCount = unmetIds.length + metTodayCount;
  const newCountPerDay = getNewCountPerDay(dayStartUnmetCount, daysLeft);
  const newIds = unmetIds.slice(0, Math.max(newCountPerDay - metTodayCount, 0));
  const laterCount = unmetIds.length - newIds.length;
  const allMetDate =
    laterCount === 0 || daysLeft === 0
      ? today
      : addDays(date, -getDaysLeftWhenAllMet(laterCount, daysLeft - 1));
  return {
    examId,
    date,
    daysLeft,
    unmetCount: unmetIds.length,
    newCountPerDay,
    newIds,
    mockDates: listMockDates(date, allMetDate, examStats[examId]?.recentSittings.at(-1)?.date),
  };
}
