import type { ReactElement } from 'react';

import { ScorePanel } from '@/components/progress/ScorePanel';
import { ABG_TEXT } from '@/constants/abgText';
import { scoreByDisorder, scoreByStep } from '@/quiz/abgScores';
import { isGasAttempt } from '@/quiz/question';
import type { Session } from '@/quiz/session';

export function AbgBreakdown({ session }: { readonly session: Session }): ReactElement {
  const attempts = session.attempts.filter(isGasAttempt);
  const stepScores = scoreByStep(attempts);
  const disorderScores = scoreByDisorder(attempts);
  return (
    <>
      {stepScores.length > 1 && <ScorePanel title={ABG_TEXT.byStep} scores={stepScores} />}
      {disorderScores.length > 0 && (
        <ScorePanel title={ABG_TEXT.byDisorder} scores={disorderScores} />
      )}
    </>
  );
}
