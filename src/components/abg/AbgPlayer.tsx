import { useState, type ReactElement } from 'react';

import { createAbgSteps } from '@/abg/abgSteps';
import { ModalSheet } from '@/components/controls/ModalSheet';
import { AdvanceButton } from '@/components/question/AdvanceButton';
import { getDisplayedIndex } from '@/components/question/getDisplayedIndex';
import type { PlayerProps } from '@/components/question/playerProps';
import { SessionFrame } from '@/components/question/SessionFrame';
import { GatedStepList } from '@/components/steps/GatedStepList';
import { ABG_TEXT } from '@/constants/abgText';
import { getQuestion, type Session } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';

import { AbgAnswerDetail } from './AbgAnswerDetail';
import { CaseLayout } from './CaseLayout';
import { MethodSteps } from './MethodSteps';

export function AbgPlayer({ session, onFinish }: PlayerProps): ReactElement {
  const [isMethodOpen, setIsMethodOpen] = useState(false);
  const questionIndex = getDisplayedIndex(session);
  const attempt = session.attempts[questionIndex];
  return (
    <>
      <SessionFrame
        onFinish={onFinish}
        session={session}
        onOpenLearn={() => setIsMethodOpen(true)}
        footer={attempt && <AdvanceButton session={session} onFinish={onFinish} />}
      >
        {attempt?.kind === 'abg' ? (
          <AbgAnswerDetail attempt={attempt} />
        ) : (
          <PendingCase session={session} />
        )}
      </SessionFrame>
      <ModalSheet
        isOpen={isMethodOpen}
        title={ABG_TEXT.method.title}
        onClose={() => setIsMethodOpen(false)}
      >
        <MethodSteps headingLevel={3} />
      </ModalSheet>
    </>
  );
}

function PendingCase({ session }: { readonly session: Session }): ReactElement {
  const answerStep = useAppStore((state) => state.answerStep);
  const { id, questionIndex, stepChoices } = session;
  const question = getQuestion(session, questionIndex);
  if (question?.kind !== 'abg') {
    throw new Error(`Session ${id} has no ABG question at index ${questionIndex}`);
  }
  return (
    <CaseLayout abgCase={question.abgCase} gaugeCount={Object.keys(stepChoices).length}>
      <GatedStepList
        steps={createAbgSteps(question.abgCase)}
        choices={stepChoices}
        onChoose={(stepId, optionId) => answerStep(id, questionIndex, stepId, optionId)}
      />
    </CaseLayout>
  );
}
