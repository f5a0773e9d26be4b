import type { Interval } from '@/ecg/findings/measurements';
import type { IntervalUnit } from '@/ecg/formatInterval';
import type { Strip } from '@/ecg/strip';
import type { StripMark, StripMarkup } from '@/ecg/stripMark';

import type { StripRequest } from './lessonStrip';

export interface TaskFeedback {
  readonly isCorrect: boolean;
  /** Names what was tapped, chosen or measured. */
  readonly heading: string;
  readonly detail: string;
  readonly marks: readonly StripMark[];
}

export interface TaskOption {
  readonly label: string;
  /** What a lettered point looks like, for a screen reader. */
  readonly appearance?: string;
  readonly feedback: TaskFeedback;
}

interface TaskBase {
  readonly prompt: string;
  /** What the strip shows until there is feedback. */
  readonly markup: StripMarkup;
  readonly solution: TaskFeedback;
  /** The strip in words, where its findings would not be enough to solve the task. */
  readonly description?: string;
}

export interface TapCandidate {
  readonly atMs: number;
  readonly appearance: string;
}

export interface TapTask extends TaskBase {
  readonly kind: 'tap';
  readonly judgeTap: (timeMs: number) => TaskFeedback;
  /** Points to choose from in place of a tap, in time order. At least one is correct. */
  readonly candidates: readonly TapCandidate[];
}

export interface ChoiceTask extends TaskBase {
  readonly kind: 'choice';
  readonly options: readonly TaskOption[];
  /** Set where the options are points on the strip, which can still be tapped. */
  readonly judgeTap?: TapTask['judgeTap'];
}

interface SpanTask extends TaskBase {
  readonly kind: 'span';
  readonly judgeSpan: (span: Interval) => TaskFeedback;
}

export type LessonTask = TapTask | ChoiceTask | SpanTask;

/** How to set the task that ends a part of a lesson. */
export interface TaskDef extends StripRequest {
  readonly zoom: number;
  readonly hasCalipers?: boolean;
  readonly createTask: (strip: Strip, unit: IntervalUnit) => LessonTask;
}
