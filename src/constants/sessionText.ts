import { isBroaderAnswer } from '@/ecg/broaderAnswers';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { StripKey } from '@/ecg/strip';
import type { QuestionKind } from '@/quiz/question';
import type { Score } from '@/quiz/score';

export function formatSeconds(durationMs: number): string {
  return `${(durationMs / 1000).toFixed(1)} s`;
}

export const NEXT_QUESTION_LABELS: Readonly<Record<QuestionKind, string>> = {
  strip: 'Next strip',
  rate: 'Next strip',
  abg: 'Next case',
  quickAbg: 'Next case',
  advancedAbg: 'Next case',
};

export const SESSION_TEXT = {
  leave: 'Quit',
  learn: 'Learn',
  checkAnswer: 'Check answer',
  seeResults: 'See results',
  allGroups: 'All',
  groupFilter: 'Rhythm family',
  answers: 'Name the rhythm',
  nameAfterSteps: 'So which rhythm is it?',
  correct: 'Correct',
  incorrect: 'Wrong',
  close: 'Close',
  whyNot: 'Why not my answer?',
  lookAlike: 'Common look-alike',
  speedHint: 'One tap answers',
  formatAnswer: (rhythmName: string): string => `This is ${rhythmName}`,
  formatExampleCaption: (rhythmName: string): string => `${rhythmName} example`,
  formatContrast: (reason: string): string => `Now look at your strip. ${reason}`,
  formatCorrectCount: (correctCount: number): string => `${correctCount} correct`,
  formatPosition: (questionNumber: number, questionCount: number | null): string =>
    questionCount === null ? `#${questionNumber}` : `${questionNumber} / ${questionCount}`,
  formatClock: (totalS: number): string =>
    `${Math.floor(totalS / 60)}:${String(totalS % 60).padStart(2, '0')}`,
  formatTimeLeft: (clockText: string): string => `${clockText} left`,
  formatRollingScore: ({ correctCount, attemptCount }: Score, averageMs: number | null): string =>
    averageMs === null
      ? 'No answers yet'
      : `${correctCount} of ${attemptCount} right · avg ${formatSeconds(averageMs)}`,
} as const;

export function formatStripVerdict(stripKey: StripKey, chosenId: RhythmId | null): string {
  if (chosenId === null) return 'Not answered';
  if (chosenId === stripKey.rhythmId) return SESSION_TEXT.correct;
  const verdict = isBroaderAnswer(stripKey, chosenId) ? SESSION_TEXT.close : SESSION_TEXT.incorrect;
  return `${verdict}. You chose ${getRhythm(chosenId).nameInSentence}`;
}
