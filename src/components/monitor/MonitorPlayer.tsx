import type { ReactElement } from 'react';

import { getDisplayedIndex } from '@/components/question/getDisplayedIndex';
import type { PlayerProps } from '@/components/question/playerProps';
import { QuizPlayer } from '@/components/question/QuizPlayer';
import { createStripCache, usePrefetch } from '@/components/question/stripCache';
import { findStripKey } from '@/components/question/useQuestionStrip';
import { findMonitorTrace } from '@/ecg/monitor/monitorTrace';
import { getQuestion } from '@/quiz/session';
import { isWatching } from '@/quiz/watch';

import { PatientWatch } from './PatientWatch';
import { WatchNote } from './WatchNote';

const getCachedTrace = createStripCache(findMonitorTrace);

/** Shows each patient on the monitor, and then as an ordinary question. */
export function MonitorPlayer(props: PlayerProps): ReactElement {
  const { session } = props;
  const questionIndex = getDisplayedIndex(session);
  const isNamed = questionIndex < session.attempts.length;
  const unnamedKey = findStripKey(session, session.attempts.length);
  // The next patient is generated during an explanation, when no tap is being timed.
  usePrefetch(getCachedTrace, isNamed ? unnamedKey : null);
  if (unnamedKey && isWatching(session)) {
    return <PatientWatch {...props} trace={getCachedTrace(unnamedKey)} />;
  }
  const question = getQuestion(session, questionIndex);
  return <QuizPlayer {...props} note={<WatchNote question={question} isNamed={isNamed} />} />;
}
