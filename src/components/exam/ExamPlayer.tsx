import { useState, type ReactElement } from 'react';

import { AnswerPicker } from '@/components/question/AnswerPicker';
import type { PlayerProps } from '@/components/question/playerProps';
import { StripQuestionFrame } from '@/components/question/StripQuestionFrame';
import { useKeyedState } from '@/components/controls/useKeyedState';
import { useQuestionStrip } from '@/components/question/useQuestionStrip';
import type { RhythmGroup } from '@/ecg/rhythmIds';
import { useAppStore } from '@/state/appStoreContext';

import { ExamToolbar } from './ExamToolbar';
import { QuestionGridSheet } from './QuestionGridSheet';

export function ExamPlayer({ session, onFinish }: PlayerProps): ReactElement {
  const answerQuestion = useAppStore((state) => state.answerQuestion);
  const { id, questionIndex, drafts } = session;
  const strip = useQuestionStrip(session);
  const [group, setGroup] = useKeyedState<RhythmGroup | null>(questionIndex, null);
  const [isGridOpen, setIsGridOpen] = useState(false);
  const answer = drafts[questionIndex]?.answer;
  return (
    <StripQuestionFrame
      session={session}
      onFinish={onFinish}
      strip={strip}
      learnGroup={group}
      footer={<ExamToolbar session={session} onOpenGrid={() => setIsGridOpen(true)} />}
    >
      <AnswerPicker
        answerPool={session.config.answerPool}
        group={group}
        onSelectGroup={setGroup}
        selectedId={answer?.kind === 'strip' ? answer.chosen : null}
        onSelect={(chosen) => answerQuestion(id, questionIndex, { kind: 'strip', chosen })}
      />
      {isGridOpen && <QuestionGridSheet session={session} onClose={() => setIsGridOpen(false)} />}
    </StripQuestionFrame>
  );
}
