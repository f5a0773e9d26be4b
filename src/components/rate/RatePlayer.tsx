import { useMemo, type ReactElement } from 'react';

import { PointList } from '@/components/controls/PointList';
import { AdvanceButton } from '@/components/question/AdvanceButton';
import { getDisplayedIndex } from '@/components/question/getDisplayedIndex';
import { NumberEntry } from '@/components/question/NumberEntry';
import type { PlayerProps } from '@/components/question/playerProps';
import { StripQuestionFrame } from '@/components/question/StripQuestionFrame';
import { useKeyedState } from '@/components/controls/useKeyedState';
import { useQuestionStrip } from '@/components/question/useQuestionStrip';
import { RATE_TEXT } from '@/constants/rateText';
import { MAX_RATE_BPM, parseRate, type RateInputError } from '@/quiz/parseRate';
import type { RateMethod } from '@/quiz/question';
import { useAppStore } from '@/state/appStoreContext';

import { BasicsProgress } from './BasicsProgress';
import { FinishDrillButton } from './FinishDrillButton';
import { markRateWorking } from './markRateWorking';
import { RateFeedback } from './RateFeedback';

interface RatePlayerProps extends PlayerProps {
  readonly method: RateMethod;
}

export function RatePlayer({ session, method, onFinish }: RatePlayerProps): ReactElement {
  const answerQuestion = useAppStore((state) => state.answerQuestion);
  const questionIndex = getDisplayedIndex(session);
  const strip = useQuestionStrip(session);
  const [text, setText] = useKeyedState(questionIndex, '');
  const [error, setError] = useKeyedState<RateInputError | null>(questionIndex, null);
  const attempt = session.attempts[questionIndex];
  const markup = useMemo(() => attempt && markRateWorking(strip, method), [attempt, strip, method]);

  function changeText(newText: string): void {
    setText(newText);
    setError(null);
  }

  function submitRate(): void {
    const rate = parseRate(text);
    if (rate.isValid) {
      answerQuestion(session.id, questionIndex, { kind: 'rate', enteredBpm: rate.bpm });
    } else {
      setError(rate.error);
    }
  }

  return (
    <StripQuestionFrame
      session={session}
      onFinish={onFinish}
      strip={strip}
      markup={markup}
      isRateHidden={!attempt}
      learnGroup={null}
      learnContent={<PointList points={RATE_TEXT.methods[method].steps} />}
      footer={<AdvanceButton session={session} onCheck={submitRate} onFinish={onFinish} />}
    >
      {attempt?.kind === 'rate' ? (
        <>
          <BasicsProgress session={session} method={method} />
          <RateFeedback strip={strip} attempt={attempt} />
          <FinishDrillButton session={session} />
        </>
      ) : (
        <NumberEntry
          label={RATE_TEXT.fieldLabel}
          unit={RATE_TEXT.unit}
          prompt={RATE_TEXT.methods[method].prompt}
          maxPadLength={String(MAX_RATE_BPM).length}
          text={text}
          error={error && RATE_TEXT.errors[error]}
          onChangeText={changeText}
          onSubmit={submitRate}
        />
      )}
    </StripQuestionFrame>
  );
}
