import type { GatedStep, StepOption } from '@/steps/gatedStep';

import { PRIMARY_DISORDERS } from '../abgCase';
import { getCompensator } from '../expectedCompensation';
import type { GasUnit } from '../gasUnits';
import { ANALYTE_NAMES, DISORDER_NAMES, GAS_STEP_TITLES } from '../gasWording';
import {
  assessOxygenation,
  explainOxygenation,
  isOnRoomAir,
  type Oxygenation,
} from '../oxygenation';

import { interpretCase, type AdvancedCase } from './advancedCase';
import {
  explainAnionGap,
  explainExpectedCompensation,
  explainFurtherDisorders,
  explainPh,
  explainPrimaryDisorder,
} from './explainSteps';
import { createFurtherOptions, getFurtherOptionId } from './furtherOptions';

export const ADVANCED_STEP_IDS = [
  'oxygenation',
  'pH',
  'primary',
  'compensation',
  'anionGap',
  'further',
] as const;

export type AdvancedStepId = (typeof ADVANCED_STEP_IDS)[number];

type StepContent = Pick<GatedStep, 'prompt' | 'options' | 'axes' | 'reason'>;

const OXYGENATION_NAMES: Readonly<Record<Oxygenation, string>> = {
  normal: 'No hypoxaemia',
  hypoxemia: 'Hypoxaemia, short of failure',
  type1Failure: 'Type 1 respiratory failure',
  type2Failure: 'Type 2 respiratory failure',
};

const ROOM_AIR_OPTIONS = createOptions(OXYGENATION_NAMES);
/** The room-air range that defines hypoxemia does not apply on added oxygen. */
const ADDED_OXYGEN_OPTIONS = createOptions({
  normal: 'As expected on this oxygen',
  type1Failure: OXYGENATION_NAMES.type1Failure,
  type2Failure: OXYGENATION_NAMES.type2Failure,
});
const PH_OPTIONS = createOptions({ low: 'Acidaemia', normal: 'Normal', high: 'Alkalaemia' });
const PRIMARY_OPTIONS = [
  ...PRIMARY_DISORDERS.map((id) => ({ id, label: DISORDER_NAMES[id] })),
  { id: 'none', label: 'None in the pH, PaCO₂ or HCO₃⁻' },
];
const COMPENSATION_OPTIONS = createOptions({
  low: 'Lower than expected',
  normal: 'As expected',
  high: 'Higher than expected',
});
const GAP_OPTIONS = createOptions({ normal: 'Normal', raised: 'Raised' });

/** The `correctId` of each step, without the cost of its wording. */
export function getAdvancedKeys(gas: AdvancedCase): Readonly<Record<AdvancedStepId, string>> {
  const interpretation = interpretCase(gas);
  return {
    oxygenation: assessOxygenation(gas),
    pH: interpretation.phLevel,
    primary: interpretation.primary ?? 'none',
    compensation: interpretation.compensationLevel,
    anionGap: interpretation.isGapRaised ? 'raised' : 'normal',
    further: getFurtherOptionId(interpretation),
  };
}

export function createAdvancedSteps(
  gas: AdvancedCase,
  unit: GasUnit,
): readonly GatedStep<AdvancedStepId>[] {
  return ADVANCED_STEP_IDS.map((stepId) => createAdvancedStep(gas, stepId, unit));
}

export function createAdvancedStep(
  gas: AdvancedCase,
  id: AdvancedStepId,
  unit: GasUnit,
): GatedStep<AdvancedStepId> {
  const correctId = getAdvancedKeys(gas)[id];
  return { id, title: GAS_STEP_TITLES[id], correctId, ...createStepContent(gas, id, unit) };
}

function createStepContent(gas: AdvancedCase, stepId: AdvancedStepId, unit: GasUnit): StepContent {
  const { primary } = interpretCase(gas);
  switch (stepId) {
    case 'oxygenation':
      return {
        prompt: 'How is the oxygenation?',
        options: isOnRoomAir(gas) ? ROOM_AIR_OPTIONS : ADDED_OXYGEN_OPTIONS,
        reason: explainOxygenation(gas, unit),
      };
    case 'pH':
      return {
        prompt: 'What does the pH show?',
        options: PH_OPTIONS,
        reason: explainPh(gas, unit),
      };
    case 'primary':
      return {
        prompt: 'Which disorder is primary?',
        options: PRIMARY_OPTIONS,
        reason: explainPrimaryDisorder(gas, unit),
      };
    case 'compensation':
      return {
        prompt: `Is the ${ANALYTE_NAMES[primary ? getCompensator(primary) : 'paco2']} as expected?`,
        options: COMPENSATION_OPTIONS,
        reason: explainExpectedCompensation(gas, unit),
      };
    case 'anionGap':
      return {
        prompt: 'Is the anion gap raised?',
        options: GAP_OPTIONS,
        reason: explainAnionGap(gas, unit),
      };
    case 'further':
      return {
        prompt: 'Any further disorder?',
        ...createFurtherOptions(primary),
        reason: explainFurtherDisorders(gas),
      };
  }
}

function createOptions(labelsById: Readonly<Record<string, string>>): StepOption[] {
  return Object.entries(labelsById).map(([id, label]) => ({ id, label }));
}
