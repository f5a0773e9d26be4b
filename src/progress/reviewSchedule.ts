import { fsrs, Rating, type FSRSState, type Grade } from 'ts-fsrs';

import { countDaysBetween, type LocalDate } from '@/calendar/localDate';
import type { RhythmId } from '@/ecg/rhythmIds';

/** A rhythm's latest study day. FSRS takes it as one review, whose grade later answers can change. */
interface ReviewCard {
  readonly firstDate: LocalDate;
  readonly date: LocalDate;
  /** The state before `date`; null on `firstDate`. */
  readonly priorState: FSRSState | null;
  /** From the previous study day to `date`. */
  readonly elapsedDays: number;
  /** The answers on `date` that set its grade, and how many of them were correct. */
  gradedCount: number;
  correctCount: number;
}

/** Has a card for each rhythm that the learner has met, which means answered. */
export type ReviewCards = Partial<Record<RhythmId, ReviewCard>>;

/** Later answers of a day follow too many explanations to measure memory. */
const MAX_GRADED_COUNT = 3;
const MAX_INTERVAL_DAYS = 60;
/** Travel westward can repeat the previous date. An earlier one means that the clock was wrong. */
const MIN_ELAPSED_DAYS = -1;

const scheduler = fsrs({
  maximum_interval: MAX_INTERVAL_DAYS,
  enable_fuzz: false,
  enable_short_term: false,
});

function getGrade({ correctCount, gradedCount }: ReviewCard): Grade {
  if (correctCount === gradedCount) return Rating.Good;
  return correctCount > gradedCount / 2 ? Rating.Hard : Rating.Again;
}

// `next` would count UTC days, so the elapsed study days go to `next_state`.
function getMemoryState(card: ReviewCard): FSRSState {
  return scheduler.next_state(card.priorState, card.elapsedDays, getGrade(card));
}

/** Mutates `cards`, or the card in it. */
export function tallyReview(
  cards: ReviewCards,
  rhythmId: RhythmId,
  date: LocalDate,
  isCorrect: boolean,
): void {
  const card = cards[rhythmId];
  const elapsedDays = card && card.date !== date ? countDaysBetween(card.date, date) : 0;
  if (card && (elapsedDays === 0 || elapsedDays === MIN_ELAPSED_DAYS)) {
    // A wrong first answer settles the grade.
    if (card.gradedCount === MAX_GRADED_COUNT || card.correctCount === 0) return;
    card.gradedCount += 1;
    if (isCorrect) card.correctCount += 1;
    return;
  }
  cards[rhythmId] = {
    firstDate: card?.firstDate ?? date,
    date,
    priorState: card ? getMemoryState(card) : null,
    elapsedDays: Math.max(elapsedDays, 0),
    gradedCount: 1,
    correctCount: Number(isCorrect),
  };
}

export function isLapsed(card: ReviewCard): boolean {
  return getGrade(card) === Rating.Again;
}

/** Returns 0 if `card` is due or overdue. */
export function countDaysUntilDue(card: ReviewCard, today: LocalDate): number {
  const elapsedDays = countDaysBetween(card.date, today);
  if (elapsedDays < MIN_ELAPSED_DAYS) return 0;
  const intervalDays = scheduler.next_interval(getMemoryState(card).stability, card.elapsedDays);
  return Math.max(intervalDays - elapsedDays, 0);
}

/** FSRS's estimate, from 0 to 1, that the rhythm would be recalled on `today`. */
export function getRetrievability(card: ReviewCard, today: LocalDate): number {
  const elapsedDays = Math.max(countDaysBetween(card.date, today), 0);
  return scheduler.forgetting_curve(elapsedDays, getMemoryState(card).stability);
}
