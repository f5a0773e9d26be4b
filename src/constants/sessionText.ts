import { isBroaderAnswer } from '@/ecg/broaderAnswers';
import { INTERVAL_NAMES } from '@/ecg/intervals/beatIntervals';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { StripKey } from '@/ecg/strip';
import type { Question } from '@/quiz/question';
import type { Score } from '@/quiz/score';

export function formatSeconds(durationMs: number): string {
  return `${(durationMs / 1000).toFixed(1)} s`;
}

export function formatNextLabel(nextQuestion: Question): string {
  switch (nextQuestion.kind) {
    case 'strip':
    case 'rate':
      return 'Next strip';
    case 'interval': {
      const { intervalId } = nextQuestion;
      return intervalId === 'pr' ? 'Next strip' : `Measure the ${INTERVAL_NAMES[intervalId]}`;
    }
    case 'abg':
    case 'quickAbg':
    case 'advancedAbg':
      return 'Next case';
  }
}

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
  notAnswered: 'Not answered',
  keypad: 'Number pad',
  decimalPoint: 'Decimal point',
  deleteDigit: 'Delete digit',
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
  if (chosenId === null) return SESSION_TEXT.notAnswered;
  if (chosenId === stripKey.rhythmId) return SESSION_TEXT.correct;
  const verdict = isBroaderAnswer(stripKey, chosenId) ? SESSION_TEXT.close : SESSION_TEXT.incorrect;
  return `${verdict}. You chose ${getRhythm(chosenId).nameInSentence}`;
}
