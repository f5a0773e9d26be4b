import { useState, type ReactElement } from 'react';

import { AnswerPicker } from '@/components/question/AnswerPicker';
import type { PlayerProps } from '@/components/question/playerProps';
import { StripQuestionFrame } from '@/components/question/StripQuestionFrame';
import { useQuestionState } from '@/components/question/useQuestionState';
import { useQuestionStrips } from '@/components/question/useQuestionStrips';
import type { RhythmGroup } from '@/ecg/rhythmIds';
import { useAppStore } from '@/state/appStoreContext';

import { ExamToolbar } from './ExamToolbar';
import { QuestionGridSheet } from './QuestionGridSheet';

export function ExamPlayer({ session }: PlayerProps): ReactElement {
  const answerStrip = useAppStore((state) => state.answerStrip);
  const { id, questionIndex, drafts } = session;
  const { strip, nextStrip } = useQuestionStrips(session);
  const [group, setGroup] = useQuestionState<RhythmGroup | null>(questionIndex, null);
  const [isGridOpen, setIsGridOpen] = useState(false);
  return (
    <StripQuestionFrame
      session={session}
      strip={strip}
      nextStrip={nextStrip}
      learnGroup={group}
      footer={<ExamToolbar session={session} onOpenGrid={() => setIsGridOpen(true)} />}
    >
      <AnswerPicker
        group={group}
        onSelectGroup={setGroup}
        selectedId={drafts[questionIndex]?.chosen ?? null}
        onSelect={(rhythmId) => answerStrip(id, questionIndex, rhythmId)}
      />
      {isGridOpen && <QuestionGridSheet session={session} onClose={() => setIsGridOpen(false)} />}
    </StripQuestionFrame>
  );
}
