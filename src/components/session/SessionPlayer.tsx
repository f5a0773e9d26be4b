import type { ComponentType, ReactElement } from 'react';

import { AbgPlayer } from '@/components/abg/AbgPlayer';
import { ExamPlayer } from '@/components/exam/ExamPlayer';
import { IntervalPlayer } from '@/components/interval/IntervalPlayer';
import { MonitorPlayer } from '@/components/monitor/MonitorPlayer';
import { getDisplayedIndex } from '@/components/question/getDisplayedIndex';
import type { PlayerProps } from '@/components/question/playerProps';
import { QuizPlayer } from '@/components/question/QuizPlayer';
import { RatePlayer } from '@/components/rate/RatePlayer';
import { SpeedPlayer } from '@/components/speed/SpeedPlayer';
import type { ModeId } from '@/quiz/modes';
import { getQuestion } from '@/quiz/session';

/** Chosen for each question, since a review mixes kinds. */
function ExplainedPlayer(props: PlayerProps): ReactElement {
  const { session } = props;
  const questionIndex = getDisplayedIndex(session);
  const question = getQuestion(session, questionIndex);
  if (!question) {
    throw new RangeError(`Session ${session.id} has no question at index ${questionIndex}`);
  }
  switch (question.kind) {
    case 'strip':
      return <QuizPlayer {...props} />;
    case 'rate':
      return <RatePlayer {...props} method={question.method} />;
    case 'interval':
      return <IntervalPlayer {...props} question={question} />;
    case 'abg':
    case 'quickAbg':
    case 'advancedAbg':
      return <AbgPlayer {...props} question={question} />;
  }
}

const PLAYERS: Readonly<Record<ModeId, ComponentType<PlayerProps>>> = {
  rhythm: ExplainedPlayer,
  speed: SpeedPlayer,
  monitor: MonitorPlayer,
  rate: ExplainedPlayer,
  interval: ExplainedPlayer,
  abg: ExplainedPlayer,
  mock: ExamPlayer,
  daily: ExplainedPlayer,
  weak: ExplainedPlayer,
  review: ExplainedPlayer,
  dueReview: ExplainedPlayer,
};

export function SessionPlayer(props: PlayerProps): ReactElement {
  const Player = PLAYERS[props.session.mode];
  return <Player {...props} />;
}
