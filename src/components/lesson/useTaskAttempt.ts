import { useState } from 'react';

import type { StripViewerProps } from '@/components/strip/StripViewer';
import type { LessonTask, TaskFeedback, TaskOption } from '@/ecg/basics/lessonTask';
import { convertToChoice } from '@/ecg/basics/tapTasks';
import type { Interval } from '@/ecg/findings/measurements';
import type { Measurement } from '@/ecg/intervals/beatIntervals';

export interface TaskOutcome {
  readonly feedback: TaskFeedback;
  readonly focusMs: number;
  readonly optionLabel?: string;
  /** The learner asked for the solution. */
  readonly isRevealed?: boolean;
}

export interface TaskAttempt {
  readonly task: LessonTask;
  /** Of the latest try. */
  readonly outcome: TaskOutcome | null;
  readonly isSolved: boolean;
  readonly stripProps: Pick<StripViewerProps, 'markup' | 'caliperTask' | 'onTap' | 'description'>;
  readonly chooseOption: (option: TaskOption) => void;
  /** Undefined until the calipers have been set. */
  readonly checkSpan: (() => void) | undefined;
  readonly showChoices: () => void;
  readonly revealSolution: () => void;
}

/** The learner may try until right, or ask for the solution. Either calls `onSolve`. */
export function useTaskAttempt(givenTask: LessonTask, onSolve: () => void): TaskAttempt {
  const [hasChoices, setHasChoices] = useState(false);
  const [outcome, setOutcome] = useState<TaskOutcome | null>(null);
  const [span, setSpan] = useState<Interval | null>(null);
  const task = hasChoices && givenTask.kind === 'tap' ? convertToChoice(givenTask) : givenTask;
  const isSolved = outcome?.feedback.isCorrect ?? false;
  const { focusMs } = task.markup;
  const judgeTap = task.kind === 'span' ? undefined : task.judgeTap;

  function recordOutcome(nextOutcome: TaskOutcome): void {
    if (isSolved) return;
    setOutcome(nextOutcome);
    if (nextOutcome.feedback.isCorrect) onSolve();
  }

  function recordSpan({ fromMs, durationMs }: Measurement): void {
    if (fromMs !== null && durationMs !== null) setSpan({ fromMs, toMs: fromMs + durationMs });
  }

  return {
    task,
    outcome,
    isSolved,
    stripProps: {
      markup: outcome ? { marks: outcome.feedback.marks, focusMs: outcome.focusMs } : task.markup,
      caliperTask: task.kind === 'span' ? { key: task.prompt, onMeasure: recordSpan } : undefined,
      // Focusing on the view's center keeps the paper still under the finger.
      onTap:
        judgeTap &&
        ((timeMs, centerMs) => recordOutcome({ feedback: judgeTap(timeMs), focusMs: centerMs })),
      description: task.description,
    },
    chooseOption: ({ label, feedback }) => recordOutcome({ feedback, focusMs, optionLabel: label }),
    checkSpan:
      task.kind === 'span' && span
        ? () =>
            recordOutcome({
              feedback: task.judgeSpan(span),
              focusMs: (span.fromMs + span.toMs) / 2,
            })
        : undefined,
    showChoices: () => {
      setHasChoices(true);
      setOutcome(null);
    },
    revealSolution: () =>
      recordOutcome({
        feedback: task.solution,
        focusMs,
        optionLabel: task.solution.heading,
        isRevealed: true,
      }),
  };
}
