import { resolveText, type IntervalUnit, type UnitText } from '@/ecg/formatInterval';
import { citeMaxPr, citeMinPr, citeNormalPr, citeWideQrs } from '@/ecg/limitText';
import type { RhythmId } from '@/ecg/rhythmIds';
import { joinSentences } from '@/ecg/sentences';
import type { Strip } from '@/ecg/strip';
import type { GatedStep } from '@/steps/gatedStep';

import { FINDING_NAMES, STEP_KINDS, type Findings, type StepKind } from './findingKinds';
import { createRateOptions } from './rateOptions';
import { readFindings, type StripFindings } from './readFindings';

type FixedKind = Exclude<StepKind, 'rate'>;

interface FindingOption<Value> {
  /** Saved with a learner's answer, so it must not be renamed. */
  readonly id: string;
  readonly label: UnitText;
  readonly values: readonly Value[];
  /** Set where no core rhythm needs the option. It is offered only beside one of these. */
  readonly rhythmIds?: readonly RhythmId[];
}

const PROMPTS: Readonly<Record<StepKind, string>> = {
  rate: 'What is the average QRS rate?',
  regularity: 'How are the beats spaced?',
  pWaves: 'What do the P waves show?',
  pr: 'What is the usual PR?',
  qrs: 'How wide is the QRS?',
};

const MULTIFOCAL_RHYTHM_IDS: readonly RhythmId[] = [
  'wanderingPacemaker',
  'multifocalAtrialTachycardia',
];

// Findings that a fair reader could confuse at a step share one option.
const FIXED_OPTIONS: { readonly [Kind in FixedKind]: readonly FindingOption<Findings[Kind]>[] } = {
  regularity: [
    { id: 'regular', label: 'Regular throughout', values: ['regular'] },
    {
      id: 'earlyBeats',
      label: 'Broken by early beats, a run or pauses',
      values: ['earlyBeats', 'run', 'pauses'],
    },
    {
      id: 'irregular',
      label: 'An R-R that varies randomly or gradually',
      values: ['irregular', 'slightlyIrregular', 'cyclic', 'stepped'],
    },
    { id: 'chaotic', label: 'No complexes to compare', values: ['chaotic', 'atrialOnly', 'flat'] },
  ],
  pWaves: [
    {
      id: 'upright',
      label: 'Upright and alike, one for every QRS',
      values: ['upright', 'obscured'],
    },
    {
      id: 'sinusBeatsOnly',
      label: 'Upright, but odd or missing on early beats',
      values: ['sinusBeatsOnly', 'earlyEctopic', 'earlyInverted'],
    },
    {
      id: 'multiform',
      label: 'One for every QRS, in three or more shapes',
      values: ['multiform'],
      rhythmIds: MULTIFOCAL_RHYTHM_IDS,
    },
    {
      id: 'someBlocked',
      label: 'Upright, and some or all have no QRS',
      values: ['someBlocked', 'alternateBlocked', 'allBlocked', 'dissociated'],
    },
    { id: 'flutter', label: 'An even sawtooth between complexes', values: ['flutter'] },
    {
      id: 'inverted',
      label: 'All inverted or absent, with no sawtooth',
      values: ['inverted', 'fibrillatory', 'absent'],
    },
  ],
  pr: [
    { id: 'short', label: (unit) => `Under ${citeMinPr(unit)}`, values: ['short'] },
    { id: 'normal', label: (unit) => `Constant, ${citeNormalPr(unit)}`, values: ['normal'] },
    { id: 'long', label: (unit) => `Constant, over ${citeMaxPr(unit)}`, values: ['long'] },
    { id: 'lengthening', label: 'It grows, then resets after a pause', values: ['lengthening'] },
    {
      id: 'varying',
      label: 'It differs with each of several P shapes',
      values: ['varying'],
      rhythmIds: MULTIFOCAL_RHYTHM_IDS,
    },
    { id: 'unrelated', label: 'There is no true PR to measure', values: ['unrelated', 'none'] },
  ],
  qrs: [
    { id: 'narrow', label: (unit) => `All narrow, under ${citeWideQrs(unit)}`, values: ['narrow'] },
    {
      id: 'wide',
      label: (unit) => `All wide, ${citeWideQrs(unit)} or more`,
      values: ['wide', 'slurred'],
    },
    { id: 'mixed', label: 'Both narrow and wide', values: ['mixed', 'wideRun', 'twisting'] },
    { id: 'none', label: 'No complexes to measure', values: ['none'] },
  ],
};

function createFixedOptions(
  findings: StripFindings,
  kind: FixedKind,
  unit: IntervalUnit,
  answerPool: readonly RhythmId[],
): Pick<GatedStep, 'options' | 'correctId'> {
  const options: readonly FindingOption<string>[] = FIXED_OPTIONS[kind];
  const { value } = findings[kind];
  const correctOption = options.find(({ values }) => values.includes(value));
  if (!correctOption) throw new RangeError(`No option of step ${kind} has the value ${value}`);
  return {
    options: options
      .filter(
        (option) =>
          option === correctOption ||
          (option.rhythmIds?.some((id) => answerPool.includes(id)) ?? true),
      )
      .map(({ id, label }) => ({ id, label: resolveText(label, unit) })),
    correctId: correctOption.id,
  };
}

/** Pacing has no step of its own, so the last step's reason reports it. */
export function createReadingSteps(
  strip: Strip,
  unit: IntervalUnit,
  answerPool: readonly RhythmId[],
): readonly GatedStep<StepKind>[] {
  const findings = readFindings(strip, unit);
  return STEP_KINDS.map((kind) => ({
    id: kind,
    title: FINDING_NAMES[kind],
    prompt: PROMPTS[kind],
    ...(kind === 'rate'
      ? createRateOptions(strip)
      : createFixedOptions(findings, kind, unit, answerPool)),
    reason: joinSentences(
      findings[kind].evidence,
      kind === 'qrs' && findings.pacing.value !== 'none' && findings.pacing.evidence,
    ),
  }));
}
