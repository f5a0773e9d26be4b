import { addDays, countDaysBetween, type LocalDate } from '@/calendar/localDate';
import { CORE_RHYTHM_IDS, RHYTHM_IDS, type RhythmId } from '@/ecg/rhythmIds';
import { EXAMS, type ExamId } from '@/quiz/exams';

import type { LearnerRecord } from './badges';
import type { PlannedExam } from './profile';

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
const HEAVY_NEW_COUNT = 6;

function findComingExam({ profile: { plannedExam }, today }: LearnerRecord): PlannedExam | null {
  return plannedExam && plannedExam.date >= today ? plannedExam : null;
}

export function getChosenExamId(record: LearnerRecord): ExamId {
  return findComingExam(record)?.examId ?? record.profile.examId;
}

/** New rhythms leave the last days for revision. A heavy load can take up to half the days left. */
function getNewCountPerDay(unmetCount: number, daysLeft: number): number {
  if (daysLeft === 0) return 0;
  const evenCount = Math.ceil(unmetCount / Math.max(daysLeft - REVISION_DAY_COUNT, 1));
  const halfTimeCount = Math.ceil(unmetCount / Math.ceil(daysLeft / 2));
  return Math.min(evenCount, Math.max(halfTimeCount, HEAVY_NEW_COUNT));
}

/** The days left when the last of `unmetCount` rhythms is met, if the learner keeps to the plan. */
function getDaysLeftWhenAllMet(unmetCount: number, daysLeft: number): number {
  const remainingCount = unmetCount - getNewCountPerDay(unmetCount, daysLeft);
  if (remainingCount === 0 || daysLeft === 0) return daysLeft;
  return getDaysLeftWhenAllMet(remainingCount, daysLeft - 1);
}

/** An overdue Mock Exam moves to `firstDate`, unless the next one is on the following day. */
function listMockDates(
  examDate: LocalDate,
  firstDate: LocalDate,
  lastSittingDate: LocalDate | undefined,
): LocalDate[] {
  const dates = MOCK_DAYS_BEFORE_EXAM.map((dayCount) => addDays(examDate, -dayCount))
    .filter((date) => lastSittingDate === undefined || date > lastSittingDate)
    .map((date) => (date < firstDate ? firstDate : date));
  return [...new Set(dates)].filter((date) => date < examDate && !dates.includes(addDays(date, 1)));
}

/** Derived afresh each day, so a missed day is spread over the rest. Null with no coming exam. */
export function getExamPlan(record: LearnerRecord): ExamPlan | null {
  const exam = findComingExam(record);
  if (!exam) return null;
  const { examId, date } = exam;
  const { progress, today } = record;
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
    newCountPerDay: Math.min(newCountPerDay, unmetIds.length),
    newIds,
    mockDates: listMockDates(date, allMetDate, examStats[examId]?.recentSittings.at(-1)?.date),
  };
}
