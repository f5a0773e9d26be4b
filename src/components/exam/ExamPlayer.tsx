import { useState, type ReactElement, type ReactNode } from 'react';

import { useKeyedState } from '@/components/controls/useKeyedState';
import { IntervalDraftPlayer } from '@/components/interval/IntervalDraftPlayer';
import { AnswerPicker } from '@/components/question/AnswerPicker';
import type { PlayerProps } from '@/components/question/playerProps';
import { StripQuestionFrame } from '@/components/question/StripQuestionFrame';
import type { RhythmGroup } from '@/ecg/rhythmIds';
import { getQuestion } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';

import { ExamToolbar } from './ExamToolbar';
import { QuestionGridSheet } from './QuestionGridSheet';

interface DraftPlayerProps extends PlayerProps {
  readonly footer: ReactNode;
}

function NamingDraftPlayer({ session, onFinish, footer }: DraftPlayerProps): ReactElement {
  const answerQuestion = useAppStore((state) => state.answerQuestion);
  const { id, questionIndex, drafts } = session;
  const [group, setGroup] = useKeyedState<RhythmGroup | null>(questionIndex, null);
  const answer = drafts[questionIndex]?.answer;
  return (
    <StripQuestionFrame session={session} onFinish={onFinish} learnGroup={group} footer={footer}>
      <AnswerPicker
        answerPool={session.config.answerPool}
        group={group}
        onSelectGroup={setGroup}
        selectedId={answer?.kind === 'strip' ? answer.chosen : null}
        onSelect={(chosen) => answerQuestion(id, questionIndex, { kind: 'strip', chosen })}
      />
    </StripQuestionFrame>
  );
}

function DraftPlayer(props: DraftPlayerProps): ReactElement {
  const question = getQuestion(props.session, props.session.questionIndex);
  switch (question?.kind) {
    case 'strip':
      return <NamingDraftPlayer {...props} />;
    case 'interval':
      return <IntervalDraftPlayer {...props} question={question} />;
    case 'rate':
    case 'abg':
    case 'quickAbg':
    case 'advancedAbg':
    case undefined:
      throw new RangeError(`An exam cannot ask a question of kind ${question?.kind}`);
  }
}

export function ExamPlayer({ session, onFinish }: PlayerProps): ReactElement {
  const [isGridOpen, setIsGridOpen] = useState(false);
  return (
    <>
      <DraftPlayer
        session={session}
        onFinish={onFinish}
        footer={<ExamToolbar session={session} onOpenGrid={() => setIsGridOpen(true)} />}
      />
      {isGridOpen && <QuestionGridSheet session={session} onClose={() => setIsGridOpen(false)} />}
    </>
  );
}
