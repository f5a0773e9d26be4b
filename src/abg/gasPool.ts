import type { GasOutcome, GasValues, LabeledGas } from './abgCase';
import { classifyGas } from './classifyGas';
import { getDistanceOutsideBand, getExpectedBand } from './expectedCompensation';
import { createGas } from './gasEquations';
import { isSameOutcome } from './gasOutcomes';
import {
  AMBIGUOUS_PH_RANGE,
  DISPUTED_HCO3_VALUES,
  isInRange,
  type Analyte,
  type ValueRange,
} from './normalRanges';

export const GENERATED_RANGES: Readonly<Record<Analyte, ValueRange>> = {
  pH: { min: 7.1, max: 7.6 },
  paco2: { min: 18, max: 80 },
  hco3: { min: 8, max: 45 },
};

/** Lower values are implausible in respiratory alkalosis, or with a normal pH. */
const MIN_COMPENSATED_HCO3 = 15;
const MIN_COMPENSATED_ALKALOSIS_PH = 7.43;

/** Exams ask for these, but the formulas almost exclude them. */
const EXAM_ONLY_OUTCOMES: readonly GasOutcome[] = [
  { primary: 'metabolicAcidosis', compensation: 'none' },
  { primary: 'metabolicAcidosis', compensation: 'full' },
  { primary: 'metabolicAlkalosis', compensation: 'full' },
];
const EXAM_ONLY_ALLOWANCE_MMHG = 2;

/** Every gas that the quiz can ask. */
export const GAS_POOL: readonly LabeledGas[] = listIntegers(GENERATED_RANGES.paco2)
  .flatMap((paco2) => listIntegers(GENERATED_RANGES.hco3).map((hco3) => createGas(paco2, hco3)))
  .flatMap((gas) => {
    const outcome = classifyGas(gas);
    return outcome ? [{ ...gas, ...outcome }] : [];
  })
  .filter((gas) => isUnambiguousGas(gas) && isPlausible(gas) && isNearExpectedBand(gas));

function isUnambiguousGas({ pH, hco3 }: GasValues): boolean {
  return (
    isInRange(pH, GENERATED_RANGES.pH) &&
    !isInRange(pH, AMBIGUOUS_PH_RANGE) &&
    !DISPUTED_HCO3_VALUES.includes(hco3)
  );
}

function isPlausible({ pH, hco3, primary, compensation }: LabeledGas): boolean {
  switch (primary) {
    case 'respiratoryAcidosis':
      return true;
    case 'respiratoryAlkalosis':
      return hco3 >= MIN_COMPENSATED_HCO3;
    case 'metabolicAcidosis':
      return compensation !== 'full' || hco3 >= MIN_COMPENSATED_HCO3;
    case 'metabolicAlkalosis':
      return compensation !== 'full' || pH >= MIN_COMPENSATED_ALKALOSIS_PH;
  }
}

function isNearExpectedBand(gas: LabeledGas): boolean {
  const isExamOnly = EXAM_ONLY_OUTCOMES.some((outcome) => isSameOutcome(gas, outcome));
  const distance = getDistanceOutsideBand(gas, getExpectedBand(gas.primary, gas));
  return distance <= (isExamOnly ? EXAM_ONLY_ALLOWANCE_MMHG : 0);
}

function listIntegers({ min, max }: ValueRange): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}
