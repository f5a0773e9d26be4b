import type { IntervalUnit, UnitText } from '@/ecg/formatInterval';
import type { Strip } from '@/ecg/strip';
import type { StripMarkup } from '@/ecg/stripMark';

import type { StripRequest } from './lessonStrip';
import type { TaskDef } from './lessonTask';

/** One idea, taught in the numbers and marks of the strip on screen, and then tried on a new one. */
export interface LessonPart {
  readonly label: string;
  readonly heading: UnitText;
  readonly explain: (strip: Strip, unit: IntervalUnit) => string;
  readonly mark: (strip: Strip, unit: IntervalUnit) => StripMarkup;
  readonly zoom: number;
  readonly hasCalipers?: boolean;
  /** Shows the heart beside the strip. */
  readonly hasHeart?: boolean;
  readonly task: TaskDef;
}

export interface BasicsLesson {
  readonly title: string;
  readonly summary: string;
  readonly example: StripRequest;
  readonly parts: readonly [LessonPart, ...LessonPart[]];
}
