import type { GatedStep } from '@/steps/gatedStep';

import { COMPENSATIONS, PRIMARY_DISORDERS, type GasValues, type LabeledGas } from './abgCase';
import { classifyGas } from './classifyGas';
import { explainLevel, explainOutcome } from './explainGas';
import { GAS_OUTCOMES, getOutcomeId } from './gasOutcomes';
import type { GasUnit } from './gasUnits';
import { COMPENSATION_NAMES, DISORDER_NAMES, formatOutcome, GAS_STEP_TITLES } from './gasWording';
import { ANALYTES, getLevel, LEVELS, type Analyte, type Level } from './normalRanges';

type AbgStepId = Analyte | 'outcome';
type AbgStep = GatedStep<AbgStepId>;

export const OUTCOME_PROMPT = 'What does this gas show?';

const LEVEL_LABELS: Readonly<Record<Analyte, Record<Level, string>>> = {
  pH: { low: 'Acidosis', normal: 'Normal', high: 'Alkalosis' },
  paco2: {
    low: 'Low, pushes towards alkaline',
    normal: 'Normal',
    high: 'High, pushes towards acid',
  },
  hco3: {
    low: 'Low, pushes towards acid',
    normal: 'Normal',
    high: 'High, pushes towards alkaline',
  },
};

/** The `correctId` of each step, without the cost of its wording. */
export function getAbgKeys(gas: LabeledGas): Readonly<Record<AbgStepId, string>> {
  return {
    pH: getLevel(gas, 'pH'),
    paco2: getLevel(gas, 'paco2'),
    hco3: getLevel(gas, 'hco3'),
    outcome: getOutcomeId(gas),
  };
}

export function createAbgSteps(gas: GasValues, unit: GasUnit): readonly AbgStep[] {
  const levelSteps = ANALYTES.map((analyte) => createLevelStep(gas, analyte, unit));
  return [...levelSteps, createOutcomeStep(gas, unit)];
}

function createLevelStep(gas: GasValues, analyte: Analyte, unit: GasUnit): AbgStep {
  return {
    id: analyte,
    title: GAS_STEP_TITLES[analyte],
    prompt: `What does the ${GAS_STEP_TITLES[analyte]} show?`,
    options: LEVELS.map((id) => ({ id, label: LEVEL_LABELS[analyte][id] })),
    correctId: getLevel(gas, analyte),
    reason: explainLevel(gas, analyte, unit),
  };
}

export function createOutcomeStep(gas: GasValues, unit: GasUnit): AbgStep {
  const outcome = classifyGas(gas);
  if (!outcome) {
    throw new RangeError(`createOutcomeStep: gas ${JSON.stringify(gas)} has no single outcome`);
  }
  return {
    id: 'outcome',
    title: GAS_STEP_TITLES.outcome,
    prompt: OUTCOME_PROMPT,
    options: GAS_OUTCOMES.map((option) => ({
      id: getOutcomeId(option),
      label: formatOutcome(option),
    })),
    axes: [
      { title: 'Primary disorder', labels: PRIMARY_DISORDERS.map((id) => DISORDER_NAMES[id]) },
      { title: 'Compensation', labels: COMPENSATIONS.map((id) => COMPENSATION_NAMES[id]) },
    ],
    correctId: getOutcomeId(outcome),
    reason: explainOutcome({ ...gas, ...outcome }, unit),
  };
}
