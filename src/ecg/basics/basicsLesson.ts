import type { IntervalUnit, UnitText } from '@/ecg/formatInterval';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { Strip } from '@/ecg/strip';
import type { StripMarkup } from '@/ecg/stripMark';

/** One idea, taught in the numbers and marks of the strip on screen. */
export interface LessonPoint {
  readonly label: string;
  readonly heading: UnitText;
  readonly explain: (strip: Strip, unit: IntervalUnit) => string;
  readonly mark: (strip: Strip, unit: IntervalUnit) => StripMarkup;
  readonly hasCalipers?: boolean;
}

export interface BasicsLesson {
  readonly title: string;
  readonly summary: string;
  /** The rhythm of its example strips. */
  readonly rhythmId: RhythmId;
  readonly points: readonly [LessonPoint, ...LessonPoint[]];
}
