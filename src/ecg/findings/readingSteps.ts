import type { Strip } from '@/ecg/strip';
import type { GatedStep } from '@/steps/gatedStep';

import { FINDING_KINDS, FINDING_NAMES, type FindingKind, type Findings } from './findingKinds';
import { createRateOptions } from './rateOptions';
import { readFindings, type StripFindings } from './readFindings';

type FixedKind = Exclude<FindingKind, 'rate'>;

interface StepOption<Kind extends FixedKind> {
  readonly label: string;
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
const FIXED_OPTIONS: { readonly [Kind in FixedKind]: readonly StepOption<Kind>[] } = {
  regularity: [
    { label: 'Regular throughout', values: ['regular'] },
    { label: 'Orderly, but with early beats or pauses', values: ['earlyBeats', 'pauses'] },
    { label: 'Irregular complexes, with no pattern', values: ['irregular'] },
    { label: 'No complexes to compare', values: ['chaotic', 'flat'] },
  ],
  pWaves: [
    { label: 'Upright, exactly one for every QRS', values: ['upright'] },
    { label: 'Upright, but none before an early beat', values: ['sinusBeatsOnly'] },
    { label: 'Upright, and some have no QRS', values: ['someBlocked', 'dissociated'] },
    { label: 'An even sawtooth between complexes', values: ['flutter'] },
    {
      label: 'Inverted or absent, with no sawtooth',
      values: ['inverted', 'fibrillatory', 'absent'],
    },
  ],
  pr: [
    { label: 'Under 120 ms', values: ['short'] },
    { label: 'Constant, 120 to 200 ms', values: ['normal'] },
    { label: 'Constant, over 200 ms', values: ['long'] },
    { label: 'It grows, then resets after a pause', values: ['lengthening'] },
    { label: 'There is no true PR to measure', values: ['unrelated', 'none'] },
  ],
  qrs: [
    { label: 'All narrow, under 120 ms', values: ['narrow'] },
    { label: 'All wide, 120 ms or more', values: ['wide'] },
    { label: 'Both narrow and wide', values: ['mixed'] },
    { label: 'No complexes to measure', values: ['none'] },
  ],
};

function createFixedOptions<Kind extends FixedKind>(
  findings: StripFindings,
  kind: Kind,
): Pick<GatedStep, 'options' | 'correctIndex'> {
  const options: readonly StepOption<Kind>[] = FIXED_OPTIONS[kind];
  return {
    options: options.map(({ label }) => label),
    correctIndex: options.findIndex(({ values }) => values.includes(findings[kind].value)),
  };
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
