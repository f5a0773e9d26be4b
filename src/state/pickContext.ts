import { getGasWeight } from '@/progress/gasStats';
import type { Progress } from '@/progress/progress';
import { getSelectionWeight, listWeakRhythms } from '@/progress/rhythmStats';
import type { ReviewPlan } from '@/progress/todaysReview';
import type { PickContext } from '@/quiz/pickQuestions';
import type { PendingQuestion } from '@/quiz/question';
import { createRandom } from '@/random/mulberry32';

import type { QuestionSource } from './appDependencies';

/** Takes one seed from `questionSource`. */
export function createPickContext(
  questionSource: QuestionSource,
  { rhythmStats, gasStats }: Progress,
  missQuestions: readonly PendingQuestion[] = [],
  reviewPlan?: ReviewPlan,
): PickContext {
  return {
    random: createRandom(questionSource.createSeed()),
    createAbgCase: questionSource.createAbgCase,
    getGasWeight: (outcomeId) => getGasWeight(gasStats, outcomeId),
    getWeight: (rhythmId) => getSelectionWeight(rhythmStats[rhythmId]),
    isMastered: (rhythmId) => rhythmStats[rhythmId].isMastered,
    weakRhythmIds: listWeakRhythms(rhythmStats),
    missQuestions,
    reviewRhythmIds: reviewPlan ? [...reviewPlan.newIds, ...reviewPlan.dueIds] : [],
  };
}
