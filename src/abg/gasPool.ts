import type { Compensation, GasValues, LabeledGas } from './abgCase';
import { classifyGas } from './classifyGas';
import type { Analyte, ValueRange } from './normalRanges';

export const GENERATED_RANGES: Readonly<Record<Analyte, ValueRange>> = {
  pH: { min: 7.1, max: 7.6 },
  paco2: { min: 18, max: 80 },
  hco3: { min: 8, max: 45 },
};

/** Courses that teach a range of 21 to 28 call these normal. */
const DISPUTED_HCO3_VALUES = [21, 27, 28];
/** Too close to 7.40 to name the primary disorder fairly. */
const AMBIGUOUS_PH_RANGE = { min: 7.39, max: 7.41 };
/** Lower values are implausible in respiratory alkalosis, or with a normal pH. */
const MIN_COMPENSATED_HCO3 = 15;
const MIN_COMPENSATED_ALKALOSIS_PH = 7.43;

/**
 * Allowed PaCO2 minus expected PaCO2, in mmHg. Partial compensation has the textbook margin. The
 * wider margins admit outcomes that exams ask for but that the formulas almost exclude.
 */
const ACIDOSIS_PACO2_MARGINS: Readonly<Record<Compensation, ValueRange>> = {
  none: { min: -2, max: 6 },
  partial: { min: -2, max: 2 },
  full: { min: -5, max: 2 },
};
const ALKALOSIS_PACO2_MARGINS: Readonly<Record<Compensation, ValueRange>> = {
  none: { min: -5, max: 5 },
  partial: { min: -5, max: 5 },
  full: { min: -5, max: 8 },
};

/** Every gas that the quiz can ask. */
export const GAS_POOL: readonly LabeledGas[] = listIntegers(GENERATED_RANGES.paco2)
  .flatMap((paco2) => listIntegers(GENERATED_RANGES.hco3).map((hco3) => createGas(paco2, hco3)))
  .flatMap((gas) => {
    const outcome = classifyGas(gas);
    return outcome ? [{ ...gas, ...outcome }] : [];
  })
  .filter((gas) => isFairQuestion(gas) && hasPlausibleCompensation(gas));

/** The pH follows the Henderson-Hasselbalch equation, rounded as it is displayed. */
function createGas(paco2: number, hco3: number): GasValues {
  const pH = 6.1 + Math.log10(hco3 / (0.03 * paco2));
  return { pH: Math.round(pH * 100) / 100, paco2, hco3 };
}

function isFairQuestion({ pH, hco3 }: GasValues): boolean {
  return (
    isInRange(pH, GENERATED_RANGES.pH) &&
    !isInRange(pH, AMBIGUOUS_PH_RANGE) &&
    !DISPUTED_HCO3_VALUES.includes(hco3)
  );
}

/** Slopes are written as integer ratios so that a value exactly on a limit compares as equal. */
function hasPlausibleCompensation({ pH, paco2, hco3, primary, compensation }: LabeledGas): boolean {
  const paco2Change = paco2 - 40;
  switch (primary) {
    // The HCO3 lies between the acute and the chronic response, each with a margin of 2.
    case 'respiratoryAcidosis':
      return isInRange(hco3, { min: 22 + paco2Change / 10, max: 26 + (4 * paco2Change) / 10 });
    case 'respiratoryAlkalosis':
      return (
        isInRange(hco3, { min: 22 + (5 * paco2Change) / 10, max: 26 + (2 * paco2Change) / 10 }) &&
        hco3 >= MIN_COMPENSATED_HCO3
      );
    // Winters' formula.
    case 'metabolicAcidosis':
      return (
        isInRange(paco2 - ((15 * hco3) / 10 + 8), ACIDOSIS_PACO2_MARGINS[compensation]) &&
        (compensation !== 'full' || hco3 >= MIN_COMPENSATED_HCO3)
      );
    case 'metabolicAlkalosis':
      return (
        isInRange(paco2 - ((7 * hco3) / 10 + 20), ALKALOSIS_PACO2_MARGINS[compensation]) &&
        (compensation !== 'full' || pH >= MIN_COMPENSATED_ALKALOSIS_PH)
      );
  }
}

function isInRange(value: number, { min, max }: ValueRange): boolean {
  return value >= min && value <= max;
}

function listIntegers({ min, max }: ValueRange): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}
