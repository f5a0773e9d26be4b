import { formatOutcome } from '@/abg/gasWording';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { Attempt } from '@/quiz/question';

import { RATE_TEXT } from './rateText';
import { formatStripVerdict, SESSION_TEXT } from './sessionText';

/** An attempt as a row of a list. */
interface AttemptWording {
  /** What the question turned out to be. */
  readonly subject: string;
  readonly verdict: string;
  /** The wrong answer, as Review Misses states it. */
  readonly miss: string;
}

export function describeAttempt(attempt: Attempt): AttemptWording {
  const pronoun = attempt.missState === 'resolved' ? 'You first' : 'You';
  switch (attempt.kind) {
    case 'strip': {
      const { stripKey, chosen } = attempt;
      return {
        subject: getRhythm(stripKey.rhythmId).name,
        verdict: formatStripVerdict(stripKey.rhythmId, chosen),
        miss: chosen
          ? `${pronoun} chose ${getRhythm(chosen).nameInSentence}`
          : 'Left blank in a Mock Exam',
      };
    }
    case 'rate':
      return {
        subject: getRhythm(attempt.stripKey.rhythmId).name,
        verdict: RATE_TEXT.formatVerdict(attempt.isCorrect, attempt.enteredBpm),
        miss: `${pronoun} gave its rate as ${attempt.enteredBpm} bpm`,
      };
    case 'abg':
      return {
        subject: formatOutcome(attempt.abgCase),
        verdict: attempt.isCorrect ? SESSION_TEXT.correct : SESSION_TEXT.incorrect,
        miss: `${pronoun} misread this blood gas`,
      };
  }
}
