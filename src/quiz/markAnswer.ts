import { generateStrip } from '@/ecg/generateStrip';

import { createGasSteps } from './gasSteps';
import { areStepsCorrect } from './gatedSteps';
import { isMeasurementCorrect } from './intervalMarking';
import type { Answer, MarkedAnswer, PendingQuestion } from './question';
import { isRateCorrect } from './rateMarking';

/** A null `answer` is a blank. Returns null if `question` cannot take `answer`. */
export function markAnswer(
  { reviewedMiss, ...question }: PendingQuestion,
  answer: Answer | null,
): MarkedAnswer | null {
  switch (question.kind) {
    case 'strip': {
      if (answer && answer.kind !== 'strip') return null;
      const chosen = answer?.chosen ?? null;
      return { ...question, chosen, isCorrect: chosen === question.stripKey.rhythmId };
    }
    case 'rate': {
      if (answer?.kind !== 'rate') return null;
      const strip = generateStrip(question.stripKey);
      const isCorrect = isRateCorrect(strip, question.method, answer.enteredBpm);
      return { ...question, ...answer, isCorrect };
    }
    case 'interval': {
      if (answer && answer.kind !== 'interval') return null;
      const measurement = answer?.measurement ?? null;
      return { ...question, measurement, isCorrect: isMeasurementCorrect(question, measurement) };
    }
    case 'abg':
    case 'quickAbg':
    case 'advancedAbg': {
      if (answer?.kind !== question.kind) return null;
      const { stepChoices } = answer;
      const isCorrect = areStepsCorrect(createGasSteps(question), stepChoices);
      return { ...question, stepChoices, isCorrect };
    }
  }
}
