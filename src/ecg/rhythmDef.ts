import type { FindingKind, Findings, NamedKind } from './findings/findingKinds';
import type { IntervalUnit, UnitText } from './formatInterval';
import type { RhythmGroup, RhythmId } from './rhythmIds';
import type { Strip } from './strip';

interface CriterionWording {
  /** A cell of the criteria table in Learn. */
  readonly summary: UnitText;
  /** Completes "In <nameInSentence>, ...". It must be false of every strip that fails the criterion. */
  readonly clause: UnitText;
}

export interface Criterion<Kind extends NamedKind> extends CriterionWording {
  readonly allowed: readonly Findings[Kind][];
}

/** The limits are inclusive, and apply to the ventricular rate. */
export interface RateCriterion extends CriterionWording {
  readonly minBpm: number;
  readonly maxBpm: number;
}

export type Criteria = { readonly rate: RateCriterion } & {
  readonly [Kind in NamedKind]: Criterion<Kind>;
};

export interface LookAlike {
  readonly rhythmId: RhythmId;
  readonly decidingFeature: string;
  /** Set where only some strips of the rhythm are mistaken for this one. */
  readonly appliesTo?: (strip: Strip) => boolean;
}

/**
 * Answers that fit a rhythm's strips but are not the best name, each with what makes that name
 * better. A function returns null for a strip that its answer does not fit.
 */
export type BroaderAnswers = Readonly<
  Partial<Record<RhythmId, string | ((strip: Strip) => string | null)>>
>;

/** Fixed prose gives short intervals in boxes, which read the same in either unit. */
export interface RhythmDef {
  readonly id: RhythmId;
  /** The label of its answer button. */
  readonly name: string;
  /** Completes "This is ...". */
  readonly nameInSentence: string;
  readonly fullName: string;
  /** Names and abbreviations in use besides `name`. */
  readonly otherNames: readonly string[];
  /** For search only: other spellings, and terms that its page explains. */
  readonly searchTerms?: readonly string[];
  readonly group: RhythmGroup;
  /** An exam's lethal rule covers it. docs/teaching.md gives the reason for each. */
  readonly isLethal: boolean;
  /** One line by which to recognise it. */
  readonly hallmark: string;
  readonly mechanism: string;
  /** Textbook criteria, which are wider than the ranges that the generator samples. */
  readonly criteria: Criteria;
  /** The findings that are marked on its strips by default. */
  readonly decidingFindings: readonly [FindingKind, ...FindingKind[]];
  /** The criteria to test first when it is the wrong answer, the most decisive first. */
  readonly ruleOutOrder: readonly FindingKind[];
  /** Why `strip`, which has this rhythm, has it. Names the variant that it shows. */
  readonly explain: (strip: Strip, unit: IntervalUnit) => string;
  readonly broaderAnswers?: BroaderAnswers;
  /** The most common first. */
  readonly lookAlikes: readonly [LookAlike, ...LookAlike[]];
  readonly mistakes: readonly string[];
  /** Where real strips go beyond the generated ones. */
  readonly caveats: readonly string[];
  readonly significance: string;
  /** Normal sinus rhythm has none. */
  readonly causes?: readonly string[];
  readonly source: { readonly title: string; readonly url: string };
}
