import type { GatedStep } from '@/steps/gatedStep';

import { COMPENSATIONS, PRIMARY_DISORDERS, type GasValues } from './abgCase';
import { classifyGas } from './classifyGas';
import { explainLevel, explainOutcome } from './explainGas';
import { GAS_OUTCOMES, getOutcomeId } from './gasOutcomes';
import { ANALYTE_NAMES, COMPENSATION_NAMES, DISORDER_NAMES, formatOutcome } from './gasWording';
import { ANALYTES, getLevel, LEVELS, type Analyte, type Level } from './normalRanges';

type AbgStep = GatedStep<Analyte | 'outcome'>;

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

export function createAbgSteps(gas: GasValues): readonly AbgStep[] {
  return [...ANALYTES.map((analyte) => createLevelStep(gas, analyte)), createOutcomeStep(gas)];
}

function createLevelStep(gas: GasValues, analyte: Analyte): AbgStep {
  return {
    id: analyte,
    title: ANALYTE_NAMES[analyte],
    prompt: `What is the ${ANALYTE_NAMES[analyte]}?`,
    options: LEVELS.map((id) => ({ id, label: LEVEL_LABELS[analyte][id] })),
    correctId: getLevel(gas, analyte),
    reason: explainLevel(gas, analyte),
  };
}

function createOutcomeStep(gas: GasValues): AbgStep {
  const outcome = classifyGas(gas);
  if (!outcome) {
    throw new RangeError(`createAbgSteps: gas ${JSON.stringify(gas)} has no single outcome`);
  }
  return {
    id: 'outcome',
    title: 'Disorder and compensation',
    prompt: 'What does this gas show?',
    options: GAS_OUTCOMES.map((option) => ({
      id: getOutcomeId(option),
      label: formatOutcome(option),
    })),
    axes: [
      { title: 'Primary disorder', labels: PRIMARY_DISORDERS.map((id) => DISORDER_NAMES[id]) },
      { title: 'Compensation', labels: COMPENSATIONS.map((id) => COMPENSATION_NAMES[id]) },
    ],
    correctId: getOutcomeId(outcome),
    reason: explainOutcome({ ...gas, ...outcome }),
  };
}
