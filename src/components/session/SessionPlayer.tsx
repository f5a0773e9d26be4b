import type { ReactElement } from 'react';

import { AbgPlayer } from '@/components/abg/AbgPlayer';
import { ExamPlayer } from '@/components/exam/ExamPlayer';
import type { PlayerProps } from '@/components/question/playerProps';
import { QuizPlayer } from '@/components/question/QuizPlayer';
import { RatePlayer } from '@/components/rate/RatePlayer';
import { SpeedPlayer } from '@/components/speed/SpeedPlayer';
import { MODES } from '@/quiz/modes';

const PLAYERS_BY_FEEDBACK = { explanation: QuizPlayer, flash: SpeedPlayer, deferred: ExamPlayer };

export function SessionPlayer(props: PlayerProps): ReactElement {
  const { mode, rateMethod } = props.session;
  if (mode === 'abg') return <AbgPlayer {...props} />;
  if (rateMethod) return <RatePlayer {...props} method={rateMethod} />;
  const StripPlayer = PLAYERS_BY_FEEDBACK[MODES[mode].feedback];
  return <StripPlayer {...props} />;
}
