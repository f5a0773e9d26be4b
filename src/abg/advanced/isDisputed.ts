import type { PrimaryDisorder } from '../abgCase';
import { getDistanceOutsideBand, getExpectedBand, isMetabolic } from '../expectedCompensation';
import { MAX_NORMAL_GAP, type GasInterpretation } from '../interpretGas';
import {
  AMBIGUOUS_PH_RANGE,
  BASELINE_HCO3,
  BASELINE_PACO2,
  DISPUTED_HCO3_VALUES,
  getLevel,
  isInRange,
  NORMAL_RANGES,
} from '../normalRanges';
import { FAILURE_PAO2, getPfRatio, isOnRoomAir } from '../oxygenation';

import { getCaseDuration, interpretCase, type AdvancedCase } from './advancedCase';

const DISPUTED_PAO2_RANGES = [
  { min: 58, max: 62 },
  { min: 75, max: 82 },
];
const DISPUTED_PF_RATIOS = { min: 250, max: 400 };
/** Courses put type 2 failure above either 45 or 50 mmHg. */
const MAX_DISPUTED_PACO2 = 50;
/** Distances outside an expected band. The inner edge absorbs the rounding of a sum in kPa. */
const DISPUTED_BAND_DISTANCES = {
  paco2: { min: -0.49, max: 3 },
  hco3: { min: -0.49, max: 2 },
};
const DISPUTED_DELTA_RATIOS = [
  // Some courses read 0.4 or less as a normal-gap acidosis alone.
  { min: 0, max: 0.45 },
  { min: 0.7, max: 1 },
  { min: 1.8, max: 2.3 },
];
/** Where both values push the pH one way, the primary has moved this many times as far. */
const MIN_PRIMARY_DOMINANCE = 2;

/** Whether courses would differ on the answer to any step of `advancedCase`. */
export function isDisputed(advancedCase: AdvancedCase): boolean {
  const interpretation = interpretCase(advancedCase);
  const { primary } = interpretation;
  return (
    isOxygenationDisputed(advancedCase) ||
    [NORMAL_RANGES.pH.min, NORMAL_RANGES.pH.max].includes(advancedCase.pH) ||
    (primary !== null && isPrimaryDisputed(advancedCase, primary)) ||
    (primary !== null && isCompensationDisputed(advancedCase, primary)) ||
    isGapDisputed(interpretation)
  );
}

function isOxygenationDisputed(gas: AdvancedCase): boolean {
  if (DISPUTED_PAO2_RANGES.some((range) => isInRange(gas.pao2, range))) return true;
  if (getLevel(gas, 'paco2') === 'high') {
    return gas.pao2 >= FAILURE_PAO2 || gas.paco2 <= MAX_DISPUTED_PACO2;
  }
  return !isOnRoomAir(gas) && isInRange(getPfRatio(gas), DISPUTED_PF_RATIOS);
}

function isPrimaryDisputed({ pH, paco2, hco3 }: AdvancedCase, primary: PrimaryDisorder): boolean {
  if (isInRange(pH, AMBIGUOUS_PH_RANGE)) return true;
  if (isMetabolic(primary) && DISPUTED_HCO3_VALUES.includes(hco3)) return true;
  const paco2Rise = paco2 / BASELINE_PACO2 - 1;
  const hco3Fall = 1 - hco3 / BASELINE_HCO3;
  const dominance = isMetabolic(primary) ? hco3Fall / paco2Rise : paco2Rise / hco3Fall;
  return dominance > 0 && dominance < MIN_PRIMARY_DOMINANCE;
}

function isCompensationDisputed(gas: AdvancedCase, primary: PrimaryDisorder): boolean {
  const band = getExpectedBand(primary, gas, getCaseDuration(gas));
  return isInRange(getDistanceOutsideBand(gas, band), DISPUTED_BAND_DISTANCES[band.analyte]);
}

function isGapDisputed({ anionGap, isGapRaised, deltaRatio }: GasInterpretation): boolean {
  if (!isGapRaised) return anionGap > MAX_NORMAL_GAP;
  return deltaRatio !== null && DISPUTED_DELTA_RATIOS.some((range) => isInRange(deltaRatio, range));
}
