import type { Strip } from '@/ecg/strip';
import type { GatedStep, StepOption } from '@/steps/gatedStep';

import { FINDING_KINDS, FINDING_NAMES, type FindingKind, type Findings } from './findingKinds';
import { createRateOptions } from './rateOptions';
import { readFindings, type StripFindings } from './readFindings';

type FixedKind = Exclude<FindingKind, 'rate'>;

interface FindingOption<Kind extends FixedKind> extends StepOption {
  readonly values: readonly Findings[Kind][];
}

const PROMPTS: Readonly<Record<FindingKind, string>> = {
  rate: 'What is the average QRS rate?',
  regularity: 'How are the beats spaced?',
  pWaves: 'What do the P waves show?',
  pr: 'How long is the PR?',
  qrs: 'How wide is the QRS?',
};

// Findings that a fair reader could confuse at a step share one option.
const FIXED_OPTIONS: { readonly [Kind in FixedKind]: readonly FindingOption<Kind>[] } = {
  regularity: [
    { id: 'regular', label: 'Regular throughout', values: ['regular'] },
    {
      id: 'earlyBeats',
      label: 'Orderly, but with early beats or pauses',
      values: ['earlyBeats', 'pauses'],
    },
    { id: 'irregular', label: 'Irregular complexes, with no pattern', values: ['irregular'] },
    { id: 'chaotic', label: 'No complexes to compare', values: ['chaotic', 'flat'] },
  ],
  pWaves: [
    { id: 'upright', label: 'Upright, exactly one for every QRS', values: ['upright'] },
    {
      id: 'sinusBeatsOnly',
      label: 'Upright, but none before an early beat',
      values: ['sinusBeatsOnly'],
    },
    {
      id: 'someBlocked',
      label: 'Upright, and some have no QRS',
      values: ['someBlocked', 'dissociated'],
    },
    { id: 'flutter', label: 'An even sawtooth between complexes', values: ['flutter'] },
    {
      id: 'inverted',
      label: 'Inverted or absent, with no sawtooth',
      values: ['inverted', 'fibrillatory', 'absent'],
    },
  ],
  pr: [
    { id: 'short', label: 'Under 120 ms', values: ['short'] },
    { id: 'normal', label: 'Constant, 120 to 200 ms', values: ['normal'] },
    { id: 'long', label: 'Constant, over 200 ms', values: ['long'] },
    { id: 'lengthening', label: 'It grows, then resets after a pause', values: ['lengthening'] },
    { id: 'unrelated', label: 'There is no true PR to measure', values: ['unrelated', 'none'] },
  ],
  qrs: [
    { id: 'narrow', label: 'All narrow, under 120 ms', values: ['narrow'] },
    { id: 'wide', label: 'All wide, 120 ms or more', values: ['wide'] },
    { id: 'mixed', label: 'Both narrow and wide', values: ['mixed'] },
    { id: 'none', label: 'No complexes to measure', values: ['none'] },
  ],
};

function createFixedOptions<Kind extends FixedKind>(
  findings: StripFindings,
  kind: Kind,
): Pick<GatedStep, 'options' | 'correctId'> {
  const options: readonly FindingOption<Kind>[] = FIXED_OPTIONS[kind];
  const { value } = findings[kind];
  const correctOption = options.find(({ values }) => values.includes(value));
  if (!correctOption) throw new RangeError(`No option of step ${kind} has the value ${value}`);
  return { options, correctId: correctOption.id };
}

export function createReadingSteps(strip: Strip): readonly GatedStep<FindingKind>[] {
  const findings = readFindings(strip);
  return FINDING_KINDS.map((kind) => ({
    id: kind,
    title: FINDING_NAMES[kind],
    prompt: PROMPTS[kind],
    ...(kind === 'rate' ? createRateOptions(strip) : createFixedOptions(findings, kind)),
    reason: findings[kind].evidence,
  }));
}
