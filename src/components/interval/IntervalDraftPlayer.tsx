import type { ReactElement, ReactNode } from 'react';

import type { PlayerProps } from '@/components/question/playerProps';
import { useQuestionStrip } from '@/components/question/useQuestionStrip';
import type { IntervalQuestion } from '@/quiz/question';
import { useAppStore } from '@/state/appStoreContext';

import { IntervalEntry } from './IntervalEntry';
import { IntervalQuestionFrame } from './IntervalQuestionFrame';
import { useIntervalInput } from './useIntervalInput';

interface IntervalDraftPlayerProps extends PlayerProps {
  readonly question: IntervalQuestion;
  readonly footer: ReactNode;
}

/** An exam's interval question. Every change is saved as its draft, and nothing is marked. */
export function IntervalDraftPlayer(props: IntervalDraftPlayerProps): ReactElement {
  const { question, ...frameProps } = props;
  const { intervalId, beatIndex } = question;
  const { id, questionIndex, drafts } = frameProps.session;
  const answerQuestion = useAppStore((state) => state.answerQuestion);
  const jumpToQuestion = useAppStore((state) => state.jumpToQuestion);
  const strip = useQuestionStrip(frameProps.session);
  const answer = drafts[questionIndex]?.answer;
  const input = useIntervalInput({
    questionIndex,
    intervalId,
    initialMeasurement: answer?.kind === 'interval' ? answer.measurement : null,
    onChange: (measurement) => answerQuestion(id, questionIndex, { kind: 'interval', measurement }),
  });

  function submitMeasurement(): void {
    if (input.measurement) jumpToQuestion(id, questionIndex + 1);
  }

  return (
    <IntervalQuestionFrame {...frameProps} strip={strip} beatIndex={beatIndex} input={input}>
      <IntervalEntry
        key={questionIndex}
        intervalId={intervalId}
        input={input}
        onSubmit={submitMeasurement}
      />
    </IntervalQuestionFrame>
  );
}
