import { generateStrip } from '@/ecg/generateStrip';
import type { Strip, StripKey } from '@/ecg/strip';
import { getStripKey } from '@/quiz/question';
import { getQuestion, type Session } from '@/quiz/session';

import { getDisplayedIndex } from './getDisplayedIndex';
import { createStripCache, usePrefetch } from './stripCache';

export const getCachedStrip = createStripCache(generateStrip);

export function findStripKey(session: Session, questionIndex: number): StripKey | null {
  const question = getQuestion(session, questionIndex);
  return question ? getStripKey(question) : null;
}

/** The displayed question's strip. The next one is generated while the learner reads this one. */
export function useQuestionStrip(session: Session): Strip {
  const questionIndex = getDisplayedIndex(session);
  const stripKey = findStripKey(session, questionIndex);
  usePrefetch(getCachedStrip, findStripKey(session, questionIndex + 1));
  if (!stripKey) {
    throw new RangeError(`Session ${session.id} has no strip at questionIndex ${questionIndex}`);
  }
  return getCachedStrip(stripKey);
}
