import { createRandom, type Random } from '@/random/mulberry32';
import { sampleInteger, sampleItem } from '@/random/sampling';

import type { AbgCase } from './abgCase';
import { GAS_OUTCOMES, isSameOutcome } from './gasOutcomes';
import { GAS_POOL } from './gasPool';

/** Room air at sea level. */
const INSPIRED_OXYGEN_MMHG = 150;
/** The reciprocal of a respiratory quotient of 0.8. */
const OXYGEN_DISPLACED_PER_CO2 = 1.25;
const MIN_GRADIENT_MMHG = 5;
const MAX_GRADIENT_MMHG = 25;
const MIN_PAO2_MMHG = 40;

/** The outcome is drawn first, so all twelve are equally likely whatever their pool sizes. */
export function generateCase(seed: number): AbgCase {
  const random = createRandom(seed);
  const outcome = sampleItem(random, GAS_OUTCOMES);
  const candidates = GAS_POOL.filter((gas) => isSameOutcome(gas, outcome));
  const gas = sampleItem(random, candidates);
  return { ...gas, pao2: samplePao2(random, gas.paco2) };
}

/** The alveolar gas equation, less an alveolar-arterial gradient. */
function samplePao2(random: Random, paco2: number): number {
  const alveolarMmHg = Math.floor(INSPIRED_OXYGEN_MMHG - OXYGEN_DISPLACED_PER_CO2 * paco2);
  const minMmHg = Math.max(MIN_PAO2_MMHG, alveolarMmHg - MAX_GRADIENT_MMHG);
  return sampleInteger(random, minMmHg, alveolarMmHg - MIN_GRADIENT_MMHG);
}
