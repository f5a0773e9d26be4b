import type { RhythmId } from '@/ecg/rhythmIds';
import { listRhythmIds } from '@/quiz/question';
import type { StoreDriver } from '@test/standIns/storeDriver';

/** Gives `rhythmId` one answer for each of `results`, and answers no other rhythm. */
export function nameRhythm(driver: StoreDriver, rhythmId: RhythmId, results: readonly boolean[]) {
  const questionPool = [rhythmId, rhythmId === 'svt' ? 'pvc' : 'svt'] as const;
  for (const isCorrect of results) {
    let sessionId;
    do {
      sessionId = driver.startSession({ mode: 'rhythm', questionPool, questionLimit: 1 });
    } while (listRhythmIds(driver.getSession(sessionId).pendingQuestions)[0] !== rhythmId);
    driver.answerQuestions(sessionId, [isCorrect]);
  }
}
