import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createMethodSections, type LessonSection } from '@/abg/abgLesson';
import { ADVANCED_LESSON_IDS, createAdvancedLesson } from '@/abg/advanced/advancedLessons';
import type { GasUnit } from '@/abg/gasUnits';
import { ModalSheet } from '@/components/controls/ModalSheet';
import { AdvanceButton } from '@/components/question/AdvanceButton';
import { getDisplayedIndex } from '@/components/question/getDisplayedIndex';
import type { PlayerProps } from '@/components/question/playerProps';
import { SessionFrame } from '@/components/question/SessionFrame';
import { GatedStepList } from '@/components/steps/GatedStepList';
import { ABG_TEXT } from '@/constants/abgText';
import { SIZE, SPACE } from '@/design/metrics';
import { createGasSteps } from '@/quiz/gasSteps';
import { isGasAttempt, type GasKind, type GasQuestion } from '@/quiz/question';
import { useAppStore } from '@/state/appStoreContext';
import { useGasUnit } from '@/state/useGasUnit';

import { GasExplanation } from './GasExplanation';
import { GasPanel } from './GasPanel';
import { LessonPanel } from './LessonPanel';
import { OutcomeGrid } from './OutcomeGrid';

interface AbgPlayerProps extends PlayerProps {
  readonly question: GasQuestion;
}

/** In larger text, pinned values would leave the steps too little room. */
const MAX_PINNED_FONT_SCALE = 1.3;

const SECTION_FACTORIES: Readonly<Record<GasKind, (unit: GasUnit) => readonly LessonSection[]>> = {
  abg: createMethodSections,
  quickAbg: createMethodSections,
  advancedAbg: (unit) => ADVANCED_LESSON_IDS.map((id) => createAdvancedLesson(id, unit)),
};

export function AbgPlayer({ session, question, onFinish }: AbgPlayerProps): ReactElement {
  const [isMethodOpen, setIsMethodOpen] = useState(false);
  const unit = useGasUnit();
  const attempt = session.attempts[getDisplayedIndex(session)];
  const gaugeCount = attempt ? undefined : Object.keys(session.stepChoices).length;
  const isPinned = useWindowDimensions().fontScale <= MAX_PINNED_FONT_SCALE;
  const gasPanel = <GasPanel question={question} gaugeCount={gaugeCount} />;
  return (
    <>
      <SessionFrame
        session={session}
        onFinish={onFinish}
        onOpenLearn={() => setIsMethodOpen(true)}
        pinned={isPinned && <View style={styles.pinned}>{gasPanel}</View>}
        footer={attempt && <AdvanceButton session={session} onFinish={onFinish} />}
      >
        {!isPinned && gasPanel}
        {attempt && isGasAttempt(attempt) ? (
          <GasExplanation attempt={attempt} />
        ) : (
          <PendingCase session={session} question={question} />
        )}
      </SessionFrame>
      {isMethodOpen && (
        <ModalSheet title={ABG_TEXT.method.title} onClose={() => setIsMethodOpen(false)}>
          {SECTION_FACTORIES[question.kind](unit).map((section) => (
            <LessonPanel key={section.title} section={section} headingLevel={3} />
          ))}
        </ModalSheet>
      )}
    </>
  );
}

function PendingCase({ session, question }: Omit<AbgPlayerProps, 'onFinish'>): ReactElement {
  const answerStep = useAppStore((state) => state.answerStep);
  const steps = createGasSteps(question, useGasUnit());
  const { id, questionIndex, stepChoices } = session;
  const chooseOption = (stepId: string, optionId: string): void =>
    answerStep(id, questionIndex, stepId, optionId);
  switch (question.kind) {
    case 'abg':
      return <GatedStepList steps={steps} choices={stepChoices} onChoose={chooseOption} />;
    case 'quickAbg':
      return <OutcomeGrid onChoose={(optionId) => chooseOption('outcome', optionId)} />;
    case 'advancedAbg':
      return (
        <GatedStepList hasEveryReason steps={steps} choices={stepChoices} onChoose={chooseOption} />
      );
  }
}

const styles = StyleSheet.create({
  pinned: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.contentMaxWidth,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
});
