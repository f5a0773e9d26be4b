import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColumnGrid } from '@/components/controls/ColumnGrid';
import { FocusTarget } from '@/components/controls/FocusTarget';
import { OptionButton } from '@/components/controls/OptionButton';
import { PillButton } from '@/components/controls/PillButton';
import { Typography } from '@/components/controls/Typography';
import { useAnnouncement } from '@/components/controls/useAnnouncement';
import { Verdict } from '@/components/controls/Verdict';
import { useColumnCount, useIsTallWindow } from '@/components/shell/contentLayout';
import { LEARN_TEXT } from '@/constants/learnText';
import { SESSION_TEXT } from '@/constants/sessionText';
import { SIZE, SPACE } from '@/design/metrics';
import { createLessonStrip } from '@/ecg/basics/lessonStrip';
import type { LessonTask, TaskOption } from '@/ecg/basics/lessonTask';
import type { Strip } from '@/ecg/strip';
import { useIntervalUnit } from '@/state/useIntervalUnit';

import { LessonFrame, useProseVariant, type LessonViewProps } from './LessonFrame';
import { LessonStrip } from './LessonStrip';
import { useTaskAttempt, type TaskAttempt, type TaskOutcome } from './useTaskAttempt';

const { task: TASK_TEXT } = LEARN_TEXT;

interface AttemptProps {
  readonly attempt: TaskAttempt;
}

function TaskOptions({
  attempt,
  options,
}: AttemptProps & { readonly options: readonly TaskOption[] }): ReactElement {
  const columnCount = useColumnCount(SIZE.rowAnswerMinWidth, options.length);
  return (
    <ColumnGrid
      role="group"
      aria-label={TASK_TEXT.options}
      columnCount={columnCount}
      gap={SIZE.answerGap}
    >
      {options.map((option) => (
        <OptionButton
          key={option.label}
          isCompact
          label={option.label}
          aria-label={option.appearance && `${option.label}: ${option.appearance}`}
          isSelected={option.label === attempt.outcome?.optionLabel}
          onPress={() => attempt.chooseOption(option)}
          style={styles.option}
        />
      ))}
    </ColumnGrid>
  );
}

/** A right option is selected just above, so the verdict does not repeat it. */
function formatCorrectVerdict({ feedback: { heading }, optionLabel }: TaskOutcome): string {
  return heading === optionLabel ? SESSION_TEXT.correct : `${SESSION_TEXT.correct}. ${heading}`;
}

interface OutcomeViewProps {
  readonly outcome: TaskOutcome;
  readonly zoom: number;
}

/** Leaves the focus where it is, for the next try. */
function MistakeView({ outcome, zoom }: OutcomeViewProps): ReactElement {
  const { heading, detail } = outcome.feedback;
  const liveRegionProps = useAnnouncement(detail);
  return (
    <View {...liveRegionProps} style={styles.outcome}>
      <Verdict isCorrect={false} text={heading} />
      <Typography variant={useProseVariant(zoom)}>{detail}</Typography>
    </View>
  );
}

/** Takes the focus, because the buttons of an unsolved task unmount. */
function SolutionView({ outcome, zoom }: OutcomeViewProps): ReactElement {
  const { heading, detail } = outcome.feedback;
  return (
    <FocusTarget focusKey={heading} style={styles.outcome}>
      {outcome.isRevealed ? (
        <Typography variant="bodyStrong">{heading}</Typography>
      ) : (
        <Verdict isCorrect text={formatCorrectVerdict(outcome)} />
      )}
      <Typography variant={useProseVariant(zoom)}>{detail}</Typography>
    </FocusTarget>
  );
}

function UnsolvedActions({ attempt }: AttemptProps): ReactElement {
  const { task, checkSpan, revealSolution } = attempt;
  return (
    <View style={styles.actions}>
      <PillButton
        tone="outline"
        label={TASK_TEXT.reveal}
        onPress={revealSolution}
        style={styles.action}
      />
      {task.kind === 'span' && (
        <PillButton
          label={TASK_TEXT.check}
          disabled={!checkSpan}
          onPress={() => checkSpan?.()}
          style={styles.action}
        />
      )}
    </View>
  );
}

interface TaskViewProps extends LessonViewProps {
  readonly onReread: () => void;
  readonly onSolve: () => void;
  /** These two are shown once the task is solved. */
  readonly nextButton: ReactNode;
  readonly children: ReactNode;
}

interface TaskPlayerProps extends TaskViewProps {
  readonly strip: Strip;
  readonly givenTask: LessonTask;
}

function TaskPlayer({
  strip,
  givenTask,
  onSolve,
  nextButton,
  children,
  ...frameProps
}: TaskPlayerProps): ReactElement {
  const { zoom, hasCalipers } = frameProps.part.task;
  const attempt = useTaskAttempt(givenTask, onSolve);
  const { task, outcome, isSolved, stripProps } = attempt;
  const OutcomeView = isSolved ? SolutionView : MistakeView;
  const promptVariant = useIsTallWindow() ? 'heading' : 'button';
  return (
    <LessonFrame
      {...frameProps}
      pinned={<LessonStrip strip={strip} zoom={zoom} hasCalipers={hasCalipers} {...stripProps} />}
      action={isSolved ? nextButton : <UnsolvedActions attempt={attempt} />}
    >
      <FocusTarget focusKey={task.kind} style={styles.prompt}>
        <Typography variant={promptVariant} headingLevel={2}>
          {task.prompt}
        </Typography>
      </FocusTarget>
      {task.kind === 'choice' && <TaskOptions attempt={attempt} options={task.options} />}
      {outcome && <OutcomeView outcome={outcome} zoom={zoom} />}
      {!outcome && task.kind !== 'choice' && (
        <Typography color="muted">{TASK_TEXT.instructions[task.kind]}</Typography>
      )}
      {task.kind === 'tap' && !isSolved && (
        <PillButton
          isCompact
          tone="outline"
          label={TASK_TEXT.showChoices}
          onPress={attempt.showChoices}
          style={styles.choicesButton}
        />
      )}
      {isSolved && children}
    </LessonFrame>
  );
}

/** Creates the task apart from the player, so that a try never makes a new markup, which would scroll. */
export function LessonTaskView({
  seed,
  ...viewProps
}: TaskViewProps & { readonly seed: number }): ReactElement {
  const taskDef = viewProps.part.task;
  const unit = useIntervalUnit();
  const strip = createLessonStrip(taskDef, seed);
  return (
    <TaskPlayer
      key={seed}
      {...viewProps}
      strip={strip}
      givenTask={taskDef.createTask(strip, unit)}
    />
  );
}

const styles = StyleSheet.create({
  prompt: { marginTop: SPACE.xs },
  option: { flexGrow: 1 },
  choicesButton: { alignSelf: 'flex-start' },
  outcome: { gap: SPACE.xs },
  actions: { flexDirection: 'row', gap: SPACE.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
