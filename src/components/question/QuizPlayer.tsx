import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DoubleTapGuard } from '@/components/controls/DoubleTapGuard';
import { StripExplanation } from '@/components/explanation/StripExplanation';
import type { FindingKind } from '@/ecg/findings/findingKinds';
import type { RhythmGroup, RhythmId } from '@/ecg/rhythmIds';
import { areStepsComplete } from '@/quiz/gatedSteps';
import { useAppStore } from '@/state/appStoreContext';

import { AdvanceButton } from './AdvanceButton';
import { AnswerPicker } from './AnswerPicker';
import { getDisplayedIndex } from './getDisplayedIndex';
import type { PlayerProps } from './playerProps';
import { ReadingSteps } from './ReadingSteps';
import { StripQuestionFrame } from './StripQuestionFrame';
import { useQuestionState } from './useQuestionState';
import { useQuizQuestion } from './useQuizQuestion';

/** Plays the modes that explain each strip as soon as it is named. */
export function QuizPlayer({ session, onFinish }: PlayerProps): ReactElement {
  const answerStrip = useAppStore((state) => state.answerStrip);
  const answerStep = useAppStore((state) => state.answerStep);
  const questionIndex = getDisplayedIndex(session);
  const [group, setGroup] = useQuestionState<RhythmGroup | null>(questionIndex, null);
  const [selectedId, setSelectedId] = useQuestionState<RhythmId | null>(questionIndex, null);
  const [selectedKind, setSelectedKind] = useQuestionState<FindingKind | undefined>(
    questionIndex,
    undefined,
  );

  const { id, isStepByStep, stepChoices } = session;
  const attempt = session.attempts[questionIndex];
  const { strip, nextStrip, steps, markup } = useQuizQuestion(session, selectedKind);
  const isReading = !attempt && !areStepsComplete(steps, stepChoices);

  return (
    <StripQuestionFrame
      session={session}
      strip={strip}
      nextStrip={nextStrip}
      markup={markup}
      isRateHidden={isReading && stepChoices.length === 0}
      learnGroup={group}
      footer={
        !isReading && (
          <AdvanceButton
            session={session}
            canCheck={selectedId !== null}
            onCheck={() => selectedId && answerStrip(id, questionIndex, selectedId)}
            onFinish={onFinish}
          />
        )
      }
    >
      <DoubleTapGuard guardKey={isStepByStep ? stepChoices.length : 0}>
        {isStepByStep && !attempt && (
          <ReadingSteps
            steps={steps}
            choices={stepChoices}
            onChoose={(stepIndex, optionIndex) =>
              answerStep(id, questionIndex, stepIndex, optionIndex)
            }
          />
        )}
        {/* Hidden rather than unmounted, so that the next strip does not wait for 21 controls. */}
        <View style={(isReading || attempt) && styles.hidden}>
          <AnswerPicker
            group={group}
            onSelectGroup={setGroup}
            selectedId={selectedId}
            onSelect={setSelectedId}
          />
        </View>
      </DoubleTapGuard>
      {attempt?.kind === 'strip' && (
        <StripExplanation
          strip={strip}
          chosenId={attempt.chosen}
          selectedKind={selectedKind}
          onSelectKind={setSelectedKind}
        />
      )}
    </StripQuestionFrame>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
