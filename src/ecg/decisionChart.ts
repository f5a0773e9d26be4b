import {
  STEP_KINDS,
  type FindingKind,
  type Findings,
  type NamedKind,
} from './findings/findingKinds';
import type { UnitText } from './formatInterval';
import { citeMaxPr, citeMinPr, citeNormalPr, citeWideQrs } from './limitText';
import { getRhythm } from './rhythmCatalog';
import type { Criteria } from './rhythmDef';
import { RHYTHM_IDS, type RhythmId } from './rhythmIds';

/** What a reader can answer at one step. */
export interface ChartAnswer {
  readonly kind: FindingKind;
  readonly label: UnitText;
  readonly coversValue: (value: Findings[FindingKind]) => boolean;
  readonly isAllowedBy: (criteria: Criteria) => boolean;
}

export interface ChartBranch {
  readonly answer: ChartAnswer;
  readonly rhythmIds: readonly RhythmId[];
}

interface ChartQuestion {
  readonly kind: FindingKind;
  readonly branches: readonly ChartBranch[];
}

/** A range that ends where the band starts, as 40 to 60 does at 60, belongs to the band below. */
function createRateAnswer(label: string, minBpm: number, maxBpm: number): ChartAnswer {
  return {
    kind: 'rate',
    label,
    coversValue: (value) => typeof value === 'number' && value >= minBpm && value <= maxBpm,
    isAllowedBy: ({ rate }) => rate.minBpm <= maxBpm && rate.maxBpm >= Math.min(minBpm + 1, maxBpm),
  };
}

/** Values with one label share an answer. */
function createAnswers<Kind extends NamedKind>(
  kind: Kind,
  labels: Readonly<Record<Findings[Kind], UnitText>>,
): ChartAnswer[] {
  const entries = Object.entries<UnitText>(labels);
  return [...new Set(entries.map(([, label]) => label))].map((label) => {
    const coversValue = (value: unknown): boolean =>
      entries.some((entry) => entry[0] === value && entry[1] === label);
    return {
      kind,
      label,
      coversValue,
      isAllowedBy: (criteria) => criteria[kind].allowed.some(coversValue),
    };
  });
}

/** Pacing comes first, or a paced rhythm could be left as the only fit for a strip with no spikes. */
const QUESTION_ORDER: readonly FindingKind[] = ['pacing', ...STEP_KINDS];

const ANSWERS: readonly ChartAnswer[] = [
  createRateAnswer('Under 40 bpm', 1, 39),
  createRateAnswer('40 to 59 bpm', 40, 59),
  createRateAnswer('60 to 100 bpm', 60, 100),
  createRateAnswer('101 to 149 bpm', 101, 149),
  createRateAnswer('150 bpm or more', 150, Infinity),
  createRateAnswer('No complexes to count', 0, 0),
  ...createAnswers('regularity', {
    regular: 'Regular',
    irregular: 'Irregular throughout',
    slightlyIrregular: 'Irregular throughout',
    stepped: 'Irregular throughout',
    cyclic: 'Smoothly quickens and slows',
    earlyBeats: 'Broken by early beats',
    run: 'Broken by a fast run',
    pauses: 'Broken by pauses',
    chaotic: 'Chaotic waves',
    atrialOnly: 'Regular P waves alone',
    flat: 'An almost flat line',
  }),
  ...createAnswers('pWaves', {
    upright: 'Upright, one for each QRS',
    absent: 'None to be seen',
    fibrillatory: 'None to be seen',
    flutter: 'A sawtooth',
    inverted: 'Inverted',
    multiform: 'Three or more shapes',
    sinusBeatsOnly: 'Upright, but none on the early beats',
    earlyEctopic: 'An odd P leads each early beat',
    earlyInverted: 'Inverted and close to each early QRS',
    someBlocked: 'Now and then, one has no QRS',
    alternateBlocked: 'Every second one has no QRS',
    allBlocked: 'None has a QRS',
    dissociated: 'Regular, but unrelated to the QRS',
    obscured: 'Upright, except where noise hides them',
  }),
  ...createAnswers('pr', {
    short: (unit) => `Under ${citeMinPr(unit)}`,
    normal: (unit) => `Constant, ${citeNormalPr(unit)}`,
    long: (unit) => `Constant, over ${citeMaxPr(unit)}`,
    lengthening: 'Grows, then resets',
    varying: 'Changes with the P wave’s shape',
    unrelated: 'None to measure',
    none: 'None to measure',
  }),
  ...createAnswers('qrs', {
    narrow: (unit) => `Narrow, under ${citeWideQrs(unit)}`,
    wide: (unit) => `Wide, ${citeWideQrs(unit)} or more`,
    slurred: 'Wide, with a slurred start',
    mixed: 'Some narrow and some wide',
    wideRun: 'A run of wide ones, all alike',
    twisting: 'A run of wide ones that twist',
    none: 'None',
  }),
  ...createAnswers('pacing', {
    none: 'No spikes',
    atrial: 'A spike before each P wave',
    ventricular: 'A spike before each QRS',
    dual: 'A spike before each P and each QRS',
    lostCapture: 'Some spikes start no beat',
    undersensed: 'Spikes ignore the patient’s own beats',
  }),
];

/** The rhythms whose textbook criteria allow every one of `answers`. */
export function listFittingRhythms(answers: readonly ChartAnswer[]): RhythmId[] {
  return RHYTHM_IDS.filter((rhythmId) =>
    answers.every(({ isAllowedBy }) => isAllowedBy(getRhythm(rhythmId).criteria)),
  );
}

/** The criteria allow each finding on its own, but a regular rhythm has no early beats. */
function isContradictory(answers: readonly ChartAnswer[]): boolean {
  const isCovered = (value: Findings[NamedKind]): boolean =>
    answers.some(({ coversValue }) => coversValue(value));
  const earlyValues = ['sinusBeatsOnly', 'earlyEctopic', 'earlyInverted'] as const;
  return isCovered('regular') && earlyValues.some(isCovered);
}

function createQuestion(kind: FindingKind, answers: readonly ChartAnswer[]): ChartQuestion {
  const branches = ANSWERS.filter(
    (answer) => answer.kind === kind && !isContradictory([...answers, answer]),
  ).map((answer) => ({ answer, rhythmIds: listFittingRhythms([...answers, answer]) }));
  return { kind, branches: branches.filter(({ rhythmIds }) => rhythmIds.length > 0) };
}

/** The first unanswered step that tells any of the fitting rhythms apart, if one does. */
export function findNextQuestion(answers: readonly ChartAnswer[]): ChartQuestion | undefined {
  const fittingCount = listFittingRhythms(answers).length;
  return QUESTION_ORDER.filter((kind) => answers.every((answer) => answer.kind !== kind))
    .map((kind) => createQuestion(kind, answers))
    .find(({ branches }) => branches.some(({ rhythmIds }) => rhythmIds.length < fittingCount));
}
