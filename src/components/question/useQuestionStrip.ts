import { useEffect, useState } from 'react';

import { generateStrip } from '@/ecg/generateStrip';
import type { Strip, StripKey } from '@/ecg/strip';
import { getQuestion, type Session } from '@/quiz/session';

import { getDisplayedIndex } from './getDisplayedIndex';

/** Returns a generateStrip that retains the two strips used most recently. */
function createStripCache(): (key: StripKey) => Strip {
  let recentStrips: Strip[] = [];
  return ({ rhythmId, seed, durationS }) => {
    const strip =
      recentStrips.find(
        (cached) =>
          cached.seed === seed && cached.rhythmId === rhythmId && cached.durationS === durationS,
      ) ?? generateStrip(rhythmId, seed, durationS);
    recentStrips = [strip, ...recentStrips.filter((cached) => cached !== strip)].slice(0, 2);
    return strip;
  };
}

/** The displayed question's strip. The next one is generated while the learner reads this one. */
export function useQuestionStrip(session: Session): Strip {
  const [getStrip] = useState(createStripCache);
  const questionIndex = getDisplayedIndex(session);
  const question = getQuestion(session, questionIndex);
  const nextQuestion = getQuestion(session, questionIndex + 1);

  useEffect(() => {
    if (!nextQuestion || nextQuestion.kind === 'abg') return;
    const timeoutId = setTimeout(() => getStrip(nextQuestion));
    return () => clearTimeout(timeoutId);
  }, [getStrip, nextQuestion]);

  if (!question || question.kind === 'abg') {
    throw new RangeError(`Session ${session.id} has no strip at questionIndex ${questionIndex}`);
  }
  return getStrip(question);
}
