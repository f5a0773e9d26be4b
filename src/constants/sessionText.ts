import { getRhythm } from '@/ecg/rhythmCatalog';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { QuestionKind } from '@/quiz/question';
import type { Score } from '@/quiz/score';
import { getOptionLabel, type GatedStep } from '@/steps/gatedStep';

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
  whyNot: 'Why not my answer?',
  lookAlike: 'Common look-alike',
  speedHint: 'One tap answers',
  formatStepRecap: (steps: readonly GatedStep[]): string =>
    steps.map((step) => `${step.title}: ${getOptionLabel(step, step.correctId)}.`).join(' '),
  formatAnswer: (rhythmName: string): string => `This is ${rhythmName}`,
  formatExampleCaption: (rhythmName: string): string =>
    `For comparison, an example of ${rhythmName}:`,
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

export function formatStripVerdict(correctId: RhythmId, chosenId: RhythmId | null): string {
  if (chosenId === null) return 'Not answered';
  if (chosenId === correctId) return SESSION_TEXT.correct;
  return `Wrong. You chose ${getRhythm(chosenId).nameInSentence}`;
}
