import { useEffect, useState } from 'react';

import type { StripPair } from '@/components/strip/StripLayers';
import { generateStrip } from '@/ecg/generateStrip';
import type { Strip, StripKey } from '@/ecg/strip';
import { getQuestion, type Session } from '@/quiz/session';

import { getDisplayedIndex } from './getDisplayedIndex';

/** After the displayed strip has been painted, and before the learner starts to drag it. */
const PREPARE_DELAY_MS = 100;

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

/** The displayed question's strip. The next one is prepared while the learner reads this one. */
export function useQuestionStrips(session: Session): StripPair {
  const [getStrip] = useState(createStripCache);
  const [preparedStrip, setPreparedStrip] = useState<Strip>();
  const questionIndex = getDisplayedIndex(session);
  const question = getQuestion(session, questionIndex);
  const nextQuestion = getQuestion(session, questionIndex + 1);

  useEffect(() => {
    if (!nextQuestion || nextQuestion.kind === 'abg') return;
    const timeoutId = setTimeout(() => setPreparedStrip(getStrip(nextQuestion)), PREPARE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [getStrip, nextQuestion]);

  if (!question || question.kind === 'abg') {
    throw new RangeError(`Session ${session.id} has no strip at questionIndex ${questionIndex}`);
  }
  const strip = getStrip(question);
  return { strip, nextStrip: preparedStrip === strip ? undefined : preparedStrip };
}
