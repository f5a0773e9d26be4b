import type { FindingKind, Findings } from './findings/findingKinds';
import type { RhythmGroup, RhythmId } from './rhythmIds';
import type { Strip } from './strip';

export interface Criterion<Kind extends FindingKind> {
  readonly allowed: readonly Findings[Kind][];
  /** A cell of the criteria table in Learn. */
  readonly summary: string;
  /** Completes "In <nameInSentence> ...". */
  readonly clause: string;
}

export type Criteria = { readonly [Kind in FindingKind]: Criterion<Kind> };

export interface LookAlike {
  readonly rhythmId: RhythmId;
  readonly decidingFeature: string;
  /** Set where the two are confused only at one size of fibrillatory wave. */
  readonly fibrillation?: Strip['fibrillation'];
}

export interface RhythmDef {
  readonly id: RhythmId;
  /** The label of its answer button. */
  readonly name: string;
  /** Completes "This is ...". */
  readonly nameInSentence: string;
  readonly fullName: string;
  /** Names in use besides `name`, with abbreviations spelt out. */
  readonly otherNames: readonly string[];
  readonly group: RhythmGroup;
  readonly isLethal: boolean;
  /** One line by which to recognise it. */
  readonly hallmark: string;
  readonly mechanism: string;
  /** Textbook criteria, which are wider than the ranges that the generator samples. */
  readonly criteria: Criteria;
  /** The findings that are marked on its strips by default. */
  readonly decidingFindings: readonly FindingKind[];
  /** The criteria to test first when it is the wrong answer, the most convincing first. */
  readonly ruleOutOrder: readonly FindingKind[];
  /** Why `strip`, which has this rhythm, has it. */
  readonly explain: (strip: Strip) => string;
  /** The most common first. */
  readonly lookAlikes: readonly [LookAlike, ...LookAlike[]];
  readonly mistakes: readonly string[];
  /** Where real strips go beyond the generated ones. */
  readonly caveats: readonly string[];
  readonly significance: string;
  readonly causes: readonly string[];
  readonly source: { readonly title: string; readonly url: string };
}
