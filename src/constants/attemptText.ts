import { formatDisorders } from '@/abg/advanced/caseReading';
import { GAS_OUTCOMES, getOutcomeId } from '@/abg/gasOutcomes';
import { formatOutcome } from '@/abg/gasWording';
import type { IntervalUnit } from '@/ecg/formatInterval';
import { INTERVAL_NAMES } from '@/ecg/intervals/beatIntervals';
import { getRhythm } from '@/ecg/rhythmCatalog';
import { listStepResults } from '@/quiz/gasSteps';
import type { Attempt, GasAttempt } from '@/quiz/question';

import { ABG_TEXT } from './abgText';
import { INTERVAL_TEXT } from './intervalText';
import { MONITOR_TEXT } from './monitorText';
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

const LEFT_BLANK = 'Left blank in a Mock Exam';

function formatStepVerdict(attempt: GasAttempt): string {
  const results = listStepResults(attempt);
  const wrongCount = results.filter(({ isCorrect }) => !isCorrect).length;
  return ABG_TEXT.formatVerdict(wrongCount, results.length);
}

/** The outcome chosen, if it was wrong, or else the steps that were. */
function describeGasError(attempt: GasAttempt): string {
  const wrongIds = listStepResults(attempt).flatMap(({ stepId, isCorrect }) =>
    isCorrect ? [] : stepId,
  );
  const chosen = GAS_OUTCOMES.find((item) => getOutcomeId(item) === attempt.stepChoices.outcome);
  return chosen && wrongIds.includes('outcome')
    ? ABG_TEXT.formatWrongChoice(formatOutcome(chosen))
    : ABG_TEXT.formatWrongSteps(wrongIds);
}

export function describeAttempt(attempt: Attempt, unit: IntervalUnit): AttemptWording {
  const pronoun = attempt.missState === 'resolved' ? 'You first' : 'You';
  switch (attempt.kind) {
    case 'strip': {
      const { stripKey, chosen, watch } = attempt;
      const watchLine = watch ? `\n${MONITOR_TEXT.describeWatch(stripKey.rhythmId, watch)}` : '';
      return {
        subject: getRhythm(stripKey.rhythmId).name,
        verdict: formatStripVerdict(stripKey, chosen) + watchLine,
        miss: chosen ? `${pronoun} chose ${getRhythm(chosen).nameInSentence}` : LEFT_BLANK,
      };
    }
    case 'rate':
      return {
        subject: getRhythm(attempt.stripKey.rhythmId).name,
        verdict: RATE_TEXT.formatVerdict(attempt.isCorrect, attempt.enteredBpm),
        miss: `${pronoun} gave its rate as ${attempt.enteredBpm} bpm`,
      };
    case 'interval': {
      const answer = INTERVAL_TEXT.describeAnswer(attempt, unit);
      return {
        subject: `${INTERVAL_NAMES[attempt.intervalId]} · ${getRhythm(attempt.stripKey.rhythmId).name}`,
        verdict: INTERVAL_TEXT.formatVerdict(attempt, unit),
        miss: answer === null ? LEFT_BLANK : `${pronoun} ${answer}`,
      };
    }
    case 'abg':
      return {
        subject: formatOutcome(attempt.abgCase),
        verdict: formatStepVerdict(attempt),
        miss: `${pronoun} ${describeGasError(attempt)}`,
      };
    case 'quickAbg':
      return {
        subject: formatOutcome(attempt.abgCase),
        verdict: attempt.isCorrect
          ? SESSION_TEXT.correct
          : `${SESSION_TEXT.incorrect}. You ${describeGasError(attempt)}`,
        miss: `${pronoun} ${describeGasError(attempt)}`,
      };
    case 'advancedAbg':
      return {
        subject: formatDisorders(attempt.advancedCase),
        verdict: formatStepVerdict(attempt),
        miss: `${pronoun} ${describeGasError(attempt)}`,
      };
  }
}
