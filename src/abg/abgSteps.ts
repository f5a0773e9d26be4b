import type { GatedStep } from '@/steps/gatedStep';

import { COMPENSATIONS, PRIMARY_DISORDERS, type GasValues } from './abgCase';
import { classifyGas } from './classifyGas';
import { explainLevel, explainOutcome } from './explainGas';
import { GAS_OUTCOMES, isSameOutcome } from './gasOutcomes';
import { ANALYTE_NAMES, COMPENSATION_NAMES, DISORDER_NAMES, formatOutcome } from './gasWording';
import { ANALYTES, getLevel, LEVELS, type Analyte } from './normalRanges';

type AbgStep = GatedStep<Analyte | 'outcome'>;

/** In the order of LEVELS. Saved attempts hold indexes into these lists. */
const LEVEL_OPTIONS: Readonly<Record<Analyte, readonly string[]>> = {
  pH: ['Acidosis', 'Normal', 'Alkalosis'],
  paco2: ['Low, pushes towards alkaline', 'Normal', 'High, pushes towards acid'],
  hco3: ['Low, pushes towards acid', 'Normal', 'High, pushes towards alkaline'],
};

export function createAbgSteps(gas: GasValues): readonly AbgStep[] {
  return [...ANALYTES.map((analyte) => createLevelStep(gas, analyte)), createOutcomeStep(gas)];
}

function createLevelStep(gas: GasValues, analyte: Analyte): AbgStep {
  return {
    id: analyte,
    title: ANALYTE_NAMES[analyte],
    prompt: `What is the ${ANALYTE_NAMES[analyte]}?`,
    options: LEVEL_OPTIONS[analyte],
    correctIndex: LEVELS.indexOf(getLevel(gas, analyte)),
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
    options: GAS_OUTCOMES.map(formatOutcome),
    axes: [
      { title: 'Primary disorder', options: PRIMARY_DISORDERS.map((id) => DISORDER_NAMES[id]) },
      { title: 'Compensation', options: COMPENSATIONS.map((id) => COMPENSATION_NAMES[id]) },
    ],
    correctIndex: GAS_OUTCOMES.findIndex((candidate) => isSameOutcome(candidate, outcome)),
    reason: explainOutcome({ ...gas, ...outcome }),
  };
}
