import { useEffect, useState } from 'react';

import { generateStrip } from '@/ecg/generateStrip';
import { getStripId, type Strip, type StripKey } from '@/ecg/strip';
import { getStripKey } from '@/quiz/question';
import { getQuestion, type Session } from '@/quiz/session';

import { getDisplayedIndex } from './getDisplayedIndex';

/** After the displayed strip has been painted, and before the learner starts to drag it. */
const PREPARE_DELAY_MS = 100;

/** Returns a generateStrip that retains the two strips used most recently. */
function createStripCache(): (key: StripKey) => Strip {
  let recentStrips: Strip[] = [];
  return (key) => {
    const strip =
      recentStrips.find((cached) => getStripId(cached) === getStripId(key)) ?? generateStrip(key);
    recentStrips = [strip, ...recentStrips.filter((cached) => cached !== strip)].slice(0, 2);
    return strip;
  };
}

function findStripKey(session: Session, questionIndex: number): StripKey | null {
  const question = getQuestion(session, questionIndex);
  return question ? getStripKey(question) : null;
}

/** The displayed question's strip. The next one is generated while the learner reads this one. */
export function useQuestionStrip(session: Session): Strip {
  const [getStrip] = useState(createStripCache);
  const questionIndex = getDisplayedIndex(session);
  const stripKey = findStripKey(session, questionIndex);
  const nextKey = findStripKey(session, questionIndex + 1);

  useEffect(() => {
    if (!nextKey) return;
    const timeoutId = setTimeout(() => getStrip(nextKey), PREPARE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [getStrip, nextKey]);

  if (!stripKey) {
    throw new RangeError(`Session ${session.id} has no strip at questionIndex ${questionIndex}`);
  }
  return getStrip(stripKey);
}
