import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HideableView } from '@/components/controls/HideableView';
import { Typography } from '@/components/controls/Typography';
import { useKeyedState } from '@/components/controls/useKeyedState';
import { StripExplanation } from '@/components/explanation/StripExplanation';
import { useIsTallWindow } from '@/components/shell/contentLayout';
import { SESSION_TEXT } from '@/constants/sessionText';
import { SPACE } from '@/design/metrics';
import type { FindingKind } from '@/ecg/findings/findingKinds';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { RhythmGroup, RhythmId } from '@/ecg/rhythmIds';
import { areStepsComplete } from '@/quiz/gatedSteps';
import { useAppStore } from '@/state/appStoreContext';

import { AdvanceButton } from './AdvanceButton';
import { AnswerPicker } from './AnswerPicker';
import { listGroups } from './FamilyChips';
import { getDisplayedIndex } from './getDisplayedIndex';
import type { PlayerProps } from './playerProps';
import { ReadingRecap, ReadingSteps } from './ReadingSteps';
import { StripQuestionFrame } from './StripQuestionFrame';
import { useQuizQuestion } from './useQuizQuestion';

interface QuizPlayerProps extends PlayerProps {
  readonly note?: ReactNode;
}

/** Plays the modes that explain each strip as soon as it is named. */
export function QuizPlayer({ session, onFinish, note }: QuizPlayerProps): ReactElement {
  const answerQuestion = useAppStore((state) => state.answerQuestion);
  const answerStep = useAppStore((state) => state.answerStep);
  const questionIndex = getDisplayedIndex(session);
  const [group, setGroup] = useKeyedState<RhythmGroup | null>(questionIndex, null);
  const [selectedId, setSelectedId] = useKeyedState<RhythmId | null>(questionIndex, null);
  const [selectedKind, setSelectedKind] = useKeyedState<FindingKind | undefined>(
    questionIndex,
    undefined,
  );

  const { id, config, stepChoices } = session;
  const stepCount = Object.keys(stepChoices).length;
  const attempt = session.attempts[questionIndex];
  const { strip, steps, markup } = useQuizQuestion(session, selectedKind);
  const isReading = !attempt && !areStepsComplete(steps, stepChoices);
  const isTall = useIsTallWindow();
  const hasRoomForPrompt =
    listGroups(config.answerPool).length === 1 || (isTall && config.isStepByStep);

  /** Clears a selection that goes out of view, so that it is never submitted unseen. */
  function openGroup(newGroup: RhythmGroup | null): void {
    setGroup(newGroup);
    if (newGroup && selectedId && getRhythm(selectedId).group !== newGroup) setSelectedId(null);
  }

  function checkAnswer(): void {
    answerQuestion(id, questionIndex, { kind: 'strip', chosen: selectedId });
  }

  return (
    <StripQuestionFrame
      session={session}
      onFinish={onFinish}
      form={attempt ? 'short' : 'full'}
      markup={markup}
      isRateHidden={isReading && stepCount === 0}
      learnGroup={group}
      note={note}
      footer={
        !isReading && (
          <AdvanceButton
            session={session}
            onCheck={selectedId ? checkAnswer : undefined}
            onFinish={onFinish}
          />
        )
      }
    >
      <View>
        {config.isStepByStep && !attempt && (
          <ReadingSteps
            steps={steps}
            choices={stepChoices}
            onChoose={(stepId, optionId) => answerStep(id, questionIndex, stepId, optionId)}
          />
        )}
        <HideableView isHidden={isReading || attempt !== undefined}>
          {hasRoomForPrompt && (
            <Typography variant="heading" headingLevel={2} style={styles.prompt}>
              {config.isStepByStep ? SESSION_TEXT.nameAfterSteps : SESSION_TEXT.answers}
            </Typography>
          )}
          <AnswerPicker
            answerPool={session.config.answerPool}
            group={group}
            onSelectGroup={openGroup}
            selectedId={selectedId}
            onSelect={setSelectedId}
            isCompact={config.isStepByStep}
          />
          {config.isStepByStep && !isReading && <ReadingRecap steps={steps} />}
        </HideableView>
        {attempt?.kind === 'strip' && (
          <StripExplanation
            strip={strip}
            chosenId={attempt.chosen}
            selectedKind={selectedKind}
            onSelectKind={setSelectedKind}
          />
        )}
      </View>
    </StripQuestionFrame>
  );
}

const styles = StyleSheet.create({
  prompt: { marginVertical: SPACE.sm },
});
